import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../lib/apiTypes';

/** An infinite query whose `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number | false | (() => number | false);
  /** Shows the previous key's items while a new search or filter loads. */
  keepPreviousItems?: boolean;
};

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item>({
  fetchPage,
  keepPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
  });
}
