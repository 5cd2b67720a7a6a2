import { describe, expect, it } from 'vitest';
import {
  buildDraft,
  buildSetup,
  FULL_SCRIPT,
} from '../../../../test/support/builders/handBuilders.ts';
import {
  setBigBlind,
  setBombPot,
  setHeroSeat,
  setSeatCount,
  setStack,
  toggleStraddle,
} from './setupEdits.ts';

const SHOWDOWN_DRAFT = buildDraft(FULL_SCRIPT, {
  holeCards: [[], [], [], [], [], [], ['Kh', 'Qd'], ['As', 'Qs']],
  pickedWinners: [[6]],
});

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

  it('clears the picked winner of a pot whose contenders change', () => {
    const setup = buildSetup({ stacks: [10_000, 30_000, 50_000] });
    const draft = buildDraft('50000 c c', { setup, pickedWinners: [[0], [2]] });
    expect(setStack(draft, 0, 40_000).pickedWinners).toEqual([[0], []]);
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

  it("drops the actions from the first by hero's previous or new seat", () => {
    expect(setHeroSeat(SHOWDOWN_DRAFT, 6).actions).toEqual(buildDraft('f f f f').actions);
  });

  it("does not turn the opponent's picked win into hero's", () => {
    expect(setHeroSeat(SHOWDOWN_DRAFT, 6).pickedWinners).toEqual([]);
  });

  it("keeps everything for hero's current seat", () => {
    expect(setHeroSeat(SHOWDOWN_DRAFT, 7)).toEqual(SHOWDOWN_DRAFT);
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

  it("removes opponents' shown cards", () => {
    expect(setSeatCount(SHOWDOWN_DRAFT, 9).holeCards.flat()).toEqual(['As', 'Qs']);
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

  it('removes a straddle that no longer exceeds the big blind', () => {
    const draft = toggleStraddle(toggleStraddle(buildDraft(), 2), 3);
    expect(setBigBlind(draft, 1000).setup.straddles).toEqual([{ seatIndex: 3, amount: 2000 }]);
  });

  it('keeps the small blind within the big blind', () => {
    expect(setBigBlind(buildDraft(), 100).setup).toMatchObject({ smallBlind: 100, bigBlind: 100 });
  });
});
