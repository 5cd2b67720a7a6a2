import { getCardIndex, parseCards } from '@poker-journal/poker/cards';
import { calculateEquity } from '@poker-journal/poker/equity/equity';
import { getCombo } from '@poker-journal/poker/ranges/combos';
import { parseRange } from '@poker-journal/poker/ranges/notation';
import { describe, expect, it } from 'vitest';
import { calculateComboStrengths, rankBoard } from './comboStrength.ts';

const RANGE = parseRange('random:0.01, 22+, ATs+, KQ:0.5, JTs');

function calculateStrength(cards, board) {
  const combo = getCombo(...parseCards(cards).map(getCardIndex));
  return calculateComboStrengths(rankBoard(parseCards(board)), RANGE)(combo);
}

describe('calculateComboStrengths', () => {
  it.each([
    ['AsQs', 'Qh9s4s2dKc', 1e-9],
    ['JsTs', 'Qh9s4s2d', 1e-9],
    ['JsTs', 'Qh9s4s', 0.05],
    ['8d8c', 'Qh9s4s', 0.05],
  ])('matches the enumerated equity of %s on %s within %d', (cards, board, tolerance) => {
    const expected = calculateEquity({
      heroCards: parseCards(cards),
      board: parseCards(board),
      opponentRanges: [RANGE],
      dealCount: 500_000,
    });
    expect(Math.abs(calculateStrength(cards, board).equity - expected.equity)).toBeLessThan(
      tolerance,
    );
  });

  it('gives a nut draw more nutEquity than a pair that is further ahead', () => {
    const draw = calculateStrength('As5s', 'Qh9s4s');
    const pair = calculateStrength('8d8c', 'Qh9s4s');
    expect(draw.aheadShare).toBeLessThan(pair.aheadShare);
    expect(draw.nutEquity).toBeGreaterThan(pair.nutEquity);
  });
});
