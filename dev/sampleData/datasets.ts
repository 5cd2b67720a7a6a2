import { readLocalValue, saveLocalValue } from '@poker-journal/storage/localValues';
import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import type { Store } from '@poker-journal/storage/store';
import { sql } from 'kysely';
import { insertSampleHands } from './sampleHands.ts';
import { insertLiveSession, insertLongContent, insertTiltedSessions } from './scriptedSessions.ts';
import { insertSimulatedSessions } from './simulatedSessions.ts';

/** The values of the preview's `sample` parameter. Dates are relative to the store's clock. */
const DATASETS: Record<string, (store: Store) => Promise<unknown>> = {
  /** Only skips Welcome. */
  empty: () => Promise.resolve(),
  one: (store) => insertSimulatedSessions(store, { sessionCount: 1, dayCount: 1 }),
  year: async (store) => {
    await insertSimulatedSessions(store, { sessionCount: 140, dayCount: 364 });
    await insertSampleHands(store);
  },
  losing: (store) => insertSimulatedSessions(store, { sessionCount: 40, dayCount: 120, edge: -25 }),
  many: (store) => insertSimulatedSessions(store, { sessionCount: 3000, dayCount: 3650 }),
  live: insertLiveSession,
  long: insertLongContent,
  tilted: insertTiltedSessions,
  newerSchema: (store) => sql`pragma user_version = 999`.execute(store.database),
};

/** Does nothing to a journal that is past Welcome, so a reload adds no second copy. */
export async function insertSampleData(store: Store, datasetNames: string[]): Promise<void> {
  if ((await readLocalValue(store, DEFAULT_CURRENCY)) !== null) return;
  for (const name of datasetNames) {
    const insertDataset = DATASETS[name];
    if (!insertDataset) throw new Error(`sample (${name}) must be one of ${Object.keys(DATASETS)}`);
    await insertDataset(store);
  }
  await saveLocalValue(store, DEFAULT_CURRENCY, 'USD');
}
