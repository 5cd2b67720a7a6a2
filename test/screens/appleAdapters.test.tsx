// The adapters run through the libraries' own JavaScript. Only the native modules are mocked.

import { requestAppleCredential } from '@poker-journal/mobile/device/appleSignIn.tsx';
import { storeKit } from '@poker-journal/mobile/device/storeKit.ts';
import nativeAuthentication from 'expo-apple-authentication/build/ExpoAppleAuthentication';
import nativeIap from 'expo-iap/build/ExpoIapModule';

jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  requestAsync: jest.fn(),
  formatFullName: ({ givenName }) => givenName ?? '',
}));

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const nativeModule = {
    initConnection: async () => true,
    syncIOS: async () => true,
    addListener: jest.fn(),
    fetchProducts: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailableItems: jest.fn(),
    getPendingTransactionsIOS: jest.fn(),
    requestPurchase: jest.fn(),
  };
  return {
    __esModule: true,
    default: nativeModule,
    getNativeModule: () => nativeModule,
    NATIVE_ERROR_CODES: {},
  };
});

const NATIVE_PURCHASE = {
  id: '2000000000000001',
  transactionId: '2000000000000001',
  productId: 'pro.yearly',
  purchaseToken: 'signed-transaction',
  purchaseState: 'purchased',
  transactionDate: 0,
  store: 'apple',
  quantity: 1,
  isAutoRenewing: true,
};
const EXPECTED_TRANSACTION = { signedTransaction: 'signed-transaction' };

beforeEach(() => jest.clearAllMocks());

describe('requestAppleCredential', () => {
  const tokens = { identityToken: 'identity-token', authorizationCode: 'authorization-code' };

  test('passes the nonce unchanged', async () => {
    nativeAuthentication.requestAsync.mockResolvedValue({ ...tokens, user: 'user' });
    await requestAppleCredential('nonce');
    expect(nativeAuthentication.requestAsync.mock.calls[0][0].nonce).toBe('nonce');
  });

  test.each(['Alex', null])('returns the tokens with the name %s', async (name) => {
    const fullName = { givenName: name };
    nativeAuthentication.requestAsync.mockResolvedValue({ ...tokens, user: 'user', fullName });
    expect(await requestAppleCredential('nonce')).toEqual({ ...tokens, name });
  });

  test('returns null if the player cancels', async () => {
    nativeAuthentication.requestAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await requestAppleCredential('nonce')).toBeNull();
  });

  test('rejects after any other failure', async () => {
    nativeAuthentication.requestAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(requestAppleCredential('nonce')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describe('storeKit', () => {
  test("returns the store's formatted price", async () => {
    const prices = { displayPrice: 'NT$990', price: 990 };
    nativeIap.fetchProducts.mockResolvedValue([{ id: 'pro.yearly', platform: 'ios', ...prices }]);
    const products = await storeKit.fetchProducts(['pro.yearly']);
    expect(products).toEqual([{ productId: 'pro.yearly', ...prices }]);
  });

  test('buys a subscription with appAccountToken', async () => {
    nativeIap.requestPurchase.mockResolvedValue(NATIVE_PURCHASE);
    const result = await storeKit.purchaseProduct('pro.yearly', 'user-id');
    expect(result).toMatchObject({ status: 'purchased', transaction: EXPECTED_TRANSACTION });
    expect(nativeIap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: 'pro.yearly', appAccountToken: 'user-id' } },
    });
  });

  test('finishes a transaction only on request', async () => {
    nativeIap.requestPurchase.mockResolvedValue(NATIVE_PURCHASE);
    const { transaction } = await storeKit.purchaseProduct('pro.yearly', 'user-id');
    expect(nativeIap.finishTransaction).not.toHaveBeenCalled();
    await transaction.finishTransaction();
    expect(nativeIap.finishTransaction).toHaveBeenCalledWith(NATIVE_PURCHASE, false);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['purchase-error', 'refused'],
  ])('reports the native error %s as %s', async (code, status) => {
    const nativeError = new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code })}`);
    nativeIap.requestPurchase.mockRejectedValue(nativeError);
    expect(await storeKit.purchaseProduct('pro.yearly', 'user-id')).toEqual({ status });
  });

  test.each([
    ['restoreTransactions', 'getAvailableItems'],
    ['getUnfinishedTransactions', 'getPendingTransactionsIOS'],
  ])('%s returns the purchases of %s', async (methodName, nativeMethodName) => {
    nativeIap[nativeMethodName].mockResolvedValue([NATIVE_PURCHASE]);
    expect(await storeKit[methodName]()).toMatchObject([EXPECTED_TRANSACTION]);
  });

  test('reports a purchase event to its subscriber', () => {
    const listener = jest.fn();
    storeKit.subscribeToTransactions(listener);
    const [, emitPurchase] = nativeIap.addListener.mock.calls[0];
    emitPurchase(NATIVE_PURCHASE);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_TRANSACTION));
  });
});
