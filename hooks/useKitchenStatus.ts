import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useKitchenStore } from './useKitchenStore';

/** `loading` and `error` occur only until this device has received the household's data once. */
export function useKitchenStatus() {
  const { syncLoop } = useHouseholdServices();
  const status = useKitchenStore(({ snapshot, isOnline }) =>
    snapshot ? 'ready' : isOnline ? 'loading' : 'error',
  );
  return { status, retry: () => syncLoop.retryNow() };
}
