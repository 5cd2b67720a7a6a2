import type { Vault, VaultId } from '@poker-journal/api/sync';
import type { Selectable } from 'kysely';
import { runWithUserLock } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import { createSyncError } from './syncError.ts';
import type { SyncTables } from './tables.ts';

export type VaultRow = Selectable<SyncTables['sync_vaults']>;

function findVaultRow(database: Database, userId: string): Promise<VaultRow | undefined> {
  return database
    .selectFrom('sync_vaults')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
}

async function isGenerationDeleted(database: Database, vaultId: VaultId): Promise<boolean> {
  const row = await database
    .selectFrom('sync_deleted_generations')
    .select('generation')
    .where('user_id', '=', vaultId.userId)
    .where('generation', '=', vaultId.generation)
    .executeTakeFirst();
  return row !== undefined;
}

/** Throws generation_mismatch if vaultId's generation has been deleted or replaced. */
async function findCurrentVaultRow(
  database: Database,
  vaultId: VaultId,
): Promise<VaultRow | undefined> {
  const { userId, generation } = vaultId;
  const row = await findVaultRow(database, userId);
  if (row ? row.generation !== generation : await isGenerationDeleted(database, vaultId)) {
    throw createSyncError('generation_mismatch', `generation (${generation}) is not current`);
  }
  return row;
}

export async function getCurrentVaultRow(database: Database, vaultId: VaultId): Promise<VaultRow> {
  const row = await findCurrentVaultRow(database, vaultId);
  if (!row) throw createSyncError('vault_missing', `User ${vaultId.userId} has no vault`);
  return row;
}

export async function findVault(database: Database, userId: string): Promise<Vault | null> {
  const row = await findVaultRow(database, userId);
  return row ? { userId, generation: row.generation, keyRecord: row.key_record } : null;
}

export function createVault(database: Database, vault: Vault): Promise<void> {
  return runWithUserLock(database, vault.userId, async (transaction) => {
    if (await findCurrentVaultRow(transaction, vault)) return;
    await transaction
      .insertInto('sync_vaults')
      .values({
        user_id: vault.userId,
        generation: vault.generation,
        key_record: JSON.stringify(vault.keyRecord),
        last_timestamp: 0,
        stored_bytes: 0,
      })
      .execute();
  });
}

export function updateKeyRecord(database: Database, vault: Vault): Promise<void> {
  return runWithUserLock(database, vault.userId, async (transaction) => {
    await getCurrentVaultRow(transaction, vault);
    await transaction
      .updateTable('sync_vaults')
      .set({ key_record: JSON.stringify(vault.keyRecord) })
      .where('user_id', '=', vault.userId)
      .execute();
  });
}

/** The vault's batches are deleted by cascade. */
export function deleteVault(database: Database, { userId, generation }: VaultId): Promise<void> {
  return runWithUserLock(database, userId, async (transaction) => {
    await transaction
      .deleteFrom('sync_vaults')
      .where('user_id', '=', userId)
      .where('generation', '=', generation)
      .execute();
    await transaction
      .insertInto('sync_deleted_generations')
      .values({ user_id: userId, generation })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
