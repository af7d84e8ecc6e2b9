import type { Shape } from '../drawing/brush';
import { darkenColor } from '../drawing/color';
import { traceBlob, traceSlab } from '../drawing/paths';
import { drawPatches, drawSolid, drawSpecks } from '../drawing/shading';
import { fillPath, repeatMarkup, strokePath } from '../drawing/svg';
import { drawStack } from './stacks';

export const drawButterPat: Shape = (brush, color) => {
  const melt = traceBlob(brush.random, 112, 104, { roughness: 0.14 });
  return (
    fillPath(melt, '#fbd962', 0.6) +
    drawStack(brush, traceSlab(brush.random, 68, 60, 0.02), color, [[darkenColor(color, 0.14), 24]])
  );
};

export const drawMeltedCheese: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 98, 88, { roughness: 0.2, pointCount: 13 });
  const detail =
    drawPatches(brush, '#e2a23f', 5, 34, 65, 0.6) + drawPatches(brush, '#a85a1b', 4, 14, 60, 0.8);
  return (
    repeatMarkup(3, (index) => strokePath(outline, '#f7c070', 12 + index * 11, 0.22)) +
    drawSolid(brush, outline, color, { depth: 10, gloss: 0.5, detail, shadow: 0.12 })
  );
};

export const drawCheeseWedge: Shape = (brush, color) => {
  const rind = strokePath('M76 -50Q100 0 76 50', '#d9a348', 20);
  return drawStack(
    brush,
    'M-96 0L76 -50Q100 0 76 50Z',
    color,
    [[darkenColor(color, 0.14), 26]],
    drawSpecks(brush, '#fffbe8', 50, 2.4) + rind,
  );
};
