import { cleanName, LIMITS, removeAccents, type Category } from '../../../../domain';
import { matchFood } from '../naming/matchFood';
import {
  BANNER,
  BOOKKEEPING_LINE,
  CARD_FIELD,
  COLUMN_HEADINGS,
  DEPARTMENT_TOTAL,
  DEPARTMENTS,
  GARBLED_TOTAL,
  ITEM_COUNT,
  MISREAD_ADJUSTMENT,
  MISREAD_TAX,
  MISREAD_TOTAL,
  MULTIBUY_OFFER,
  NUMBERED_HEADING,
  NUMBERED_STREET,
  PAYMENT_OR_ADJUSTMENT,
  PAYMENT_WORD,
  PERCENT_OFF,
  POSTAL_CODE,
  PRICE_PER_WEIGHT_LINE,
  PRODUCT_DETAIL,
  STATE_AND_ZIP_CODE,
  STORE_DETAILS,
  SUBTOTAL,
  TAX,
  TAX_RATE,
  TENDER,
  TOTAL,
  VOID_MARKER,
} from './keywords';
import { listGarbledMeasures, type Measure } from './measures';
import { parseTextLine, type TextLine } from './parseTextLine';
import { repairDigits } from './prices';

export type ReceiptLine =
  | TextLine
  | { type: 'measure'; measure: Measure; price: number | null }
  | { type: 'number'; price: number | null; garbledMeasures: Measure[] }
  | { type: 'void'; description: string; price: number | null }
  | { type: 'department'; category: Category | null }
  | { type: 'subtotal' | 'total'; price: number | null }
  | { type: 'tax' | 'payment' | 'storeDetails' | 'ignored' };

function extractLetters(text: string): string {
  return removeAccents(text.toUpperCase())
    .replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O')
    .replace(/(?<!&)\b[A-Z]\b(?!&)/g, '')
    .replace(/[^A-Z]/g, '');
}

/** Returns whether `description` is a misread offer or code rather than a name: "3.4aDr2/s". */
const isGarbledNumber = (description: string): boolean =>
  /^[\d$][\d.,]*\S*[/@]|^[\d ]{8}|\d\.\d\d/.test(description) && !/\p{L}{4}|\b\p{L}{3}/u.test(description);

/** A time of day, or a price or an item code with a misread colon. */
const TIME = /\d:\d\d/;

/** Fewer letters beside a weight are its misread units and marks: "kg NEI kg". */
const MIN_WEIGHED_NAME_LENGTH = 8;

/** A name of fewer words that holds a keyword is no product: "CHIP CARD". */
const MIN_KEYWORD_NAME_WORDS = 3;

/**
 * Returns whether `keywords` mark `line` as no product. They may also be part of a food's name
 * ("OPEN CUP MUSHROOMS 1.00"), or match its misread price ("OAT MILK 2:58 F").
 */
function isMarkedBy(keywords: RegExp, line: string, textLine: TextLine): boolean {
  const keyword = keywords.exec(line)?.[0];
  if (keyword === undefined) return false;
  const name = textLine.description.toUpperCase();
  const hasAmount = textLine.price !== null || textLine.hasGarbledPrice || textLine.hasItemCode;
  if (TIME.test(keyword))
    return !hasAmount || textLine.food === null || keywords.test(line.replace(TIME, ''));
  const isInName = /^[A-Z]+$/.test(keyword) && name.split(' ').length >= MIN_KEYWORD_NAME_WORDS;
  const otherWords = name.replace(keyword, '');
  return !isInName || textLine.price === null || keywords.test(otherWords) || matchFood(otherWords) === null;
}

const isAddress = (line: string, { price, food }: TextLine): boolean =>
  STATE_AND_ZIP_CODE.test(line) ||
  (price === null && POSTAL_CODE.test(line)) ||
  (food === null && NUMBERED_STREET.test(line));

/** Returns what one recognized line is, judged without its neighbors. */
export function classifyLine(recognizedLine: string): ReceiptLine {
  const cleanedLine = cleanName(recognizedLine);
  if (cleanedLine.length > LIMITS.nameLength) return { type: 'ignored' };
  const line = repairDigits(cleanedLine);
  const upperCaseLine = line.toUpperCase();
  const textLine = parseTextLine(line);
  const { price, measure } = textLine;
  const letters = extractLetters(textLine.description);
  const isUnknown = !textLine.hasItemCode && textLine.food === null;
  if (price === null ? CARD_FIELD.test(upperCaseLine) : price > 0 && TENDER.test(letters))
    return { type: 'payment' };
  // Beside a measure, a long number is the barcode of a weighed product and not a card's.
  const isBareMeasure = measure !== null && letters === '';
  if (!isBareMeasure && isMarkedBy(PAYMENT_WORD, upperCaseLine, textLine)) return { type: 'ignored' };
  if (isAddress(line, textLine)) return { type: 'storeDetails' };
  if (price === null && MULTIBUY_OFFER.test(upperCaseLine)) return { type: 'ignored' };

  if (VOID_MARKER.test(line)) {
    const voidedLine = parseTextLine(line.replace(VOID_MARKER, '').trim());
    return { type: 'void', description: voidedLine.description, price: voidedLine.price };
  }

  if (ITEM_COUNT.test(upperCaseLine)) return { type: 'total', price: null };
  if (PRODUCT_DETAIL.test(letters) && /\d/.test(line))
    return measure ? { type: 'measure', measure, price } : { type: 'number', price, garbledMeasures: [] };
  if (SUBTOTAL.test(letters) || DEPARTMENT_TOTAL.test(letters)) return { type: 'subtotal', price };
  if (price !== null && (TAX.test(letters) || (isUnknown && MISREAD_TAX.test(letters))))
    return { type: 'tax' };
  if (PAYMENT_OR_ADJUSTMENT.test(letters) || PERCENT_OFF.test(upperCaseLine)) return { type: 'ignored' };
  if (isMarkedBy(STORE_DETAILS, upperCaseLine, textLine)) return { type: 'storeDetails' };
  if (isBareMeasure) return { type: 'measure', measure, price };
  if (isUnknown && letters.length < MIN_WEIGHED_NAME_LENGTH && PRICE_PER_WEIGHT_LINE.test(upperCaseLine))
    return measure ? { type: 'measure', measure, price } : { type: 'number', price, garbledMeasures: [] };

  const garbledMeasures = listGarbledMeasures(line);
  const hasName = letters.length >= 2 || textLine.food !== null;
  if (!hasName || garbledMeasures.length > 0 || isGarbledNumber(textLine.description))
    return { type: 'number', price, garbledMeasures };
  if (COLUMN_HEADINGS.test(letters) && price === null) return { type: 'department', category: null };
  if (GARBLED_TOTAL.test(letters)) return { type: 'total', price };
  if (BOOKKEEPING_LINE.test(letters))
    return TOTAL.test(letters) ? { type: 'total', price } : { type: 'ignored' };

  if (isUnknown && MISREAD_TOTAL.test(letters)) return { type: 'total', price };
  if (isUnknown && (price === 0 || MISREAD_ADJUSTMENT.test(letters))) return { type: 'ignored' };
  if (TAX_RATE.test(line) && !textLine.hasItemCode) return { type: 'ignored' };

  const department = DEPARTMENTS.find(({ pattern }) => pattern.test(letters));
  if (department && price === null) return { type: 'department', category: department.category };
  if (BANNER.test(line)) return { type: 'ignored' };
  return NUMBERED_HEADING.test(line) ? { type: 'department', category: null } : textLine;
}
