import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../system';

const ACCOUNT = 'token';

function getServiceName(entry = 'session'): string {
  return `app.shoreline.mobile.${entry}`;
}

export function createSecureStorage(): SecureStorage {
  return {
    async getToken(entry) {
      const credentials = await getGenericPassword({
        service: getServiceName(entry),
      });
      return credentials ? credentials.password : null;
    },
    async setToken(token, entry) {
      await setGenericPassword(ACCOUNT, token, {
        service: getServiceName(entry),
        // Both options keep the token readable while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clearToken(entry) {
      await resetGenericPassword({ service: getServiceName(entry) });
    },
  };
}
