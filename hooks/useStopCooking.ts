import { useHouseholdServices } from '../contexts/HouseholdContext';
import { findSession } from '../stores/cookingStore';
import { showToast } from '../stores/toastStore';

/** Returns a function that discards a recipe's progress and timers, with Undo. The pantry stays as it is. */
export function useStopCooking(): (recipeId: string) => void {
  const { cookingStore } = useHouseholdServices();

  return (recipeId) => {
    const state = cookingStore.getState();
    const session = findSession(state, recipeId);
    if (!session) return;
    state.removeSession(recipeId);
    showToast({
      message: `Stopped cooking ${session.title}`,
      action: { label: 'Undo', onPress: () => state.saveSession(session) },
    });
  };
}
