import { createRandom } from './drawing/random';
import { TEXTURE_DEFINITIONS } from './drawing/textures';
import { drawLayers } from './layers/drawLayers';
import { drawBackdrop } from './table/backdrops';
import { drawLinen } from './table/linens';
import { createTableLayers } from './table/props';
import { drawVessel, getInterior, hasLongHandle } from './table/vessels';
import type { Scene } from './types';

export const IMAGE_WIDTH = 1000;
export const IMAGE_HEIGHT = 750;

/** Returns the SVG document of `scene`. `recipeId` seeds every random choice. */
export function drawScene(recipeId: string, scene: Scene): string {
  const brush = { random: createRandom(recipeId), angle: 0, scale: 1 };
  // A handle points to the lower right, so the props of such a vessel must lie on the left.
  const linenSide = hasLongHandle(scene.vessel) ? 1 : brush.random.pick([-1, 1]);
  const interior = getInterior(scene.vessel);
  const table =
    drawBackdrop(brush, scene.backdrop) + (scene.linen ? drawLinen(brush, scene.linen, linenSide) : '');
  const viewBox = [-IMAGE_WIDTH / 2, -IMAGE_HEIGHT / 2, IMAGE_WIDTH, IMAGE_HEIGHT].join(' ');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">`,
    `<defs>${TEXTURE_DEFINITIONS}</defs>`,
    table,
    drawLayers(brush, createTableLayers(scene, linenSide), interior),
    drawVessel(brush, scene.vessel),
    drawLayers(brush, scene.layers, interior),
    '</svg>',
  ].join('');
}
