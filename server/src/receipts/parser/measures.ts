import { MEASURES } from '../../../../domain';
import { CURRENCY, MONEY, parseDecimal } from './prices';

/** How much of a product was bought: "2 @ 0.49" or "2.51 lb @ 1.44". */
export interface Measure {
  count: number;
  kilograms: number | null;
  /** The line prices that this measure can explain: its printed total, or quantity × unit price. */
  totals: number[];
}

// Where two recognized boxes overlap, a stray digit can stand between the weight and its unit.
const WEIGHT =
  /(?<![\d.,])(?<weight>\d{0,3}[.,]\d{1,3}?)(?: \d )? ?(?<unit>[l1I]bs?|kg)(?![a-z]{4})(?<rest>.*)$/i;
const PRICE_PER_WEIGHT = /@|\/ ?(?:[l1I]b|kg)|\bx\b|\bat\b/i;
const COUNT = new RegExp(
  String.raw`(?<![\w.,/])(?:(?:qty|quantity):? ?(?=\d{1,3}[ @x])|(?=\d{1,3} ?(?:ea\.?|stk|pcs)? ?(?:[@x×*]|qty|at |\$[\d.]+ ?ea)))` +
    String.raw`(?<count>\d{1,3}) ?(?:ea\.?|stk|pcs)? ?(?:qty ?@?|[@x×*]|at)? ?` +
    String.raw`(?:(?<dealSize>\d{1,2}) ?(?:\/|for| ) ?|for ?)?${CURRENCY}? ?(?<unitPrice>${MONEY})(?!\d| ?(?:l\b|kg|oz|lb))(?<rest>.*)$`,
  'i',
);
/** The columns of a table after the name: "TOFU 2 1.50 3.00", "TOFU 1.50*2 3.00", "TOFU 1.80 1.50 2 3.00". */
const TABLE_COLUMNS =
  /(?:^|(?: \$?\d{1,4}\.\d\d)? )(?<first>\$?\d{1,4}(?:\.\d{1,3})?)(?: (?:PCS? |EA )?| ?[Xx*] ?)(?<second>\$?\d{1,4}(?:\.\d{1,3})?) \$?(?<price>\d{1,4}(?:\.\d\d)?)(?: ?[A-Z]{1,3}\.?)?$/;
/** Shops round the price of a weighed or bundled product either way. */
export const PRICE_TOLERANCE = 0.021;
/** Words that may stand beside a measure without being a product's name. */
const MEASURE_WORDS =
  /\b(?:ea|each|eur|ne[til]|wt|kg|lbs?|1b|per|at|x|manual|weight|tare|[qao]ty|unit|gross|fw|lmt|limit)\b|[^a-z]/gi;

export const createCount = (count: number): Measure => ({ count, kilograms: null, totals: [] });

const listAmounts = (text: string): number[] => (text.match(new RegExp(MONEY, 'g')) ?? []).map(parseDecimal);

const hasName = (text: string): boolean =>
  text.replace(/\d[l1]b/gi, '').replace(MEASURE_WORDS, '').length > 2;

export interface MeasuredText {
  measure: Measure;
  /** The product's name if it shares the line with the measure, else the empty string. */
  text: string;
  price: number | null;
}

interface MeasureReading {
  measure: Measure;
  before: string;
  after: string;
  price?: number;
}

/** Reads a quantity and a unit price that no symbol marks, in either order, if their product is the price. */
function readTableColumns(line: string): MeasureReading | null {
  const match = TABLE_COLUMNS.exec(line);
  if (!match?.groups) return null;
  const { first = '', second = '' } = match.groups;
  const price = Number(match.groups.price);
  const [firstValue, secondValue] = [Number(first.replace('$', '')), Number(second.replace('$', ''))];
  if (price === 0 || Math.abs(firstValue * secondValue - price) >= PRICE_TOLERANCE) return null;
  const findColumn = (pattern: RegExp) => [first, second].find((column) => pattern.test(column));
  const count = findColumn(/^\d{1,2}(?:\.000)?$/);
  // Only a metric scale prints three decimals.
  const kilograms = count ? undefined : findColumn(/^\d{1,2}\.\d{3}$/);
  const measure = { ...createCount(Number(count ?? 1)), kilograms: kilograms ? Number(kilograms) : null };
  return { measure, before: line.slice(0, match.index), after: '', price };
}

function readMeasure(line: string): MeasureReading | null {
  const weighed = WEIGHT.exec(line);
  if (weighed?.groups) {
    const { weight = '', unit = '', rest = '' } = weighed.groups;
    const before = line.slice(0, weighed.index);
    // Without a price per weight, a weight beside a name is the size of a package.
    if (!PRICE_PER_WEIGHT.test(rest) && (hasName(before) || hasName(rest))) return null;
    const quantity = parseDecimal(weight);
    const [unitPrice, price] = listAmounts(rest.replace(/tare.*/i, ''));
    const kilograms = /kg/i.test(unit) ? quantity : (quantity * MEASURES.pound.factor) / 1000;
    const totals = unitPrice === undefined ? [] : [quantity * unitPrice, unitPrice];
    return { measure: { count: 1, kilograms, totals }, before, after: rest, price };
  }

  const counted = COUNT.exec(line);
  if (!counted?.groups) return readTableColumns(line);
  const { count, dealSize = '1', unitPrice = '', rest = '' } = counted.groups;
  const totals = [(Number(count) * parseDecimal(unitPrice)) / Number(dealSize)];
  return {
    measure: { count: Math.max(Number(count), 1), kilograms: null, totals },
    before: line.slice(0, counted.index),
    after: rest,
    price: listAmounts(rest).at(-1),
  };
}

/** Returns the quantity or weight that `line` states, or null if it states none. */
export function splitMeasure(line: string): MeasuredText | null {
  const reading = readMeasure(line);
  if (!reading || reading.measure.kilograms === 0) return null;
  const nameAfter = reading.after.replace(
    new RegExp(`${CURRENCY}?${MONEY}(?: ?[A-Z]{1,2}$)?|/ ?\\w+`, 'g'),
    '',
  );
  return {
    measure: reading.measure,
    text: [reading.before, nameAfter].find(hasName)?.trim() ?? '',
    price: reading.price ?? null,
  };
}

/**
 * Returns the measures that a line of digits can stand for. The engine drops "@" or reads it as a
 * digit, so "2 @ 1.34" arrives as "21.34" or "201.34". Only a matching price confirms a candidate.
 */
export function listGarbledMeasures(line: string): Measure[] {
  const digits = line.replace(/[ $]|\/?ea(?:ch)?$/gi, '');
  const count = Number(digits.charAt(0));
  if (!(count > 0)) return [];
  return [digits.slice(1), digits.slice(2)].flatMap((priceText) => {
    const match = new RegExp(`^(?:(\\d{1,2})/)?(${MONEY})$`).exec(priceText);
    if (!match) return [];
    const [, dealSize = '1', unitPrice = ''] = match;
    return [{ count, kilograms: null, totals: [(count * parseDecimal(unitPrice)) / Number(dealSize)] }];
  });
}
