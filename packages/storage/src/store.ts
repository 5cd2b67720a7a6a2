import { Kysely, sql } from 'kysely';
import { createChangeTrackingPlugin } from './database/changeTracking.ts';
import { createSqliteDialect, type SqliteConnection } from './database/dialect.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { Schema } from './database/schema.ts';
import { advanceClock } from './records/clock.ts';
import { formatVersion } from './records/version.ts';
import type { Writer } from './records/writer.ts';

/** An upper bound. With SQLite's 2 MB, each read of a large journal evicts its own pages. */
const PAGE_CACHE_KIB = 16 * 1024;

/** A Store, or the Writer of an open transaction. */
export interface Reader {
  database: Kysely<Schema>;
}

export type ChangeListener = (changedTables: ReadonlySet<string>) => void;

export interface StoreOptions {
  connection: SqliteConnection;
  deviceId: string;
  getNow: () => number;
  /** Returns a random UUID. */
  createId: () => string;
}

export interface Store extends Reader, Omit<StoreOptions, 'connection'> {
  /**
   * Runs operation in one transaction, then notifies the listeners. Inside operation, read through
   * the writer: the store's own database waits for the transaction to end.
   */
  runTransaction: <Result>(operation: (writer: Writer) => Promise<Result>) => Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
  closeStore: () => Promise<void>;
}

/** Migrates the database and returns its store. On failure it closes the file unchanged. */
export async function openStore(options: StoreOptions): Promise<Store> {
  const { connection, deviceId, getNow, createId } = options;
  const database = new Kysely<Schema>({ dialect: createSqliteDialect(connection) });
  try {
    // A negative cache_size is in KiB instead of pages.
    await sql`pragma cache_size = ${sql.lit(-PAGE_CACHE_KIB)}`.execute(database);
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }

  const listeners = new Set<ChangeListener>();
  return {
    database,
    deviceId,
    getNow,
    createId,
    async runTransaction(operation) {
      const changedTables = new Set<string>();
      const result = await database
        .withPlugin(createChangeTrackingPlugin(changedTables))
        .transaction()
        .execute(async (transaction) => {
          const now = getNow();
          const version = formatVersion(await advanceClock(transaction, now), deviceId);
          return operation({ database: transaction, version, now, createId });
        });
      for (const listener of listeners) listener(changedTables);
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    closeStore: () => database.destroy(),
  };
}
