import { getRank, type CardIndex } from '@poker-journal/poker/cards';
import { COMBO_COUNT, COMBOS, type Combo } from '@poker-journal/poker/ranges/combos';
import { formatRange } from '@poker-journal/poker/ranges/notation';
import {
  countCombos,
  createRange,
  getComboWeight,
  type Range,
} from '@poker-journal/poker/ranges/range';
import { classifyHolding, hasFlushDraw, type Holding, type MadeHand } from './board/holding.ts';
import type { Player } from './decisionContext.ts';
import type { GroupShare, HoldingGroup, PreflopRange } from './handAnalysis.ts';
import { sumValues } from './numeric.ts';
import { calculateOverlap } from './rangeMath.ts';

/** A range's notation lists the hands that have at least this share of the largest weight. */
const MIN_LISTED_WEIGHT = 0.5;
const MAX_EXAMPLE_COUNT = 3;
/** An example has at least this share of the weight of its group's likeliest hand. */
const MIN_EXAMPLE_WEIGHT = 0.2;
const MIN_MERGED_OVERLAP = 0.85;

const GROUPS_BY_MADE_HAND: Partial<Record<MadeHand, HoldingGroup>> = {
  straightFlush: 'fullHouseOrBetter',
  fourOfAKind: 'fullHouseOrBetter',
  fullHouse: 'fullHouseOrBetter',
  flush: 'flush',
  straight: 'straight',
  set: 'set',
  trips: 'trips',
  twoPair: 'twoPair',
  overpair: 'overpair',
  topPair: 'topPair',
  secondPair: 'weakPair',
  lowPair: 'weakPair',
  underpair: 'weakPair',
  board: 'board',
};

/** Gives players with nearly equal ranges the first of them, so that five limpers get one summary. */
export function mergeSimilarRanges(players: Player[]): Player[] {
  return players.map((player) => {
    const { range } =
      players.find((other) => calculateOverlap(other.range, player.range) >= MIN_MERGED_OVERLAP) ??
      player;
    return { ...player, range };
  });
}

/** The largest weight in range must be 1. */
export function summarizePreflopRange(range: Range): PreflopRange {
  const listedRange = createRange((combo) =>
    getComboWeight(range, combo) >= MIN_LISTED_WEIGHT ? 1 : 0,
  );
  return { share: countCombos(listedRange) / COMBO_COUNT, notation: formatRange(listedRange) };
}

/** Groups the combos of range that pass isIncluded, largest group first. Shares are of all of range. */
export function groupHoldings(
  range: Range,
  board: readonly CardIndex[],
  isIncluded: (combo: Combo) => boolean = () => true,
): GroupShare[] {
  const totalWeight = countCombos(range);
  const combos = COMBOS.filter((combo) => getComboWeight(range, combo) > 0 && isIncluded(combo));
  return [...Map.groupBy(combos, (combo) => getHoldingGroup(classifyHolding(combo, board)))]
    .map(([group, groupCombos]) => ({
      group,
      share: sumWeights(range, groupCombos) / totalWeight,
      examples: listExamples(range, groupCombos),
    }))
    .sort((first, second) => second.share - first.share);
}

export function getHoldingGroup(holding: Holding): HoldingGroup {
  const madeHandGroup = GROUPS_BY_MADE_HAND[holding.madeHand];
  if (madeHandGroup) return madeHandGroup;
  if (hasFlushDraw(holding)) return 'flushDraw';
  if (holding.straightDraw) return 'straightDraw';
  return holding.madeHand === 'aceHigh' ? 'aceHigh' : 'unpaired';
}

function sumWeights(range: Range, combos: Combo[]): number {
  return sumValues(combos.map((combo) => getComboWeight(range, combo)));
}

function listExamples(range: Range, combos: Combo[]): string[] {
  const hands = [...Map.groupBy(combos.toReversed(), (combo) => combo.cards.map(getRank).join(''))]
    .map(([ranks, rankCombos]) => ({ ranks, weight: sumWeights(range, rankCombos) }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_EXAMPLE_COUNT);
  const maxWeight = Math.max(...hands.map(({ weight }) => weight));
  return hands
    .filter(({ weight }) => weight >= MIN_EXAMPLE_WEIGHT * maxWeight)
    .map(({ ranks }) => ranks);
}
