import {
  createBetOrRaise,
  createCheckOrCall,
  createFold,
} from '@poker-journal/poker/betting/legalActions';
import { replayActions } from '@poker-journal/poker/betting/replay';
import type { HandAction, HandSetup } from '@poker-journal/poker/hand/hand';

/** script has one token per action: f folds, c checks or calls, and a number is a raiseTo. */
export function buildActions(setup: HandSetup, script: string): HandAction[] {
  const actions: HandAction[] = [];
  for (const token of script.split(' ').filter(Boolean)) {
    const { finalState } = replayActions({ setup, actions });
    if (token === 'f') actions.push(createFold(finalState));
    else if (token === 'c') actions.push(createCheckOrCall(finalState));
    else actions.push(createBetOrRaise(finalState, Number(token)));
  }
  return actions;
}
