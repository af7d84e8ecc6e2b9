import { v4 as createUuid } from 'uuid';
import type { StorageAdapter } from '../../adapters/storage';
import { COLLECTION_NAMES, createKitchen, mapCollections, type KitchenRowLists } from '../../domain';
import { STORAGE_CORRUPT_CODE } from '../../services/api/errors';
import { readStoredValue, writeStoredValue } from '../../services/storage';
import { recoverQueue } from './queueRecovery';
import type { PersistedKitchenState, Refusal, Snapshot } from './types';

const SYNC_STATE_KEY = 'sync';

// The cursor and the queue share one key because they must change together.
interface StoredSyncState extends Omit<PersistedKitchenState, 'snapshot'> {
  cursor: Omit<Snapshot, 'kitchen'> | null;
}

export function loadKitchenState(storage: StorageAdapter): PersistedKitchenState {
  const storedText = storage.getItem(SYNC_STATE_KEY);
  if (storedText === null) return { snapshot: null, queue: [], refusals: [] };

  const stored = readStoredValue<Partial<StoredSyncState>>(storage, SYNC_STATE_KEY);
  const { queue, isComplete } = recoverQueue(stored?.queue, storedText);
  const refusals = Array.isArray(stored?.refusals) ? stored.refusals : [];
  return {
    snapshot: loadSnapshot(storage, stored?.cursor),
    queue,
    refusals: isComplete ? refusals : [...refusals, createLossReport()],
  };
}

function createLossReport(): Refusal {
  return { mutationId: createUuid(), label: 'A change', code: STORAGE_CORRUPT_CODE };
}

function loadSnapshot(storage: StorageAdapter, cursor?: StoredSyncState['cursor']): Snapshot | null {
  if (typeof cursor?.revision !== 'number' || !Array.isArray(cursor.household?.members)) return null;
  const rows = loadRows(storage);
  return rows && { ...cursor, kitchen: createKitchen(rows) };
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
