import type { CardIndex } from '@poker-journal/poker/cards';
import {
  createCardSet,
  hasCommonCard,
  mergeCardSets,
} from '@poker-journal/poker/evaluator/cardSet';
import { evaluateCardSets } from '@poker-journal/poker/evaluator/strength';
import { COMBOS, type Combo } from '@poker-journal/poker/ranges/combos';
import { removeBlockedCombos, type Range } from '@poker-journal/poker/ranges/range';
import { averageRanges } from '../rangeMath.ts';
import type { GroupShare } from '../handAnalysis.ts';
import { groupHoldings } from '../rangeSummary.ts';
import type { RankedBoard } from './comboStrength.ts';

/** Returns the hands in ranges that hero beats on the present board. */
export function listWorseHands(hero: Combo, board: RankedBoard, ranges: Range[]): GroupShare[] {
  const compareWithHero = createComparator(hero, board.cardIndexes);
  return groupOpposingHands(hero, board, ranges, (combo) => compareWithHero(combo) < 0);
}

/** Returns the hands in ranges that beat hero on the present board. */
export function listBetterHands(hero: Combo, board: RankedBoard, ranges: Range[]): GroupShare[] {
  const compareWithHero = createComparator(hero, board.cardIndexes);
  return groupOpposingHands(hero, board, ranges, (combo) => compareWithHero(combo) > 0);
}

/** Returns the hands in ranges that the turn or river card has just put ahead of hero. */
export function listOvertakingHands(
  hero: Combo,
  board: RankedBoard,
  ranges: Range[],
): GroupShare[] {
  const compareNow = createComparator(hero, board.cardIndexes);
  const compareBefore = createComparator(hero, board.cardIndexes.slice(0, -1));
  return groupOpposingHands(
    hero,
    board,
    ranges,
    (combo) => compareNow(combo) > 0 && compareBefore(combo) <= 0,
  );
}

export function holdsNuts(hero: Combo, board: RankedBoard): boolean {
  const compareWithHero = createComparator(hero, board.cardIndexes);
  const visibleCards = mergeCardSets(createCardSet(board.cardIndexes), hero.cardSet);
  return COMBOS.every(
    (combo) => hasCommonCard(combo.cardSet, visibleCards) || compareWithHero(combo) <= 0,
  );
}

/** The comparator's result is positive for a combo that beats hero on board. */
function createComparator(hero: Combo, board: CardIndex[]): (combo: Combo) => number {
  const boardSet = createCardSet(board);
  const heroStrength = evaluateCardSets(boardSet, hero.cardSet);
  return (combo) => evaluateCardSets(boardSet, combo.cardSet) - heroStrength;
}

function groupOpposingHands(
  hero: Combo,
  board: RankedBoard,
  ranges: Range[],
  isIncluded: (combo: Combo) => boolean,
): GroupShare[] {
  const range = removeBlockedCombos(averageRanges(ranges), hero.cards);
  return groupHoldings(range, board.cardIndexes, isIncluded);
}
