import { matchFood } from '../naming/matchFood';
import type { ReceiptLine } from './classifyLine';
import { STREET } from './keywords';

/** The indexes of the lines that may be products. Each end is exclusive. */
export interface ProductRange {
  startIndex: number;
  /** The last subtotal; a shop may also print one between products. */
  subtotalIndex: number;
  totalIndex: number;
}

/** This many foods in a row are products even if the photo misses their prices. */
const MIN_UNPRICED_RUN_LENGTH = 3;

/** Returns the price on a line that has no name, and so belongs to a neighbor. */
export function getDetachedPrice(line: ReceiptLine | undefined): number | null {
  const price = line?.type === 'measure' || line?.type === 'number' ? line.price : null;
  return price !== null && price > 0 ? price : null;
}

const isProductByText = (line: ReceiptLine | undefined): boolean =>
  line?.type === 'text' &&
  !STREET.test(line.description) &&
  (line.hasItemCode || matchFood(line.description) !== null);

function endsHeader(line: ReceiptLine, index: number, lines: readonly ReceiptLine[]): boolean {
  if (line.type === 'subtotal' || line.type === 'total') return line.price !== null;
  if (line.type !== 'text') return line.type === 'department';
  const run = lines.slice(index, index + MIN_UNPRICED_RUN_LENGTH);
  const startsRun = run.length === MIN_UNPRICED_RUN_LENGTH && run.every(isProductByText);
  return startsRun || (line.price ?? getDetachedPrice(lines[index + 1])) !== null;
}

/** Returns the lines between the header and the total. The first products may have unreadable prices. */
export function findProductRange(lines: readonly ReceiptLine[]): ProductRange {
  let startIndex = lines.findIndex(endsHeader);
  if (startIndex < 0) return { startIndex: 0, subtotalIndex: 0, totalIndex: 0 };
  const startsWithHeading = lines[startIndex]?.type === 'department';
  while (!startsWithHeading && isProductByText(lines[startIndex - 1])) startIndex--;

  const firstTotalIndex = lines.findIndex(({ type }, index) => type === 'total' && index >= startIndex);
  const totalIndex = firstTotalIndex < 0 ? lines.length : firstTotalIndex;
  const subtotalIndex = lines.findLastIndex(({ type }, index) => type === 'subtotal' && index < totalIndex);
  return { startIndex, subtotalIndex: subtotalIndex < startIndex ? totalIndex : subtotalIndex, totalIndex };
}
