import type { StorageAdapter } from '../adapters/storage';
import type { RequestBody } from '../services/api/types';
import { createPersistedStore } from './createPersistedStore';

export type ReceiptCorrection = RequestBody<'/receipts/corrections', 'put'>['corrections'][number];

interface ReceiptCorrectionState {
  /** The corrections that the server does not have yet, one batch per receipt, oldest first. */
  batches: ReceiptCorrection[][];
  addBatch(batch: ReceiptCorrection[]): void;
  removeBatch(batch: ReceiptCorrection[]): void;
}

export function createReceiptCorrectionStore(storage: StorageAdapter) {
  return createPersistedStore<ReceiptCorrectionState>(storage, 'receipt-corrections', (set, get) => ({
    batches: [],
    addBatch: (batch) => set({ batches: [...get().batches, batch] }),
    removeBatch: (batch) => set({ batches: get().batches.filter((other) => other !== batch) }),
  }));
}
