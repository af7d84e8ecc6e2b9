import { drawAt, type Brush, type Shape } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceBlob, traceEllipse } from '../drawing/paths';
import { drawPatches, drawRim, drawSolid, pickPoint } from '../drawing/shading';
import { drawGlow, fillPath, repeatMarkup, rotateMarkup, strokePath } from '../drawing/svg';

function drawBrowning(brush: Brush, color: string): string {
  return (
    drawPatches(brush, darkenColor(color, 0.5), 26, 20, 95, 0.5) +
    drawPatches(brush, lightenColor(color, 0.5), 16, 16, 95, 0.55)
  );
}

export const drawCrimpedRim: Shape = (brush, color) =>
  repeatMarkup(34, (index) => {
    const angle = (index * 360) / 34;
    const detail = drawGlow(
      pickPoint(brush, 5),
      11,
      darkenColor(color, 0.55),
      brush.random.between(0.4, 0.9),
      5,
    );
    return drawAt(brush, [...getPolarPoint(93, angle), angle + 112], (lobeBrush) =>
      drawSolid(lobeBrush, traceEllipse(11, 7.5), color, { depth: 4, detail, shadow: 0.3 }),
    );
  });

/** The inner outline is mirrored, which reverses its winding and makes it a hole. */
function traceAnnulus({ random }: Brush, innerRadius: number, roughness: number, pointCount: number): string {
  return (
    traceBlob(random, 100, 100, { roughness: roughness / 3, pointCount }) +
    traceBlob(random, innerRadius, -innerRadius, { roughness, pointCount })
  );
}

function drawRimBrowning({ random }: Brush, color: string, radius: number): string {
  return repeatMarkup(60, () =>
    drawGlow(
      getPolarPoint(radius + random.jitter(9), random.between(0, 360)),
      random.between(5, 14),
      random.pick([darkenColor(color, 0.7), darkenColor(color, 0.4), lightenColor(color, 0.4)]),
      0.6,
    ),
  );
}

export const drawFoldedRim: Shape = (brush, color) => {
  const fold =
    strokePath('M68 2Q84 4 96 24', darkenColor(color, 0.7), 7, 0.2) +
    strokePath('M68 0Q84 2 98 22', darkenColor(color, 0.8), 1.4, 0.8) +
    strokePath('M68 -1.6Q85 0.4 99 20', lightenColor(color, 0.6), 1.6, 0.8);
  const folds = repeatMarkup(11, (index) => rotateMarkup(fold, index * 32.7 + brush.random.jitter(5)));
  return drawSolid(brush, traceAnnulus(brush, 73, 0.05, 22), color, {
    depth: 7,
    detail: drawRimBrowning(brush, color, 86) + folds,
  });
};

export const drawPuffedRim: Shape = (brush, color) =>
  drawSolid(brush, traceAnnulus(brush, 74, 0.17, 23), color, {
    depth: 12,
    shadow: 0.3,
    detail: drawRim(traceEllipse(102), darkenColor(color, 0.7), 14, 0.7) + drawRimBrowning(brush, color, 88),
  });

export const drawPieLid: Shape = (brush, color) => {
  const lattice = repeatMarkup(
    9,
    (index) => `M${index * 30 - 220} -100l200 200M${index * 30 - 20} -100l-200 200`,
  );
  const slits = repeatMarkup(5, (index) => {
    const slit = 'M16 0Q34 -7 52 0Q34 7 16 0Z';
    return rotateMarkup(
      strokePath(slit, '#f8e2a8', 3) +
        fillPath(slit, '#74380f') +
        fillPath(traceEllipse(5, 2, [34, 1]), '#e8b25a'),
      index * 72,
    );
  });
  return (
    drawSolid(brush, traceEllipse(94), color, {
      depth: 16,
      detail: drawBrowning(brush, color) + strokePath(lattice, '#fae3a6', 1.3, 0.55) + slits,
    }) + drawCrimpedRim(brush, color)
  );
};

export const drawPhylloDiamond: Shape = (brush, color) => {
  const outline = 'M-98 0L0 -92L98 0L0 92Z';
  const flakes = repeatMarkup(4, () =>
    drawSolid(
      brush,
      traceBlob(brush.random, 36, 22, { roughness: 0.4, pointCount: 7, center: pickPoint(brush, 50) }),
      lightenColor(color, 0.2),
      { depth: 3, shadow: 0.14 },
    ),
  );
  return drawSolid(brush, outline, color, {
    depth: 12,
    detail: flakes + drawBrowning(brush, color) + drawRim(outline, '#a5601d', 9, 0.6),
  });
};
