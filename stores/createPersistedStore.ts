import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { StorageAdapter } from '../adapters/storage';
import { STORAGE_FORMAT_VERSION } from '../services/storage';

/** Creates a zustand store that loads from `storage` synchronously and saves every change under `key`. */
export function createPersistedStore<State>(
  storage: StorageAdapter,
  key: string,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): StoreApi<State> {
  return createStore<State>()(
    persist(createState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
    }),
  );
}
