import { CURRENCIES } from '@poker-journal/journal/currency';
import { parseCsvTable } from '@poker-journal/journal/csv/csvTable';
import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { DAY_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { toLocalDate } from '@poker-journal/journal/time/localTime';
import { deleteSession } from '@poker-journal/storage/sessions/deletedSessions';
import { saveRebuy, saveTagEvent } from '@poker-journal/storage/sessions/entries';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import { insertSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { createBackup, readBackup } from '@poker-journal/storage/transfer/backup';
import { restoreBackup } from '@poker-journal/storage/transfer/restore';
import { exportSessions } from '@poker-journal/storage/transfer/sessionExport';
import { importSessions } from '@poker-journal/storage/transfer/sessionImport';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createInputFile, parseCompleteCsv } from '../../support/builders/inputFiles.ts';
import { TEST_NOW } from '../../support/builders/sessionBuilders.ts';
import { fillJournal } from '../../support/storage/fullJournal.ts';
import { listAllRecords } from '../../support/storage/journalRecords.ts';
import { createTestStore } from '../../support/storage/testStore.ts';

const TEXT_PARTS = [
  ...'=+-@\'",; \t\n\r',
  'SUM(A1)',
  'Total',
  'n/a',
  '1/2',
  'Bonus',
  'MTT',
  '台北',
  '🂡',
];
const text = fc.string({ unit: fc.constantFrom(...TEXT_PARTS), maxLength: 5 });
const amount = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 10 ** 9 }));
const minutes = fc.integer({ min: 60, max: 1800 });
const startedAt = fc.nat(10 ** 8).map((seconds) => TEST_NOW - 2 * DAY_MS - seconds * 1000);

const times = fc.oneof(
  fc.tuple(startedAt, minutes, fc.nat(59)).map(([start, elapsedMinutes, breakMinutes]) => ({
    startedAt: start,
    hasStartTime: true,
    endedAt: start + elapsedMinutes * MINUTE_MS,
    breakMinutes,
  })),
  fc.record({ startedAt, hasStartTime: fc.boolean(), statedMinutes: fc.option(minutes) }),
);
const result = fc.oneof(
  fc.record({ buyIn: amount, cashOut: fc.nat(10 ** 9), importedProfit: fc.constant(null) }),
  fc.record({ buyIn: fc.option(amount), cashOut: fc.option(amount), importedProfit: fc.integer() }),
);
const details = fc.record({
  venueName: text,
  game: fc.oneof(fc.constantFrom('NLH', 'Tournament'), text),
  notes: text.filter((notes) => notes === '' || notes.trim() !== ''),
  currency: fc.constantFrom(...CURRENCIES),
  utcOffsetMinutes: fc.constantFrom(-480, -210, 0, 345, 480),
});
const blinds = fc.oneof(
  amount.map((smallBlind) => ({ smallBlind, bigBlind: 2 * smallBlind })),
  fc.option(amount).map((bigBlind) => ({ smallBlind: null, bigBlind })),
);
const DEFAULT_VALUES = { status: 'ended', endedAt: null, statedMinutes: null, breakMinutes: 0 };
const journal = fc.array(
  fc.record({
    input: fc
      .tuple(times, result, details, blinds)
      .map((parts) => Object.assign({}, DEFAULT_VALUES, ...parts)),
    rebuyAmounts: fc.array(amount, { maxLength: 3 }),
    tagIds: fc.subarray([1, 2, 3]),
  }),
  { minLength: 1, maxLength: 4 },
);

/** Runs checkStore on stores that hold random journals. */
function assertForJournals(numRuns, checkStore) {
  const property = fc.asyncProperty(journal, async (sessions) => {
    const store = await createTestStore();
    for (const { input, rebuyAmounts, tagIds } of sessions) {
      const sessionId = await store.runTransaction((writer) =>
        insertSession(writer, input, 'import'),
      );
      for (const amount of rebuyAmounts)
        await saveRebuy(store, { sessionId, amount, stackAfter: null });
      for (const tagId of tagIds) await saveTagEvent(store, { sessionId, tagId });
    }
    await checkStore(store);
  });
  return fc.assert(property, { seed: 9, numRuns });
}

async function listSessionValues(store) {
  const sessionValues = [];
  for (const summary of await listSessions(store)) {
    const { id, venue, rebuys, tagEvents, startedAt, ...values } = await getSession(
      store,
      summary.id,
    );
    const start = values.hasStartTime ? startedAt : toLocalDate(getLocalStartTime(summary));
    const tagIds = tagEvents.map(({ tagId }) => tagId);
    sessionValues.push(JSON.stringify({ ...values, start, venueName: venue?.name, tagIds }));
  }
  return sessionValues.sort();
}

async function importExport(sourceStore, targetStore) {
  const file = await exportSessions(sourceStore);
  return importSessions(targetStore, (await parseCompleteCsv(file.text)).sessions);
}

describe('a CSV export', () => {
  it('reproduces every session’s figures and text in an empty journal', () =>
    assertForJournals(100, async (store) => {
      const emptyStore = await createTestStore();
      await importExport(store, emptyStore);
      expect(await listSessionValues(emptyStore)).toEqual(await listSessionValues(store));
    }));

  it('adds nothing to the journal that it came from', () =>
    assertForJournals(30, async (store) => {
      expect(await importExport(store, store)).toBe(0);
    }));

  it('has no cell that a spreadsheet would evaluate', () =>
    assertForJournals(30, async (store) => {
      const { rows } = parseCsvTable((await exportSessions(store)).text);
      const textCells = rows
        .flatMap(({ cells }) => cells)
        .filter((cell) => Number.isNaN(Number(cell)));
      expect(textCells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }));
});

describe('a backup', () => {
  it('reproduces every record and field version in an empty journal', () =>
    assertForJournals(20, async (store) => {
      await deleteSession(store, (await listSessions(store))[0].id);
      await fillJournal(store);
      const emptyStore = await createTestStore();
      const file = createInputFile((await createBackup(store)).text);
      await restoreBackup(emptyStore, await readBackup(file));
      expect(await listAllRecords(emptyStore)).toEqual(await listAllRecords(store));
    }));
});
