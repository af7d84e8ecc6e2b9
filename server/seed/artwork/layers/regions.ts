import { traceBlob, type Point } from '../drawing/paths';
import type { Random } from '../drawing/random';

/** A superellipse; `squareness` 2 is an ellipse. */
export interface Region {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  squareness: number;
}

/** The short form of a `Region` that scenes use. */
export type Area = readonly [x: number, y: number, radiusX: number, radiusY?: number, squareness?: number];

const ATTEMPTS_PER_POINT = 30;

export function toRegion([x, y, radiusX, radiusY = radiusX, squareness = 2]: Area): Region {
  return { x, y, radiusX, radiusY, squareness };
}

export function insetRegion(region: Region, distance: number): Region {
  return {
    ...region,
    radiusX: Math.max(region.radiusX - distance, 1),
    radiusY: Math.max(region.radiusY - distance, 1),
  };
}

export function traceRegion(random: Random, region: Region, roughness: number, pointCount: number): string {
  const { x, y, radiusX, radiusY, squareness } = region;
  return traceBlob(random, radiusX, radiusY, { roughness, pointCount, squareness, center: [x, y] });
}

export function pickRegionPoint(random: Random, region: Region): Point {
  for (;;) {
    const x = random.jitter(1);
    const y = random.jitter(1);
    if (Math.abs(x) ** region.squareness + Math.abs(y) ** region.squareness <= 1) {
      return [region.x + x * region.radiusX, region.y + y * region.radiusY];
    }
  }
}

/** Returns up to `count` random points in `region` that are at least `minimumDistance` apart. */
export function samplePoints(
  random: Random,
  region: Region,
  count: number,
  minimumDistance: number,
): Point[] {
  const points: Point[] = [];
  for (let attempt = 0; attempt < count * ATTEMPTS_PER_POINT && points.length < count; attempt++) {
    const [x, y] = pickRegionPoint(random, region);
    if (points.every((point) => (point[0] - x) ** 2 + (point[1] - y) ** 2 >= minimumDistance ** 2)) {
      points.push([x, y]);
    }
  }
  return points;
}
