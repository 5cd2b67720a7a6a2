import { DECK, type CardIndex } from '@poker-journal/poker/cards';
import { createCardSet, hasCommonCard } from '@poker-journal/poker/evaluator/cardSet';
import { evaluateCardSets } from '@poker-journal/poker/evaluator/strength';
import { COMBO_COUNT, COMBOS } from '@poker-journal/poker/ranges/combos';
import type { Range } from '@poker-journal/poker/ranges/range';

/** The combos that a board does not block, weakest first. */
export interface Ranking {
  /** Combo.index from bit 12, highCardIndex in bits 6-11 and lowCardIndex in bits 0-5. */
  entries: Int32Array;
  /** The exclusive end index in entries of each group of tied combos. */
  groupEnds: number[];
}

/** By Combo.index, over the rankings: the share of a range that the combo beats. */
export interface RankingScores {
  meanShares: Float64Array;
  meanFourthPowers: Float64Array;
}

export function rankCombos(board: readonly CardIndex[]): Ranking {
  const boardSet = createCardSet(board);
  const entriesByStrength = new Map<number, number[]>();
  for (const { index, highCardIndex, lowCardIndex, cardSet } of COMBOS) {
    if (hasCommonCard(cardSet, boardSet)) continue;
    const strength = evaluateCardSets(boardSet, cardSet);
    const entry = (index << 12) | (highCardIndex << 6) | lowCardIndex;
    const group = entriesByStrength.get(strength);
    if (group) group.push(entry);
    else entriesByStrength.set(strength, [entry]);
  }
  const entries: number[] = [];
  const groupEnds = [...entriesByStrength]
    .sort((first, second) => first[0] - second[0])
    .map(([, group]) => entries.push(...group));
  return { entries: new Int32Array(entries), groupEnds };
}

/** Weights each ranking by the part of range that its board and the combo leave possible. */
export function scoreRankings(rankings: readonly Ranking[], range: Range): RankingScores {
  const beatenWeights = new Float64Array(COMBO_COUNT);
  const weightsByCard = new Float64Array(DECK.length);
  const weightSums = new Float64Array(COMBO_COUNT);
  const meanShares = new Float64Array(COMBO_COUNT);
  const meanFourthPowers = new Float64Array(COMBO_COUNT);
  for (const ranking of rankings) {
    const totalWeight = accumulateWeights(ranking, range, beatenWeights, weightsByCard.fill(0));
    for (let entryIndex = 0; entryIndex < ranking.entries.length; entryIndex++) {
      const entry = ranking.entries[entryIndex] ?? 0;
      const index = entry >> 12;
      // Both of the combo's cards subtract its own weight.
      const weight = totalWeight - getBlockedWeight(weightsByCard, entry) + (range[index] ?? 0);
      const share = (beatenWeights[index] ?? 0) / weight;
      addValue(weightSums, index, weight);
      addValue(meanShares, index, weight * share);
      addValue(meanFourthPowers, index, weight * share * share * share * share);
    }
  }
  for (let index = 0; index < COMBO_COUNT; index++) {
    const weightSum = weightSums[index] || 1;
    meanShares[index] = (meanShares[index] ?? 0) / weightSum;
    meanFourthPowers[index] = (meanFourthPowers[index] ?? 0) / weightSum;
  }
  return { meanShares, meanFourthPowers };
}

/**
 * Adds range up from its weakest combo. Writes to beatenWeights the weight that each combo beats,
 * with half of what it ties, and to weightsByCard the weight that holds each card. Returns the total.
 */
function accumulateWeights(
  { entries, groupEnds }: Ranking,
  range: Range,
  beatenWeights: Float64Array,
  weightsByCard: Float64Array,
): number {
  let totalWeight = 0;
  let groupStart = 0;
  for (const groupEnd of groupEnds) {
    for (let entryIndex = groupStart; entryIndex < groupEnd; entryIndex++) {
      const entry = entries[entryIndex] ?? 0;
      beatenWeights[entry >> 12] = (totalWeight - getBlockedWeight(weightsByCard, entry)) / 2;
    }
    for (let entryIndex = groupStart; entryIndex < groupEnd; entryIndex++) {
      const entry = entries[entryIndex] ?? 0;
      const weight = range[entry >> 12] ?? 0;
      totalWeight += weight;
      addValue(weightsByCard, (entry >> 6) & 63, weight);
      addValue(weightsByCard, entry & 63, weight);
    }
    for (let entryIndex = groupStart; entryIndex < groupEnd; entryIndex++) {
      const entry = entries[entryIndex] ?? 0;
      const lowerOrTiedWeight =
        totalWeight - getBlockedWeight(weightsByCard, entry) + (range[entry >> 12] ?? 0);
      addValue(beatenWeights, entry >> 12, lowerOrTiedWeight / 2);
    }
    groupStart = groupEnd;
  }
  return totalWeight;
}

function getBlockedWeight(weightsByCard: Float64Array, entry: number): number {
  return (weightsByCard[(entry >> 6) & 63] ?? 0) + (weightsByCard[entry & 63] ?? 0);
}

function addValue(values: Float64Array, index: number, value: number): void {
  values[index] = (values[index] ?? 0) + value;
}
