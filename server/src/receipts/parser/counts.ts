import { createCount } from './measures';
import { createDescriptionKey, getCount, getKilograms, type Purchase } from './purchases';

// From 4 upwards, a trailing "X12" is the size of one package.
const MARKED_COUNT = /^([1-9]\d?) ?(?:[x×@]|qty) (?=\D)| [x×] ?([1-3])$/i;
const BARE_COUNT = /^([1-9]\d?)(?: |(?=[A-Z][a-z]{2}))(?!%)/;
/** The share of products that must start with a number for it to be a quantity column. */
const MIN_COUNT_COLUMN_SHARE = 0.6;

/** Returns whether the numbers that start `purchases` mostly rise by one, and so number the lines. */
function isAscending(purchases: readonly Purchase[]): boolean {
  const numbers = purchases.map(({ description }) => Number(BARE_COUNT.exec(description)?.[1]));
  const stepCount = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  return stepCount > 1 && stepCount > numbers.length / 2;
}

/** Moves a count out of each description: "2 x MILK", or "2 MILK" on a receipt with a quantity column. */
export function extractCounts(purchases: readonly Purchase[]): Purchase[] {
  const numberedCount = purchases.filter(({ description }) => BARE_COUNT.test(description)).length;
  const hasCountColumn = numberedCount > 1 && numberedCount >= purchases.length * MIN_COUNT_COLUMN_SHARE;
  const hasLineNumbers = hasCountColumn && isAscending(purchases);

  return purchases.map((purchase) => {
    const { description, measure } = purchase;
    const match = MARKED_COUNT.exec(description) ?? (hasCountColumn ? BARE_COUNT.exec(description) : null);
    if (!match) return purchase;
    return {
      ...purchase,
      description: description.replace(match[0], '').trim(),
      measure: measure ?? createCount(hasLineNumbers ? 1 : Number(match[1] ?? match[2])),
    };
  });
}

/** Returns one purchase per description, with the counts or the weights summed. */
export function mergeRepeats(purchases: readonly Purchase[]): Purchase[] {
  const purchaseByKey = new Map<string, Purchase>();
  for (const purchase of purchases) {
    const kilograms = getKilograms(purchase);
    const key = `${createDescriptionKey(purchase.description)}:${kilograms === null ? 'counted' : 'weighed'}`;
    const first = purchaseByKey.get(key);
    if (!first) {
      purchaseByKey.set(key, purchase);
      continue;
    }
    const measure = {
      count: getCount(first) + getCount(purchase),
      kilograms: kilograms === null ? null : kilograms + (getKilograms(first) ?? 0),
      totals: [],
    };
    purchaseByKey.set(key, { ...first, measure });
  }
  return [...purchaseByKey.values()];
}
