import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { AccessEvent } from '../api/generated';
import { getPunchStatusOptions } from '../api/generated/@tanstack/react-query.gen';
import { createQueryClient, invalidateTags } from '../api/queries';
import { createEncryptedStorage, type EncryptedStorage } from '../offline/encryptedStorage';
import { PunchQueue } from '../offline/punchQueue';
import { applyStoredEvent } from '../offline/punchState';
import { restoreQueries } from '../offline/queryCache';
import type { Services } from '../services';
import { loadUserPreferences, type UserPreferences } from './preferencesStore';
import type { SessionStore } from './sessionStore';

/** Everything that the phone holds for one user. Two users of a phone share none of it. */
export interface Account {
  queryClient: QueryClient;
  storage: EncryptedStorage;
  punchQueue: PunchQueue;
  preferences: StoreApi<UserPreferences>;
}

export async function loadAccount(
  services: Services,
  sessionStore: SessionStore,
  userId: string,
): Promise<Account> {
  const queryClient = createQueryClient();
  const storage = createEncryptedStorage(services, userId);
  const punchQueue = new PunchQueue({
    storage,
    getOwnerToken: () => getTokenOfUser(sessionStore, userId),
    onEventsStored: (events) => updatePunchStatus(queryClient, events),
  });

  const [preferences] = await Promise.all([
    loadUserPreferences(services.keyValueStorage, userId),
    restoreQueries(queryClient, storage),
    punchQueue
      .loadPunches()
      .catch((error) => console.warn('Reading the punch queue failed', error)),
  ]);
  return { queryClient, storage, punchQueue, preferences };
}

function getTokenOfUser(sessionStore: SessionStore, userId: string): string {
  const { session } = sessionStore.getState();
  if (session?.userId !== userId) throw new Error(`No session exists for userId=${userId}`);
  return session.token;
}

function updatePunchStatus(queryClient: QueryClient, events: AccessEvent[]): void {
  const { queryKey } = getPunchStatusOptions();
  // The response to an in-flight request predates `events`.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (overview) =>
      overview && { ...overview, state: events.reduce(applyStoredEvent, overview.state) },
  );
  void invalidateTags(queryClient, ['attendance', 'dashboard', 'activity']);
}
