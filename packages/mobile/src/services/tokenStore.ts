// Holds tokens in the keychain, with a copy in memory. They never enter the Redux state.

import type { Platform } from '../platform/types';

export function createTokenStore({ crashReporter, secureStorage }: Platform) {
  let currentToken: string | null = null;
  let unrevokedTokens: string[] = [];

  /** Never rejects, since a keychain fault must not prevent a sign-out. */
  async function clearToken(): Promise<void> {
    currentToken = null;
    await secureStorage.clearToken().catch(crashReporter.reportError);
  }

  async function saveUnrevokedTokens(tokens: string[]): Promise<void> {
    unrevokedTokens = tokens;
    const write =
      tokens.length > 0
        ? secureStorage.setToken(tokens.join(' '), 'unrevoked')
        : secureStorage.clearToken('unrevoked');
    await write.catch(crashReporter.reportError);
  }

  return {
    getToken: () => currentToken,
    /** Returns the tokens of ended sessions that the server may still accept. */
    getUnrevokedTokens: () => unrevokedTokens,
    clearToken,
    async loadTokens(): Promise<void> {
      currentToken = await secureStorage.getToken();
      unrevokedTokens =
        (await secureStorage.getToken('unrevoked'))?.split(' ') ?? [];
    },
    async saveToken(token: string): Promise<void> {
      await secureStorage.setToken(token);
      currentToken = token;
    },
    /** Moves the current token to the unrevoked ones. */
    async queueRevocation(): Promise<void> {
      if (!currentToken) return;
      await Promise.all([
        saveUnrevokedTokens([...unrevokedTokens, currentToken]),
        clearToken(),
      ]);
    },
    removeUnrevokedToken: (token: string) =>
      saveUnrevokedTokens(unrevokedTokens.filter(other => other !== token)),
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
