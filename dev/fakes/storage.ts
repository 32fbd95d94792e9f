import type {
  KeyValueStorage,
  SecureStorage,
} from '@shoreline/mobile/src/platform/system';

const TOKEN_KEY = 'keychain:token';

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
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
