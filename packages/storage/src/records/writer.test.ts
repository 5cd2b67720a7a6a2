import { describe, expect, it } from 'vitest';
import { buildEndedSession, TEST_NOW } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { addPastSession } from '../sessions/sessions.ts';
import { listSessions } from '../sessions/sessionSummaries.ts';
import { readRecordsById } from './journalRecord.ts';
import { countOutboxEntries } from './outbox.ts';
import { deleteRecord, insertRecord, insertRecords, updateRecord } from './writer.ts';

async function createSessionFixture(storeOptions = {}) {
  const store = await createTestStore(storeOptions);
  const id = await addPastSession(store, buildEndedSession());
  const readSession = async () => (await readRecordsById(store, 'sessions', [id])).get(id);
  const initialVersions = (await readSession()).versions;
  return {
    store,
    id,
    readSession,
    updateSession: (changes) =>
      store.runTransaction((writer) => updateRecord(writer, 'sessions', id, changes)),
    async listStampedFields() {
      const { versions } = await readSession();
      return Object.keys(versions).filter((field) => versions[field] > initialVersions[field]);
    },
  };
}

describe('the write path', () => {
  it('stamps only the changed field and the tombstone', async () => {
    const { updateSession, listStampedFields } = await createSessionFixture();
    await updateSession({ notes_text: 'Soft table', game: 'NLH' });
    expect(await listStampedFields()).toEqual(['deleted', 'notes']);
  });

  it('stamps nothing if no value changes', async () => {
    const { updateSession, listStampedFields } = await createSessionFixture();
    await updateSession({ game: 'NLH' });
    expect(await listStampedFields()).toEqual([]);
  });

  it('issues a higher version after the device clock goes back', async () => {
    let now = TEST_NOW;
    const { updateSession, listStampedFields } = await createSessionFixture({ getNow: () => now });
    now -= 3_600_000;
    await updateSession({ game: 'PLO' });
    expect(await listStampedFields()).toContain('game');
  });

  it('keeps the values of a deleted record', async () => {
    const { store, id, readSession } = await createSessionFixture();
    await store.runTransaction((writer) => deleteRecord(writer, 'sessions', id));
    expect((await readSession()).values).toMatchObject({ deleted: 1, cash_out: 90_000 });
  });

  it('stamps the tombstone of a session when a child is written', async () => {
    const { store, id, listStampedFields } = await createSessionFixture();
    await store.runTransaction((writer) =>
      insertRecord(writer, 'quick_notes', { session_id: id, at: null, text: 'Tired' }),
    );
    expect(await listStampedFields()).toEqual(['deleted']);
  });

  it('restores the deleted session of each child in a bulk insert', async () => {
    const { store, id } = await createSessionFixture();
    const sessionIds = [id, await addPastSession(store, buildEndedSession())];
    for (const sessionId of sessionIds) {
      await store.runTransaction((writer) => deleteRecord(writer, 'sessions', sessionId));
    }
    const notes = sessionIds.map((sessionId) => ({
      id: store.createId(),
      session_id: sessionId,
      at: null,
      text: 'Tired',
    }));
    await store.runTransaction((writer) => insertRecords(writer, 'quick_notes', notes));
    expect(await listSessions(store)).toHaveLength(2);
  });

  it('keeps one outbox entry for a record that is edited repeatedly', async () => {
    const store = await createTestStore();
    const id = await store.runTransaction((writer) =>
      insertRecord(writer, 'venues', { name: 'A' }),
    );
    await store.runTransaction((writer) => updateRecord(writer, 'venues', id, { name: 'B' }));
    expect(await countOutboxEntries(store)).toBe(1);
  });

  it('rolls the outbox back with a failed transaction', async () => {
    const store = await createTestStore();
    const failingWrite = store.runTransaction(async (writer) => {
      await insertRecord(writer, 'venues', { name: 'A' });
      throw new Error('disk full');
    });
    await expect(failingWrite).rejects.toThrow('disk full');
    expect(await countOutboxEntries(store)).toBe(0);
  });
});
