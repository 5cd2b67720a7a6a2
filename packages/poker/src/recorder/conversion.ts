import { BOARD_CARD_COUNTS, type Hand, type HandPlay, type ShownCards } from '../hand/hand.ts';
import { listHoleCards, settleHand, type Settlement, type Showdown } from '../hand/settlement.ts';
import { resolveCards, toCardEntry } from './assumedCards.ts';
import type { HandDraft } from './draft.ts';

/** Leaves out an incomplete flop and a single shown card. Throws unless hero has two cards. */
export function resolveDraft(draft: HandDraft): { play: HandPlay; showdown: Showdown } {
  const { setup, opponentTypes, actions, pickedWinners, rake } = draft;
  const { holeCards, board, assumedCards } = resolveCards({
    holeCards: draft.holeCards.map((entries) => (entries.length < 2 ? [] : entries)),
    board: draft.board.length < BOARD_CARD_COUNTS.flop ? [] : draft.board,
  });
  const holdings = holeCards.flatMap(([first, second], seatIndex): ShownCards[] =>
    first && second ? [{ seatIndex, cards: [first, second] }] : [],
  );
  const heroCards = holdings.find(({ seatIndex }) => seatIndex === setup.heroSeatIndex)?.cards;
  if (!heroCards) throw new RangeError('draft.holeCards must hold two cards at heroSeatIndex');

  const shownCards = holdings.filter(({ seatIndex }) => seatIndex !== setup.heroSeatIndex);
  return {
    play: { setup, heroCards, board, assumedCards, opponentTypes, actions },
    showdown: { shownCards, pickedWinners, rake },
  };
}

/** Throws unless hero has two cards. */
export function settleDraft(draft: HandDraft): Settlement {
  const { play, showdown } = resolveDraft(draft);
  return settleHand(play, showdown);
}

/** Returns null while the result is neither derived nor typed. Throws unless hero has two cards. */
export function toHand(draft: HandDraft): Hand | null {
  const { play, showdown } = resolveDraft(draft);
  const result = draft.typedResult ?? settleHand(play, showdown).heroResult;
  if (result === null) return null;
  return { play, outcome: { ...showdown, result, isResultTyped: draft.typedResult !== null } };
}

/** Opens a saved hand for editing, at its result. */
export function toDraft({ play, outcome }: Hand, notes: string, tagIds: number[]): HandDraft {
  const { setup, opponentTypes, actions, assumedCards } = play;
  return {
    step: 'result',
    setup,
    holeCards: listHoleCards(play, outcome.shownCards).map(
      (cards) => cards?.map((card) => toCardEntry(card, assumedCards)) ?? [],
    ),
    board: play.board.map((card) => toCardEntry(card, assumedCards)),
    opponentTypes,
    actions,
    pickedWinners: outcome.pickedWinners,
    rake: outcome.rake,
    typedResult: outcome.isResultTyped ? outcome.result : null,
    notes,
    tagIds,
  };
}
