import { sql } from 'kysely';
import { getVersionTime } from '../records/version.ts';
import { restoreRecord } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';

/** Every write to a session or to one of its entries stamps the session's `deleted` field. */
export const LAST_WRITE_VERSION = sql<string>`updated_at ->> 'deleted'`.as('version');

/** Returns when the session or any of its entries was last written, on any device. */
export async function readLastActivityTime(reader: Reader, sessionId: string): Promise<number> {
  const row = await reader.database
    .selectFrom('sessions')
    .select(LAST_WRITE_VERSION)
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return row ? getVersionTime(row.version) : 0;
}

/** Records activity without an entry, as the answer to "Still playing?". */
export function recordActivity(store: Store, sessionId: string): Promise<void> {
  return store.runTransaction((writer) => restoreRecord(writer, 'sessions', sessionId));
}
