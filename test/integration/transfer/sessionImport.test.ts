import { countOutboxEntries } from '@poker-journal/storage/records/outbox';
import { mergeRecords } from '@poker-journal/storage/records/merge';
import { isJournalRecord } from '@poker-journal/storage/records/recordValidation';
import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import { updateSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { listVenues, renameVenue } from '@poker-journal/storage/sessions/venues';
import { importSessions } from '@poker-journal/storage/transfer/sessionImport';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { parseCompleteCsv } from '../../support/builders/inputFiles.ts';
import { TEST_NOW } from '../../support/builders/sessionBuilders.ts';
import { listAllRecords } from '../../support/storage/journalRecords.ts';
import { createTestStore } from '../../support/storage/testStore.ts';

const HEADER = 'Date,Venue,Buy-in,Rebuy amount,Cash-out,Tags';
const ROW = '2026-03-14,Pier 9,200,100,450,Tilted; Vegas trip';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

async function parseRows(rows) {
  return (await parseCompleteCsv([HEADER, ...rows].join('\n'))).sessions;
}

async function importRows(rows, onProgress) {
  return importSessions(store, await parseRows(rows), onProgress);
}

describe('importSessions', () => {
  it('stores a row as a session with its rebuy and tags', async () => {
    await importRows([ROW]);
    const [{ id }] = await listSessions(store);
    expect(await getSession(store, id)).toMatchObject({
      source: 'import',
      venue: { name: 'Pier 9' },
      profit: 15_000,
      rebuys: [{ amount: 10_000 }],
      tagEvents: [{ at: null }],
      notes: 'Tags: Vegas trip',
    });
  });

  it('adds the venue, session, rebuy and tag to the outbox', async () => {
    await importRows([ROW]);
    expect(await countOutboxEntries(store)).toBe(4);
  });

  it('creates one venue for two spellings', async () => {
    await importRows([ROW, ROW.replace('Pier 9', 'PIER 9 ')]);
    expect(await listVenues(store)).toMatchObject([{ name: 'Pier 9', sessionCount: 2 }]);
  });

  it('keeps two equal rows of one file', async () => {
    expect(await importRows([ROW, ROW])).toBe(2);
  });

  it('adds nothing for the same file again', async () => {
    await importRows([ROW, ROW]);
    expect(await importRows([ROW, ROW])).toBe(0);
  });

  it('adds only the rows that a file has gained', async () => {
    await importRows([ROW]);
    expect(await importRows([ROW, ROW, ROW.replace('Pier 9', 'Oak')])).toBe(2);
  });

  it.each([
    ['edited', (id) => updateSession(store, id, { cashOut: 0, venueName: 'Oak' })],
    ['deleted', (id) => deleteSession(store, id)],
  ])('recognizes a row whose session was %s', async (_name, changeSession) => {
    await importRows([ROW]);
    await changeSession((await listSessions(store))[0].id);
    expect(await importRows([ROW])).toBe(0);
  });

  it('adds a new row to its venue after the venue is renamed', async () => {
    await importRows([ROW]);
    await renameVenue(store, (await listVenues(store))[0].id, 'Pier Nine');
    await importRows([ROW, ROW]);
    expect(await listVenues(store)).toMatchObject([{ name: 'Pier Nine', sessionCount: 2 }]);
  });

  it('reports progress after each chunk', async () => {
    const fractions = [];
    await importRows(Array(1000).fill(ROW), (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0.5, 1]);
  });

  it('stores nothing if it fails after the first chunk', async () => {
    function throwError() {
      throw new Error('disk is full');
    }
    await expect(importRows(Array(501).fill(ROW), throwError)).rejects.toThrow('disk is full');
    expect(await listAllRecords(store)).toEqual([]);
  });

  it('writes only records that sync accepts, whatever the cells hold', async () => {
    const numberCell = fc.constantFrom(
      '',
      '0',
      '2',
      '-5',
      '0.004',
      '75.5',
      '9999999999',
      '1e99',
      'x',
    );
    const timeCell = fc.constantFrom(
      '',
      '0:00',
      '24:00',
      '7pm',
      '1970-01-01 0:00+14:00',
      '0.33333',
    );
    const row = fc.tuple(timeCell, timeCell, ...Array(10).fill(numberCell));
    const samples = await fc.sample(row, { seed: 9, numRuns: 2000 });
    const rows = samples.map((cells) => `2026-03-14,${cells}`);
    const header =
      'Date,Start,End,Hours,Break,SB,BB,Buy-in,Rebuy count,Rebuy total,Total buy-in,Cash-out,Profit';
    const addedCount = await importSessions(
      store,
      (await parseCompleteCsv([header, ...rows].join('\n'))).sessions,
    );
    expect(addedCount).toBeGreaterThan(100);
    expect((await listAllRecords(store)).filter((record) => !isJournalRecord(record))).toEqual([]);
  });
});

describe('a later import of the same file on another device', async () => {
  async function mergeLaterImport(rows) {
    const tablet = await createTestStore({ deviceId: 'tablet', getNow: () => TEST_NOW + 60_000 });
    await importSessions(tablet, await parseRows(rows));
    const records = await listAllRecords(tablet);
    await store.runTransaction((writer) => mergeRecords(writer, records));
  }

  it('duplicates no session, rebuy, tag or venue', async () => {
    await importRows([ROW, ROW]);
    await mergeLaterImport([ROW, ROW]);
    expect(await listAllRecords(store)).toHaveLength(7);
  });

  it('keeps an edit', async () => {
    await importRows([ROW]);
    await updateSession(store, (await listSessions(store))[0].id, { cashOut: 0 });
    await mergeLaterImport([ROW]);
    expect(await listSessions(store)).toMatchObject([{ profit: -30_000 }]);
  });

  it('keeps a session deleted', async () => {
    await importRows([ROW]);
    await deleteSession(store, (await listSessions(store))[0].id);
    await mergeLaterImport([ROW]);
    expect(await listSessions(store)).toEqual([]);
  });
});
