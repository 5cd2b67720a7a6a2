import { sql } from 'kysely';
import type { Reader } from '../store.ts';
import { LOCAL_START_TIME } from './sessionSummaries.ts';

/** Returns the calendar years in which a session started, latest first. */
export async function listSessionYears({ database }: Reader): Promise<number[]> {
  const rows = await database
    .selectFrom('sessions')
    .select(sql<string>`strftime('%Y', ${LOCAL_START_TIME} / 1000, 'unixepoch')`.as('year'))
    .distinct()
    .where('deleted', '=', 0)
    .orderBy('year', 'desc')
    .execute();
  return rows.map(({ year }) => Number(year));
}
