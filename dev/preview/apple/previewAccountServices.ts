import type { AppleCredential } from '@poker-journal/api/accounts';
import type { ApiClient } from '@poker-journal/api/client';
import type { AccountServices } from '@poker-journal/mobile/services/account.ts';
import { createAccountManager } from '@poker-journal/storage/account/accountManager';
import { createEntitlementService } from '@poker-journal/storage/account/entitlementService';
import type { ShowDialog } from '../../fakes/fakeAlerts.tsx';
import type { FakeAppleApi } from '../../fakes/fakeAppleApi.ts';
import { FakeAppleButton } from '../../fakes/FakeAppleButton.tsx';
import { createFakeStoreKit } from '../../fakes/fakeStoreKit.ts';
import { browserSecureStorage } from '../browserSecureStorage.ts';
import { getAppleAccount, setAppleAccount } from './appleAccount.ts';
import { buildSignInDialog, PAYMENT_DIALOG, SUBSCRIPTION_DIALOG } from './appleDialogs.ts';

/** Returns the app's real account logic, with dialogs in place of Apple's sheets. */
export function createPreviewAccountServices(
  api: ApiClient,
  serverUrl: string,
  showDialog: ShowDialog,
): AccountServices {
  async function callFakeApple<Name extends keyof FakeAppleApi>(
    name: Name,
    input: FakeAppleApi[Name]['input'],
  ): Promise<FakeAppleApi[Name]['output']> {
    const response = await fetch(`${serverUrl}/dev/apple/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...input, appleAccount: getAppleAccount() }),
    });
    if (!response.ok) throw new Error(`POST /dev/apple/${name} returned ${response.status}`);
    return response.json();
  }

  async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
    const appleAccount = await showDialog(buildSignInDialog());
    if (appleAccount === null) return null;
    setAppleAccount(appleAccount);
    return { ...(await callFakeApple('sign-in', { nonce })), name: appleAccount };
  }

  const storeKit = createFakeStoreKit({
    fetchProducts: () => callFakeApple('products', {}),
    showPaymentSheet: () => showDialog(PAYMENT_DIALOG),
    async createPurchase(productId, appAccountToken) {
      return (await callFakeApple('purchase', { productId, appAccountToken })).signedTransaction;
    },
    listPurchases: async () => (await callFakeApple('restore', {})).signedTransactions,
    async showManageSubscriptions() {
      const event = await showDialog(SUBSCRIPTION_DIALOG);
      if (event !== null) await callFakeApple('subscription-event', { event });
    },
  });
  const manager = createAccountManager({
    api,
    secureStorage: browserSecureStorage,
    requestAppleCredential,
  });
  const entitlementService = createEntitlementService(manager, storeKit);
  return { manager, entitlementService, AppleButton: FakeAppleButton };
}
