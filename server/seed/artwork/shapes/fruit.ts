import { getLightOffset, placeShape, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceEllipse, traceScallops } from '../drawing/paths';
import { drawPatches, drawShadow, drawSolid } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, rotateMarkup, strokePath, transformMarkup } from '../drawing/svg';
import { drawBall } from './basic';
import { drawBroadLeaf } from './leaves';

const BERRY_OUTLINE = 'M0 -74C60 -104 104 -54 70 20Q34 94 0 100Q-34 94 -70 20C-104 -54 -60 -104 0 -74Z';

function drawCitrusFlesh(color: string): string {
  const segment =
    fillPath('M10 0L74 -22Q84 0 74 22Z', lightenColor(color, 0.25)) +
    strokePath('M34 -3L66 -10M40 5L70 8', '#ffffff', 2.5, 0.45);
  return (
    fillPath(traceEllipse(89), lightenColor(color, 0.85)) +
    repeatMarkup(9, (index) => rotateMarkup(segment, index * 40 + 10))
  );
}

export const drawCitrusSlice: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100), color, { depth: 12, detail: drawCitrusFlesh(color) });

export const drawCitrusWedge: Shape = (brush, color) =>
  drawSolid(brush, 'M-100 -34Q0 -46 100 -34A100 88 0 0 1 -100 -34Z', color, {
    depth: 14,
    gloss: 0.4,
    detail: transformMarkup(drawCitrusFlesh(color), [0, -44], 0, 0.97),
  });

/** Creates a wedge whose outer edge has `skinColor`. `browning` is the opacity of its seared patches. */
export function createWedge(skinColor: string, browning = 0): Shape {
  const skin = 'M-100 -20C-66 58 66 58 100 -20';
  return (brush, color) =>
    drawSolid(brush, `${skin}Q0 -22 -100 -20Z`, color, {
      depth: 12,
      gloss: 0.35,
      detail:
        drawGlow([0, -20], 80, lightenColor(color, 0.45), 0.7, 30) +
        drawPatches(brush, '#9a4f16', 8, 28, 70, browning) +
        repeatMarkup(4, (index) => strokePath(skin, skinColor, 16 + index * 9, 0.14)) +
        strokePath(skin, skinColor, 10),
    });
}

export const drawStrawberryHalf: Shape = (brush, color) => {
  const rays = repeatMarkup(11, (index) =>
    rotateMarkup(strokePath('M20 0H56', '#ffd9cf', 3.5, 0.6), index * 33),
  );
  const detail = drawGlow([0, -4], 66, '#ffb3a3', 0.95, 84) + rays + drawGlow([0, -10], 20, '#fff3ea', 1, 58);
  return drawSolid(brush, BERRY_OUTLINE, color, { depth: 16, gloss: 0.4, detail });
};

export const drawStrawberry: Shape = (brush, color) => {
  const seeds = repeatMarkup(30, (index) =>
    traceEllipse(3, 5, [
      (index % 5) * 32 - 72 + (Math.floor(index / 5) % 2) * 16,
      Math.floor(index / 5) * 26 - 52,
    ]),
  );
  const calyx = repeatMarkup(5, (index) =>
    transformMarkup(fillPath('M0 0Q24 -18 52 0Q24 16 0 0Z', '#4c8a35'), [0, -76], index * 52 - 14),
  );
  return (
    drawSolid(brush, BERRY_OUTLINE, color, {
      depth: 34,
      gloss: 0.5,
      detail: fillPath(seeds, '#f8d682', 0.85),
    }) + calyx
  );
};

export const drawBlueberry: Shape = (brush, color) => {
  const calyx = fillPath(traceScallops(24, 5, 14), darkenColor(color, 0.9));
  return (
    drawBall(brush, color) +
    drawGlow(getLightOffset(brush, 40), 50, '#b9c8f0', 0.45) +
    transformMarkup(calyx, [14, 8])
  );
};

export const drawRaspberry: Shape = (brush, color) => {
  const drawDrupelet = (distance: number, angle: number) =>
    transformMarkup(
      fillPath(traceEllipse(26), darkenColor(color, 0.4)) +
        fillPath(traceEllipse(21, 21, getLightOffset(brush, 4)), lightenColor(color, (72 - distance) / 500)) +
        fillPath(traceEllipse(6, 6, getLightOffset(brush, 11)), '#ffffff', 0.55),
      getPolarPoint(distance, angle),
    );
  return (
    drawShadow(brush, traceEllipse(92), 36) +
    fillPath(traceEllipse(84), darkenColor(color, 0.6)) +
    repeatMarkup(11, (index) => drawDrupelet(72, index * 32.7)) +
    repeatMarkup(6, (index) => drawDrupelet(40, index * 60)) +
    drawDrupelet(0, 0)
  );
};

export const drawApple: Shape = (brush, color) =>
  drawBall(brush, color) +
  drawGlow([0, 0], 56, '#e9c84a', 0.85) +
  drawGlow([0, 0], 20, '#4a2a0c', 0.9) +
  strokePath('M0 0q8 -22 26 -30', '#5a3a1a', 8) +
  placeShape(brush, drawBroadLeaf, '#57962f', [44, 16, 20, 0.42]);
