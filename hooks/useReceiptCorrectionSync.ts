import { useStore } from 'zustand';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { useSendWhenOnline } from './useSendWhenOnline';

/** Sends the queued receipt corrections to the server, oldest receipt first. */
export function useReceiptCorrectionSync(): void {
  const { api } = useServices();
  const { receiptCorrectionStore } = useHouseholdServices();

  useSendWhenOnline({
    unsentValue: useStore(receiptCorrectionStore, (state) => state.batches[0] ?? null),
    sendValue: (corrections) => api.PUT('/receipts/corrections', { body: { corrections } }),
    onSettled: receiptCorrectionStore.getState().removeBatch,
  });
}
