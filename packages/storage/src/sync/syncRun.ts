import { getErrorCode } from '@poker-journal/api/apiError';
import { CREATE_VAULT } from '@poker-journal/api/sync';
import { readLocalValue } from '../localValues.ts';
import type { UnlockedVault } from './batch.ts';
import { completePendingDeletions } from './deletion.ts';
import { pullBatches } from './pull.ts';
import { pushOutbox } from './push.ts';
import { listQuarantineReasons, retryQuarantinedBatches } from './quarantine.ts';
import type { SyncContext } from './syncContext.ts';
import { getFailureState, type ProgressListener, type SyncState } from './syncStatus.ts';
import {
  findUnlockedVault,
  getVaultLink,
  IS_SYNC_ENABLED,
  restoreVaultLink,
  scheduleFullSync,
  VAULT_LINK,
} from './vaultLink.ts';
import { findVault } from './vaultSetup.ts';

/** Returns the state that is known without a request: `syncing` if nothing prevents a sync. */
export async function readLocalState(context: SyncContext): Promise<SyncState> {
  const link = await readLocalValue(context.store, VAULT_LINK);
  if (!link || !(await readLocalValue(context.store, IS_SYNC_ENABLED))) return 'off';
  const account = context.getAccount();
  if (!account) return 'signedOut';
  if (account.userId !== link.userId) return 'otherAccount';
  if (!account.isPro) return 'proRequired';
  return (await findUnlockedVault(context, link)) ? 'syncing' : 'locked';
}

/** Restores the link after a reinstall, and retries the quarantined batches. */
export async function initializeSync(context: SyncContext): Promise<void> {
  await restoreVaultLink(context);
  const link = await readLocalValue(context.store, VAULT_LINK);
  const vault = link && (await findUnlockedVault(context, link));
  if (vault) await retryQuarantinedBatches(context.store, vault);
}

function isServerDataLoss(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'vault_missing' || code === 'batch_missing';
}

/** Creating a vault that still exists changes nothing. */
async function recoverVault({ store, client }: SyncContext): Promise<void> {
  const { userId, generation, keyRecord } = await getVaultLink(store);
  const vault = { userId, generation, keyRecord };
  await store.runTransaction((writer) => scheduleFullSync(writer, vault));
  await client.sendRequest(CREATE_VAULT, vault);
}

async function exchangeBatches(
  context: SyncContext,
  vault: UnlockedVault,
  onProgress: ProgressListener,
): Promise<void> {
  await pullBatches(context, vault, onProgress);
  await pushOutbox(context, vault, onProgress);
}

async function syncVault(context: SyncContext, onProgress: ProgressListener): Promise<SyncState> {
  const localState = await readLocalState(context);
  if (localState !== 'syncing' && localState !== 'locked') return localState;

  const link = await getVaultLink(context.store);
  const vault = await findUnlockedVault(context, link);
  if (!vault) {
    return (await findVault(context))?.generation === link.generation ? 'locked' : 'cloudReset';
  }
  try {
    await exchangeBatches(context, vault, onProgress);
  } catch (error) {
    if (!isServerDataLoss(error)) throw error;
    await recoverVault(context);
    await exchangeBatches(context, vault, onProgress);
  }
  const quarantineReasons = await listQuarantineReasons(context.store);
  if (quarantineReasons.includes('newer_format')) return 'updateRequired';
  return quarantineReasons.includes('corrupt') ? 'corruptBatch' : 'synced';
}

/** Completes pending deletions, then pulls and pushes. A failure is returned as a state. */
export async function runSync(
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<SyncState> {
  const account = context.getAccount();
  try {
    if (account) await completePendingDeletions(context, account.userId);
  } catch {
    return 'deletionPending';
  }
  return syncVault(context, onProgress).catch(getFailureState);
}
