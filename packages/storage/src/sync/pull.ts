import { PULL_BATCHES, type PullResponse, type StoredBatch } from '@poker-journal/api/sync';
import { writeLocalValue } from '../localValues.ts';
import { mergeRecords } from '../records/merge.ts';
import { removeFromOutbox } from '../records/outbox.ts';
import type { Writer } from '../records/writer.ts';
import { decryptBatch, type UnlockedVault } from './batch.ts';
import { quarantineBatch } from './quarantine.ts';
import type { SyncContext } from './syncContext.ts';
import type { ProgressListener } from './syncStatus.ts';
import { getLaterBatch, getVaultLink, toBatchRequest, VAULT_LINK } from './vaultLink.ts';

async function applyBatch(writer: Writer, vault: UnlockedVault, batch: StoredBatch): Promise<void> {
  const { records, quarantineReason } = decryptBatch(vault, batch);
  const results = await mergeRecords(writer, records);
  // The vault has every version of these records, so an upload whose response was lost, or a full
  // sync, does not store them again.
  const uploadedRecords = results.filter(({ hasNewerLocalField }) => !hasNewerLocalField);
  await removeFromOutbox(writer, uploadedRecords, writer.version);
  if (quarantineReason) await quarantineBatch(writer, batch, quarantineReason);
}

async function applyPage(writer: Writer, vault: UnlockedVault, page: PullResponse): Promise<void> {
  const link = { ...(await getVaultLink(writer)), keyRecord: page.keyRecord };
  for (const batch of page.batches) {
    await applyBatch(writer, vault, batch);
    link.cursor = batch.timestamp;
    link.lastBatch = getLaterBatch(link.lastBatch, batch);
  }
  await writeLocalValue(writer, VAULT_LINK, link);
}

/** Downloads every batch after the cursor. A page and the cursor commit in one transaction. */
export async function pullBatches(
  { store, client }: SyncContext,
  vault: UnlockedVault,
  onProgress: ProgressListener,
): Promise<void> {
  let downloadedBytes = 0;
  for (;;) {
    const link = await getVaultLink(store);
    const request = { ...toBatchRequest(link), cursor: link.cursor };
    const page = await client.sendRequest(PULL_BATCHES, request);
    if (page.batches.length > 0 || page.keyRecord.wrappedKey !== link.keyRecord.wrappedKey) {
      await store.runTransaction((writer) => applyPage(writer, vault, page));
    }
    if (page.remainingBytes === 0) return;
    downloadedBytes += page.pageBytes;
    const fraction = downloadedBytes / (downloadedBytes + page.remainingBytes);
    onProgress({ direction: 'download', fraction });
  }
}
