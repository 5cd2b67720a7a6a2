import type { PromoGrant } from '@poker-journal/api/promoCodes';
import type { Generated } from 'kysely';
import type { AppStoreEnvironment } from './appStoreVerifier.ts';

interface SubscriptionRow {
  original_transaction_id: string;
  /** Null until an account claims the subscription, and after that account is deleted. */
  user_id: string | null;
  will_renew: Generated<boolean>;
  grace_period_expires_at: number | null;
  /** The signedDate of the renewal info that set the two columns above. */
  renewal_signed_at: Generated<number>;
}

interface TransactionRow {
  transaction_id: string;
  original_transaction_id: string;
  product_id: string;
  environment: AppStoreEnvironment;
  purchased_at: number;
  expires_at: number;
  revoked_at: number | null;
  signed_at: number;
}

interface PromoCodeRow {
  code: string;
  grant_json: PromoGrant;
  use_count: Generated<number>;
  max_use_count: number;
  expires_at: number;
}

interface PromoRedemptionRow {
  user_id: string;
  code: string;
  redeemed_at: number;
}

export interface EntitlementTables {
  subscriptions: SubscriptionRow;
  app_store_transactions: TransactionRow;
  promo_codes: PromoCodeRow;
  promo_redemptions: PromoRedemptionRow;
}
