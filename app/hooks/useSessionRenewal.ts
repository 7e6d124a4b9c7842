import { milliseconds } from 'date-fns';
import { useEffect } from 'react';

import { renewSession } from '../api/generated';
import { useAppStores } from '../context/AppStoresContext';
import type { SessionStore } from '../store/sessionStore';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

// A session lasts 90 days, so a token is renewed once it is 10 days old.
const RENEWAL_WINDOW_MS = milliseconds({ days: 80 });

export function useSessionRenewal(): void {
  const { sessionStore } = useAppStores();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isForeground || !isOnline) return;
    // After a failure the token stays valid, and the next foreground or reconnect retries.
    renewExpiringSession(sessionStore).catch(() => undefined);
  }, [sessionStore, isForeground, isOnline]);
}

async function renewExpiringSession(sessionStore: SessionStore): Promise<void> {
  const { session, startSession } = sessionStore.getState();
  if (!session || session.expiresAtMs - Date.now() > RENEWAL_WINDOW_MS) return;

  const { data } = await renewSession();
  if (sessionStore.getState().session === session) await startSession(data.token);
}
