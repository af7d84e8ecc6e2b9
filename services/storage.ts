import type { StorageAdapter } from '../adapters/storage';

/** The format of everything in device storage. A change of any stored shape needs a migration from each earlier version. */
export const STORAGE_FORMAT_VERSION = 1;

// The same envelope as zustand's persist middleware writes.
interface StoredValue<Value> {
  version: number;
  state: Value;
}

/** Returns null if the value is absent, has another format version or is not valid JSON. */
export function readStoredValue<Value>(storage: StorageAdapter, key: string): Value | null {
  const text = storage.getItem(key);
  if (text === null) return null;
  try {
    const stored: StoredValue<Value> = JSON.parse(text);
    return stored.version === STORAGE_FORMAT_VERSION ? stored.state : null;
  } catch {
    return null;
  }
}

export function writeStoredValue<Value>(storage: StorageAdapter, key: string, state: Value): void {
  storage.setItem(
    key,
    JSON.stringify({ version: STORAGE_FORMAT_VERSION, state } satisfies StoredValue<Value>),
  );
}

export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function getHouseholdKeyPrefix(userId: string, householdId: string): string {
  return `${getUserKeyPrefix(userId)}household/${householdId}/`;
}

/**
 * Returns the part of `storage` under `prefix`. Writes are ignored while `isWritable` returns false, so that a
 * late response cannot store data again after sign-out has cleared it.
 */
export function createScopedStorage(
  storage: StorageAdapter,
  prefix: string,
  isWritable: () => boolean,
): StorageAdapter {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => {
      if (isWritable()) storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    listKeys: () =>
      storage
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Returns `storage` with a `setItem` that calls `onError` in place of throwing, as when the disk is full. */
export function catchWriteErrors(storage: StorageAdapter, onError: () => void): StorageAdapter {
  return {
    ...storage,
    setItem(key, value) {
      try {
        storage.setItem(key, value);
      } catch {
        onError();
      }
    },
  };
}
