import { getErrorCode } from '@poker-journal/api/apiError';
import { SUBMIT_TRANSACTION, type Entitlements } from '@poker-journal/api/entitlements';
import { REDEEM_PROMO_CODE, type PromoGrant } from '@poker-journal/api/promoCodes';
import { PRO_PRODUCT_IDS, type SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import { getUserId, type AccountManager } from './accountManager.ts';
import { convertPromoError, parsePromoCode } from './promoErrors.ts';
import type { StoreKit, StoreTransaction } from './storeKit.ts';
import { buildSubscriptionPlans, type SubscriptionPlan } from './subscriptionPlans.ts';

export const NO_ENTITLEMENTS: Entitlements = { pro: null, clubs: [], promoCodes: [] };

type SubmissionResult = 'subscribed' | 'refused' | 'ownedByAnotherAccount';

/** `unconfirmed`: the store charged the player, but the server has not stored the transaction. */
export type PurchaseResult = SubmissionResult | 'pending' | 'cancelled' | 'unconfirmed';

export type RestoreResult = 'subscribed' | 'ownedByAnotherAccount' | 'nothingToRestore';

/** Every method that changes entitlements saves them to the AccountManager. */
export interface EntitlementService {
  /**
   * Submits unconfirmed purchases and refreshes the account. Returns the cached entitlements if the
   * server is unreachable.
   */
  getEntitlements: () => Promise<Entitlements>;
  /** Rejects if the store offers no plan. */
  getPlans: () => Promise<SubscriptionPlan[]>;
  purchaseSubscription: (period: SubscriptionPeriod) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<RestoreResult>;
  /** Rejects with a RuleError if codeText is malformed or refused. */
  redeemPromo: (codeText: string) => Promise<PromoGrant>;
  manageSubscription: () => Promise<void>;
  /** Submits transactions as the store reports them. Returns the function that stops. */
  observeTransactions: () => () => void;
}

export function createEntitlementService(
  accountManager: AccountManager,
  storeKit: StoreKit,
): EntitlementService {
  const { client } = accountManager;

  /** Finishes transaction only after the server has stored it. */
  async function submitTransaction(transaction: StoreTransaction): Promise<SubmissionResult> {
    const result = await uploadTransaction(transaction);
    // After a failure here the store delivers the transaction again, and the upload is idempotent.
    await transaction.finishTransaction().catch(() => undefined);
    return result;
  }

  async function uploadTransaction({
    signedTransaction,
  }: StoreTransaction): Promise<SubmissionResult> {
    const userId = getUserId(accountManager);
    try {
      const entitlements = await client.sendRequest(SUBMIT_TRANSACTION, { signedTransaction });
      await accountManager.saveEntitlements(userId, entitlements);
      return entitlements.pro?.subscription ? 'subscribed' : 'refused';
    } catch (error) {
      if (getErrorCode(error) === 'subscription_in_use') return 'ownedByAnotherAccount';
      throw error;
    }
  }

  /** A transaction that cannot be submitted stays unfinished, and getEntitlements retries it. */
  function submitOrDefer(transaction: StoreTransaction): Promise<PurchaseResult> {
    return submitTransaction(transaction).catch(() => 'unconfirmed');
  }

  async function getEntitlements(): Promise<Entitlements> {
    if (!accountManager.getAccount()) return NO_ENTITLEMENTS;
    const transactions = await storeKit.getUnfinishedTransactions().catch(() => []);
    for (const transaction of transactions) await submitOrDefer(transaction);
    await accountManager.refreshAccount().catch(() => undefined);
    return accountManager.getAccount()?.entitlements ?? NO_ENTITLEMENTS;
  }

  return {
    getEntitlements,
    observeTransactions: () =>
      storeKit.subscribeToTransactions((transaction) => void submitOrDefer(transaction)),

    async getPlans() {
      const productIds = Object.values(PRO_PRODUCT_IDS);
      const plans = buildSubscriptionPlans(await storeKit.fetchProducts(productIds));
      if (plans.length === 0) throw new Error(`The store offers none of ${productIds.join(', ')}`);
      return plans;
    },

    async purchaseSubscription(period) {
      const userId = getUserId(accountManager);
      const result = await storeKit.purchaseProduct(PRO_PRODUCT_IDS[period], userId);
      return result.status === 'purchased' ? submitOrDefer(result.transaction) : result.status;
    },

    async restorePurchases() {
      const transactions = await storeKit.restoreTransactions();
      const results = new Set<SubmissionResult>();
      for (const transaction of transactions) results.add(await submitTransaction(transaction));
      if (results.has('subscribed')) return 'subscribed';
      return results.has('ownedByAnotherAccount') ? 'ownedByAnotherAccount' : 'nothingToRestore';
    },

    async redeemPromo(codeText) {
      const userId = getUserId(accountManager);
      const code = parsePromoCode(codeText);
      try {
        const { grant, entitlements } = await client.sendRequest(REDEEM_PROMO_CODE, { code });
        await accountManager.saveEntitlements(userId, entitlements);
        return grant;
      } catch (error) {
        // The response to an earlier attempt may have been lost.
        if (getErrorCode(error) === 'promo_already_redeemed') await getEntitlements();
        throw convertPromoError(error);
      }
    },

    async manageSubscription() {
      await storeKit.showManageSubscriptions();
      await getEntitlements();
    },
  };
}
