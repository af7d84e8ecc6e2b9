import { getLightOffset, type Brush } from './brush';
import { darkenColor, lightenColor } from './color';
import { getPolarPoint, traceEllipse, type Point } from './paths';
import { clipMarkup, drawGlow, fillPath, repeatMarkup, strokePath, transformMarkup } from './svg';

const SHADOW_COLOR = '#381c06';

/**
 * Soft edges are stacks of translucent strokes, about one per 2 pixels of `depth`.
 * A blur filter per piece would make rendering several times slower.
 */
function getStepCount(brush: Brush, depth: number): number {
  return Math.min(14, Math.max(1, Math.round((depth * brush.scale) / 2)));
}

/** Draws the shadow that an object with the outline `path` and the height `depth` casts. */
export function drawShadow(brush: Brush, path: string, depth: number, opacity = 0.42): string {
  const stepCount = getStepCount(brush, depth);
  const stepOpacity = opacity / (stepCount + 0.5);
  return repeatMarkup(stepCount, (index) => {
    const distance = (depth * (index + 1)) / stepCount;
    const penumbra = strokePath(path, SHADOW_COLOR, distance * 0.9, stepOpacity * 0.8);
    const umbra = fillPath(path, SHADOW_COLOR, stepOpacity);
    return transformMarkup(penumbra + umbra, getLightOffset(brush, -distance * 0.8));
  });
}

/** Draws a band inside `path`: on the unlit side for a positive `depth`, on the lit side for a negative one. */
export function drawEdgeBand(
  brush: Brush,
  path: string,
  color: string,
  depth: number,
  opacity: number,
): string {
  const stepCount = getStepCount(brush, Math.abs(depth));
  return repeatMarkup(stepCount, (index) => {
    const distance = (depth * (index + 1)) / stepCount / 2;
    const band = strokePath(path, color, Math.abs(distance) * 2.5, opacity / stepCount);
    return transformMarkup(band, getLightOffset(brush, distance));
  });
}

/** Draws a band that fades inward from the whole outline `path`, such as a browned edge. */
export function drawRim(path: string, color: string, width: number, opacity: number): string {
  return repeatMarkup(8, (index) => strokePath(path, color, (width * (index + 1)) / 4, opacity / 6));
}

interface SolidOptions {
  /** Width of the shaded edge and length of the shadow. */
  depth?: number;
  /** Opacity of the specular highlight. */
  gloss?: number;
  /** Surface markup, clipped to the outline. */
  detail?: string;
  shadow?: number;
}

/** Draws `path` as a raised object with a cast shadow, a lit edge and a shaded edge. */
export function drawSolid(
  brush: Brush,
  path: string,
  color: string,
  { depth = 20, gloss = 0, detail = '', shadow = 0.42 }: SolidOptions = {},
): string {
  const shade = drawEdgeBand(brush, path, darkenColor(color, 0.62), depth, 0.62);
  const light = drawEdgeBand(brush, path, lightenColor(color, 0.55), -depth * 0.55, 0.5);
  const dashes = [1.6, 0.7, 0.3, 2.2].map((length) => (length * depth).toFixed(1)).join(' ');
  const highlight = gloss
    ? transformMarkup(
        strokePath(path, '#ffffff', depth * 0.2, gloss, dashes),
        getLightOffset(brush, -depth * 0.62),
      )
    : '';
  return (
    drawShadow(brush, path, depth, shadow) +
    fillPath(path, color) +
    clipMarkup(detail + shade + light + highlight, path)
  );
}

/** Draws the open `path` as a rounded strand of `width`, such as a noodle or a drizzle. */
export function drawStrand(brush: Brush, path: string, color: string, width: number, shadow = 0.24): string {
  const shiftToLight = (markup: string, ratio: number) =>
    transformMarkup(markup, getLightOffset(brush, width * ratio));
  return (
    shiftToLight(strokePath(path, SHADOW_COLOR, width * 1.3, shadow), -0.2) +
    strokePath(path, darkenColor(color, 0.26), width) +
    shiftToLight(strokePath(path, color, width * 0.74), 0.1) +
    shiftToLight(strokePath(path, lightenColor(color, 0.55), width * 0.2, 0.7), 0.2)
  );
}

/** Returns a uniformly distributed point within `radius` of the origin. */
export function pickPoint({ random }: Brush, radius: number): Point {
  return getPolarPoint(radius * Math.sqrt(random.between(0, 1)), random.between(0, 360));
}

/** Draws `count` soft patches of about `size` within `radius`, such as browning. */
export function drawPatches(
  brush: Brush,
  color: string,
  count: number,
  size: number,
  radius = 90,
  opacity = 0.7,
): string {
  return repeatMarkup(count, () => {
    const patchSize = size * brush.random.between(0.5, 1.3);
    return drawGlow(
      pickPoint(brush, radius),
      patchSize,
      color,
      opacity,
      patchSize * brush.random.between(0.6, 1),
    );
  });
}

/** Draws `count` sharp specks of about `size` within `radius`, such as pepper or pores. */
export function drawSpecks(
  brush: Brush,
  color: string,
  count: number,
  size: number,
  radius = 90,
  opacity = 0.8,
): string {
  const pickSize = () => size * brush.random.between(0.5, 1.3);
  const path = repeatMarkup(count, () => traceEllipse(pickSize(), pickSize(), pickPoint(brush, radius)));
  return fillPath(path, color, opacity);
}

/** Draws parallel diagonal char lines across a shape. */
export function drawGrillMarks(color: string, spacing: number, width: number): string {
  const path = repeatMarkup(Math.ceil(280 / spacing), (index) => `M${index * spacing - 170} 100l80 -200`);
  return strokePath(path, color, width * 1.9, 0.25) + strokePath(path, color, width, 0.62);
}
