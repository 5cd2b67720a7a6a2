import { STREETS, type ForcedBet, type HandAction, type HandSetup } from '../hand/hand.ts';
import {
  getBigBlindSeatIndex,
  getSmallBlindSeatIndex,
  listSeatsClockwise,
} from '../hand/positions.ts';
import { canAct, getSeat, listOpponentSeats, type BettingState, type SeatState } from './state.ts';

/** Returns the state at the first decision, with antes and blinds posted. */
export function createInitialState(setup: HandSetup): BettingState {
  const lastBlindSeatIndex =
    setup.straddles.at(-1)?.seatIndex ?? getBigBlindSeatIndex(setup.stacks.length);
  return advanceTurn(postForcedBets(setup), lastBlindSeatIndex + 1);
}

function listLiveBlinds(setup: HandSetup): ForcedBet[] {
  if (setup.isBombPot) return [];
  const seatCount = setup.stacks.length;
  return [
    { seatIndex: getSmallBlindSeatIndex(seatCount), amount: setup.smallBlind },
    { seatIndex: getBigBlindSeatIndex(seatCount), amount: setup.bigBlind },
    ...setup.straddles,
    ...setup.posts,
  ];
}

/** A short stack pays antes before its blind. */
function postForcedBets(setup: HandSetup): BettingState {
  const liveBlinds = listLiveBlinds(setup);
  const bigBlindSeatIndex = getBigBlindSeatIndex(setup.stacks.length);
  const deadMoney = Math.min(setup.bigBlindAnte, setup.stacks[bigBlindSeatIndex] ?? 0);
  const seats = setup.stacks.map((startingStack, seatIndex): SeatState => {
    const liveStack = startingStack - (seatIndex === bigBlindSeatIndex ? deadMoney : 0);
    const ante = Math.min(setup.ante, liveStack);
    const blind = getLargestAmount(liveBlinds.filter((bet) => bet.seatIndex === seatIndex));
    const streetBet = Math.min(blind, liveStack - ante);
    return {
      stack: liveStack - ante - streetBet,
      streetBet,
      contribution: ante + streetBet,
      hasFolded: false,
      // A bomb pot has no preflop betting round.
      hasActed: setup.isBombPot,
    };
  });
  return {
    street: 'preflop',
    seats,
    actorIndex: null,
    currentBet: getLargestAmount(liveBlinds),
    minRaiseIncrement: setup.bigBlind,
    bigBlind: setup.bigBlind,
    deadMoney,
  };
}

function getLargestAmount(bets: ForcedBet[]): number {
  return Math.max(0, ...bets.map((bet) => bet.amount));
}

/** Moves the chips of a legal action. actorIndex is unchanged until advanceTurn. */
export function commitAction(state: BettingState, action: HandAction): BettingState {
  const seat = getSeat(state, action.seatIndex);
  const addedAmount = Math.max(0, action.amount - seat.streetBet);
  const updatedSeat: SeatState = {
    stack: seat.stack - addedAmount,
    streetBet: seat.streetBet + addedAmount,
    contribution: seat.contribution + addedAmount,
    hasFolded: action.type === 'fold',
    hasActed: true,
  };
  return {
    ...state,
    seats: state.seats.map((other, index) => (index === action.seatIndex ? updatedSeat : other)),
    currentBet: Math.max(state.currentBet, action.amount),
    minRaiseIncrement: Math.max(state.minRaiseIncrement, action.amount - state.currentBet),
  };
}

/** Returns the state at the next decision after a legal action; see findActionError. */
export function applyAction(state: BettingState, action: HandAction): BettingState {
  return advanceTurn(commitAction(state, action), action.seatIndex + 1);
}

/** Finds the next actor from firstSeatIndex, or else starts the next street or ends betting. */
function advanceTurn(state: BettingState, firstSeatIndex: number): BettingState {
  const actorIndex = listSeatsClockwise(firstSeatIndex, state.seats.length).find((seatIndex) =>
    isActionRequired(state, seatIndex),
  );
  if (actorIndex !== undefined) return { ...state, actorIndex };

  const collectedState = collectBets(state);
  const nextStreet = STREETS[STREETS.indexOf(state.street) + 1];
  if (!nextStreet || collectedState.seats.filter(canAct).length < 2) return collectedState;
  return advanceTurn({ ...collectedState, street: nextStreet }, 0);
}

function isActionRequired(state: BettingState, seatIndex: number): boolean {
  const seat = getSeat(state, seatIndex);
  if (!canAct(seat)) return false;
  const opponents = listOpponentSeats(state, seatIndex);
  // The last seat with chips acts only if it faces an all-in that it has not matched.
  if (!opponents.some(canAct)) return opponents.some(({ streetBet }) => streetBet > seat.streetBet);
  return !seat.hasActed || seat.streetBet < state.currentBet;
}

/** Ends the betting round and returns an uncalled bet to its seat. */
function collectBets(state: BettingState): BettingState {
  const [, maxCalledContribution = 0] = state.seats
    .map((seat) => seat.contribution)
    .sort((first, second) => second - first);
  const seats = state.seats.map((seat): SeatState => {
    const uncalledAmount = Math.max(0, seat.contribution - maxCalledContribution);
    return {
      stack: seat.stack + uncalledAmount,
      streetBet: 0,
      contribution: seat.contribution - uncalledAmount,
      hasFolded: seat.hasFolded,
      hasActed: false,
    };
  });
  return { ...state, seats, actorIndex: null, currentBet: 0, minRaiseIncrement: state.bigBlind };
}
