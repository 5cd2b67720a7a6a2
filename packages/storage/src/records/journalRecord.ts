import { sql } from 'kysely';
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

/** Bounds the buffer in which SQLite concatenates records. */
const RECORDS_PER_CHUNK = 1000;

interface SerializedChunk {
  /** Comma-separated JSON objects. */
  records_json: string;
  last_row_id: number;
}

/** Returns the next records of table after afterRowId, or undefined if there is none. */
async function serializeChunk(
  { database }: Reader,
  table: JournalTableName,
  afterRowId: number,
): Promise<SerializedChunk | undefined> {
  const columns = Object.values(getFieldColumns(table)).flat();
  const values = sql.join(columns.map((column) => sql`${sql.lit(column)}, ${sql.ref(column)}`));
  const { rows } = await sql<SerializedChunk>`
    select group_concat(record_json, ',') as records_json, max(row_id) as last_row_id
    from (
      select rowid as row_id, json_object(
        'table', ${table}, 'id', id, 'versions', json(updated_at), 'values', json_object(${values})
      ) as record_json
      from ${sql.table(table)} where rowid > ${afterRowId} order by rowid limit ${RECORDS_PER_CHUNK}
    )
    having count(*) > 0
  `.execute(database);
  return rows[0];
}

/**
 * Returns a JSON array of every JournalRecord, tombstones included, as one consistent snapshot.
 * SQLite builds the text, so no record occupies the JavaScript thread.
 */
export function serializeAllRecords(reader: Reader): Promise<string> {
  return reader.database.transaction().execute(async (database) => {
    let recordsJson = '';
    for (const table of JOURNAL_TABLE_NAMES) {
      let chunk = await serializeChunk({ database }, table, 0);
      while (chunk) {
        recordsJson += (recordsJson === '' ? '' : ',') + chunk.records_json;
        chunk = await serializeChunk({ database }, table, chunk.last_row_id);
      }
    }
    return `[${recordsJson}]`;
  });
}
