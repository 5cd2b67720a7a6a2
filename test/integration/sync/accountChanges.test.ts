import { DELETE_ACCOUNT } from '@poker-journal/api/accounts';
import { PULL_BATCHES } from '@poker-journal/api/sync';
import { describe, expect } from 'vitest';
import { purchasePro, refundPurchase, signInProUser } from '../../support/accounts/testUsers.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { interceptPath, syncDevices } from '../../support/sync/syncDevice.ts';
import { addGame, it as baseIt, listGames } from './fixtures.ts';

const it = baseIt.extend('otherUser', ({ server }) => signInProUser(server));

describe('a sign-in to another account', () => {
  it('uploads nothing without confirmation', async ({ server, phone, otherUser }) => {
    await addGame(phone, 'NLH');
    phone.user = otherUser;
    expect(await phone.syncJournal()).toBe('otherAccount');
    await expect(phone.enableSync()).rejects.toThrow('must equal link.generation');
    expect(await listStoredBatches(server, otherUser)).toEqual([]);
  });

  it('uploads nothing if it happens during a sync', async ({ server, phone, otherUser }) => {
    await addGame(phone, 'NLH');
    const state = await phone.syncJournal(
      interceptPath(PULL_BATCHES.path, (request) => {
        phone.user = otherUser;
        return fetch(request);
      }),
    );
    expect(state).toBe('otherAccount');
    expect(await listStoredBatches(server, otherUser)).toEqual([]);
  });

  it('uploads the whole journal after confirmation', async ({ server, phone, otherUser }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    phone.user = otherUser;
    await phone.manager.unlinkVault();
    await phone.enableSync();
    expect(await listStoredBatches(server, otherUser)).toHaveLength(1);
  });
});

describe('a lapse of Pro', () => {
  it('stops sync and keeps the journal', async ({ server, user, phone }) => {
    await refundPurchase(server, user.purchase);
    await addGame(phone, 'NLH');
    expect(await phone.syncJournal()).toBe('proRequired');
    expect(await listStoredBatches(server, user)).toEqual([]);
    expect(await listGames(phone)).toEqual(['NLH']);
  });

  it('uploads the changes made meanwhile once Pro returns', async ({
    server,
    user,
    phone,
    tablet,
  }) => {
    await refundPurchase(server, user.purchase);
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    await purchasePro(server, user);
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['NLH']);
  });
});

describe('account deletion', () => {
  it('removes the batches and keeps the journal', async ({ server, user, phone }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    await user.client.sendRequest(DELETE_ACCOUNT, {});
    expect(await phone.syncJournal()).toBe('signedOut');
    expect(await listStoredBatches(server, user)).toEqual([]);
    expect(await listGames(phone)).toEqual(['NLH']);
  });
});
