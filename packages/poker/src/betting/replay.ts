import type { HandAction, HandPlay } from '../hand/hand.ts';
import { findActionError, getMove, type Move } from './legalActions.ts';
import type { BettingState } from './state.ts';
import { applyAction, commitAction, createInitialState } from './transitions.ts';

export type ActionHistory = Pick<HandPlay, 'setup' | 'actions'>;

export interface ReplayStep {
  actionIndex: number;
  action: HandAction;
  move: Move;
  stateBefore: BettingState;
  /** The action's chips are committed, but the turn has not passed and no bet is collected. */
  stateAfter: BettingState;
}

export interface Replay {
  steps: ReplayStep[];
  /** At the next decision, or with a null actorIndex if betting is complete. */
  finalState: BettingState;
}

export class IllegalActionError extends Error {
  override name = 'IllegalActionError';
  readonly actionIndex: number;

  constructor(actionIndex: number, action: HandAction, reason: string) {
    super(
      `actions[${actionIndex}] (${action.street} ${action.type} by seat ${action.seatIndex}) is illegal: ${reason}`,
    );
    this.actionIndex = actionIndex;
  }
}

/** Throws an IllegalActionError at the first illegal action. */
export function replayActions({ setup, actions }: ActionHistory): Replay {
  const steps: ReplayStep[] = [];
  let state = createInitialState(setup);
  for (const [actionIndex, action] of actions.entries()) {
    const reason = findActionError(state, action);
    if (reason !== null) throw new IllegalActionError(actionIndex, action, reason);
    steps.push({
      actionIndex,
      action,
      move: getMove(state, action),
      stateBefore: state,
      stateAfter: commitAction(state, action),
    });
    state = applyAction(state, action);
  }
  return { steps, finalState: state };
}

export function listHeroDecisions(history: ActionHistory): ReplayStep[] {
  const { steps } = replayActions(history);
  return steps.filter(({ action }) => action.seatIndex === history.setup.heroSeatIndex);
}
