import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { isNetworkError } from '../api/errors';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { formatTimeAgo } from '../utils/format';
import { Banner } from './Banner';
import { ListSkeleton } from './Skeleton';
import { ErrorBanner, ErrorState } from './States';

const AGE_UPDATE_INTERVAL_MS = 60_000;

/** The part of a query or an infinite query that determines what a screen shows. */
export type QueryState<Data> = Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'error' | 'isFetching' | 'dataUpdatedAt'
> & {
  refetch: () => Promise<unknown>;
};

function OfflineBanner({ query }: { query: QueryState<unknown> }): ReactElement {
  const now = useNow(AGE_UPDATE_INTERVAL_MS);
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`You’re offline. Updated ${formatTimeAgo(query.dataUpdatedAt, now)}.`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** Says that the data on screen is stale, because the phone is offline or a refetch failed. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const isOnline = useIsOnline();
  // Placeholder data has no update time.
  if (query.dataUpdatedAt === 0) return null;
  if (!isOnline || isNetworkError(query.error)) return <OfflineBanner query={query} />;
  return <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** Defaults to list rows. */
  skeleton?: ReactElement;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactElement {
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
