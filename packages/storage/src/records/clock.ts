import { sql, type Kysely } from 'kysely';
import type { Schema } from '../database/schema.ts';
import { getVersionTime, type Version } from './version.ts';

/** Returns max(now, last + 1), so logical time rises even when the device clock goes back. */
export async function advanceClock(database: Kysely<Schema>, now: number): Promise<number> {
  const { time } = await database
    .updateTable('logical_clock')
    .set({ time: sql`max(time + 1, ${now})` })
    .returning('time')
    .executeTakeFirstOrThrow();
  return time;
}

/** Makes every later local write win over version, which came from another device or a backup. */
export async function observeVersion(database: Kysely<Schema>, version: Version): Promise<void> {
  await database
    .updateTable('logical_clock')
    .set({ time: sql`max(time, ${getVersionTime(version)})` })
    .execute();
}
