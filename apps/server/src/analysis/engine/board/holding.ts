import {
  getRank,
  getRankIndex,
  getSuitIndex,
  RANKS,
  type CardIndex,
  type Rank,
} from '@poker-journal/poker/cards';
import {
  evaluateCardIndexes,
  getHandCategory,
  type HandCategory,
} from '@poker-journal/poker/evaluator/evaluator';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import { getRankMask, listStraightOutRanks } from './straights.ts';

/** What the hole cards add to the board: a pair on the board alone counts as no pair. */
export type MadeHand =
  | Exclude<HandCategory, 'pair' | 'threeOfAKind'>
  | 'set'
  | 'trips'
  | 'overpair'
  | 'topPair'
  | 'secondPair'
  | 'lowPair'
  | 'underpair'
  | 'counterfeitedPair'
  | 'aceHigh'
  | 'board';

export interface Draws {
  flushDraw: 'nut' | 'regular' | 'weak' | 'backdoor' | null;
  straightDraw: 'openEnded' | 'doubleGutshot' | 'gutshot' | null;
}

export interface Holding extends Draws {
  madeHand: MadeHand;
  /** Null unless madeHand is 'topPair'. */
  kicker: 'top' | 'good' | 'weak' | null;
  highRank: Rank;
  overcardCount: number;
}

type CardIndexes = readonly CardIndex[];

const ACE_INDEX = RANKS.indexOf('A');
const NO_DRAWS: Draws = { flushDraw: null, straightDraw: null };
const UNPAIRED_HANDS: readonly MadeHand[] = ['counterfeitedPair', 'aceHigh', 'highCard', 'board'];
const WEAK_PAIRS: readonly MadeHand[] = ['underpair', 'lowPair', 'secondPair'];
const MADE_HAND_LEVELS: readonly (readonly MadeHand[])[] = [
  UNPAIRED_HANDS,
  [...WEAK_PAIRS, 'topPair', 'overpair'],
  ['twoPair'],
  ['trips', 'set'],
  ['straight'],
  ['flush'],
  ['fullHouse'],
  ['fourOfAKind', 'straightFlush'],
];
const OUT_RANK_COUNTS = { openEnded: 2, doubleGutshot: 2, gutshot: 1 };
/** A kicker or a one-card flush draw is weak if more unseen ranks than this beat it. */
const MAX_BETTER_CARD_COUNT = 2;

export function classifyHolding(combo: Combo, board: CardIndexes): Holding {
  const holeCards = [combo.highCardIndex, combo.lowCardIndex];
  const topBoardRank = getRankIndex(Math.max(...board));
  const madeHand = classifyMadeHand(combo, board);
  const canImprove =
    board.length < BOARD_CARD_COUNTS.river &&
    !['flush', 'fullHouse', 'fourOfAKind', 'straightFlush'].includes(madeHand);
  const { flushDraw, straightDraw } = canImprove ? findDraws(holeCards, board) : NO_DRAWS;
  return {
    madeHand,
    kicker: madeHand === 'topPair' ? classifyKicker(holeCards, board) : null,
    flushDraw,
    straightDraw: madeHand === 'straight' ? null : straightDraw,
    highRank: getRank(combo.cards[0]),
    overcardCount: holeCards.filter((card) => getRankIndex(card) > topBoardRank).length,
  };
}

/** Returns whether the last card of a turn or river board raised the hand through its hole cards. */
export function hasLastCardImproved(combo: Combo, board: CardIndexes): boolean {
  const getLevel = (cards: CardIndexes): number => {
    const madeHand = classifyMadeHand(combo, cards);
    return MADE_HAND_LEVELS.findIndex((level) => level.includes(madeHand));
  };
  return getLevel(board) > getLevel(board.slice(0, -1));
}

export function hasPairOrBetter({ madeHand }: Holding): boolean {
  return !UNPAIRED_HANDS.includes(madeHand);
}

export function hasTopPairOrBetter(holding: Holding): boolean {
  return hasPairOrBetter(holding) && !WEAK_PAIRS.includes(holding.madeHand);
}

export function hasFlushDraw({ flushDraw }: Draws): boolean {
  return flushDraw !== null && flushDraw !== 'backdoor';
}

export function hasDraw(draws: Draws): boolean {
  return hasFlushDraw(draws) || draws.straightDraw !== null;
}

/** Returns whether holding has a draw and no pair. */
export function isDrawing(holding: Holding): boolean {
  return hasDraw(holding) && !hasPairOrBetter(holding);
}

export function hasStrongDraw({ flushDraw, straightDraw }: Draws): boolean {
  const hasTwoOutRanks = straightDraw !== null && straightDraw !== 'gutshot';
  return flushDraw === 'nut' || flushDraw === 'regular' || hasTwoOutRanks;
}

/** Returns the number of cards that complete a flush or a straight. */
export function countOuts(draws: Draws): number {
  const outRankCount = draws.straightDraw ? OUT_RANK_COUNTS[draws.straightDraw] : 0;
  // One card of each straight rank is among the nine flush outs.
  return hasFlushDraw(draws) ? 9 + 3 * outRankCount : 4 * outRankCount;
}

function classifyMadeHand(combo: Combo, board: CardIndexes): MadeHand {
  const strength = evaluateCardIndexes([combo.highCardIndex, combo.lowCardIndex, ...board]);
  const category = getHandCategory(strength);
  if (board.length === BOARD_CARD_COUNTS.river && strength === evaluateCardIndexes(board)) {
    return 'board';
  }
  const highRank = getRankIndex(combo.highCardIndex);
  const lowRank = getRankIndex(combo.lowCardIndex);
  const boardRanks = board.map(getRankIndex);
  const pairedRanks = [highRank, lowRank].filter((rank) => boardRanks.includes(rank));
  const unpairedHand = highRank === ACE_INDEX ? 'aceHigh' : 'highCard';
  switch (category) {
    case 'highCard':
      return unpairedHand;
    case 'threeOfAKind':
      if (highRank === lowRank) return 'set';
      return pairedRanks.length > 0 ? 'trips' : unpairedHand;
    case 'pair':
    case 'twoPair':
      if (highRank === lowRank) return classifyPairs([highRank], boardRanks) ?? 'counterfeitedPair';
      return classifyPairs(pairedRanks, boardRanks) ?? unpairedHand;
    default:
      return category;
  }
}

/** pairRanks are the pairs that use a hole card, highest first. Returns null if none plays. */
function classifyPairs(pairRanks: number[], boardRanks: number[]): MadeHand | null {
  const boardPairRanks = boardRanks.filter((rank, index) => boardRanks.indexOf(rank) !== index);
  const [pairRank, secondPairRank] = [...pairRanks, ...boardPairRanks]
    .sort((first, second) => second - first)
    .slice(0, 2)
    .filter((rank) => pairRanks.includes(rank));
  if (pairRank === undefined) return null;
  if (secondPairRank !== undefined) return 'twoPair';

  const higherRankCount = new Set(boardRanks.filter((rank) => rank > pairRank)).size;
  if (!boardRanks.includes(pairRank)) return higherRankCount === 0 ? 'overpair' : 'underpair';
  if (higherRankCount === 0) return 'topPair';
  return higherRankCount === 1 ? 'secondPair' : 'lowPair';
}

function classifyKicker(holeCards: CardIndexes, board: CardIndexes): Holding['kicker'] {
  const boardRanks = board.map(getRankIndex);
  const kickerRank = holeCards.map(getRankIndex).find((rank) => !boardRanks.includes(rank)) ?? 0;
  const betterRanks = [...RANKS.keys()].filter(
    (rank) => rank > kickerRank && !boardRanks.includes(rank),
  );
  if (betterRanks.length === 0) return 'top';
  return betterRanks.length <= MAX_BETTER_CARD_COUNT ? 'good' : 'weak';
}

function findDraws(holeCards: CardIndexes, board: CardIndexes): Draws {
  return {
    flushDraw: findFlushDraw(holeCards, board),
    straightDraw: findStraightDraw(holeCards, board),
  };
}

/** holeCards must have the higher card first. */
function findFlushDraw(holeCards: CardIndexes, board: CardIndexes): Draws['flushDraw'] {
  for (const holeCard of holeCards) {
    const hasSameSuit = (card: CardIndex): boolean => getSuitIndex(card) === getSuitIndex(holeCard);
    const suitedBoard = board.filter(hasSameSuit);
    const isSuited = holeCards.every(hasSameSuit);
    const suitCount = suitedBoard.length + (isSuited ? 2 : 1);
    if (suitCount === 3 && isSuited && board.length === BOARD_CARD_COUNTS.flop) return 'backdoor';
    if (suitCount !== 4) continue;

    const higherCardCount =
      ACE_INDEX - getRankIndex(holeCard) - suitedBoard.filter((card) => card > holeCard).length;
    if (higherCardCount === 0) return 'nut';
    return isSuited || higherCardCount <= MAX_BETTER_CARD_COUNT ? 'regular' : 'weak';
  }
  return null;
}

function findStraightDraw(holeCards: CardIndexes, board: CardIndexes): Draws['straightDraw'] {
  const outRanks = listStraightOutRanks(getRankMask(holeCards), getRankMask(board));
  if (outRanks.length === 0) return null;
  if (outRanks.length === 1) return 'gutshot';
  // The ends of four consecutive ranks are five apart. The remainder makes the ace a low end.
  const hasBothEnds = outRanks.some((rank) => outRanks.includes((rank + 5) % RANKS.length));
  return hasBothEnds ? 'openEnded' : 'doubleGutshot';
}
