import { VAULT_LINK } from '@poker-journal/storage/sync/vaultLink';
import { useLocalValue } from '../../data/localValues.ts';
import { useAccount } from '../account/useAccount.ts';

export type VaultOwnership = 'unlinked' | 'signedIn' | 'signedOut';

/** Returns whether the journal is linked to a vault, and whether that vault's user is signed in. */
export function useVaultOwnership(): VaultOwnership {
  const vaultLink = useLocalValue(VAULT_LINK);
  const account = useAccount();
  if (!vaultLink) return 'unlinked';
  return vaultLink.userId === account?.userId ? 'signedIn' : 'signedOut';
}
