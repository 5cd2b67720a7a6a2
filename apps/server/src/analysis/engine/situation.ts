import {
  getLegalActions,
  isAggressiveMove,
  type Move,
} from '@poker-journal/poker/betting/legalActions';
import {
  canAct,
  getAllInAmount,
  getEffectiveStack,
  getSeat,
  listActiveSeats,
  type BettingState,
} from '@poker-journal/poker/betting/state';
import {
  STREETS,
  type HandAction,
  type HandSetup,
  type Street,
} from '@poker-journal/poker/hand/hand';
import { getCallPrice } from '@poker-journal/poker/hand/metrics';
import { getPosition, type Position } from '@poker-journal/poker/hand/positions';

export interface PlayedAction extends HandAction {
  move: Move;
}

/** Who made the last bet or raise of the previous street, and whether they have acted since. */
export type Initiative = 'actor' | 'pendingOpponent' | 'actedOpponent' | 'none';

/** A pot is 'loose' if its flop is unraised or multiway, which marks players who call widely. */
export type PotType = 'raisedHeadsUp' | 'loose';

/** The public facts of one seat's decision. Amounts are minor units. */
export interface Situation {
  street: Street;
  position: Position;
  hasStraddled: boolean;
  /** Includes the bet faced, and is capped at what the actor can win by calling. */
  pot: number;
  callAmount: number;
  /** The actor's chips on this street before the action. */
  streetBet: number;
  /** The big blind, or the largest straddle. */
  blind: number;
  hasAnte: boolean;
  /** The largest street total that the actor and an opponent can both reach. */
  effectiveStack: number;
  /** What the actor and a contender can still bet after a check or call. */
  stackBehind: number;
  /** Bets and raises so far on this street. A blind is neither. */
  raiseCount: number;
  /** Calls since the last bet or raise of this street; in an unraised pot, limps. */
  callerCount: number;
  /** Opponents who still act on this street if the actor checks or calls. */
  pendingCount: number;
  /** Whether the actor has already acted on this street. */
  hasActed: boolean;
  /** Whether the actor acts after every contender on postflop streets. */
  isInPosition: boolean;
  initiative: Initiative;
  potType: PotType;
  /** Opponents who have not folded, the latest aggressor first. */
  opponentSeatIndexes: number[];
  /** Those opponents who have matched the bet or are all-in. In an unopened pot, all of them. */
  contenderSeatIndexes: number[];
  /** Those opponents who are all-in. */
  allInSeatIndexes: number[];
}

const MIN_POT_FRACTION = 0.2;

/** Describes the decision of state.actorIndex. history holds the actions that led to state. */
export function describeSituation(
  setup: HandSetup,
  history: readonly PlayedAction[],
  state: BettingState,
): Situation {
  const { street } = state;
  const { seatIndex } = getLegalActions(state);
  const seat = getSeat(state, seatIndex);
  const { callAmount, potBeforeCall } = getCallPrice(state);
  const streetActions = history.filter((action) => action.street === street);
  const actionsSinceRaise = streetActions.slice(
    streetActions.findLastIndex(isAggressiveAction) + 1,
  );

  const opponentSeatIndexes = listOpponents(history, state);
  const matchedSeatIndexes = opponentSeatIndexes.filter((index) => {
    const opponent = getSeat(state, index);
    return !canAct(opponent) || (opponent.hasActed && opponent.streetBet === state.currentBet);
  });
  const isOpened = state.currentBet > 0 && matchedSeatIndexes.length > 0;
  const contenderSeatIndexes = isOpened ? matchedSeatIndexes : opponentSeatIndexes;
  const contenderStack = Math.max(
    ...contenderSeatIndexes.map((index) => getAllInAmount(getSeat(state, index))),
  );

  return {
    street,
    position: getPosition(seatIndex, setup.stacks.length),
    hasStraddled: setup.straddles.some((straddle) => straddle.seatIndex === seatIndex),
    pot: potBeforeCall,
    callAmount,
    streetBet: seat.streetBet,
    blind: Math.max(setup.bigBlind, ...setup.straddles.map(({ amount }) => amount)),
    hasAnte: setup.ante + setup.bigBlindAnte > 0,
    effectiveStack: getEffectiveStack(state, seatIndex),
    stackBehind: Math.max(0, Math.min(getAllInAmount(seat), contenderStack) - state.currentBet),
    raiseCount: streetActions.filter(isAggressiveAction).length,
    callerCount: actionsSinceRaise.filter(({ move }) => move === 'call').length,
    pendingCount: opponentSeatIndexes.length - matchedSeatIndexes.length,
    hasActed: seat.hasActed,
    isInPosition: contenderSeatIndexes.every((index) => index < seatIndex),
    initiative: findInitiative(history, state),
    potType: isLoosePot(history, state) ? 'loose' : 'raisedHeadsUp',
    opponentSeatIndexes,
    contenderSeatIndexes,
    allInSeatIndexes: opponentSeatIndexes.filter((index) => !canAct(getSeat(state, index))),
  };
}

export function hasAllInOpponent({ allInSeatIndexes }: Situation): boolean {
  return allInSeatIndexes.length > 0;
}

export function isMultiway({ opponentSeatIndexes }: Situation): boolean {
  return opponentSeatIndexes.length > 1;
}

/** Returns the actor's street total after a check or call. */
export function getMatchedAmount({ streetBet, callAmount }: Situation): number {
  return streetBet + callAmount;
}

/** Returns a bet, or the increment of a raise, as a fraction of the pot after a call. */
export function getPotFraction(situation: Situation, raiseTo: number): number {
  const increment = Math.min(raiseTo, situation.effectiveStack) - getMatchedAmount(situation);
  return increment / (situation.pot + situation.callAmount);
}

/** Returns whether raiseTo is too small a part of the pot to fold out or charge any hand. */
export function isTokenBet(situation: Situation, raiseTo: number): boolean {
  return (
    raiseTo < situation.effectiveStack && getPotFraction(situation, raiseTo) < MIN_POT_FRACTION
  );
}

/** Returns stackBehind as a multiple of the pot after a check or call. */
export function getSprAfterCall({ stackBehind, pot, callAmount }: Situation): number {
  return stackBehind / (pot + callAmount);
}

function isAggressiveAction({ move }: PlayedAction): boolean {
  return isAggressiveMove(move);
}

function listOpponents(history: readonly PlayedAction[], state: BettingState): number[] {
  const aggressors = history.filter(isAggressiveAction).map(({ seatIndex }) => seatIndex);
  return listActiveSeats(state)
    .filter((seatIndex) => seatIndex !== state.actorIndex)
    .sort((first, second) => aggressors.lastIndexOf(second) - aggressors.lastIndexOf(first));
}

function isLoosePot(history: readonly PlayedAction[], state: BettingState): boolean {
  const preflopActions = history.filter(({ street }) => street === 'preflop');
  const foldCount = preflopActions.filter(({ move }) => move === 'fold').length;
  return state.seats.length - foldCount > 2 || !preflopActions.some(isAggressiveAction);
}

function findInitiative(history: readonly PlayedAction[], state: BettingState): Initiative {
  const previousStreet = STREETS[STREETS.indexOf(state.street) - 1];
  const aggressorIndex = history
    .filter(({ street }) => street === previousStreet)
    .findLast(isAggressiveAction)?.seatIndex;
  if (aggressorIndex === undefined) return 'none';
  if (aggressorIndex === state.actorIndex) return 'actor';
  const aggressor = getSeat(state, aggressorIndex);
  if (!canAct(aggressor)) return 'none';
  return aggressor.hasActed ? 'actedOpponent' : 'pendingOpponent';
}
