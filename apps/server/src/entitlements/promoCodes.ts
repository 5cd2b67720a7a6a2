import { randomInt } from 'node:crypto';
import {
  PROMO_CODE_ALPHABET,
  PROMO_CODE_LENGTH,
  type PromoGrant,
} from '@poker-journal/api/promoCodes';
import { runWithUserLock } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import { HttpError } from '../http/httpError.ts';
import { getEntitlements } from './entitlements.ts';

export interface PromoTerms {
  grant: PromoGrant;
  /** The number of accounts that can redeem each code. */
  maxUseCount: number;
  /** The first instant at which the code is refused. */
  expiresAt: number;
}

export function generatePromoCode(): string {
  return Array.from({ length: PROMO_CODE_LENGTH }, () =>
    PROMO_CODE_ALPHABET.charAt(randomInt(PROMO_CODE_ALPHABET.length)),
  ).join('');
}

/** Returns the codes that were inserted. A code that already exists keeps its terms. */
export async function insertPromoCodes(
  database: Database,
  codes: string[],
  { grant, maxUseCount, expiresAt }: PromoTerms,
): Promise<string[]> {
  const columns = { grant_json: grant, max_use_count: maxUseCount, expires_at: expiresAt };
  const rows = await database
    .insertInto('promo_codes')
    .values(codes.map((code) => ({ code, ...columns })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('code')
    .execute();
  return rows.map(({ code }) => code);
}

export function redeemPromoCode(
  database: Database,
  userId: string,
  code: string,
  now: number,
): Promise<PromoGrant> {
  // The lock serializes one user's redemptions, so that each reads the result of the previous one.
  return runWithUserLock(database, userId, async (transaction) => {
    const { promoCodes } = await getEntitlements(transaction, userId, now);
    if (promoCodes.includes(code)) {
      throw new HttpError(
        409,
        'promo_already_redeemed',
        `User ${userId} has already redeemed code`,
      );
    }

    const grant = await incrementUseCount(transaction, code, now);
    await transaction
      .insertInto('promo_redemptions')
      .values({ user_id: userId, code, redeemed_at: now })
      .execute();
    return grant;
  });
}

/** Checks the limits under a row lock, so that they hold under concurrent redemption. */
async function incrementUseCount(
  transaction: Database,
  code: string,
  now: number,
): Promise<PromoGrant> {
  const promoCode = await transaction
    .selectFrom('promo_codes')
    .selectAll()
    .where('code', '=', code)
    .forUpdate()
    .executeTakeFirst();
  if (!promoCode) throw new HttpError(404, 'promo_not_found', 'code does not exist');
  if (now >= promoCode.expires_at) {
    const message = `code expired at ${new Date(promoCode.expires_at).toISOString()}`;
    throw new HttpError(410, 'promo_expired', message);
  }
  if (promoCode.use_count >= promoCode.max_use_count) {
    const message = `code has reached its use limit (${promoCode.max_use_count})`;
    throw new HttpError(410, 'promo_exhausted', message);
  }

  await transaction
    .updateTable('promo_codes')
    .set({ use_count: promoCode.use_count + 1 })
    .where('code', '=', code)
    .execute();
  return promoCode.grant_json;
}
