import { eraseDatabase } from '@poker-journal/storage/database/eraseDatabase';
import { updateSession } from '@poker-journal/storage/sessions/sessions';
import { describe, expect } from 'vitest';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import { signInProUser } from '../../support/accounts/testUsers.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { syncDevices } from '../../support/sync/syncDevice.ts';
import { addGame, it, listGames } from './fixtures.ts';

/** iOS deletes an app's database and keeps its keychain items. */
async function reinstallApp(device) {
  await eraseDatabase(device.store);
  await device.launchApp();
}

/** Returns the rows of every table by table name, as a device backup holds them. */
async function backUpDatabase({ store: { database } }) {
  const rowsByTable = new Map();
  for (const { name } of await database.introspection.getTables()) {
    rowsByTable.set(name, await database.selectFrom(name).selectAll().execute());
  }
  return rowsByTable;
}

async function restoreDatabase({ store: { database } }, rowsByTable) {
  for (const [name, rows] of rowsByTable) {
    await database.deleteFrom(name).execute();
    if (rows.length > 0) await database.insertInto(name).values(rows).execute();
  }
}

describe('a reinstall that keeps the keychain', () => {
  it.beforeEach(async ({ phone }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    await reinstallApp(phone);
  });

  it('downloads nothing until sync is turned on', async ({ phone }) => {
    expect(await phone.syncJournal()).toBe('off');
    expect(await listGames(phone)).toEqual([]);
  });

  it('downloads the journal without the passphrase', async ({ phone }) => {
    await phone.manager.setEnabled(true);
    await phone.syncJournal();
    expect(await listGames(phone)).toEqual(['NLH']);
  });

  it('lets Delete all data delete the vault', async ({ server, user, phone }) => {
    await phone.manager.deleteAllData();
    await phone.syncJournal();
    expect(await listStoredBatches(server, user)).toHaveLength(0);
  });

  it('downloads nothing for another account', async ({ server, phone }) => {
    phone.user = await signInProUser(server);
    await phone.manager.setEnabled(true);
    expect(await phone.syncJournal()).toBe('otherAccount');
    expect(await listGames(phone)).toEqual([]);
  });
});

describe('a phone restored from an old device backup', () => {
  // The backup holds a pending edit to Stud. The phone later uploads an edit to Razz, and PLO.
  it.beforeEach(async ({ phone }) => {
    const sessionId = await addGame(phone, 'NLH');
    await phone.syncJournal();
    await updateSession(phone.store, sessionId, { game: 'Stud' });
    const backup = await backUpDatabase(phone);
    await updateSession(phone.store, sessionId, { game: 'Razz' });
    await addGame(phone, 'PLO');
    await phone.syncJournal();
    await restoreDatabase(phone, backup);
  });

  it('downloads its own later changes', async ({ phone }) => {
    await phone.launchApp();
    expect(await listGames(phone)).toEqual(['PLO', 'Razz']);
  });

  it('reverts nothing on another device', async ({ phone, tablet }) => {
    await phone.launchApp();
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['PLO', 'Razz']);
  });

  it('downloads them after an unlock if the keychain is new', async ({ phone }) => {
    phone.secureStorage = createFakeSecureStorage();
    await phone.launchApp();
    await phone.enableSync();
    expect(await listGames(phone)).toEqual(['PLO', 'Razz']);
  });
});
