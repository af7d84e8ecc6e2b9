import { getLightOffset, type Brush, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceBlob, traceCurve, traceEllipse, traceSlab } from '../drawing/paths';
import { drawPatches, drawRim, drawSolid, drawSpecks, drawStrand } from '../drawing/shading';
import { clipMarkup, drawGlow, fillPath, strokePath, transformMarkup } from '../drawing/svg';

export function drawHighlight(brush: Brush, distance: number, radius: number, opacity: number): string {
  return drawGlow(getLightOffset(brush, distance), radius, '#ffffff', opacity);
}

/** Draws the browning of roasted or seared food. */
export function drawSear(brush: Brush, outline: string, color: string): string {
  return (
    drawPatches(brush, lightenColor(color, 0.35), 4, 40, 60) +
    drawPatches(brush, darkenColor(color, 0.7), 6, 38, 80, 0.8) +
    drawPatches(brush, darkenColor(darkenColor(color, 1), 0.4), 4, 18, 75) +
    drawRim(outline, darkenColor(color, 0.6), 14, 0.5)
  );
}

export const drawBall: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100, 94), color, {
    depth: 42,
    detail: drawGlow(getLightOffset(brush, 28), 70, lightenColor(color, 0.4), 0.7),
  });

export const drawGlossyBall: Shape = (brush, color) =>
  drawBall(brush, color) + drawHighlight(brush, 48, 24, 0.95);

export const drawOval: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100, 70), color, { depth: 36 }) + drawHighlight(brush, 34, 24, 0.6);

export const drawBean: Shape = (brush, color) =>
  drawSolid(brush, 'M-98 0C-100 -60 -40 -58 0 -40C40 -58 100 -60 98 0C94 76 -94 76 -98 0Z', color, {
    depth: 34,
    gloss: 0.55,
  });

/** A low-cost shape for pieces that are drawn by the thousand. */
export const drawGrain: Shape = (brush, color) => {
  const outline = traceEllipse(100, 38);
  return (
    transformMarkup(fillPath(outline, darkenColor(color, 0.7), 0.42), getLightOffset(brush, -24)) +
    fillPath(outline, color) +
    fillPath(traceEllipse(62, 13, getLightOffset(brush, 12)), '#ffffff', 0.3)
  );
};

export const drawOatFlake: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 72);
  return (
    transformMarkup(fillPath(outline, darkenColor(color, 0.45), 0.4), getLightOffset(brush, -20)) +
    fillPath(outline, color) +
    strokePath('M-60 0H60', darkenColor(color, 0.3), 12, 0.5)
  );
};

export const drawFleck: Shape = ({ random }, color) =>
  fillPath(traceBlob(random, 100, 70, { roughness: 0.45, pointCount: 6 }), color);

export const drawCrumb: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 105, 85, { roughness: 0.33, pointCount: 11 }), color, {
    depth: 30,
    shadow: 0.34,
  });

export const drawCurd: Shape = (brush, color) => {
  const folds = strokePath('M-70 -10Q-20 -50 50 -20M-40 40Q10 0 70 26', darkenColor(color, 0.2), 9, 0.5);
  const detail = drawPatches(brush, lightenColor(color, 0.6), 4, 40, 60) + folds;
  return drawSolid(brush, traceBlob(brush.random, 108, 78, { roughness: 0.28, pointCount: 12 }), color, {
    depth: 22,
    gloss: 0.4,
    detail,
    shadow: 0.2,
  });
};

export const drawDice: Shape = (brush, color) =>
  drawSolid(brush, traceSlab(brush.random, 80, 72, 0.07), color, { depth: 28, gloss: 0.35 });

export const drawSearedCube: Shape = (brush, color) => {
  const outline = traceSlab(brush.random, 80, 74, 0.06);
  const detail =
    drawRim(outline, darkenColor(color, 0.5), 26, 0.6) + drawPatches(brush, darkenColor(color, 0.45), 4, 40);
  return drawSolid(brush, outline, color, { depth: 26, gloss: 0.3, detail });
};

export const drawChunk: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 98, 80, { roughness: 0.17, squareness: 3 }), color, {
    depth: 30,
    gloss: 0.35,
    detail: drawPatches(brush, lightenColor(color, 0.35), 3, 50, 50),
  });

export const drawPepperPiece: Shape = (brush, color) =>
  drawSolid(
    brush,
    traceBlob(brush.random, 100, 62, { roughness: 0.14, pointCount: 20, squareness: 9 }),
    color,
    { depth: 18, gloss: 0.6, detail: strokePath('M-100 58H100', lightenColor(color, 0.35), 26) },
  );

export const drawSearedChunk: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 98, 80, { roughness: 0.17, pointCount: 12, squareness: 3 });
  return drawSolid(brush, outline, color, {
    depth: 30,
    gloss: 0.35,
    detail: drawSear(brush, outline, color),
  });
};

export const drawSearedStrip: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 102, 33, { roughness: 0.16, pointCount: 16, squareness: 4 });
  return drawSolid(brush, outline, color, { depth: 16, gloss: 0.4, detail: drawSear(brush, outline, color) });
};

export const drawBaton: Shape = (brush, color) => {
  const browning = darkenColor(color, 0.55);
  const detail =
    drawGlow([-100, 0], 50, browning, 0.7) +
    drawGlow([100, 0], 40, browning, 0.7) +
    drawPatches(brush, browning, 5, 22, 80, 0.4);
  return drawSolid(
    brush,
    traceBlob(brush.random, 100, 20, { roughness: 0.03, pointCount: 40, squareness: 8 }),
    color,
    { depth: 12, detail },
  );
};

function createStrand(width: number, curvature: number): Shape {
  return (brush, color) => {
    const bend = brush.random.between(0.3, 1) * curvature;
    return drawStrand(brush, `M-92 ${-bend / 3}Q0 ${bend} 92 ${-bend / 3}`, color, width);
  };
}

export const drawShred = createStrand(20, 50);
export const drawPod = createStrand(22, 26);
export const drawArc = createStrand(28, 90);

export const drawRing: Shape = (brush, color) =>
  fillPath(traceEllipse(78, 68), lightenColor(color, 0.6), 0.55) +
  drawStrand(brush, traceEllipse(78, 68), color, 40);

export const drawShaving: Shape = (brush, color) =>
  drawSolid(
    brush,
    traceBlob(brush.random, 100, 48, { roughness: 0.22, pointCount: 12, squareness: 5 }),
    color,
    { depth: 12, shadow: 0.34 },
  );

export const drawSeed: Shape = (brush, color) =>
  drawSolid(brush, 'M-100 0C-40 -74 96 -70 96 0C96 70 -40 74 -100 0Z', color, { depth: 22, gloss: 0.3 });

export const drawWalnut: Shape = (brush, color) => {
  const grooves = 'M-84 0H84M-60 -30q20 -24 40 0t40 0t40 0M-60 30q20 24 40 0t40 0t40 0';
  return drawSolid(brush, traceBlob(brush.random, 100, 72, { roughness: 0.15, pointCount: 18 }), color, {
    depth: 24,
    detail: strokePath(grooves, darkenColor(color, 0.8), 11, 0.8),
  });
};

export const drawCashew: Shape = (brush, color) =>
  drawSolid(
    brush,
    'M-90 -20C-90 -66 -40 -60 -30 -26C-16 6 24 4 44 -26C62 -54 100 -40 90 0C66 90 -84 90 -90 -20Z',
    color,
    { depth: 24, gloss: 0.3 },
  );

export const drawDollop: Shape = (brush, color) => {
  const spiral = traceCurve(
    Array.from({ length: 14 }, (_, index) => getPolarPoint(84 - index * 6, index * 50)),
  );
  const ridge =
    transformMarkup(strokePath(spiral, darkenColor(color, 0.36), 13, 0.45), getLightOffset(brush, -6)) +
    strokePath(spiral, lightenColor(color, 0.12), 11);
  return drawSolid(brush, traceBlob(brush.random, 100, 96, { roughness: 0.07, pointCount: 18 }), color, {
    depth: 18,
    detail: ridge,
    shadow: 0.3,
  });
};

export const drawPuddle: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 90, { roughness: 0.2, pointCount: 13 });
  const glint = transformMarkup(
    strokePath(outline, '#ffffff', 3, 0.75, '34 12 5 40'),
    getLightOffset(brush, -8),
  );
  const surface =
    drawRim(outline, darkenColor(color, 0.4), 12, 0.6) +
    drawGlow([0, 0], 70, lightenColor(color, 0.25), 0.5) +
    glint;
  return fillPath(outline, color, 0.66) + clipMarkup(surface, outline);
};

export const drawDusting: Shape = (brush, color) =>
  drawGlow([0, 0], 110, color, 0.28) +
  drawSpecks(brush, color, 170, 1.4, 125) +
  drawSpecks(brush, color, 110, 1.4, 75);
