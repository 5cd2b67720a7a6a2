import type { Blinds, ForcedBet, HandSetup } from '../hand/hand.ts';
import {
  getButtonSeatIndex,
  getPosition,
  listPositions,
  listSeatsClockwise,
} from '../hand/positions.ts';
import { reapplyActions } from './actionEdits.ts';
import { getCardEntries } from './cardEdits.ts';
import { setItem, type CardEntry, type HandDraft } from './draft.ts';

/** Seats 0 and 1 post the blinds at every table size. */
const BLIND_SEAT_COUNT = 2;
const DEFAULT_BOMB_POT_BIG_BLINDS = 2;

/** Applies changes and keeps the actions that are still legal. */
export function updateSetup(draft: HandDraft, changes: Partial<HandSetup>): HandDraft {
  return reapplyActions(draft, { ...draft, setup: { ...draft.setup, ...changes }, actions: [] });
}

export function setStack(draft: HandDraft, seatIndex: number, stack: number): HandDraft {
  return updateSetup(draft, { stacks: setItem(draft.setup.stacks, seatIndex, stack) });
}

export function setAllStacks(draft: HandDraft, stack: number): HandDraft {
  return updateSetup(draft, { stacks: draft.setup.stacks.map(() => stack) });
}

/** Moves the item at sourceIndex to targetIndex, keeping the clockwise order of all items. */
function rotateSeats<Item>(items: Item[], sourceIndex: number, targetIndex: number): Item[] {
  const firstIndex = (sourceIndex - targetIndex + items.length) % items.length;
  return [...items.slice(firstIndex), ...items.slice(0, firstIndex)];
}

/** Returns holeCards with hero's at heroSeatIndex, and without the cards that opponents showed. */
function moveHeroCards(draft: HandDraft, heroSeatIndex: number, seatCount: number): CardEntry[][] {
  return Array.from({ length: seatCount }, (_, seatIndex) =>
    seatIndex === heroSeatIndex ? getCardEntries(draft, draft.setup.heroSeatIndex) : [],
  );
}

/**
 * The button moves and the players do not, so each opponent keeps their distance from hero. Actions
 * are dropped from the first that would change owner between hero and an opponent.
 */
export function setHeroSeat(draft: HandDraft, heroSeatIndex: number): HandDraft {
  const { setup, actions } = draft;
  const previousIndex = setup.heroSeatIndex;
  if (heroSeatIndex === previousIndex) return draft;

  const firstDroppedIndex = actions.findIndex(
    ({ seatIndex }) => seatIndex === previousIndex || seatIndex === heroSeatIndex,
  );
  const movedDraft: HandDraft = {
    ...draft,
    holeCards: moveHeroCards(draft, heroSeatIndex, setup.stacks.length),
    opponentTypes: rotateSeats(draft.opponentTypes, previousIndex, heroSeatIndex),
    actions: firstDroppedIndex === -1 ? actions : actions.slice(0, firstDroppedIndex),
    pickedWinners: [],
  };
  const stacks = rotateSeats(setup.stacks, previousIndex, heroSeatIndex);
  return updateSetup(movedDraft, { heroSeatIndex, stacks });
}

/**
 * Hero keeps their position if the new table has it, and otherwise takes the button. Every action
 * is dropped, since its seatIndex would name another position.
 */
export function setSeatCount(draft: HandDraft, seatCount: number): HandDraft {
  const { setup } = draft;
  const findNewSeat = (seatIndex: number): number =>
    listPositions(seatCount).indexOf(getPosition(seatIndex, setup.stacks.length));
  const matchingIndex = findNewSeat(setup.heroSeatIndex);
  const heroSeatIndex = matchingIndex === -1 ? getButtonSeatIndex(seatCount) : matchingIndex;

  function resizeSeats<Item>(items: Item[], newItem: Item): Item[] {
    const fromHero = rotateSeats(items, setup.heroSeatIndex, 0);
    const resized = Array.from({ length: seatCount }, (_, index) => fromHero[index] ?? newItem);
    return rotateSeats(resized, 0, heroSeatIndex);
  }

  function moveBets(bets: ForcedBet[]): ForcedBet[] {
    return bets
      .map((bet) => ({ ...bet, seatIndex: findNewSeat(bet.seatIndex) }))
      .filter((bet) => bet.seatIndex >= BLIND_SEAT_COUNT);
  }

  return {
    ...draft,
    setup: {
      ...setup,
      heroSeatIndex,
      stacks: resizeSeats(setup.stacks, getMedianStack(setup)),
      straddles: moveBets(setup.straddles),
      posts: moveBets(setup.posts),
    },
    holeCards: moveHeroCards(draft, heroSeatIndex, seatCount),
    opponentTypes: resizeSeats(draft.opponentTypes, null),
    actions: [],
    pickedWinners: [],
  };
}

function getMedianStack({ stacks }: HandSetup): number {
  const sortedStacks = [...stacks].sort((first, second) => first - second);
  return sortedStacks[Math.floor(stacks.length / 2)] ?? 0;
}

/** Returns the seats that can straddle or post: all but the blinds. */
export function listNonBlindSeats({ stacks }: HandSetup): number[] {
  return listSeatsClockwise(0, stacks.length).slice(BLIND_SEAT_COUNT);
}

function toggleBet(bets: ForcedBet[], bet: ForcedBet): ForcedBet[] {
  const otherBets = bets.filter(({ seatIndex }) => seatIndex !== bet.seatIndex);
  return otherBets.length < bets.length ? otherBets : [...bets, bet];
}

/** A new straddle is twice the previous one, or twice the big blind. */
export function toggleStraddle(draft: HandDraft, seatIndex: number): HandDraft {
  const { straddles, bigBlind } = draft.setup;
  const amount = 2 * (straddles.at(-1)?.amount ?? bigBlind);
  return updateSetup(draft, { straddles: toggleBet(straddles, { seatIndex, amount }) });
}

export function togglePost(draft: HandDraft, seatIndex: number): HandDraft {
  const { posts, bigBlind } = draft.setup;
  return updateSetup(draft, { posts: toggleBet(posts, { seatIndex, amount: bigBlind }) });
}

/** A bomb pot's ante replaces every other forced bet. */
export function setBombPot(draft: HandDraft, isBombPot: boolean): HandDraft {
  const ante = isBombPot ? DEFAULT_BOMB_POT_BIG_BLINDS * draft.setup.bigBlind : 0;
  return updateSetup(draft, { isBombPot, ante, bigBlindAnte: 0, straddles: [], posts: [] });
}

/** Removes the straddles that do not exceed the new big blind. */
function setBlinds(draft: HandDraft, blinds: Blinds): HandDraft {
  const straddles = draft.setup.straddles.filter(({ amount }) => amount > blinds.bigBlind);
  return updateSetup(draft, { ...blinds, straddles });
}

/** Lowers the small blind where it would exceed bigBlind. */
export function setBigBlind(draft: HandDraft, bigBlind: number): HandDraft {
  return setBlinds(draft, { bigBlind, smallBlind: Math.min(draft.setup.smallBlind, bigBlind) });
}

/** Raises the big blind where it would be below smallBlind. */
export function setSmallBlind(draft: HandDraft, smallBlind: number): HandDraft {
  return setBlinds(draft, { smallBlind, bigBlind: Math.max(draft.setup.bigBlind, smallBlind) });
}
