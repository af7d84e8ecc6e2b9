import { cleanName, LIMITS, removeAccents, type Category } from '../../../../domain';
import {
  BOOKKEEPING_LINE,
  DEPARTMENTS,
  GARBLED_TOTAL,
  PAYMENT_OR_ADJUSTMENT,
  PAYMENT_WORD,
  STORE_DETAILS,
  SUBTOTAL,
  TOTAL,
  VOID_MARKER,
} from './keywords';
import { listGarbledMeasures, splitMeasure, type Measure } from './measures';
import { repairDigits, splitPrice } from './prices';

/** Text that may name a product. Its position on the receipt decides whether it does. */
export interface TextLine {
  type: 'text';
  description: string;
  price: number | null;
  taxFlags: string;
  hasItemCode: boolean;
  measure: Measure | null;
}

export type ReceiptLine =
  | TextLine
  | { type: 'measure'; measure: Measure; price: number | null }
  | { type: 'number'; price: number | null; garbledMeasures: Measure[] }
  | { type: 'void'; description: string; price: number | null }
  | { type: 'department'; category: Category | null }
  | { type: 'subtotal' | 'total' | 'ignored' };

const ITEM_CODE_AFTER_NAME = /^(?<name>[^#:]*[A-Za-z]{2}[^#:]*?) ?(?<!\d)\d{7,14}(?!\d)(?<flags>.*)$/;
const ITEM_CODE_BEFORE_NAME = /^(?:[A-Z] )?\d{4,14}(?! ?(?:G|ML)\b) ?(?=\D)/i;
const PRODUCE_CODE = / \d{4,5}$/;
/** Marks for weighed, taxed and discounted products, printed before or after the name. */
const LEADING_MARKS = /^(?:[^\p{Script=Latin}\d]+|WT )+/u;
const TRAILING_MARKS = /(?: (?:NF|NP|FN|FC|TF|PC|[FTN])|[^\p{Script=Latin}\d%)]+)+$/u;

function extractLetters(text: string): string {
  return removeAccents(text.toUpperCase())
    .replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O')
    .replace(/\b[A-Z]\b/g, '')
    .replace(/[^A-Z]/g, '');
}

function parseTextLine(line: string): TextLine {
  const measured = splitMeasure(line);
  const priced = measured ? { ...measured, taxFlags: '' } : splitPrice(line);
  // Some shops print the regular price and the price paid side by side.
  const { text } = splitPrice(priced.text);
  const coded = ITEM_CODE_AFTER_NAME.exec(text)?.groups;
  const name = coded?.name ?? text.replace(LEADING_MARKS, '').replace(ITEM_CODE_BEFORE_NAME, '');
  const unmarkedName = name.replace(PRODUCE_CODE, '').replace(LEADING_MARKS, '');
  const description = unmarkedName.replace(TRAILING_MARKS, '');
  return {
    type: 'text',
    description,
    price: priced.price,
    taxFlags: `${coded?.flags ?? ''}${unmarkedName.slice(description.length)}${priced.taxFlags}`,
    hasItemCode: coded !== undefined,
    measure: measured?.measure ?? null,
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
  if (SUBTOTAL.test(letters)) return { type: 'subtotal' };
  if (PAYMENT_OR_ADJUSTMENT.test(letters) || STORE_DETAILS.test(upperCaseLine)) return { type: 'ignored' };
  if (measure && letters === '') return { type: 'measure', measure, price };

  const garbledMeasures = listGarbledMeasures(line);
  if (letters.length < 2 || garbledMeasures.length > 0) return { type: 'number', price, garbledMeasures };
  if (GARBLED_TOTAL.test(letters)) return { type: 'total' };
  if (BOOKKEEPING_LINE.test(letters)) return { type: TOTAL.test(letters) ? 'total' : 'ignored' };

  const department = DEPARTMENTS.find(({ pattern }) => pattern.test(letters));
  if (department && price === null) return { type: 'department', category: department.category };
  return textLine;
}
