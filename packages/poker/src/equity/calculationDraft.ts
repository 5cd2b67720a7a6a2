import type { Card } from '../cards.ts';
import { findExactCards, RANDOM_RANGE_NOTATION } from '../ranges/notation.ts';
import type { CallAmounts, MatchupInput } from './calculation.ts';
import { isValidBoardLength } from './scenario.ts';

/** The calculator's inputs while they are entered: heroCards and board may be incomplete. */
export interface CalculationDraft extends Omit<MatchupInput, 'heroCards'>, CallAmounts {
  heroCards: readonly Card[];
}

export const BLANK_CALCULATION_DRAFT: CalculationDraft = {
  heroCards: [],
  board: [],
  opponentNotations: [RANDOM_RANGE_NOTATION],
  potBeforeCall: null,
  callAmount: null,
};

/** Returns null while hero lacks a card or the flop is incomplete. */
export function getMatchupInput({
  heroCards,
  board,
  opponentNotations,
}: CalculationDraft): MatchupInput | null {
  const [firstCard, secondCard] = heroCards;
  if (!firstCard || !secondCard || !isValidBoardLength(board.length)) return null;
  return { heroCards: [firstCard, secondCard], board, opponentNotations };
}

/** Drops the last opponents, or adds opponents with a random hand. */
export function resizeOpponents(notations: readonly string[], opponentCount: number): string[] {
  return Array.from(
    { length: opponentCount },
    (_, index) => notations[index] ?? RANDOM_RANGE_NOTATION,
  );
}

/** Returns hero's cards, the board, and the exact cards of each opponent but excludedOpponentIndex. */
export function listKnownCards(draft: CalculationDraft, excludedOpponentIndex?: number): Card[] {
  const opponentCards = draft.opponentNotations
    .filter((_, opponentIndex) => opponentIndex !== excludedOpponentIndex)
    .flatMap((notation) => findExactCards(notation) ?? []);
  return [...draft.heroCards, ...draft.board, ...opponentCards];
}
