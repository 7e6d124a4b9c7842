import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createQueryClient } from '../api/queries';
import { createEncryptedStorage, type EncryptedStorage } from '../offline/encryptedStorage';
import { restoreQueries } from '../offline/queryCache';
import type { Services } from '../services';
import { loadUserPreferences, type UserPreferences } from './preferencesStore';

/** Everything that the phone holds for one user. Two users of a phone share none of it. */
export interface Account {
  queryClient: QueryClient;
  storage: EncryptedStorage;
  preferences: StoreApi<UserPreferences>;
}

export async function loadAccount(services: Services, userId: string): Promise<Account> {
  const queryClient = createQueryClient();
  const storage = createEncryptedStorage(services, userId);

  const [preferences] = await Promise.all([
    loadUserPreferences(services.keyValueStorage, userId),
    restoreQueries(queryClient, storage),
  ]);
  return { queryClient, storage, preferences };
}
