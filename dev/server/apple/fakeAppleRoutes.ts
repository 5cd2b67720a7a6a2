import { DAY_MS } from '@poker-journal/journal/time/duration';
import type { AppStoreTransaction } from '@poker-journal/server/entitlements/appStoreVerifier';
import { RECEIVE_NOTIFICATION } from '@poker-journal/server/entitlements/entitlementRoutes';
import type { FastifyInstance } from 'fastify';
import type { FakeAppleApi, FakeAppleInput, SubscriptionEvent } from '../../fakes/fakeAppleApi.ts';
import { SAMPLE_PRODUCTS } from '../../fakes/sampleProducts.ts';
import type { FakeApple } from './fakeApple.ts';
import type { FakeAppStore } from './fakeAppStore.ts';

const GRACE_PERIOD_MS = 16 * DAY_MS;

/** Purchases are kept in memory, so there is nothing to restore after a restart. */
export function addFakeAppleRoutes(app: FastifyInstance, { appleId, appStore }: FakeApple): void {
  const purchasesByAccount = new Map<string, AppStoreTransaction>();

  function addRoute<Name extends keyof FakeAppleApi>(
    name: Name,
    handleRequest: (input: FakeAppleInput<Name>) => Promise<FakeAppleApi[Name]['output']>,
  ): void {
    // The only client is the preview, which shares these types.
    app.post(`/dev/apple/${name}`, ({ body }) => handleRequest(body as FakeAppleInput<Name>));
  }

  addRoute('sign-in', ({ appleAccount, nonce }) =>
    appleId.issueCredential({
      sub: appleAccount,
      nonce,
      email: `${appleAccount.toLowerCase().replaceAll(' ', '.')}@example.com`,
      email_verified: 'true',
    }),
  );

  addRoute('products', async () => SAMPLE_PRODUCTS);

  addRoute('purchase', async ({ appleAccount, productId, appAccountToken }) => {
    const purchase = appStore.buildTransaction({ productId, appAccountToken });
    purchasesByAccount.set(appleAccount, purchase);
    return { signedTransaction: await appStore.signPayload(purchase) };
  });

  addRoute('restore', async ({ appleAccount }) => {
    const purchase = purchasesByAccount.get(appleAccount);
    return { signedTransactions: purchase ? [await appStore.signPayload(purchase)] : [] };
  });

  addRoute('subscription-event', async ({ appleAccount, event }) => {
    const purchase = purchasesByAccount.get(appleAccount);
    if (!purchase) return {};
    const signedPayload = await signEventNotification(appStore, purchase, event);
    await app.inject({ method: 'POST', url: RECEIVE_NOTIFICATION.path, body: { signedPayload } });
    return {};
  });
}

function signEventNotification(
  { signNotification }: FakeAppStore,
  purchase: AppStoreTransaction,
  event: SubscriptionEvent,
): Promise<string> {
  const now = Date.now();
  const transaction = { ...purchase, signedDate: now };
  switch (event) {
    case 'cancel':
      return signNotification('DID_CHANGE_RENEWAL_STATUS', transaction, { autoRenewStatus: 0 });
    case 'resume':
      return signNotification('DID_CHANGE_RENEWAL_STATUS', transaction, { autoRenewStatus: 1 });
    case 'failRenewal':
      return signNotification(
        'DID_FAIL_TO_RENEW',
        { ...transaction, expiresDate: now },
        { gracePeriodExpiresDate: now + GRACE_PERIOD_MS },
      );
    case 'refund':
      return signNotification('REFUND', { ...transaction, revocationDate: now });
  }
}
