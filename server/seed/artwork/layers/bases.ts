import { drawAt, placeShape, type Brush } from '../drawing/brush';
import { darkenColor, lightenColor } from '../drawing/color';
import { traceCurve, traceEllipse, type Point } from '../drawing/paths';
import { drawEdgeBand, drawRim, drawSolid, drawStrand } from '../drawing/shading';
import { clipMarkup, drawGlow, fillPath, repeatMarkup, strokePath } from '../drawing/svg';
import { applyTexture } from '../drawing/textures';
import { drawGrain, drawOatFlake } from '../shapes/basic';
import { insetRegion, pickRegionPoint, traceRegion, type Region } from './regions';

interface Surface {
  brush: Brush;
  region: Region;
  outline: string;
  color: string;
}

/** Returns how many marks cover `region` at one mark per `spacing` squared. */
function getMarkCount(region: Region, spacing: number): number {
  return Math.ceil((Math.PI * region.radiusX * region.radiusY) / spacing ** 2);
}

function drawMottling(
  { brush: { random }, region }: Surface,
  color: string,
  size: number,
  spacing: number,
  opacity: number,
): string {
  return repeatMarkup(getMarkCount(region, spacing), () =>
    drawGlow(
      pickRegionPoint(random, region),
      size * random.between(0.5, 1.4),
      color,
      opacity,
      size * random.between(0.5, 1.2),
    ),
  );
}

function drawLiquid(surface: Surface, detail = ''): string {
  const { brush, outline, color } = surface;
  const tones =
    drawMottling(surface, lightenColor(color, 0.2), 60, 110, 0.5) +
    drawMottling(surface, darkenColor(color, 0.22), 50, 120, 0.45);
  const edge =
    drawRim(outline, darkenColor(color, 0.4), 14, 0.45) +
    drawEdgeBand(brush, outline, darkenColor(color, 0.8), -24, 0.3);
  return (
    strokePath(outline, color, 9, 0.35) +
    fillPath(outline, color) +
    clipMarkup(tones + detail + edge, outline)
  );
}

function drawMound(surface: Surface, detail = ''): string {
  const { brush, outline, color } = surface;
  const tones =
    drawMottling(surface, lightenColor(color, 0.3), 36, 70, 0.5) +
    drawMottling(surface, darkenColor(color, 0.2), 30, 80, 0.45);
  return drawSolid(brush, outline, color, { depth: 14, shadow: 0.3, detail: tones + detail });
}

function drawBrowning(surface: Surface): string {
  return (
    drawMottling(surface, '#e09c34', 42, 64, 0.6) +
    drawMottling(surface, '#c66a1a', 21, 58, 0.66) +
    drawMottling(surface, '#96440e', 10, 84, 0.6) +
    drawRim(surface.outline, '#a4561a', 26, 0.6)
  );
}

function drawForkRidges({ brush, region, color }: Surface): string {
  return repeatMarkup(Math.ceil(region.radiusY / 9), (_, ratio) => {
    const y = region.y + (ratio * 2 - 1) * region.radiusY;
    const points = Array.from({ length: 15 }, (_point, index): Point => [
      region.x + (index / 7 - 1) * region.radiusX,
      y + (index % 2 ? 13 : -13) + brush.random.jitter(4),
    ]);
    return (
      drawStrand(brush, traceCurve(points), color, 12, 0.13) +
      strokePath(traceCurve(points), '#b5641c', 5, 0.5, `${brush.random.between(30, 90).toFixed(0)} 40 20 60`)
    );
  });
}

function drawGrains(
  { brush, region, color }: Surface,
  scale: number,
  spacing: number,
  shape = drawGrain,
): string {
  const { random } = brush;
  const tones = [color, color, lightenColor(color, 0.3), darkenColor(color, 0.07)];
  return repeatMarkup(getMarkCount(region, spacing), () =>
    placeShape(brush, shape, random.pick(tones), [
      ...pickRegionPoint(random, insetRegion(region, 5)),
      random.jitter(90),
      scale,
    ]),
  );
}

function drawGrainBed(surface: Surface, scale: number, spacing: number): string {
  const bed = drawSolid(surface.brush, surface.outline, darkenColor(surface.color, 0.13), {
    depth: 12,
    shadow: 0.3,
  });
  return bed + drawGrains(surface, scale, spacing);
}

function drawFatDroplets({ brush, region, color }: Surface): string {
  return repeatMarkup(getMarkCount(region, 52), () =>
    drawAt(brush, pickRegionPoint(brush.random, region), ({ random }) => {
      const droplet = traceEllipse(random.between(2, 9));
      return (
        fillPath(droplet, lightenColor(color, 0.3), 0.4) +
        strokePath(droplet, lightenColor(color, 0.5), 1.2, 0.4)
      );
    }),
  );
}

const BASES = {
  sauce: (surface) => applyTexture(drawLiquid(surface), 'sauce'),
  soup: (surface) => applyTexture(drawLiquid(surface), 'cream'),
  broth: (surface) => drawLiquid(surface, drawFatDroplets(surface)),
  /** Translucent patches that sink the layers below into a sauce. */
  coating: (surface) => clipMarkup(drawMottling(surface, surface.color, 30, 46, 0.72), surface.outline),
  spread: (surface) => applyTexture(drawMound(surface), 'sauce'),
  puree: (surface) => applyTexture(drawMound(surface), 'cream'),
  powder: (surface) => applyTexture(drawMound(surface), 'crumb'),
  gratin: (surface) => applyTexture(drawMound(surface, drawBrowning(surface)), 'roast'),
  batter: (surface) => applyTexture(drawMound(surface, drawBrowning(surface)), 'cream'),
  ridgedMash: (surface) =>
    applyTexture(drawMound(surface, drawForkRidges(surface) + drawBrowning(surface)), 'crumb'),
  rice: (surface) => drawGrainBed(surface, 0.125, 10),
  fineGrain: (surface) => drawGrainBed(surface, 0.075, 8),
  creamyRice: (surface) => applyTexture(drawLiquid(surface, drawGrains(surface, 0.12, 15)), 'cream'),
  porridge: (surface) =>
    applyTexture(drawLiquid(surface, drawGrains(surface, 0.13, 20, drawOatFlake)), 'cream'),
} satisfies Record<string, (surface: Surface) => string>;

export type BaseName = keyof typeof BASES;

/** `isContained` selects a regular outline, for a base that reaches the vessel's wall. */
export function drawBase(
  brush: Brush,
  name: BaseName,
  color: string,
  region: Region,
  isContained: boolean,
): string {
  const outline = isContained
    ? traceRegion(brush.random, region, 0.006, 48)
    : traceRegion(brush.random, region, 0.14 / region.squareness, 24);
  return BASES[name]({ brush, region, outline, color });
}
