import type { ReceiptLine } from './classifyLine';
import { STREET } from './keywords';
import type { TextLine } from './parseTextLine';

/** The indexes of the lines that may be products. Each end is exclusive. */
export interface ProductRange {
  startIndex: number;
  /** Below it, a product needs an item code and a price. */
  footerIndex: number;
  /** The last subtotal; a shop may also print one between products. */
  subtotalIndex: number;
  totalIndex: number;
}

/** This many foods among `UNPRICED_WINDOW_LENGTH` lines are products even if the photo misses their prices. */
const MIN_UNPRICED_FOOD_COUNT = 3;
const UNPRICED_WINDOW_LENGTH = 4;
/** Fewer priced lines than this do not show the receipt's layout. */
const MIN_LAYOUT_SAMPLE_SIZE = 3;
/** A single priced food below a total is an advertisement. */
const MIN_NEW_PRODUCT_COUNT = 2;

/** Returns the price on a line that has no name, and so belongs to a neighbor. */
export function getDetachedPrice(line: ReceiptLine | undefined): number | null {
  const price = line?.type === 'measure' || line?.type === 'number' ? line.price : null;
  return price !== null && price > 0 ? price : null;
}

/** Returns the detached price below the line at `index`. An item code or a note may stand between. */
export function getPriceBelow(lines: readonly ReceiptLine[], index: number): number | null {
  const [next, secondNext] = [lines[index + 1], lines[index + 2]];
  const isCode = next?.type === 'number' && next.price === null;
  const isNote =
    (next?.type === 'ignored' || next?.type === 'storeDetails') && secondNext?.type === 'measure';
  return getDetachedPrice(isCode || isNote ? secondNext : next);
}

export const isPricedText = (line: ReceiptLine): line is TextLine =>
  line.type === 'text' && line.price !== null && line.price > 0;

/** On a receipt whose priced lines have no item codes, a long number is a telephone or a registration number. */
export function usesItemCodes(lines: readonly ReceiptLine[]): boolean {
  const pricedLines = lines.filter(isPricedText);
  return pricedLines.length < MIN_LAYOUT_SAMPLE_SIZE || pricedLines.some((line) => line.hasItemCode);
}

/** Returns whether a third or more of the prices stand on a row of their own, below the name. */
export function usesPriceRows(lines: readonly ReceiptLine[]): boolean {
  const priceRowCount = lines.filter(
    (line, index) => line.type === 'text' && line.price === null && getPriceBelow(lines, index) !== null,
  ).length;
  return priceRowCount >= Math.max(MIN_LAYOUT_SAMPLE_SIZE, lines.filter(isPricedText).length / 2);
}

/** Returns the index after the last address, date or opening time above the first price, or 0 without a price. */
function findHeaderEndIndex(lines: readonly ReceiptLine[]): number {
  const priceIndex = lines.findIndex((line) =>
    line.type === 'text'
      ? (line.price ?? 0) > 0 || (line.hasGarbledPrice && line.food !== null)
      : getDetachedPrice(line) !== null,
  );
  return lines.findLastIndex(({ type }, index) => type === 'storeDetails' && index < priceIndex) + 1;
}

/** Returns the index of the first line below the header, or -1. The first products may have unreadable prices. */
function findStartIndex(lines: readonly ReceiptLine[]): number {
  const hasItemCodes = usesItemCodes(lines);
  const isProductByText = (line: ReceiptLine | undefined): boolean =>
    line?.type === 'text' &&
    !STREET.test(line.description) &&
    ((hasItemCodes && line.hasItemCode) || line.food !== null);

  let startIndex = lines.findIndex((line, index) => {
    // A card slip with its own total may precede the products.
    if (line.type === 'subtotal' || line.type === 'total')
      return line.price !== null && lines.slice(index).filter(isPricedText).length < MIN_LAYOUT_SAMPLE_SIZE;
    if (line.type !== 'text') return line.type === 'department';
    if (STREET.test(line.description) && line.food === null) return false;
    if ((line.price ?? getPriceBelow(lines, index)) !== null) return true;
    if ((line.hasGarbledPrice || lines[index + 1]?.type === 'measure') && isProductByText(line)) return true;
    const window = lines.slice(index, index + UNPRICED_WINDOW_LENGTH).filter((other) => !isPricedText(other));
    return isProductByText(line) && window.filter(isProductByText).length >= MIN_UNPRICED_FOOD_COUNT;
  });
  const startsWithHeading = lines[startIndex]?.type === 'department';
  while (!startsWithHeading && isProductByText(lines[startIndex - 1])) startIndex--;
  return startIndex < 0 ? startIndex : Math.max(startIndex, findHeaderEndIndex(lines));
}

/**
 * Returns whether `laterLines` hold several products that `earlierLines` do not. The savings that a
 * footer lists repeat the products above.
 */
export function hasNewProducts(
  earlierLines: readonly ReceiptLine[],
  laterLines: readonly ReceiptLine[],
): boolean {
  const hasItemCodes = earlierLines.some((line) => isPricedText(line) && line.hasItemCode);
  const listNames = (lines: readonly ReceiptLine[]) =>
    lines
      .filter(isPricedText)
      .flatMap(
        ({ description, food, hasItemCode }) => food ?? (hasItemCodes && hasItemCode ? description : []),
      );
  const laterNames = new Set(listNames(laterLines));
  if (laterNames.size < MIN_NEW_PRODUCT_COUNT) return false;
  for (const name of listNames(earlierLines)) laterNames.delete(name);
  return laterNames.size >= MIN_NEW_PRODUCT_COUNT;
}

/**
 * Returns the index of the last total that products precede, else of the payment. A till prints
 * another, larger total when the cashier scans more products after the first.
 */
function findTotalIndex(lines: readonly ReceiptLine[], startIndex: number): number {
  let totalIndex = -1;
  let total = 0;
  let hasLaterProducts = false;
  let hasRunningTotals = false;
  for (const [index, line] of lines.entries()) {
    if (index < startIndex) continue;
    if (isPricedText(line) && line.price !== total) hasLaterProducts = true;
    if (line.type !== 'total' && line.type !== 'payment') continue;
    // The line is a department's total, a gift card or a misread product.
    if (hasNewProducts(lines.slice(0, index), lines.slice(index))) {
      hasRunningTotals ||= line.type === 'total' && line.price !== null;
      continue;
    }
    if (line.type !== 'total') return totalIndex < 0 ? index : totalIndex;
    const isRunningTotal = totalIndex >= 0 && hasLaterProducts && (line.price ?? 0) > total;
    if (totalIndex < 0 || isRunningTotal) {
      totalIndex = index;
      total = line.price ?? Infinity;
    }
    hasRunningTotals ||= isRunningTotal;
    hasLaterProducts = false;
  }
  // The photo ends before the payment, so the products after a running total have no total of their own.
  return totalIndex < 0 || (hasRunningTotals && hasLaterProducts) ? lines.length : totalIndex;
}

/** Returns the index of the subtotal that ends the products, or `totalIndex` if there is none. */
function findSubtotalIndex(lines: readonly ReceiptLine[], startIndex: number, totalIndex: number): number {
  const sumIndex = lines.findLastIndex(
    ({ type }, index) =>
      (type === 'subtotal' || type === 'total') && index >= startIndex && index < totalIndex,
  );
  const [subtotal, total] = [lines[sumIndex], lines[totalIndex]];
  if (subtotal?.type !== 'subtotal') return totalIndex;
  const isDiscounted = total?.type === 'total' && (total.price ?? Infinity) < (subtotal.price ?? 0);
  const hasLaterProducts =
    !isDiscounted && hasNewProducts(lines.slice(0, sumIndex), lines.slice(sumIndex, totalIndex));
  return hasLaterProducts ? totalIndex : sumIndex;
}

/**
 * Returns the index of the first tax or store detail below the last priced food or item code, or `endIndex` if
 * that comes first. It ends the products where the subtotal or the total is unreadable.
 */
function findFooterIndex(lines: readonly ReceiptLine[], endIndex: number): number {
  const productLines = lines.slice(0, endIndex);
  const lastProductIndex = productLines.findLastIndex(
    (line, index) =>
      line.type === 'text' &&
      (line.food !== null || line.hasItemCode) &&
      (line.hasGarbledPrice || (line.price ?? getPriceBelow(lines, index)) !== null),
  );
  const footerIndex = productLines.findIndex(
    ({ type }, index) => index > lastProductIndex && (type === 'tax' || type === 'storeDetails'),
  );
  return lastProductIndex < 0 || footerIndex < 0 ? endIndex : footerIndex;
}

/** Returns the lines between the header and the total. */
export function findProductRange(lines: readonly ReceiptLine[]): ProductRange {
  const startIndex = findStartIndex(lines);
  if (startIndex < 0) return { startIndex: 0, footerIndex: 0, subtotalIndex: 0, totalIndex: 0 };

  const totalIndex = findTotalIndex(lines, startIndex);
  const subtotalIndex = findSubtotalIndex(lines, startIndex, totalIndex);
  return { startIndex, footerIndex: findFooterIndex(lines, subtotalIndex), subtotalIndex, totalIndex };
}
