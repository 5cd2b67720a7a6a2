import { replayActions } from '../betting/replay.ts';
import { listActiveSeats, type BettingState } from '../betting/state.ts';
import { BOARD_CARD_COUNTS, STREETS, type Street } from '../hand/hand.ts';
import { RECORDER_STEPS, type HandDraft, type RecorderStep } from './draft.ts';

export function isStreet(step: RecorderStep): step is Street {
  return STREETS.some((street) => street === step);
}

function isStepBefore(first: RecorderStep, second: RecorderStep): boolean {
  return RECORDER_STEPS.indexOf(first) < RECORDER_STEPS.indexOf(second);
}

function isStepSkipped(draft: HandDraft, step: RecorderStep, state: BettingState): boolean {
  if (step === 'preflop') return draft.setup.isBombPot;
  const isUncontested = listActiveSeats(state).length === 1;
  return isStreet(step) && isUncontested && isStepBefore(state.street, step);
}

function isInputMissing(draft: HandDraft, step: RecorderStep, state: BettingState): boolean {
  if (step === 'cards') return draft.holeCards[draft.setup.heroSeatIndex]?.length !== 2;
  if (!isStreet(step)) return false;
  const isBettingOpen = state.actorIndex !== null && state.street === step;
  return isBettingOpen || draft.board.length < BOARD_CARD_COUNTS[step];
}

/** Returns the first step that lacks a card or an action, or else 'result'. */
export function getFirstIncompleteStep(draft: HandDraft): RecorderStep {
  const { finalState } = replayActions(draft);
  const incompleteStep = RECORDER_STEPS.find(
    (step) => !isStepSkipped(draft, step, finalState) && isInputMissing(draft, step, finalState),
  );
  return incompleteStep ?? 'result';
}

/** Returns the steps that can be opened. The result needs nothing but hero's cards. */
export function listReachableSteps(draft: HandDraft): RecorderStep[] {
  const { finalState } = replayActions(draft);
  const incompleteStep = getFirstIncompleteStep(draft);
  return RECORDER_STEPS.filter((step) =>
    step === 'result'
      ? incompleteStep !== 'cards'
      : !isStepSkipped(draft, step, finalState) && !isStepBefore(incompleteStep, step),
  );
}

export function isCurrentStepComplete(draft: HandDraft): boolean {
  return isStepBefore(draft.step, getFirstIncompleteStep(draft));
}

export function getNextStep(draft: HandDraft): RecorderStep | null {
  return listReachableSteps(draft).find((step) => isStepBefore(draft.step, step)) ?? null;
}

export function getPreviousStep(draft: HandDraft): RecorderStep | null {
  return listReachableSteps(draft).findLast((step) => isStepBefore(step, draft.step)) ?? null;
}

/** Moves next to its following step if the change from previous completed the current one. */
export function advanceIfCompleted(previous: HandDraft, next: HandDraft): HandDraft {
  if (isCurrentStepComplete(previous) || !isCurrentStepComplete(next)) return next;
  return { ...next, step: getNextStep(next) ?? next.step };
}
