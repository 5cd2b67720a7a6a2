import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import type { LocalDate } from '@poker-journal/journal/time/localTime';
import { listSessionPage } from '@poker-journal/storage/sessions/sessionPages';
import {
  SESSION_SUMMARY_TABLES,
  type SessionFilter,
} from '@poker-journal/storage/sessions/sessionSummaries';
import { usePagedQuery } from '../../data/pagedQuery.ts';

interface SessionListQuery {
  /** Undefined until the first page is read. */
  sessions: SessionSummary[] | undefined;
  loadNextPage: () => void;
}

export function useSessionListQuery(filter: SessionFilter): SessionListQuery {
  const { items, loadNextPage } = usePagedQuery<SessionSummary, LocalDate>({
    key: ['sessionPages', filter],
    tables: SESSION_SUMMARY_TABLES,
    async readPage(store, cursor) {
      const { sessions, nextCursor } = await listSessionPage(store, filter, cursor);
      return { items: sessions, nextCursor };
    },
  });
  return { sessions: items, loadNextPage };
}
