import pluralize from 'pluralize';
import { countWaitingMutations } from '../stores/kitchen/kitchenStore';
import { useKitchenStore } from './useKitchenStore';

/** Returns the warning for an action that discards the queue, or null if nothing is unsent. */
export function useUnsentWarning(): string | null {
  const waitingCount = useKitchenStore(countWaitingMutations);
  if (waitingCount === 0) return null;
  const verb = waitingCount === 1 ? "hasn't" : "haven't";
  return `${pluralize('change', waitingCount, true)} on this phone ${verb} been sent yet and will be lost.`;
}
