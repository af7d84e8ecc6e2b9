import { placeShape, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceBlob } from '../drawing/paths';
import { drawSolid } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, strokePath, transformMarkup } from '../drawing/svg';

function traceVeins(halfWidth: number): string {
  const traceSide = (side: number) =>
    repeatMarkup(
      4,
      (index) =>
        `M${index * 34 - 74} 0q14 ${side * halfWidth * 0.5} 40 ${side * halfWidth * (0.75 - index * 0.1)}`,
    );
  return `M-100 0H84${traceSide(1)}${traceSide(-1)}`;
}

function createLeaf(halfWidth: number): Shape {
  const bulge = halfWidth * 1.45;
  const outline = `M-96 0C-80 ${-bulge} 36 ${-bulge} 102 0C36 ${bulge} -80 ${bulge} -96 0Z`;
  return (brush, color) =>
    drawSolid(brush, outline, color, {
      depth: 16,
      detail:
        fillPath('M-100 0H104V90H-100Z', darkenColor(color, 0.5), 0.3) +
        drawGlow([-10, -halfWidth / 2], 56, lightenColor(color, 0.45), 0.5, 20) +
        strokePath(traceVeins(halfWidth), lightenColor(color, 0.5), 3, 0.6),
    });
}

export const drawBroadLeaf = createLeaf(54);
export const drawNarrowLeaf = createLeaf(32);

export const drawLeafCluster: Shape = (brush, color) =>
  placeShape(brush, drawBroadLeaf, color, [50, 6, 8, 0.58]) +
  placeShape(brush, drawBroadLeaf, color, [-34, 34, 136, 0.52]) +
  placeShape(brush, drawBroadLeaf, color, [-20, -42, 246, 0.5]) +
  placeShape(brush, drawBroadLeaf, lightenColor(color, 0.14), [14, -18, 305, 0.27]) +
  placeShape(brush, drawBroadLeaf, lightenColor(color, 0.14), [4, 20, 78, 0.23]);

export const drawLobedLeaf: Shape = (brush, color) =>
  drawSolid(
    brush,
    'M-70 0Q-70 -50 -40 -84L-24 -66L2 -90L8 -62L34 -62L6 -20L50 -44L56 -24L84 -26L80 -8L102 0L80 8L84 26L56 24L50 44L6 20L34 62L8 62L2 90L-24 66L-40 84Q-70 50 -70 0Z',
    color,
    {
      depth: 14,
      detail: strokePath('M-70 0H70M-60 0L-4 -60M-60 0L-4 60', lightenColor(color, 0.45), 5, 0.7),
    },
  );

export const drawRuffledLeaf: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 98, 68, { roughness: 0.17, pointCount: 32 }), color, {
    depth: 14,
    shadow: 0.34,
    detail:
      drawGlow([-40, 0], 96, lightenColor(color, 0.55), 0.7, 48) +
      strokePath(traceVeins(70), lightenColor(color, 0.6), 3, 0.6) +
      strokePath('M-100 0H20', lightenColor(color, 0.7), 8, 0.7),
  });

export const drawWiltedLeaf: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 104, 54, { roughness: 0.34, pointCount: 15 }), color, {
    depth: 16,
    gloss: 0.25,
    shadow: 0.3,
    detail:
      strokePath('M-90 14Q-10 -30 90 -4M-50 34Q10 6 60 26', darkenColor(color, 0.6), 9, 0.55) +
      strokePath('M-100 4Q-10 -38 80 -14', lightenColor(color, 0.35), 4, 0.7),
  });

export const drawArugula: Shape = (brush, color) =>
  drawSolid(
    brush,
    'M-100 -3L-50 -5Q-36 -44 -24 -10Q0 -56 10 -12Q36 -56 44 -16Q90 -36 102 0Q90 36 44 16Q36 56 10 12Q0 56 -24 10Q-36 44 -50 5L-100 3Z',
    color,
    { depth: 8, detail: strokePath('M-100 0H88', lightenColor(color, 0.5), 3.5) },
  );

/** Creates a stem with `pairCount` pairs of leaflets, each with the outline `leaflet`. */
function createSprig(leaflet: string, pairCount: number, stemColor: string): Shape {
  return ({ random }, color) =>
    transformMarkup(strokePath('M-96 0H90', '#2e1204', 9, 0.14), [2, 4]) +
    strokePath('M-100 0H88', stemColor, 3.4) +
    repeatMarkup(pairCount * 2, (index, ratio) => {
      const tone = random.pick([color, lightenColor(color, 0.18), darkenColor(color, 0.3)]);
      const angle = (index % 2 ? 1 : -1) * random.between(32, 58) * (1.15 - ratio * 0.6);
      const markup = strokePath(leaflet, darkenColor(color, 0.6), 2, 0.45) + fillPath(leaflet, tone);
      return transformMarkup(markup, [ratio * 160 - 76, 0], angle, random.between(0.8, 1.1));
    });
}

export const drawRosemary = createSprig('M0 0Q20 -7 44 0Q20 7 0 0Z', 13, '#7a6a3c');
export const drawThyme = createSprig('M0 0Q14 -14 28 0Q14 14 0 0Z', 8, '#7a5a38');

export const drawDill: Shape = ({ random }, color) =>
  strokePath('M-100 0H60', color, 5) +
  repeatMarkup(8, (index, ratio) =>
    transformMarkup(
      strokePath('M0 0H74M20 0l34 -18M30 0l34 16M46 0l26 -12', color, 4.5),
      [ratio * 100 - 64, 0],
      (index % 2 ? 1 : -1) * random.between(24, 50),
    ),
  );
