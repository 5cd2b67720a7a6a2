import { openDatabase } from '@poker-journal/mobile/device/database.ts';
import { createId } from '@poker-journal/mobile/device/random.ts';
import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import { openStore } from '@poker-journal/storage/store';
import { insertSampleData } from '../sampleData/datasets.ts';

/** Opens the app's real database, and fills a new one with the named sample datasets. */
export async function openPreviewDatabase(datasetNames: string[]): Promise<SqliteConnection> {
  const connection = await openDatabase();
  if (datasetNames.length > 0) {
    const store = await openStore({ connection, deviceId: 'sample', getNow: Date.now, createId });
    await insertSampleData(store, datasetNames);
  }
  return connection;
}
