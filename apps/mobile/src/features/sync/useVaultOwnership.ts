import { VAULT_LINK } from '@poker-journal/storage/sync/vaultLink';
import { useLocalValue } from '../../data/localValues.ts';
import { useAccount } from '../account/useAccount.ts';
import { useSyncStatus } from './useSync.ts';

export type VaultOwnership = 'unlinked' | 'signedIn' | 'signedOut';

/** Returns whether the journal is linked to an existing vault, and whether its user is signed in. */
export function useVaultOwnership(): VaultOwnership {
  const vaultLink = useLocalValue(VAULT_LINK);
  const account = useAccount();
  const { state } = useSyncStatus();
  if (!vaultLink || state === 'cloudReset') return 'unlinked';
  return vaultLink.userId === account?.userId ? 'signedIn' : 'signedOut';
}
