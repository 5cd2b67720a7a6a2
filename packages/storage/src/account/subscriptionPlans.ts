import {
  PRO_PRODUCT_IDS,
  SUBSCRIPTION_PERIODS,
  type SubscriptionPeriod,
} from '@poker-journal/api/subscriptionProducts';
import type { StoreProduct } from './storeKit.ts';

const MONTH_COUNTS: Record<SubscriptionPeriod, number> = { year: 12, month: 1 };

export interface SubscriptionPlan {
  period: SubscriptionPeriod;
  displayPrice: string;
  /** Against paying monthly, rounded down. 0 if the plan saves nothing. */
  savingPercent: number;
}

/** Returns a plan for each Pro product in products, the longest period first. */
export function buildSubscriptionPlans(products: StoreProduct[]): SubscriptionPlan[] {
  const productsById = new Map(products.map((product) => [product.productId, product]));
  const monthlyPrice = productsById.get(PRO_PRODUCT_IDS.month)?.price;

  return SUBSCRIPTION_PERIODS.flatMap((period) => {
    const product = productsById.get(PRO_PRODUCT_IDS[period]);
    if (!product) return [];
    const { price, displayPrice } = product;
    const pricePercent =
      price && monthlyPrice ? (100 * price) / (monthlyPrice * MONTH_COUNTS[period]) : 100;
    return { period, displayPrice, savingPercent: Math.max(0, Math.floor(100 - pricePercent)) };
  });
}
