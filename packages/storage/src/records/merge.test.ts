import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TEST_NOW } from '../../../../test/support/builders/sessionBuilders.ts';
import { listAllRecords } from '../../../../test/support/storage/journalRecords.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { mergeRecords } from './merge.ts';
import { countOutboxEntries } from './outbox.ts';
import { formatVersion } from './version.ts';
import { deleteRecord } from './writer.ts';

/** Each value is derived from its field's logical time, as one version has only one value. */
function buildNote({ id = 'note', atTime = 1, textTime = 1, deletedTime = 0 }) {
  return {
    table: 'quick_notes',
    id,
    versions: {
      deleted: formatVersion(deletedTime, 'other'),
      parent: formatVersion(0, 'other'),
      at: formatVersion(atTime, 'other'),
      text: formatVersion(textTime, 'other'),
    },
    values: { deleted: deletedTime % 2, session_id: 's', at: atTime, text: `Text ${textTime}` },
  };
}

function mergeIntoStore(store, ...records) {
  return store.runTransaction((writer) => mergeRecords(writer, records));
}

async function createMergedStore(...batches) {
  const store = await createTestStore();
  for (const records of batches) await mergeIntoStore(store, ...records);
  return store;
}

describe('mergeRecords', () => {
  it('keeps the highest version of each field', async () => {
    const store = await createMergedStore(
      [buildNote({ atTime: 5, textTime: 2 })],
      [buildNote({ atTime: 3, textTime: 7 })],
    );
    expect(await listAllRecords(store)).toEqual([buildNote({ atTime: 5, textTime: 7 })]);
  });

  it.each([
    { atTime: 5, textTime: 5, isChanged: false, hasNewerLocalField: false },
    { atTime: 6, textTime: 5, isChanged: true, hasNewerLocalField: false },
    { atTime: 4, textTime: 5, isChanged: false, hasNewerLocalField: true },
    { atTime: 4, textTime: 6, isChanged: true, hasNewerLocalField: true },
  ])('compares versions $atTime and $textTime with stored versions 5', async (row) => {
    const { atTime, textTime, ...expectedResult } = row;
    const store = await createMergedStore([buildNote({ atTime: 5, textTime: 5 })]);
    expect(await mergeIntoStore(store, buildNote({ atTime, textTime }))).toMatchObject([
      expectedResult,
    ]);
  });

  it('ignores a __proto__ key, which joi does not report', async () => {
    const note = buildNote({});
    const values = { ...note.values, ...JSON.parse('{"__proto__": 1}') };
    expect(await listAllRecords(await createMergedStore([{ ...note, values }]))).toEqual([note]);
  });

  it('leaves the outbox empty', async () => {
    expect(await countOutboxEntries(await createMergedStore([buildNote({})]))).toBe(0);
  });

  it('lets a later local write win over a version from the future', async () => {
    const futureNote = buildNote({ deletedTime: TEST_NOW + 3_600_000 });
    const store = await createMergedStore([futureNote]);
    await store.runTransaction((writer) => deleteRecord(writer, 'quick_notes', 'note'));
    await mergeIntoStore(store, futureNote);
    expect(await listAllRecords(store)).toMatchObject([{ values: { deleted: 1 } }]);
  });

  it('gives the same journal for any order, grouping and repetition', async () => {
    const time = fc.nat(9);
    const note = fc
      .record({ id: fc.constantFrom('a', 'b'), atTime: time, textTime: time, deletedTime: time })
      .map(buildNote);
    const property = fc.asyncProperty(fc.array(note), async (notes) => {
      const singleBatchStore = await createMergedStore(notes);
      const repeatedBatches = [...notes.toReversed(), ...notes].map((record) => [record]);
      const repeatedStore = await createMergedStore(...repeatedBatches);
      expect(new Set(await listAllRecords(repeatedStore))).toEqual(
        new Set(await listAllRecords(singleBatchStore)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
