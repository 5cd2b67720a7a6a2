import { describe, expect, it } from 'vitest';
import {
  analyzeLastDecision,
  BUTTON_OPEN,
  SIX_WAY_LIMP,
} from '../../../../../../test/support/builders/analyzedHands.ts';

function analyzeOnButton(cards, board, actions) {
  return analyzeLastDecision({
    position: 'BTN',
    cards,
    board,
    actions: `${BUTTON_OPEN} ${actions}`,
  });
}

describe('heads-up recommendations', () => {
  it.each([
    ['value-bets top pair', 'AsKd', 'Kh8c3d', 'c c', 'bet', 'valueBet'],
    ['semi-bluffs a flush draw', '7s6s', 'KsTs2d', 'c c', 'bet', 'semiBluff'],
    ['flat-calls with second pair', 'As9d', 'Kh9c3d', '15 c', 'call', 'valueCall'],
    ['calls a small bet with a draw', '7s6s', 'KsTs2d3c', 'c c 10 c', 'call', 'drawCall'],
    ['folds a gutshot to an overbet', '7s6d', 'Kh9c5d2c', 'c c 50 c', 'fold', 'foldToBet'],
    ['raises the nuts on the river', 'AsQs', 'Ks9s2d3c7s', 'c 20 c c c 50 c', 'raise', 'valueBet'],
    [
      'checks back a weak pair on the river',
      '8s7s',
      'Kh8c3dQs2c',
      'c c c c c c',
      'check',
      'checkShowdownValue',
    ],
    [
      'bluffs the bottom of its range on the river',
      '5c4c',
      'KhTh3d2sQs',
      'c 15 c c 45 c c c',
      'bet',
      'bluff',
    ],
    [
      'calls, and does not raise, when the board plays',
      '3c3d',
      'AsKdQhJcTs',
      'c c c c 30 c',
      'call',
      'potOddsCall',
    ],
  ])('%s', (_, cards, board, actions, move, reason) => {
    expect(analyzeOnButton(cards, board, actions).recommendation).toMatchObject({ move, reason });
  });

  it('bets small, and not all-in, on a dry flop with just over a pot behind', () => {
    const actions = 'f f f f f 15 50 f f 150 c / c';
    const decision = analyzeLastDecision({
      position: 'CO',
      cards: 'AhAc',
      board: 'Jd6s2c',
      actions,
    });
    expect(decision.recommendation).toMatchObject({ move: 'bet', amount: 12_000 });
  });

  it('checks to the preflop raiser', () => {
    const decision = analyzeLastDecision({
      position: 'BB',
      cards: 'Kd9d',
      board: 'Kh8c3d',
      actions: `${BUTTON_OPEN} c`,
    });
    expect(decision.recommendation.reason).toBe('checkToAggressor');
  });

  it.each([
    ['Kh8c3d', 1300],
    ['Jh9h8c', 2100],
  ])('sizes a bet on %s at %i', (board, amount) => {
    expect(analyzeOnButton('8s8d', board, 'c c').recommendation.amount).toBe(amount);
  });
});

describe('side pots', () => {
  /** UTG is all-in for $40, and the hijack and hero call with $500. */
  function analyzeWithShortAllIn(cards, board, actions) {
    const stacks = Array(9).fill(50_000).with(2, 4000);
    return analyzeLastDecision({
      position: 'BTN',
      cards,
      board,
      actions: `40 f f f c f c f f / ${actions}`,
      setup: { stacks },
    });
  }

  it('counts the folds of the opponent who has chips', () => {
    const { action } = analyzeWithShortAllIn('AsQd', '8h6c2d', 'c 80');
    expect(action.betOutcome.foldShare).toBeGreaterThan(0.1);
  });

  it('lets a bluff that cannot win a showdown win only the side pot', () => {
    const { action } = analyzeWithShortAllIn('3s2s', 'KhJc9d7s5h', 'c 80 c / c c / c 200');
    expect(action.betOutcome.foldPot / 16_000).toBeCloseTo(1, 2);
  });

  it('does not bluff into an empty side pot', () => {
    expect(analyzeWithShortAllIn('7s6s', 'KsTs2d', 'c c').recommendation.move).toBe('check');
  });
});

describe('limped multiway pots', () => {
  it.each([
    ['bets a set', '4d4c', 'c c c c c c', 'bet'],
    ['bets top pair with a good kicker', 'KdJc', 'c c c c c c', 'bet'],
    ['does not bluff five opponents', '3d2d', 'c c c c c c', 'check'],
    ['calls a bet and a call with the nut flush draw', 'Ah3h', '20 c f f f c', 'call'],
    ['folds a weak top pair to a bet and a raise', 'Jd5d', '20 c 90 f f f', 'fold'],
  ])('%s', (_, cards, actions, move) => {
    const decision = analyzeLastDecision({
      position: 'BTN',
      cards,
      board: 'Jh8h4s',
      actions: `${SIX_WAY_LIMP} ${actions}`,
    });
    expect(decision.recommendation.move).toBe(move);
  });
});

describe('postflop ratings', () => {
  it.each([
    ['folding the nuts', 'AsQs', 'Ks9s2d3c7s', 'c c c c 20 f', 'tightFold'],
    ['folding a certain split to an all-in', '3c3d', 'AsKdQhJcTs', 'c c c c 485 f', 'tightFold'],
    ['calling off with no pair and no draw', '7s6s', 'AhKd2c', '485 c', 'looseCall'],
    ['checking back the nuts on the river', 'AsQs', 'Ks9s2d3c7s', 'c c c c c c', 'missedValue'],
    ['moving all-in for 15 pots with nothing', '7s6s', 'AhKd2c', 'c 485', 'oversized'],
    [
      'moving all-in over a river raise with one pair',
      'KdTd',
      'Ks9s2d3c7s',
      'c c c c c 25 100 485',
      'overplay',
    ],
    ['folding when a check is free', 'As9d', 'Kh9c3d', 'c f', 'freeFold'],
  ])('rates %s as a mistake', (_, cards, board, actions, deviation) => {
    expect(analyzeOnButton(cards, board, actions).action).toMatchObject({
      rating: 'mistake',
      deviation,
    });
  });

  it('prices a fold of the nuts at no less than the pot', () => {
    const { action } = analyzeOnButton('AsQs', 'Ks9s2d3c7s', 'c c c c 20 f');
    expect(action.cost).toBeGreaterThanOrEqual(5200);
  });

  it('prices a call that cannot win at about the amount of the call', () => {
    const { action } = analyzeOnButton('3s2s', 'AhKd9c7d5h', 'c c c c 30 c');
    expect(action.cost / 3000).toBeCloseTo(1, 1);
  });

  it.each([10, 20, 32])('accepts a value bet of %i dollars into 32', (amount) => {
    expect(analyzeOnButton('AsKd', 'Kh8c3d', `c ${amount}`).action.rating).toBe('good');
  });

  it('accepts a river value bet of 60% of the pot where all-in earns more', () => {
    const { action } = analyzeOnButton('5s5d', 'Ac8d5h9sQd', 'c 30 c / c 110 c / c 190');
    expect(action).toMatchObject({ rating: 'good', deviation: 'undersized' });
  });

  it('rates paying off a river raise in a limped pot, after the flush arrives, as a mistake', () => {
    const actions = `${SIX_WAY_LIMP} c 20 c f c f f / 55 c f / 90 300 c`;
    const decision = analyzeLastDecision({
      position: 'BB',
      cards: '9d4c',
      board: '9h4hKs2cJh',
      actions,
    });
    expect(decision.action.rating).toBe('mistake');
  });

  it('rates a token bet with the nuts as undersized', () => {
    const { action } = analyzeOnButton('AsQs', 'Ks9s2d3c7s', 'c 20 c c 50 c c 5');
    expect(action).toMatchObject({ rating: 'marginal', deviation: 'undersized' });
  });
});
