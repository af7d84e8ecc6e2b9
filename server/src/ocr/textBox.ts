/** One run of recognized text. Coordinates are pixels from the top left of the upright image. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  /** The height of the text itself, measured perpendicular to its baseline. */
  height: number;
  /** The baseline's vertical change per horizontal pixel. */
  slope: number;
}

export const getCenterX = (box: TextBox): number => (box.left + box.right) / 2;

export const getWidth = (box: TextBox): number => box.right - box.left;

/** Returns the mean slope of `boxes`. Wide boxes dominate, since their slope is the most exact. */
export function getMeanSlope(
  boxes: readonly TextBox[],
  getWeight: (box: TextBox) => number = () => 1,
): number {
  let slopeSum = 0;
  let weightSum = 0;
  for (const box of boxes) {
    const weight = getWeight(box) * (getWidth(box) / box.height) ** 2;
    slopeSum += weight * box.slope;
    weightSum += weight;
  }
  return weightSum === 0 ? 0 : slopeSum / weightSum;
}
