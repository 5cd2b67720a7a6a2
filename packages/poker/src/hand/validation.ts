import { IllegalActionError, replayActions } from '../betting/replay.ts';
import { findDuplicateCard, type Card } from '../cards.ts';
import { BOARD_CARD_COUNTS, type Hand, type HandPlay } from './hand.ts';

// These checks span several fields. The schema checks the type and bounds of each field.

/** Returns the first inconsistency or illegal action in play, or null if there is none. */
export function findPlayError(play: HandPlay): string | null {
  return (
    findSetupError(play) ??
    findDuplicateCardError([...play.heroCards, ...play.board]) ??
    findBoardError(play) ??
    findReplayError(play)
  );
}

/** Returns the first inconsistency or illegal action in hand, or null if there is none. */
export function findHandError(hand: Hand): string | null {
  return findPlayError(hand.play) ?? findOutcomeError(hand);
}

function findSetupError({ setup, opponentTypes }: HandPlay): string | null {
  const seatCount = setup.stacks.length;
  if (setup.smallBlind > setup.bigBlind) {
    return `smallBlind (${setup.smallBlind}) must be <= bigBlind (${setup.bigBlind})`;
  }
  if (setup.isBombPot && setup.ante === 0) return 'ante (0) must be > 0 in a bomb pot';
  if (opponentTypes.length !== seatCount) {
    return `opponentTypes.length (${opponentTypes.length}) must be the seat count (${seatCount})`;
  }
  const forcedBetSeats = [...setup.straddles, ...setup.posts].map((bet) => bet.seatIndex);
  return findSeatIndexError([setup.heroSeatIndex, ...forcedBetSeats], seatCount);
}

function findSeatIndexError(seatIndexes: number[], seatCount: number): string | null {
  const seatIndex = seatIndexes.find((index) => index >= seatCount);
  return seatIndex === undefined
    ? null
    : `seatIndex (${seatIndex}) must be < the seat count (${seatCount})`;
}

function findDuplicateCardError(cards: Card[]): string | null {
  const card = findDuplicateCard(cards);
  return card && `card (${card}) must appear once`;
}

function findBoardError({ board, actions }: HandPlay): string | null {
  if (!Object.values(BOARD_CARD_COUNTS).includes(board.length)) {
    return `board.length (${board.length}) must be 0, 3, 4 or 5`;
  }
  const lastStreet = actions.at(-1)?.street ?? 'preflop';
  const minLength = BOARD_CARD_COUNTS[lastStreet];
  return board.length < minLength
    ? `board.length (${board.length}) must be >= ${minLength} for actions on the ${lastStreet}`
    : null;
}

function findReplayError(play: HandPlay): string | null {
  try {
    replayActions(play);
    return null;
  } catch (error) {
    if (error instanceof IllegalActionError) return error.message;
    throw error;
  }
}

/** Assumes that hand.play is valid. */
export function findOutcomeError({ play, outcome }: Hand): string | null {
  const { heroSeatIndex, stacks } = play.setup;
  const seatIndexes = [heroSeatIndex, ...outcome.shownCards.map((shown) => shown.seatIndex)];
  if (new Set(seatIndexes).size < seatIndexes.length) {
    return 'shownCards must hold each seatIndex at most once, and not heroSeatIndex';
  }
  const shownCards = outcome.shownCards.flatMap((shown) => shown.cards);
  return (
    findSeatIndexError([...seatIndexes, ...outcome.pickedWinners.flat()], stacks.length) ??
    findDuplicateCardError([...play.heroCards, ...play.board, ...shownCards])
  );
}
