import { describe, expect, it } from 'vitest';
import { buildDraft, buildSetup, FULL_SCRIPT } from '../../../../test/support/handBuilders.ts';
import {
  setBigBlind,
  setBombPot,
  setHeroSeat,
  setSeatCount,
  setStack,
  toggleStraddle,
} from './setupEdits.ts';

describe('setStack', () => {
  it('keeps the actions that the new stack allows', () => {
    const { actions } = setStack(buildDraft(FULL_SCRIPT), 6, 40_000);
    expect(actions.slice(-2)).toMatchObject([
      { seatIndex: 6, type: 'allin', amount: 18_500 },
      { seatIndex: 7, type: 'call', amount: 18_500 },
    ]);
  });

  it('drops the actions after a call that is now all-in', () => {
    const { actions } = setStack(buildDraft(FULL_SCRIPT), 6, 4000);
    expect(actions.at(-1)).toEqual({
      street: 'preflop',
      seatIndex: 6,
      type: 'allin',
      amount: 4000,
    });
  });
});

describe('setHeroSeat', () => {
  const draft = buildDraft('', { setup: buildSetup({ stacks: [1000, 2000, 3000] }) });

  it('keeps the stacks in their order from hero', () => {
    expect(setHeroSeat(draft, 0).setup.stacks).toEqual([3000, 1000, 2000]);
  });

  it("moves hero's cards", () => {
    expect(setHeroSeat(draft, 0).holeCards).toEqual([['As', 'Qs'], [], []]);
  });
});

describe('setSeatCount', () => {
  it("keeps hero's position", () => {
    const draft = buildDraft('', { setup: buildSetup({ heroSeatIndex: 6 }) });
    expect(setSeatCount(draft, 6).setup.heroSeatIndex).toBe(4);
  });

  it('moves hero to the button if the position is gone', () => {
    const draft = buildDraft('', { setup: buildSetup({ heroSeatIndex: 3 }) });
    expect(setSeatCount(draft, 3).holeCards).toEqual([[], [], ['As', 'Qs']]);
  });

  it('keeps a button straddle on the button', () => {
    const draft = toggleStraddle(buildDraft(), 7);
    expect(setSeatCount(draft, 9).setup.straddles).toEqual([{ seatIndex: 8, amount: 1000 }]);
  });

  it('drops every action', () => {
    expect(setSeatCount(buildDraft(FULL_SCRIPT), 9).actions).toEqual([]);
  });
});

describe('forced bets', () => {
  it('doubles each straddle', () => {
    const { straddles } = toggleStraddle(toggleStraddle(buildDraft(), 2), 3).setup;
    expect(straddles.map(({ amount }) => amount)).toEqual([1000, 2000]);
  });

  it('replaces straddles with an ante in a bomb pot', () => {
    const { setup } = setBombPot(toggleStraddle(buildDraft(), 2), true);
    expect(setup).toMatchObject({ ante: 1000, straddles: [] });
  });

  it('keeps the small blind within the big blind', () => {
    expect(setBigBlind(buildDraft(), 100).setup).toMatchObject({ smallBlind: 100, bigBlind: 100 });
  });
});
