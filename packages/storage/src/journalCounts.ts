import type { Reader } from './store.ts';

export interface JournalCounts {
  sessionCount: number;
  handCount: number;
}

/** Leaves out deleted records, and the hands of deleted sessions. */
export function countJournalContents({ database }: Reader): Promise<JournalCounts> {
  return database
    .selectFrom('sessions')
    .leftJoin('hands', (join) =>
      join.onRef('hands.session_id', '=', 'sessions.id').on('hands.deleted', '=', 0),
    )
    .select(({ fn }) => [
      fn.count<number>('sessions.id').distinct().as('sessionCount'),
      fn.count<number>('hands.id').as('handCount'),
    ])
    .where('sessions.deleted', '=', 0)
    .executeTakeFirstOrThrow();
}
