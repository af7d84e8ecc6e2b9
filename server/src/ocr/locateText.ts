import type { Box, Image } from 'paddleocr';
import { openImage, rotateImage, toImage, type Point } from './images';
import { getMedian } from './textLine';

/** The long sides, in pixels, of the reduced copies in which the text is located. */
const OVERVIEW_SIDE = 1024;
const LARGE_OVERVIEW_SIDE = 1600;
/** In the overview's pixels. The detector misses or merges lower lines, as on a long receipt. */
const MIN_TEXT_HEIGHT = 18;
/** A box of this aspect ratio is a line. The detector splits small or diagonal lines into shorter boxes. */
const MIN_LINE_ASPECT_RATIO = 3;
const MIN_LINE_COUNT = 10;
const MIN_LINE_SHARE = 0.1;

export type DetectBoxes = (image: Image) => Promise<Box[]>;

/** The text of `photo`, in its pixels. */
export interface TextLocation {
  photo: Image;
  corners: Point[];
  textHeight: number;
  /** The direction of the lines, in radians clockwise from -π/2 to π/2. */
  angle: number;
}

const measureSide = (start: Point, end: Point) => ({
  length: Math.hypot(end.x - start.x, end.y - start.y),
  angle: Math.atan2(end.y - start.y, end.x - start.x),
});

/** Returns the length and the direction of the long side of `box`, and the length of its short side. */
function measureBox({ points }: Box) {
  if (!points) return [];
  const [top, right] = [measureSide(points[0], points[1]), measureSide(points[1], points[2])];
  return top.length >= right.length ? { ...top, height: right.length } : { ...right, height: top.length };
}

async function detectOverview(photo: Image, side: number, detectBoxes: DetectBoxes) {
  const boxes = await detectBoxes(await toImage(openImage(photo).resize(side, side, { fit: 'inside' })));
  const shapes = boxes.flatMap(measureBox);
  const scale = Math.max(photo.width, photo.height) / side;
  const height = Math.max(getMedian(shapes.map((shape) => shape.height)), 1);
  const lineCount = shapes.filter((shape) => shape.length >= MIN_LINE_ASPECT_RATIO * shape.height).length;
  // Opposite directions are equal, so the mean direction is taken over the doubled angles.
  const sumDirections = (project: (angle: number) => number) =>
    shapes.reduce((sum, shape) => sum + (shape.length - shape.height) * project(2 * shape.angle), 0);

  const location: TextLocation = {
    photo,
    corners: boxes.flatMap(({ points = [] }) => points.map(({ x, y }) => ({ x: x * scale, y: y * scale }))),
    textHeight: height * scale,
    angle: Math.atan2(sumDirections(Math.sin), sumDirections(Math.cos)) / 2,
  };
  const hasLines = lineCount >= Math.max(MIN_LINE_COUNT, MIN_LINE_SHARE * boxes.length);
  return { location, lineCount, hasLines, isSmallPrint: height < MIN_TEXT_HEIGHT };
}

/** Locates the text in a reduced copy of `photo`. A larger copy, then a rotated one, replaces one that fails. */
export async function locateText(photo: Image, detectBoxes: DetectBoxes): Promise<TextLocation> {
  let overview = await detectOverview(photo, OVERVIEW_SIDE, detectBoxes);
  if ((!overview.hasLines || overview.isSmallPrint) && Math.max(photo.width, photo.height) > OVERVIEW_SIDE)
    overview = await detectOverview(photo, LARGE_OVERVIEW_SIDE, detectBoxes);
  if (overview.hasLines) return overview.location;

  const rotatedOverview = await detectOverview(
    await rotateImage(photo, 45),
    LARGE_OVERVIEW_SIDE,
    detectBoxes,
  );
  return (
    rotatedOverview.hasLines && rotatedOverview.lineCount > overview.lineCount ? rotatedOverview : overview
  ).location;
}
