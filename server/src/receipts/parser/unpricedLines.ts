import type { ReceiptLine } from './classifyLine';
import type { TextLine } from './parseTextLine';
import { getDetachedPrice, isPricedText } from './productRange';
import type { Purchase } from './purchases';

const MIN_NAME_LETTER_COUNT = 5;
/** In lines, how far above and below a line its neighboring products may be. */
const MAX_DISTANCE = { above: 2, below: 3 };

const isUpperCase = ({ description }: Pick<TextLine, 'description'>): boolean =>
  !/[a-z]{2}/.test(description);

const namesFood = (line: ReceiptLine): boolean => line.type === 'text' && line.food !== null;

/** Returns whether the price or the quantity of the line at `index` slipped to a neighboring row. */
function hasDetachedAmount(lines: readonly ReceiptLine[], index: number): boolean {
  const [secondPrevious, previous] = [lines[index - 2], lines[index - 1]];
  const isPreviousClaimed = secondPrevious?.type === 'text' && secondPrevious.price === null;
  const followsPrice =
    previous?.type === 'number' && getDetachedPrice(previous) !== null && !isPreviousClaimed;
  return followsPrice || lines[index + 1]?.type === 'measure';
}

function isPrintedLike(line: TextLine, purchase: Purchase): boolean {
  const letterCount = line.description.replace(/[^a-z]/gi, '').length;
  return (
    letterCount >= Math.max(MIN_NAME_LETTER_COUNT, line.description.length / 2) &&
    isUpperCase(line) === isUpperCase(purchase) &&
    line.hasItemCode === purchase.hasItemCode
  );
}

/**
 * Returns whether the line at `index`, which has no readable price, is a product.
 * @param previous The last product above that line.
 */
export function isUnpricedProduct(
  lines: readonly ReceiptLine[],
  index: number,
  previous: Purchase | undefined,
): boolean {
  const line = lines[index];
  if (line?.type !== 'text') return false;
  if (line.hasGarbledPrice || hasDetachedAmount(lines, index) || namesFood(line)) return true;
  // Where a receipt has headings, an unknown line is more likely another heading.
  return (
    previous !== undefined &&
    !lines.some(({ type }) => type === 'department') &&
    index - previous.lineIndex <= MAX_DISTANCE.above &&
    isPrintedLike(line, previous) &&
    lines
      .slice(index + 1, index + 1 + MAX_DISTANCE.below)
      .some((other) => isPricedText(other) || namesFood(other))
  );
}
