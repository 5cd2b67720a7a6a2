import { JOURNAL_TABLE_NAMES } from '@poker-journal/storage/records/fields';
import { listAllRecords } from '@poker-journal/storage/records/journalRecord';
import { insertRecord } from '@poker-journal/storage/records/writer';
import { pauseSession } from '@poker-journal/storage/sessions/breaks';
import {
  saveQuickNote,
  saveRebuy,
  saveStackUpdate,
  saveTagEvent,
} from '@poker-journal/storage/sessions/entries';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { describe, expect } from 'vitest';
import { CANNED_EXTRACTION } from '../../../dev/fakes/fakeVoiceExtractor.ts';
import { buildMetrics } from '../../support/analysisBuilders.ts';
import { buildCalculation } from '../../support/calculationBuilders.ts';
import { addHand, buildPlay } from '../../support/handBuilders.ts';
import { listStoredBatches } from '../../support/serverVaults.ts';
import { buildLiveSession } from '../../support/sessionBuilders.ts';
import { syncDevices } from '../../support/syncDevice.ts';
import { TEST_PASSPHRASE } from '../../support/testSyncCrypto.ts';
import { it } from './fixtures.ts';

const PRIVATE_TEXT = 'Seat 4 never bluffs 河牌';

/** Adds a record to every journal table, and returns the ID of their session. */
async function fillJournal(store) {
  const sessionId = await startSession(store, buildLiveSession({ notes: ` ${PRIVATE_TEXT}\n` }));
  await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: 25_000 });
  await saveStackUpdate(store, { sessionId, stack: 61_000 });
  await saveQuickNote(store, { sessionId, text: PRIVATE_TEXT });
  await saveTagEvent(store, { sessionId, tagId: 1 });
  await pauseSession(store, sessionId);
  const handId = await addHand(store, sessionId);
  await store.write(async (writer) => {
    const parent = { session_id: sessionId, created_at: writer.now };
    await insertRecord(writer, 'calculations', {
      ...parent,
      calculation_json: JSON.stringify(buildCalculation()),
      currency: 'USD',
    });
    await insertRecord(writer, 'voice_reviews', {
      ...parent,
      transcript: PRIVATE_TEXT,
      extracted_json: JSON.stringify(CANNED_EXTRACTION),
    });
    await insertRecord(writer, 'analyses', {
      hand_id: handId,
      created_at: writer.now,
      hand_version: writer.version,
      perspective: 'math',
      length: 'brief',
      analysis_json: JSON.stringify({
        snapshot: { hand: buildPlay(), currency: 'USD', metrics: buildMetrics(buildPlay()) },
        response: {
          streets: { flop: PRIVATE_TEXT },
          decisions: [],
          suggestedScore: 3,
          engine: 'range',
        },
      }),
    });
  });
  return sessionId;
}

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
