import { describe, expect, test } from 'vitest';
import { createRandom } from '../drawing/random';
import { samplePoints, toRegion } from './regions';

const CIRCLE = toRegion([40, -20, 100]);

describe('samplePoints', () => {
  test('returns the requested count when the region has room', () => {
    expect(samplePoints(createRandom('seed'), CIRCLE, 20, 10)).toHaveLength(20);
  });

  test('keeps every point inside the region', () => {
    const points = samplePoints(createRandom('seed'), CIRCLE, 200, 0);

    expect(Math.max(...points.map(([x, y]) => Math.hypot(x - 40, y + 20)))).toBeLessThanOrEqual(100);
  });

  test('keeps the minimum distance when the requested count does not fit', () => {
    const points = samplePoints(createRandom('seed'), CIRCLE, 200, 50);

    const distances = points.flatMap(([x, y], index) =>
      points.slice(index + 1).map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
    );
    expect(distances.length).toBeGreaterThan(0);
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(50);
  });
});
