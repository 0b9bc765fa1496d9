import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';

/** A keychain service holds one value, so each key is its own service. */
export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword('spirolume', value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`setGenericPassword returned false for key "${key}"`);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
