import { getSeat, isShowdown } from '@poker-journal/poker/betting/state';
import { applyAction, createInitialState } from '@poker-journal/poker/betting/transitions';
import { DECK, type Card, type HoleCards } from '@poker-journal/poker/cards';
import {
  BOARD_CARD_COUNTS,
  createSetup,
  getVisibleBoard,
  OPPONENT_TYPES,
  type Blinds,
  type Hand,
  type HandAction,
  type HandSetup,
} from '@poker-journal/poker/hand/hand';
import type { RandomGenerator } from '@poker-journal/poker/random';
import { toHand } from '@poker-journal/poker/recorder/conversion';
import { createDraft } from '@poker-journal/poker/recorder/draft';
import { getRandomInteger } from './randomValues.ts';
import { chooseAction } from './sampleStrategy.ts';

const UTG_SEAT_INDEX = 2;
/** Players record the hands in which they won or lost a sizeable pot. */
const MIN_RESULT_BIG_BLINDS = 8;

function createRandomSetup(blinds: Blinds, getRandom: RandomGenerator): HandSetup {
  const { bigBlind } = blinds;
  const seatCount = getRandomInteger(getRandom, 6, 9);
  const stacks = Array.from(
    { length: seatCount },
    () => bigBlind * getRandomInteger(getRandom, 50, 160),
  );
  const isBombPot = getRandom() < 0.02;
  const hasStraddle = !isBombPot && getRandom() < 0.1;
  return {
    ...createSetup(stacks, blinds),
    heroSeatIndex: getRandomInteger(getRandom, 0, seatCount - 1),
    ante: isBombPot ? 2 * bigBlind : 0,
    straddles: hasStraddle ? [{ seatIndex: UTG_SEAT_INDEX, amount: 2 * bigBlind }] : [],
    isBombPot,
  };
}

/** Returns null as soon as hero folds preflop. */
function playHand(setup: HandSetup, getRandom: RandomGenerator): Hand | null {
  const deck = [...DECK];
  function drawCard(): Card {
    const [card] = deck.splice(getRandomInteger(getRandom, 0, deck.length - 1), 1);
    if (!card) throw new RangeError('deck must not be empty');
    return card;
  }
  const holeCards = setup.stacks.map((): HoleCards => [drawCard(), drawCard()]);
  const board = Array.from({ length: BOARD_CARD_COUNTS.river }, drawCard);

  const isHero = (seatIndex: number): boolean => seatIndex === setup.heroSeatIndex;
  const actions: HandAction[] = [];
  let state = createInitialState(setup);
  while (state.actorIndex !== null) {
    const actorCards = holeCards[state.actorIndex];
    if (!actorCards) throw new RangeError(`actorIndex (${state.actorIndex}) must have cards`);
    const action = chooseAction(state, actorCards, board, getRandom);
    if (isHero(action.seatIndex) && action.type === 'fold' && action.street === 'preflop')
      return null;
    actions.push(action);
    state = applyAction(state, action);
  }

  const isActive = (seatIndex: number): boolean => !getSeat(state, seatIndex).hasFolded;
  return toHand({
    ...createDraft(setup),
    actions,
    board: isShowdown(state) ? board : getVisibleBoard(board, state.street),
    holeCards: holeCards.map((cards, seatIndex) =>
      isHero(seatIndex) || (isShowdown(state) && isActive(seatIndex)) ? [...cards] : [],
    ),
    opponentTypes: holeCards.map((_, seatIndex) => {
      const type = OPPONENT_TYPES[getRandomInteger(getRandom, 0, 2 * OPPONENT_TYPES.length)];
      return type && isActive(seatIndex) && !isHero(seatIndex) ? type : null;
    }),
  });
}

/** Deals and plays random hands until one is worth recording. */
export function simulateHand(blinds: Blinds, getRandom: RandomGenerator): Hand {
  const hand = playHand(createRandomSetup(blinds, getRandom), getRandom);
  const shouldRecord =
    hand && Math.abs(hand.outcome.result) >= MIN_RESULT_BIG_BLINDS * blinds.bigBlind;
  return shouldRecord ? hand : simulateHand(blinds, getRandom);
}
