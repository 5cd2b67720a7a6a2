import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { openNodeSqlite } from '../../../../test/support/storage/nodeSqlite.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { readLocalValue, saveLocalValue } from '../localValues.ts';
import { DEFAULT_CURRENCY } from '../preferences.ts';
import { addPastSession, updateSession } from '../sessions/sessions.ts';
import { listSessions } from '../sessions/sessionSummaries.ts';
import { eraseDatabase } from './eraseDatabase.ts';

function listFilesContaining(directory, text) {
  return readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(text),
  );
}

describe('eraseDatabase', () => {
  it.each(['wal', 'delete'])('leaves no text on disk in journal mode %s', async (journalMode) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'erase-database-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const connection = openNodeSqlite(path.join(directory, 'journal.db'));
    await connection.executeQuery(`pragma journal_mode = ${journalMode}`, []);
    const store = await createTestStore({ connection });
    const session = buildEndedSession({ venueName: 'secret', notes: 'secret '.repeat(1_000) });
    await updateSession(store, await addPastSession(store, session), { notes: 'secret' });
    expect(listFilesContaining(directory, 'secret')).not.toEqual([]);

    await eraseDatabase(store);

    expect(listFilesContaining(directory, 'secret')).toEqual([]);
  });

  it('resets preferences', async () => {
    const store = await createTestStore();
    await saveLocalValue(store, DEFAULT_CURRENCY, 'EUR');
    await eraseDatabase(store);
    expect(await readLocalValue(store, DEFAULT_CURRENCY)).toBeNull();
  });

  it('leaves the store usable', async () => {
    const store = await createTestStore();
    await addPastSession(store, buildEndedSession({ game: 'NLH' }));
    await eraseDatabase(store);
    await addPastSession(store, buildEndedSession({ game: 'PLO' }));
    expect(await listSessions(store)).toMatchObject([{ game: 'PLO' }]);
  });
});
