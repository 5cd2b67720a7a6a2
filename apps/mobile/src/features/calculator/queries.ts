import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { listCalculations, type SavedCalculation } from '@poker-journal/storage/calculations';
import {
  listSessions,
  SESSION_SUMMARY_TABLES,
} from '@poker-journal/storage/sessions/sessionSummaries';
import { useStoreQuery } from '../../data/queries.ts';

const RECENT_SESSION_COUNT = 5;

/** Returns the live sessions, then the latest ended ones. */
export function useSaveTargetsQuery(): SessionSummary[] | undefined {
  return useStoreQuery({
    key: ['calculationSaveTargets'],
    tables: SESSION_SUMMARY_TABLES,
    readData: async (store) => [
      ...(await listSessions(store, { status: 'live' })),
      ...(await listSessions(store, { status: 'ended' }, RECENT_SESSION_COUNT)),
    ],
  });
}

export function useCalculationsQuery(session: SessionSummary): SavedCalculation[] | undefined {
  return useStoreQuery({
    key: ['calculations', session.id, session.currency, session.endedAt],
    tables: ['calculations'],
    readData: (store) => listCalculations(store, session),
  });
}
