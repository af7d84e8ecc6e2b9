import { createPantryIndex, type Diet } from '../catalog';
import { addDays, type CalendarDate } from '../dates';
import type { MealSlot } from '../kitchen';
import { listExpiringItems, type Recipe, type StockItem } from '../recipes';
import { profileRecipe, type RecipeProfile } from './recipeProfile';
import { addWeeks, listWeekMeals, type PlannedMeal } from './slots';
import type { SimulatedMeal } from './stockSimulation';

export interface FillChoices {
  slots: MealSlot[];
  diet: Diet | null;
  /** Applies from Monday to Friday. */
  maxWeekdayMinutes: number | null;
}

export interface PlanningRequest {
  recipes: readonly Recipe[];
  pantryItems: readonly StockItem[];
  /** The whole plan, including other weeks. */
  meals: readonly PlannedMeal[];
  savedRecipeIds: ReadonlySet<string>;
  weekStart: CalendarDate;
  today: CalendarDate;
  choices: FillChoices;
  /** The servings of each new meal. */
  servings: number;
}

export interface ContextMeal extends SimulatedMeal {
  /** Whether the meal has yet to take its ingredients from the pantry. */
  isUpcoming: boolean;
}

export type PlanningContext = ReturnType<typeof createPlanningContext>;

/** Derives the indexes and caches that the picks of one request share. */
export function createPlanningContext(request: PlanningRequest) {
  const { recipes, pantryItems, weekStart, today } = request;
  const pantryIndex = createPantryIndex(pantryItems);
  const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const profilesByRecipe = new Map<Recipe, RecipeProfile>();
  const expiringItemsByDate = new Map<CalendarDate, ReadonlySet<StockItem>>();

  function getRecipeProfile(recipe: Recipe): RecipeProfile {
    const profile = profilesByRecipe.get(recipe) ?? profileRecipe(recipe, pantryIndex);
    profilesByRecipe.set(recipe, profile);
    return profile;
  }

  /** Returns the pantry items that are still good on `date` and expire soon after it. */
  function getItemsExpiringFrom(date: CalendarDate): ReadonlySet<StockItem> {
    const items = expiringItemsByDate.get(date) ?? new Set(listExpiringItems(pantryItems, date));
    expiringItemsByDate.set(date, items);
    return items;
  }

  const lastDate = addDays(weekStart, 6);

  /** True if `item` outlasts the week and is not expiring soon as of today. */
  function isDeferrable(item: StockItem): boolean {
    return (item.expiresOn === null || item.expiresOn > lastDate) && !getItemsExpiringFrom(today).has(item);
  }

  // Meals between today and a later week use up stock before that week begins.
  const firstDate = today < weekStart ? today : weekStart;
  const plannedMeals = request.meals.flatMap(({ date, slot, recipeId, servings, cooked }): ContextMeal[] => {
    const recipe = date >= firstDate && date <= lastDate && recipesById.get(recipeId);
    if (!recipe) return [];
    return [
      { date, slot, servings, profile: getRecipeProfile(recipe), isUpcoming: !cooked && date >= today },
    ];
  });
  const previousWeekMeals = listWeekMeals(request.meals, addWeeks(weekStart, -1));
  const previousWeekRecipeIds = new Set(previousWeekMeals.map(({ recipeId }) => recipeId));

  return {
    ...request,
    pantryIndex,
    plannedMeals,
    previousWeekRecipeIds,
    getRecipeProfile,
    getItemsExpiringFrom,
    isDeferrable,
  };
}
