import { DELETE_VAULT, type VaultId } from '@poker-journal/api/sync';
import { eraseDatabase } from '../database/eraseDatabase.ts';
import { readLocalValue } from '../localValues.ts';
import type { SyncContext } from './syncContext.ts';
import { deleteDataKey, VAULT_LINK } from './vaultLink.ts';

// Pending deletions are in secure storage, since they must outlive the erased database.
const PENDING_DELETIONS_ITEM = 'sync_pending_deletions';

async function readPendingDeletions({ secureStorage }: SyncContext): Promise<VaultId[]> {
  return JSON.parse((await secureStorage.getItem(PENDING_DELETIONS_ITEM)) ?? '[]');
}

function writePendingDeletions({ secureStorage }: SyncContext, vaultIds: VaultId[]): Promise<void> {
  return secureStorage.setItem(PENDING_DELETIONS_ITEM, JSON.stringify(vaultIds));
}

/** Erases the database and the data key. The vault stays. */
export async function eraseLocalData(context: SyncContext): Promise<void> {
  await deleteDataKey(context);
  await eraseDatabase(context.store);
}

/** Erases this device now, and leaves the linked vault to completePendingDeletions. */
export async function deleteAllData(context: SyncContext): Promise<void> {
  const link = await readLocalValue(context.store, VAULT_LINK);
  if (link) {
    const vaultId = { userId: link.userId, generation: link.generation };
    await writePendingDeletions(context, [...(await readPendingDeletions(context)), vaultId]);
  }
  await eraseLocalData(context);
}

/** Deletes the pending vaults of userId. Those of another user wait for that user's sign-in. */
export async function completePendingDeletions(
  context: SyncContext,
  userId: string,
): Promise<void> {
  const vaultIds = await readPendingDeletions(context);
  const userVaultIds = vaultIds.filter((vaultId) => vaultId.userId === userId);
  if (userVaultIds.length === 0) return;
  for (const vaultId of userVaultIds) await context.client.sendRequest(DELETE_VAULT, vaultId);
  await writePendingDeletions(
    context,
    vaultIds.filter((vaultId) => vaultId.userId !== userId),
  );
}
