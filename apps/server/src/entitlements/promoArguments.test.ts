import { expect, it } from 'vitest';
import { parsePromoArguments } from './promoArguments.ts';

it('defaults to one single-use code that is valid for 30 days', () => {
  expect(parsePromoArguments(['--pro-days', '90'], 0)).toEqual({
    codeCount: 1,
    terms: {
      grant: { entitlement: 'pro', dayCount: 90 },
      maxUseCount: 1,
      expiresAt: 2_592_000_000,
    },
  });
});

it('reads every option', () => {
  const args = ['--club= River Club ', '--valid-days=1', '--max-uses=50', '--count=3'];
  expect(parsePromoArguments(args, 0)).toEqual({
    codeCount: 3,
    terms: {
      grant: { entitlement: 'club', clubName: 'River Club' },
      maxUseCount: 50,
      expiresAt: 86_400_000,
    },
  });
});

it.each([
  [[], 'at least one of [pro-days, club]'],
  [['--pro-days=30', '--club=A'], 'exclusive peers [pro-days, club]'],
  [['--pro-days=0'], '"pro-days" must be greater than or equal to 1'],
  [['--club= '], '"club" is not allowed to be empty'],
  [['--club=A', '--count=10001'], '"count" must be less than or equal to 10000'],
  [['--club=A', '--uses=2'], "Unknown option '--uses'"],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parsePromoArguments(args, 0)).toThrow(expectedMessage);
});
