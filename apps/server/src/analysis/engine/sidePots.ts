import { getLegalActions } from '@poker-journal/poker/betting/legalActions';
import { getCappedPot, getSeat } from '@poker-journal/poker/betting/state';
import type { DecisionContext } from './decisionContext.ts';
import { clampNumber } from './numeric.ts';

export interface ContestedPot {
  amount: number;
  /** The opponents who can win it. */
  seatIndexes: number[];
}

/** Returns the main pot and the side pots that the actor plays for after a check or call. */
export function listContestedPots({ betting, situation }: DecisionContext): ContestedPot[] {
  const { pot, callAmount, opponentSeatIndexes, allInSeatIndexes } = situation;
  const actorContribution = getSeat(betting, getLegalActions(betting).seatIndex).contribution;
  const getWinnableAmount = (seatIndex: number): number => {
    if (!allInSeatIndexes.includes(seatIndex)) return pot + callAmount;
    const { contribution } = getSeat(betting, seatIndex);
    const matchedCall = clampNumber(contribution - actorContribution, 0, callAmount);
    return Math.min(pot, getCappedPot(betting, contribution)) + matchedCall;
  };
  const levels = [...new Set(opponentSeatIndexes.map(getWinnableAmount))].sort(
    (first, second) => first - second,
  );
  return levels.map((level, index) => ({
    amount: level - (levels[index - 1] ?? 0),
    seatIndexes: opponentSeatIndexes.filter((seatIndex) => getWinnableAmount(seatIndex) >= level),
  }));
}
