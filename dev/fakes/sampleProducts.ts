import { PRO_PRODUCT_IDS } from '@poker-journal/api/subscriptionProducts';
import type { StoreProduct } from '@poker-journal/storage/account/storeKit';

export const SAMPLE_PRODUCTS: StoreProduct[] = [
  { productId: PRO_PRODUCT_IDS.year, displayPrice: '$29.99', price: 29.99 },
  { productId: PRO_PRODUCT_IDS.month, displayPrice: '$3.99', price: 3.99 },
];
