import { findDuplicateCard, getCardIndex, type Card, type HoleCards } from '../cards.ts';
import { createCardSet, hasCommonCard, mergeCardSets, type CardSet } from '../evaluator/cardSet.ts';
import { COMBO_COUNT, COMBOS } from '../ranges/combos.ts';
import { getComboWeight, isFullRange, type Range } from '../ranges/range.ts';
import { ImpossibleDealError } from './impossibleDealError.ts';

export const MAX_OPPONENT_COUNT = 9;

const BOARD_LENGTHS = [0, 3, 4, 5];

export interface Matchup {
  heroCards: HoleCards;
  /** 0, 3, 4 or 5 cards. */
  board: readonly Card[];
  /** One per opponent. Only the ratios of the weights within a range matter. */
  opponentRanges: readonly Range[];
}

/** A validated Matchup, as plain data that can be copied to a worklet runtime. */
export interface Scenario {
  hero: CardSet;
  board: CardSet;
  missingBoardCardCount: number;
  /** One for each opponent who does not hold a random hand. */
  ranges: Range[];
  randomOpponentCount: number;
}

export function isValidBoardLength(cardCount: number): boolean {
  return BOARD_LENGTHS.includes(cardCount);
}

function validateRange(range: Range, opponentIndex: number, deadCards: CardSet): void {
  if (range.length !== COMBO_COUNT || !range.every((weight) => weight >= 0 && weight < Infinity)) {
    throw new RangeError(
      `opponentRanges[${opponentIndex}] must hold ${COMBO_COUNT} finite weights >= 0`,
    );
  }
  const hasLiveCombo = COMBOS.some(
    (combo) => getComboWeight(range, combo) > 0 && !hasCommonCard(combo.cardSet, deadCards),
  );
  if (!hasLiveCombo) throw new ImpossibleDealError({ type: 'blockedRange', opponentIndex });
}

/** Throws a RangeError for a malformed matchup, and an ImpossibleDealError for blocked cards. */
export function createScenario({ heroCards, board, opponentRanges }: Matchup): Scenario {
  if (!isValidBoardLength(board.length)) {
    throw new RangeError(`board.length (${board.length}) must be 0, 3, 4 or 5`);
  }
  if (opponentRanges.length < 1 || opponentRanges.length > MAX_OPPONENT_COUNT) {
    throw new RangeError(
      `opponentRanges.length (${opponentRanges.length}) must be in [1, ${MAX_OPPONENT_COUNT}]`,
    );
  }
  const card = findDuplicateCard([...heroCards, ...board]);
  if (card !== null) throw new ImpossibleDealError({ type: 'duplicateCard', card });

  const heroSet = createCardSet(heroCards.map(getCardIndex));
  const boardSet = createCardSet(board.map(getCardIndex));
  const ranges = opponentRanges.filter((range) => !isFullRange(range));
  for (const range of ranges) {
    validateRange(range, opponentRanges.indexOf(range), mergeCardSets(heroSet, boardSet));
  }
  return {
    hero: heroSet,
    board: boardSet,
    missingBoardCardCount: 5 - board.length,
    ranges,
    randomOpponentCount: opponentRanges.length - ranges.length,
  };
}
