import { Image } from 'paddleocr';
import { expect, test } from 'vitest';
import { LINE_IMAGE_HEIGHT, straightenLine, traceLine } from './textLine';

const getCurveY = (x: number) => 60 + ((x - 300) / 50) ** 2;

const CENTER_POINTS = Array.from({ length: 51 }, (_, index) => 50 + index * 10).map((x) => ({
  x,
  y: getCurveY(x),
}));
const CURVED_OUTLINE = [
  ...CENTER_POINTS.map(({ x, y }) => ({ x, y: y - 6 })),
  ...CENTER_POINTS.map(({ x, y }) => ({ x, y: y + 6 })).reverse(),
];

test.each([50, 300, 550])('follows a curved outline at x = %i', (x) => {
  expect(traceLine(CURVED_OUTLINE)?.getCenterY(x)).toBeCloseTo(getCurveY(x), -0.5);
});

test("measures a curved line's height without its curvature", () => {
  expect(traceLine(CURVED_OUTLINE)?.height).toBeCloseTo(33, 0);
});

test('finds no line in an outline that is too narrow for a character', () => {
  const outline = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 90 },
    { x: 0, y: 90 },
  ];
  expect(traceLine(outline)).toBeNull();
});

test('maps a curved stroke to the middle row of the strip', () => {
  const [width, height] = [600, 150];
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    Math.abs(Math.floor(index / width) - getCurveY(index % width)) < 3 ? 0 : 255,
  );

  const strip = straightenLine(new Image(width, height, 1, pixels), {
    left: 50,
    right: 550,
    height: 30,
    getCenterY: getCurveY,
  });

  const middleRowStart = (LINE_IMAGE_HEIGHT / 2) * strip.width;
  expect(Math.max(...strip.data.subarray(middleRowStart, middleRowStart + strip.width))).toBe(0);
});
