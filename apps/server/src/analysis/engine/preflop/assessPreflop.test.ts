import { describe, expect, it } from 'vitest';
import { analyzeLastDecision } from '../../../../../../test/support/builders/analyzedHands.ts';

describe('preflop recommendations', () => {
  it.each([
    ['opens AKo under the gun', 'UTG', 'AsKd', 'f', { move: 'raise', amount: 1500 }],
    ['folds K9o under the gun', 'UTG', 'Ks9d', 'f', { move: 'fold' }],
    ['opens K9o on the button', 'BTN', 'Ks9d', 'f f f f f f f', { move: 'raise' }],
    [
      'adds a blind for each limper',
      'BTN',
      'AsKd',
      'c f c f c f f',
      { reason: 'isolate', amount: 3500 },
    ],
    ['limps behind with a small pair', 'CO', '3s3d', 'c c f f c f', { reason: 'limp' }],
    ['checks a weak hand in a limped pot', 'BB', 'Js4d', 'c f c f f f f c c', { move: 'check' }],
    ['flat-calls an early raise with 88', 'BTN', '8s8d', '15 f f f f f f', { reason: 'flatCall' }],
    ['folds KJo to an early raise', 'HJ', 'KsJd', '20 f f f f', { move: 'fold' }],
    [
      '3-bets kings for value',
      'BTN',
      'KsKd',
      '15 f f f f f f',
      { reason: 'valueReraise', amount: 4500 },
    ],
    ['3-bets larger out of position', 'SB', 'KsKd', '15 f f f f f f f', { amount: 6000 }],
    [
      'defends the big blind against a minimum raise',
      'BB',
      'Qs9d',
      'f f f f f f 10 f f',
      { move: 'call' },
    ],
    [
      'folds that hand to a raise of six blinds',
      'BB',
      'Qs9d',
      'f f f f f f 30 f f',
      { move: 'fold' },
    ],
  ])('%s', (_, position, cards, actions, expected) => {
    expect(analyzeLastDecision({ position, cards, actions }).recommendation).toMatchObject(
      expected,
    );
  });

  it('moves all-in with ten blinds', () => {
    const decision = analyzeLastDecision({
      position: 'CO',
      cards: 'Ah9d',
      actions: 'f f f f f f',
      stack: 50,
    });
    expect(decision.recommendation).toMatchObject({ move: 'raise', isAllIn: true });
  });

  it.each([
    [500, 'raise'],
    [2500, 'call'],
  ])('with kings against an early 4-bet, and a stack of $%i, recommends a %s', (stack, move) => {
    const actions = '15 f f f f 45 f f f 110 f';
    const decision = analyzeLastDecision({ position: 'CO', cards: 'KsKd', actions, stack });
    expect(decision.recommendation.move).toBe(move);
  });

  it('flat-calls a tight early raiser with tens', () => {
    const decision = analyzeLastDecision({
      position: 'BTN',
      cards: 'TsTd',
      actions: '20 f f f f f f',
      opponentTypes: { UTG: 'tight' },
    });
    expect(decision.recommendation.move).toBe('call');
  });

  it('sizes an open from the straddle', () => {
    const setup = { straddles: [{ seatIndex: 2, amount: 1000 }] };
    const decision = analyzeLastDecision({ position: 'UTG+1', cards: 'AhAd', actions: 'f', setup });
    expect(decision.recommendation.amount).toBe(3000);
  });

  it.each([
    [1500, 'call'],
    [150, 'fold'],
  ])(
    'with 44 against a raise and two callers, and a stack of $%i, recommends a %s',
    (stack, move) => {
      const decision = analyzeLastDecision({
        position: 'BTN',
        cards: '4h4d',
        actions: '20 f c f c f f',
        stack,
      });
      expect(decision.recommendation.move).toBe(move);
    },
  );
});

describe('preflop ratings', () => {
  it.each([
    ['opening 72o under the gun', 'mistake', 'UTG', '7d2c', '15'],
    ['folding aces', 'mistake', 'UTG', 'AdAc', 'f'],
    ['calling an all-in of 100 blinds with J9s', 'mistake', 'UTG+1', 'Js9s', '500 c'],
    ['folding when a check is free', 'mistake', 'BB', '7d2c', 'c f f f f f f f f'],
    ['moving all-in for 100 blinds first in', 'mistake', 'UTG', 'AsQs', '500'],
    ['open-limping a hand that should raise', 'marginal', 'UTG', 'AsQs', 'c'],
    ['a live open of five blinds', 'good', 'UTG', 'AsQs', '25'],
    ['closing a six-way pot with 76s', 'good', 'BB', '7s6s', '20 f c f c f c c c'],
    ['closing a six-way pot with K4o', 'mistake', 'BB', 'Ks4d', '20 f c f c f c c c'],
    ['completing the small blind with K6s', 'good', 'SB', 'Kd6d', 'f f f f f f f c'],
  ])('rates %s as %s', (_, rating, position, cards, actions) => {
    expect(analyzeLastDecision({ position, cards, actions }).action.rating).toBe(rating);
  });
});
