import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { persistedQueryOptions } from '../api/queries';
import type { Unsubscribe } from '../services';
import type { EncryptedStorage } from './encryptedStorage';

const CACHE_PREFIX = 'cache.';
// Increase the version when a persisted response changes shape; older entries are then ignored.
const VERSION_PREFIX = `${CACHE_PREFIX}v1.`;

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** Loads the stored responses. On a storage error the app starts with an empty cache. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: EncryptedStorage,
): Promise<void> {
  const entries = await storage.readValues<CacheEntry>(VERSION_PREFIX).catch(logCacheError);
  for (const { queryKey, data, updatedAt } of entries ?? []) {
    queryClient.setQueryDefaults(queryKey, persistedQueryOptions);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores each new response of the queries that use `persistedQueryOptions`. */
export function persistQueries(queryClient: QueryClient, storage: EncryptedStorage): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { meta, queryHash, queryKey, state } = event.query;
    if (!meta?.isPersisted) return;

    const entry: CacheEntry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    storage.writeValue(VERSION_PREFIX + queryHash, entry).catch(logCacheError);
  });
}

export async function removePersistedQueries(storage: EncryptedStorage): Promise<void> {
  await storage.removeValues(CACHE_PREFIX).catch(logCacheError);
}

function logCacheError(error: unknown): undefined {
  console.warn('Offline cache storage failed', error);
}
