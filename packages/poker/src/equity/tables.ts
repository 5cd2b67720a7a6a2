'worklet';

import type { CardIndex } from '../cards.ts';
import { createCardSet, type CardSet } from '../evaluator/cardSet.ts';

/** The numeric fields of a Combo. */
export interface ComboCards {
  readonly index: number;
  readonly highCardIndex: CardIndex;
  readonly lowCardIndex: CardIndex;
  readonly cardSet: CardSet;
}

export interface EquityTables {
  /** By CardIndex. */
  singleCardSets: CardSet[];
  /** By Combo.index. */
  comboCardSets: CardSet[];
  /** By Combo.index. */
  combos: ComboCards[];
  /**
   * A perfect hash of seven cards with a flush is the 13-bit rank mask of its suit. Without one, it
   * is `hashOffsets[rankKey & 0x1ffff] + hashIndexes[rankKey >> 17]`, which is above every mask.
   */
  hashOffsets: Uint16Array;
  hashIndexes: Uint16Array;
  /** The HandStrength of seven cards, by hash; 0 until first evaluated. */
  strengthCache: Int32Array;
}

declare global {
  var pokerEquityTables: EquityTables | undefined;
}

const FLUSH_SLOT_COUNT = 2 ** 13;

/** Returns the base-5 keys of rankCount ranks, grouped by their card count from 0 to 7. */
function listRankKeysByCardCount(rankCount: number): number[][] {
  if (rankCount === 0) return [[0], [], [], [], [], [], [], []];
  const shorterKeys = listRankKeysByCardCount(rankCount - 1);
  return shorterKeys.map((_, cardCount) =>
    [0, 1, 2, 3, 4].flatMap((digit) =>
      (shorterKeys[cardCount - digit] ?? []).map((key) => key * 5 + digit),
    ),
  );
}

function createHashTables(): Pick<EquityTables, 'hashOffsets' | 'hashIndexes' | 'strengthCache'> {
  const highKeysByCardCount = listRankKeysByCardCount(6);
  const hashIndexes = new Uint16Array(5 ** 6);
  for (const highKeys of highKeysByCardCount) {
    highKeys.forEach((highKey, index) => (hashIndexes[highKey] = index));
  }

  // Each low key owns one slot for every high key that completes it to seven cards.
  const hashOffsets = new Uint16Array(5 ** 7);
  let slotCount = FLUSH_SLOT_COUNT;
  listRankKeysByCardCount(7).forEach((lowKeys, cardCount) => {
    for (const lowKey of lowKeys) {
      hashOffsets[lowKey] = slotCount;
      slotCount += highKeysByCardCount[7 - cardCount]?.length ?? 0;
    }
  });
  return { hashOffsets, hashIndexes, strengthCache: new Int32Array(slotCount) };
}

function createEquityTables(): EquityTables {
  const singleCardSets: CardSet[] = [];
  const combos: ComboCards[] = [];
  for (let highCardIndex = 0; highCardIndex < 52; highCardIndex++) {
    singleCardSets.push(createCardSet([highCardIndex]));
    for (let lowCardIndex = 0; lowCardIndex < highCardIndex; lowCardIndex++) {
      const cardSet = createCardSet([highCardIndex, lowCardIndex]);
      combos.push({ index: combos.length, highCardIndex, lowCardIndex, cardSet });
    }
  }
  const comboCardSets = combos.map((combo) => combo.cardSet);
  return { singleCardSets, comboCardSets, combos, ...createHashTables() };
}

/**
 * Builds the tables once per runtime. They are cached on globalThis because a worklet receives a
 * new copy of every module-level value on each call.
 */
export function getEquityTables(): EquityTables {
  globalThis.pokerEquityTables ??= createEquityTables();
  return globalThis.pokerEquityTables;
}
