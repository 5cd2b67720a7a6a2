import {
  MAX_VAULT_BYTES,
  type BatchRequest,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@poker-journal/api/sync';
import { sql } from 'kysely';
import { runWithUserLock } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import { createSyncError } from './syncError.ts';
import type { SyncTables } from './tables.ts';
import { getCurrentVaultRow, type VaultRow } from './vaults.ts';

// A phone applies a page in one transaction, during which its screens cannot read.
const TARGET_PAGE_BYTES = 256 * 1024;
const MAX_PAGE_BATCH_COUNT = 100;

function findBatchPosition(
  database: Database,
  userId: string,
  batchId: string,
): Promise<PushResponse | undefined> {
  return database
    .selectFrom('sync_batches')
    .select(['timestamp', 'previous_timestamp as previousTimestamp'])
    .where('user_id', '=', userId)
    .where('batch_id', '=', batchId)
    .executeTakeFirst();
}

/** A restore removes the end of the log, so a vault that has lastBatch has all earlier batches. */
async function getVerifiedVaultRow(database: Database, request: BatchRequest): Promise<VaultRow> {
  const { userId, lastBatch } = request;
  const vault = await getCurrentVaultRow(database, request);
  if (!lastBatch) return vault;
  const position = await findBatchPosition(database, userId, lastBatch.batchId);
  if (position?.timestamp !== lastBatch.timestamp) {
    throw createSyncError(
      'batch_missing',
      `Batch ${lastBatch.batchId} is not stored at timestamp ${lastBatch.timestamp}`,
    );
  }
  return vault;
}

/** Under the user's lock, batches commit in timestamp order: no cursor passes an uncommitted one. */
export function appendBatch(
  database: Database,
  request: PushRequest,
  now: number,
): Promise<PushResponse> {
  const { userId, batchId } = request;
  const blob = Buffer.from(request.blob, 'base64');
  return runWithUserLock(database, userId, async (transaction) => {
    const vault = await getVerifiedVaultRow(transaction, request);
    const storedPosition = await findBatchPosition(transaction, userId, batchId);
    if (storedPosition) return storedPosition;

    const storedBytes = vault.stored_bytes + blob.length;
    if (storedBytes > MAX_VAULT_BYTES) {
      throw createSyncError(
        'vault_full',
        `storedBytes (${storedBytes}) must be <= ${MAX_VAULT_BYTES}`,
      );
    }
    const timestamp = Math.max(now, vault.last_timestamp + 1);
    await transaction
      .insertInto('sync_batches')
      .values({
        user_id: userId,
        timestamp,
        previous_timestamp: vault.last_timestamp,
        batch_id: batchId,
        byte_offset: vault.stored_bytes,
        blob,
      })
      .execute();
    await transaction
      .updateTable('sync_vaults')
      .set({ last_timestamp: timestamp, stored_bytes: storedBytes })
      .where('user_id', '=', userId)
      .execute();
    return { timestamp, previousTimestamp: vault.last_timestamp };
  });
}

/** Returns the batches that start within TARGET_PAGE_BYTES of the first batch after cursor. */
function listPageRows(
  database: Database,
  { userId, cursor }: PullRequest,
): Promise<SyncTables['sync_batches'][]> {
  return database
    .with('next_batches', (query) =>
      query
        .selectFrom('sync_batches')
        .selectAll()
        .where('user_id', '=', userId)
        .where('timestamp', '>', cursor)
        .orderBy('timestamp')
        .limit(MAX_PAGE_BATCH_COUNT),
    )
    .selectFrom('next_batches')
    .selectAll()
    .where(
      'byte_offset',
      '<',
      sql<number>`(select min(byte_offset) from next_batches) + ${TARGET_PAGE_BYTES}`,
    )
    .orderBy('timestamp')
    .execute();
}

export function readBatchPage(database: Database, request: PullRequest): Promise<PullResponse> {
  return runWithUserLock(database, request.userId, async (transaction) => {
    const vault = await getVerifiedVaultRow(transaction, request);
    const rows = await listPageRows(transaction, request);
    const pageOffset = rows[0]?.byte_offset ?? vault.stored_bytes;
    const pageBytes = rows.reduce((byteCount, { blob }) => byteCount + blob.length, 0);
    return {
      batches: rows.map(({ batch_id, timestamp, blob }) => ({
        batchId: batch_id,
        timestamp,
        blob: blob.toString('base64'),
      })),
      pageBytes,
      remainingBytes: vault.stored_bytes - pageOffset - pageBytes,
      keyRecord: vault.key_record,
    };
  });
}
