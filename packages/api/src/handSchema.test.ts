import { describe, expect, it } from 'vitest';
import { buildHand, buildPlay, buildSetup } from '../../../test/support/builders/handBuilders.ts';
import { handSchema } from './handSchema.ts';

describe('handSchema', () => {
  it('accepts a legal hand', () => {
    expect(handSchema.validate(buildHand()).error).toBeUndefined();
  });

  it.each([
    [{ heroCards: ['As', 'Qh'] }, 'card (Qh) must appear once'],
    [{ board: ['Qh', '9s'] }, 'board.length (2) must be 0, 3, 4 or 5'],
    [{ board: ['Qh', '9s', '4s'] }, 'board.length (3) must be >= 5 for actions on the river'],
    [{ setup: buildSetup({ heroSeatIndex: 8 }) }, 'seatIndex (8) must be < the seat count (8)'],
    [{ setup: buildSetup({ bigBlind: 2.5 }) }, '"play.setup.bigBlind" must be an integer'],
    [
      { actions: [{ street: 'preflop', seatIndex: 3, type: 'fold', amount: 0 }] },
      'actions[0] (preflop fold by seat 3) is illegal: seatIndex (3) must be 2',
    ],
  ])('rejects invalid play %#', (overrides, expectedMessage) => {
    const hand = buildHand({ ...buildPlay(), ...overrides });
    expect(handSchema.validate(hand).error.message).toBe(expectedMessage);
  });

  it('rejects a shown card that is on the board', () => {
    const hand = buildHand(buildPlay(), { shownCards: [{ seatIndex: 6, cards: ['Kc', 'Kd'] }] });
    expect(handSchema.validate(hand).error.message).toBe('card (Kc) must appear once');
  });
});
