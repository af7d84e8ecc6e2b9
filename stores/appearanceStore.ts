import type { StorageAdapter } from '../adapters/storage';
import { createPersistedStore } from './createPersistedStore';

export interface AppearanceState {
  appearance: 'system' | 'light' | 'dark';
}

export function createAppearanceStore(storage: StorageAdapter) {
  return createPersistedStore<AppearanceState>(storage, 'appearance', () => ({ appearance: 'system' }));
}
