import type { KeychainAdapter } from '../../adapters/keychain';
import type { StorageAdapter } from '../../adapters/storage';
import { FAKE_DEVICE_KEYS } from './fakeDevice';

const { storagePrefix, token: tokenKey, tokensToRevoke: revocationKey } = FAKE_DEVICE_KEYS;

export const fakeStorage: StorageAdapter = {
  getItem: (key) => localStorage.getItem(storagePrefix + key),
  setItem: (key, value) => localStorage.setItem(storagePrefix + key, value),
  removeItem: (key) => localStorage.removeItem(storagePrefix + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(storagePrefix))
      .map((key) => key.slice(storagePrefix.length)),
};

export const fakeKeychain: KeychainAdapter = {
  getToken: async () => localStorage.getItem(tokenKey),
  setToken: async (token) => localStorage.setItem(tokenKey, token),
  clearToken: async () => localStorage.removeItem(tokenKey),
  getTokensToRevoke: async () => JSON.parse(localStorage.getItem(revocationKey) ?? '[]'),
  setTokensToRevoke: async (tokens) => localStorage.setItem(revocationKey, JSON.stringify(tokens)),
};
