export interface StoreProduct {
  productId: string;
  /** Formatted by the store, in the currency of the player's storefront. */
  displayPrice: string;
  /** Major units. Only for comparing products. */
  price: number | null;
}

export interface StoreTransaction {
  /** The StoreKit 2 JWS. */
  signedTransaction: string;
  /** Until this is called, the store delivers the transaction again at every launch. */
  finishTransaction: () => Promise<void>;
}

/** A `pending` purchase awaits approval, by a parent or by the bank. */
export type StorePurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The App Store on the device. */
export interface StoreKit {
  fetchProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  purchaseProduct: (productId: string, appAccountToken: string) => Promise<StorePurchaseResult>;
  /** Authenticates with the store and returns the active subscriptions. */
  restoreTransactions: () => Promise<StoreTransaction[]>;
  getUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Reports renewals and approved purchases. Returns the function that unsubscribes. */
  subscribeToTransactions: (listener: (transaction: StoreTransaction) => void) => () => void;
  /** Resolves when the store's subscription sheet closes. */
  showManageSubscriptions: () => Promise<void>;
}
