import { Image } from 'paddleocr';
import type { Point } from './images';

/** The height of the recognition model's input. */
export const LINE_IMAGE_HEIGHT = 48;
/** In pixels, the distance between the columns at which an outline is measured. */
const SAMPLE_STEP = 4;
/** The detector marks a shrunken core of the text. The margin around it is this ratio × area / perimeter. */
export const UNCLIP_RATIO = 1.8;
/** In pixels. A lower core is noise. */
const MIN_CORE_HEIGHT = 3;
/** In text heights, the distance over which the center line is smoothed. */
const SMOOTHING_RADIUS = 1.2;

/** A detected run of text, which may be curved. */
export interface TextLine {
  left: number;
  right: number;
  height: number;
  getCenterY: (x: number) => number;
}

interface Section extends Point {
  height: number;
}

export function getMedian(values: readonly number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? 0;
}

/** Returns the center and the height of `outline` at `x`. */
function getSection(outline: readonly Point[], x: number): Section {
  const crossings = outline.flatMap((start, index) => {
    const end = outline.at(index - 1) ?? start;
    if (start.x <= x === end.x <= x) return [];
    return [start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x)];
  });
  const [top, bottom] = [Math.min(...crossings), Math.max(...crossings)];
  return { x, y: (top + bottom) / 2, height: bottom - top };
}

/** Returns the value at `x` of a linear regression over the points within about `radius` of `x`. */
function getSmoothedY(points: readonly Point[], x: number, radius: number): number {
  let [weightSum, xSum, ySum, xxSum, xySum] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const offset = point.x - x;
    if (Math.abs(offset) > 4 * radius) continue;
    const weight = Math.exp(-((offset / radius) ** 2) / 2);
    weightSum += weight;
    xSum += weight * offset;
    ySum += weight * point.y;
    xxSum += weight * offset ** 2;
    xySum += weight * offset * point.y;
  }
  return (xxSum * ySum - xSum * xySum) / (weightSum * xxSum - xSum ** 2);
}

/** Returns the line of text within the detector's `outline`, or null if it is too narrow to hold a character. */
export function traceLine(outline: readonly Point[]): TextLine | null {
  const left = Math.min(...outline.map(({ x }) => x));
  const width = Math.max(...outline.map(({ x }) => x)) - left;
  const sections = Array.from({ length: Math.floor(width / SAMPLE_STEP) }, (_, index) =>
    getSection(outline, left + (index + 0.5) * SAMPLE_STEP),
  );
  const coreHeight = getMedian(sections.map((section) => section.height));
  if (sections.length < 2 || coreHeight < MIN_CORE_HEIGHT || width < coreHeight / 3) return null;
  const margin = (UNCLIP_RATIO * width * coreHeight) / (2 * (width + coreHeight));
  const height = coreHeight + 2 * margin;
  return {
    left: left - margin,
    right: left + width + margin,
    height,
    getCenterY: (x) => getSmoothedY(sections, x, SMOOTHING_RADIUS * height),
  };
}

function interpolatePixel({ data, width, height }: Image, x: number, y: number): number {
  const column = Math.min(Math.max(Math.floor(x), 0), width - 2);
  const row = Math.min(Math.max(Math.floor(y), 0), height - 2);
  const xWeight = Math.min(Math.max(x - column, 0), 1);
  const yWeight = Math.min(Math.max(y - row, 0), 1);
  const index = row * width + column;
  const upper = (data[index] ?? 0) * (1 - xWeight) + (data[index + 1] ?? 0) * xWeight;
  const lower = (data[index + width] ?? 0) * (1 - xWeight) + (data[index + width + 1] ?? 0) * xWeight;
  return upper * (1 - yWeight) + lower * yWeight;
}

/** Returns the pixels of the gray `image` along `line` as a straight strip. */
export function straightenLine(image: Image, line: TextLine): Image {
  const step = line.height / LINE_IMAGE_HEIGHT;
  const width = Math.ceil((line.right - line.left) / step);
  const pixels = new Uint8Array(width * LINE_IMAGE_HEIGHT);
  for (let column = 0; column < width; column++) {
    const x = line.left + column * step;
    const top = line.getCenterY(x) - line.height / 2;
    for (let row = 0; row < LINE_IMAGE_HEIGHT; row++)
      pixels[row * width + column] = interpolatePixel(image, x, top + row * step);
  }
  return new Image(width, LINE_IMAGE_HEIGHT, 1, pixels);
}
