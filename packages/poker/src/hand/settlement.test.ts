import { describe, expect, it } from 'vitest';
import {
  buildPlay,
  buildSetup,
  FULL_SCRIPT,
} from '../../../../test/support/builders/handBuilders.ts';
import { settleHand } from './settlement.ts';

const NO_SHOWDOWN = { shownCards: [], pickedWinners: [], rake: 0 };
const CUTOFF_SHOWS_JACKS = { ...NO_SHOWDOWN, shownCards: [{ seatIndex: 6, cards: ['Jc', 'Jd'] }] };
const THREE_WAY_ALL_IN = buildPlay('50000 c c', {
  setup: buildSetup({ stacks: [10_000, 30_000, 50_000] }),
});

describe('settleHand', () => {
  it('derives the result from shown cards', () => {
    expect(settleHand(buildPlay(), CUTOFF_SHOWS_JACKS).heroResult).toBe(50_700);
  });

  it('has no result while the winner is unknown', () => {
    expect(settleHand(buildPlay(), NO_SHOWDOWN).heroResult).toBeNull();
  });

  it('pays the picked winner', () => {
    const showdown = { ...NO_SHOWDOWN, pickedWinners: [[6]] };
    expect(settleHand(buildPlay(), showdown).heroResult).toBe(-50_000);
  });

  it('ignores a pick that the cards contradict', () => {
    const showdown = { ...CUTOFF_SHOWS_JACKS, pickedWinners: [[6]] };
    expect(settleHand(buildPlay(), showdown).heroResult).toBe(50_700);
  });

  it('prefers the pick if a card is assumed', () => {
    const play = buildPlay(FULL_SCRIPT, { assumedCards: [{ card: '2d', part: 'card' }] });
    const showdown = { ...CUTOFF_SHOWS_JACKS, pickedWinners: [[6]] };
    expect(settleHand(play, showdown).heroResult).toBe(-50_000);
  });

  it('takes rake from the winner', () => {
    expect(settleHand(buildPlay(), { ...CUTOFF_SHOWS_JACKS, rake: 600 }).heroResult).toBe(50_100);
  });

  it('knows the result once hero folds', () => {
    const play = buildPlay('c f f f f c 4000 c f f', { setup: buildSetup({ heroSeatIndex: 2 }) });
    const playUntilFold = { ...play, actions: play.actions.slice(0, 9) };
    expect(settleHand(playUntilFold, NO_SHOWDOWN).heroResult).toBe(-500);
  });

  it('builds a side pot for each all-in level', () => {
    expect(settleHand(THREE_WAY_ALL_IN, NO_SHOWDOWN).pots).toMatchObject([
      { amount: 30_000, eligibleSeatIndexes: [0, 1, 2] },
      { amount: 40_000, eligibleSeatIndexes: [1, 2] },
    ]);
  });

  it('pays each pot to its own winner', () => {
    const showdown = { ...NO_SHOWDOWN, pickedWinners: [[0], [2]] };
    expect(settleHand(THREE_WAY_ALL_IN, showdown).finalStacks).toEqual([30_000, 0, 60_000]);
  });

  it('also pays a side pot to the picked winner of the main pot', () => {
    const showdown = { ...NO_SHOWDOWN, pickedWinners: [[1]] };
    expect(settleHand(THREE_WAY_ALL_IN, showdown).finalStacks).toEqual([0, 70_000, 20_000]);
  });

  it('gives the odd chip to the first winner left of the button', () => {
    const { finalStacks } = settleHand(buildPlay(), { ...NO_SHOWDOWN, pickedWinners: [[7, 6]] });
    expect(finalStacks.slice(6)).toEqual([50_400, 50_300]);
  });
});
