import { JOURNAL_TABLE_NAMES } from '@poker-journal/storage/records/fields';
import { readRecordsById, type JournalRecord } from '@poker-journal/storage/records/journalRecord';
import type { Reader } from '@poker-journal/storage/store';

/** Returns the whole journal in insertion order, tombstones included. */
export async function listAllRecords(reader: Reader): Promise<JournalRecord[]> {
  const recordsByTable: JournalRecord[][] = [];
  for (const table of JOURNAL_TABLE_NAMES) {
    const rows = await reader.database.selectFrom(table).selectAll().execute();
    const recordIds = rows.map(({ id }) => id);
    const recordsById = await readRecordsById(reader, table, recordIds);
    recordsByTable.push(recordIds.flatMap((id) => recordsById.get(id) ?? []));
  }
  return recordsByTable.flat();
}
