import { BOARD_CARD_COUNTS, STREETS } from '../hand/hand.ts';
import { getCardEntries, removeLastCard } from './cardEdits.ts';
import type { HandDraft } from './draft.ts';

export interface DraftHistory {
  draft: HandDraft;
  /** What Undo restores, oldest first. */
  previousDrafts: HandDraft[];
}

/** Returns draft without its last card or action in the order of play, or null if it has none. */
function removeLastEntry(draft: HandDraft): HandDraft | null {
  const lastAction = draft.actions.at(-1);
  const boardStreet = STREETS.find((street) => BOARD_CARD_COUNTS[street] >= draft.board.length);
  if (boardStreet && boardStreet !== (lastAction?.street ?? 'preflop')) {
    return { ...removeLastCard(draft, 'board'), step: boardStreet };
  }
  if (lastAction) {
    const actions = draft.actions.slice(0, -1);
    return { ...draft, actions, pickedWinners: [], step: lastAction.street };
  }
  const { heroSeatIndex } = draft.setup;
  if (getCardEntries(draft, heroSeatIndex).length === 0) return null;
  return { ...removeLastCard(draft, heroSeatIndex), step: 'cards' };
}

/** Derives a history from the order of play, so that Undo also works in a reopened draft. */
export function restoreHistory(draft: HandDraft): DraftHistory {
  const previous = removeLastEntry(draft);
  return previous ? pushDraft(restoreHistory(previous), draft) : { draft, previousDrafts: [] };
}

export function pushDraft(history: DraftHistory, draft: HandDraft): DraftHistory {
  return { draft, previousDrafts: [...history.previousDrafts, history.draft] };
}

/** Restores the previous draft and its step. The notes are never undone. */
export function undoChange(history: DraftHistory): DraftHistory {
  const previous = history.previousDrafts.at(-1);
  if (!previous) return history;
  return {
    draft: { ...previous, notes: history.draft.notes },
    previousDrafts: history.previousDrafts.slice(0, -1),
  };
}
