import type { ReactElement } from 'react';

import { QueryFallback, type QueryState } from '../QueryView';
import { Screen } from '../Screen';
import { CardSkeleton } from '../Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** Delays a `FormScreen` until the record behind its default values has loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} skeleton={<CardSkeleton cardCount={2} />} />
    </Screen>
  );
}
