import type { HandAction } from '../hand/hand.ts';
import { getAllInAmount, getSeat, listOpponentSeats, type BettingState } from './state.ts';

/** What an action does. An 'allin' action is a call, a bet or a raise. */
export type Move = 'fold' | 'check' | 'call' | 'bet' | 'raise';

export interface LegalActions {
  seatIndex: number;
  /** The chips that a call adds, capped at the seat's stack. 0 if the seat can check. */
  callAmount: number;
  /** Inclusive bounds of raiseTo, or null if the seat cannot bet or raise. */
  raiseRange: { min: number; max: number } | null;
}

/** Returns the actor's options. Folding is always legal. Throws if betting is complete. */
export function getLegalActions(state: BettingState): LegalActions {
  const { actorIndex, currentBet, minRaiseIncrement } = state;
  if (actorIndex === null) throw new RangeError('state.actorIndex must not be null');
  const seat = getSeat(state, actorIndex);
  const allInAmount = getAllInAmount(seat);
  const unmatchedAmount = currentBet - seat.streetBet;
  // Incomplete all-in raises reopen betting only once they add up to a full raise.
  const isBettingOpen = !seat.hasActed || unmatchedAmount >= minRaiseIncrement;
  const canBeCalled = listOpponentSeats(state, actorIndex).some(
    (opponent) => getAllInAmount(opponent) > currentBet,
  );
  const canRaise = allInAmount > currentBet && isBettingOpen && canBeCalled;
  return {
    seatIndex: actorIndex,
    callAmount: Math.min(unmatchedAmount, seat.stack),
    raiseRange: canRaise
      ? { min: Math.min(currentBet + minRaiseIncrement, allInAmount), max: allInAmount }
      : null,
  };
}

export function createFold(state: BettingState): HandAction {
  const { seatIndex } = getLegalActions(state);
  return { street: state.street, seatIndex, type: 'fold', amount: 0 };
}

export function createCheckOrCall(state: BettingState): HandAction {
  const { seatIndex, callAmount } = getLegalActions(state);
  if (callAmount === 0) return { street: state.street, seatIndex, type: 'check', amount: 0 };
  const { stack, streetBet } = getSeat(state, seatIndex);
  const type = callAmount === stack ? 'allin' : 'call';
  return { street: state.street, seatIndex, type, amount: streetBet + callAmount };
}

export function createCheckOrFold(state: BettingState): HandAction {
  return getLegalActions(state).callAmount === 0 ? createCheckOrCall(state) : createFold(state);
}

/** Does not check raiseTo against raiseRange. */
export function createBetOrRaise(state: BettingState, raiseTo: number): HandAction {
  const { seatIndex } = getLegalActions(state);
  const isAllIn = raiseTo === getAllInAmount(getSeat(state, seatIndex));
  const type = isAllIn ? 'allin' : getAggressiveMove(state);
  return { street: state.street, seatIndex, type, amount: raiseTo };
}

export function getAggressiveMove(state: BettingState): 'bet' | 'raise' {
  return state.currentBet === 0 ? 'bet' : 'raise';
}

export function isAggressiveMove(move: Move): boolean {
  return move === 'bet' || move === 'raise';
}

export function getMove(state: BettingState, action: HandAction): Move {
  if (action.type !== 'allin') return action.type;
  return action.amount > state.currentBet ? getAggressiveMove(state) : 'call';
}

/** Returns why action is illegal in state, or null if it is legal. */
export function findActionError(state: BettingState, action: HandAction): string | null {
  if (state.actorIndex === null) return 'betting is already complete';
  if (action.street !== state.street) return `street (${action.street}) must be ${state.street}`;
  if (action.seatIndex !== state.actorIndex) {
    return `seatIndex (${action.seatIndex}) must be ${state.actorIndex}`;
  }
  const move = getMove(state, action);
  if (move === 'fold') return findMismatch(action, createFold(state));
  if (!isAggressiveMove(move)) return findMismatch(action, createCheckOrCall(state));

  const { raiseRange } = getLegalActions(state);
  if (!raiseRange) return `seatIndex (${action.seatIndex}) cannot bet or raise`;
  if (action.amount < raiseRange.min || action.amount > raiseRange.max) {
    return `amount (${action.amount}) must be in [${raiseRange.min}, ${raiseRange.max}]`;
  }
  return findMismatch(action, createBetOrRaise(state, action.amount));
}

function findMismatch({ type, amount }: HandAction, expected: HandAction): string | null {
  if (type !== expected.type) return `type (${type}) must be ${expected.type}`;
  if (amount !== expected.amount) return `amount (${amount}) must be ${expected.amount}`;
  return null;
}
