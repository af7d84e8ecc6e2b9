import { countDaysBetween } from '../dates';
import type { ContextMeal, PlanningContext } from './planningContext';
import type { RecipeProfile } from './recipeProfile';
import type { PlanSlot } from './slots';
import { simulateMeals, supplyMeal } from './stockSimulation';

/** Points per occurrence. The unit is one more item on the shopping list. */
const WEIGHTS = {
  newPurchase: -1,
  sharedPurchase: -0.05,
  /** For a soon-expiring item that no other meal uses. */
  expiringItem: 2,
  /** In place of `expiringItem`, if a meal of the next week can still use the item. */
  deferrableItem: 0.5,
  /** Multiplied by the share of the ingredients that is in stock. */
  match: 1,
  saved: 1.5,
  plannedLastWeek: -3,
  /** For each other meal of the week; `ADJACENT_DAY_FACTOR` times that on the same or an adjacent day. */
  sameMainFood: -0.3,
  sameCuisine: -0.2,
  /** The upper bound of the seeded noise that makes two fills differ. */
  noise: 0.4,
};
const ADJACENT_DAY_FACTOR = 2.5;

/** Returns a function that scores a recipe for `target`, given all `otherMeals`. Higher is better. */
export function createScorer(
  context: PlanningContext,
  target: PlanSlot,
  otherMeals: readonly ContextMeal[],
  seed: number,
) {
  const { servings, savedRecipeIds, previousWeekRecipeIds } = context;
  const { usage } = simulateMeals(otherMeals.filter(({ isUpcoming }) => isUpcoming));
  const expiringItems = context.getItemsExpiringFrom(target.date);
  const scoreRepetition = createRepetitionScorer(target, otherMeals);

  return (profile: RecipeProfile): number => {
    const { recipe, ingredients } = profile;
    const { draws, purchases } = supplyMeal(usage, profile, servings, target.date);

    let score = scoreRepetition(profile) + WEIGHTS.noise * getNoise(seed, recipe.id);
    score += WEIGHTS.match * (1 - purchases.length / Math.max(ingredients.length, 1));
    for (const { foodKey } of purchases) {
      score += usage.purchasedFoodKeys.has(foodKey) ? WEIGHTS.sharedPurchase : WEIGHTS.newPurchase;
    }
    for (const { item } of draws) {
      if (!expiringItems.has(item) || usage.sharesByItem.has(item)) continue;
      score += context.isDeferrable(item) ? WEIGHTS.deferrableItem : WEIGHTS.expiringItem;
    }
    if (savedRecipeIds.has(recipe.id)) score += WEIGHTS.saved;
    if (previousWeekRecipeIds.has(recipe.id)) score += WEIGHTS.plannedLastWeek;
    return score;
  };
}

/** Breakfasts are compared with breakfasts, and lunches and dinners with each other. */
function createRepetitionScorer(target: PlanSlot, otherMeals: readonly ContextMeal[]) {
  const mainFoodCounts = new Map<string, number>();
  const cuisineCounts = new Map<string | null, number>();
  for (const { date, slot, profile } of otherMeals) {
    if ((slot === 'breakfast') !== (target.slot === 'breakfast')) continue;
    const count = Math.abs(countDaysBetween(date, target.date)) <= 1 ? ADJACENT_DAY_FACTOR : 1;
    for (const food of profile.mainFoods) mainFoodCounts.set(food, (mainFoodCounts.get(food) ?? 0) + count);
    const { cuisine } = profile.recipe;
    if (cuisine !== null) cuisineCounts.set(cuisine, (cuisineCounts.get(cuisine) ?? 0) + count);
  }

  return ({ mainFoods, recipe }: RecipeProfile): number =>
    WEIGHTS.sameMainFood * mainFoods.reduce((sum, food) => sum + (mainFoodCounts.get(food) ?? 0), 0) +
    WEIGHTS.sameCuisine * (cuisineCounts.get(recipe.cuisine) ?? 0);
}

/** Returns a number in [0, 1) that depends only on `seed` and `recipeId` (32-bit FNV-1a). */
function getNoise(seed: number, recipeId: string): number {
  let hash = Math.imul(seed, 0x9e3779b1);
  for (let index = 0; index < recipeId.length; index++) {
    hash = Math.imul(hash ^ recipeId.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) / 2 ** 32;
}
