import type { ClubMembership, Entitlements } from '@poker-journal/api/entitlements';
import type { Database } from '../database/schema.ts';
import { HttpError } from '../http/httpError.ts';
import { calculatePromoExpiry, type ProRedemption } from './promoExpiry.ts';
import { findActiveSubscription, listPaidPeriods, listPurchases } from './purchases.ts';

/** Derives the entitlements at now from the stored transactions and promo redemptions. */
export async function getEntitlements(
  database: Database,
  userId: string,
  now: number,
): Promise<Entitlements> {
  const purchases = await listPurchases(database, userId);
  const redemptions = await database
    .selectFrom('promo_redemptions')
    .innerJoin('promo_codes', 'promo_codes.code', 'promo_redemptions.code')
    .select(['promo_codes.code', 'grant_json', 'redeemed_at'])
    .where('user_id', '=', userId)
    .orderBy('redeemed_at')
    .execute();

  const clubs: ClubMembership[] = [];
  const proRedemptions: ProRedemption[] = [];
  for (const { grant_json: grant, redeemed_at: redeemedAt } of redemptions) {
    if (grant.entitlement === 'pro') {
      proRedemptions.push({ redeemedAt, dayCount: grant.dayCount });
    } else if (!clubs.some(({ name }) => name === grant.clubName)) {
      clubs.push({ name: grant.clubName, joinedAt: redeemedAt });
    }
  }

  const subscription = findActiveSubscription(purchases, now);
  const expiresAt = Math.max(
    subscription?.expiresAt ?? 0,
    calculatePromoExpiry(proRedemptions, listPaidPeriods(purchases)),
  );
  return {
    pro: now < expiresAt ? { expiresAt, subscription } : null,
    clubs,
    promoCodes: redemptions.map(({ code }) => code),
  };
}

/** Throws a 403 HttpError unless the user has Pro at now. */
export async function assertPro(database: Database, userId: string, now: number): Promise<void> {
  const { pro } = await getEntitlements(database, userId, now);
  if (!pro) throw new HttpError(403, 'pro_required', `User ${userId} has no Pro entitlement`);
}
