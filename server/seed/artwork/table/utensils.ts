import { placeShape, type Shape } from '../drawing/brush';
import { darkenColor } from '../drawing/color';
import { drawSolid } from '../drawing/shading';
import { drawGlow, fillPath, strokePath } from '../drawing/svg';

const HANDLE = 'C2 0 3 40 6.5 88Q7 100 0 100Q-7 100 -6.5 88C-3 40 -2 0 -2.5 -36';
const METAL = { depth: 3, gloss: 0.6 };

export const drawFork: Shape = (brush, color) => {
  const tines = 'l2 -34h2l1 31h2.6l1 -31h2l1 31h2.6l1 -31h2l1 31h2.6l1 -31h2l2 34';
  return drawSolid(
    brush,
    `M-12.9 -64${tines}C13 -48 3 -50 2.5 -36${HANDLE}C-3 -50 -13 -48 -12.9 -64Z`,
    color,
    {
      ...METAL,
      depth: 2,
      detail: drawGlow([-2, -56], 9, '#ffffff', 0.5),
    },
  );
};

export const drawSpoon: Shape = (brush, color) =>
  drawSolid(
    brush,
    `M0 -100C20 -100 26 -58 6 -46Q2.5 -43 2.5 -36${HANDLE}Q-2.5 -43 -6 -46C-26 -58 -20 -100 0 -100Z`,
    color,
    {
      ...METAL,
      detail:
        drawGlow([-4, -77], 14, darkenColor(color, 0.6), 0.6, 22) +
        drawGlow([7, -66], 6, '#ffffff', 0.65, 14),
    },
  );

export const drawKnife: Shape = (brush, color) =>
  drawSolid(brush, 'M6 20V-100C-8 -86 -13 -40 -12 14L-3 20Z', '#cfd2d4', {
    depth: 2,
    detail: strokePath('M3 -96C-7 -80 -11 -40 -10 14', '#ffffff', 3, 0.6),
  }) +
  drawSolid(brush, 'M-4 18H7V94Q7 100 0 100Q-8 100 -7 90Q-3 50 -4 18Z', color, { depth: 3 }) +
  strokePath('M1.500 34v.1M1.500 58v.1M1 84v.1', '#e3d6b8', 3);

const drawChopstick: Shape = (brush, color) =>
  drawSolid(brush, 'M-1.2 -104h2.4L3 104h-6Z', color, {
    depth: 2,
    detail: fillPath('M-4 66h8v40h-8Z', '#b23a2b'),
  });

export const drawChopsticks: Shape = (brush, color) =>
  placeShape(brush, drawChopstick, color, [-5, 0, 1.5]) +
  placeShape(brush, drawChopstick, color, [5, 2, -1.5]);
