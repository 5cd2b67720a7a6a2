import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { getVersionTime } from '../records/version.ts';
import { deleteRecord, restoreRecord } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';
import { LAST_WRITE_VERSION } from './activity.ts';
import { assertNoLiveSession } from './sessions.ts';
import { listSessions } from './sessionSummaries.ts';

export interface DeletedSession extends SessionSummary {
  deletedAt: number;
}

/** The session's entries stay, hidden by its tombstone. */
export function deleteSession(store: Store, sessionId: string): Promise<void> {
  return store.runTransaction((writer) => deleteRecord(writer, 'sessions', sessionId));
}

export function recoverSession(store: Store, sessionId: string): Promise<void> {
  return store.runTransaction(async (writer) => {
    const [session] = await listSessions(writer, { ids: [sessionId], isDeleted: true });
    if (!session) return;
    if (session.status === 'live') await assertNoLiveSession(writer);
    await restoreRecord(writer, 'sessions', sessionId);
  });
}

/** Returns the deleted sessions, most recently deleted first. */
export async function listDeletedSessions(reader: Reader): Promise<DeletedSession[]> {
  const sessions = await listSessions(reader, { isDeleted: true });
  const rows = await reader.database
    .selectFrom('sessions')
    .select(['id', LAST_WRITE_VERSION])
    .where('deleted', '=', 1)
    .execute();
  const deletionTimes = new Map(rows.map(({ id, version }) => [id, getVersionTime(version)]));
  return sessions
    .map((session) => ({ ...session, deletedAt: deletionTimes.get(session.id) ?? 0 }))
    .sort((a, b) => b.deletedAt - a.deletedAt);
}
