import { cleanName, LIMITS, removeAccents, type Category } from '../../../../domain';
import {
  BOOKKEEPING_LINE,
  DEPARTMENTS,
  GARBLED_TOTAL,
  NUMBERED_HEADING,
  PAYMENT_OR_ADJUSTMENT,
  PAYMENT_WORD,
  STORE_DETAILS,
  SUBTOTAL,
  TOTAL,
  VOID_MARKER,
} from './keywords';
import { createCount, listGarbledMeasures, splitMeasure, type Measure } from './measures';
import { GARBLED_PRICE, repairDigits, splitPrice } from './prices';

/** Text that may name a product. Its position on the receipt decides whether it does. */
export interface TextLine {
  type: 'text';
  description: string;
  price: number | null;
  taxFlags: string;
  hasItemCode: boolean;
  hasGarbledPrice: boolean;
  measure: Measure | null;
}

export type ReceiptLine =
  | TextLine
  | { type: 'measure'; measure: Measure; price: number | null }
  | { type: 'number'; price: number | null; garbledMeasures: Measure[] }
  | { type: 'void'; description: string; price: number | null }
  | { type: 'department'; category: Category | null }
  | { type: 'subtotal' | 'total'; price: number | null }
  | { type: 'ignored' };

const ITEM_CODE_AFTER_NAME =
  /^(?<name>[^#:]*[A-Za-z]{2}[^#:]*?) ?:?(?<!\d)(?:\d{7,14}|\d{4,9}[A-Z]\d{4,9})(?!\d)(?<flags>.*)$/;
/** Flags from neighboring rows may precede the code, and the engine may split it or misread a digit. */
const ITEM_CODE_BEFORE_NAME =
  /^(?:[A-Z] ?|[A-Z]\w{1,2} (?=\d{5,}.*[A-Z]{4}))?(?:\d{2,5} (?=\d{2,5} )\d+|\d{2,9}[.:/]\d{4,9}|\d{4,14})(?:[A-Z](?= ))?(?![\d.,]| ?(?:G|GRAMS?|ML)\b) ?(?=.*[A-Z]{2})/i;
/** With its space. A longer number before a name is an item code. */
const MAX_HOUSE_NUMBER_LENGTH = 6;
/** A price look-up code, and the price after it if that is unreadable. */
const PRODUCE_CODE = / \d{4,5}(?: [\d.,]\S{1,5}(?: [A-Z]{1,2})?)?$/;
/** The count that Canadian shops print before the item code: "(2)". */
const BRACKETED_COUNT = /^\(?(\d{1,2})\) ?/;
/** Marks for weighed, taxed and discounted products, printed before or after the name. */
const LEADING_MARKS = /^(?:[^\p{Script=Latin}\d]+|WT |X(?=%)|x(?=[%A-Z]))+/u;
const TRAILING_MARKS =
  /(?:[HMN]RJ| (?:NF|NP|FN|FC|FW|TF|PC|[GH]?P?[MHN]RJ|H?R[JQ]|[FTN])|[^\p{Script=Latin}\d%)]+)+$/u;

function extractLetters(text: string): string {
  return removeAccents(text.toUpperCase())
    .replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O')
    .replace(/\b[A-Z]\b/g, '')
    .replace(/[^A-Z]/g, '');
}

/** Returns whether `description` is a misread offer or code rather than a name: "3.4aDr2/s". */
const isGarbledNumber = (description: string): boolean =>
  /^[\d$][\d.,]*\S*[/@]|^[\d ]{8}/.test(description) && !/\p{L}{4}|\b\p{L}{3}/u.test(description);

function parseTextLine(line: string): TextLine {
  const measured = splitMeasure(line);
  const priced = measured ? { ...measured, taxFlags: '' } : splitPrice(line);
  // Some shops print the regular price and the price paid side by side.
  const { text } = splitPrice(priced.text);
  const bracketedCount = Number(BRACKETED_COUNT.exec(text)?.[1] ?? 0);
  const codedText = text.replace(BRACKETED_COUNT, '').replace(LEADING_MARKS, '');
  const uncodedText = codedText.replace(ITEM_CODE_BEFORE_NAME, '');
  const coded = ITEM_CODE_AFTER_NAME.exec(uncodedText)?.groups;
  const name = coded?.name ?? uncodedText;
  const pricelessName =
    priced.price === null ? name.replace(PRODUCE_CODE, '').replace(GARBLED_PRICE, '') : name;
  const unmarkedName = pricelessName.replace(PRODUCE_CODE, '').replace(LEADING_MARKS, '');
  const description = unmarkedName.replace(TRAILING_MARKS, '');
  return {
    type: 'text',
    description,
    price: priced.price,
    taxFlags: `${coded?.flags ?? ''}${unmarkedName.slice(description.length)}${priced.taxFlags}`,
    hasItemCode: coded !== undefined || codedText.length - uncodedText.length > MAX_HOUSE_NUMBER_LENGTH,
    hasGarbledPrice: pricelessName !== name,
    measure: measured?.measure ?? (bracketedCount > 0 ? createCount(bracketedCount) : null),
  };
}

/** Returns what one recognized line is, judged without its neighbors. */
export function classifyLine(recognizedLine: string): ReceiptLine {
  const line = repairDigits(cleanName(recognizedLine));
  const upperCaseLine = line.toUpperCase();
  if (line.length > LIMITS.nameLength || PAYMENT_WORD.test(upperCaseLine)) return { type: 'ignored' };

  if (VOID_MARKER.test(line)) {
    const { description, price } = parseTextLine(line.replace(VOID_MARKER, '').trim());
    return { type: 'void', description, price };
  }

  const textLine = parseTextLine(line);
  const { price, measure } = textLine;
  const letters = extractLetters(textLine.description);
  if (SUBTOTAL.test(letters)) return { type: 'subtotal', price };
  if (PAYMENT_OR_ADJUSTMENT.test(letters) || STORE_DETAILS.test(upperCaseLine)) return { type: 'ignored' };
  if (measure && letters === '') return { type: 'measure', measure, price };

  const garbledMeasures = listGarbledMeasures(line);
  if (letters.length < 2 || garbledMeasures.length > 0 || isGarbledNumber(textLine.description))
    return { type: 'number', price, garbledMeasures };
  if (GARBLED_TOTAL.test(letters)) return { type: 'total', price };
  if (BOOKKEEPING_LINE.test(letters))
    return TOTAL.test(letters) ? { type: 'total', price } : { type: 'ignored' };

  const department = DEPARTMENTS.find(({ pattern }) => pattern.test(letters));
  if (department && price === null) return { type: 'department', category: department.category };
  return NUMBERED_HEADING.test(line) ? { type: 'department', category: null } : textLine;
}
