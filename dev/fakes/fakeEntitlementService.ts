import type { Entitlements, Subscription } from '@poker-journal/api/entitlements';
import type { PromoGrant } from '@poker-journal/api/promoCodes';
import type { SubscriptionPeriod } from '@poker-journal/api/subscriptionProducts';
import { RuleError } from '@poker-journal/journal/ruleError';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import type { AccountManager } from '@poker-journal/storage/account/accountManager';
import {
  NO_ENTITLEMENTS,
  type EntitlementService,
  type PurchaseResult,
  type RestoreResult,
} from '@poker-journal/storage/account/entitlementService';
import { parsePromoCode, PROMO_REFUSAL_MESSAGES } from '@poker-journal/storage/account/promoErrors';
import {
  buildSubscriptionPlans,
  type SubscriptionPlan,
} from '@poker-journal/storage/account/subscriptionPlans';
import { SAMPLE_PRODUCTS } from './sampleProducts.ts';
import { SAMPLE_PROMO_CODES } from './samplePromoCodes.ts';

const PERIOD_DAY_COUNTS = { year: 365, month: 30 };

/** Returns the results that its fields hold and accepts the sample codes, without a server. */
export class FakeEntitlementService implements EntitlementService {
  entitlements = NO_ENTITLEMENTS;
  purchaseResult: PurchaseResult = 'subscribed';
  restoreResult: RestoreResult = 'nothingToRestore';
  private readonly accountManager: AccountManager;

  constructor(accountManager: AccountManager) {
    this.accountManager = accountManager;
  }

  async getEntitlements(): Promise<Entitlements> {
    await this.updateEntitlements({});
    return this.entitlements;
  }

  async getPlans(): Promise<SubscriptionPlan[]> {
    return buildSubscriptionPlans(SAMPLE_PRODUCTS);
  }

  async purchaseSubscription(period: SubscriptionPeriod): Promise<PurchaseResult> {
    if (this.purchaseResult === 'subscribed') await this.grantSubscription({ period });
    return this.purchaseResult;
  }

  async restorePurchases(): Promise<RestoreResult> {
    if (this.restoreResult === 'subscribed') await this.grantSubscription();
    return this.restoreResult;
  }

  async redeemPromo(codeText: string): Promise<PromoGrant> {
    const code = parsePromoCode(codeText);
    const grant = SAMPLE_PROMO_CODES[code];
    if (!grant) throw new RuleError('code is not a sample', PROMO_REFUSAL_MESSAGES.promo_not_found);
    await this.updateEntitlements({
      promoCodes: [...this.entitlements.promoCodes, code],
      ...(grant.entitlement === 'pro'
        ? { pro: { expiresAt: Date.now() + grant.dayCount * DAY_MS, subscription: null } }
        : { clubs: [{ name: grant.clubName, joinedAt: Date.now() }] }),
    });
    return grant;
  }

  /** Behaves as if the player turned renewal off. */
  manageSubscription(): Promise<void> {
    return this.grantSubscription({ ...this.entitlements.pro?.subscription, status: 'cancelled' });
  }

  observeTransactions(): () => void {
    return () => undefined;
  }

  grantSubscription({
    period = 'year',
    status = 'renewing',
    expiresAt = Date.now() + PERIOD_DAY_COUNTS[period] * DAY_MS,
  }: Partial<Subscription> = {}): Promise<void> {
    return this.updateEntitlements({
      pro: { expiresAt, subscription: { period, status, expiresAt } },
    });
  }

  async updateEntitlements(changes: Partial<Entitlements>): Promise<void> {
    this.entitlements = { ...this.entitlements, ...changes };
    const account = this.accountManager.getAccount();
    if (account) await this.accountManager.saveEntitlements(account.userId, this.entitlements);
  }
}
