import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { readNewSessionInput } from '@poker-journal/storage/sessions/gameSetups';
import { useStoreQuery } from '../../data/queries.ts';

/** Reads the initial values of a form once. Returns undefined while loading. */
export function useNewSessionInput(): SessionInput | undefined {
  return useStoreQuery({ key: ['newSessionInput'], tables: [], readData: readNewSessionInput });
}
