import { type Brush, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceBlob, traceEllipse, traceRectangle, traceSlab } from '../drawing/paths';
import {
  drawEdgeBand,
  drawGrillMarks,
  drawPatches,
  drawRim,
  drawSolid,
  drawSpecks,
  pickPoint,
} from '../drawing/shading';
import { clipMarkup, drawGlow, fillPath, repeatMarkup, strokePath, transformMarkup } from '../drawing/svg';
import { drawHighlight } from './basic';
import { drawStack, type Tier } from './stacks';

const CRUST_COLOR = '#a9642a';
const TOAST_COLOR = '#cf8732';

export const TRIANGLE_OUTLINE = 'M-94 40Q-104 40 -96 30L-12 -58Q0 -70 12 -58L96 30Q104 40 94 40Z';

function drawToasting(brush: Brush, outline: string): string {
  return (
    drawPatches(brush, TOAST_COLOR, 16, 36, 70, 0.5) +
    drawPatches(brush, '#9c5519', 14, 12, 75, 0.4) +
    drawSpecks(brush, '#fbe9bd', 70, 1.8, 95, 0.55) +
    drawSpecks(brush, CRUST_COLOR, 50, 2, 95, 0.4) +
    drawRim(outline, CRUST_COLOR, 9, 0.9)
  );
}

function createToast(outline: string): Shape {
  return (brush, color) => drawStack(brush, outline, color, [[CRUST_COLOR, 9]], drawToasting(brush, outline));
}

export const drawToast = createToast(
  'M-68 -34C-100 -70 -56 -100 0 -94C56 -100 100 -70 68 -34L72 72Q72 86 58 86H-58Q-72 86 -72 72Z',
);
export const drawCountryToast = createToast(
  'M-100 16C-104 -78 104 -78 100 16Q98 54 50 56H-50Q-98 54 -100 16Z',
);
export const drawToastTriangle = createToast(TRIANGLE_OUTLINE);

/** Creates a toasted sandwich with the top face `outline` and the side wall `tiers`. */
export function createSandwich(outline: string, tiers: readonly Tier[]): Shape {
  return (brush, color) => drawStack(brush, outline, color, tiers, drawToasting(brush, outline));
}

function drawBlisters(brush: Brush): string {
  return drawPatches(brush, '#d49a4a', 20, 16, 98, 0.5) + drawPatches(brush, '#8f5020', 24, 6, 98, 0.7);
}

export const drawFlatbread: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 101, 101, { roughness: 0.02, pointCount: 18 }), color, {
    depth: 6,
    detail: drawBlisters(brush),
  });

/** One side of a folded tortilla. A taco is its filling between two of them. */
export const drawTacoSide: Shape = (brush, color) =>
  drawSolid(brush, 'M-100 44C-100 -70 100 -70 100 44Q100 56 88 56H-88Q-100 56 -100 44Z', color, {
    depth: 9,
    detail: drawBlisters(brush) + drawSpecks(brush, TOAST_COLOR, 90, 1.3, 100, 0.6),
  });

export const drawRolledTortilla: Shape = (brush, color) =>
  drawSolid(
    brush,
    traceBlob(brush.random, 100, 36, { roughness: 0.02, pointCount: 26, squareness: 4.5 }),
    color,
    {
      depth: 20,
      detail:
        drawGlow([0, 0], 80, TOAST_COLOR, 0.55, 22) +
        drawBlisters(brush) +
        strokePath(
          'M-96 -26Q-60 -6 -66 36M96 -26Q60 -6 66 36M-64 14Q0 -10 64 20',
          darkenColor(color, 0.55),
          1.8,
          0.6,
        ),
    },
  );

/** The cut end of a wrap; scenes heap the filling inside it. */
export const drawWrapEnd: Shape = (brush, color) =>
  drawStack(
    brush,
    traceBlob(brush.random, 102, 94, { roughness: 0.03 }),
    color,
    [[darkenColor(color, 0.1), 56]],
    strokePath(traceEllipse(88, 80), darkenColor(color, 0.45), 2, 0.7),
  );

export const drawBagel: Shape = (brush, color) => {
  const spread = traceBlob(brush.random, 86, 86, { roughness: 0.06, pointCount: 18 });
  return (
    drawSolid(brush, traceEllipse(100), color, {
      depth: 18,
      detail: drawSpecks(brush, '#fbeccb', 220, 1.6, 100),
    }) +
    drawSolid(brush, spread, '#fffaf0', { depth: 6, shadow: 0.25 }) +
    fillPath(traceEllipse(24), color) +
    drawSolid(brush, traceEllipse(16), darkenColor(color, 0.9), { depth: 6, shadow: 0.2 })
  );
};

export const drawSesameBun: Shape = (brush, color) => {
  const seeds = repeatMarkup(54, () =>
    transformMarkup(
      fillPath(traceEllipse(4.6, 2.3), '#fdf0cf'),
      pickPoint(brush, 80),
      brush.random.jitter(90),
    ),
  );
  const detail =
    drawRim(traceEllipse(100, 92), '#f2c778', 18, 0.7) + drawHighlight(brush, 36, 54, 0.35) + seeds;
  return drawSolid(brush, traceEllipse(100, 92), color, { depth: 26, detail });
};

/** Creates the bottom bun and the fillings of a burger as a side wall of `tiers`. */
export function createBurgerBase(tiers: readonly Tier[]): Shape {
  return (brush, color) => drawStack(brush, traceEllipse(98, 80), color, tiers);
}

export const drawCiabatta: Shape = (brush, color) => {
  const outline = traceSlab(brush.random, 100, 42);
  return drawStack(brush, outline, color, [[CRUST_COLOR, 7]], drawToasting(brush, outline));
};

export const drawPizzaCrust: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 100, 100, { roughness: 0.02, pointCount: 24 });
  const charring = repeatMarkup(40, () => {
    const point = getPolarPoint(brush.random.between(87, 95), brush.random.between(0, 360));
    return (
      drawGlow(point, brush.random.between(6, 12), '#c47a2c', 0.6) +
      drawGlow(point, brush.random.between(0.5, 4.5), '#43200c', 0.85)
    );
  });
  return drawSolid(brush, outline, color, {
    depth: 9,
    detail: charring + strokePath(traceEllipse(82), darkenColor(color, 0.5), 5, 0.35),
  });
};

export const drawPancake: Shape = (brush, color) => {
  const outline = traceBlob(brush.random, 102, 96, { roughness: 0.02, pointCount: 16 });
  const detail =
    drawPatches(brush, darkenColor(color, 0.35), 12, 26, 65, 0.45) +
    drawSpecks(brush, '#f6d894', 70, 1.2, 92, 0.5) +
    drawRim(outline, '#f8dd9c', 20, 1);
  return drawStack(
    brush,
    outline,
    color,
    [
      ['#f6dc9e', 7],
      [color, 2.5],
    ],
    detail,
  );
};

export const drawCrepe: Shape = (brush, color) => {
  const drawFold = (reach: number) => {
    const outline = `M0 88L${-reach * 0.62} ${88 - reach * 0.78}q${reach * 0.2} ${-reach * 0.2} ${reach * 0.42} ${-reach * 0.2}t${reach * 0.42} ${reach * 0.005}t${reach * 0.4} ${reach * 0.195}Z`;
    const lace = repeatMarkup(60, () =>
      strokePath(
        traceBlob(brush.random, 6, 5, { roughness: 0.5, pointCount: 7, center: pickPoint(brush, 100) }),
        '#c27a2b',
        1.8,
        0.33,
      ),
    );
    return drawSolid(brush, outline, color, {
      depth: 5,
      shadow: 0.3,
      detail:
        drawPatches(brush, '#cf8630', 50, 17, 95, 0.55) +
        drawPatches(brush, '#a85f1e', 40, 5, 95, 0.6) +
        lace +
        drawRim(outline, '#c88432', 3, 0.5),
    });
  };
  return drawFold(184) + drawFold(172) + drawFold(158);
};

export const drawWaffle: Shape = (brush, color) => {
  const pockets = repeatMarkup(64, (index) => {
    const getOffset = (cell: number) => (cell - 3.5) * 23 + Math.sign(cell - 3.5) * 2;
    const pocket = traceRectangle(8, 8, 2, [getOffset(index % 8), getOffset(Math.floor(index / 8))]);
    const floor = fillPath(pocket, darkenColor(color, brush.random.between(0.25, 0.45)));
    return (
      strokePath(pocket, lightenColor(color, 0.4), 2, 0.6) +
      floor +
      clipMarkup(drawEdgeBand(brush, pocket, '#5e2c0a', -6, 0.6), pocket)
    );
  });
  const detail = drawPatches(brush, '#c47a26', 14, 30, 85, 0.45) + clipMarkup(pockets, traceEllipse(91));
  return drawStack(brush, traceEllipse(100), color, [[darkenColor(color, 0.2), 8]], detail);
};

export const drawQuesadilla: Shape = (brush, color) =>
  drawStack(
    brush,
    'M0 84L-70 -58Q0 -96 70 -58Z',
    color,
    [
      ['#f7bb35', 5, 4],
      ['#3a2522', 5, 3],
      ['#f7c64c', 4, 5],
      [color, 4],
    ],
    drawPatches(brush, TOAST_COLOR, 10, 36, 60, 0.55) +
      drawBlisters(brush) +
      drawGrillMarks('#a35a1d', 40, 5),
  );
