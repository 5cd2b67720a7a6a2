import { randomUUID } from 'node:crypto';
import { createAccountManager } from '@poker-journal/storage/account/accountManager';
import { createEntitlementService } from '@poker-journal/storage/account/entitlementService';
import { vi } from 'vitest';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import { createFakeStoreKit } from '../../../dev/fakes/fakeStoreKit.ts';
import { SAMPLE_PRODUCTS } from '../../../dev/fakes/sampleProducts.ts';
import type { TestServer } from '../server/testServer.ts';

/** Returns the app's account logic on one device, connected to server. Only Apple is faked. */
export function createAccountDevice(
  server: TestServer,
  { appleSubject = randomUUID(), secureStorage = createFakeSecureStorage(), purchases = [] } = {},
) {
  const { appleId, appStore } = server.dependencies.fakeApple;
  const mocks = {
    fetch: vi.fn((request) => fetch(request)),
    showPaymentSheet: vi.fn(async () => 'purchased'),
    fetchProducts: vi.fn(async () => SAMPLE_PRODUCTS),
    showManageSubscriptions: vi.fn(async () => undefined),
    requestAppleCredential: vi.fn(async (nonce) => ({
      ...(await appleId.issueCredential({ sub: appleSubject, nonce })),
      name: 'Alex Chen',
    })),
  };

  async function createPurchase(productId, appAccountToken) {
    const transaction = appStore.buildTransaction({ productId, appAccountToken });
    purchases.push(transaction);
    return appStore.signPayload(transaction);
  }

  const storeKit = createFakeStoreKit({
    ...mocks,
    createPurchase,
    listPurchases: () => Promise.all(purchases.map((purchase) => appStore.signPayload(purchase))),
  });
  const manager = createAccountManager({
    api: server.createClient(mocks.fetch),
    secureStorage,
    requestAppleCredential: mocks.requestAppleCredential,
  });
  const service = createEntitlementService(manager, storeKit);
  return {
    manager,
    service,
    storeKit,
    mocks,
    appleSubject,
    secureStorage,
    purchases,
    createPurchase,
  };
}
