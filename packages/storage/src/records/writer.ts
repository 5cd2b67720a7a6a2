// The single write path: every local change to a journal table is versioned and added to the
// outbox here, in the transaction of the change itself.

import { sql, type Kysely } from 'kysely';
import { splitIntoChunks } from '../database/chunks.ts';
import type { JournalTableName, RecordColumns, Schema } from '../database/schema.ts';
import { getFieldColumns, type RecordValues } from './fields.ts';
import type { ColumnValues } from './journalRecord.ts';
import { addToOutbox } from './outbox.ts';
import { parseFieldVersions, toBaseVersion, type Version } from './version.ts';

/** An open write transaction; see Store.runTransaction. */
export interface Writer {
  /** For reads and for local tables. Journal tables are written by the functions below. */
  database: Kysely<Schema>;
  /** Stamped on every field that this transaction changes. */
  version: Version;
  now: number;
  createId: () => string;
}

export type NewRecord<Table extends JournalTableName> = RecordValues<Table> & { id: string };

function readRow(
  writer: Writer,
  table: JournalTableName,
  id: string,
): Promise<RecordColumns & ColumnValues> {
  return writer.database
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Error(`${table} has no record with id ${id}`));
}

async function writeFields(
  writer: Writer,
  table: JournalTableName,
  row: RecordColumns,
  fieldNames: string[],
  values: ColumnValues,
): Promise<void> {
  const versions = parseFieldVersions(row.updated_at);
  for (const fieldName of fieldNames) versions[fieldName] = writer.version;
  await writer.database
    .updateTable(table)
    .set({ ...values, updated_at: JSON.stringify(versions) })
    .where('id', '=', row.id)
    .execute();
  await addToOutbox(writer, [{ table, id: row.id }]);
}

/** Stamps `deleted = 0`, which then wins over any earlier delete on another device. */
export async function restoreRecord(
  writer: Writer,
  table: JournalTableName,
  id: string,
): Promise<void> {
  await writeFields(writer, table, await readRow(writer, table, id), ['deleted'], { deleted: 0 });
}

/** Sets the tombstone. The record's values stay, so it can be restored. */
export async function deleteRecord(
  writer: Writer,
  table: JournalTableName,
  id: string,
): Promise<void> {
  await writeFields(writer, table, await readRow(writer, table, id), ['deleted'], { deleted: 1 });
}

/** Like restoreRecord for the session of each row, in two statements per chunk of sessions. */
async function restoreParentSessions(writer: Writer, rows: readonly ColumnValues[]): Promise<void> {
  const sessionIds = rows.map((row) => row.session_id).filter((id) => typeof id === 'string');
  for (const chunk of splitIntoChunks([...new Set(sessionIds)])) {
    const sessions = await writer.database
      .updateTable('sessions')
      .set({ deleted: 0, updated_at: sql`json_set(updated_at, '$.deleted', ${writer.version})` })
      .where('id', 'in', chunk)
      .returning('id')
      .execute();
    await addToOutbox(
      writer,
      sessions.map(({ id }) => ({ table: 'sessions', id })),
    );
  }
}

/** A record whose ID is already stored keeps its stored values. */
async function insertVersionedRows<Table extends JournalTableName>(
  writer: Writer,
  table: Table,
  records: readonly NewRecord<Table>[],
  version: Version,
): Promise<void> {
  const fieldNames = Object.keys(getFieldColumns(table));
  const versions = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, version]));
  const metadata = { deleted: 0, updated_at: JSON.stringify(versions) } as const;
  // Kysely cannot relate a generic table to its row type; NewRecord<Table> has checked the columns.
  const database = writer.database.$extendTables<Record<string, ColumnValues>>();
  const tableName: string = table;
  for (const chunk of splitIntoChunks<ColumnValues>(records)) {
    await database
      .insertInto(tableName)
      .values(chunk.map((record) => ({ ...record, ...metadata })))
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }
  await addToOutbox(
    writer,
    records.map(({ id }) => ({ table, id })),
  );
}

/**
 * For records whose IDs come from a file, so that another device can insert them too. They never
 * replace that device's edits or deletes, even earlier ones.
 */
export function insertImportedRecords<Table extends JournalTableName>(
  writer: Writer,
  table: Table,
  records: readonly NewRecord<Table>[],
): Promise<void> {
  return insertVersionedRows(writer, table, records, toBaseVersion(writer.version));
}

export async function insertRecords<Table extends JournalTableName>(
  writer: Writer,
  table: Table,
  records: readonly NewRecord<Table>[],
): Promise<void> {
  await insertVersionedRows(writer, table, records, writer.version);
  await restoreParentSessions(writer, records);
}

/** Inserts one record and returns its new ID. */
export async function insertRecord<Table extends JournalTableName>(
  writer: Writer,
  table: Table,
  values: RecordValues<Table>,
): Promise<string> {
  const id = writer.createId();
  await insertRecords(writer, table, [{ ...values, id }]);
  return id;
}

/**
 * Stamps only the fields whose value differs from the stored one, so that another device's edit of
 * a different field survives the merge. An edit also restores the record and its session.
 */
export async function updateRecord<Table extends JournalTableName>(
  writer: Writer,
  table: Table,
  id: string,
  changes: Partial<RecordValues<Table>>,
): Promise<void> {
  const row = await readRow(writer, table, id);
  const values: ColumnValues = changes;
  const changedFields = Object.entries(getFieldColumns(table))
    .filter(([, columns]) =>
      columns.some((column) => values[column] !== undefined && values[column] !== row[column]),
    )
    .map(([fieldName]) => fieldName);
  if (changedFields.length === 0) return;

  await writeFields(writer, table, row, [...changedFields, 'deleted'], { ...values, deleted: 0 });
  await restoreParentSessions(writer, [row]);
}
