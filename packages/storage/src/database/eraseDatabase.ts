import { sql } from 'kysely';
import type { Store } from '../store.ts';
import type { TableName } from './schema.ts';

/** Empties every table and leaves no deleted content in the database file or its write-ahead log. */
export async function eraseDatabase(store: Store): Promise<void> {
  // Overwrites the rows in the transaction itself, in case the app exits before the vacuum.
  await sql`pragma secure_delete = on`.execute(store.database);
  await store.runTransaction(async ({ database }) => {
    // The logical clock stays, so that this device never issues a version twice.
    const { rows } = await sql<{ name: TableName }>`
      select name from sqlite_schema
      where type = 'table' and name not like 'sqlite_%' and name != 'logical_clock'
    `.execute(database);
    for (const { name } of rows) await database.deleteFrom(name).execute();
  });
  // Free pages and the log still hold the values that earlier updates replaced.
  await sql`vacuum`.execute(store.database);
  await sql`pragma wal_checkpoint(truncate)`.execute(store.database);
}
