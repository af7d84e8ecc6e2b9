import { placeShape, type Shape } from '../drawing/brush';
import { traceBlob, traceEllipse } from '../drawing/paths';
import { drawPatches, drawRim, drawSolid } from '../drawing/shading';
import { drawGlow, fillPath, fillRadial, repeatMarkup, strokePath } from '../drawing/svg';
import { drawHighlight } from './basic';

const YOLK_COLOR = '#fbab18';

const drawYolk: Shape = (brush, color) =>
  drawSolid(brush, traceEllipse(100), color, {
    depth: 26,
    shadow: 0.2,
    detail: drawGlow([0, 0], 80, '#ffc937', 0.9),
  }) + drawHighlight(brush, 50, 24, 0.9);

/** Creates an egg whose white fades into an edge of `edgeColor`. */
function createEgg(edgeColor: string): Shape {
  return (brush, color) => {
    const { random } = brush;
    const outline = traceBlob(random, 100, 94, { roughness: 0.13, pointCount: 15 });
    const innerWhite = drawSolid(brush, traceBlob(random, 66), '#fffdf8', { depth: 6, shadow: 0.07 });
    return (
      repeatMarkup(3, (index) => strokePath(outline, edgeColor, 4 + index * 4, 0.4)) +
      drawSolid(brush, outline, color, {
        depth: 7,
        gloss: 0.6,
        shadow: 0.2,
        detail: drawRim(outline, edgeColor, 14, 0.45) + innerWhite,
      }) +
      placeShape(brush, drawYolk, YOLK_COLOR, [random.jitter(10), random.jitter(10), 0, 0.39])
    );
  };
}

export const drawFriedEgg = createEgg('#d99a3f');
export const drawBakedEgg = createEgg('#f0915a');

export const drawPoachedEgg: Shape = (brush, color) =>
  drawSolid(brush, traceBlob(brush.random, 102, 84, { roughness: 0.08 }), color, {
    depth: 20,
    gloss: 0.6,
    detail: drawGlow([0, 0], 56, '#ffd76e', 0.6),
  }) +
  drawSolid(
    brush,
    'M-30 -18C-10 -44 40 -30 34 4C32 30 58 50 46 80C30 106 -6 92 0 62C2 34 -46 20 -30 -18Z',
    YOLK_COLOR,
    { depth: 11, gloss: 0.8, shadow: 0.15 },
  );

export const drawEggHalf: Shape = (brush, color) =>
  drawSolid(brush, 'M-100 0C-96 -96 100 -104 100 0C100 104 -96 96 -100 0Z', color, { depth: 16 }) +
  fillRadial(traceEllipse(48, 46, [14, 0]), [
    [0.2, '#f39a12'],
    [1, '#fbcd45'],
  ]);

export const drawOmelet: Shape = (brush, color) => {
  const browning = drawPatches(brush, '#d8902c', 34, 12, 95, 0.45) + drawPatches(brush, '#fff0b0', 10, 20);
  return (
    drawSolid(brush, 'M-100 -30Q0 -46 100 -30C104 84 -104 84 -100 -30Z', color, { depth: 6 }) +
    fillPath(
      traceBlob(brush.random, 76, 30, { roughness: 0.16, pointCount: 26, center: [0, 26] }),
      '#f5a623',
    ) +
    drawSolid(brush, 'M-100 -30C-70 -56 70 -56 100 -30C92 64 -92 64 -100 -30Z', color, {
      depth: 14,
      gloss: 0.25,
      detail: browning,
      shadow: 0.3,
    })
  );
};
