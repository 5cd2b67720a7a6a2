import type { Kysely } from 'kysely';

/** Table name to row type. bigint columns are read as numbers. */
export interface Schema {
  rate_limits: { key: string; points: number; expire: number | null };
}

export type Database = Kysely<Schema>;
