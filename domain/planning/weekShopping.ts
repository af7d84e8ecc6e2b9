import type { CalendarDate } from '../dates';
import type { ContributeOperation, Kitchen, ListItem } from '../kitchen';
import { planDeductions, scaleIngredient, type StockItem } from '../recipes';
import { listNeededItems, type Meal } from './demand';
import { listWeekMeals, type PlannedMeal } from './slots';

export interface WeekShoppingRequest {
  /** The whole plan, including other weeks. */
  meals: readonly PlannedMeal[];
  recipesById: ReadonlyMap<string, Meal['recipe']>;
  pantryItems: readonly StockItem[];
  weekStart: CalendarDate;
  today: CalendarDate;
}

export interface ShoppingSummary {
  /** The unchecked list items that the week needs. */
  items: ListItem[];
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

/**
 * Returns the operation that puts the demand of the week's uncooked meals on the list, or null if the recipe of
 * such a meal is not in `recipesById`. The meals between `today` and a later week get the stock first. Food
 * that has expired, or expires before the week begins, is not stock.
 */
export function createWeekContribution(
  { meals, recipesById, pantryItems, weekStart, today }: WeekShoppingRequest,
  createId: () => string,
): ContributeOperation | null {
  const attachRecipes = (plannedMeals: readonly PlannedMeal[]): Meal[] =>
    plannedMeals.flatMap(({ recipeId, servings }) => {
      const recipe = recipesById.get(recipeId);
      return recipe ? { recipe, servings } : [];
    });

  const uncookedMeals = meals.filter(({ cooked }) => !cooked);
  const weekMeals = listWeekMeals(uncookedMeals, weekStart);
  if (weekMeals.some(({ recipeId }) => !recipesById.has(recipeId))) return null;

  const earlierMeals = uncookedMeals.filter(({ date }) => date >= today && date < weekStart);
  const stock = subtractMeals(listUnexpiredItems(pantryItems, today), attachRecipes(earlierMeals));
  return {
    type: 'contribute',
    source: 'plan',
    id: weekStart,
    recipeIds: [...new Set(weekMeals.map(({ recipeId }) => recipeId))],
    items: listNeededItems(attachRecipes(weekMeals), listUnexpiredItems(stock, weekStart)).map((item) => ({
      id: createId(),
      ...item,
    })),
  };
}

function listUnexpiredItems(pantryItems: readonly StockItem[], date: CalendarDate): StockItem[] {
  return pantryItems.filter(({ expiresOn }) => expiresOn === null || expiresOn >= date);
}

function subtractMeals(pantryItems: readonly StockItem[], meals: readonly Meal[]): StockItem[] {
  const ingredients = meals.flatMap(({ recipe, servings }) =>
    recipe.ingredients.map((ingredient) => scaleIngredient(ingredient, recipe.servings, servings)),
  );
  const deductions = planDeductions({ servings: 1, ingredients }, 1, pantryItems);
  const remainingQuantities = new Map(
    deductions.map(({ item, remainingQuantity }) => [item, remainingQuantity]),
  );
  return pantryItems.map((item) => ({ ...item, quantity: remainingQuantities.get(item) ?? item.quantity }));
}

/** Returns whether `item` is still to be bought for the week that begins on `weekStart`. */
export function isNeededForWeek(item: ListItem, weekStart: CalendarDate): boolean {
  return (
    !item.checked &&
    item.contributions.some(({ source, sourceId }) => source === 'plan' && sourceId === weekStart)
  );
}

/** Describes what a week's contribution changed between the lists `before` and `after`. */
export function summarizeShopping(
  before: Kitchen['list'],
  after: Kitchen['list'],
  weekStart: CalendarDate,
): ShoppingSummary {
  const itemsAfter = [...after.values()];
  return {
    items: itemsAfter.filter((item) => isNeededForWeek(item, weekStart)),
    addedCount: itemsAfter.filter(({ id }) => !before.has(id)).length,
    updatedCount: itemsAfter.filter((item) => before.has(item.id) && before.get(item.id) !== item).length,
    removedCount: [...before.keys()].filter((id) => !after.has(id)).length,
  };
}
