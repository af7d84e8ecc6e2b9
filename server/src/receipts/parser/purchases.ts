import type { Category } from '../../../../domain';
import { matchFood } from '../naming/matchFood';
import type { ReceiptLine } from './classifyLine';
import type { Measure } from './measures';
import type { TextLine } from './parseTextLine';
import { findProductRange, getDetachedPrice, usesItemCodes } from './productRange';
import { removeSizes } from './sizes';

export interface Purchase extends Omit<TextLine, 'type'> {
  /** The index of the purchase's last line among the receipt's lines. */
  lineIndex: number;
  department: Category | null;
}

/** A description of this many characters may have been wrapped onto the next line. */
const MIN_WRAPPED_LENGTH = 24;
/** Fewer prices than this can add up to the next by chance. */
const MIN_SUMMED_COUNT = 3;

/** Returns the key under which two printings of one description are equal, despite misread spaces and Os. */
export function createDescriptionKey(description: string): string {
  return description
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replaceAll('0', 'O');
}

/** Removes the latest purchase that has `description` or, if none is printed, `price`. */
function removeVoided(purchases: Purchase[], description: string, price: number | null): boolean {
  const key = createDescriptionKey(description);
  const index = purchases.findLastIndex((purchase) =>
    key === ''
      ? price !== null && purchase.price === Math.abs(price)
      : createDescriptionKey(purchase.description) === key,
  );
  if (index >= 0) purchases.splice(index, 1);
  return index >= 0;
}

/** A negative line that repeats a product at its full price is a void; any other is a discount. */
function isRefund(line: TextLine, purchases: readonly Purchase[]): boolean {
  return purchases.some(({ price }) => price !== null && -price === line.price);
}

const closesBracket = ({ description }: TextLine): boolean => /^[^(]*\)/.test(description);

function isContinuation(line: TextLine, lineIndex: number, previous: Purchase): boolean {
  // Beside a quantity column the text wraps between words, so the next word may be what did not fit.
  const [nextWord = ''] = /^\d/.test(previous.description) ? line.description.split(' ') : [];
  const isWrapped =
    previous.description.length + nextWord.length >= MIN_WRAPPED_LENGTH &&
    /[a-z]{3}/.test(previous.description);
  return previous.lineIndex === lineIndex - 1 && isWrapped && !line.hasItemCode && !line.hasGarbledPrice;
}

/** Returns whether the price or the quantity of the unpriced line at `index` slipped to a neighboring row. */
function hasDetachedAmount(lines: readonly ReceiptLine[], index: number): boolean {
  const [secondPrevious, previous] = [lines[index - 2], lines[index - 1]];
  const isPreviousClaimed = secondPrevious?.type === 'text' && secondPrevious.price === null;
  const followsPrice =
    previous?.type === 'number' && getDetachedPrice(previous) !== null && !isPreviousClaimed;
  return followsPrice || lines[index + 1]?.type === 'measure';
}

/** Returns whether `line` is a total whose word is unreadable, because it is the sum of `purchases`. */
function isSumOf(line: TextLine, purchases: readonly Purchase[]): boolean {
  const sum = purchases.reduce((total, { price }) => total + (price ?? 0), 0);
  const isSum = line.price !== null && Math.abs(sum - line.price) < 0.005;
  return (
    purchases.length >= MIN_SUMMED_COUNT && isSum && !line.hasItemCode && matchFood(line.description) === null
  );
}

/** Returns the products among `lines`, without the voided ones. Nothing after the total is read. */
export function collectPurchases(lines: readonly ReceiptLine[]): Purchase[] {
  const { startIndex, subtotalIndex, totalIndex } = findProductRange(lines);
  const hasItemCodes = usesItemCodes(lines);
  const purchases: Purchase[] = [];
  let department: Category | null = null;
  let isVoidPending = false;

  for (const [lineIndex, line] of lines.slice(0, totalIndex).entries()) {
    if (line.type === 'department') department = line.category;
    if (line.type === 'void') isVoidPending = !removeVoided(purchases, line.description, line.price);
    if (line.type !== 'text' || lineIndex < startIndex) continue;
    if (lineIndex > subtotalIndex && !(line.hasItemCode && line.price !== null)) continue;
    if (isSumOf(line, purchases)) {
      if (subtotalIndex === lines.length) break;
      continue;
    }

    const isNegative = line.price !== null && line.price < 0;
    const isVoid = isVoidPending || (isNegative && isRefund(line, purchases));
    isVoidPending = false;
    if ((isVoid && removeVoided(purchases, line.description, line.price)) || isNegative) continue;

    const previous = purchases.at(-1);
    const price = line.price ?? getDetachedPrice(lines[lineIndex + 1]);
    if (
      previous &&
      (price === null || (previous.price === null && closesBracket(line))) &&
      isContinuation(line, lineIndex, previous)
    ) {
      previous.description += ` ${line.description}`;
      previous.price ??= price;
      previous.lineIndex = lineIndex;
      continue;
    }

    if (removeSizes(line.description) === '' && line.price === null) continue;

    const isProduct =
      price !== null ||
      (hasItemCodes && line.hasItemCode && line.description.length > 2) ||
      line.hasGarbledPrice ||
      hasDetachedAmount(lines, lineIndex) ||
      matchFood(line.description) !== null;
    if (isProduct) purchases.push({ ...line, price, lineIndex, department });
  }
  return purchases;
}

export const getCount = (purchase: { measure: Measure | null }): number => purchase.measure?.count ?? 1;

export const getKilograms = ({ measure }: Purchase): number | null => measure?.kilograms ?? null;
