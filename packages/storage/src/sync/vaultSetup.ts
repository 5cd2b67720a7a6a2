import { getErrorCode } from '@poker-journal/api/apiError';
import {
  CREATE_VAULT,
  DELETE_VAULT,
  GET_VAULT,
  UPDATE_VAULT,
  type Vault,
  type VaultId,
} from '@poker-journal/api/sync';
import { assertNoFieldErrors, RuleError } from '@poker-journal/journal/ruleError';
import { readLocalValue, saveLocalValue } from '../localValues.ts';
import { completePendingDeletions } from './deletion.ts';
import { KEY_BYTES } from './encryption.ts';
import { unwrapDataKey, wrapDataKey, type PassphraseInput } from './keyRecord.ts';
import { findPassphraseErrors } from './passphrase.ts';
import type { SyncContext } from './syncContext.ts';
import {
  findUnlockedVault,
  getVaultLink,
  linkVault,
  unlinkVault,
  VAULT_LINK,
} from './vaultLink.ts';

/** `vaultChanged`: another device created or deleted the vault since findVault was called. */
export type SetupResult = 'linked' | 'wrongPassphrase' | 'vaultChanged';

function getUserId(context: SyncContext): string {
  const account = context.getAccount();
  if (!account)
    throw new RuleError('context has no signed-in account', 'Sign in to use cloud sync.');
  return account.userId;
}

/** A journal moves to another vault only after the player confirms it, which calls unlinkVault. */
async function assertNoOtherLink({ store }: SyncContext, { generation }: VaultId): Promise<void> {
  const link = await readLocalValue(store, VAULT_LINK);
  if (link && link.generation !== generation) {
    throw new RuleError(
      `generation (${generation}) must equal link.generation (${link.generation})`,
      'This journal was synced with different cloud data. Open Cloud sync in Settings to choose what happens to it.',
    );
  }
}

/** Returns the signed-in user's vault, or null if there is none. */
export async function findVault(context: SyncContext): Promise<Vault | null> {
  const userId = getUserId(context);
  await completePendingDeletions(context, userId);
  return (await context.client.sendRequest(GET_VAULT, { userId })).vault;
}

export async function createVault(
  context: SyncContext,
  input: PassphraseInput,
): Promise<SetupResult> {
  const { store, crypto, client } = context;
  assertNoFieldErrors(findPassphraseErrors(input.passphrase));
  const vaultId = { userId: getUserId(context), generation: store.createId() };
  await assertNoOtherLink(context, vaultId);
  if (await findVault(context)) return 'vaultChanged';

  const dataKey = crypto.getRandomBytes(KEY_BYTES);
  const vault = { ...vaultId, keyRecord: await wrapDataKey(crypto, vaultId, dataKey, input) };
  try {
    await client.sendRequest(CREATE_VAULT, vault);
  } catch (error) {
    if (getErrorCode(error) === 'generation_mismatch') return 'vaultChanged';
    throw error;
  }
  await linkVault(context, vault, dataKey);
  return 'linked';
}

export async function unlockVault(
  context: SyncContext,
  input: PassphraseInput,
): Promise<SetupResult> {
  const vault = await findVault(context);
  if (!vault) return 'vaultChanged';
  await assertNoOtherLink(context, vault);
  const dataKey = await unwrapDataKey(context.crypto, vault, input);
  if (!dataKey) return 'wrongPassphrase';
  await linkVault(context, vault, dataKey);
  return 'linked';
}

/** Rewraps the data key, so no batch changes and other linked devices stay unlocked. */
export async function changePassphrase(
  context: SyncContext,
  input: PassphraseInput,
): Promise<void> {
  assertNoFieldErrors(findPassphraseErrors(input.passphrase));
  const link = await getVaultLink(context.store);
  const unlockedVault = await findUnlockedVault(context, link);
  if (!unlockedVault) {
    throw new RuleError(
      `secureStorage has no data key for generation (${link.generation})`,
      'Unlock sync on this device first.',
    );
  }
  const { dataKey, ...vaultId } = unlockedVault;
  const keyRecord = await wrapDataKey(context.crypto, vaultId, dataKey, input);
  await context.client.sendRequest(UPDATE_VAULT, { ...vaultId, keyRecord });
  await saveLocalValue(context.store, VAULT_LINK, { ...link, keyRecord });
}

/** Deletes the signed-in user's vault, which needs no passphrase. The local journal stays. */
export async function resetCloudData(context: SyncContext): Promise<void> {
  const vault = await findVault(context);
  if (vault) {
    const { userId, generation } = vault;
    await context.client.sendRequest(DELETE_VAULT, { userId, generation });
  }
  await unlinkVault(context);
}
