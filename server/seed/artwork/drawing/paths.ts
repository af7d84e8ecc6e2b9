import type { Random } from './random';

export type Point = readonly [x: number, y: number];

const ORIGIN: Point = [0, 0];

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Converts polar coordinates; `degrees` runs clockwise from the positive x axis. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function interpolatePoints(from: Point, to: Point, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

export function traceEllipse(radiusX: number, radiusY = radiusX, [x, y] = ORIGIN): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 1 0`;
  const left = formatPoint([x - radiusX, y]);
  return `M${left}${arc} ${formatPoint([x + radiusX, y])}${arc} ${left}Z`;
}

export function traceRectangle(
  halfWidth: number,
  halfHeight: number,
  corner: number,
  [x, y] = ORIGIN,
): string {
  const width = 2 * (halfWidth - corner);
  const height = 2 * (halfHeight - corner);
  const arc = `a${corner} ${corner} 0 0 1`;
  return (
    `M${x - halfWidth + corner} ${y - halfHeight}h${width}${arc} ${corner} ${corner}` +
    `v${height}${arc} ${-corner} ${corner}h${-width}${arc} ${-corner} ${-corner}` +
    `v${-height}${arc} ${corner} ${-corner}Z`
  );
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns the point at `index`, which wraps around at both ends of the non-empty `points`. */
function getPoint(points: Point[], index: number): Point {
  return points.at(index % points.length)!;
}

/** Traces the curve around the control point `index`, up to the midpoint between it and the next one. */
function traceSegment(points: Point[], index: number): string {
  const control = getPoint(points, index);
  return `Q${formatPoint(control)} ${formatPoint(interpolatePoints(control, getPoint(points, index + 1), 0.5))}`;
}

/** Traces an open quadratic spline with `points` as its control points. */
export function traceCurve(points: Point[]): string {
  const segments = points.slice(1, -1).map((_, index) => traceSegment(points, index + 1));
  return `M${formatPoint(getPoint(points, 0))}${segments.join('')}L${formatPoint(getPoint(points, -1))}`;
}

/** Traces a closed quadratic spline with `points` as its control points. */
function traceLoop(points: Point[]): string {
  const start = interpolatePoints(getPoint(points, -1), getPoint(points, 0), 0.5);
  return `M${formatPoint(start)}${points.map((_, index) => traceSegment(points, index)).join('')}Z`;
}

interface BlobOptions {
  /** Largest relative deviation of a point from the regular outline. */
  roughness?: number;
  pointCount?: number;
  /** Superellipse exponent: 2 is an ellipse, and larger values approach a rectangle. */
  squareness?: number;
  center?: Point;
}

/** Traces an irregular outline: jittered points on a superellipse, joined by quadratic curves. */
export function traceBlob(
  random: Random,
  radiusX: number,
  radiusY = radiusX,
  { roughness = 0.12, pointCount = 10, squareness = 2, center = ORIGIN }: BlobOptions = {},
): string {
  const points = Array.from({ length: pointCount }, (_, index): Point => {
    const [x, y] = getPolarPoint(1, ((index + 0.5) * 360) / pointCount);
    const norm = (Math.abs(x) ** squareness + Math.abs(y) ** squareness) ** (1 / squareness);
    const distance = (1 + random.jitter(roughness)) / norm;
    return [center[0] + x * distance * radiusX, center[1] + y * distance * radiusY];
  });
  return traceLoop(points);
}

/** Traces an irregular rectangle with rounded corners. */
export function traceSlab(random: Random, halfWidth: number, halfHeight: number, roughness = 0.04): string {
  return traceBlob(random, halfWidth, halfHeight, { roughness, pointCount: 20, squareness: 7 });
}

/** Traces a circle whose edge has `lobeCount` regular lobes of height `amplitude`. */
export function traceScallops(radius: number, lobeCount: number, amplitude: number): string {
  return traceLoop(
    Array.from({ length: lobeCount * 2 }, (_, index) =>
      getPolarPoint(radius + (index % 2 ? -amplitude : amplitude), (index * 180) / lobeCount),
    ),
  );
}
