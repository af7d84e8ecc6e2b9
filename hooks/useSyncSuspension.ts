import { useHouseholdServices } from '../contexts/HouseholdContext';

export interface SyncSuspension {
  onMutate(): void;
  onError(): void;
}

/**
 * Returns mutation options for a request that ends the user's membership. They stop the sync loop, which would
 * otherwise report the intended change as a removal or an expired session, and restart it after a failure.
 */
export function useSyncSuspension(): SyncSuspension {
  const { syncLoop } = useHouseholdServices();
  return { onMutate: () => syncLoop.stop(), onError: () => syncLoop.start() };
}
