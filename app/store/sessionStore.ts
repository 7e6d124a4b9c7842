import { jwtDecode } from 'jwt-decode';
import { createStore, type StoreApi } from 'zustand';

import type { SecureStorage } from '../services';

export const SESSION_TOKEN_KEY = 'sessionToken';

interface Session {
  token: string;
  userId: string;
  expiresAtMs: number;
}

export interface SessionState {
  session: Session | null;
  /** Whether the server, rather than the user, ended the last session. */
  wasRevoked: boolean;
  restoreSession(): Promise<void>;
  startSession(token: string): Promise<void>;
  endSession(): Promise<void>;
  /** Ends the session only if `token` is still its token. */
  handleUnauthorized(token: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore<SessionState>((set, get) => ({
    session: null,
    wasRevoked: false,

    async restoreSession() {
      try {
        const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
        if (token !== null) set({ session: parseSession(token) });
      } catch (error) {
        console.warn('Stored session token is unreadable; starting signed out', error);
      }
    },

    async startSession(token) {
      const session = parseSession(token);
      await secureStorage.setItem(SESSION_TOKEN_KEY, token);
      set({ session, wasRevoked: false });
    },

    async endSession() {
      set({ session: null });
      await secureStorage.removeItem(SESSION_TOKEN_KEY);
    },

    async handleUnauthorized(token) {
      if (get().session?.token !== token) return;
      set({ wasRevoked: true });
      await get().endSession();
    },
  }));
}

function parseSession(token: string): Session {
  const claims = jwtDecode<{ sub: string; exp: number }>(token);
  return { token, userId: claims.sub, expiresAtMs: claims.exp * 1000 };
}
