import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables.ts';
import type { EntitlementTables } from '../entitlements/tables.ts';
import type { SyncTables } from '../sync/tables.ts';

/** Table name to row type. bigint columns are read as numbers. */
export interface Schema extends AccountTables, EntitlementTables, SyncTables {
  rate_limits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Schema>;
