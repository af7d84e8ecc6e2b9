import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { startTimer, type Recipe, type TimerDefinition } from '../../domain';
import { useCookingStore } from '../../hooks/useCookingStore';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { RootStackParamList } from '../../navigation/types';
import { findSession, type CookingSession } from '../../stores/cookingStore';

/** Returns the progress through `recipe`. It is stored from the first step change or timer on. */
export function useCookingSession(recipe: Recipe, { servings, planEntryId }: RootStackParamList['Cooking']) {
  const { cookingStore } = useHouseholdServices();
  const { permission, requestPermission } = useNotificationPermission();
  const storedSession = useCookingStore((state) => findSession(state, recipe.id));
  const lastStepIndex = Math.max(recipe.steps.length - 1, 0);
  const clampStepIndex = (stepIndex: number) => Math.min(Math.max(stepIndex, 0), lastStepIndex);

  const session: CookingSession = {
    recipeId: recipe.id,
    title: recipe.title,
    servings,
    planEntryId: planEntryId ?? storedSession?.planEntryId,
    // An edit can shorten the recipe while it is being cooked.
    stepIndex: clampStepIndex(storedSession?.stepIndex ?? 0),
    timers: storedSession?.timers ?? [],
  };

  function goToStep(stepIndex: number) {
    if (clampStepIndex(stepIndex) === session.stepIndex) return;
    cookingStore.getState().saveSession({ ...session, stepIndex: clampStepIndex(stepIndex) });
  }

  function startStepTimer(definition: TimerDefinition) {
    const { saveSession, saveTimer } = cookingStore.getState();
    saveSession(session);
    saveTimer(recipe.id, startTimer(definition, Date.now()));
    if (permission !== 'granted') void requestPermission();
  }

  return { session, isLastStep: session.stepIndex === lastStepIndex, goToStep, startStepTimer };
}
