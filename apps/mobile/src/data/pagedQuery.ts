import type { Store } from '@poker-journal/storage/store';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createQueryKey, type QueryIdentity } from './queries.ts';
import { useStore } from './store.ts';

interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

interface PagedQueryOptions<Item, Cursor> extends QueryIdentity {
  /** cursor is null for the first page. */
  readPage: (store: Store, cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
}

export interface PagedQuery<Item> {
  /** Undefined until the first page is read. */
  items: Item[] | undefined;
  loadNextPage: () => void;
}

/** Like useStoreQuery, for a list that is read a page at a time. */
export function usePagedQuery<Item, Cursor>({
  readPage,
  ...identity
}: PagedQueryOptions<Item, Cursor>): PagedQuery<Item> {
  const store = useStore();
  const firstPage: { cursor: Cursor | null } = { cursor: null };
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: createQueryKey(identity),
    queryFn: ({ pageParam }) => readPage(store, pageParam.cursor),
    initialPageParam: firstPage,
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });

  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    loadNextPage() {
      // The default would cancel the refetch after a write, and keep its stale pages.
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
