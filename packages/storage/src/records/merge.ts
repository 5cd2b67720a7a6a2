import { sql } from 'kysely';
import { splitIntoChunks } from '../database/chunks.ts';
import type { JournalTableName } from '../database/schema.ts';
import { observeVersion } from './clock.ts';
import { getFieldColumns } from './fields.ts';
import {
  groupByTable,
  readRecordsById,
  type ColumnValues,
  type JournalRecord,
  type RecordKey,
} from './journalRecord.ts';
import { getMaxVersion } from './version.ts';
import type { Writer } from './writer.ts';

export interface MergeResult extends RecordKey {
  /** Whether the incoming record was inserted or replaced a stored field. */
  isChanged: boolean;
  /** Whether the stored record has a field version above that of the incoming record. */
  hasNewerLocalField: boolean;
}

/** Returns the names of the fields whose version is higher in record than in otherRecord. */
function listNewerFields(record: JournalRecord, otherRecord: JournalRecord): string[] {
  return Object.entries(record.versions)
    .filter(([fieldName, version]) => version > (otherRecord.versions[fieldName] ?? ''))
    .map(([fieldName]) => fieldName);
}

/** Returns storedRecord itself if incomingRecord has no newer field. */
function mergeFields(storedRecord: JournalRecord, incomingRecord: JournalRecord): JournalRecord {
  const newerFieldNames = listNewerFields(incomingRecord, storedRecord);
  if (newerFieldNames.length === 0) return storedRecord;

  const mergedRecord: JournalRecord = { ...storedRecord, versions: {}, values: {} };
  for (const [fieldName, columns] of Object.entries(getFieldColumns(storedRecord.table))) {
    const source = newerFieldNames.includes(fieldName) ? incomingRecord : storedRecord;
    mergedRecord.versions[fieldName] = source.versions[fieldName] ?? '';
    for (const column of columns) mergedRecord.values[column] = source.values[column];
  }
  return mergedRecord;
}

/** An upsert keeps a row's rowid, which orders a session's entries; a replace would not. */
async function upsertRecords(
  writer: Writer,
  table: JournalTableName,
  records: readonly JournalRecord[],
): Promise<void> {
  const columns = Object.values(getFieldColumns(table)).flat();
  const updates = Object.fromEntries(
    [...columns, 'updated_at'].map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  // Kysely cannot relate a table variable to its row type; isJournalRecord has checked the columns.
  const database = writer.database.$extendTables<Record<string, ColumnValues>>();
  const tableName: string = table;
  for (const chunk of splitIntoChunks(records)) {
    const rows = chunk.map(({ id, versions, values }) => ({
      ...Object.fromEntries(columns.map((column) => [column, values[column]])),
      id,
      updated_at: JSON.stringify(versions),
    }));
    await database
      .insertInto(tableName)
      .values(rows)
      .onConflict((conflict) => conflict.doUpdateSet(updates))
      .execute();
  }
}

async function mergeTableRecords(
  writer: Writer,
  table: JournalTableName,
  incomingRecords: readonly JournalRecord[],
): Promise<MergeResult[]> {
  const recordIds = incomingRecords.map(({ id }) => id);
  const storedRecords = await readRecordsById(writer, table, recordIds);
  const changedRecords = new Map<string, JournalRecord>();
  const results: MergeResult[] = [];
  for (const incomingRecord of incomingRecords) {
    const { id } = incomingRecord;
    const localRecord = changedRecords.get(id) ?? storedRecords.get(id);
    const mergedRecord = localRecord ? mergeFields(localRecord, incomingRecord) : incomingRecord;
    const isChanged = mergedRecord !== localRecord;
    if (isChanged) changedRecords.set(id, mergedRecord);
    const hasNewerLocalField = listNewerFields(mergedRecord, incomingRecord).length > 0;
    results.push({ table, id, isChanged, hasNewerLocalField });
  }
  await upsertRecords(writer, table, [...changedRecords.values()]);
  return results;
}

/**
 * Keeps the highest version of each field, so merging is idempotent and independent of order.
 * records must have passed isJournalRecord. The outbox is left to the caller.
 */
export async function mergeRecords(
  writer: Writer,
  records: readonly JournalRecord[],
): Promise<MergeResult[]> {
  if (records.length === 0) return [];
  const versions = records.flatMap((record) => Object.values(record.versions));
  await observeVersion(writer.database, getMaxVersion(versions));
  const resultsByTable: MergeResult[][] = [];
  for (const [table, tableRecords] of groupByTable(records)) {
    resultsByTable.push(await mergeTableRecords(writer, table, tableRecords));
  }
  return resultsByTable.flat();
}
