// Holds the session token in the keychain, with a copy in memory. It never enters the Redux state.

import type { SecureStorage } from '../platform/system';

export function createTokenStore(secureStorage: SecureStorage) {
  let currentToken: string | null = null;
  return {
    getToken: () => currentToken,
    async loadToken(): Promise<void> {
      currentToken = await secureStorage.getToken();
    },
    async saveToken(token: string): Promise<void> {
      await secureStorage.setToken(token);
      currentToken = token;
    },
    async clearToken(): Promise<void> {
      currentToken = null;
      await secureStorage.clearToken();
    },
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
