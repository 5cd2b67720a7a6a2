import { getLocalStartTime, type SessionSummary } from '@poker-journal/journal/sessions/session';
import { formatMonthAndYear } from '@poker-journal/journal/time/format';

export interface MonthItem {
  type: 'month';
  /** The month's title. */
  key: string;
  sessions: SessionSummary[];
}

export interface SessionItem {
  type: 'session';
  key: string;
  session: SessionSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** Returns each month's header followed by its sessions, in the order of sessions. */
export function buildListItems(sessions: readonly SessionSummary[]): (MonthItem | SessionItem)[] {
  const months = new Map<string, MonthItem>();
  for (const session of sessions) {
    const key = formatMonthAndYear(getLocalStartTime(session));
    const month = months.get(key) ?? { type: 'month', key, sessions: [] };
    month.sessions.push(session);
    months.set(key, month);
  }
  return [...months.values()].flatMap((month) => [
    month,
    ...month.sessions.map((session, index): SessionItem => ({
      type: 'session',
      key: session.id,
      session,
      isFirst: index === 0,
      isLast: index === month.sessions.length - 1,
    })),
  ]);
}
