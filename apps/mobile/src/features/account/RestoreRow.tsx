import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { RowSpinner } from '../../ui/lists/RowAccessories.tsx';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction } from '../../ui/useAction.ts';
import { PURCHASE_NOTICES } from './purchaseNotices.ts';
import { useAccountServices } from './useAccount.ts';

export function RestoreRow(): ReactNode {
  const { entitlementService } = useAccountServices();
  const showToast = useShowToast();

  async function restorePurchases(): Promise<void> {
    const result = await entitlementService.restorePurchases();
    if (result === 'subscribed') showToast({ message: 'Your subscription is restored.' });
    else showToast({ message: PURCHASE_NOTICES[result].message });
  }
  const { runOperation, isPending } = useAction(restorePurchases, {
    failureMessage:
      'Couldn’t restore. Check your connection and App Store sign-in, then try again.',
  });

  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      aria-busy={isPending}
      trailing={isPending && <RowSpinner />}
      onPress={runOperation}
    />
  );
}
