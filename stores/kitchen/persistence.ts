import type { StorageAdapter } from '../../adapters/storage';
import { COLLECTION_NAMES, createKitchen, mapCollections, type KitchenRowLists } from '../../domain';
import { readStoredValue, writeStoredValue } from '../../services/storage';
import type { PersistedKitchenState, Snapshot } from './types';

const SYNC_STATE_KEY = 'sync';

// The cursor and the queue share one key because they must change together.
interface StoredSyncState extends Omit<PersistedKitchenState, 'snapshot'> {
  cursor: Omit<Snapshot, 'kitchen'> | null;
}

export function loadKitchenState(storage: StorageAdapter): PersistedKitchenState {
  const stored = readStoredValue<StoredSyncState>(storage, SYNC_STATE_KEY);
  const { cursor, queue, refusals } = stored ?? { cursor: null, queue: [], refusals: [] };
  const rows = cursor && loadRows(storage);
  return { snapshot: cursor && rows && { ...cursor, kitchen: createKitchen(rows) }, queue, refusals };
}

/** Returns null if any collection is unreadable: polling from the stored cursor would never restore its rows. */
function loadRows(storage: StorageAdapter): KitchenRowLists | null {
  const rows = mapCollections<KitchenRowLists>((name) => readStoredValue(storage, `rows/${name}`));
  return COLLECTION_NAMES.every((name) => Array.isArray(rows[name])) ? rows : null;
}

/**
 * Returns a function that stores a state and returns whether that succeeded. It writes the collections that
 * differ from the last stored state, so a later call also writes what a failed one missed.
 */
export function createKitchenWriter(storage: StorageAdapter, loadedState: PersistedKitchenState) {
  let storedKitchen = loadedState.snapshot?.kitchen;

  return ({ snapshot, queue, refusals }: PersistedKitchenState): boolean => {
    const cursor = snapshot && {
      revision: snapshot.revision,
      lastMutationId: snapshot.lastMutationId,
      household: snapshot.household,
    };
    try {
      // Rows go first, so the stored cursor is never ahead of them.
      for (const name of COLLECTION_NAMES) {
        if (snapshot && snapshot.kitchen[name] !== storedKitchen?.[name]) {
          writeStoredValue(storage, `rows/${name}`, [...snapshot.kitchen[name].values()]);
        }
      }
      storedKitchen = snapshot?.kitchen;
      writeStoredValue<StoredSyncState>(storage, SYNC_STATE_KEY, { cursor, queue, refusals });
      return true;
    } catch {
      return false;
    }
  };
}
