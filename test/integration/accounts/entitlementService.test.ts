import { formatPromoCode } from '@poker-journal/api/promoCodes';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createAccountDevice } from '../../support/accounts/testAccountDevice.ts';
import { createPromoCode } from '../../support/accounts/testPromoCodes.ts';
import { refundPurchase, sendNotification } from '../../support/accounts/testUsers.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const NETWORK_ERROR = new TypeError('fetch failed');

let server: TestServer;
let device;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  device = await signInDevice();
});
afterAll(() => server.closeServer());

async function signInDevice(options) {
  const newDevice = createAccountDevice(server, options);
  await newDevice.manager.signIn();
  return newDevice;
}

function getCachedPro({ manager } = device) {
  return manager.getAccount().entitlements.pro;
}

describe('purchaseSubscription', () => {
  it('grants the chosen plan', async () => {
    expect(await device.service.purchaseSubscription('month')).toBe('subscribed');
    expect(getCachedPro().subscription.period).toBe('month');
  });

  it('finishes a transaction that the server has stored', async () => {
    await device.service.purchaseSubscription('year');
    expect(await device.storeKit.getUnfinishedTransactions()).toEqual([]);
  });

  it.each(['pending', 'cancelled', 'refused'])('grants nothing if it is %s', async (status) => {
    device.mocks.showPaymentSheet.mockResolvedValue(status);
    expect(await device.service.purchaseSubscription('year')).toBe(status);
    expect(getCachedPro()).toBeNull();
  });

  it('leaves the transaction unfinished if the server is unreachable', async () => {
    device.mocks.fetch.mockRejectedValue(NETWORK_ERROR);
    expect(await device.service.purchaseSubscription('year')).toBe('unconfirmed');
    expect(await device.storeKit.getUnfinishedTransactions()).toHaveLength(1);
  });

  it('gives Pro to a second device at sign-in', async () => {
    await device.service.purchaseSubscription('year');
    expect(getCachedPro(await signInDevice({ appleSubject: device.appleSubject }))).not.toBeNull();
  });
});

it('grants Pro when the store reports an approved purchase', async () => {
  device.service.observeTransactions();
  const { userId } = device.manager.getAccount();
  device.storeKit.deliverTransaction(await device.createPurchase('pro.yearly', userId));
  await new Promise(device.manager.subscribeToAccount);
  expect(getCachedPro()).not.toBeNull();
});

describe('getEntitlements', () => {
  it('submits an unconfirmed purchase', async () => {
    device.mocks.fetch.mockRejectedValueOnce(NETWORK_ERROR);
    await device.service.purchaseSubscription('year');
    expect((await device.service.getEntitlements()).pro).not.toBeNull();
  });

  it('submits an unconfirmed purchase that is queued after an invalid one', async () => {
    device.storeKit.deliverTransaction('not-a-jws');
    device.mocks.fetch.mockRejectedValueOnce(NETWORK_ERROR);
    await device.service.purchaseSubscription('year');
    expect((await device.service.getEntitlements()).pro).not.toBeNull();
  });

  it('returns the cached entitlements if the server is unreachable', async () => {
    await device.service.purchaseSubscription('year');
    device.mocks.fetch.mockRejectedValue(NETWORK_ERROR);
    expect((await device.service.getEntitlements()).pro).not.toBeNull();
  });

  it('removes Pro after a refund', async () => {
    await device.service.purchaseSubscription('year');
    await refundPurchase(server, device.purchases[0]);
    expect((await device.service.getEntitlements()).pro).toBeNull();
  });
});

describe('restorePurchases', () => {
  it('reports that there is nothing to restore', async () => {
    expect(await device.service.restorePurchases()).toBe('nothingToRestore');
  });

  it('moves the subscription of a deleted account to the new account', async () => {
    await device.service.purchaseSubscription('year');
    await device.manager.deleteAccount();
    await device.manager.signIn();
    expect(await device.service.restorePurchases()).toBe('subscribed');
  });

  it("reports another account's subscription", async () => {
    await device.service.purchaseSubscription('year');
    const otherDevice = await signInDevice({ purchases: device.purchases });
    expect(await otherDevice.service.restorePurchases()).toBe('ownedByAnotherAccount');
  });

  it('rejects if the server is unreachable', async () => {
    device.mocks.fetch.mockRejectedValue(NETWORK_ERROR);
    await device.service.purchaseSubscription('year');
    await expect(device.service.restorePurchases()).rejects.toMatchObject({
      failure: { kind: 'network' },
    });
  });
});

describe('redeemPromo', () => {
  it('accepts a code in lowercase with separators', async () => {
    await device.service.redeemPromo(formatPromoCode(await createPromoCode(server)).toLowerCase());
    expect(getCachedPro()).not.toBeNull();
  });

  it.each([
    ['ABC', 'A code has 12 letters and digits. Check it and try again.'],
    ['AAAA-BBBB-CCCC', 'We don’t recognise that code. Check it and try again.'],
  ])('refuses %s with a message for the player', async (codeText, userMessage) => {
    await expect(device.service.redeemPromo(codeText)).rejects.toMatchObject({ userMessage });
  });

  it('caches the grant when it is repeated after a lost response', async () => {
    const code = await createPromoCode(server);
    device.mocks.fetch.mockImplementationOnce(async (request) => {
      await fetch(request);
      throw NETWORK_ERROR;
    });
    await expect(device.service.redeemPromo(code)).rejects.toThrow();
    await expect(device.service.redeemPromo(code)).rejects.toThrow('promo_already_redeemed');
    expect(getCachedPro()).not.toBeNull();
  });
});

it('rejects getPlans if the store offers no product', async () => {
  device.mocks.fetchProducts.mockResolvedValue([]);
  await expect(device.service.getPlans()).rejects.toThrow('offers none of');
});

it("refreshes the subscription after the store's sheet closes", async () => {
  await device.service.purchaseSubscription('year');
  device.mocks.showManageSubscriptions.mockImplementation(() =>
    sendNotification(server, 'DID_CHANGE_RENEWAL_STATUS', device.purchases[0], {
      autoRenewStatus: 0,
    }),
  );
  await device.service.manageSubscription();
  expect(getCachedPro().subscription.status).toBe('cancelled');
});
