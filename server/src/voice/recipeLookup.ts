import type { EntityManager } from 'typeorm';
import {
  countDaysBetween,
  createKey,
  createRecipeSearchIndex,
  getCalendarDate,
  type PlanEntry,
} from '../../../domain';
import { readHousehold } from '../households/readHousehold';
import { listRecipeTitles, type RecipeTitle } from '../recipes/library';

const UPCOMING_DAY_COUNT = 7;

export type UpcomingMeal = Pick<PlanEntry, 'slot' | 'recipeId' | 'servings' | 'cooked'> & {
  daysAhead: number;
};

/** Lists the meals of the seven days from the household's current date, earliest first. */
export async function listUpcomingMeals(
  manager: EntityManager,
  householdId: string,
): Promise<UpcomingMeal[]> {
  const { timeZone } = await readHousehold(manager, householdId);
  const today = getCalendarDate(new Date(), timeZone);
  const entries = await manager.query<PlanEntry[]>(
    `SELECT date, slot, "recipeId", servings, cooked FROM plan_entries
     WHERE "householdId" = $1 AND date >= $2 AND date < $2::date + $3::integer
     ORDER BY date`,
    [householdId, today, UPCOMING_DAY_COUNT],
  );
  return entries.map((entry) => ({ ...entry, daysAhead: countDaysBetween(today, entry.date) }));
}

/**
 * Returns the recipes that `spokenTitle` can mean, most relevant first. An exact title excludes partial ones,
 * a planned recipe excludes unplanned ones, and of two equal titles the household's own recipe is returned.
 */
export async function searchRecipeTitles(
  manager: EntityManager,
  householdId: string,
  spokenTitle: string,
  plannedRecipeIds: string[],
): Promise<RecipeTitle[]> {
  const titleKey = createKey(spokenTitle);
  if (titleKey === '') return [];

  const recipes = await listRecipeTitles(manager, householdId);
  const findPlanned = (candidates: RecipeTitle[]) =>
    candidates.find(({ id }) => plannedRecipeIds.includes(id));

  const exactMatches = recipes.filter(({ title }) => createKey(title) === titleKey);
  const exactMatch = findPlanned(exactMatches) ?? exactMatches[0];
  if (exactMatch) return [exactMatch];

  const index = createRecipeSearchIndex(recipes.map((recipe) => ({ ...recipe, ingredients: [] })));
  const partialMatches = index.search(spokenTitle);
  const plannedMatch = findPlanned(partialMatches);
  return plannedMatch ? [plannedMatch] : partialMatches;
}
