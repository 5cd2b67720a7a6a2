import { openDatabase, type DatabaseConnection } from '@poker-journal/server/database/connection';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/poker_journal_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL or its default, pointed at databaseName if one is given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseName: string): Promise<void> {
  return runMaintenanceStatement(`create database ${pg.escapeIdentifier(databaseName)}`);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenanceStatement(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** Opens and migrates the database at DATABASE_URL, and creates it first if it does not exist. */
export async function openOrCreateDatabase(): Promise<DatabaseConnection> {
  const databaseUrl = getDatabaseUrl();
  try {
    return await openDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    return openDatabase(databaseUrl);
  }
}
