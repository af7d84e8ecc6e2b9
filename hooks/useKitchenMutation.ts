import { useCallback } from 'react';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { MutationRefusedError, type Mutation } from '../domain';
import { getErrorMessage } from '../services/api/errorMessages';
import type { EnqueuedMutation } from '../stores/kitchen/kitchenStore';
import { showToast } from '../stores/toastStore';

interface MutateOptions {
  /** Shows a toast with this text and an Undo button. */
  undoMessage?: string | ((outcome: EnqueuedMutation) => string);
}

/**
 * Returns a stable function that applies a mutation at once, offline too, and queues it for the server.
 * If the mutation breaks a rule, the function shows the reason and returns null. A refused Undo also shows its reason.
 */
export function useKitchenMutation() {
  const { kitchenStore } = useHouseholdServices();

  return useCallback(
    (mutation: Mutation, { undoMessage }: MutateOptions = {}): EnqueuedMutation | null => {
      const enqueued = runWithRefusalToast(() => kitchenStore.getState().enqueue(mutation));
      if (!enqueued) return null;

      const outcome = { ...enqueued, undo: () => void runWithRefusalToast(enqueued.undo) };
      if (undoMessage !== undefined) {
        showToast({
          message: typeof undoMessage === 'string' ? undoMessage : undoMessage(outcome),
          action: { label: 'Undo', onPress: outcome.undo },
        });
      }
      return outcome;
    },
    [kitchenStore],
  );
}

/** Returns the result of `action`, or null after showing why its mutation was refused. */
function runWithRefusalToast<Result>(action: () => Result): Result | null {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof MutationRefusedError)) throw error;
    showToast({ message: getErrorMessage(error) });
    return null;
  }
}
