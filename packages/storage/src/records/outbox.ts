import { sql } from 'kysely';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Reader } from '../store.ts';
import { JOURNAL_TABLE_NAMES } from './fields.ts';
import {
  groupByTable,
  readRecordsById,
  type JournalRecord,
  type RecordKey,
} from './journalRecord.ts';
import { getMaxVersion, type Version } from './version.ts';
import type { Writer } from './writer.ts';

export interface OutboxPage {
  records: JournalRecord[];
  /** Any later change to one of the records marks it with a higher version. */
  maxVersion: Version;
}

/** Marks records for upload. The outbox keeps one row for each record. */
export async function addToOutbox(
  { database, version }: Writer,
  recordKeys: readonly RecordKey[],
): Promise<void> {
  for (const chunk of splitIntoChunks(recordKeys)) {
    await database
      .insertInto('outbox')
      .values(chunk.map(({ table, id }) => ({ table_name: table, record_id: id, version })))
      .onConflict((conflict) => conflict.doUpdateSet({ version }))
      .execute();
  }
}

/** Sessions go last, so that no device shows one before the rebuys that determine its profit. */
export async function addAllRecordsToOutbox({ database, version }: Writer): Promise<void> {
  const tables = JOURNAL_TABLE_NAMES.filter((table) => table !== 'sessions');
  await database.deleteFrom('outbox').execute();
  for (const table of [...tables, 'sessions']) {
    await database
      .insertInto('outbox')
      .columns(['table_name', 'record_id', 'version'])
      .expression(sql`select ${table}, id, ${version} from ${sql.table(table)} order by rowid`)
      .execute();
  }
}

/** Removes the entries of recordKeys, except those marked again after maxVersion. */
export async function removeFromOutbox(
  { database }: Writer,
  recordKeys: readonly RecordKey[],
  maxVersion: Version,
): Promise<void> {
  for (const [table, tableKeys] of groupByTable(recordKeys)) {
    for (const recordIds of splitIntoChunks(tableKeys.map(({ id }) => id))) {
      await database
        .deleteFrom('outbox')
        .where('table_name', '=', table)
        .where('record_id', 'in', recordIds)
        .where('version', '<=', maxVersion)
        .execute();
    }
  }
}

/** Returns the records of the pageSize oldest entries. */
export async function readOutboxPage(reader: Reader, pageSize: number): Promise<OutboxPage> {
  // The entries are read first, so that no record is older than its entry.
  const entries = await reader.database
    .selectFrom('outbox')
    .select(['table_name as table', 'record_id as id', 'version'])
    .orderBy(sql`rowid`)
    .limit(pageSize)
    .execute();
  const records: JournalRecord[] = [];
  for (const [table, tableEntries] of groupByTable(entries)) {
    const recordIds = tableEntries.map(({ id }) => id);
    const recordsById = await readRecordsById(reader, table, recordIds);
    records.push(...recordIds.flatMap((id) => recordsById.get(id) ?? []));
  }
  return { records, maxVersion: getMaxVersion(entries.map(({ version }) => version)) };
}

export async function countOutboxEntries({ database }: Reader): Promise<number> {
  const { entry_count } = await database
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('entry_count'))
    .executeTakeFirstOrThrow();
  return entry_count;
}
