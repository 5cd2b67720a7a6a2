import { CREATE_VAULT } from '@poker-journal/api/sync';
import { describe, expect, vi } from 'vitest';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { createSyncDevice, interceptPath, syncDevices } from '../../support/sync/syncDevice.ts';
import { TEST_PASSPHRASE } from '../../support/sync/testSyncCrypto.ts';
import { addGame, it, listGames } from './fixtures.ts';

const OLD_INPUT = { passphrase: TEST_PASSPHRASE };
const NEW_INPUT = { passphrase: 'a different passphrase' };

describe('turning sync on', () => {
  it('merges the journals that two devices already have', async ({ phone, newDevice }) => {
    await addGame(phone, 'NLH');
    await addGame(newDevice, 'PLO');
    await newDevice.enableSync();
    await syncDevices(phone, newDevice);
    expect(await listGames(phone)).toEqual(['NLH', 'PLO']);
    expect(await listGames(newDevice)).toEqual(['NLH', 'PLO']);
  });

  it('keeps the first data key if two devices create one at once', async ({
    server,
    user,
    newDevice,
  }) => {
    const firstDevice = await createSyncDevice(server, user, 'first');
    await addGame(firstDevice, 'NLH');
    newDevice.fetch = interceptPath(CREATE_VAULT.path, async (request) => {
      if (request.method === CREATE_VAULT.method) await firstDevice.enableSync();
      return fetch(request);
    });

    expect(await newDevice.manager.createVault(NEW_INPUT)).toBe('vaultChanged');

    await newDevice.enableSync(TEST_PASSPHRASE);
    expect(await listGames(newDevice)).toEqual(['NLH']);
  });

  it('refuses a short passphrase', async ({ newDevice }) => {
    await expect(newDevice.manager.createVault({ passphrase: 'short' })).rejects.toMatchObject({
      userMessage: 'Use at least 12 characters.',
    });
  });

  it('writes nothing for a wrong passphrase', async ({ server, user, phone, newDevice }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    await addGame(newDevice, 'PLO');
    const onWrite = vi.fn();
    newDevice.store.subscribeToChanges(onWrite);
    newDevice.secureStorage.setItem = onWrite;

    expect(await newDevice.manager.unlockVault(NEW_INPUT)).toBe('wrongPassphrase');

    expect(await newDevice.syncJournal()).toBe('off');
    expect(onWrite).not.toHaveBeenCalled();
    expect(await listStoredBatches(server, user)).toHaveLength(1);
  });

  it('uploads the changes made while it was off, without a passphrase', async ({
    phone,
    tablet,
  }) => {
    await phone.manager.setEnabled(false);
    await addGame(phone, 'NLH');
    expect(await phone.syncJournal()).toBe('off');
    await phone.manager.setEnabled(true);
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['NLH']);
  });
});

describe('a device without its data key', () => {
  it('is locked and pushes nothing', async ({ server, user, phone }) => {
    phone.secureStorage = createFakeSecureStorage();
    await addGame(phone, 'NLH');
    expect(await phone.syncJournal()).toBe('locked');
    expect(await listStoredBatches(server, user)).toEqual([]);
  });

  it('uploads its changes once unlocked', async ({ phone, tablet }) => {
    phone.secureStorage = createFakeSecureStorage();
    await addGame(phone, 'NLH');
    await phone.manager.unlockVault(OLD_INPUT);
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['NLH']);
  });
});

describe('changing the passphrase', () => {
  it('makes only the new passphrase unlock a device', async ({ phone, newDevice }) => {
    await phone.manager.changePassphrase(NEW_INPUT);
    expect(await newDevice.manager.unlockVault(OLD_INPUT)).toBe('wrongPassphrase');
    expect(await newDevice.manager.unlockVault(NEW_INPUT)).toBe('linked');
  });

  it('keeps other linked devices syncing', async ({ phone, tablet }) => {
    await phone.manager.changePassphrase(NEW_INPUT);
    await addGame(phone, 'NLH');
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['NLH']);
  });
});

describe('resetting cloud data', () => {
  it('lets a locked device upload its journal under a new passphrase', async ({
    phone,
    newDevice,
  }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal();
    phone.secureStorage = createFakeSecureStorage();

    await phone.manager.resetCloudData();
    await phone.enableSync(NEW_INPUT.passphrase);

    await newDevice.enableSync(NEW_INPUT.passphrase);
    expect(await listGames(newDevice)).toEqual(['NLH']);
  });

  it('stops a device on the old generation and keeps its journal', async ({ phone, tablet }) => {
    await addGame(tablet, 'PLO');
    await phone.manager.resetCloudData();
    expect(await tablet.syncJournal()).toBe('cloudReset');
    expect(await listGames(tablet)).toEqual(['PLO']);
  });

  it('is reported to a locked device instead of the lock', async ({ phone, tablet }) => {
    tablet.secureStorage = createFakeSecureStorage();
    await phone.manager.resetCloudData();
    expect(await tablet.syncJournal()).toBe('cloudReset');
  });

  it('lets a device on the old generation upload its copy', async ({ phone, tablet }) => {
    await addGame(tablet, 'PLO');
    await phone.manager.resetCloudData();
    await phone.enableSync(NEW_INPUT.passphrase);

    await tablet.manager.unlinkVault();
    await tablet.enableSync(NEW_INPUT.passphrase);

    await phone.syncJournal();
    expect(await listGames(phone)).toEqual(['PLO']);
  });

  it('lets a device on the old generation erase its copy alone', async ({ phone, tablet }) => {
    await addGame(tablet, 'PLO');
    await phone.manager.resetCloudData();
    await phone.enableSync(NEW_INPUT.passphrase);

    await tablet.manager.eraseLocalData();

    expect(await tablet.syncJournal()).toBe('off');
    expect(await listGames(tablet)).toEqual([]);
    expect(await phone.syncJournal()).toBe('synced');
  });
});
