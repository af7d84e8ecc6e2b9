import { drawAt, type Brush } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceBlob, traceRectangle } from '../drawing/paths';
import { drawSolid } from '../drawing/shading';
import { drawGlow, repeatMarkup, strokePath } from '../drawing/svg';

function drawBorderStripes(color: string): string {
  return (
    strokePath('M-190 -320v640M190 -320v640', color, 11, 0.7) +
    strokePath('M-172 -320v640M172 -320v640', color, 4, 0.7)
  );
}

function drawTicking(color: string): string {
  return strokePath(
    repeatMarkup(19, (index) => `M${index * 28 - 252} -320v640`),
    color,
    5,
    0.55,
  );
}

function drawGingham(color: string): string {
  const drawBands = (traceBand: (offset: number) => string) =>
    strokePath(
      repeatMarkup(13, (index) => traceBand(index * 52 - 312)),
      color,
      26,
      0.36,
    );
  return drawBands((x) => `M${x} -330v660`) + drawBands((y) => `M-270 ${y}h540`);
}

function drawHem(color: string): string {
  return strokePath(traceRectangle(222, 282, 14), color, 2, 0.7, '7 7');
}

const LINENS = {
  redStripe: ['#f8f1e5', '#c5674a', drawBorderStripes],
  blueStripe: ['#f6f2ea', '#4f7599', drawBorderStripes],
  ticking: ['#f4efe4', '#5d6f80', drawTicking],
  redCheck: ['#fbf4ea', '#c8473c', drawGingham],
  blueCheck: ['#f8f6f0', '#5b89b4', drawGingham],
  yellowCheck: ['#fbf6e8', '#e2ae35', drawGingham],
  greenCheck: ['#f7f5e9', '#6a9463', drawGingham],
  green: ['#7d9884', '#e9e2cc', drawBorderStripes],
  rust: ['#bb6743', '#f0d2b4', drawHem],
  mustard: ['#dba93f', '#fbeecb', drawHem],
  indigo: ['#425b7e', '#c9d4e2', drawTicking],
  oat: ['#e7dcc7', '#a8977a', drawHem],
  pink: ['#e5aaa5', '#fbeae3', drawHem],
} as const;

export type LinenName = keyof typeof LINENS;

function drawFolds({ random }: Brush, color: string): string {
  return repeatMarkup(6, (index) => {
    const x = index * 84 - 220 + random.jitter(24);
    const y = random.jitter(220);
    return (
      drawGlow([x, y], 22, darkenColor(color, 0.7), 0.15, 330) +
      drawGlow([x - 22, y], 18, '#ffffff', 0.17, 330)
    );
  });
}

/** Draws a napkin under the left (`side` -1) or right (`side` 1) edge of the vessel. */
export function drawLinen(brush: Brush, name: LinenName, side: number): string {
  const { random } = brush;
  const [color, accentColor, drawPattern] = LINENS[name];
  const outline = traceBlob(random, 242, 302, { roughness: 0.008, pointCount: 60, squareness: 40 });
  const threads = repeatMarkup(120, (index) => `M-250 ${index * 5 - 300}h500M${index * 5 - 300} -310v620`);
  const detail =
    drawPattern(accentColor) +
    strokePath(threads, lightenColor(color, 0.5), 1, 0.14) +
    drawFolds(brush, color);
  const angle = random.pick([-1, 1]) * random.between(9, 22);
  return drawAt(brush, [side * 300, random.between(-30, 110), angle], (localBrush) =>
    drawSolid(localBrush, outline, color, { depth: 5, detail, shadow: 0.3 }),
  );
}
