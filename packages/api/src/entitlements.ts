import Joi from 'joi';
import type { Endpoint } from './endpoint.ts';
import { SUBSCRIPTION_PERIODS, type SubscriptionPeriod } from './subscriptionProducts.ts';

/** In `grace_period` a renewal payment has failed and Apple is retrying it. */
const SUBSCRIPTION_STATUSES = ['renewing', 'cancelled', 'grace_period'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface Subscription {
  period: SubscriptionPeriod;
  status: SubscriptionStatus;
  /** The end of the paid period, or of the grace period. */
  expiresAt: number;
}

export interface ProEntitlement {
  /** The latest expiry among the subscription and the redeemed promo codes. */
  expiresAt: number;
  /** Null if only promo codes grant Pro. */
  subscription: Subscription | null;
}

export interface ClubMembership {
  name: string;
  joinedAt: number;
}

export interface Entitlements {
  pro: ProEntitlement | null;
  clubs: ClubMembership[];
  /** The codes that the user has redeemed, oldest first. */
  promoCodes: string[];
}

export const entitlementsSchema = Joi.object<Entitlements>({
  pro: Joi.object({
    expiresAt: Joi.number(),
    subscription: Joi.object({
      period: Joi.valid(...SUBSCRIPTION_PERIODS),
      status: Joi.valid(...SUBSCRIPTION_STATUSES),
      expiresAt: Joi.number(),
    }).allow(null),
  }).allow(null),
  clubs: Joi.array().items(Joi.object({ name: Joi.string(), joinedAt: Joi.number() })),
  promoCodes: Joi.array().items(Joi.string()),
}).prefs({ presence: 'required' });

/** Takes a StoreKit 2 JWS. Error codes: `invalid_transaction`, `subscription_in_use`. */
export const SUBMIT_TRANSACTION: Endpoint<{ signedTransaction: string }, Entitlements> = {
  method: 'POST',
  path: '/v1/app-store/transactions',
  tokenKind: 'user',
  isIdempotent: true,
  inputSchema: Joi.object({ signedTransaction: Joi.string().required() }),
  outputSchema: entitlementsSchema,
};

/** Returns the Pro entitlement unless it has expired since entitlements was fetched. */
export function getActivePro({ pro }: Entitlements, now: number): ProEntitlement | null {
  return pro && now < pro.expiresAt ? pro : null;
}

export function hasPro(entitlements: Entitlements, now: number): boolean {
  return getActivePro(entitlements, now) !== null;
}
