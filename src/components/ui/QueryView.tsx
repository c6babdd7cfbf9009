import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

type PlaceholderProps = {
  query: { isError: boolean; isFetching: boolean; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
};

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query, skeleton = <DetailSkeleton /> }: PlaceholderProps) {
  return query.isError && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

type Props<Data> = { query: UseQueryResult<Data>; skeleton?: ReactNode; children: (data: Data) => ReactNode };

/** Renders the data of `query`, or its placeholder. Cached data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>) {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
