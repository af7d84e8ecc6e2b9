import { createMMKV } from 'react-native-mmkv';
import type { StorageAdapter } from '../storage';

// By default a checksum error discards the whole file, including the mutation queue.
const mmkv = createMMKV({ id: 'sorrel', recoveryStrategy: 'recover-on-error' });

export const nativeStorage: StorageAdapter = {
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => mmkv.remove(key),
  listKeys: () => mmkv.getAllKeys(),
};
