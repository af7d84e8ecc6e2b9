import { useMutation } from '@tanstack/react-query';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { createTimedFetch, readData } from '../services/api/client';

const LOOKUP_TIMEOUT_MS = 4000;

/** Resolves to null offline, without a request. Never cached: saving an item changes the answer. */
export function useProductLookup() {
  const { api } = useServices();
  const { kitchenStore } = useHouseholdServices();

  return useMutation({
    async mutationFn(barcode: string) {
      if (!kitchenStore.getState().isOnline) return null;
      return readData(
        api.GET('/products/{barcode}', {
          params: { path: { barcode } },
          fetch: createTimedFetch(LOOKUP_TIMEOUT_MS),
        }),
      );
    },
  });
}
