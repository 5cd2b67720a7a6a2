import { BOARD_CARD_COUNTS, STREETS } from '../hand/hand.ts';
import { getCardEntries, removeLastCard } from './cardEdits.ts';
import type { HandDraft } from './draft.ts';
import { getFirstIncompleteStep } from './steps.ts';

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
    return removeLastCard(draft, 'board');
  }
  if (lastAction) return { ...draft, actions: draft.actions.slice(0, -1), pickedWinners: [] };
  const { heroSeatIndex } = draft.setup;
  if (getCardEntries(draft, heroSeatIndex).length === 0) return null;
  return removeLastCard(draft, heroSeatIndex);
}

/** Derives a history from the order of play, so that Undo also works in a reopened draft. */
export function restoreHistory(draft: HandDraft): DraftHistory {
  const previous = removeLastEntry(draft);
  if (!previous) return { draft, previousDrafts: [] };
  return pushDraft(restoreHistory({ ...previous, step: getFirstIncompleteStep(previous) }), draft);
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
