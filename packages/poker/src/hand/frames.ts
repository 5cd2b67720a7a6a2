import { replayActions, type ReplayStep } from '../betting/replay.ts';
import { getPot, type BettingState } from '../betting/state.ts';
import type { Card } from '../cards.ts';
import { BOARD_CARD_COUNTS, getVisibleBoard, STREETS, type HandPlay, type Street } from './hand.ts';

export interface PlayedStreet {
  street: Street;
  /** All cards that are face up on this street. */
  board: Card[];
  /** The cards that this street added. */
  newCards: Card[];
  /** At the street's first decision, or with betting complete if it has none. */
  startState: BettingState;
  startPot: number;
  steps: ReplayStep[];
}

/** One moment of a replay: a street's deal, or the state after one action. */
export interface ReplayFrame {
  street: Street;
  board: Card[];
  state: BettingState;
  step: ReplayStep | null;
}

/**
 * Returns each street that was dealt, up to the first with unfinished betting. A bomb pot has no
 * preflop street once its flop is known.
 */
export function listPlayedStreets(play: HandPlay): PlayedStreet[] {
  const { steps, finalState } = replayActions(play);
  const dealtBoard =
    finalState.actorIndex === null ? play.board : getVisibleBoard(play.board, finalState.street);
  const dealtStreets = STREETS.filter((street) => BOARD_CARD_COUNTS[street] <= dealtBoard.length);
  const playedStreets = dealtStreets.map((street, streetIndex): PlayedStreet => {
    const streetSteps = steps.filter(({ action }) => action.street === street);
    const startState = streetSteps[0]?.stateBefore ?? finalState;
    const board = getVisibleBoard(play.board, street);
    const newCards = board.slice(BOARD_CARD_COUNTS[STREETS[streetIndex - 1] ?? 'preflop']);
    return {
      street,
      board,
      newCards,
      startState,
      startPot: getPot(startState),
      steps: streetSteps,
    };
  });
  return play.setup.isBombPot && playedStreets.length > 1 ? playedStreets.slice(1) : playedStreets;
}

export function listReplayFrames(play: HandPlay): ReplayFrame[] {
  return listPlayedStreets(play).flatMap(({ street, board, startState, steps }) => [
    { street, board, state: startState, step: null },
    ...steps.map((step) => ({ street, board, state: step.stateAfter, step })),
  ]);
}
