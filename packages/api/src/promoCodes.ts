import Joi from 'joi';
import type { Endpoint } from './endpoint.ts';
import { entitlementsSchema, type Entitlements } from './entitlements.ts';

/** Crockford's Base32, which omits I, L, O and U. */
export const PROMO_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 bits of entropy. */
export const PROMO_CODE_LENGTH = 12;

export type PromoGrant =
  { entitlement: 'pro'; dayCount: number } | { entitlement: 'club'; clubName: string };

export interface PromoRedemption {
  grant: PromoGrant;
  entitlements: Entitlements;
}

/** Validates the result of normalizePromoCode. */
export const promoCodeSchema = Joi.string().alphanum().length(PROMO_CODE_LENGTH).required();

/** Error codes: `promo_not_found`, `promo_already_redeemed`, `promo_expired`, `promo_exhausted`. */
export const REDEEM_PROMO_CODE: Endpoint<{ code: string }, PromoRedemption> = {
  method: 'POST',
  path: '/v1/promo-redemptions',
  tokenKind: 'user',
  isIdempotent: false,
  inputSchema: Joi.object({ code: promoCodeSchema }),
  outputSchema: Joi.object<PromoRedemption>({
    grant: Joi.alternatives(
      Joi.object({ entitlement: 'pro', dayCount: Joi.number() }),
      Joi.object({ entitlement: 'club', clubName: Joi.string() }),
    ),
    entitlements: entitlementsSchema,
  }).prefs({ presence: 'required' }),
};

/** Removes separators, and maps lowercase, full-width and confusable characters to the alphabet. */
export function normalizePromoCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

/** Returns "7K2M-9QXD-4HBW" for "7K2M9QXD4HBW". */
export function formatPromoCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
