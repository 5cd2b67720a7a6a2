import {
  createBetOrRaise,
  createCheckOrCall,
  createCheckOrFold,
  createFold,
  findActionError,
  getLegalActions,
  getMove,
  isAggressiveMove,
} from '../betting/legalActions.ts';
import { listPots } from '../betting/pots.ts';
import { replayActions, type ReplayStep } from '../betting/replay.ts';
import { getSeat, listActiveSeats, type BettingState } from '../betting/state.ts';
import { applyAction } from '../betting/transitions.ts';
import { BOARD_CARD_COUNTS, type HandAction } from '../hand/hand.ts';
import type { HandDraft } from './draft.ts';
import { advanceIfCompleted } from './steps.ts';

/** Returns step's move in state: a call matches the new bet, and an all-in is the new stack. */
function repeatMove(state: BettingState, { action, move }: ReplayStep): HandAction | null {
  if (state.actorIndex !== action.seatIndex || state.street !== action.street) return null;
  if (move === 'fold') return createFold(state);
  if (!isAggressiveMove(move)) {
    const checkOrCall = createCheckOrCall(state);
    return getMove(state, checkOrCall) === move ? checkOrCall : null;
  }
  const allInAmount = getLegalActions(state).raiseRange?.max ?? 0;
  const raise = createBetOrRaise(state, action.type === 'allin' ? allInAmount : action.amount);
  return findActionError(state, raise) === null ? raise : null;
}

/** Removes the cards that the actions rule out: those never dealt, and those of folded opponents. */
function removeUnseenCards(draft: HandDraft): HandDraft {
  const { finalState } = replayActions(draft);
  const lastStreet = listActiveSeats(finalState).length === 1 ? finalState.street : 'river';
  return {
    ...draft,
    board: draft.board.slice(0, BOARD_CARD_COUNTS[lastStreet]),
    holeCards: draft.holeCards.map((entries, seatIndex) =>
      seatIndex !== draft.setup.heroSeatIndex && getSeat(finalState, seatIndex).hasFolded
        ? []
        : entries,
    ),
  };
}

/** Returns a key for the contenders of each pot, or none until betting is complete. */
function listContenderKeys(draft: HandDraft): string[] {
  const { finalState } = replayActions(draft);
  if (finalState.actorIndex !== null) return [];
  return listPots(finalState).map((pot) => pot.eligibleSeatIndexes.join());
}

/** Keeps the picked winners only of the pots that have the same contenders as in previous. */
function removeStalePicks(previous: HandDraft, next: HandDraft): HandDraft {
  const previousKeys = listContenderKeys(previous);
  const pickedWinners = listContenderKeys(next).map((key, potIndex) =>
    key === previousKeys[potIndex] ? (next.pickedWinners[potIndex] ?? []) : [],
  );
  return { ...next, pickedWinners };
}

/** Appends to edited the remaining moves of previous, up to the first that is no longer legal. */
export function reapplyActions(previous: HandDraft, edited: HandDraft): HandDraft {
  const actions = [...edited.actions];
  let state = replayActions(edited).finalState;
  for (const step of replayActions(previous).steps.slice(actions.length)) {
    const action = repeatMove(state, step);
    if (!action) break;
    actions.push(action);
    state = applyAction(state, action);
  }
  return removeUnseenCards(removeStalePicks(previous, { ...edited, actions }));
}

/** Appends legal actions. Once hero folds the rest is optional, so the result comes next. */
export function appendActions(draft: HandDraft, actions: readonly HandAction[]): HandDraft {
  const next = removeUnseenCards({ ...draft, actions: [...draft.actions, ...actions] });
  const hasHeroFolded = actions.some(
    ({ seatIndex, type }) => seatIndex === draft.setup.heroSeatIndex && type === 'fold',
  );
  return hasHeroFolded ? { ...next, step: 'result' } : advanceIfCompleted(draft, next);
}

/** Replaces one action and keeps the later ones that are still legal. */
export function replaceAction(
  draft: HandDraft,
  actionIndex: number,
  action: HandAction,
): HandDraft {
  const actions = [...draft.actions.slice(0, actionIndex), action];
  return reapplyActions(draft, { ...draft, actions });
}

/** Returns the actions of previous that an edit resulting in next could not keep. */
export function listDroppedSteps(previous: HandDraft, next: HandDraft): ReplayStep[] {
  return replayActions(previous).steps.slice(next.actions.length);
}

/**
 * Returns the checks and folds that pass the turn to seatIndex. Returns none if it is the actor, or
 * if the betting round would end first.
 */
export function listActionsBeforeSeat(state: BettingState, seatIndex: number): HandAction[] {
  const actions: HandAction[] = [];
  let current = state;
  while (current.actorIndex !== null && current.street === state.street) {
    if (current.actorIndex === seatIndex) return actions;
    const action = createCheckOrFold(current);
    actions.push(action);
    current = applyAction(current, action);
  }
  return [];
}
