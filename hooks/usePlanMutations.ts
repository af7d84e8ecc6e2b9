import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import type { NewPlanFields, PlanEntry, PlanFields, PlanOperation } from '../domain';
import { useKitchenMutation } from './useKitchenMutation';

/** Returns stable functions that each change the plan in one mutation. `undoMessage` shows a toast with Undo. */
export function usePlanMutations() {
  const mutate = useKitchenMutation();

  return useMemo(() => {
    const mutatePlan = (operations: PlanOperation[], undoMessage?: string) =>
      mutate({ collection: 'plan', operations }, { undoMessage });

    return {
      addMeals: (meals: readonly NewPlanFields[], undoMessage?: string) =>
        mutatePlan(
          meals.map((fields) => ({ type: 'create', id: createUuid(), fields })),
          undoMessage,
        ),
      updateMeal: ({ id, version }: PlanEntry, fields: Partial<PlanFields>, undoMessage?: string) =>
        mutatePlan([{ type: 'update', id, baseVersion: version, fields }], undoMessage),
      removeMeals: (entries: readonly PlanEntry[], undoMessage?: string) =>
        mutatePlan(
          entries.map(({ id }) => ({ type: 'delete', id })),
          undoMessage,
        ),
    };
  }, [mutate]);
}
