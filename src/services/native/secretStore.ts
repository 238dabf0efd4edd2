import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../device';

const service = 'session';

export const nativeSecretStore: SecretStore = {
  async read() {
    // Android can lose the key that an entry was sealed with.
    const entry = await getGenericPassword({ service }).catch(() => null);
    return entry ? entry.password : null;
  },
  async write(secret) {
    const result = await setGenericPassword('token', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the session');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
