import { describe, expect, it } from 'vitest';
import { insertSampleData } from '../../../../dev/sampleData/datasets.ts';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { listAllRecords } from '../../../../test/support/storage/journalRecords.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { addPastSession } from '../sessions/sessions.ts';
import { isJournalRecord } from './recordValidation.ts';
import { insertRecord } from './writer.ts';

async function createSessionRecord(overrides = {}) {
  const store = await createTestStore();
  await addPastSession(store, buildEndedSession(overrides));
  return (await listAllRecords(store)).find(({ table }) => table === 'sessions');
}

const session = await createSessionRecord();

function replaceValues(values) {
  return { ...session, values: { ...session.values, ...values } };
}

function replaceVersions(versions) {
  return { ...session, versions: { ...session.versions, ...versions } };
}

describe('isJournalRecord', () => {
  it('accepts every record of the sample journal', async () => {
    const store = await createTestStore();
    await insertSampleData(store, ['year', 'long']);
    const records = await listAllRecords(store);
    expect(records.length).toBeGreaterThan(140);
    expect(records.filter((record) => !isJournalRecord(record))).toEqual([]);
  });

  it('accepts notes of the maximum length with trailing white space', async () => {
    const record = await createSessionRecord({ notes: `${'a'.repeat(10_000)}\n` });
    expect(isJournalRecord(record)).toBe(true);
  });

  it('accepts an end before the start, which a merge can produce', () => {
    expect(isJournalRecord(replaceValues({ ended_at: session.values.started_at - 1 }))).toBe(true);
  });

  it.each([
    ['undefined', undefined],
    ['null', null],
    ['an empty object', {}],
    ['a local table', { ...session, table: 'local_values' }],
    ['an unknown column', replaceValues({ rake: 1 })],
    ['a missing column', replaceValues({ buy_in: undefined })],
    ['an amount given as text', replaceValues({ buy_in: '500' })],
    ['a fractional amount', replaceValues({ buy_in: 0.5 })],
    ['a negative amount', replaceValues({ cash_out: -1 })],
    ['an unknown currency', replaceValues({ currency: 'GBP' })],
    ['notes above the limit', replaceValues({ notes_text: 'a'.repeat(10_001) })],
    ['a missing version', replaceVersions({ notes: undefined })],
    ['a malformed version', replaceVersions({ notes: 'yesterday' })],
    ['a version that would overflow the clock', replaceVersions({ notes: 'zzzzzzzzz-test' })],
  ])('rejects %s', (_description, input) => {
    expect(isJournalRecord(input)).toBe(false);
  });

  it.each(['{', '{}', 'null'])('rejects a hand whose JSON is %s', async (handJson) => {
    const store = await createTestStore();
    const sessionId = await addPastSession(store, buildEndedSession());
    await store.runTransaction((writer) =>
      insertRecord(writer, 'hands', {
        session_id: sessionId,
        created_at: 0,
        hand_json: handJson,
        currency: 'USD',
        notes_text: '',
        decision_score: null,
      }),
    );
    const hand = (await listAllRecords(store)).find(({ table }) => table === 'hands');
    expect(isJournalRecord(hand)).toBe(false);
  });
});
