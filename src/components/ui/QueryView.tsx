import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

type Props<Data> = { query: UseQueryResult<Data>; skeleton?: ReactNode; children: (data: Data) => ReactNode };

/** Renders the loading and error states of `query`. Cached data stays visible when a refetch fails. */
export function QueryView<Data>({ query, skeleton = <DetailSkeleton />, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
