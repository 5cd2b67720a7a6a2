import { randomUUID } from 'node:crypto';
import { openStore, type Store, type StoreOptions } from '@poker-journal/storage/store';
import { TEST_NOW } from '../builders/sessionBuilders.ts';
import { openNodeSqlite } from './nodeSqlite.ts';

/** Opens a store over an in-memory database, with its clock fixed at TEST_NOW. */
export function createTestStore(overrides: Partial<StoreOptions> = {}): Promise<Store> {
  return openStore({
    deviceId: 'test',
    getNow: () => TEST_NOW,
    createId: randomUUID,
    ...overrides,
    connection: overrides.connection ?? openNodeSqlite(),
  });
}
