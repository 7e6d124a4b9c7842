import { createStore, type StoreApi } from 'zustand';

import { getProblem } from '../api/errors';
import { signOut } from '../api/generated';
import type { SecureStorage } from '../services';
import { createMutex } from '../utils/mutex';

const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

// A token has about 300 characters, and a secure storage value holds 2 KB.
const MAX_TOKEN_COUNT = 5;

interface RevocationState {
  /** The tokens of signed-out sessions that the server has not ended yet, oldest first. */
  tokens: string[];
  restoreTokens(): Promise<void>;
  addToken(token: string): Promise<void>;
  /** Ends each token's session on the server. Rejects if any request fails. */
  revokeTokens(): Promise<void>;
}

export type RevocationStore = StoreApi<RevocationState>;

/** Keeps a signed-out token for one purpose: the request that revokes it. */
export function createRevocationStore(secureStorage: SecureStorage): RevocationStore {
  const runExclusive = createMutex();

  return createStore<RevocationState>((set, get) => {
    function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
      return runExclusive(async () => {
        const tokens = update(get().tokens);
        try {
          await secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
        } catch (error) {
          console.warn('Storing the signed-out tokens failed; keeping them in memory', error);
        }
        set({ tokens });
      });
    }

    async function revokeToken(token: string): Promise<void> {
      try {
        await signOut({ auth: token });
      } catch (error) {
        // A 401 means that the session has already ended.
        if (getProblem(error)?.status !== 401) throw error;
      }
      await updateTokens((tokens) => tokens.filter((other) => other !== token));
    }

    return {
      tokens: [],

      async restoreTokens() {
        try {
          const json = await secureStorage.getItem(SIGNED_OUT_TOKENS_KEY);
          if (json !== null) set({ tokens: JSON.parse(json) as string[] });
        } catch (error) {
          console.warn('Reading the signed-out tokens failed', error);
        }
      },

      addToken: (token) => updateTokens((tokens) => [...tokens, token].slice(-MAX_TOKEN_COUNT)),

      async revokeTokens() {
        await Promise.all(get().tokens.map(revokeToken));
      },
    };
  });
}
