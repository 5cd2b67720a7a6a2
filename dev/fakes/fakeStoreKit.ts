import type {
  StoreKit,
  StorePurchaseResult,
  StoreTransaction,
} from '@poker-journal/storage/account/storeKit';

/** The parts of a purchase that involve the player or Apple's servers. */
export interface FakeStoreKitOptions extends Pick<
  StoreKit,
  'fetchProducts' | 'showManageSubscriptions'
> {
  showPaymentSheet: (productId: string) => Promise<StorePurchaseResult['status']>;
  /** Returns the signed transaction. */
  createPurchase: (productId: string, appAccountToken: string) => Promise<string>;
  /** Returns the signed transactions of the active subscriptions. */
  listPurchases: () => Promise<string[]>;
}

export interface FakeStoreKit extends StoreKit {
  /** Reports a transaction that completed outside the app, such as an approved purchase. */
  deliverTransaction: (signedTransaction: string) => void;
}

/** Implements StoreKit's queue of unfinished transactions. */
export function createFakeStoreKit(options: FakeStoreKitOptions): FakeStoreKit {
  const unfinishedTransactions = new Set<string>();
  const listeners = new Set<(transaction: StoreTransaction) => void>();

  function buildTransaction(signedTransaction: string): StoreTransaction {
    return {
      signedTransaction,
      async finishTransaction() {
        unfinishedTransactions.delete(signedTransaction);
      },
    };
  }

  function deliverTransaction(signedTransaction: string): void {
    unfinishedTransactions.add(signedTransaction);
    for (const listener of listeners) listener(buildTransaction(signedTransaction));
  }

  return {
    deliverTransaction,
    fetchProducts: options.fetchProducts,
    showManageSubscriptions: options.showManageSubscriptions,
    restoreTransactions: async () => (await options.listPurchases()).map(buildTransaction),
    getUnfinishedTransactions: async () => [...unfinishedTransactions].map(buildTransaction),

    async purchaseProduct(productId, appAccountToken) {
      const status = await options.showPaymentSheet(productId);
      if (status !== 'purchased') return { status };
      const signedTransaction = await options.createPurchase(productId, appAccountToken);
      // expo-iap reports a purchase to its listeners and also returns it.
      deliverTransaction(signedTransaction);
      return { status, transaction: buildTransaction(signedTransaction) };
    },

    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
