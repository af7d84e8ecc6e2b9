import { groupIntoRows } from './rows';
import type { TextBox } from './textBox';

const PRICE = /\d[.,]\d\d/;
const NAMED_PRICE = /[a-z]{3}.*\d[.,]\d\d/i;
const MIN_NAMED_PRICE_COUNT = 3;
/** A block without a line of this many characters may be only some of the receipt's columns. */
const MIN_FULL_LINE_LENGTH = 20;
/** In text heights. The boxes have a margin, so neighboring blocks may overlap by this much. */
const MAX_BLOCK_OVERLAP = 0.5;

/** Splits `boxes` at each vertical gap that no box crosses. */
function splitIntoBlocks(boxes: readonly TextBox[]): TextBox[][] {
  const blocks: TextBox[][] = [];
  let blockRight = -Infinity;
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    if (box.left > blockRight - MAX_BLOCK_OVERLAP * box.height) blocks.push([]);
    blocks.at(-1)?.push(box);
    blockRight = Math.max(blockRight, box.right);
  }
  return blocks;
}

/** Returns whether `block` holds both the names and the prices of a receipt. */
function isWholeReceipt(block: readonly TextBox[]): boolean {
  const pricedRows = groupIntoRows(block).filter((row) => PRICE.test(row));
  const namedCount = pricedRows.filter((row) => NAMED_PRICE.test(row)).length;
  return (
    namedCount >= Math.max(MIN_NAMED_PRICE_COUNT, pricedRows.length / 2) &&
    block.some(({ text }) => text.length >= MIN_FULL_LINE_LENGTH)
  );
}

/** Removes the text beside a receipt, such as a newspaper's, which would otherwise join the receipt's rows. */
export function removeBackgroundText(boxes: readonly TextBox[]): readonly TextBox[] {
  const countPrices = (block: readonly TextBox[]) => block.filter(({ text }) => PRICE.test(text)).length;
  const [block = []] = splitIntoBlocks(boxes).sort(
    (first, second) => countPrices(second) - countPrices(first),
  );
  return isWholeReceipt(block) ? block : boxes;
}
