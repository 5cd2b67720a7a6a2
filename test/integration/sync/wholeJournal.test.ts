import { JOURNAL_TABLE_NAMES } from '@poker-journal/storage/records/fields';
import { describe, expect } from 'vitest';
import { fillJournal, PRIVATE_TEXT } from '../../support/storage/fullJournal.ts';
import { listAllRecords } from '../../support/storage/journalRecords.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { syncDevices } from '../../support/sync/syncDevice.ts';
import { TEST_PASSPHRASE } from '../../support/sync/testSyncCrypto.ts';
import { it } from './fixtures.ts';

describe('a journal with every kind of record', () => {
  it('arrives unchanged on another device', async ({ phone, tablet }) => {
    await fillJournal(phone.store);
    await syncDevices(phone, tablet);
    const records = await listAllRecords(tablet.store);
    expect(records).toEqual(await listAllRecords(phone.store));
    expect(new Set(records.map(({ table }) => table))).toEqual(new Set(JOURNAL_TABLE_NAMES));
  });

  it('is sent and stored without plaintext, passphrase or data key', async ({
    server,
    user,
    newDevice,
  }) => {
    const sessionId = await fillJournal(newDevice.store);
    const requestBodies = [];
    newDevice.fetch = async (request) => {
      requestBodies.push(Buffer.from(await request.clone().text()));
      return fetch(request);
    };
    await newDevice.enableSync();

    const blobs = (await listStoredBatches(server, user)).map(({ blob }) => blob);
    const serverBytes = Buffer.concat([...requestBodies, ...blobs]);
    const { dataKey } = JSON.parse(await newDevice.secureStorage.getItem('sync_data_key'));
    const secrets = [PRIVATE_TEXT, 'River Club', 'buy_in', sessionId, TEST_PASSPHRASE, dataKey];
    expect(blobs).toHaveLength(1);
    expect(secrets.filter((secret) => serverBytes.includes(secret))).toEqual([]);
  });
});
