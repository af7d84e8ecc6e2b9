import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeychainAdapter } from '../keychain';

const SESSION_SERVICE = 'app.sorrel.kitchen.session';
const REVOCATION_SERVICE = 'app.sorrel.kitchen.revocations';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await setGenericPassword('session', secret, {
    service,
    // `THIS_DEVICE_ONLY` keeps the secret from being restored to another device.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`The keychain did not store the secret of ${service}.`);
}

export const nativeKeychain: KeychainAdapter = {
  getToken: () => readSecret(SESSION_SERVICE),
  setToken: (token) => writeSecret(SESSION_SERVICE, token),
  async clearToken() {
    await resetGenericPassword({ service: SESSION_SERVICE });
  },

  getTokensToRevoke: async () => JSON.parse((await readSecret(REVOCATION_SERVICE)) ?? '[]'),
  setTokensToRevoke: (tokens) => writeSecret(REVOCATION_SERVICE, JSON.stringify(tokens)),
};
