import { v4 as createUuid } from 'uuid';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import {
  createWeekContribution,
  summarizeShopping,
  type CalendarDate,
  type ShoppingSummary,
} from '../domain';
import { showToast } from '../stores/toastStore';
import { useKitchenMutation } from './useKitchenMutation';
import { useRecipes } from './useRecipes';
import { useHouseholdToday } from './useToday';

export interface ShoppingOutcome extends ShoppingSummary {
  undo: () => void;
}

/** Returns a function that puts a week's demand on the list. On failure it shows the reason and returns null. */
export function useShopForWeek() {
  const { kitchenStore } = useHouseholdServices();
  const { recipesById, retry } = useRecipes();
  const today = useHouseholdToday();
  const mutate = useKitchenMutation();

  return (weekStart: CalendarDate): ShoppingOutcome | null => {
    const { plan, pantry } = kitchenStore.getState().kitchen;
    const request = {
      meals: [...plan.values()],
      pantryItems: [...pantry.values()],
      recipesById,
      weekStart,
      today,
    };
    const operation = createWeekContribution(request, createUuid);
    if (!operation) {
      retry();
      showToast({ message: "A planned recipe hasn't reached this phone yet. Try again once you're online." });
      return null;
    }

    const outcome = mutate({ collection: 'list', operations: [operation] });
    return (
      outcome && {
        ...summarizeShopping(outcome.before.list, outcome.after.list, weekStart),
        undo: outcome.undo,
      }
    );
  };
}
