import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES } from './currency.ts';
import { MAX_AMOUNT } from './limits.ts';
import {
  canRescaleAmount,
  formatAmount,
  formatCompactMoney,
  formatMoney,
  formatRoundedSignedMoney,
  formatSignedMoney,
  parseAmount,
  rescaleAmount,
} from './money.ts';

describe('formatMoney', () => {
  it.each([
    ['USD', '$1,250'],
    ['EUR', '€1,250'],
    ['TWD', 'NT$1,250'],
    ['HKD', 'HK$1,250'],
    ['MOP', 'MOP$1,250'],
    ['JPY', '¥125,000'],
    ['KRW', '₩125,000'],
    ['PHP', '₱1,250'],
    ['MYR', 'RM1,250'],
  ] as const)('shows 125,000 minor units of %s as %s', (currency, expectedText) => {
    expect(formatMoney(125_000, currency)).toBe(expectedText);
  });

  it('shows both decimals of a fractional amount', () => {
    expect(formatMoney(1250, 'USD')).toBe('$12.50');
  });
});

it.each([
  [20_000, '+$200'],
  [-20_000, '−$200'],
  [0, '$0'],
  [-0.4, '$0'],
])('formatSignedMoney shows %d as %s', (amount, expectedText) => {
  expect(formatSignedMoney(amount, 'USD')).toBe(expectedText);
});

it.each([
  [50_000, '$500'],
  [-125_000, '−$1.25k'],
  [99_990_000, '$1M'],
])('formatCompactMoney shows %d as %s', (amount, expectedText) => {
  expect(formatCompactMoney(amount, 'USD')).toBe(expectedText);
});

describe('formatRoundedSignedMoney', () => {
  it.each([
    [2450.5, '+$25'],
    [-140, '−$1'],
    [40.2, '+$0.40'],
    [-5, '−$0.05'],
    [0, '$0'],
  ])('formats %d cents as %s', (amount, expectedText) => {
    expect(formatRoundedSignedMoney(amount, 'USD')).toBe(expectedText);
  });
});

describe('parseAmount', () => {
  it.each([
    ['19.99', 'USD', 1999],
    ['12.', 'USD', 1200],
    ['500.00', 'JPY', 500],
    ['0.5', 'JPY', null],
    ['1.005', 'USD', null],
    ['', 'USD', null],
    ['1e3', 'USD', null],
  ] as const)('reads "%s" in %s as %s', (text, currency, expectedAmount) => {
    expect(parseAmount(text, currency)).toBe(expectedAmount);
  });

  it('inverts formatAmount in every currency', async () => {
    await fc.assert(
      fc.property(
        fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }),
        fc.constantFrom(...CURRENCIES),
        (amount, currency) => {
          expect(parseAmount(formatAmount(amount, currency), currency)).toBe(amount);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('rescaling', () => {
  it('keeps the typed number', () => {
    expect(rescaleAmount(50_000, 'USD', 'JPY')).toBe(500);
  });

  it('is impossible where decimals would be lost', () => {
    expect(canRescaleAmount(50, 'USD', 'JPY')).toBe(false);
  });
});
