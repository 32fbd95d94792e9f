// Holds the session token in the keychain, with a copy in memory. It never enters the Redux state.

import type { Platform } from '../platform/types';

export function createTokenStore({ crashReporter, secureStorage }: Platform) {
  let currentToken: string | null = null;
  /** Never rejects, since a keychain fault must not prevent a sign-out. */
  function clearStoredToken(): Promise<void> {
    return secureStorage.clearToken().catch(crashReporter.reportError);
  }

  return {
    getToken: () => currentToken,
    clearStoredToken,
    async loadToken(): Promise<void> {
      currentToken = await secureStorage.getToken();
    },
    async saveToken(token: string): Promise<void> {
      await secureStorage.setToken(token);
      currentToken = token;
    },
    async clearToken(): Promise<void> {
      currentToken = null;
      await clearStoredToken();
    },
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
