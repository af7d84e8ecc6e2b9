import type { Brush } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceCurve, traceRectangle, type Point } from '../drawing/paths';
import { drawPatches } from '../drawing/shading';
import { drawGlow, fillDiagonal, fillPath, repeatMarkup, rotateMarkup, strokePath } from '../drawing/svg';

const TABLE_OUTLINE = traceRectangle(500, 375, 0);

function traceWave({ random }: Brush, y: number, amplitude: number): string {
  return traceCurve(
    Array.from({ length: 10 }, (_, index): Point => [index * 140 - 630, y + random.jitter(amplitude)]),
  );
}

/** Draws horizontal wood grain over the whole image; clip it to use it on a board. */
export function drawWoodGrain(brush: Brush, color: string): string {
  const { random } = brush;
  return repeatMarkup(130, () => {
    const tone = random.pick([darkenColor(color, 0.45), lightenColor(color, 0.3)]);
    return strokePath(
      traceWave(brush, random.jitter(380), 7),
      tone,
      random.between(1, 5),
      random.between(0.06, 0.22),
    );
  });
}

function drawPlanks(brush: Brush, color: string): string {
  const joints = repeatMarkup(4, (index) => `M-500 ${index * 190 - 290}h1000`);
  return drawWoodGrain(brush, color) + strokePath(joints, darkenColor(color, 0.8), 3, 0.5);
}

function drawMarble(brush: Brush): string {
  const veins = repeatMarkup(11, () => {
    const vein = traceWave(brush, brush.random.jitter(520), 60);
    return repeatMarkup(4, (index) =>
      strokePath(vein, '#8f8c8c', 1.5 + index * index * 2.5, 0.13 / (index + 1)),
    );
  });
  return rotateMarkup(veins, 32);
}

function drawTiles(_brush: Brush, color: string): string {
  const joints = repeatMarkup(8, (index) => `M${index * 150 - 525} -375v750M-500 ${index * 150 - 450}h1000`);
  return (
    strokePath(joints, darkenColor(color, 0.2), 9, 0.3) + strokePath(joints, lightenColor(color, 0.6), 5)
  );
}

function drawPlaster(brush: Brush, color: string): string {
  return (
    drawPatches(brush, lightenColor(color, 0.25), 16, 150, 600, 0.22) +
    drawPatches(brush, darkenColor(color, 0.16), 16, 150, 600, 0.2)
  );
}

const BACKDROPS = {
  sand: ['#dcc9ac', drawPlaster],
  cream: ['#eee2cc', drawPlaster],
  sage: ['#a9bb9b', drawPlaster],
  sky: ['#c0d4df', drawPlaster],
  blush: ['#e8b8a0', drawPlaster],
  rose: ['#e9c6c4', drawPlaster],
  butter: ['#efd58e', drawPlaster],
  clay: ['#c98562', drawPlaster],
  teal: ['#5c8e8c', drawPlaster],
  slate: ['#56626a', drawPlaster],
  forest: ['#4a6656', drawPlaster],
  navy: ['#3d5470', drawPlaster],
  oak: ['#d2ab7b', drawPlanks],
  walnut: ['#7b5439', drawPlanks],
  whitewash: ['#e9e3d8', drawPlanks],
  marble: ['#efedea', drawMarble],
  mintTiles: ['#b9d5c8', drawTiles],
  blueTiles: ['#8fb0c8', drawTiles],
} as const;

export type BackdropName = keyof typeof BACKDROPS;

export function drawBackdrop(brush: Brush, name: BackdropName): string {
  const [color, drawSurface] = BACKDROPS[name];
  return (
    fillPath(TABLE_OUTLINE, color) +
    drawSurface(brush, color) +
    drawGlow([-380, -320], 620, '#fffaf0', 0.16) +
    fillDiagonal(TABLE_OUTLINE, [
      [0.5, '#2e1204', 0],
      [1, '#2e1204', 0.1],
    ])
  );
}
