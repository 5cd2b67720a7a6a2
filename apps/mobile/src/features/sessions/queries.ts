import type { Currency } from '@poker-journal/journal/currency';
import type { Session, SessionSummary } from '@poker-journal/journal/sessions/session';
import { findSession, SESSION_TABLES } from '@poker-journal/storage/sessions/sessionDetail';
import {
  listSessionCurrencies,
  listSessions,
  SESSION_SUMMARY_TABLES,
} from '@poker-journal/storage/sessions/sessionSummaries';
import { listVenues, type VenueUsage } from '@poker-journal/storage/sessions/venues';
import { useStoreQuery } from '../../data/queries.ts';

const RECENT_SESSION_COUNT = 5;

/** Returns null if the session is missing or deleted. */
export function useSessionQuery(sessionId: string): Session | null | undefined {
  return useStoreQuery({
    key: ['session', sessionId],
    tables: SESSION_TABLES,
    readData: (store) => findSession(store, sessionId),
  });
}

export function useVenuesQuery(): VenueUsage[] | undefined {
  return useStoreQuery({ key: ['venues'], tables: ['venues', 'sessions'], readData: listVenues });
}

export function useSessionCurrenciesQuery(): Currency[] | undefined {
  return useStoreQuery({
    key: ['sessionCurrencies'],
    tables: ['sessions'],
    readData: listSessionCurrencies,
  });
}

/** Returns the live sessions, then the latest ended ones. */
export function useRecentSessionsQuery(): SessionSummary[] | undefined {
  return useStoreQuery({
    key: ['recentSessions'],
    tables: SESSION_SUMMARY_TABLES,
    readData: async (store) => [
      ...(await listSessions(store, { status: 'live' })),
      ...(await listSessions(store, { status: 'ended' }, RECENT_SESSION_COUNT)),
    ],
  });
}
