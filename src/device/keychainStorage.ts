import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../services/device';
import { logError } from '../utils/logError';

/** One keychain entry per key: Firebase Auth writes a probe key next to the session. */
export const keychainStorage: KeyValueStorage = {
  async getItem(key) {
    try {
      const entry = await getGenericPassword({ service: key });
      return entry ? entry.password : null;
    } catch (error) {
      // An entry that cannot be decrypted must lead to sign-in, not block the launch.
      logError(error);
      return null;
    }
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
