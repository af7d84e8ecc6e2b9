import { drawAt, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceBlob } from '../drawing/paths';
import { drawPatches, drawRim, drawSolid, drawSpecks } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, rotateMarkup, strokePath } from '../drawing/svg';

/** Creates a fillet with lines of `flakeColor` between its flakes and patches of `searColor`. */
export function createFillet(flakeColor: string, searColor: string): Shape {
  return (brush, color) => {
    const outline = traceBlob(brush.random, 100, 48, { roughness: 0.04, pointCount: 22, squareness: 5 });
    const flakes = repeatMarkup(10, (index) => `M${index * 21 - 112} -52q26 26 24 46q-2 26 -18 58`);
    const detail =
      strokePath(flakes, flakeColor, 2.8, 0.75) +
      drawPatches(brush, searColor, 16, 24, 95, 0.42) +
      drawRim(outline, searColor, 12, 0.6) +
      drawSpecks(brush, '#3b2410', 40, 0.9);
    return drawSolid(brush, outline, color, { depth: 14, gloss: 0.4, detail });
  };
}

export const drawFishFlake: Shape = (brush, color) =>
  drawSolid(
    brush,
    traceBlob(brush.random, 100, 70, { roughness: 0.16, pointCount: 14, squareness: 3.5 }),
    color,
    {
      depth: 20,
      gloss: 0.35,
      detail: strokePath(
        repeatMarkup(4, (index) => `M${index * 40 - 76} -76q34 70 0 152`),
        darkenColor(color, 0.3),
        5,
        0.6,
      ),
    },
  );

export const drawSalmonFold: Shape = (brush, color) =>
  drawSolid(
    brush,
    traceBlob(brush.random, 102, 60, { roughness: 0.2, pointCount: 14, squareness: 3 }),
    color,
    {
      depth: 18,
      gloss: 0.5,
      detail:
        strokePath(
          repeatMarkup(7, (index) => `M${index * 30 - 110} -70q44 60 30 140`),
          lightenColor(color, 0.6),
          4,
          0.7,
        ) + strokePath('M-100 14Q-20 -24 100 10', darkenColor(color, 0.45), 9, 0.45),
    },
  );

export const drawShrimp: Shape = (brush, color) => {
  const body =
    'M34 -88C-50 -116 -104 -50 -90 16C-76 84 6 104 58 62L48 42C10 60 -32 42 -36 2C-38 -32 -4 -42 30 -34C60 -36 62 -78 34 -88Z';
  const segments = repeatMarkup(7, (index) =>
    rotateMarkup(
      strokePath('M26 0Q60 14 104 0', '#fff0e2', 7, 0.75) +
        strokePath('M40 -8Q70 6 104 -8', darkenColor(color, 0.4), 5, 0.6),
      76 + index * 31,
    ),
  );
  return (
    drawSolid(brush, 'M46 46Q54 6 78 -6Q84 16 72 34Q92 20 108 30Q92 62 54 64Z', '#e4552c', { depth: 10 }) +
    drawSolid(brush, body, color, {
      depth: 18,
      gloss: 0.55,
      detail: drawGlow([-4, 0], 78, '#fff2e4', 1) + segments,
    })
  );
};

export const drawMussel: Shape = (brush, color) => {
  const shell = 'M-100 0C-60 -50 60 -72 96 -22C116 30 20 62 -100 0Z';
  return (
    drawAt(brush, [-10, 44, 26], (shellBrush) =>
      drawSolid(shellBrush, shell, color, {
        depth: 16,
        gloss: 0.5,
        detail: drawGlow([30, 10], 60, '#5a6f9a', 0.6, 26),
      }),
    ) +
    drawSolid(brush, shell, color, {
      depth: 8,
      detail:
        fillPath('M-80 -2C-44 -40 56 -58 84 -18C98 20 20 46 -80 -2Z', '#b4bccb') +
        drawRim(shell, color, 22, 0.7),
    }) +
    drawSolid(brush, traceBlob(brush.random, 50, 27, { center: [22, -7] }), '#f09f4a', {
      depth: 13,
      gloss: 0.6,
      detail: strokePath('M-20 -4Q20 8 66 -12', '#8a4520', 4, 0.7),
    })
  );
};
