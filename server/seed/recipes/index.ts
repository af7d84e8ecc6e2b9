import { BATTER_RECIPES } from './breakfast/batters';
import { BREAKFAST_BOWL_RECIPES } from './breakfast/bowls';
import { EGG_RECIPES } from './breakfast/eggs';
import { TOAST_RECIPES } from './breakfast/toasts';
import type { RecipeDefinition } from './definition';
import { CAKE_RECIPES } from './dessert/cakes';
import { COOKIE_AND_BREAD_RECIPES } from './dessert/cookiesAndBreads';
import { PUDDING_RECIPES } from './dessert/puddings';
import { BEEF_RECIPES } from './dinner/beef';
import { CHICKEN_RECIPES } from './dinner/chicken';
import { MEATLESS_DINNER_RECIPES } from './dinner/meatless';
import { PASTA_RECIPES } from './dinner/pasta';
import { PORK_AND_LAMB_RECIPES } from './dinner/porkAndLamb';
import { SEAFOOD_RECIPES } from './dinner/seafood';
import { VEGAN_DINNER_RECIPES } from './dinner/vegan';
import { RICE_AND_NOODLE_BOWL_RECIPES } from './lunch/bowls';
import { LUNCH_PLATE_RECIPES } from './lunch/plates';
import { SALAD_RECIPES } from './lunch/salads';
import { SANDWICH_RECIPES } from './lunch/sandwiches';
import { SOUP_RECIPES } from './lunch/soups';

export const RECIPE_DEFINITIONS: RecipeDefinition[] = [
  ...BATTER_RECIPES,
  ...BREAKFAST_BOWL_RECIPES,
  ...EGG_RECIPES,
  ...TOAST_RECIPES,
  ...RICE_AND_NOODLE_BOWL_RECIPES,
  ...LUNCH_PLATE_RECIPES,
  ...SALAD_RECIPES,
  ...SANDWICH_RECIPES,
  ...SOUP_RECIPES,
  ...BEEF_RECIPES,
  ...CHICKEN_RECIPES,
  ...PASTA_RECIPES,
  ...PORK_AND_LAMB_RECIPES,
  ...SEAFOOD_RECIPES,
  ...VEGAN_DINNER_RECIPES,
  ...MEATLESS_DINNER_RECIPES,
  ...CAKE_RECIPES,
  ...COOKIE_AND_BREAD_RECIPES,
  ...PUDDING_RECIPES,
];
