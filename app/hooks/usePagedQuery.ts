import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** Pages through an `{items, nextCursor}` list, given its generated `…InfiniteOptions()`. */
export function usePagedQuery<
  Page extends { nextCursor?: string },
  Failure,
  Key extends QueryKey,
  PageParam,
>(
  // The generated options give `select` an unresolved result type, which would become the data's.
  options: Omit<
    UseInfiniteQueryOptions<Page, Failure, InfiniteData<Page>, Key, PageParam>,
    'select'
  >,
): UseInfiniteQueryResult<InfiniteData<Page>, Failure> {
  // A generated query function takes a cursor, or an object of parameters to override.
  return useInfiniteQuery<Page, Failure, InfiniteData<Page>, Key, PageParam>({
    ...options,
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam,
  });
}

/** Returns the items of every page in `data`, in order. */
export function getLoadedItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Does nothing after the last page, or while the next page is already loading. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown, unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
}
