import { drawAt, placeShape, type Brush, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceBlob, traceEllipse, traceSlab } from '../drawing/paths';
import { drawGrillMarks, drawPatches, drawRim, drawSolid, drawSpecks, drawStrand } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, strokePath } from '../drawing/svg';
import { drawHighlight, drawSear } from './basic';

const BONE_COLOR = '#efdcb8';

function drawRoasted(brush: Brush, outline: string, color: string, depth: number, marks = ''): string {
  const skin =
    drawPatches(brush, lightenColor(color, 0.4), 7, 30, 60, 0.6) +
    drawPatches(brush, darkenColor(color, 0.75), 16, 24, 95, 0.6) +
    drawPatches(brush, darkenColor(color, 0.95), 12, 8, 90, 0.6) +
    drawSpecks(brush, '#3b2410', 36, 1.2);
  return drawSolid(brush, outline, color, {
    depth,
    shadow: 0.55,
    detail: skin + marks + drawRim(outline, darkenColor(color, 0.55), 12, 0.5),
  });
}

export const drawSausage: Shape = (brush, color) => {
  const outline = 'M-80 -30Q0 -6 80 -30C106 -34 110 6 88 14Q0 42 -88 14C-110 6 -106 -34 -80 -30Z';
  return (
    drawRoasted(
      brush,
      outline,
      color,
      16,
      strokePath('M-74 -4Q0 20 74 -4', darkenColor(color, 0.9), 12, 0.35),
    ) + strokePath('M-70 -18Q0 2 60 -14', '#ffffff', 3, 0.4, '40 12 14 20')
  );
};

export const drawSausageRound: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100, 88), color, {
    detail:
      drawSpecks(brush, '#f3c9a2', 20, 8, 70) +
      drawPatches(brush, '#5b2210', 4, 40) +
      strokePath(traceEllipse(100, 88), darkenColor(color, 0.8), 24),
  });

export const drawBacon: Shape = (brush, color) => {
  const wave = 'q25 -14 50 0t50 0t50 0t50 0';
  const outline = `M-100 -20${wave}v40q-25 14 -50 0t-50 0t-50 0t-50 0Z`;
  const fat =
    strokePath(`M-100 -8${wave}`, '#f3c592', 8, 0.9) + strokePath(`M-100 10${wave}`, '#eeb47c', 5, 0.85);
  return drawSolid(brush, outline, color, {
    depth: 7,
    gloss: 0.35,
    detail: fat + drawPatches(brush, '#5f200e', 16, 18, 100, 0.45),
  });
};

export const drawMeatball: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 98, { roughness: 0.06, pointCount: 22 });
  return (
    drawRoasted(brush, outline, color, 40, drawSpecks(brush, '#4d6b2a', 9, 4)) +
    drawHighlight(brush, 40, 34, 0.25)
  );
};

/** A crumbed or fried patty, such as a fishcake or a fritter. */
export const drawPatty: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 98, { roughness: 0.06, pointCount: 30 });
  const crust =
    drawGlow([0, 0], 84, darkenColor(color, 0.5), 0.75) +
    drawSpecks(brush, lightenColor(color, 0.5), 130, 2.6, 100) +
    drawSpecks(brush, darkenColor(color, 0.7), 90, 2.4, 100);
  return drawSolid(brush, outline, color, {
    depth: 22,
    detail: crust + drawSpecks(brush, '#5c8a2e', 26, 3.6),
  });
};

export const drawCutlet: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 104, 62, { roughness: 0.1, pointCount: 16, squareness: 2.4 });
  const crumbs =
    drawSpecks(brush, lightenColor(color, 0.55), 420, 1.4, 105) +
    drawSpecks(brush, darkenColor(color, 0.6), 380, 1.3, 105);
  return drawSolid(brush, outline, color, {
    depth: 12,
    detail: drawPatches(brush, darkenColor(color, 0.5), 22, 20, 100, 0.55) + crumbs,
  });
};

function drawBoneEnd(brush: Brush): string {
  return drawSolid(brush, 'M40 -9H92C108 -26 120 -6 108 0C120 6 108 26 92 9H40Z', BONE_COLOR, { depth: 8 });
}

export const drawThigh: Shape = (brush, color) => {
  const outline =
    'M-88 -22C-84 -66 -34 -80 8 -66C44 -58 62 -40 84 -24Q96 0 84 20C66 34 52 66 8 70C-20 74 -34 58 -58 54C-90 46 -94 10 -88 -22Z';
  const creases = 'M-56 -46Q-40 -6 -54 34M-18 -56Q2 -10 -14 48M24 -46Q40 -6 26 44';
  const skin =
    drawGlow([-10, -4], 70, darkenColor(color, 0.75), 0.6, 50) +
    strokePath(creases, darkenColor(color, 0.9), 6, 0.3, '26 12 40 16') +
    drawSpecks(brush, '#ffe2a0', 40, 1.8, 70, 0.6);
  return drawBoneEnd(brush) + drawRoasted(brush, outline, color, 22, skin);
};

const drawDrumstick: Shape = (brush, color) =>
  drawBoneEnd(brush) +
  drawRoasted(
    brush,
    'M-100 0C-100 -62 -20 -58 24 -24Q44 -12 66 -12V12Q44 12 24 24C-20 58 -100 62 -100 0Z',
    color,
    26,
  );

export const drawWholeChicken: Shape = (brush, color) => {
  const wing = 'M-100 10C-90 -50 30 -60 100 -10C60 0 20 50 -40 50Q-96 50 -100 10Z';
  const drawWing: Shape = (wingBrush) => drawRoasted(wingBrush, wing, darkenColor(color, 0.15), 28);
  const breastbone =
    strokePath('M0 -70V56', darkenColor(color, 0.6), 7, 0.2) +
    drawGlow([-26, -30], 24, '#ffe3a0', 0.5, 44) +
    drawGlow([26, -30], 20, '#ffe3a0', 0.35, 44);
  return (
    placeShape(brush, drawWing, color, [-66, -40, 100, 0.42]) +
    placeShape(brush, drawWing, color, [66, -40, 80, 0.42]) +
    drawRoasted(
      brush,
      'M0 -88C50 -100 72 -50 62 0C54 46 24 72 0 76C-24 72 -54 46 -62 0C-72 -50 -50 -100 0 -88Z',
      color,
      22,
      breastbone,
    ) +
    placeShape(brush, drawDrumstick, color, [-42, 48, 56, 0.62]) +
    placeShape(brush, drawDrumstick, color, [42, 48, 124, 0.62]) +
    drawStrand(brush, 'M-20 86Q0 94 20 86M-18 91Q0 84 18 91', '#f6ecd6', 2.4)
  );
};

export const drawChop: Shape = (brush, color) => {
  const outline =
    'M-92 -30C-70 -84 40 -84 82 -40C112 -4 84 56 30 66C-10 72 -30 46 -62 40C-96 30 -104 0 -92 -30Z';
  const fat = strokePath('M-92 -30C-70 -84 40 -84 82 -40', '#f0c987', 18, 0.8);
  return (
    drawRoasted(brush, outline, color, 16, drawGrillMarks(darkenColor(color, 0.95), 36, 7) + fat) +
    drawStrand(brush, 'M-98 14Q-70 44 -40 48Q-10 68 22 66', BONE_COLOR, 11)
  );
};

export const drawKofta: Shape = (brush, color) =>
  drawStrand(brush, 'M-104 0H104', '#dcb87c', 4) +
  drawRoasted(
    brush,
    traceBlob(brush.random, 72, 18, { roughness: 0.1, pointCount: 30, squareness: 3.5 }),
    color,
    10,
    drawGrillMarks('#2f150a', 22, 5) + drawSpecks(brush, '#6a8f35', 70, 1.5),
  );

/** Creates a row of overlapping slices with a crust in the shape's color around `fleshColor`. */
export function createSlicedMeat(fleshColor: string, coreColor: string): Shape {
  return (brush, color) =>
    repeatMarkup(8, (_, ratio) =>
      drawAt(brush, [80 - ratio * 160, brush.random.jitter(3), 10 + brush.random.jitter(4)], (sliceBrush) => {
        const halfHeight = 30 + Math.sin(0.35 + ratio * 2.4) * 22;
        const outline = traceBlob(brush.random, 18, halfHeight, {
          roughness: 0.05,
          pointCount: 18,
          squareness: 3.4,
        });
        const flesh =
          fillPath(outline, fleshColor) +
          drawGlow([3, 0], 17, coreColor, 1, halfHeight) +
          drawRim(outline, color, 5, 0.9);
        const crust =
          fillPath(`M-20 -60H-4Q-10 0 -4 60H-20Z`, color) +
          strokePath('M-12 -50V50', darkenColor(color, 0.8), 7, 0.6, '3 13');
        return drawSolid(sliceBrush, outline, color, { depth: 5, gloss: 0.3, detail: flesh + crust });
      }),
    );
}

export const drawGrilledSlab: Shape = (brush, color) => {
  const outline = traceSlab(brush.random, 96, 54);
  const detail = drawGlow([0, 0], 96, '#dd9435', 0.75, 54) + drawGrillMarks('#8c4716', 42, 10);
  return drawSolid(brush, outline, color, { depth: 14, detail });
};

export const drawMince: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 104, 84, { roughness: 0.3, pointCount: 12 });
  return drawSolid(brush, outline, color, { depth: 34, gloss: 0.3, detail: drawSear(brush, outline, color) });
};

export const drawLardon: Shape = (brush, color) =>
  drawSolid(brush, traceSlab(brush.random, 96, 56, 0.12), color, {
    depth: 20,
    gloss: 0.35,
    detail:
      strokePath('M-30 -70Q-10 0 -34 70', '#f5cf9e', 34, 0.9) +
      drawPatches(brush, '#6e2410', 4, 40, 80, 0.55),
  });

export const drawPulledMeat: Shape = (brush, color) => {
  const tone = brush.random.pick([color, lightenColor(color, 0.2), darkenColor(color, 0.5)]);
  const fibers = repeatMarkup(
    4,
    (index) => `M-100 ${index * 15 - 22}q100 ${brush.random.jitter(16).toFixed(0)} 200 0`,
  );
  return drawSolid(brush, traceBlob(brush.random, 104, 30, { roughness: 0.3, pointCount: 16 }), tone, {
    depth: 12,
    gloss: 0.3,
    detail: strokePath(fibers, darkenColor(tone, 0.6), 4, 0.6),
  });
};
