import { handSchema } from '@poker-journal/api/handSchema';
import type { Currency } from '@poker-journal/journal/currency';
import { DECISION_SCORES } from '@poker-journal/journal/decisionScore';
import { createLengthRule, findFieldErrors } from '@poker-journal/journal/fieldValidation';
import { MAX_NOTES_LENGTH } from '@poker-journal/journal/limits';
import { assertNoFieldErrors, RuleError, type FieldErrors } from '@poker-journal/journal/ruleError';
import { getTimeInSession } from '@poker-journal/journal/sessions/session';
import type { Hand } from '@poker-journal/poker/hand/hand';
import {
  deleteRecord,
  insertRecord,
  insertRecords,
  restoreRecord,
  updateRecord,
  type Writer,
} from '../records/writer.ts';
import { getSession } from '../sessions/sessionDetail.ts';
import type { Store } from '../store.ts';
import { deleteDraftRow } from './drafts.ts';

export interface HandInput {
  /** An existing hand with this ID is replaced, so saving twice stores one hand. */
  id: string;
  sessionId: string;
  createdAt: number;
  hand: Hand;
  /** Of the amounts in hand. */
  currency: Currency;
  notes: string;
  tagIds: number[];
}

export function findHandNotesErrors(notes: string): FieldErrors<{ notes: string }> {
  return findFieldErrors({ notes }, [createLengthRule('notes', MAX_NOTES_LENGTH)]);
}

function assertValidHand({ hand, notes }: HandInput): void {
  assertNoFieldErrors(findHandNotesErrors(notes));
  const { error } = handSchema.validate(hand);
  if (error) {
    throw new RuleError(
      `hand is invalid: ${error.message}`,
      'This hand does not add up. Check its stacks, cards and actions, then save again.',
    );
  }
}

async function writeHandRow(writer: Writer, input: HandInput): Promise<void> {
  const { id, sessionId, createdAt, hand, currency, notes } = input;
  const values = { hand_json: JSON.stringify(hand), currency, notes_text: notes.trim() };
  const existingRow = await writer.database
    .selectFrom('hands')
    .select('deleted')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existingRow) {
    await updateRecord(writer, 'hands', id, values);
    // Another device may have deleted the hand while only its tags were being edited.
    if (existingRow.deleted) await restoreRecord(writer, 'hands', id);
  } else {
    await insertRecords(writer, 'hands', [
      { ...values, id, session_id: sessionId, created_at: createdAt, decision_score: null },
    ]);
  }
}

/** Validates and stores a hand and its tags in an open transaction, and deletes its draft. */
async function writeHand(writer: Writer, input: HandInput): Promise<void> {
  assertValidHand(input);
  const session = await getSession(writer, input.sessionId);
  await writeHandRow(writer, input);
  await deleteDraftRow(writer, input.id);

  const tagEvents = session.tagEvents.filter(({ handId }) => handId === input.id);
  for (const { id, tagId } of tagEvents) {
    if (!input.tagIds.includes(tagId)) await deleteRecord(writer, 'tag_events', id);
  }
  for (const tagId of input.tagIds) {
    if (tagEvents.some((event) => event.tagId === tagId)) continue;
    await insertRecord(writer, 'tag_events', {
      session_id: session.id,
      hand_id: input.id,
      tag_id: tagId,
      at: getTimeInSession(session, input.createdAt),
    });
  }
}

export function saveHand(store: Store, input: HandInput): Promise<void> {
  return store.runTransaction((writer) => writeHand(writer, input));
}

/** The hand's tags stay in its session, since they describe the player. */
export function deleteHand(store: Store, handId: string): Promise<void> {
  return store.runTransaction(async (writer) => {
    await deleteRecord(writer, 'hands', handId);
    await deleteDraftRow(writer, handId);
  });
}

/** A null score clears it. */
export async function setDecisionScore(
  store: Store,
  handId: string,
  score: number | null,
): Promise<void> {
  if (score !== null && !DECISION_SCORES.some((validScore) => validScore === score)) {
    throw new RangeError(`score (${score}) must be an integer in [1, 5]`);
  }
  await store.runTransaction((writer) =>
    updateRecord(writer, 'hands', handId, { decision_score: score }),
  );
}
