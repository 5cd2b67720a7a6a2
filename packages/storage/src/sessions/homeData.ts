import type { Currency } from '@poker-journal/journal/currency';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import type { DateRange } from '@poker-journal/journal/time/localTime';
import type { Reader } from '../store.ts';
import { listSessionCurrencies, listSessions } from './sessionSummaries.ts';

const RECENT_SESSION_COUNT = 15;

export interface HomeData {
  /** More than one only after two devices each started a session. */
  liveSessions: SessionSummary[];
  recentSessions: SessionSummary[];
  /** The ended sessions of monthRange, in every currency. */
  monthSessions: SessionSummary[];
  /** Most recently played first. Empty if there is no session. */
  currencies: Currency[];
}

export async function readHomeData(reader: Reader, monthRange: DateRange): Promise<HomeData> {
  return {
    liveSessions: await listSessions(reader, { status: 'live' }),
    recentSessions: await listSessions(reader, { status: 'ended' }, RECENT_SESSION_COUNT),
    monthSessions: await listSessions(reader, { status: 'ended', dateRange: monthRange }),
    currencies: await listSessionCurrencies(reader),
  };
}
