import { expect, it } from 'vitest';
import { buildSubscriptionPlans } from './subscriptionPlans.ts';

function buildProduct(productId, price) {
  return { productId, price, displayPrice: `$${price}` };
}

it('lists the yearly plan first', () => {
  const products = [buildProduct('pro.monthly', 3.99), buildProduct('pro.yearly', 29.99)];
  expect(buildSubscriptionPlans(products)).toEqual([
    { period: 'year', displayPrice: '$29.99', savingPercent: 37 },
    { period: 'month', displayPrice: '$3.99', savingPercent: 0 },
  ]);
});

it.each([
  [4_800, 500, 20],
  [6_000, 500, 0],
  [7_000, 500, 0],
  [4_800, null, 0],
])('compares %d a year with %s a month as a saving of %d%%', (yearly, monthly, expectedPercent) => {
  const products = [buildProduct('pro.yearly', yearly), buildProduct('pro.monthly', monthly)];
  expect(buildSubscriptionPlans(products)[0].savingPercent).toBe(expectedPercent);
});

it('omits a plan that the store does not offer', () => {
  const plans = buildSubscriptionPlans([buildProduct('pro.monthly', 3.99)]);
  expect(plans.map(({ period }) => period)).toEqual(['month']);
});
