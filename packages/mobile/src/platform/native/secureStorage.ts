import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../system';

const SERVICE = 'app.shoreline.mobile.session';
const ACCOUNT = 'token';

export function createSecureStorage(): SecureStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword(ACCOUNT, token, {
        service: SERVICE,
        // Both options keep the token readable while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clearToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
