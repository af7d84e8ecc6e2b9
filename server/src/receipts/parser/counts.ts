import { createDescriptionKey, getCount, type Purchase } from './purchases';

// From 4 upwards, a trailing "X12" is the size of one package.
const MARKED_COUNT = /^([1-9]\d?) ?(?:[x×@]|qty) (?=\D)| [x×] ?([1-3])$/i;
const BARE_COUNT = /^([1-9]\d?)(?: |(?=[A-Z][a-z]{2}))(?!%)/;
/** The share of products that must start with a number for it to be a quantity column. */
const MIN_COUNT_COLUMN_SHARE = 0.6;

/** Moves a count out of each description: "2 x MILK", or "2 MILK" on a receipt with a quantity column. */
export function extractCounts(purchases: readonly Purchase[]): Purchase[] {
  const numberedCount = purchases.filter(({ description }) => BARE_COUNT.test(description)).length;
  const hasCountColumn = numberedCount > 1 && numberedCount >= purchases.length * MIN_COUNT_COLUMN_SHARE;

  return purchases.map((purchase) => {
    const { description, measure } = purchase;
    const match = MARKED_COUNT.exec(description) ?? (hasCountColumn ? BARE_COUNT.exec(description) : null);
    if (!match) return purchase;
    return {
      ...purchase,
      description: description.replace(match[0], '').trim(),
      measure: measure ?? { count: Number(match[1] ?? match[2]), kilograms: null, totals: [] },
    };
  });
}

/** Returns one purchase per description, with the counts or the weights summed. */
export function mergeRepeats(purchases: readonly Purchase[]): Purchase[] {
  const purchaseByKey = new Map<string, Purchase>();
  for (const purchase of purchases) {
    const kilograms = purchase.measure?.kilograms ?? null;
    const key = `${createDescriptionKey(purchase.description)}:${kilograms === null ? 'counted' : 'weighed'}`;
    const first = purchaseByKey.get(key);
    if (!first) {
      purchaseByKey.set(key, purchase);
      continue;
    }
    const measure = {
      count: getCount(first) + getCount(purchase),
      kilograms: kilograms === null ? null : kilograms + (first.measure?.kilograms ?? 0),
      totals: [],
    };
    purchaseByKey.set(key, { ...first, measure });
  }
  return [...purchaseByKey.values()];
}
