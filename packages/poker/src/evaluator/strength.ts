'worklet';

import type { CardSet } from './cardSet.ts';

/**
 * The value of the best five cards: higher wins and equal ties. Bits 26-29 hold the index in
 * HAND_CATEGORIES, bits 13-25 a rank mask of the cards that make it, and bits 0-12 the kickers.
 */
export type HandStrength = number;

function getHighestBit(mask: number): number {
  return 1 << (31 - Math.clz32(mask));
}

/** Returns a mask with one bit for each straight in rankMask, from bit 0 for A-2-3-4-5. */
export function findStraights(rankMask: number): number {
  const withLowAce = (rankMask << 1) | (rankMask >> 12);
  const runsOfTwo = withLowAce & (withLowAce >> 1);
  return runsOfTwo & (runsOfTwo >> 2) & (withLowAce >> 4);
}

function evaluateFlush(lowMask: number, highMask: number, counts: number): HandStrength {
  let suitIndex = 0;
  while (((counts >> (4 * suitIndex)) & 0xf) < 5) suitIndex++;
  let ranks = ((suitIndex < 2 ? lowMask : highMask) >> (13 * (suitIndex & 1))) & 0x1fff;

  const straights = findStraights(ranks);
  if (straights !== 0) return (8 << 26) | getHighestBit(straights);
  for (let cardCount = (counts >> (4 * suitIndex)) & 0xf; cardCount > 5; cardCount--) {
    ranks &= ranks - 1;
  }
  return (5 << 26) | ranks;
}

/** Evaluates the fields of a CardSet of 5 to 7 cards. */
export function evaluateMasks(lowMask: number, highMask: number, counts: number): HandStrength {
  // Adding 3 carries a suit count of 5 or more into its top bit. Seven cards that hold a flush
  // cannot also hold a full house or four of a kind.
  if ((counts + 0x3333) & 0x8888) return evaluateFlush(lowMask, highMask, counts);

  // Masks of the ranks that appear at least once, twice and three times.
  const inEither = lowMask | highMask;
  const inBoth = lowMask & highMask;
  const ranks = (inEither | (inEither >> 13)) & 0x1fff;
  const pairs = ((inBoth | (inBoth >> 13)) & 0x1fff) | (inEither & (inEither >> 13));
  const trips = (inBoth & (inEither >> 13)) | (inEither & (inBoth >> 13));

  if (trips !== 0) {
    const quads = inBoth & (inBoth >> 13);
    if (quads !== 0) return (7 << 26) | (quads << 13) | getHighestBit(ranks - quads);
    const topTrips = getHighestBit(trips);
    if (pairs !== topTrips) return (6 << 26) | (topTrips << 13) | getHighestBit(pairs - topTrips);
  }
  const straights = findStraights(ranks);
  if (straights !== 0) return (4 << 26) | getHighestBit(straights);

  // `mask & (mask - 1)` clears the lowest rank. The sixth and seventh cards do not play.
  let kickers = ranks - pairs;
  if (counts >= 6 << 16) kickers &= kickers - 1;
  if (counts >= 7 << 16) kickers &= kickers - 1;
  if (pairs === 0) return kickers;
  if (trips !== 0) return (3 << 26) | (trips << 13) | kickers;

  const upperPairs = pairs & (pairs - 1);
  if (upperPairs === 0) return (1 << 26) | (pairs << 13) | kickers;
  if ((upperPairs & (upperPairs - 1)) === 0) return (2 << 26) | (pairs << 13) | kickers;
  // Of three pairs, the lowest competes for the kicker.
  return (2 << 26) | (upperPairs << 13) | getHighestBit(ranks - upperPairs);
}

/** Evaluates the union of two disjoint sets, which must hold 5 to 7 cards. Allocates nothing. */
export function evaluateCardSets(board: CardSet, holeCards: CardSet): HandStrength {
  return evaluateMasks(
    board.lowMask + holeCards.lowMask,
    board.highMask + holeCards.highMask,
    board.counts + holeCards.counts,
  );
}
