import { getErrorCode } from '@poker-journal/api/apiError';
import { RuleError } from '@poker-journal/journal/ruleError';
import { getUserId } from '@poker-journal/storage/account/accountManager';
import { VAULT_LINK } from '@poker-journal/storage/sync/vaultLink';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { useServices } from '../../services/services.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { RowSpinner } from '../../ui/lists/RowAccessories.tsx';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction } from '../../ui/useAction.ts';
import { useSyncManager, useSyncStatus } from '../sync/useSync.ts';
import { useAccountServices, useActivePro } from './useAccount.ts';

const SIGN_OUT_MESSAGE = 'Your journal stays on this device. Sync stops until you sign in again.';
const PENDING_DELETION_WARNING =
  'Your cloud data hasn’t been deleted yet. Go online first, or it stays until you sign in again on this device.';
const DELETION_WARNING =
  'Your cloud data, promo codes and club memberships are deleted for good. Your journal stays on this device.';
const BILLING_WARNING = 'Apple keeps billing you until you cancel in Manage subscription.';

function rethrowDeletionError(error: unknown): never {
  if (getErrorCode(error) !== 'unauthorized') throw error;
  throw new RuleError(
    'accessToken was refused during account deletion',
    'You’ve been signed out. Sign in again to delete your account.',
  );
}

export function AccountActions(): ReactNode {
  const { confirmAction } = useServices();
  const { manager } = useAccountServices();
  const showToast = useShowToast();
  const syncManager = useSyncManager();
  const isDeletionPending = useSyncStatus().state === 'deletionPending';
  const vaultLink = useLocalValue(VAULT_LINK);
  const subscription = useActivePro()?.subscription;
  const isBilled = subscription && subscription.status !== 'cancelled';

  async function signOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: isDeletionPending ? PENDING_DELETION_WARNING : SIGN_OUT_MESSAGE,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await manager.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: isBilled ? `${DELETION_WARNING}\n\n${BILLING_WARNING}` : DELETION_WARNING,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isVaultOwner = vaultLink?.userId === getUserId(manager);
    await manager.deleteAccount().catch(rethrowDeletionError);
    if (isVaultOwner) await syncManager.unlinkVault();
    showToast({ message: 'Your account has been deleted. Your journal is still here.' });
  }

  const signOutAction = useAction(signOut);
  const deleteAction = useAction(deleteAccount, {
    failureMessage: 'Couldn’t delete your account. Check your connection and try again.',
  });

  return (
    <ListPanel>
      <ListRow
        icon={LogOut}
        title="Sign out"
        trailing={null}
        onPress={signOutAction.runOperation}
      />
      <ListRow
        icon={UserRoundX}
        iconColor="loss"
        title="Delete account"
        titleColor="loss"
        aria-busy={deleteAction.isPending}
        trailing={deleteAction.isPending && <RowSpinner />}
        onPress={deleteAction.runOperation}
      />
    </ListPanel>
  );
}
