import { isPaleColor } from '../drawing/color';
import type { Point } from '../drawing/paths';
import { PIECES, type PieceName } from '../pieces';
import type { Layer, Prop, Scene } from '../types';
import { getInterior } from './vessels';

const SIDE_BOWL_SCALE = 0.25;
/** Pieces up to this radius lie loose in a group; larger ones lie in a pair. */
const SMALL_PIECE_RADIUS = 40;

function createLooseLayer(name: PieceName, [x, y]: Point): Layer {
  const radius = PIECES[name][1];
  if (radius <= SMALL_PIECE_RADIUS) return { scatter: { [name]: 6 }, area: [x, y, 92] };
  const offset = Math.min(radius * 0.8, 44);
  return {
    place: name,
    at: [
      [x - offset * 0.6, y - offset, -50],
      [x + offset * 0.6, y + offset, -75, 0.9],
    ],
  };
}

function createSideBowl(content: Layer, contentColor: string, position: Point): Layer {
  const glaze = isPaleColor(contentColor) ? 'terracotta' : 'white';
  return { vessel: ['bowl', glaze], group: [content], at: [[...position, 0, SIDE_BOWL_SCALE]] };
}

function createPropLayer(prop: Prop, position: Point): Layer {
  if (typeof prop === 'string') return createLooseLayer(prop, position);
  if ('dip' in prop) return createSideBowl({ base: 'broth', color: prop.dip }, prop.dip, position);
  return createSideBowl({ heap: [prop.bowl], scale: 3.6 }, PIECES[prop.bowl][2], position);
}

/** Returns the layers around the vessel: the utensil on `side` (-1 left, 1 right) and the props opposite. */
export function createTableLayers({ utensil, props, vessel }: Scene, side: number): Layer[] {
  const isWideVessel = getInterior(vessel).radiusX > 320;
  const [x, y] = isWideVessel ? [456, 310] : [398, 242];
  const layers = (props ?? []).map((prop, index) => createPropLayer(prop, [-side * x, index === 0 ? -y : y]));
  if (!utensil) return layers;
  return [
    ...layers,
    { place: utensil, at: [[side * (isWideVessel ? 452 : 414), 14, side * (isWideVessel ? 1 : 5)]] },
  ];
}
