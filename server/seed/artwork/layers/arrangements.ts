import { SHAPE_RADIUS, placeShape, type Brush, type Placement } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { getPolarPoint, interpolatePoints, type Point } from '../drawing/paths';
import type { Random } from '../drawing/random';
import { applyTexture } from '../drawing/textures';
import { PIECES, isSlender, type Piece, type PieceName } from '../pieces';
import type { HeapLayer, PieceLayer, PieceStyle, RingLayer, RowLayer, ScatterLayer } from '../types';
import { insetRegion, samplePoints, type Region } from './regions';

interface PlacedPiece {
  name: PieceName;
  placement: Placement;
}

const HEAP_PASS_COUNT = 3;
const SLENDER_SPACING_RATIO = 0.52;

function getMeanRadius(names: PieceName[], { scale = 1 }: PieceStyle): number {
  return (names.reduce((sum, name) => sum + PIECES[name][1], 0) / names.length) * scale;
}

function placeRandomly(random: Random, name: PieceName, point: Point): PlacedPiece {
  return { name, placement: [...point, random.between(0, 360), random.between(0.85, 1.12)] };
}

/** Each pass is smaller than the one below it, so that the pieces form a mound. */
function arrangeHeap(random: Random, layer: HeapLayer, region: Region): PlacedPiece[] {
  const radius = getMeanRadius(layer.heap, layer);
  const spacing = layer.heap.every(isSlender) ? radius * SLENDER_SPACING_RATIO : radius;
  const count = Math.ceil((region.radiusX * region.radiusY * 1.4) / spacing ** 2);
  return Array.from({ length: HEAP_PASS_COUNT }, (_, pass) =>
    samplePoints(
      random,
      insetRegion(region, radius * (0.7 + pass * 0.3)),
      count,
      spacing * (1.05 + pass * 0.3),
    ),
  )
    .flat()
    .map((point) => placeRandomly(random, random.pick(layer.heap), point));
}

/** Each kind is spread on its own, in the order listed, so later kinds may overlap earlier ones. */
function arrangeScatter(random: Random, layer: ScatterLayer, region: Region): PlacedPiece[] {
  return (Object.entries(layer.scatter) as [PieceName, number][]).flatMap(([name, count]) => {
    const radius = getMeanRadius([name], layer);
    const innerRegion = insetRegion(region, radius);
    const evenSpacing = Math.sqrt((Math.PI * innerRegion.radiusX * innerRegion.radiusY) / count);
    const minimumDistance = Math.min(evenSpacing * 0.8, radius * 4.5);
    return samplePoints(random, innerRegion, count, minimumDistance).map((point) =>
      placeRandomly(random, name, point),
    );
  });
}

function arrangeRow(random: Random, { row, count, from, to, angle = 0 }: RowLayer): PlacedPiece[] {
  return Array.from({ length: count }, (_, index) => {
    const [x, y] = interpolatePoints(from, to, index / (count - 1));
    return { name: row, placement: [x + random.jitter(3), y + random.jitter(3), angle + random.jitter(4)] };
  });
}

function arrangeRing(random: Random, { ring, count, radius, angle = 0 }: RingLayer): PlacedPiece[] {
  return Array.from({ length: count }, (_, index) => {
    const azimuth = (index * 360) / count;
    return {
      name: ring,
      placement: [...getPolarPoint(radius + random.jitter(3), azimuth), azimuth + angle + random.jitter(5)],
    };
  });
}

function arrangePieces(random: Random, layer: PieceLayer, region: Region): PlacedPiece[] {
  if ('heap' in layer) return arrangeHeap(random, layer, region);
  if ('scatter' in layer) return arrangeScatter(random, layer, region);
  if ('row' in layer) return arrangeRow(random, layer);
  if ('ring' in layer) return arrangeRing(random, layer);
  return layer.at.map((placement) => ({ name: layer.place, placement }));
}

function drawPiece(brush: Brush, { name, placement }: PlacedPiece, style: PieceStyle): string {
  const [shape, radius, defaultColor] = PIECES[name];
  const [x, y, angle = 0, scale = 1] = placement;
  const color = style.color ?? defaultColor;
  const tone = brush.random.pick([color, lightenColor(color, 0.05), darkenColor(color, 0.04)]);
  return placeShape(brush, shape, tone, [x, y, angle, (scale * (style.scale ?? 1) * radius) / SHAPE_RADIUS]);
}

/** Draws the pieces of `layer`. The first texture that any of them declares applies to the whole layer. */
export function drawPieces(brush: Brush, layer: PieceLayer, region: Region): string {
  const pieces = arrangePieces(brush.random, layer, region);
  const texture = pieces.map(({ name }): Piece => PIECES[name]).find((piece) => piece[3])?.[3];
  return applyTexture(pieces.map((piece) => drawPiece(brush, piece, layer)).join(''), texture);
}
