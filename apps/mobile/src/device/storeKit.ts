import type { StoreKit, StoreTransaction } from '@poker-journal/storage/account/storeKit';
import * as Iap from 'expo-iap';
import { getNativeErrorCode } from './nativeError.ts';

/** Cheap once the connection is open. It fails where purchases are restricted. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

function convertPurchases(purchases: Iap.Purchase[]): StoreTransaction[] {
  return purchases.flatMap((purchase) => {
    // On iOS, purchaseToken is the transaction's JWS.
    if (!purchase.purchaseToken) return [];
    return {
      signedTransaction: purchase.purchaseToken,
      finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
    };
  });
}

export const storeKit: StoreKit = {
  async fetchProducts(productIds) {
    await connectToStore();
    const products = (await Iap.fetchProducts({ skus: productIds, type: 'subs' })) ?? [];
    return products.map(({ id, displayPrice, price = null }) => ({
      productId: id,
      displayPrice,
      price,
    }));
  },

  // On iOS, unlike Android, requestPurchase settles with the outcome of the payment sheet.
  async purchaseProduct(productId, appAccountToken) {
    try {
      await connectToStore();
      const purchases = await Iap.requestPurchase({
        type: 'subs',
        request: { apple: { sku: productId, appAccountToken } },
      });
      const [transaction] = convertPurchases([purchases ?? []].flat());
      // Without a transaction here, the outcome arrives through subscribeToTransactions.
      return transaction ? { status: 'purchased', transaction } : { status: 'pending' };
    } catch (error) {
      const errorCode = getNativeErrorCode(error);
      if (errorCode === Iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
      if (errorCode === Iap.ErrorCode.DeferredPayment) return { status: 'pending' };
      return { status: 'refused' };
    }
  },

  async restoreTransactions() {
    await connectToStore();
    await Iap.restorePurchases();
    return convertPurchases(await Iap.getAvailablePurchases());
  },

  async getUnfinishedTransactions() {
    await connectToStore();
    return convertPurchases(await Iap.getPendingTransactionsIOS());
  },

  // Events start once another method has opened the connection.
  subscribeToTransactions(listener) {
    const subscription = Iap.purchaseUpdatedListener((purchase) => {
      for (const transaction of convertPurchases([purchase])) listener(transaction);
    });
    return () => subscription.remove();
  },

  async showManageSubscriptions() {
    await connectToStore();
    await Iap.showManageSubscriptionsIOS();
  },
};
