import { countOutboxEntries } from '@poker-journal/storage/records/outbox';
import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { deleteEntry, saveRebuy } from '@poker-journal/storage/sessions/entries';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import { addPastSession, updateSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { createBackup, readBackup } from '@poker-journal/storage/transfer/backup';
import { listRecordsDeletedSince, restoreBackup } from '@poker-journal/storage/transfer/restore';
import { beforeEach, describe, expect, it } from 'vitest';
import { createInputFile } from '../../support/builders/inputFiles.ts';
import { buildEndedSession } from '../../support/builders/sessionBuilders.ts';
import { createTestStore } from '../../support/storage/testStore.ts';

let store, sessionId, rebuyId, backup;

async function takeBackup() {
  return readBackup(createInputFile((await createBackup(store)).text));
}

beforeEach(async () => {
  store = await createTestStore();
  sessionId = await addPastSession(store, buildEndedSession());
  rebuyId = await saveRebuy(store, { sessionId, amount: 10_000, stackAfter: null });
  backup = await takeBackup();
});

describe('restoreBackup', () => {
  it('changes nothing in the journal that the backup came from', async () => {
    expect(await restoreBackup(store, backup)).toBe(0);
  });

  it('adds the restored venue, session and rebuy to the outbox', async () => {
    const emptyStore = await createTestStore();
    await restoreBackup(emptyStore, backup);
    expect(await countOutboxEntries(emptyStore)).toBe(3);
  });

  it('keeps the newer edit of each field', async () => {
    const tablet = await createTestStore({ deviceId: 'tablet' });
    await restoreBackup(tablet, backup);
    await updateSession(tablet, sessionId, { notes: 'Soft table' });
    await updateSession(store, sessionId, { cashOut: 70_000 });
    await restoreBackup(tablet, await takeBackup());
    expect(await getSession(tablet, sessionId)).toMatchObject({
      notes: 'Soft table',
      cashOut: 70_000,
    });
  });

  it('leaves a session deleted since the backup deleted', async () => {
    await deleteSession(store, sessionId);
    await restoreBackup(store, backup);
    expect(await listSessions(store)).toEqual([]);
  });

  it('brings back a deleted session and rebuy on request', async () => {
    await deleteEntry(store, 'rebuys', rebuyId);
    await deleteSession(store, sessionId);
    await restoreBackup(store, backup, { shouldRecoverDeleted: true });
    expect(await listSessions(store)).toMatchObject([{ id: sessionId, rebuyTotal: 10_000 }]);
  });
});

describe('listRecordsDeletedSince', () => {
  it('leaves out a record that was deleted before the backup', async () => {
    await deleteEntry(store, 'rebuys', rebuyId);
    const laterBackup = await takeBackup();
    await deleteSession(store, sessionId);
    expect(await listRecordsDeletedSince(store, laterBackup)).toEqual([
      { table: 'sessions', id: sessionId },
    ]);
  });
});

describe('readBackup', () => {
  it.each([
    ['a truncated file', (text) => text.slice(0, -20), 'isn’t a complete'],
    ['other JSON', () => '[1]', 'isn’t a complete'],
    ['a newer format', (text) => text.replace('"version":1', '"version":2'), 'Update the app'],
    ['an invalid record', (text) => text.replace('"buy_in":50000', '"buy_in":-1'), 'damaged'],
  ])('refuses %s with the cause', async (_name, changeText, cause) => {
    const file = createInputFile(changeText((await createBackup(store)).text));
    await expect(readBackup(file)).rejects.toMatchObject({
      userMessage: expect.stringContaining(cause),
    });
  });
});
