'worklet';

import type { CardIndex } from '../cards.ts';

/** A set of cards as bit fields. Disjoint sets merge by adding each field. */
export interface CardSet {
  /** One bit per rank, twos first: clubs in bits 0-12, diamonds in bits 13-25. */
  readonly lowMask: number;
  /** Hearts in bits 0-12, spades in bits 13-25. */
  readonly highMask: number;
  /** A 4-bit card count per suit in bits 0-15, clubs first, and the total from bit 16. */
  readonly counts: number;
  /** One base-5 digit per rank for its card count: 2-8 in bits 0-16, and 9-A in bits 17-30. */
  readonly rankKey: number;
}

export function createCardSet(cardIndexes: readonly CardIndex[]): CardSet {
  let lowMask = 0;
  let highMask = 0;
  let counts = 0;
  let rankKey = 0;
  for (const cardIndex of cardIndexes) {
    const rankIndex = cardIndex >> 2;
    const suitIndex = cardIndex & 3;
    const cardBit = 1 << (rankIndex + 13 * (suitIndex & 1));
    if (suitIndex < 2) lowMask |= cardBit;
    else highMask |= cardBit;
    counts += (1 << 16) + (1 << (4 * suitIndex));
    rankKey += (5 ** (rankIndex % 7)) << (rankIndex < 7 ? 0 : 17);
  }
  return { lowMask, highMask, counts, rankKey };
}

/** Returns the union of two disjoint sets. */
export function mergeCardSets(first: CardSet, second: CardSet): CardSet {
  return {
    lowMask: first.lowMask + second.lowMask,
    highMask: first.highMask + second.highMask,
    counts: first.counts + second.counts,
    rankKey: first.rankKey + second.rankKey,
  };
}

export function hasCommonCard(first: CardSet, second: CardSet): boolean {
  return ((first.lowMask & second.lowMask) | (first.highMask & second.highMask)) !== 0;
}
