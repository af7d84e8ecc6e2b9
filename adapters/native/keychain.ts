import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeychainAdapter } from '../keychain';

const service = 'app.sorrel.kitchen.session';

export const nativeKeychain: KeychainAdapter = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // `THIS_DEVICE_ONLY` keeps the token from being restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error('The keychain did not store the session token.');
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
