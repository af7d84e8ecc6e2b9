import type { Scene } from '../types';
import { BAKE_SCENES } from './bakes';
import { BEEF_AND_LAMB_SCENES } from './beefAndLamb';
import { BREAKFAST_BOWL_SCENES } from './breakfastBowls';
import { CHICKEN_SCENES } from './chicken';
import { CURRIE_SCENES } from './curries';
import { DESSERT_SCENES } from './desserts';
import { EGG_SCENES } from './eggs';
import { GRIDDLE_CAKE_SCENES } from './griddleCakes';
import { PASTA_SCENES } from './pasta';
import { PORK_SCENES } from './pork';
import { RICE_AND_NOODLE_SCENES } from './riceAndNoodles';
import { SALAD_SCENES } from './salads';
import { SANDWICHE_SCENES } from './sandwiches';
import { SEAFOOD_SCENES } from './seafood';
import { SOUP_SCENES } from './soups';
import { TOAST_SCENES } from './toasts';
import { VEGETABLE_MAIN_SCENES } from './vegetableMains';

/** Every scene, keyed by recipe id. */
export const SCENES = new Map<string, Scene>(
  Object.entries({
    ...BAKE_SCENES,
    ...BEEF_AND_LAMB_SCENES,
    ...BREAKFAST_BOWL_SCENES,
    ...CHICKEN_SCENES,
    ...CURRIE_SCENES,
    ...DESSERT_SCENES,
    ...EGG_SCENES,
    ...GRIDDLE_CAKE_SCENES,
    ...PASTA_SCENES,
    ...PORK_SCENES,
    ...RICE_AND_NOODLE_SCENES,
    ...SALAD_SCENES,
    ...SANDWICHE_SCENES,
    ...SEAFOOD_SCENES,
    ...SOUP_SCENES,
    ...TOAST_SCENES,
    ...VEGETABLE_MAIN_SCENES,
  }),
);
