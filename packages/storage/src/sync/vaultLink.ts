import type { BatchKey, BatchRequest, Vault, VaultId } from '@poker-journal/api/sync';
import { fromByteArray, toByteArray } from 'base64-js';
import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues.ts';
import { addAllRecordsToOutbox } from '../records/outbox.ts';
import type { Writer } from '../records/writer.ts';
import type { Reader } from '../store.ts';
import type { UnlockedVault } from './batch.ts';
import { clearQuarantine } from './quarantine.ts';
import type { SyncContext } from './syncContext.ts';

/** The vault that this journal syncs with, and how much of it this device has seen. */
export interface VaultLink extends Vault {
  /** Every batch up to this timestamp has been applied or quarantined. */
  cursor: number;
  lastBatch: BatchKey | null;
}

interface StoredDataKey {
  vault: Vault;
  /** Base64. */
  dataKey: string;
}

const DATA_KEY_ITEM = 'sync_data_key';

/** Kept while sync is off, so that turning it on again needs no passphrase. */
export const VAULT_LINK: LocalValue<VaultLink | null> = { key: 'vault_link', defaultValue: null };

export const IS_SYNC_ENABLED: LocalValue<boolean> = { key: 'is_sync_enabled', defaultValue: false };

export async function getVaultLink(reader: Reader): Promise<VaultLink> {
  const link = await readLocalValue(reader, VAULT_LINK);
  if (!link) throw new Error('VAULT_LINK must not be null');
  return link;
}

export function toBatchRequest({ userId, generation, lastBatch }: VaultLink): BatchRequest {
  return { userId, generation, lastBatch };
}

export function getLaterBatch(batch: BatchKey | null, { batchId, timestamp }: BatchKey): BatchKey {
  return batch && batch.timestamp > timestamp ? batch : { batchId, timestamp };
}

/** Makes the next sync download the whole vault, then upload every record that the vault lacks. */
export async function scheduleFullSync(writer: Writer, vault: Vault): Promise<void> {
  await writeLocalValue(writer, VAULT_LINK, { ...vault, cursor: 0, lastBatch: null });
  await addAllRecordsToOutbox(writer);
}

async function readStoredDataKey({ secureStorage }: SyncContext): Promise<StoredDataKey | null> {
  return JSON.parse((await secureStorage.getItem(DATA_KEY_ITEM)) ?? 'null');
}

/** Returns null if secure storage lacks the data key of the vault's generation. */
export async function findUnlockedVault(
  context: SyncContext,
  { userId, generation }: VaultId,
): Promise<UnlockedVault | null> {
  const storedKey = await readStoredDataKey(context);
  if (storedKey?.vault.generation !== generation) return null;
  return { userId, generation, dataKey: toByteArray(storedKey.dataKey) };
}

/** Call it before removing the link, which restoreVaultLink would otherwise recreate. */
export function deleteDataKey({ secureStorage }: SyncContext): Promise<void> {
  return secureStorage.deleteItem(DATA_KEY_ITEM);
}

/** Links the journal to vault and turns sync on. */
export async function linkVault(
  { store, secureStorage }: SyncContext,
  vault: Vault,
  dataKey: Uint8Array,
): Promise<void> {
  const storedKey: StoredDataKey = { vault, dataKey: fromByteArray(dataKey) };
  await secureStorage.setItem(DATA_KEY_ITEM, JSON.stringify(storedKey));
  await store.runTransaction(async (writer) => {
    await scheduleFullSync(writer, vault);
    await writeLocalValue(writer, IS_SYNC_ENABLED, true);
  });
}

/**
 * A reinstall deletes the database and keeps secure storage. This links the new database to the
 * vault of the stored data key, and leaves sync off.
 */
export async function restoreVaultLink(context: SyncContext): Promise<void> {
  if (await readLocalValue(context.store, VAULT_LINK)) return;
  const storedKey = await readStoredDataKey(context);
  if (storedKey)
    await context.store.runTransaction((writer) => scheduleFullSync(writer, storedKey.vault));
}

/** Turns sync off and discards the link and the data key. The journal and the vault stay. */
export async function unlinkVault(context: SyncContext): Promise<void> {
  await deleteDataKey(context);
  await context.store.runTransaction(async (writer) => {
    await writeLocalValue(writer, VAULT_LINK, null);
    await writeLocalValue(writer, IS_SYNC_ENABLED, false);
    await clearQuarantine(writer);
  });
}
