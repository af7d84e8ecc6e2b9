import { createPantryIndex, isStaple, type Diet, type PantryIndex } from '../catalog';
import { memoize } from '../catalog/memoize';
import type { MealType, Recipe } from './types';

export const READY_TO_COOK_PERCENT = 60;

export type Availability = 'have' | 'missing' | 'staple';

export interface RecipeMatch {
  percent: number;
  haveCount: number;
  missingCount: number;
}

export interface RankedRecipe<RecipeType = Recipe> {
  recipe: RecipeType;
  match: RecipeMatch;
}

export interface RecipeFilters {
  mealType?: MealType | null;
  maxMinutes?: number | null;
  diet?: Diet | null;
}

export interface MatchableRecipe {
  ingredients: readonly { name: string }[];
}

const INGREDIENT_CACHE_SIZE = 50_000;

// Recipes share most ingredient names, so each name is classified once per pantry index.
const availabilityGetters = new WeakMap<PantryIndex<unknown>, (name: string) => Availability>();

export function getAvailabilityGetter(pantryIndex: PantryIndex<unknown>): (name: string) => Availability {
  const getAvailability =
    availabilityGetters.get(pantryIndex) ??
    memoize<Availability>((name) => {
      if (isStaple(name)) return 'staple';
      return pantryIndex.hasMatch(name) ? 'have' : 'missing';
    }, INGREDIENT_CACHE_SIZE);
  availabilityGetters.set(pantryIndex, getAvailability);
  return getAvailability;
}

/** Staples are in neither count. A recipe of only staples matches 100%; one without ingredients, 0%. */
export function matchRecipe(recipe: MatchableRecipe, pantryIndex: PantryIndex<unknown>): RecipeMatch {
  const getAvailability = getAvailabilityGetter(pantryIndex);
  let haveCount = 0;
  let missingCount = 0;
  for (const { name } of recipe.ingredients) {
    const availability = getAvailability(name);
    if (availability === 'have') haveCount++;
    if (availability === 'missing') missingCount++;
  }
  const totalCount = haveCount + missingCount;
  if (totalCount === 0) return { percent: recipe.ingredients.length > 0 ? 100 : 0, haveCount, missingCount };
  return { percent: Math.round((haveCount * 100) / totalCount), haveCount, missingCount };
}

export function isReadyToCook(match: RecipeMatch): boolean {
  return match.percent >= READY_TO_COOK_PERCENT;
}

/** Returns all `recipes` by match descending, then by time ascending with unknown times last. */
export function rankRecipes<RecipeType extends MatchableRecipe & { totalMinutes: number }>(
  recipes: readonly RecipeType[],
  pantryItems: readonly { name: string; quantity: number }[],
): RankedRecipe<RecipeType>[] {
  const pantryIndex = createPantryIndex(pantryItems);
  const getMinutes = (recipe: RecipeType) => recipe.totalMinutes || Number.MAX_SAFE_INTEGER;
  return recipes
    .map((recipe) => ({ recipe, match: matchRecipe(recipe, pantryIndex) }))
    .sort(
      (first, second) =>
        second.match.percent - first.match.percent || getMinutes(first.recipe) - getMinutes(second.recipe),
    );
}

type FilterableRecipe = Pick<Recipe, 'mealTypes' | 'totalMinutes' | 'diets'>;

/** A recipe of unknown time (0) never passes a time filter. */
export function passesRecipeFilters(recipe: FilterableRecipe, filters: RecipeFilters): boolean {
  const { mealType, maxMinutes, diet } = filters;
  if (mealType && !recipe.mealTypes.includes(mealType)) return false;
  if (maxMinutes && (recipe.totalMinutes === 0 || recipe.totalMinutes > maxMinutes)) return false;
  return !diet || recipe.diets.includes(diet);
}
