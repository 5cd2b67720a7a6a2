import type { StoredBatch } from '@poker-journal/api/sync';
import { mergeRecords } from '../records/merge.ts';
import type { Writer } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';
import { decryptBatch, type QuarantineReason, type UnlockedVault } from './batch.ts';

export async function quarantineBatch(
  { database }: Writer,
  { batchId, blob }: Omit<StoredBatch, 'timestamp'>,
  reason: QuarantineReason,
): Promise<void> {
  await database
    .replaceInto('quarantined_batches')
    .values({ batch_id: batchId, blob, reason })
    .execute();
}

export async function clearQuarantine({ database }: Writer): Promise<void> {
  await database.deleteFrom('quarantined_batches').execute();
}

export async function listQuarantineReasons({ database }: Reader): Promise<QuarantineReason[]> {
  const rows = await database
    .selectFrom('quarantined_batches')
    .select('reason')
    .distinct()
    .execute();
  return rows.map(({ reason }) => reason);
}

async function retryBatch(writer: Writer, vault: UnlockedVault, batchId: string): Promise<void> {
  const { blob } = await writer.database
    .deleteFrom('quarantined_batches')
    .where('batch_id', '=', batchId)
    .returning('blob')
    .executeTakeFirstOrThrow();
  const { records, quarantineReason } = decryptBatch(vault, { batchId, blob });
  await mergeRecords(writer, records);
  if (quarantineReason) await quarantineBatch(writer, { batchId, blob }, quarantineReason);
}

/** Applies the quarantined batches that this version of the app can read. */
export async function retryQuarantinedBatches(store: Store, vault: UnlockedVault): Promise<void> {
  const rows = await store.database.selectFrom('quarantined_batches').select('batch_id').execute();
  for (const row of rows)
    await store.runTransaction((writer) => retryBatch(writer, vault, row.batch_id));
}
