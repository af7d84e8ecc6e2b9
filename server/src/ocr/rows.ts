import { getCenterX, getMeanSlope, getWidth, type TextBox } from './textBox';

/** The largest vertical offset, in text heights, between two boxes of one row. */
const MAX_ROW_OFFSET = 0.6;
/** The cost of one text height of horizontal gap, relative to one of vertical offset. */
const GAP_COST = 0.03;
/** The distances, in text heights, over which a box informs the local slope. */
const SLOPE_RADIUS = { x: 8, y: 3 };

/** The overlap, in text heights, at which two boxes can contain the same character. */
const MIN_SHARED_WIDTH = 0.4;

interface Link {
  leftBox: TextBox;
  rightBox: TextBox;
  cost: number;
}

/** Paper curls and folds, so the slope is estimated around each box and not once per image. */
function getLocalSlope(origin: TextBox, boxes: readonly TextBox[]): number {
  return getMeanSlope(boxes, (box) => {
    const distanceX = (getCenterX(box) - getCenterX(origin)) / (SLOPE_RADIUS.x * origin.height);
    const distanceY = (box.centerY - origin.centerY) / (SLOPE_RADIUS.y * origin.height);
    return Math.exp(-(distanceX ** 2 + distanceY ** 2));
  });
}

/** Returns each pair of boxes that can be neighbors in a row, the best aligned first. */
function findLinks(boxes: readonly TextBox[]): Link[] {
  const links: Link[] = [];
  const slopedBoxes = boxes.map((box) => [box, getLocalSlope(box, boxes)] as const);
  for (const [leftBox, leftSlope] of slopedBoxes) {
    for (const [rightBox, rightSlope] of slopedBoxes) {
      const height = (leftBox.height + rightBox.height) / 2;
      const gap = rightBox.left - leftBox.right;
      const maxOverlap = Math.min(1.5 * height, getWidth(leftBox) / 2, getWidth(rightBox) / 2);
      if (gap <= -maxOverlap) continue;
      // Both baselines are extended to the middle of the gap, and compared there.
      const leftY = leftBox.centerY + (leftSlope * (getWidth(leftBox) + gap)) / 2;
      const rightY = rightBox.centerY - (rightSlope * (getWidth(rightBox) + gap)) / 2;
      const offset = Math.abs(rightY - leftY) / height;
      if (offset > MAX_ROW_OFFSET) continue;
      links.push({ leftBox, rightBox, cost: offset + (GAP_COST * gap) / height });
    }
  }
  return links.sort((first, second) => first.cost - second.cost);
}

const isOverlapping = (first: TextBox, second: TextBox): boolean =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) >
  Math.min(getWidth(first), getWidth(second)) / 2;

/** Joins the texts from left to right. A stray copy of a character that lies in two boxes is dropped. */
function joinRow(row: readonly TextBox[]): string {
  let text = '';
  let previousRight = -Infinity;
  for (const box of row.toSorted((first, second) => first.left - second.left)) {
    const sharesCharacter =
      previousRight - box.left > MIN_SHARED_WIDTH * box.height && text.at(-1) === box.text[0];
    if (sharesCharacter && /(?: .|[a-z]\d)$/i.test(text)) text = `${text.slice(0, -1).trimEnd()} ${box.text}`;
    else if (sharesCharacter && box.text[1] === ' ') text += box.text.slice(1);
    else text += ` ${box.text}`;
    previousRight = box.right;
  }
  return text.trim();
}

/** Joins the boxes that are printed on one baseline. Returns the rows from top to bottom. */
export function groupIntoRows(boxes: readonly TextBox[]): string[] {
  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { leftBox, rightBox } of findLinks(boxes)) {
    const leftRow = rowByBox.get(leftBox) ?? [];
    const rightRow = rowByBox.get(rightBox) ?? [];
    if (leftRow.some((box) => rightRow.some((other) => isOverlapping(box, other)))) continue;
    const row = [...leftRow, ...rightRow];
    for (const box of row) rowByBox.set(box, row);
  }

  const slope = getMeanSlope(boxes);
  const getRowY = (row: TextBox[]) =>
    row.reduce((sum, box) => sum + box.centerY - slope * getCenterX(box), 0) / row.length;
  return [...new Set(rowByBox.values())]
    .sort((first, second) => getRowY(first) - getRowY(second))
    .map(joinRow);
}
