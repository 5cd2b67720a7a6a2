import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import type { LocalDate } from '@poker-journal/journal/time/localTime';
import { listSessionPage } from '@poker-journal/storage/sessions/sessionPages';
import {
  SESSION_SUMMARY_TABLES,
  type SessionFilter,
} from '@poker-journal/storage/sessions/sessionSummaries';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createQueryKey } from '../../data/queries.ts';
import { useStore } from '../../data/store.ts';

interface SessionListQuery {
  /** Undefined until the first page is read. */
  sessions: SessionSummary[] | undefined;
  loadNextPage: () => void;
}

export function useSessionListQuery(filter: SessionFilter): SessionListQuery {
  const store = useStore();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: createQueryKey({ key: ['sessionPages', filter], tables: SESSION_SUMMARY_TABLES }),
    queryFn: ({ pageParam }: { pageParam: LocalDate | null }) =>
      listSessionPage(store, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });

  return {
    sessions: useMemo(() => data?.pages.flatMap((page) => page.sessions), [data]),
    loadNextPage() {
      // The default would cancel the refetch after a write, and keep its stale pages.
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
