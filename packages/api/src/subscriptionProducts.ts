export const SUBSCRIPTION_PERIODS = ['year', 'month'] as const;

export type SubscriptionPeriod = (typeof SUBSCRIPTION_PERIODS)[number];

/** Product IDs of the auto-renewable subscriptions in App Store Connect. Each one grants Pro. */
export const PRO_PRODUCT_IDS: Record<SubscriptionPeriod, string> = {
  year: 'pro.yearly',
  month: 'pro.monthly',
};

export function getProductPeriod(productId: string): SubscriptionPeriod {
  const period = SUBSCRIPTION_PERIODS.find((candidate) => PRO_PRODUCT_IDS[candidate] === productId);
  if (!period) throw new Error(`productId (${productId}) must be one of PRO_PRODUCT_IDS`);
  return period;
}
