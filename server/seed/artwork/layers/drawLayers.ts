import { drawAt, type Brush } from '../drawing/brush';
import { drawVessel, getInterior } from '../table/vessels';
import type { GroupLayer, Layer } from '../types';
import { drawPieces } from './arrangements';
import { drawBase } from './bases';
import { toRegion, type Region } from './regions';
import { drawDrizzle, drawNoodles } from './strands';

function drawGroup(brush: Brush, { group, at, vessel }: GroupLayer, defaultRegion: Region): string {
  const drawContent = (localBrush: Brush) =>
    vessel
      ? drawVessel(localBrush, vessel) + drawLayers(localBrush, group, getInterior(vessel))
      : drawLayers(localBrush, group, defaultRegion);
  return at.map((placement) => drawAt(brush, placement, drawContent)).join('');
}

function drawLayer(brush: Brush, layer: Layer, defaultRegion: Region): string {
  if ('group' in layer) return drawGroup(brush, layer, defaultRegion);
  const area = 'area' in layer ? layer.area : undefined;
  const region = area ? toRegion(area) : defaultRegion;
  if ('base' in layer) return drawBase(brush, layer.base, layer.color, region, !area);
  if ('noodles' in layer) return drawNoodles(brush, layer, region);
  if ('drizzle' in layer) return drawDrizzle(brush, layer, region);
  return drawPieces(brush, layer, region);
}

/** Draws `layers` bottom to top. A layer without an area fills `defaultRegion`. */
export function drawLayers(brush: Brush, layers: Layer[], defaultRegion: Region): string {
  return layers.map((layer) => drawLayer(brush, layer, defaultRegion)).join('');
}
