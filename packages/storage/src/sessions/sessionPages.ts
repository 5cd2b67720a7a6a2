import { getLocalStartTime, type SessionSummary } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { getMonthStart, toLocalDate, type LocalDate } from '@poker-journal/journal/time/localTime';
import type { Reader } from '../store.ts';
import { listSessions, type SessionFilter } from './sessionSummaries.ts';

const MIN_PAGE_SIZE = 50;

export interface SessionPage {
  sessions: SessionSummary[];
  /** The last day of the next page, or null on the last page. */
  nextCursor: LocalDate | null;
}

/** Returns a page of whole months, so that a month's total is never partial. */
export async function listSessionPage(
  reader: Reader,
  filter: SessionFilter,
  cursor: LocalDate | null,
): Promise<SessionPage> {
  const dateRange = { from: filter.dateRange?.from, to: cursor ?? filter.dateRange?.to };
  const firstSessions = await listSessions(reader, { ...filter, dateRange }, MIN_PAGE_SIZE);
  const oldestSession = firstSessions[MIN_PAGE_SIZE - 1];
  if (!oldestSession) return { sessions: firstSessions, nextCursor: null };

  const monthStart = getMonthStart(getLocalStartTime(oldestSession));
  const firstDayOfMonth = toLocalDate(monthStart);
  const isLastPage = dateRange.from !== undefined && dateRange.from >= firstDayOfMonth;
  const pageRange = isLastPage ? dateRange : { ...dateRange, from: firstDayOfMonth };
  return {
    sessions: await listSessions(reader, { ...filter, dateRange: pageRange }),
    nextCursor: isLastPage ? null : toLocalDate(monthStart - DAY_MS),
  };
}
