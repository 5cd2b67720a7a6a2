import { once } from 'node:events';
import { describe, expect } from 'vitest';
import { refundPurchase, signInProUser } from '../../support/accounts/testUsers.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { rejectRequest } from '../../support/sync/syncDevice.ts';
import { addGame, it, listGames } from './fixtures.ts';

async function deleteAllWhileOffline(device) {
  device.fetch = rejectRequest;
  await device.manager.deleteAllData();
  await device.syncJournal();
  device.fetch = fetch;
}

describe('Delete all data', () => {
  it.beforeEach(async ({ phone }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
  });

  it('erases the device at once while offline', async ({ phone }) => {
    await deleteAllWhileOffline(phone);
    expect(await listGames(phone)).toEqual([]);
    expect(await phone.secureStorage.getItem('sync_data_key')).toBeNull();
    expect(phone.manager.getStatus().state).toBe('deletionPending');
  });

  it('deletes the vault at the next launch with a connection', async ({ server, user, phone }) => {
    await deleteAllWhileOffline(phone);
    await phone.launchApp();
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('deletes the vault after Pro has lapsed', async ({ server, user, phone }) => {
    await refundPurchase(server, user.purchase);
    await phone.manager.deleteAllData();
    await phone.syncJournal();
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('deletes the vault after sync was turned off', async ({ server, user, phone }) => {
    await phone.manager.setEnabled(false);
    await phone.manager.deleteAllData();
    await phone.syncJournal();
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('deletes the vault before sync is turned on again', async ({ phone }) => {
    await deleteAllWhileOffline(phone);
    expect(await phone.enableSync()).toBe('synced');
    expect(await listGames(phone)).toEqual([]);
  });

  it('keeps the deletion pending until its own user signs in', async ({ server, user, phone }) => {
    await deleteAllWhileOffline(phone);
    phone.user = await signInProUser(server);
    expect(await phone.enableSync()).toBe('synced');
    phone.user = user;
    await phone.syncJournal();
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('leaves a generation that was created since', async ({ phone, tablet }) => {
    await deleteAllWhileOffline(phone);
    await tablet.manager.resetCloudData();
    await tablet.enableSync();
    expect(await phone.syncJournal()).toBe('off');
    expect(await tablet.syncJournal()).toBe('synced');
  });

  it('is not undone by another device', async ({ server, user, phone, tablet }) => {
    await addGame(tablet, 'PLO');
    await phone.manager.deleteAllData();
    await phone.syncJournal();
    expect(await tablet.syncJournal()).toBe('cloudReset');
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('deletes the vault even if the app crashes as soon as the journal is erased', async ({
    server,
    user,
    phone,
  }) => {
    // The loop ends at the first crash after which the journal is gone.
    for (let stepCount = 0; (await listGames(phone)).length > 0; stepCount++) {
      await phone.manager.unlinkVault();
      await phone.enableSync();
      await phone.crashDuring(() => phone.manager.deleteAllData(), stepCount);
    }
    await phone.syncJournal();
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('aborts a request that would delay it', async ({ phone }) => {
    const { promise: requestStarted, resolve: onRequestStart } = Promise.withResolvers();
    phone.fetch = async (request) => {
      onRequestStart();
      await once(request.signal, 'abort');
      throw request.signal.reason;
    };
    void phone.manager.syncJournal();
    await requestStarted;
    await deleteAllWhileOffline(phone);
    expect(await listGames(phone)).toEqual([]);
  });
});
