import type { StorageAdapter } from '../adapters/storage';
import type { FillChoices } from '../domain';
import { createPersistedStore } from './createPersistedStore';

/** Remembers the choices of "Fill my week" on this device. */
export function createFillChoicesStore(storage: StorageAdapter) {
  return createPersistedStore<FillChoices>(storage, 'fillChoices', () => ({
    slots: ['dinner'],
    diet: null,
    maxWeekdayMinutes: 45,
  }));
}
