import { placeShape, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceBlob, traceEllipse, traceSlab, type Point } from '../drawing/paths';
import { drawPatches, drawRim, drawSolid, drawSpecks, drawStrand, pickPoint } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, rotateMarkup, strokePath, transformMarkup } from '../drawing/svg';
import { drawGlossyBall } from './basic';

const STEM_COLOR = '#4d7d2f';

function drawSeedChamber(color: string): string {
  const seeds = traceEllipse(7, 4, [52, -14]) + traceEllipse(7, 4, [60, 2]) + traceEllipse(7, 4, [48, 15]);
  return (
    fillPath('M22 0Q40 -40 64 -36Q88 0 64 36Q40 40 22 0Z', darkenColor(color, 0.28)) +
    fillPath(seeds, '#f7cd62')
  );
}

export const drawTomatoSlice: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100, 96), color, {
    depth: 18,
    gloss: 0.55,
    detail:
      fillPath(traceEllipse(87, 83), lightenColor(color, 0.17)) +
      repeatMarkup(5, (index) => rotateMarkup(drawSeedChamber(color), index * 72)),
  });

export const drawTomatoWedge: Shape = (brush, color) =>
  drawSolid(brush, 'M-100 -24Q0 -46 100 -24C84 76 -84 76 -100 -24Z', color, {
    depth: 18,
    gloss: 0.55,
    detail:
      drawGlow([0, -24], 84, lightenColor(color, 0.4), 0.8, 52) +
      [48, 132].map((angle) => transformMarkup(drawSeedChamber(color), [0, -38], angle, 0.85)).join(''),
  });

export const drawWholeTomato: Shape = (brush, color) =>
  drawGlossyBall(brush, color) +
  repeatMarkup(5, (index) => rotateMarkup(fillPath('M0 -8Q26 -12 50 4Q24 10 0 8Z', STEM_COLOR), index * 72));

/** Creates a round slice whose skin has `skinColor`; the shape's color is that of the flesh. */
export function createSlice(skinColor: string, seedColor: string, skinWidth = 15): Shape {
  return (brush, color) => {
    const outline = traceBlob(brush.random, 104, 100, { roughness: 0.03 });
    const seeds = repeatMarkup(8, (index) =>
      rotateMarkup(fillPath(traceEllipse(13, 5.5, [34, 0]), seedColor, 0.85), index * 45),
    );
    const detail =
      drawGlow([0, 0], 66, darkenColor(color, 0.2), 0.7) +
      seeds +
      drawRim(outline, skinColor, 22, 0.35) +
      strokePath(outline, skinColor, skinWidth);
    return drawSolid(brush, outline, color, { depth: 14, detail });
  };
}

export const drawCoin: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 104, 94, { roughness: 0.05 });
  const detail = strokePath(traceEllipse(42, 38), lightenColor(color, 0.35), 12, 0.6);
  return drawSolid(brush, outline, color, { depth: 20, gloss: 0.3, detail });
};

export const drawBrownedSlice: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 104, 88, { roughness: 0.06 });
  const detail =
    drawPatches(brush, '#d8902f', 4, 46, 80, 0.55) +
    drawRim(outline, '#b5651d', 26, 0.7) +
    strokePath(outline, '#8a4514', 6, 0.6, '90 50');
  return drawSolid(brush, outline, color, { depth: 12, detail });
};

/** Creates a cube of flesh that keeps its skin on one side. */
export function createSkinnedChunk(skinColor: string): Shape {
  return (brush, color) =>
    drawSolid(brush, traceSlab(brush.random, 84, 72, 0.09), color, {
      depth: 24,
      gloss: 0.5,
      detail:
        drawPatches(brush, '#a8651f', 4, 40, 70, 0.5) + fillPath('M-100 -100H100V0Q0 -34 -100 0Z', skinColor),
    });
}

export const drawFloret: Shape = (brush, color) => {
  const stem = drawSolid(brush, 'M-18 98Q-10 50 -52 6H52Q10 50 18 98Z', lightenColor(color, 0.42), {
    depth: 14,
  });
  const drawBud: Shape = (budBrush, budColor) =>
    drawSolid(budBrush, traceBlob(brush.random, 100, 96, { roughness: 0.12, pointCount: 22 }), budColor, {
      depth: 36,
      shadow: 0.3,
      detail:
        drawSpecks(brush, lightenColor(color, 0.35), 22, 8) +
        drawSpecks(brush, darkenColor(color, 0.4), 20, 7),
    });
  const buds: Point[] = [
    [-30, -52],
    [26, -54],
    [-56, -8],
    [56, -10],
    [0, -12],
  ];
  return stem + buds.map(([x, y]) => placeShape(brush, drawBud, color, [x, y, 0, 0.44])).join('');
};

export const drawMushroomSlice: Shape = (brush, color) => {
  const outline = 'M-96 14C-104 -104 104 -104 96 14Q84 44 30 24L36 84Q0 98 -36 84L-30 24Q-84 44 -96 14Z';
  const gills = fillPath(
    'M-28 22Q-36 -22 -72 12Q-60 34 -28 22ZM28 22Q36 -22 72 12Q60 34 28 22Z',
    darkenColor(color, 0.95),
    0.85,
  );
  const cap = strokePath('M-96 14C-104 -104 104 -104 96 14', darkenColor(color, 0.85), 26, 0.9);
  return drawSolid(brush, outline, color, {
    depth: 16,
    gloss: 0.3,
    detail: drawPatches(brush, darkenColor(color, 0.5), 5, 40, 70, 0.55) + gills + cap,
  });
};

export const drawAsparagus: Shape = (brush, color) =>
  drawStrand(brush, 'M-96 0Q0 3 76 0', color, 12) +
  drawSolid(brush, 'M66 0Q78 -16 104 0Q78 16 66 0Z', darkenColor(color, 0.35), { depth: 4 }) +
  fillPath(
    'M-40 -6l14 3l-12 4ZM-4 6l14 -3l-12 -4ZM32 -6l14 3l-12 4ZM76 -6l12 5l-12 4Z',
    darkenColor(color, 0.7),
  );

export const drawPepperHalf: Shape = (brush, color) =>
  drawStrand(brush, 'M0 -86q2 -14 12 -20', STEM_COLOR, 15) +
  drawSolid(
    brush,
    'M0 -86C50 -112 92 -84 84 -10C82 60 62 104 24 92Q0 104 -24 92C-62 104 -82 60 -84 -10C-92 -84 -50 -112 0 -86Z',
    color,
    {
      depth: 14,
      gloss: 0.6,
      detail:
        drawPatches(brush, '#4a1c0a', 7, 14, 100, 0.6) +
        fillPath(traceEllipse(66, 76), darkenColor(color, 0.5)),
    },
  );

export const drawBakedPotato: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 104, 72, { roughness: 0.04, squareness: 2.3 }), color, {
    detail: drawPatches(brush, darkenColor(color, 0.6), 16, 18) + drawSpecks(brush, '#fff8e8', 50, 1.2, 100),
  }) +
  drawSolid(brush, traceBlob(brush.random, 82, 44, { roughness: 0.14, pointCount: 24 }), '#fbeab8', {
    depth: 7,
  });

export const drawBokChoy: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 66, 50, { pointCount: 18, center: [36, 0] }), color, {
    depth: 12,
    gloss: 0.3,
  }) +
  drawSolid(brush, 'M-96 -20Q-110 0 -96 20Q-60 36 -10 12L74 0L-10 -12Q-60 -36 -96 -20Z', '#d9e9b4', {
    depth: 9,
    shadow: 0.15,
  }) +
  strokePath('M0 0l40 -30M0 0l40 30M28 0l40 -22M28 0l40 22', '#c4dc9a', 2.5, 0.8);

export const drawChili: Shape = (brush, color) =>
  drawStrand(brush, 'M-72 0q-18 -2 -26 -18', STEM_COLOR, 8) +
  drawSolid(brush, 'M-72 -16C-20 -20 50 14 100 -22C70 40 -30 26 -72 14Q-82 0 -72 -16Z', color, {
    depth: 12,
    gloss: 0.7,
  });

export const drawGarlicBulb: Shape = (brush, color) => {
  const cloves = repeatMarkup(8, (index) =>
    rotateMarkup(strokePath('M10 0Q50 14 98 0', '#b79c94', 3, 0.7), index * 45),
  );
  const lobes = repeatMarkup(8, (index) => drawGlow(getPolarPoint(58, index * 45 + 26), 26, '#ffffff', 0.7));
  return (
    drawSolid(brush, traceBlob(brush.random, 100, 98, { roughness: 0.05, pointCount: 16 }), color, {
      depth: 24,
      detail: lobes + cloves,
    }) + drawSolid(brush, traceEllipse(14, 12, pickPoint(brush, 6)), '#d6be98', { depth: 10 })
  );
};

export const drawOnionRing: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 96, 82, { roughness: 0.06 });
  return (
    drawStrand(brush, outline, color, 14) +
    transformMarkup(strokePath(outline, '#f4dfe8', 7), [0, 0], 0, 0.93)
  );
};

export const drawLeekRound: Shape = (brush, color) => {
  const rings = repeatMarkup(3, (index) => traceEllipse(22 + index * 24));
  const detail = drawGlow([0, 0], 92, '#f6f3c0', 1) + strokePath(rings, darkenColor(color, 0.2), 6, 0.7);
  return drawSolid(brush, traceEllipse(100, 94), color, { depth: 16, gloss: 0.3, detail });
};
