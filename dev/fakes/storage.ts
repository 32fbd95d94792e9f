import type {
  KeyValueStorage,
  SecureStorage,
} from '@shoreline/mobile/src/platform/system';

const KEYCHAIN_KEYS = {
  session: 'keychain:token',
  unrevoked: 'keychain:unrevoked',
};

export function createMemoryStorage(initialItems: Record<string, string> = {}) {
  const valueByKey = new Map(Object.entries(initialItems));
  return {
    getItem: async (key: string) => valueByKey.get(key) ?? null,
    setItem: async (key: string, value: string) =>
      void valueByKey.set(key, value),
    removeItem: async (key: string) => void valueByKey.delete(key),
    getAllItems: () => Object.fromEntries(valueByKey),
  };
}

export function createFakeSecureStorage(
  storage: KeyValueStorage
): SecureStorage {
  return {
    getToken: (entry = 'session') => storage.getItem(KEYCHAIN_KEYS[entry]),
    setToken: (token, entry = 'session') =>
      storage.setItem(KEYCHAIN_KEYS[entry], token),
    clearToken: (entry = 'session') => storage.removeItem(KEYCHAIN_KEYS[entry]),
  };
}
