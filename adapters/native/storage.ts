import { createMMKV } from 'react-native-mmkv';
import type { StorageAdapter } from '../storage';

const mmkv = createMMKV({ id: 'sorrel' });

export const nativeStorage: StorageAdapter = {
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => mmkv.remove(key),
  listKeys: () => mmkv.getAllKeys(),
};
