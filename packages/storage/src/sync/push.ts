import { PUSH_BATCH } from '@poker-journal/api/sync';
import { writeLocalValue } from '../localValues.ts';
import type { JournalRecord } from '../records/journalRecord.ts';
import { countOutboxEntries, readOutboxPage, removeFromOutbox } from '../records/outbox.ts';
import type { Version } from '../records/version.ts';
import { encryptBatch, splitIntoBatches, type UnlockedVault } from './batch.ts';
import type { SyncContext } from './syncContext.ts';
import type { ProgressListener } from './syncStatus.ts';
import { getLaterBatch, getVaultLink, toBatchRequest, VAULT_LINK } from './vaultLink.ts';

const OUTBOX_PAGE_SIZE = 250;

/** A record that was edited after maxVersion stays in the outbox. */
async function pushBatch(
  { store, client, crypto }: SyncContext,
  vault: UnlockedVault,
  records: readonly JournalRecord[],
  maxVersion: Version,
): Promise<void> {
  const link = await getVaultLink(store);
  const batchId = store.createId();
  const blob = encryptBatch(vault, { batchId, records }, crypto.getRandomBytes);
  const request = { ...toBatchRequest(link), batchId, blob };
  const { timestamp, previousTimestamp } = await client.sendRequest(PUSH_BATCH, request);
  await store.runTransaction(async (writer) => {
    await removeFromOutbox(writer, records, maxVersion);
    await writeLocalValue(writer, VAULT_LINK, {
      ...link,
      // The cursor passes this device's own batch unless another device's batch precedes it.
      cursor: previousTimestamp === link.cursor ? timestamp : link.cursor,
      lastBatch: getLaterBatch(link.lastBatch, { batchId, timestamp }),
    });
  });
}

/** Uploads batches until the outbox is empty. */
export async function pushOutbox(
  context: SyncContext,
  vault: UnlockedVault,
  onProgress: ProgressListener,
): Promise<void> {
  const pendingCount = await countOutboxEntries(context.store);
  let uploadedCount = 0;
  for (;;) {
    const page = await readOutboxPage(context.store, OUTBOX_PAGE_SIZE);
    if (page.records.length === 0) return;
    for (const records of splitIntoBatches(page.records)) {
      await pushBatch(context, vault, records, page.maxVersion);
      uploadedCount += records.length;
      if (uploadedCount < pendingCount) {
        onProgress({ direction: 'upload', fraction: uploadedCount / pendingCount });
      }
    }
  }
}
