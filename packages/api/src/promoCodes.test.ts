import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPromoCode, normalizePromoCode, PROMO_CODE_ALPHABET } from './promoCodes.ts';

it.each([
  ['lowercase letters and spaces', ' 7k2m 9qxd 4hb1\n', '7K2M9QXD4HB1'],
  ['en dashes', '7K2M–9QXD–4HB1', '7K2M9QXD4HB1'],
  ['full-width characters', '７Ｋ２Ｍ－９ＱＸＤ－４ＨＢ１', '7K2M9QXD4HB1'],
  ['letters that resemble digits', 'OoIiLl', '001111'],
])('normalizes %s', (_description, text, expectedCode) => {
  expect(normalizePromoCode(text)).toBe(expectedCode);
});

it('formats a code in groups of four', () => {
  expect(formatPromoCode('7K2M9QXD4HBW')).toBe('7K2M-9QXD-4HBW');
});

it('normalizes any formatted code to itself', async () => {
  const unit = fc.constantFrom(...PROMO_CODE_ALPHABET);
  const property = fc.property(fc.string({ unit, minLength: 12, maxLength: 12 }), (code) => {
    expect(normalizePromoCode(formatPromoCode(code))).toBe(code);
  });
  await fc.assert(property, { seed: 8 });
});
