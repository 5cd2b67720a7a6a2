import { splitIntoChunks } from '../database/chunks.ts';
import type { JournalCounts } from '../journalCounts.ts';
import { groupByTable, type JournalRecord, type RecordKey } from '../records/journalRecord.ts';
import { mergeRecords } from '../records/merge.ts';
import { addToOutbox } from '../records/outbox.ts';
import { parseFieldVersions } from '../records/version.ts';
import { restoreRecord } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';
import type { Backup } from './backup.ts';

interface RestoreOptions {
  /** Whether to bring back the records of listRecordsDeletedSince. */
  shouldRecoverDeleted?: boolean;
  onProgress?: (fraction: number) => void;
}

function listActiveRecords({ records }: Backup): JournalRecord[] {
  return records.filter(({ values }) => values.deleted === 0);
}

/** Leaves out deleted records, and the hands of deleted sessions. */
export function countBackupContents(backup: Backup): JournalCounts {
  const recordsByTable = groupByTable(listActiveRecords(backup));
  const sessionIds = new Set<unknown>(recordsByTable.get('sessions')?.map(({ id }) => id));
  const hands = recordsByTable.get('hands') ?? [];
  return {
    sessionCount: sessionIds.size,
    handCount: hands.filter(({ values }) => sessionIds.has(values.session_id)).length,
  };
}

/** Returns the records of backup that a merge would leave deleted, as their tombstone is newer. */
export async function listRecordsDeletedSince(
  { database }: Reader,
  backup: Backup,
): Promise<RecordKey[]> {
  const recordKeys: RecordKey[] = [];
  for (const [table, records] of groupByTable(listActiveRecords(backup))) {
    const tombstones = await database
      .selectFrom(table)
      .select(['id', 'updated_at'])
      .where('deleted', '=', 1)
      .execute();
    const deletionVersions = new Map(
      tombstones.map(({ id, updated_at }) => [id, parseFieldVersions(updated_at).deleted]),
    );
    for (const { id, versions } of records) {
      const isDeletedSince = (deletionVersions.get(id) ?? '') > (versions.deleted ?? '');
      if (isDeletedSince) recordKeys.push({ table, id });
    }
  }
  return recordKeys;
}

/** Merges backup in one transaction, and returns the number of records that changed. */
export function restoreBackup(
  store: Store,
  backup: Backup,
  { shouldRecoverDeleted = false, onProgress }: RestoreOptions = {},
): Promise<number> {
  // Sessions enter the outbox last, so that no device shows one before its rebuys.
  const chunks = splitIntoChunks([
    ...backup.records.filter(({ table }) => table !== 'sessions'),
    ...backup.records.filter(({ table }) => table === 'sessions'),
  ]);
  return store.runTransaction(async (writer) => {
    let changedCount = 0;
    for (const [index, chunk] of chunks.entries()) {
      const changedKeys = (await mergeRecords(writer, chunk)).filter(({ isChanged }) => isChanged);
      await addToOutbox(writer, changedKeys);
      changedCount += changedKeys.length;
      onProgress?.((index + 1) / chunks.length);
    }
    const deletedKeys = shouldRecoverDeleted ? await listRecordsDeletedSince(writer, backup) : [];
    for (const { table, id } of deletedKeys) await restoreRecord(writer, table, id);
    return changedCount + deletedKeys.length;
  });
}
