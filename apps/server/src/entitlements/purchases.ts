import type { Subscription } from '@poker-journal/api/entitlements';
import { getProductPeriod } from '@poker-journal/api/subscriptionProducts';
import type { Selectable } from 'kysely';
import type { Database } from '../database/schema.ts';
import type { PaidPeriod } from './promoExpiry.ts';
import type { EntitlementTables } from './tables.ts';

/** A transaction with the renewal state of its subscription. */
type Purchase = Selectable<EntitlementTables['subscriptions']> &
  EntitlementTables['app_store_transactions'];

/** Returns the user's purchases, oldest first. */
export function listPurchases(database: Database, userId: string): Promise<Purchase[]> {
  return database
    .selectFrom('subscriptions')
    .innerJoin(
      'app_store_transactions as transactions',
      'transactions.original_transaction_id',
      'subscriptions.original_transaction_id',
    )
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('purchased_at')
    .execute();
}

function toSubscription(purchase: Purchase, now: number): Subscription {
  const period = getProductPeriod(purchase.product_id);
  if (now >= purchase.expires_at) {
    return { period, status: 'grace_period', expiresAt: purchase.grace_period_expires_at ?? 0 };
  }
  const status = purchase.will_renew ? 'renewing' : 'cancelled';
  return { period, status, expiresAt: purchase.expires_at };
}

/** Returns the subscription that is active at now. Of several, the one that expires last. */
export function findActiveSubscription(purchases: Purchase[], now: number): Subscription | null {
  // The latest purchase of a subscription supersedes its earlier periods and plans.
  const latestPurchases = new Map(
    purchases.map((purchase) => [purchase.original_transaction_id, purchase]),
  );
  const activeSubscriptions = [...latestPurchases.values()]
    .filter((purchase) => purchase.revoked_at === null)
    .map((purchase) => toSubscription(purchase, now))
    .filter(({ expiresAt }) => now < expiresAt);
  return activeSubscriptions.sort((left, right) => right.expiresAt - left.expiresAt)[0] ?? null;
}

/** A refund ends its period. */
export function listPaidPeriods(purchases: Purchase[]): PaidPeriod[] {
  return purchases
    .map((purchase) => ({
      startedAt: purchase.purchased_at,
      endedAt: Math.min(purchase.expires_at, purchase.revoked_at ?? Infinity),
    }))
    .filter(({ startedAt, endedAt }) => startedAt < endedAt);
}
