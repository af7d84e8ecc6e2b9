import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import type { Mutation, PlanEntry } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { showToast } from '../../stores/toastStore';
import type { ConfirmedDeduction } from './deductionForm';
import type { EmptiedItemsChoice } from './EmptiedItemsSheet';

interface CookingOutcome extends Partial<EmptiedItemsChoice> {
  deductions: readonly ConfirmedDeduction[];
}

/** One mutation per collection, so that a refused plan or list change cannot drop the deductions. */
function createMutations(
  { deductions, itemsToDelete = [], itemsToBuy = [] }: CookingOutcome,
  planEntry: PlanEntry | undefined,
): Mutation[] {
  const mutations: Mutation[] = [
    {
      collection: 'pantry',
      operations: deductions.map(({ item: { id, unit }, quantity }) => ({
        type: 'deduct',
        id,
        quantity,
        unit,
        deleteIfEmpty: itemsToDelete.some((item) => item.id === id),
      })),
    },
    {
      collection: 'list',
      operations: itemsToBuy.map(({ name }) => ({ type: 'create', id: createUuid(), fields: { name } })),
    },
    {
      collection: 'plan',
      operations: planEntry
        ? [{ type: 'update', id: planEntry.id, baseVersion: planEntry.version, fields: { cooked: true } }]
        : [],
    },
  ];
  return mutations.filter(({ operations }) => operations.length > 0);
}

/** Returns a function that applies the review, ends the session with its timers, and returns to the tabs. */
export function useFinishCooking(recipeId: string, planEntry: PlanEntry | undefined) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { cookingStore } = useHouseholdServices();
  const mutate = useKitchenMutation();
  const isFinishedRef = useRef(false);

  return (outcome: CookingOutcome): void => {
    // The buttons stay mounted during the transition, and a second tap would deduct again.
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    const mutations = createMutations(outcome, planEntry);
    const applied = mutations.flatMap((mutation) => mutate(mutation) ?? []);
    const undoAll = () => [...applied].reverse().forEach(({ undo }) => undo());

    navigation.navigate('Tabs', undefined, { pop: true });
    cookingStore.getState().removeSession(recipeId);
    haptics.trigger('success');
    // A refused mutation has shown its own toast.
    if (applied.length < mutations.length) return;
    showToast({
      message: outcome.deductions.length > 0 ? 'Pantry updated. Enjoy your meal!' : 'Enjoy your meal!',
      action: applied.length > 0 ? { label: 'Undo', onPress: undoAll } : undefined,
    });
  };
}
