import { describe, expect, it } from 'vitest';
import { buildState, PREFLOP_SCRIPT } from '../../../../test/support/builders/handBuilders.ts';
import { getPot } from './state.ts';

const UTG_STRADDLE = { seatIndex: 2, amount: 1000 };

describe('order of play', () => {
  it.each([
    ['left of the big blind', {}, 2],
    ['on the button heads-up', { stacks: [50_000, 50_000] }, 1],
    ['left of a straddle', { straddles: [UTG_STRADDLE] }, 3],
    ['left of the last straddle', { straddles: [UTG_STRADDLE, { seatIndex: 3, amount: 2000 }] }, 4],
    ['left of a button straddle', { straddles: [{ seatIndex: 7, amount: 1000 }] }, 0],
    ['left of the big blind despite a post', { posts: [{ seatIndex: 5, amount: 500 }] }, 2],
  ])('starts preflop %s', (_, setup, expectedSeatIndex) => {
    expect(buildState('', setup).actorIndex).toBe(expectedSeatIndex);
  });

  it('gives the big blind an option in a limped pot', () => {
    expect(buildState('c f f f f f f')).toMatchObject({ street: 'preflop', actorIndex: 1 });
  });

  it('gives a straddle the last option', () => {
    const state = buildState('c f f f f f f', { straddles: [UTG_STRADDLE] });
    expect(state).toMatchObject({ street: 'preflop', actorIndex: 2 });
  });

  it('starts the flop at the first active seat left of the button', () => {
    expect(buildState(PREFLOP_SCRIPT)).toMatchObject({ street: 'flop', actorIndex: 6 });
  });

  it('starts a bomb pot on the flop', () => {
    const state = buildState('', { isBombPot: true, ante: 1000 });
    expect(state).toMatchObject({ street: 'flop', actorIndex: 0 });
  });

  it('ends betting once an all-in is called', () => {
    expect(buildState('f f f f 50000 c f f').actorIndex).toBeNull();
  });
});

describe('pot', () => {
  it.each([
    ['blinds', {}, 700],
    ['antes', { ante: 100 }, 1500],
    ['a big-blind ante', { bigBlindAnte: 500 }, 1200],
    ['only antes in a bomb pot', { isBombPot: true, ante: 1000 }, 8000],
    ['what a short blind has', { stacks: [50_000, 300, 50_000] }, 500],
  ])('starts with %s', (_, setup, expectedPot) => {
    expect(getPot(buildState('', setup))).toBe(expectedPot);
  });

  it('returns an uncalled bet', () => {
    const state = buildState(`${PREFLOP_SCRIPT} 8000 f`);
    expect([getPot(state), state.seats[6].stack]).toEqual([10_700, 45_000]);
  });
});
