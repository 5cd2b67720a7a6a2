import { expect, it } from 'vitest';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { serializeAllRecords } from './journalRecord.ts';
import { insertRecords } from './writer.ts';

it.each([0, 1000, 2001])(
  'serializeAllRecords includes each of %d records once',
  async (recordCount) => {
    const store = await createTestStore();
    const ids = Array.from({ length: recordCount }, (_, index) => `venue-${index}`);
    await store.runTransaction((writer) =>
      insertRecords(
        writer,
        'venues',
        ids.map((id) => ({ id, name: id })),
      ),
    );

    const records = JSON.parse(await serializeAllRecords(store));

    expect(records.map(({ id }) => id)).toEqual(ids);
  },
);
