import { getPolarPoint, type Point } from './paths';
import type { Random } from './random';
import { transformMarkup } from './svg';

const LIGHT_AZIMUTH = 230;

/** The drawing context: the generator, and the accumulated rotation and scale of the coordinate system. */
export interface Brush {
  random: Random;
  angle: number;
  scale: number;
}

export type Placement = readonly [x: number, y: number, angle?: number, scale?: number];

/** Draws one object in `color`, centered on the origin and within a radius of about `SHAPE_RADIUS`. */
export type Shape = (brush: Brush, color: string) => string;

export const SHAPE_RADIUS = 100;

/** Returns the local point at `distance` toward the light, which is fixed at the image's upper left. */
export function getLightOffset(brush: Brush, distance: number): Point {
  return getPolarPoint(distance, LIGHT_AZIMUTH - brush.angle);
}

/** Calls `draw` in the coordinate system of `placement`. */
export function drawAt(
  brush: Brush,
  [x, y, angle = 0, scale = 1]: Placement,
  draw: (brush: Brush) => string,
): string {
  const localBrush = { random: brush.random, angle: brush.angle + angle, scale: brush.scale * scale };
  return transformMarkup(draw(localBrush), [x, y], angle, scale);
}

/** Draws `shape` at `placement`. */
export function placeShape(brush: Brush, shape: Shape, color: string, placement: Placement): string {
  return drawAt(brush, placement, (localBrush) => shape(localBrush, color));
}
