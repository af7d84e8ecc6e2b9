import { matchRecipe, passesRecipeFilters, type Recipe } from '../recipes';
import type { FillChoices, PlanningContext } from './planningContext';
import { isWeekend, type PlanSlot } from './slots';

/** Scoring a recipe for every slot is too slow for thousands of imported recipes. */
const MAX_CANDIDATE_COUNT = 100;
/** In the shortlist, being saved or using a soon-expiring item offsets this many missing ingredients. */
const SHORTLIST_BONUS = 3;

/** Returns the `recipes` that `choices` allow in the slot. A dessert is never a meal, but crêpes are a breakfast. */
export function listEligibleRecipes(
  recipes: readonly Recipe[],
  { date, slot }: PlanSlot,
  { diet, maxWeekdayMinutes }: FillChoices,
): Recipe[] {
  const filters = { mealType: slot, diet, maxMinutes: isWeekend(date) ? null : maxWeekdayMinutes };
  const isDessert = ({ mealTypes }: Recipe) =>
    slot === 'breakfast' ? mealTypes[0] === 'dessert' : mealTypes.includes('dessert');
  return recipes.filter(
    (recipe) => passesRecipeFilters(recipe, filters) && !isDessert(recipe) && recipe.ingredients.length > 0,
  );
}

/** Returns a function that lists the recipes worth scoring for a slot. */
export function createCandidateLister(context: PlanningContext): (target: PlanSlot) => Recipe[] {
  const { recipes, choices, pantryIndex, savedRecipeIds, today, weekStart } = context;
  const expiringItems = context.getItemsExpiringFrom(today > weekStart ? today : weekStart);
  const candidatesByFilter = new Map<string, Recipe[]>();

  function estimateCost(recipe: Recipe): number {
    const usesExpiringItem = recipe.ingredients.some(({ name }) =>
      pantryIndex.findMatches(name).some((item) => expiringItems.has(item)),
    );
    const bonusCount = Number(usesExpiringItem) + Number(savedRecipeIds.has(recipe.id));
    return matchRecipe(recipe, pantryIndex).missingCount - bonusCount * SHORTLIST_BONUS;
  }

  function shortlistRecipes(eligibleRecipes: Recipe[]): Recipe[] {
    if (eligibleRecipes.length <= MAX_CANDIDATE_COUNT) return eligibleRecipes;
    return eligibleRecipes
      .map((recipe) => ({ recipe, cost: estimateCost(recipe) }))
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({ recipe }) => recipe);
  }

  return (target) => {
    const filterKey = `${target.slot} ${isWeekend(target.date)}`;
    const candidates =
      candidatesByFilter.get(filterKey) ?? shortlistRecipes(listEligibleRecipes(recipes, target, choices));
    candidatesByFilter.set(filterKey, candidates);
    return candidates;
  };
}
