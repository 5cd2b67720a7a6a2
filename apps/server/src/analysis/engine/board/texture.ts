import { getRankIndex, getSuitIndex, type CardIndex } from '@poker-journal/poker/cards';
import { countStraightHoldings, getRankMask } from './straights.ts';

export interface BoardTexture {
  /** The number of cards of the most frequent rank. */
  maxRankCount: number;
  /** The number of cards of the most frequent suit. */
  maxSuitCount: number;
  /** The fewest hole cards that make a straight, or null if no holding does. */
  straightHoleCardCount: 1 | 2 | null;
  /** Whether two ranks are at most two apart. */
  hasCloseRanks: boolean;
  /** Whether many holdings have made, or draw to, a straight or a flush. */
  isWet: boolean;
}

/** A rank that makes a straight alone does so with each of the 12 other ranks. */
const ONE_CARD_STRAIGHT_HOLDING_COUNT = 12;

export function classifyBoard(board: readonly CardIndex[]): BoardTexture {
  const ranks = board.map(getRankIndex);
  const maxSuitCount = countLargestGroup(board, getSuitIndex);
  const straightHoldingCount = countStraightHoldings(getRankMask(board));
  const hasCloseRanks = ranks.some((rank) => ranks.includes(rank + 1) || ranks.includes(rank + 2));
  const holeCardCount = straightHoldingCount >= ONE_CARD_STRAIGHT_HOLDING_COUNT ? 1 : 2;
  return {
    maxRankCount: countLargestGroup(board, getRankIndex),
    maxSuitCount,
    straightHoleCardCount: straightHoldingCount > 0 ? holeCardCount : null,
    hasCloseRanks,
    isWet: maxSuitCount > 2 || straightHoldingCount > 1 || (maxSuitCount === 2 && hasCloseRanks),
  };
}

function countLargestGroup(
  board: readonly CardIndex[],
  getKey: (card: CardIndex) => number,
): number {
  return Math.max(...[...Map.groupBy(board, getKey).values()].map((cards) => cards.length));
}
