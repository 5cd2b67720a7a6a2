import type { Street } from '../hand/hand.ts';

export interface SeatState {
  stack: number;
  streetBet: number;
  /** The seat's ante and bets in this hand, streetBet included. Excludes deadMoney. */
  contribution: number;
  hasFolded: boolean;
  /** Whether the seat has acted voluntarily on this street. */
  hasActed: boolean;
}

export interface BettingState {
  /** Once betting is complete, the street on which it ended. */
  street: Street;
  seats: readonly SeatState[];
  /** Null once betting is complete. */
  actorIndex: number | null;
  /** The street total to match. Preflop it is the full blind, even if that blind is short. */
  currentBet: number;
  /** The largest bet or raise increment on this street, and at least bigBlind. */
  minRaiseIncrement: number;
  bigBlind: number;
  /** The big-blind ante as paid. Every seat can win all of it. */
  deadMoney: number;
}

export function getSeat(state: BettingState, seatIndex: number): SeatState {
  const seat = state.seats[seatIndex];
  if (!seat) {
    throw new RangeError(`seatIndex (${seatIndex}) must be in [0, ${state.seats.length - 1}]`);
  }
  return seat;
}

/** Returns all chips in play, bets on the current street included. */
export function getPot(state: BettingState): number {
  return getCappedPot(state, Infinity);
}

/** Returns the part of the pot that a seat contributing maxContribution in total can win. */
export function getCappedPot(state: BettingState, maxContribution: number): number {
  return state.seats.reduce(
    (pot, seat) => pot + Math.min(seat.contribution, maxContribution),
    state.deadMoney,
  );
}

/** Returns the seats that have not folded, all-in seats included. */
export function listActiveSeats(state: BettingState): number[] {
  return state.seats.flatMap((seat, seatIndex) => (seat.hasFolded ? [] : [seatIndex]));
}

export function listOpponentSeats(state: BettingState, seatIndex: number): SeatState[] {
  return state.seats.filter((seat, index) => index !== seatIndex && !seat.hasFolded);
}

/** Returns the most that seatIndex and one opponent can both commit on the current street. */
export function getEffectiveStack(state: BettingState, seatIndex: number): number {
  const opponentStacks = listOpponentSeats(state, seatIndex).map(getAllInAmount);
  return Math.min(getAllInAmount(getSeat(state, seatIndex)), Math.max(0, ...opponentStacks));
}

/** Returns the seat's street total if it commits its whole stack. */
export function getAllInAmount(seat: SeatState): number {
  return seat.streetBet + seat.stack;
}

export function canAct(seat: SeatState): boolean {
  return !seat.hasFolded && seat.stack > 0;
}

export function isShowdown(state: BettingState): boolean {
  return state.actorIndex === null && listActiveSeats(state).length > 1;
}
