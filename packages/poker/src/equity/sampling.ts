'worklet';

/* eslint-disable @typescript-eslint/no-non-null-assertion -- Hot loops whose indexes are in bounds by construction. */

import { mergeCardSets, type CardSet } from '../evaluator/cardSet.ts';
import { evaluateMasks } from '../evaluator/strength.ts';
import { createRandomGenerator } from '../random.ts';
import { listCandidates } from './assignments.ts';
import { createRangeDealer } from './rangeDealer.ts';
import type { Scenario } from './scenario.ts';
import { getEquityTables } from './tables.ts';
import { createTally, type Tally } from './tally.ts';

/** The 32-bit linear congruential generator of Numerical Recipes. Only its high bits are used. */
const LCG_MULTIPLIER = 1664525;
const LCG_INCREMENT = 1013904223;

/**
 * Tallies dealCount random deals, or returns null if the ranges cannot be dealt together.
 *
 * Ranges are dealt first. Whatever they hold, the board and the random hands have the same number
 * of completions, so drawing those from the remaining cards adds no bias.
 *
 * Hermes interprets a worklet as unoptimized bytecode, where a call costs as much as a table lookup
 * of a hand. The loop therefore keeps card sets in local variables and inlines its random generator.
 */
export function sampleDeals(scenario: Scenario, dealCount: number, seed: number): Tally | null {
  const { hero, board, missingBoardCardCount, ranges, randomOpponentCount } = scenario;
  const { singleCardSets, comboCardSets, hashOffsets, hashIndexes, strengthCache } =
    getEquityTables();
  const getRandom = createRandomGenerator(seed);
  const knownCards = mergeCardSets(hero, board);
  const dealRanges = createRangeDealer(listCandidates(ranges, knownCards), getRandom);

  const rangeCount = ranges.length;
  const hasRanges = rangeCount > 0;
  const opponentCount = rangeCount + randomOpponentCount;
  const { weightSums, squaredWeightSums } = createTally(opponentCount + 1);
  // An unsigned 32-bit state times one of these scales is an index in the matching table.
  const singleScale = singleCardSets.length / 2 ** 32;
  const comboScale = comboCardSets.length / 2 ** 32;
  let state = getRandom() * 2 ** 32;
  const { lowMask: boardLowMask, highMask: boardHighMask } = board;
  // The hole cards that are dealt before the board: hero's and those of rangeHands.
  let { lowMask: holeLowMask, highMask: holeHighMask } = hero;
  let rangeHands: CardSet[] = [];
  let weight = 1;

  for (let dealIndex = 0; dealIndex < dealCount; dealIndex++) {
    if (hasRanges) {
      const assignment = dealRanges();
      if (assignment === null) return null;
      holeLowMask = hero.lowMask + assignment.lowMask;
      holeHighMask = hero.highMask + assignment.highMask;
      rangeHands = assignment.hands;
      weight = assignment.weight;
    }

    // Complete the board, two cards per draw while possible.
    let usedLowMask = holeLowMask + boardLowMask;
    let usedHighMask = holeHighMask + boardHighMask;
    let counts = board.counts;
    let rankKey = board.rankKey;
    for (let missingCount = missingBoardCardCount; missingCount > 0; missingCount -= 2) {
      let cards: CardSet;
      do {
        state = (state * LCG_MULTIPLIER + LCG_INCREMENT) >>> 0;
        cards =
          missingCount > 1
            ? comboCardSets[(state * comboScale) | 0]!
            : singleCardSets[(state * singleScale) | 0]!;
      } while (cards.lowMask & usedLowMask || cards.highMask & usedHighMask);
      usedLowMask += cards.lowMask;
      usedHighMask += cards.highMask;
      counts += cards.counts;
      rankKey += cards.rankKey;
    }
    const lowMask = usedLowMask - holeLowMask;
    const highMask = usedHighMask - holeHighMask;

    // Evaluate hero (playerIndex 0), then deal and evaluate each opponent until one beats hero.
    let heroStrength = 0;
    let winnerCount = 1;
    let hand = hero;
    for (let playerIndex = 0; ; playerIndex++) {
      // Adding 3 carries a suit count of 5 or more into its top bit: 0x8 for clubs, up to 0x8000.
      const flushBit = (counts + hand.counts + 0x3333) & 0x8888;
      let hash: number;
      if (flushBit) {
        const mask = flushBit & 0x0088 ? lowMask + hand.lowMask : highMask + hand.highMask;
        hash = flushBit & 0x0808 ? mask & 0x1fff : mask >> 13;
      } else {
        const key = rankKey + hand.rankKey;
        hash = hashOffsets[key & 0x1ffff]! + hashIndexes[key >> 17]!;
      }
      const strength = (strengthCache[hash] ||= evaluateMasks(
        lowMask + hand.lowMask,
        highMask + hand.highMask,
        counts + hand.counts,
      ));

      if (playerIndex === 0) {
        heroStrength = strength;
      } else if (strength > heroStrength) {
        winnerCount = 0;
        break;
      } else if (strength === heroStrength) {
        winnerCount++;
      }
      if (playerIndex >= opponentCount) break;

      if (playerIndex < rangeCount) {
        hand = rangeHands[playerIndex]!;
      } else {
        do {
          state = (state * LCG_MULTIPLIER + LCG_INCREMENT) >>> 0;
          hand = comboCardSets[(state * comboScale) | 0]!;
        } while (hand.lowMask & usedLowMask || hand.highMask & usedHighMask);
        usedLowMask += hand.lowMask;
        usedHighMask += hand.highMask;
      }
    }
    weightSums[winnerCount]! += weight;
    if (hasRanges) squaredWeightSums[winnerCount]! += weight * weight;
  }
  // Without ranges every weight is 1, and so equals its square.
  return { dealCount, weightSums, squaredWeightSums: hasRanges ? squaredWeightSums : weightSums };
}
