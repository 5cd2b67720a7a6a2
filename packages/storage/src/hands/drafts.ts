import type { Currency } from '@poker-journal/journal/currency';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { toDraft } from '@poker-journal/poker/recorder/conversion';
import { createDraft, mapDraftAmounts, type HandDraft } from '@poker-journal/poker/recorder/draft';
import type { Writer } from '../records/writer.ts';
import { findSession } from '../sessions/sessionDetail.ts';
import { SESSION_SUMMARY_TABLES } from '../sessions/sessionSummaries.ts';
import type { Reader, Store } from '../store.ts';
import { getDefaultSetup } from './defaultSetup.ts';
import { attachSessions, findHand, listHands } from './handRecords.ts';
import { rescaleStoredAmounts } from './storedAmounts.ts';

/** The tables that a DraftRecord is read from. */
export const DRAFT_TABLES = [...SESSION_SUMMARY_TABLES, 'hand_drafts'] as const;

export interface DraftRecord {
  /** Also the ID of the hand that the draft becomes, or edits. */
  id: string;
  session: SessionSummary;
  createdAt: number;
  /** Whether the draft holds changes to a saved hand. */
  isEdit: boolean;
  draft: HandDraft;
  /** Of the amounts in draft. */
  currency: Currency;
}

/** Returns the matching drafts, latest first. */
export async function listDrafts(
  reader: Reader,
  { id, sessionId }: { id?: string; sessionId?: string } = {},
): Promise<DraftRecord[]> {
  let query = reader.database
    .selectFrom('hand_drafts')
    .leftJoin('hands', 'hands.id', 'hand_drafts.id')
    .selectAll('hand_drafts')
    .select('hands.id as hand_id')
    .orderBy('hand_drafts.created_at', 'desc');
  if (id !== undefined) query = query.where('hand_drafts.id', '=', id);
  if (sessionId !== undefined) query = query.where('hand_drafts.session_id', '=', sessionId);
  return (await attachSessions(reader, await query.execute())).map(({ row, session }) => {
    const { value: draft, currency } = rescaleStoredAmounts<HandDraft>(
      { value: JSON.parse(row.draft_json), currency: row.currency },
      session.currency,
      mapDraftAmounts,
    );
    const isEdit = row.hand_id !== null;
    return { id: row.id, session, createdAt: row.created_at, isEdit, draft, currency };
  });
}

/** Returns an unsaved draft with the session's defaults, or null if the session is missing. */
export async function createDraftRecord(
  store: Store,
  sessionId: string,
): Promise<DraftRecord | null> {
  const session = await findSession(store, sessionId);
  if (!session) return null;
  const hands = await listHands(store, { sessionId }, { limit: 1 });
  const drafts = await listDrafts(store, { sessionId });
  return {
    id: store.createId(),
    session,
    createdAt: store.getNow(),
    isEdit: false,
    draft: createDraft(getDefaultSetup(session, [...hands, ...drafts])),
    currency: session.currency,
  };
}

/** Returns the stored draft with this ID, or else an unsaved draft of the hand with this ID. */
export async function openDraftRecord(reader: Reader, id: string): Promise<DraftRecord | null> {
  const [storedDraft] = await listDrafts(reader, { id });
  if (storedDraft) return storedDraft;
  const record = await findHand(reader, id);
  if (!record) return null;
  const { session, createdAt, currency, hand, notes, tagIds } = record;
  return { id, session, createdAt, isEdit: true, currency, draft: toDraft(hand, notes, tagIds) };
}

export async function saveDraft(store: Store, record: DraftRecord): Promise<void> {
  const row = {
    id: record.id,
    session_id: record.session.id,
    created_at: record.createdAt,
    draft_json: JSON.stringify(record.draft),
    currency: record.currency,
  };
  await store.runTransaction(({ database }) =>
    database.replaceInto('hand_drafts').values(row).execute(),
  );
}

export async function deleteDraftRow({ database }: Writer, id: string): Promise<void> {
  await database.deleteFrom('hand_drafts').where('id', '=', id).execute();
}

export function deleteDraft(store: Store, id: string): Promise<void> {
  return store.runTransaction((writer) => deleteDraftRow(writer, id));
}
