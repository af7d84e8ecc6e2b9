import type { Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceBlob, traceEllipse, traceRectangle } from '../drawing/paths';
import { drawPatches, drawSolid, drawStrand } from '../drawing/shading';
import { fillPath, repeatMarkup, strokePath } from '../drawing/svg';

function createTube(outline: string, opening: string): Shape {
  const ridges = repeatMarkup(7, (index) => `M-100 ${index * 12 - 36}h200`);
  return (brush, color) =>
    drawSolid(brush, outline, color, {
      depth: 18,
      gloss: 0.3,
      detail:
        strokePath(ridges, darkenColor(color, 0.35), 3.5, 0.55) +
        drawPatches(brush, darkenColor(color, 0.4), 3, 40, 70, 0.5) +
        strokePath(opening, lightenColor(color, 0.3), 11) +
        fillPath(opening, darkenColor(color, 0.75)),
    });
}

export const drawPenne = createTube('M-102 28L-62 -28H102L62 28Z', 'M90 -20Q66 -12 60 20Q82 10 90 -20Z');
export const drawRigatoni = createTube(traceRectangle(92, 42, 14), traceEllipse(10, 32, [76, 0]));

export const drawMacaroni: Shape = (brush, color) =>
  drawStrand(brush, 'M-66 30A70 70 0 0 1 66 30', color, 58) +
  fillPath(traceEllipse(15, 10, [68, 40]), darkenColor(color, 0.6));

export const drawFusilli: Shape = (brush, color) =>
  drawStrand(brush, 'M-80 0H80', darkenColor(color, 0.3), 38) +
  repeatMarkup(5, (index) => drawStrand(brush, `M${index * 37 - 88} 24q18 -18 26 -48`, color, 27));

export const drawGnocchi: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 100, 70, { roughness: 0.05, squareness: 2.8 }), color, {
    depth: 28,
    gloss: 0.3,
    detail:
      drawPatches(brush, '#d6802c', 3, 50, 70, 0.6) +
      strokePath(
        repeatMarkup(4, (index) => `M${index * 34 - 54} -56q12 56 0 112`),
        darkenColor(color, 0.45),
        8,
        0.55,
      ),
  });

export const drawRibbon: Shape = (brush, color) =>
  drawSolid(
    brush,
    'M-100 -4C-50 -70 -10 20 40 -24Q70 -48 100 -30L96 8Q70 -10 46 14C-10 60 -50 -30 -88 32Z',
    color,
    { depth: 11, gloss: 0.35, shadow: 0.34 },
  );
