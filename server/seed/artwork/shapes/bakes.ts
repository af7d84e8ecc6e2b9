import { drawAt, placeShape, type Brush, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor, mixColors } from '../drawing/color';
import {
  formatPoint,
  getPolarPoint,
  traceBlob,
  traceCurve,
  traceEllipse,
  tracePolyline,
  traceScallops,
  traceSlab,
  type Point,
} from '../drawing/paths';
import { drawPatches, drawRim, drawSolid, drawSpecks, drawStrand, pickPoint } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, rotateMarkup, strokePath, transformMarkup } from '../drawing/svg';
import { drawDollop } from './basic';
import { drawStack, type Tier } from './stacks';

function drawCracks(brush: Brush, color: string, count: number, width: number): string {
  const { random } = brush;
  const cracks = repeatMarkup(count, () => {
    const [x, y] = pickPoint(brush, 80);
    const [stepX, stepY] = getPolarPoint(11, random.between(0, 360));
    return tracePolyline(
      [-2, -1, 0, 1, 2].map((step): Point => [
        x + stepX * step + random.jitter(5),
        y + stepY * step + random.jitter(5),
      ]),
    );
  });
  return (
    transformMarkup(strokePath(cracks, lightenColor(color, 0.3), width, 0.6), [1, 1.5]) +
    strokePath(cracks, darkenColor(color, 0.6), width, 0.6)
  );
}

function drawCrumbPores(brush: Brush, color: string): string {
  return (
    drawSpecks(brush, darkenColor(color, 0.4), 130, 1.6, 105, 0.5) +
    drawSpecks(brush, lightenColor(color, 0.5), 90, 1.6, 105, 0.5)
  );
}

export const drawCookie: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 101, 99, { roughness: 0.05, pointCount: 18 });
  const detail =
    drawPatches(brush, lightenColor(color, 0.4), 8, 34, 60) +
    drawCracks(brush, color, 10, 2.2) +
    drawRim(outline, darkenColor(color, 0.45), 24, 0.6);
  return drawSolid(brush, outline, color, { depth: 14, detail });
};

export const drawMuffin: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 90, 90, { roughness: 0.07, pointCount: 18 });
  const detail =
    drawGlow([0, 0], 70, lightenColor(color, 0.55), 0.8) +
    drawCracks(brush, color, 6, 3) +
    drawSpecks(brush, '#fffaf0', 50, 1.5) +
    drawRim(outline, darkenColor(color, 0.45), 24, 0.6);
  const pleats = repeatMarkup(28, (index) =>
    rotateMarkup(strokePath('M80 0H104', '#b9a98e', 1.5), (index + 0.5) * (360 / 28)),
  );
  return (
    drawSolid(brush, traceScallops(102, 28, 5), '#f8f1e2', { depth: 6, detail: pleats }) +
    drawSolid(brush, outline, color, { depth: 30, detail })
  );
};

export const drawBrownie: Shape = (brush, color) =>
  drawStack(
    brush,
    traceBlob(brush.random, 88, 76, { roughness: 0.02, pointCount: 36, squareness: 14 }),
    color,
    [[darkenColor(color, 0.75), 24, 1]],
    drawPatches(brush, lightenColor(color, 0.25), 9, 34, 80, 0.6) +
      drawCracks(brush, lightenColor(color, 0.12), 20, 3),
  );

export const drawScone: Shape = (brush, color) => {
  const outline = traceScallops(94, 14, 5);
  return drawStack(
    brush,
    outline,
    color,
    [
      ['#f7e2ae', 16],
      ['#e4bf7c', 4, 2],
      ['#f3d99e', 16],
      [color, 4],
    ],
    drawPatches(brush, darkenColor(color, 0.4), 8, 36, 55, 0.5) +
      drawCracks(brush, color, 3, 2) +
      drawRim(outline, '#f6dc9c', 18, 0.8),
  );
};

export const drawLoaf: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 56, { roughness: 0.015, pointCount: 30, squareness: 7 });
  const split = drawSolid(
    brush,
    traceBlob(brush.random, 82, 11, { roughness: 0.3, pointCount: 30 }),
    mixColors(color, '#fbdc92', 0.75),
    { depth: 4, shadow: 0.3 },
  );
  return drawStack(
    brush,
    outline,
    color,
    [[darkenColor(color, 0.2), 26]],
    drawRim(outline, darkenColor(color, 0.5), 26, 0.6) + drawCracks(brush, color, 10, 1) + split,
  );
};

export const drawLoafSlice: Shape = (brush, color) => {
  const outline = 'M-84 -34C-90 -92 90 -92 84 -34L76 62Q75 72 64 72H-64Q-75 72 -76 62Z';
  const crust = darkenColor(color, 0.6);
  return drawStack(
    brush,
    outline,
    color,
    [[crust, 14]],
    drawCrumbPores(brush, color) + drawPatches(brush, crust, 10, 10, 80, 0.3) + drawRim(outline, crust, 9, 1),
  );
};

const CUT_START = 66;
const CUT_END = 114;

function traceSector(from: number, to: number): string {
  const isLargeArc = to - from > 180;
  return `M0 0L${formatPoint(getPolarPoint(100, from))}A100 100 0 ${Number(isLargeArc)} 1 ${formatPoint(getPolarPoint(100, to))}Z`;
}

/** Creates a round cake with one wedge removed, and that wedge. `browningColor` mottles the top. */
export function createCake(tiers: readonly Tier[], browningColor: string): { whole: Shape; wedge: Shape } {
  const createSector =
    (outline: string): Shape =>
    (brush, color) => {
      const swirl = traceCurve(
        Array.from({ length: 44 }, (_, index) => getPolarPoint(98 - index * 2.2, index * 33)),
      );
      const detail =
        drawPatches(brush, browningColor, 44, 26, 95, 0.3) +
        strokePath(swirl, lightenColor(color, 0.3), 5, 0.14) +
        drawRim(traceEllipse(100), browningColor, 12, 0.5);
      return drawStack(brush, outline, color, tiers, detail);
    };
  return {
    whole: createSector(traceSector(CUT_END, CUT_START + 360)),
    wedge: createSector(traceSector(CUT_START, CUT_END)),
  };
}

/** Creates a square portion whose side wall shows `tiers`. */
export function createPortion(tiers: readonly Tier[]): Shape {
  return (brush, color) =>
    drawStack(
      brush,
      traceSlab(brush.random, 80, 66, 0.02),
      color,
      tiers,
      drawPatches(brush, darkenColor(color, 0.5), 16, 22, 85, 0.6) + drawCrumbPores(brush, color),
    );
}

const PRICK_POSITIONS: Point[] = [
  [36, 0],
  [52, -8],
  [52, 8],
  [68, -14],
  [68, 0],
  [68, 14],
];

export const drawShortbread: Shape = (brush, color) =>
  repeatMarkup(8, (index) =>
    drawAt(brush, [...getPolarPoint(index === 1 ? 16 : 3, index * 45), index * 45], (wedgeBrush) => {
      const pricks = PRICK_POSITIONS.map((position) => traceEllipse(1.6, 1.6, position)).join('');
      const crimps = repeatMarkup(6, (crimp) =>
        rotateMarkup(strokePath('M86 0H100', darkenColor(color, 0.4), 2.6, 0.55), crimp * 7.5 - 18.7),
      );
      const detail =
        drawRim(traceEllipse(100), '#d79b45', 26, 0.6) + fillPath(pricks, darkenColor(color, 0.6)) + crimps;
      return drawSolid(wedgeBrush, traceSector(-22.5, 22.5), color, { depth: 5, detail });
    }),
  );

export const drawCinnamonRoll: Shape = (brush, color) => {
  const spiral = traceCurve(
    Array.from({ length: 30 }, (_, index) => getPolarPoint(4 + index * 3.2, index * 36)),
  );
  const outline = traceBlob(brush.random, 102, 102, { roughness: 0.03, pointCount: 14, squareness: 2.6 });
  const detail =
    drawPatches(brush, '#c47c2e', 10, 34, 90, 0.55) +
    strokePath(spiral, '#a85a20', 17, 0.4) +
    strokePath(spiral, '#63290e', 8);
  return drawSolid(brush, outline, color, { depth: 18, detail });
};

export const drawMeringue: Shape = (brush, color) =>
  repeatMarkup(12, (index) =>
    placeShape(brush, drawDollop, color, [...getPolarPoint(72, index * 30), index * 70, 0.29]),
  ) + placeShape(brush, drawDollop, '#fffdf7', [0, 0, 0, 0.72]);

export const drawDimple: Shape = (brush, color) =>
  drawGlow([0, 0], 150, '#fdeab0', 0.9) +
  drawGlow([0, 0], 76, darkenColor(color, 0.5), 1) +
  drawStrand(brush, 'M-12 18q16 8 26 -4', '#f6d870', 14, 0);
