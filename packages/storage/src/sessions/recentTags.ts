import { sql } from 'kysely';
import type { Reader } from '../store.ts';

const SCANNED_EVENT_COUNT = 100;
const RECENT_TAG_COUNT = 6;

/** Returns the IDs of the tags added last, most recent first. */
export async function listRecentTagIds({ database }: Reader): Promise<number[]> {
  const rows = await database
    .selectFrom('tag_events')
    .select('tag_id')
    .where('deleted', '=', 0)
    .orderBy(sql`rowid`, 'desc')
    .limit(SCANNED_EVENT_COUNT)
    .execute();
  return [...new Set(rows.map((row) => row.tag_id))].slice(0, RECENT_TAG_COUNT);
}
