import type { Account } from '@poker-journal/api/accounts';
import { hasPro } from '@poker-journal/api/entitlements';
import type { SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import { useState } from 'react';
import { useServices } from '../../services/services.ts';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { PURCHASE_NOTICES, type PurchaseNoticeName } from '../account/purchaseNotices.ts';
import { SignInSheet } from '../account/SignInSheet.tsx';
import { useAccountServices } from '../account/useAccount.ts';

export interface PurchaseFlow {
  /** How the last attempt ended, unless it granted Pro. */
  noticeName: PurchaseNoticeName | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  startPurchase: (period: SubscriptionPeriod) => void;
  startRestore: () => void;
  /** Submits an unconfirmed purchase again, without a second payment. */
  confirmPurchase: () => void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { getNow, playHaptic } = useServices();
  const { manager, entitlementService } = useAccountServices();
  const openSheet = useOpenSheet();
  const [noticeName, setNoticeName] = useState<PurchaseNoticeName | null>(null);

  function showResult(result: PurchaseNoticeName | 'subscribed'): void {
    if (result === 'subscribed') {
      playHaptic('success');
      return;
    }
    if (PURCHASE_NOTICES[result].color === 'loss') playHaptic('error');
    setNoticeName(result);
  }

  const purchaseAction = useAction(async (period: SubscriptionPeriod) => {
    showResult(await entitlementService.purchaseSubscription(period));
  });
  const restoreAction = useAction(async () => {
    showResult(await entitlementService.restorePurchases().catch(() => 'restoreFailed' as const));
  });
  const confirmationAction = useAction(() => entitlementService.getEntitlements());

  /** Signs in first if needed. An account that turns out to have Pro skips runAction. */
  function startAttempt(runAction: () => void): void {
    function handleSignedIn({ entitlements }: Account): void {
      if (!hasPro(entitlements, getNow())) runAction();
    }
    setNoticeName(null);
    if (manager.getAccount()) runAction();
    else openSheet(<SignInSheet onSignedIn={handleSignedIn} />);
  }

  return {
    noticeName,
    isPurchasing: purchaseAction.isPending || confirmationAction.isPending,
    isRestoring: restoreAction.isPending,
    startPurchase: (period) => startAttempt(() => purchaseAction.runOperation(period)),
    startRestore: () => startAttempt(restoreAction.runOperation),
    confirmPurchase: confirmationAction.runOperation,
  };
}
