import { rescaleAmount } from '@poker-journal/journal/money';
import { RuleError } from '@poker-journal/journal/ruleError';
import { rescaleOptionalAmount } from '@poker-journal/journal/sessions/currencyChange';
import type { Session } from '@poker-journal/journal/sessions/session';
import { sql } from 'kysely';
import type { JournalSchema, JournalTableName } from '../database/schema.ts';
import type { Reader } from '../store.ts';
import { listSessions, SESSION_SUMMARY_TABLES } from './sessionSummaries.ts';

/** The tables that a Session is read from. */
export const SESSION_TABLES = [
  ...SESSION_SUMMARY_TABLES,
  'stack_updates',
  'tag_events',
  'quick_notes',
] as const;

export type SessionChildTable = Exclude<JournalTableName, 'venues' | 'sessions' | 'analyses'>;

/** Returns the session's rows of table that are not deleted, in insertion order. */
export async function listChildRows<Table extends SessionChildTable>(
  { database }: Reader,
  table: Table,
  sessionId: string,
): Promise<JournalSchema[Table][]> {
  const { rows } = await sql<JournalSchema[Table]>`
    select * from ${sql.table(table)} where session_id = ${sessionId} and deleted = 0 order by rowid
  `.execute(database);
  return rows;
}

/** Returns the session with its entries, or null if it is missing or deleted. */
export async function findSession(reader: Reader, sessionId: string): Promise<Session | null> {
  const [summary] = await listSessions(reader, { ids: [sessionId] });
  if (!summary) return null;

  const { currency } = summary;
  const [notesRow, rebuys, stackUpdates, breaks, tagEvents, quickNotes] = await Promise.all([
    reader.database
      .selectFrom('sessions')
      .select('notes_text')
      .where('id', '=', sessionId)
      .executeTakeFirst(),
    listChildRows(reader, 'rebuys', sessionId),
    listChildRows(reader, 'stack_updates', sessionId),
    listChildRows(reader, 'breaks', sessionId),
    listChildRows(reader, 'tag_events', sessionId),
    listChildRows(reader, 'quick_notes', sessionId),
  ]);
  return {
    ...summary,
    notes: notesRow?.notes_text ?? '',
    rebuys: rebuys.map((row) => ({
      id: row.id,
      at: row.at,
      amount: rescaleAmount(row.amount, row.currency, currency),
      stackAfter: rescaleOptionalAmount(row.stack_after, row.currency, currency),
    })),
    stackUpdates: stackUpdates.map((row) => ({
      id: row.id,
      at: row.at,
      stack: rescaleAmount(row.stack, row.currency, currency),
    })),
    breaks: breaks.map((row) => ({ id: row.id, startedAt: row.started_at, endedAt: row.ended_at })),
    tagEvents: tagEvents.map((row) => ({
      id: row.id,
      tagId: row.tag_id,
      at: row.at,
      handId: row.hand_id,
    })),
    quickNotes: quickNotes.map(({ id, at, text }) => ({ id, at, text })),
  };
}

/** Like findSession, but throws a RuleError instead of returning null. */
export async function getSession(reader: Reader, sessionId: string): Promise<Session> {
  const session = await findSession(reader, sessionId);
  if (!session) {
    throw new RuleError(
      `sessionId (${sessionId}) is missing or deleted`,
      'This session was deleted. You can recover it from Recently deleted in Settings.',
    );
  }
  return session;
}
