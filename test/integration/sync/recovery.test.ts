import { describe, expect } from 'vitest';
import { listStoredBatches, restoreOlderBackup } from '../../support/sync/serverVaults.ts';
import { syncDevices } from '../../support/sync/syncDevice.ts';
import { addGame, it, listGames } from './fixtures.ts';

const FORMAT_BYTE_INDEX = 0;
const CIPHERTEXT_BYTE_INDEX = 20;

/** Uploads each game in a batch of its own. */
async function uploadGames(device, ...games) {
  for (const game of games) {
    await addGame(device, game);
    await device.syncJournal();
  }
}

/** Increments one byte of the user's first batch, and returns its original blob. */
async function alterFirstBatch(server, user, byteIndex) {
  const [{ batch_id, blob }] = await listStoredBatches(server, user);
  await server.database
    .updateTable('sync_batches')
    .set({ blob: Buffer.from(blob.with(byteIndex, blob[byteIndex] + 1)) })
    .where('batch_id', '=', batch_id)
    .execute();
  return blob.toString('base64');
}

function dropVault(server, user) {
  return server.database.deleteFrom('sync_vaults').where('user_id', '=', user.userId).execute();
}

describe('data loss on the server', () => {
  it('uploads the journal again to an empty server', async ({ server, user, phone, newDevice }) => {
    await uploadGames(phone, 'NLH', 'PLO');
    await dropVault(server, user);
    await phone.syncJournal();
    await newDevice.enableSync();
    expect(await listGames(newDevice)).toEqual(['NLH', 'PLO']);
  });

  it('recreates the vault with a passphrase changed on another device', async ({
    server,
    user,
    phone,
    tablet,
    newDevice,
  }) => {
    const input = { passphrase: 'a different passphrase' };
    await tablet.manager.changePassphrase(input);
    await syncDevices(tablet, phone);
    await dropVault(server, user);
    await phone.syncJournal();
    expect(await newDevice.manager.unlockVault(input)).toBe('linked');
  });

  it('uploads what an older backup lacks', async ({ server, user, phone, newDevice }) => {
    await uploadGames(phone, 'NLH', 'PLO');
    await restoreOlderBackup(server, user, 1);
    await phone.syncJournal();
    await newDevice.enableSync();
    expect(await listGames(newDevice)).toEqual(['NLH', 'PLO']);
  });

  it('detects an older backup after another device has added batches', async ({
    server,
    user,
    phone,
    tablet,
  }) => {
    await uploadGames(phone, 'NLH');
    await restoreOlderBackup(server, user, 0);
    await uploadGames(tablet, 'PLO', 'Stud');
    await syncDevices(phone, tablet);
    expect(await listGames(tablet)).toEqual(['NLH', 'PLO', 'Stud']);
  });
});

describe('an unreadable batch', () => {
  it.for([
    ['corruptBatch', CIPHERTEXT_BYTE_INDEX],
    ['updateRequired', FORMAT_BYTE_INDEX],
  ])(
    'is reported as %s while later batches apply',
    async ([expectedState, byteIndex], { server, user, phone, tablet }) => {
      await uploadGames(phone, 'NLH', 'PLO');
      await alterFirstBatch(server, user, byteIndex);
      expect(await tablet.syncJournal()).toBe(expectedState);
      expect(await listGames(tablet)).toEqual(['PLO']);
    },
  );

  it('stays quarantined after a launch that cannot read it', async ({
    server,
    user,
    phone,
    tablet,
  }) => {
    await uploadGames(phone, 'NLH');
    await alterFirstBatch(server, user, FORMAT_BYTE_INDEX);
    await tablet.syncJournal();
    await tablet.launchApp();
    expect(await tablet.syncJournal()).toBe('updateRequired');
  });

  it('is applied by the first launch that can read it', async ({ server, user, phone, tablet }) => {
    await uploadGames(phone, 'NLH');
    const readableBlob = await alterFirstBatch(server, user, FORMAT_BYTE_INDEX);
    await tablet.syncJournal();

    // Only one format exists, so the test downgrades the blob instead of upgrading the app.
    await tablet.store.database
      .updateTable('quarantined_batches')
      .set({ blob: readableBlob })
      .execute();
    await tablet.launchApp();

    expect(await listGames(tablet)).toEqual(['NLH']);
    expect(await tablet.syncJournal()).toBe('synced');
  });
});
