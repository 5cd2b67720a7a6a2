import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../../dev/server/databases.ts';

export interface TestDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

/** Creates an empty PostgreSQL database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `poker_journal_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  return { url: getDatabaseUrl(databaseName), dropDatabase: () => dropDatabase(databaseName) };
}
