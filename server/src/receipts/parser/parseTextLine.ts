import { matchFood } from '../naming/matchFood';
import { createCount, splitMeasure, type Measure } from './measures';
import { GARBLED_PRICE, splitPrice } from './prices';

/** Text that may name a product. Its position on the receipt decides whether it does. */
export interface TextLine {
  type: 'text';
  description: string;
  /** The food that `description` names. Matching is slow, so it is done once per line. */
  food: string | null;
  price: number | null;
  taxFlags: string;
  hasItemCode: boolean;
  hasGarbledPrice: boolean;
  measure: Measure | null;
}

const ITEM_CODE_AFTER_NAME =
  /^(?<name>[^#:]*[A-Za-z]{2}[^#:]*?) ?:?(?<!\d)(?:\d{7,14}|\d{4,9}[A-Z]\d{4,9})(?!\d)(?<flags>.*)$/;
/** Flags from neighboring rows may precede the code, and the engine may split it or misread a digit. */
const ITEM_CODE_BEFORE_NAME =
  /^(?:E{2,} |[A-Z] ?|[A-Z]{2}(?=\d{4})|[A-Z]\w{1,2} (?=\d{5,}.*[A-Z]{4}))?(?:\d{2,5} (?=\d{2,5} )\d+|\d{2,9}[.:/]\d{4,9}|\d{4,16})(?:[A-Z](?= ))?(?![\d.,]| ?(?:G|GRAMS?|ML)\b) ?(?=.*[A-Z]{2})/i;
/** With its space. A longer number before a name is an item code. */
const MAX_HOUSE_NUMBER_LENGTH = 6;
/** A price look-up code, and the price after it if that is unreadable. */
const PRODUCE_CODE = / \d{4,5}(?: [\d.,]\S{1,5}(?: [A-Z]{1,2})?)?$/;
/** What remains of a bundle price without its amount: "2/$6.00". */
const BUNDLE_SIZE = / \d{1,2}\/$/;
/** A quantity and a unit price that are too garbled to be a measure: "PLUMS 0.5000@ $4.00". */
const GARBLED_COLUMNS = /(?<=[a-z]{3}.*) \d+\.\d{2,4}(?: ?@| \d+\.\d\d).*$/i;
/** The count that Canadian shops print before the item code, after any discount mark: "(2)", "CD(2)". */
const BRACKETED_COUNT = /^(?:[A-Z]{1,2}(?=\())?\(?(\d{1,2})\) ?/;
/** Marks for weighed, taxed and discounted products, printed before or after the name. */
const LEADING_MARKS = /^(?:[^\p{Script=Latin}\d]+|WT |X(?=%)|x(?=[%A-Z]))+/u;
const TRAILING_MARK =
  /(?: (?:NFP?|NP|FN|FC|FW|TF|PC|[GH]?P?[MHN]RJ|H?R[JQ]|[FTN])|[HMN]RJ|[^\p{Script=Latin}\d%()])$/u;

/** Removes one mark at a time, since a pattern that repeats `TRAILING_MARK` backtracks exponentially. */
function removeTrailingMarks(text: string): string {
  return TRAILING_MARK.test(text) ? removeTrailingMarks(text.replace(TRAILING_MARK, '')) : text;
}

/** Separates the description in `line` from its item code, marks, measure, price and tax flags. */
export function parseTextLine(line: string): TextLine {
  const measured = splitMeasure(line);
  const priced = measured ? { ...measured, taxFlags: '' } : splitPrice(line);
  // Some shops print the regular price and the price paid side by side.
  const text = splitPrice(priced.text).text.replace(BUNDLE_SIZE, '').replace(GARBLED_COLUMNS, '');
  const bracketedCount = Number(BRACKETED_COUNT.exec(text)?.[1] ?? 0);
  const codedText = text.replace(BRACKETED_COUNT, '').replace(LEADING_MARKS, '');
  const uncodedText = codedText.replace(ITEM_CODE_BEFORE_NAME, '');
  const coded = ITEM_CODE_AFTER_NAME.exec(uncodedText)?.groups;
  const name = coded?.name ?? uncodedText;
  const pricelessName =
    priced.price === null ? name.replace(PRODUCE_CODE, '').replace(GARBLED_PRICE, '') : name;
  const unmarkedName = pricelessName.replace(PRODUCE_CODE, '').replace(LEADING_MARKS, '');
  const description = removeTrailingMarks(unmarkedName);
  return {
    type: 'text',
    description,
    food: matchFood(description),
    price: priced.price,
    taxFlags: `${coded?.flags ?? ''}${unmarkedName.slice(description.length)}${priced.taxFlags}`,
    hasItemCode: coded !== undefined || codedText.length - uncodedText.length > MAX_HOUSE_NUMBER_LENGTH,
    hasGarbledPrice: pricelessName !== name,
    measure: measured?.measure ?? (bracketedCount > 0 ? createCount(bracketedCount) : null),
  };
}
