import { sql, type RawBuilder } from 'kysely';
import type { JournalTableName, RecordColumns } from '../database/schema.ts';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Reader } from '../store.ts';
import { getFieldColumns, JOURNAL_TABLE_NAMES } from './fields.ts';
import { parseFieldVersions, type FieldVersions } from './version.ts';

export type ColumnValues = Record<string, unknown>;

export interface RecordKey {
  table: JournalTableName;
  id: string;
}

/** A whole row of a journal table, as sync batches and backups carry it. */
export interface JournalRecord extends RecordKey {
  /** By field name. */
  versions: FieldVersions;
  /** By column name, `deleted` included. */
  values: ColumnValues;
}

/** Returns the items of each table that has any, in their original order. */
export function groupByTable<Item extends RecordKey>(
  items: readonly Item[],
): Map<JournalTableName, Item[]> {
  const itemsByTable = new Map<JournalTableName, Item[]>();
  for (const item of items) {
    const tableItems = itemsByTable.get(item.table) ?? [];
    tableItems.push(item);
    itemsByTable.set(item.table, tableItems);
  }
  return itemsByTable;
}

function toJournalRecord(table: JournalTableName, row: RecordColumns): JournalRecord {
  const { id, updated_at, ...values } = row;
  return { table, id, versions: parseFieldVersions(updated_at), values };
}

/** Returns the stored records among recordIds, tombstones included, by ID. */
export async function readRecordsById(
  { database }: Reader,
  table: JournalTableName,
  recordIds: readonly string[],
): Promise<Map<string, JournalRecord>> {
  const recordsById = new Map<string, JournalRecord>();
  for (const chunk of splitIntoChunks(recordIds)) {
    const rows = await database.selectFrom(table).selectAll().where('id', 'in', chunk).execute();
    for (const row of rows) recordsById.set(row.id, toJournalRecord(table, row));
  }
  return recordsById;
}

function selectRecordsAsJson(table: JournalTableName): RawBuilder<unknown> {
  const columns = Object.values(getFieldColumns(table)).flat();
  const values = columns.map((column) => `'${column}', "${column}"`).join(', ');
  return sql.raw(`select json_object(
    'table', '${table}', 'id', id, 'versions', json(updated_at), 'values', json_object(${values})
  ) as record_json from ${table}`);
}

/**
 * Returns a JSON array of every JournalRecord, tombstones included. One SQLite statement builds it,
 * so it is a consistent snapshot and no record occupies the JavaScript thread or heap.
 */
export async function serializeAllRecords({ database }: Reader): Promise<string> {
  const selections = sql.join(JOURNAL_TABLE_NAMES.map(selectRecordsAsJson), sql` union all `);
  const { rows } = await sql<{ records_json: string | null }>`
    select group_concat(record_json, ',') as records_json from (${selections})
  `.execute(database);
  return `[${rows[0]?.records_json ?? ''}]`;
}
