import type { JournalTableName, RecordColumns } from '../database/schema.ts';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Reader } from '../store.ts';
import { JOURNAL_TABLE_NAMES } from './fields.ts';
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

/** Returns the whole journal, tombstones included. Pass a Writer for a consistent snapshot. */
export async function listAllRecords({ database }: Reader): Promise<JournalRecord[]> {
  const records: JournalRecord[] = [];
  for (const table of JOURNAL_TABLE_NAMES) {
    const rows = await database.selectFrom(table).selectAll().execute();
    for (const row of rows) records.push(toJournalRecord(table, row));
  }
  return records;
}
