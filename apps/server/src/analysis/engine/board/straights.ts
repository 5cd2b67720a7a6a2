import { getRankIndex, RANKS, type CardIndex } from '@poker-journal/poker/cards';
import { findStraights } from '@poker-journal/poker/evaluator/strength';

const RANK_INDEXES = [...RANKS.keys()];

/** Returns one bit for each rank in cards, twos first. */
export function getRankMask(cards: readonly CardIndex[]): number {
  return cards.reduce((mask, card) => mask | (1 << getRankIndex(card)), 0);
}

/** Returns the ranks that give holeMask a higher straight than the board would make alone. */
export function listStraightOutRanks(holeMask: number, boardMask: number): number[] {
  return RANK_INDEXES.filter((rankIndex) => {
    const nextBoardMask = boardMask | (1 << rankIndex);
    return getStraightHeight(nextBoardMask | holeMask) > getStraightHeight(nextBoardMask);
  });
}

/** Returns the number of two-rank holdings that make a straight with boardMask. */
export function countStraightHoldings(boardMask: number): number {
  return RANK_INDEXES.flatMap((highRank) =>
    RANK_INDEXES.slice(0, highRank).filter(
      (lowRank) => getStraightHeight(boardMask | (1 << highRank) | (1 << lowRank)) > 0,
    ),
  ).length;
}

/** Returns 0 without a straight, and otherwise 1 (five-high) to 10 (ace-high). */
function getStraightHeight(rankMask: number): number {
  return 32 - Math.clz32(findStraights(rankMask));
}
