import { findExactFood, parseIngredientLine } from '../../../domain';
import { groupIntoRows } from './rows';
import { getCenterX, getMeanSlope, getWidth, type TextBox } from './textBox';

/** The number of lines that must stand side by side to form two columns. */
const MIN_COLUMN_LINES = 3;
/** In text heights. A narrower column belongs to its rows, like amounts or step numbers, unless it lists foods. */
const MIN_COLUMN_WIDTH = 5;
const MIN_COLUMN_FOODS = 2;

function removeSkew(boxes: readonly TextBox[]): TextBox[] {
  const slope = getMeanSlope(boxes);
  return boxes.map((box) => ({
    ...box,
    left: box.left + slope * box.centerY,
    right: box.right + slope * box.centerY,
    centerY: box.centerY - slope * getCenterX(box),
    slope: box.slope - slope,
  }));
}

function isColumn(boxes: readonly TextBox[], foodBoxes: ReadonlySet<TextBox>): boolean {
  const foodCount = boxes.filter((box) => foodBoxes.has(box)).length;
  const listsFoods = foodCount >= MIN_COLUMN_FOODS && foodCount >= boxes.length / 2;
  const isWide = boxes.some((box) => getWidth(box) >= MIN_COLUMN_WIDTH * box.height);
  return listsFoods || (isWide && boxes.length >= MIN_COLUMN_LINES);
}

const filterAdjacent = (boxes: readonly TextBox[], others: readonly TextBox[]): TextBox[] =>
  boxes.filter((box) => others.some((other) => Math.abs(other.centerY - box.centerY) < box.height));

/** Returns the x coordinate with the most lines side by side, or null for a single column. */
function findGutter(boxes: readonly TextBox[]): number | null {
  const foodBoxes = new Set(boxes.filter(({ text }) => findExactFood(parseIngredientLine(text).name)));
  let best: { x: number; lineCount: number } | null = null;
  for (const { left: x } of boxes) {
    const leftBoxes = boxes.filter((box) => box.right <= x);
    const rightBoxes = boxes.filter((box) => box.left >= x);
    const leftColumn = filterAdjacent(leftBoxes, rightBoxes);
    const rightColumn = filterAdjacent(rightBoxes, leftBoxes);
    if (!isColumn(leftColumn, foodBoxes) || !isColumn(rightColumn, foodBoxes)) continue;
    const lineCount = leftColumn.length + rightColumn.length;
    if (best === null || lineCount > best.lineCount) best = { x, lineCount };
  }
  return best?.x ?? null;
}

function orderRegion(boxes: readonly TextBox[]): string[] {
  const gutterX = findGutter(boxes);
  if (gutterX === null) return groupIntoRows(boxes);

  // A line that crosses the gutter, such as a title, ends the columns above it.
  const sections: { spanning: TextBox[]; left: TextBox[]; right: TextBox[] }[] = [];
  for (const box of [...boxes].sort((first, second) => first.centerY - second.centerY)) {
    const side = box.right <= gutterX ? 'left' : box.left >= gutterX ? 'right' : 'spanning';
    let section = sections.at(-1);
    if (!section || (side === 'spanning' && section.left.length + section.right.length > 0)) {
      section = { spanning: [], left: [], right: [] };
      sections.push(section);
    }
    section[side].push(box);
  }
  return sections.flatMap(({ spanning, left, right }) => [
    ...groupIntoRows(spanning),
    ...orderRegion(left),
    ...orderRegion(right),
  ]);
}

/** Returns the lines of a page column by column, each column from top to bottom. */
export function sortIntoReadingOrder(boxes: readonly TextBox[]): string[] {
  return orderRegion(removeSkew(boxes));
}
