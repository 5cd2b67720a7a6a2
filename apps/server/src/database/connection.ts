import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { migrateDatabase } from './migrate.ts';
import type { Database, Schema } from './schema.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;

export interface DatabaseConnection {
  database: Database;
  /** The pool under database, for libraries that issue their own SQL. */
  pool: pg.Pool;
  closeConnection: () => Promise<void>;
}

/** Connects to databaseUrl and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  // Every bigint here is a timestamp, a count or a byte size, far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    types,
  });
  // An unhandled 'error' event ends the process. The pool replaces a lost connection, and a query
  // that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const database = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { database, pool, closeConnection: () => pool.end() };
}
