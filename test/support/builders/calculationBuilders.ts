import type { Calculation } from '@poker-journal/poker/equity/calculation';

/** Returns a river call of $50 into $100 with exactly 40% equity: hero beats 2 of 5 combos. */
export function buildCalculation(overrides: Partial<Calculation> = {}): Calculation {
  return {
    heroCards: ['Kh', 'Ks'],
    board: ['9d', '7c', '4h', '3s', '2d'],
    opponentNotations: ['99, QhQs, QcQd'],
    potBeforeCall: 10_000,
    callAmount: 5000,
    result: {
      equity: 0.4,
      tieProbability: 0,
      standardError: 0,
      tieStandardError: 0,
      dealCount: 5,
      isExact: true,
    },
    ...overrides,
  };
}
