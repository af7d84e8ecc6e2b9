import { useHouseholdServices } from '../contexts/HouseholdContext';

export interface SyncSuspension {
  onMutate(): void;
  onError(): void;
}

/**
 * Returns mutation options for a request that ends the user's membership. They suspend the sync loop, which would
 * otherwise report the intended change as a removal or an expired session, and resume it after a failure.
 */
export function useSyncSuspension(): SyncSuspension {
  const { syncLoop } = useHouseholdServices();
  return { onMutate: () => syncLoop.suspend(), onError: () => syncLoop.resume() };
}
