import { sql, type Kysely } from 'kysely';
import { MIGRATIONS } from './migrations.ts';
import type { Schema } from './schema.ts';

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`user_version (${schemaVersion}) is above the supported version (${supportedVersion})`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies the pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(
  database: Kysely<Schema>,
  migrations = MIGRATIONS,
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const schemaVersion = rows[0]?.user_version ?? 0;
  if (schemaVersion > migrations.length)
    throw new NewerSchemaError(schemaVersion, migrations.length);
  if (schemaVersion === migrations.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
