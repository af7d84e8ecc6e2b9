import type { Brush } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, traceCurve, type Point } from '../drawing/paths';
import type { Random } from '../drawing/random';
import { drawSolid, drawStrand } from '../drawing/shading';
import { repeatMarkup, strokePath } from '../drawing/svg';
import type { DrizzleLayer, NoodleLayer } from '../types';
import { insetRegion, traceRegion, type Region } from './regions';

const STRANDS_PER_BUNDLE = 4;

/** Maps a point of the unit disc into `region`; a point outside the disc moves to its edge. */
function mapToRegion([x, y]: Point, region: Region): Point {
  const overshoot = Math.max(1, Math.hypot(x, y));
  return [region.x + (x / overshoot) * region.radiusX, region.y + (y / overshoot) * region.radiusY];
}

/** Draws parallel arcs. In a nest they circle the center and tighten as `progress` goes from 0 to 1. */
function drawBundle(brush: Brush, layer: NoodleLayer, region: Region, progress: number): string {
  const { random } = brush;
  // A tangle starts as a nest, which covers the edge of its bed.
  const isNest = layer.noodles === 'nest' || progress < 0.3;
  const radius = isNest ? 0.88 - progress * 0.66 : random.between(0.25, 0.5);
  const [centerX, centerY] = getPolarPoint(
    isNest ? random.between(0.04, 0.28) : random.between(0.15, 0.62),
    random.between(0, 360),
  );
  const startAngle = random.between(0, 360);
  const tones = [layer.color, lightenColor(layer.color, 0.16), darkenColor(layer.color, 0.1)];
  return repeatMarkup(STRANDS_PER_BUNDLE, (strandIndex) => {
    const strandAngle = startAngle + random.jitter(20);
    const points = Array.from({ length: 10 }, (_, index) => {
      const distance = radius - (strandIndex * layer.width) / region.radiusX + random.jitter(0.014);
      const [x, y] = getPolarPoint(distance, strandAngle + index * 22);
      return mapToRegion([centerX + x, centerY + y], region);
    });
    return drawStrand(brush, traceCurve(points), random.pick(tones), layer.width);
  });
}

export function drawNoodles(brush: Brush, layer: NoodleLayer, region: Region): string {
  const bed = traceRegion(brush.random, insetRegion(region, 34), 0.03, 20);
  const bundleCount = Math.round((region.radiusX * 2.8) / layer.width);
  return (
    drawSolid(brush, bed, darkenColor(layer.color, 0.45), { depth: 22 }) +
    repeatMarkup(bundleCount, (_, progress) => drawBundle(brush, layer, region, progress))
  );
}

/** The amplitude follows a sine, so that the zigzag fits an ellipse. */
function createZigzag(random: Random): Point[] {
  return Array.from({ length: 11 }, (_, index): Point => {
    const direction = index % 2 ? -1 : 1;
    const amplitude = Math.sin(0.3 + index * 0.254) * random.between(0.9, 1.3);
    return [index / 5.5 - 0.9 - direction * 0.12 + random.jitter(0.05), direction * amplitude];
  });
}

function createSwirl(random: Random): Point[] {
  const startAngle = random.between(0, 360);
  return Array.from({ length: 30 }, (_, index) =>
    getPolarPoint(0.06 + index / 31 + random.jitter(0.025), startAngle + index * 28),
  );
}

export function drawDrizzle(
  brush: Brush,
  { drizzle, color, width = 8 }: DrizzleLayer,
  region: Region,
): string {
  const { random } = brush;
  if (drizzle === 'zigzag') {
    const points = createZigzag(random).map(([x, y]): Point => [
      region.x + x * region.radiusX,
      region.y + y * region.radiusY * 1.5,
    ]);
    return drawStrand(brush, traceCurve(points), color, width, 0.12);
  }
  const points = createSwirl(random).map((point) => mapToRegion(point, region));
  // Shorter and wider strokes over the same spiral taper both of its ends.
  const drawTaper = (index: number) =>
    strokePath(
      traceCurve(points.slice(index * 2, points.length - index * 2)),
      color,
      width * (0.5 + index * 0.36),
      0.55,
    );
  return strokePath(traceCurve(points), color, width * 3.4, 0.14) + repeatMarkup(6, drawTaper);
}
