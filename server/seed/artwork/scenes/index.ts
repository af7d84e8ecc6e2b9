import type { Scene } from '../types';
import { EGG_SCENES } from './eggs';
import { GRIDDLE_CAKE_SCENES } from './griddleCakes';
import { PASTA_SCENES } from './pasta';
import { RICE_AND_NOODLE_SCENES } from './riceAndNoodles';
import { SOUP_SCENES } from './soups';
import { VEGETABLE_MAIN_SCENES } from './vegetableMains';

/** Every scene, keyed by recipe id. */
export const SCENES = new Map<string, Scene>(
  Object.entries({
    ...EGG_SCENES,
    ...GRIDDLE_CAKE_SCENES,
    ...PASTA_SCENES,
    ...RICE_AND_NOODLE_SCENES,
    ...SOUP_SCENES,
    ...VEGETABLE_MAIN_SCENES,
  }),
);
