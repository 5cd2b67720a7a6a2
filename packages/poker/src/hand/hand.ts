import type { Card, HoleCards } from '../cards.ts';
import { getButtonSeatIndex } from './positions.ts';

export const MIN_SEAT_COUNT = 2;
export const MAX_SEAT_COUNT = 10;
export const MAX_ACTION_COUNT = 200;

export const STREETS = ['preflop', 'flop', 'turn', 'river'] as const;
export type Street = (typeof STREETS)[number];

/** The number of board cards that are face up on each street. */
export const BOARD_CARD_COUNTS: Record<Street, number> = { preflop: 0, flop: 3, turn: 4, river: 5 };

export const ACTION_TYPES = ['fold', 'check', 'call', 'bet', 'raise', 'allin'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

export const OPPONENT_TYPES = ['tight', 'loose', 'passive', 'aggressive'] as const;
export type OpponentType = (typeof OPPONENT_TYPES)[number];

export interface ForcedBet {
  seatIndex: number;
  amount: number;
}

/**
 * Seats are indexed clockwise from the left of the button: seat 0 is the small blind and the last
 * seat is the button. Heads-up, seat 0 is the big blind. Amounts are integer minor units.
 */
export interface HandSetup {
  /** One starting stack per seat, before antes and blinds. */
  stacks: number[];
  heroSeatIndex: number;
  smallBlind: number;
  bigBlind: number;
  /** Paid by every seat. */
  ante: number;
  /** Paid by the big blind for the table. It is dead money in the main pot. */
  bigBlindAnte: number;
  /** In posting order. The seat after the last straddle acts first. */
  straddles: ForcedBet[];
  /** Live blinds posted out of position. They do not change the order of play. */
  posts: ForcedBet[];
  /** Every seat pays ante, no blind is posted and betting starts on the flop. */
  isBombPot: boolean;
}

export interface HandAction {
  street: Street;
  seatIndex: number;
  /** A call, bet or raise that commits the seat's whole stack is 'allin'. */
  type: ActionType;
  /** The seat's total on the street after the action; 0 for a fold or check. */
  amount: number;
}

/** A card that the player did not remember and the recorder filled in. */
export interface AssumedCard {
  card: Card;
  /** 'suit' if the rank is as remembered. */
  part: 'suit' | 'card';
}

/** Everything that hero knew during play. A quick hand has no actions. */
export interface HandPlay {
  setup: HandSetup;
  heroCards: HoleCards;
  /** 0, 3, 4 or 5 cards. */
  board: Card[];
  assumedCards: AssumedCard[];
  /** One per seat; null for hero and where the player gave none. */
  opponentTypes: (OpponentType | null)[];
  /** May stop before the end of the hand, such as after hero folds. */
  actions: HandAction[];
}

export interface ShownCards {
  seatIndex: number;
  cards: HoleCards;
}

/** What was learned after the last decision. Analysis must not read it. */
export interface HandOutcome {
  /** Opponents only. */
  shownCards: ShownCards[];
  /** Per pot, main pot first: the winning seats that the player picked, or none. */
  pickedWinners: number[][];
  rake: number;
  /** Hero's net win or loss. */
  result: number;
  /** Whether the player typed result, as opposed to it being derived from the pots. */
  isResultTyped: boolean;
}

/** JSON-serializable. Notes, tags and the decision score belong to the stored record. */
export interface Hand {
  play: HandPlay;
  outcome: HandOutcome;
}

export type Blinds = Pick<HandSetup, 'smallBlind' | 'bigBlind'>;

/** Returns a set-up with hero on the button and no forced bet but the blinds. */
export function createSetup(stacks: number[], { smallBlind, bigBlind }: Blinds): HandSetup {
  return {
    stacks,
    heroSeatIndex: getButtonSeatIndex(stacks.length),
    smallBlind,
    bigBlind,
    ante: 0,
    bigBlindAnte: 0,
    straddles: [],
    posts: [],
    isBombPot: false,
  };
}

export function getVisibleBoard(board: readonly Card[], street: Street): Card[] {
  return board.slice(0, BOARD_CARD_COUNTS[street]);
}

export function findAssumedPart(
  card: Card,
  assumedCards: readonly AssumedCard[],
): AssumedCard['part'] | undefined {
  return assumedCards.find((assumed) => assumed.card === card)?.part;
}

/** Returns the seatIndex of each opponent who did more than fold, in the order of play. */
export function listPlayingOpponents({
  setup,
  actions,
}: Pick<HandPlay, 'setup' | 'actions'>): number[] {
  const seatIndexes = actions
    .filter(({ seatIndex, type }) => type !== 'fold' && seatIndex !== setup.heroSeatIndex)
    .map(({ seatIndex }) => seatIndex);
  return [...new Set(seatIndexes)];
}
