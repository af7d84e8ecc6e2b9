import type { Category } from '../../../../domain';
import type { ReceiptLine } from './classifyLine';
import type { Measure } from './measures';
import type { TextLine } from './parseTextLine';
import {
  findProductRange,
  getPriceBelow,
  hasNewProducts,
  usesItemCodes,
  usesPriceRows,
} from './productRange';
import { removeSizes } from './sizes';
import { isUnpricedProduct } from './unpricedLines';

export interface Purchase extends Omit<TextLine, 'type'> {
  /** The index of the purchase's last line among the receipt's lines. */
  lineIndex: number;
  department: Category | null;
}

/** A description of this many characters may have been wrapped onto the next line. */
const MIN_WRAPPED_LENGTH = 24;
/** Fewer prices than this can add up to the next by chance. */
const MIN_SUMMED_COUNT = 3;
/** From this many prices, a total may differ from their sum by a share: tax, discounts and misread digits. */
const MIN_ESTIMATED_COUNT = 5;
const MAX_TOTAL_DEVIATION = 0.25;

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

/** On curled paper, the discount of a neighboring row can join the row of a food that is not yet bought. */
function hasMisplacedDiscount(line: TextLine, purchases: readonly Purchase[]): boolean {
  const food = line.hasItemCode && purchases.at(-1)?.hasItemCode ? line.food : null;
  return food !== null && !purchases.some((purchase) => purchase.food === food);
}

const closesBracket = ({ description }: TextLine): boolean => /^[^(]*\)/.test(description);

/** Returns whether `line`, whose own or detached price is `price`, is the rest of the name of `previous`. */
function isContinuation(line: TextLine, price: number | null, previous: Purchase): boolean {
  // Beside a quantity column the text wraps between words, so the next word may be what did not fit.
  const hasCountColumn = /^\d/.test(previous.description);
  const [nextWord = ''] = hasCountColumn ? line.description.split(' ') : [];
  const isWrapped =
    previous.description.length + nextWord.length >= MIN_WRAPPED_LENGTH &&
    /[a-z]{3}/.test(previous.description);
  if (!isWrapped || line.hasItemCode || line.hasGarbledPrice) return false;
  if (previous.price === null) return closesBracket(line);
  if (hasCountColumn) return line.price === null && (price === null || !/^\d /.test(line.description));
  return price === null && line.description.length < MIN_WRAPPED_LENGTH;
}

/** Returns whether `line` is a total whose word is unreadable, because it is the sum of `purchases`. */
function isSumOf(line: TextLine, purchases: readonly Purchase[], hasReadableTotal: boolean): boolean {
  const sum = purchases.reduce((total, { price }) => total + (price ?? 0), 0);
  const tolerance =
    !hasReadableTotal && purchases.length >= MIN_ESTIMATED_COUNT ? MAX_TOTAL_DEVIATION * sum : 0.005;
  const isSum = line.price !== null && Math.abs(sum - line.price) < tolerance;
  return purchases.length >= MIN_SUMMED_COUNT && isSum && !line.hasItemCode && line.food === null;
}

/** Returns whether `line` is a subtotal or a payment whose word is unreadable, because it has the price of `total`. */
function repeatsTotal(
  line: TextLine,
  purchases: readonly Purchase[],
  total: ReceiptLine | undefined,
): boolean {
  const hasTotalPrice = total?.type === 'total' && total.price !== null && total.price === line.price;
  return purchases.length >= MIN_SUMMED_COUNT && hasTotalPrice && !line.hasItemCode && line.food === null;
}

/** Returns the products among `lines`, without the voided ones. Nothing after the total is read. */
export function collectPurchases(lines: readonly ReceiptLine[]): Purchase[] {
  const { startIndex, footerIndex, subtotalIndex, totalIndex } = findProductRange(lines);
  const hasItemCodes = usesItemCodes(lines);
  const hasPriceRows = usesPriceRows(lines.slice(startIndex, subtotalIndex));
  const hasReadableTotal = ['subtotal', 'total'].includes(lines[subtotalIndex]?.type ?? '');
  const purchases: Purchase[] = [];
  let department: Category | null = null;
  let isVoidPending = false;

  for (const [lineIndex, line] of lines.slice(0, totalIndex).entries()) {
    if (line.type === 'department') department = line.category;
    if (line.type === 'void') isVoidPending = !removeVoided(purchases, line.description, line.price);
    if (line.type !== 'text' || lineIndex < startIndex) continue;
    if (lineIndex > footerIndex && !(line.hasItemCode && line.price !== null)) continue;
    if (isSumOf(line, purchases, hasReadableTotal)) {
      if (!hasReadableTotal && !hasNewProducts(lines.slice(0, lineIndex), lines.slice(lineIndex, totalIndex)))
        break;
      continue;
    }

    if (repeatsTotal(line, purchases, lines[totalIndex])) continue;

    const isNegative = line.price !== null && line.price < 0 && !hasMisplacedDiscount(line, purchases);
    const isVoid = isVoidPending || (isNegative && isRefund(line, purchases));
    isVoidPending = false;
    if ((isVoid && removeVoided(purchases, line.description, line.price)) || isNegative) continue;

    const previous = purchases.at(-1);
    const price = line.price ?? getPriceBelow(lines, lineIndex);
    if (previous?.lineIndex === lineIndex - 1 && isContinuation(line, price, previous)) {
      previous.description += ` ${line.description}`;
      previous.price ??= price;
      previous.lineIndex = lineIndex;
      continue;
    }

    // On a price row, letters are the code of the product above.
    const isPriceRow = hasPriceRows && line.price !== null && line.food === null;
    if (isPriceRow && previous?.lineIndex === lineIndex - 1 && previous.price === null) {
      previous.price = line.price;
      continue;
    }

    if (removeSizes(line.description) === '' && line.price === null) continue;

    const isProduct =
      price !== null ||
      (hasItemCodes && line.hasItemCode && line.description.length > 2) ||
      isUnpricedProduct(lines.slice(0, subtotalIndex), lineIndex, previous);
    if (isProduct) purchases.push({ ...line, price, lineIndex, department });
  }
  return purchases;
}

export const getCount = (purchase: { measure: Measure | null }): number => purchase.measure?.count ?? 1;

export const getKilograms = ({ measure }: Purchase): number | null => measure?.kilograms ?? null;
