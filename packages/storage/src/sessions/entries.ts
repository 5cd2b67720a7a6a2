import { findAmountError } from '@poker-journal/journal/fieldValidation';
import { assertNoFieldErrors } from '@poker-journal/journal/ruleError';
import type { Session } from '@poker-journal/journal/sessions/session';
import {
  findQuickNoteErrors,
  findRebuyErrors,
  type RebuyInput,
} from '@poker-journal/journal/sessions/validation';
import type { RecordValues } from '../records/fields.ts';
import { deleteRecord, insertRecord, restoreRecord, updateRecord } from '../records/writer.ts';
import type { Store } from '../store.ts';
import { getSession, type SessionChildTable } from './sessionDetail.ts';

export interface EntryTarget {
  sessionId: string;
  /** The entry to replace. Without it, an entry is added. */
  id?: string;
  /** Defaults to the stored time, or for a new entry to getDefaultEntryTime. */
  at?: number | null;
}

type TimedEntryTable = 'rebuys' | 'stack_updates' | 'tag_events' | 'quick_notes';

/** An entry added after the session has no time, since the current time would be wrong. */
function getDefaultEntryTime(session: Session, now: number): number | null {
  return session.status === 'live' ? now : null;
}

/** Inserts or updates an entry from buildValues, and returns its ID. */
function saveEntry<Table extends TimedEntryTable>(
  store: Store,
  table: Table,
  { sessionId, id, at }: EntryTarget,
  buildValues: (session: Session, entryTime: number | null) => RecordValues<Table>,
): Promise<string> {
  return store.runTransaction(async (writer) => {
    const session = await getSession(writer, sessionId);
    const values = buildValues(session, at ?? getDefaultEntryTime(session, writer.now));
    if (id === undefined) return insertRecord(writer, table, values);
    await updateRecord(writer, table, id, { ...values, at });
    return id;
  });
}

export function saveRebuy(store: Store, rebuy: EntryTarget & RebuyInput): Promise<string> {
  return saveEntry(store, 'rebuys', rebuy, ({ id, currency }, at) => {
    assertNoFieldErrors(findRebuyErrors(rebuy, currency));
    return { session_id: id, at, amount: rebuy.amount, stack_after: rebuy.stackAfter, currency };
  });
}

export function saveStackUpdate(
  store: Store,
  update: EntryTarget & { at?: number; stack: number },
): Promise<string> {
  return saveEntry(store, 'stack_updates', update, ({ id, currency, endedAt, startedAt }, at) => {
    assertNoFieldErrors({ stack: findAmountError(update.stack, currency) });
    return { session_id: id, at: at ?? endedAt ?? startedAt, stack: update.stack, currency };
  });
}

export function saveQuickNote(store: Store, note: EntryTarget & { text: string }): Promise<string> {
  return saveEntry(store, 'quick_notes', note, ({ id }, at) => {
    assertNoFieldErrors(findQuickNoteErrors(note.text));
    return { session_id: id, at, text: note.text.trim() };
  });
}

export function saveTagEvent(
  store: Store,
  event: EntryTarget & { tagId: number; handId?: string | null },
): Promise<string> {
  return saveEntry(store, 'tag_events', event, ({ id }, at) => ({
    session_id: id,
    at,
    tag_id: event.tagId,
    hand_id: event.handId ?? null,
  }));
}

export function deleteEntry(store: Store, table: SessionChildTable, id: string): Promise<void> {
  return store.runTransaction((writer) => deleteRecord(writer, table, id));
}

export function restoreEntry(store: Store, table: SessionChildTable, id: string): Promise<void> {
  return store.runTransaction((writer) => restoreRecord(writer, table, id));
}
