import { describe, expect, it } from 'vitest';
import {
  analyzeLastDecision,
  BUTTON_OPEN,
} from '../../../../../test/support/builders/analyzedHands.ts';

function estimateRange(actions, overrides = {}) {
  return analyzeLastDecision({ position: 'BB', cards: '7d2c', actions, ...overrides }).facts
    .opponents[0].range;
}

describe('preflop ranges', () => {
  it.each([
    ['under the gun at nine seats', '15 f f f f f f f f', {}, 0.12],
    ['under the gun at six seats', '15 f f f f f', { seatCount: 6 }, 0.18],
    ['on the button', 'f f f f f f 15 f f', {}, 0.43],
    ['by a tight button', 'f f f f f f 15 f f', { opponentTypes: { BTN: 'tight' } }, 0.31],
  ])('estimates the share of an open %s', (_, actions, overrides, expectedShare) => {
    expect(Math.abs(estimateRange(actions, overrides).share - expectedShare)).toBeLessThan(0.01);
  });

  it('puts a 3-bet of an early raise on premiums', () => {
    expect(estimateRange('15 50 f f f f f f f').share).toBeLessThan(0.07);
  });

  it('puts an all-in of 500 blinds over a 5-bet on aces', () => {
    expect(estimateRange('15 f f f f f f f 60 160 450 2500 f', { stack: 2500 }).notation).toBe(
      'AA',
    );
  });

  it('leaves the big pairs out of a limp', () => {
    expect(estimateRange('c f f f f f f f c').notation).toMatch(/^22-[4-8]{2},/);
  });
});

describe('postflop ranges', () => {
  function estimateEquity(actions, opponentTypes = {}) {
    return analyzeLastDecision({
      position: 'BB',
      cards: 'Kd7d',
      board: 'Kh9s4s2dJc',
      actions: `${BUTTON_OPEN} ${actions}`,
      opponentTypes,
    }).facts.equity;
  }

  it('reads three bets as stronger than one', () => {
    expect(estimateEquity('c 20 c c 55 c c 130 c')).toBeLessThan(
      estimateEquity('c c c c c 25 c') - 0.1,
    );
  });

  it('gives a passive opponent fewer bluffs than an aggressive one', () => {
    const actions = 'c 20 c c 55 c c 130 c';
    expect(estimateEquity(actions, { BTN: 'passive' })).toBeLessThan(
      estimateEquity(actions, { BTN: 'aggressive' }) - 0.1,
    );
  });

  it('starts a bomb pot from any two cards', () => {
    const { facts } = analyzeLastDecision({
      position: 'BB',
      seatCount: 2,
      cards: 'AsAd',
      board: '7h3c2d',
      actions: 'c',
      setup: { isBombPot: true, ante: 2500 },
    });
    const twoPair = facts.opponents[0].range.find(({ group }) => group === 'twoPair');
    expect(twoPair.share).toBeCloseTo(27 / 1081, 9);
  });
});
