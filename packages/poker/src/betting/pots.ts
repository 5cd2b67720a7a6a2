import type { Card, HoleCards } from '../cards.ts';
import { evaluateCards } from '../evaluator/evaluator.ts';
import { BOARD_CARD_COUNTS } from '../hand/hand.ts';
import { getCappedPot, getPot, getSeat, listActiveSeats, type BettingState } from './state.ts';

export interface Pot {
  amount: number;
  /** Ascending, which is clockwise from the left of the button. */
  eligibleSeatIndexes: number[];
}

export interface AwardedPot extends Pot {
  /** Ascending; empty while the winner is unknown. */
  winnerSeatIndexes: number[];
}

/** Returns the main pot and then each side pot. Bets must have been collected. */
export function listPots(state: BettingState): Pot[] {
  const activeSeatIndexes = listActiveSeats(state);
  const getContribution = (seatIndex: number): number => getSeat(state, seatIndex).contribution;
  const levels = [...new Set(activeSeatIndexes.map(getContribution))].sort(
    (first, second) => first - second,
  );
  // The last pot also takes what a folded seat contributed above the highest level.
  const cumulativeAmounts = levels.map((level, index) =>
    index === levels.length - 1 ? getPot(state) : getCappedPot(state, level),
  );
  return levels.map((level, index) => ({
    amount: (cumulativeAmounts[index] ?? 0) - (cumulativeAmounts[index - 1] ?? 0),
    eligibleSeatIndexes: activeSeatIndexes.filter(
      (seatIndex) => getContribution(seatIndex) >= level,
    ),
  }));
}

/**
 * Returns the contenders with the best hand. Returns no seat if there are several contenders and
 * the board is incomplete or holeCardsBySeat lacks one of them.
 */
export function findWinners(
  contenderSeatIndexes: number[],
  holeCardsBySeat: readonly (HoleCards | null)[],
  board: readonly Card[],
): number[] {
  if (contenderSeatIndexes.length === 1) return contenderSeatIndexes;
  if (board.length < BOARD_CARD_COUNTS.river) return [];
  const strengths: number[] = [];
  for (const seatIndex of contenderSeatIndexes) {
    const holeCards = holeCardsBySeat[seatIndex];
    if (!holeCards) return [];
    strengths.push(evaluateCards([...holeCards, ...board]));
  }
  const bestStrength = Math.max(...strengths);
  return contenderSeatIndexes.filter((_, index) => strengths[index] === bestStrength);
}

/**
 * Returns each seat's stack once pots are paid. rake comes out of the main pot first. chipUnit is
 * the smallest chip in minor units.
 */
export function calculateFinalStacks(
  state: BettingState,
  pots: AwardedPot[],
  { rake, chipUnit }: { rake: number; chipUnit: number },
): number[] {
  const stacks = state.seats.map((seat) => seat.stack);
  let remainingRake = rake;
  for (const { amount, winnerSeatIndexes } of pots) {
    const potRake = Math.min(remainingRake, amount);
    remainingRake -= potRake;
    const shares = splitPot(amount - potRake, winnerSeatIndexes.length, chipUnit);
    winnerSeatIndexes.forEach((seatIndex, index) => {
      stacks[seatIndex] = (stacks[seatIndex] ?? 0) + (shares[index] ?? 0);
    });
  }
  return stacks;
}

/**
 * Splits amount into whole chips of chipUnit. Odd chips go one each to the first winners, and a
 * remainder below chipUnit goes to the next winner.
 */
function splitPot(amount: number, winnerCount: number, chipUnit: number): number[] {
  const evenShare = Math.floor(amount / chipUnit / winnerCount) * chipUnit;
  const remainder = amount - evenShare * winnerCount;
  return Array.from(
    { length: winnerCount },
    (_, index) => evenShare + Math.min(chipUnit, Math.max(0, remainder - index * chipUnit)),
  );
}
