import { parseIngredient } from 'parse-ingredient';
import { cleanName } from '../names';

const VULGAR_FRACTION = '[¼-¾⅐-⅞]';
const GROUPED_THOUSANDS = String.raw`[1-9]\d{0,2}(?:,\d{3})+(?!\d)`;

/** The source of a pattern, without capture groups, for "1 1/2", "1½", "1,000", "0,75" and "2". */
export const NUMBER_SOURCE = `(?:${[
  String.raw`\d{1,3}[ -]\d{1,2}[/⁄]\d{1,2}`,
  String.raw`\d{1,3}[/⁄]\d{1,3}`,
  String.raw`(?:\d{1,3} ?)?${VULGAR_FRACTION}`,
  String.raw`${GROUPED_THOUSANDS}(?:\.\d+)?`,
  String.raw`\d*[.,]\d+`,
  String.raw`\d+`,
].join('|')})`;

/** The source of a pattern, without capture groups, for a number or a range: "2", "2-3", "2 to 3". */
export const RANGE_SOURCE = `${NUMBER_SOURCE}(?:(?: ?[-–—] ?|-? to | or )${NUMBER_SOURCE})?`;

const MAX_NUMBER_LENGTH = 40;
const LEADING_RANGE = new RegExp(`^${RANGE_SOURCE}`, 'i');
const ONLY_NUMBER = new RegExp(`^${NUMBER_SOURCE}$`);
const THOUSANDS = new RegExp(String.raw`(^|[^\d.,])(${GROUPED_THOUSANDS})`, 'g');

export interface NumberRange {
  lower: number;
  /** Equal to `lower` for a single number. */
  upper: number;
  rest: string;
}

/** Reads a number or a range in digits at the start of `text`. `rest` keeps its leading space. */
export function readRange(text: string): NumberRange | null {
  const rangeText = LEADING_RANGE.exec(text)?.[0];
  if (rangeText === undefined || rangeText.length > MAX_NUMBER_LENGTH) return null;
  const canonicalText = rangeText
    .replace(THOUSANDS, (_, prefix: string, digits: string) => prefix + digits.replaceAll(',', ''))
    .replaceAll(',', '.')
    .replace(/^(\d+)-(\d+[/⁄])/, '$1 $2')
    .replace('- to', ' to');
  // parse-ingredient backtracks exponentially on a long word before punctuation, so it gets only the numbers.
  const [parsed] = parseIngredient(canonicalText, { round: false });
  if (!parsed || parsed.quantity === null) return null;
  const rest = text.slice(rangeText.length);
  return { lower: parsed.quantity, upper: parsed.quantity2 ?? parsed.quantity, rest };
}

/** Parses the text of a quantity field; null if it is not one number. The caller checks the limits. */
export function parseQuantityInput(text: string): number | null {
  const numberText = cleanName(text).replace(/[.,]$/, '');
  if (numberText.length > MAX_NUMBER_LENGTH || !ONLY_NUMBER.test(numberText)) return null;
  return readRange(numberText)?.lower ?? null;
}
