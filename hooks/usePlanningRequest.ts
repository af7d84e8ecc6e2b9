import { useMemo } from 'react';
import type { CalendarDate, PlanningRequest } from '../domain';
import { useDefaultServings } from './useDefaultServings';
import { useFillChoices } from './useFillChoices';
import { useKitchenRows } from './useKitchenRows';
import { useRecipes } from './useRecipes';
import { useHouseholdToday } from './useToday';

/** Returns the household's current data as a request to the planner. */
export function usePlanningRequest(weekStart: CalendarDate): PlanningRequest {
  const { recipes } = useRecipes();
  const { choices } = useFillChoices();
  const pantryItems = useKitchenRows('pantry');
  const meals = useKitchenRows('plan');
  const savedRecipes = useKitchenRows('savedRecipes');
  const today = useHouseholdToday();
  const servings = useDefaultServings();

  return useMemo(() => {
    const savedRecipeIds = new Set(savedRecipes.map(({ id }) => id));
    return { recipes, pantryItems, meals, savedRecipeIds, weekStart, today, choices, servings };
  }, [recipes, pantryItems, meals, savedRecipes, weekStart, today, choices, servings]);
}
