import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { listCalculations, type SavedCalculation } from '@poker-journal/storage/calculations';
import { useStoreQuery } from '../../data/queries.ts';

export function useCalculationsQuery(session: SessionSummary): SavedCalculation[] | undefined {
  return useStoreQuery({
    key: ['calculations', session.id, session.currency, session.endedAt],
    tables: ['calculations'],
    readData: (store) => listCalculations(store, session),
  });
}
