import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // networkMode 'always': a request fails visibly instead of pausing while the phone is offline,
  // so that a decision or a form is never sent later without the user knowing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Marks every query of the given OpenAPI tags as stale, and refetches the mounted ones. */
export function invalidateTags(queryClient: QueryClient, tags: readonly string[]): Promise<void> {
  return invalidateQueries(queryClient, ({ queryKey }) =>
    getQueryTags(queryKey).some((tag) => tags.includes(tag)),
  );
}

/** Like `invalidateTags` for every tag. Queries of the device, such as a location fix, have none. */
export function invalidateApiQueries(queryClient: QueryClient): Promise<void> {
  return invalidateQueries(queryClient, ({ queryKey }) => getQueryTags(queryKey).length > 0);
}

/**
 * TanStack Query does not restart a query's first fetch, whose response can predate the change.
 * Such a query is invalidated again once that response has arrived.
 */
async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

function getQueryTags([operation]: QueryKey): readonly string[] {
  return (operation as { tags?: readonly string[] }).tags ?? [];
}

/** Spread into a query's options to keep its last response, encrypted, for an offline start. */
export const persistedQueryOptions = {
  gcTime: Infinity,
  meta: { isPersisted: true },
};
