import type { Card, HoleCards } from '../cards.ts';
import type { AmountMapper } from '../hand/amounts.ts';
import { calculateCallEv, calculatePotOdds } from '../odds.ts';
import { parseRange } from '../ranges/notation.ts';
import { calculateMarginOfError, type EquityResult } from './result.ts';
import type { Matchup } from './scenario.ts';

/** A Matchup as JSON-compatible data. */
export interface MatchupInput {
  heroCards: HoleCards;
  board: readonly Card[];
  /** Range notation for each opponent. */
  opponentNotations: readonly string[];
}

/** In minor units; null until the player enters the amount. */
export interface CallAmounts {
  potBeforeCall: number | null;
  callAmount: number | null;
}

/** The calculator's inputs and their result. */
export interface Calculation extends MatchupInput, CallAmounts {
  result: EquityResult;
}

/** 'uncertain' means that the pot odds are within the margin of error of a sampled equity. */
export type CallVerdict = 'profitable' | 'unprofitable' | 'breakEven' | 'uncertain';

export interface CallAssessment {
  potOdds: number;
  /** In minor units, not rounded. */
  ev: number;
  verdict: CallVerdict;
}

const ROUNDING_TOLERANCE = 1e-12;

export function createMatchup({ heroCards, board, opponentNotations }: MatchupInput): Matchup {
  return { heroCards, board, opponentRanges: opponentNotations.map(parseRange) };
}

function getCallVerdict({ equity, standardError }: EquityResult, potOdds: number): CallVerdict {
  const difference = Math.abs(equity - potOdds);
  if (difference < calculateMarginOfError(standardError)) return 'uncertain';
  if (difference < ROUNDING_TOLERANCE) return 'breakEven';
  return equity > potOdds ? 'profitable' : 'unprofitable';
}

/** potBeforeCall includes the bet that hero faces, so it cannot be less than callAmount. */
export function isCallAbovePot({ potBeforeCall, callAmount }: CallAmounts): boolean {
  return potBeforeCall !== null && callAmount !== null && callAmount > potBeforeCall;
}

/** Returns null unless 0 < callAmount <= potBeforeCall. */
export function assessCall({
  result,
  potBeforeCall,
  callAmount,
}: CallAmounts & Pick<Calculation, 'result'>): CallAssessment | null {
  if (!potBeforeCall || !callAmount || isCallAbovePot({ potBeforeCall, callAmount })) return null;
  const potOdds = calculatePotOdds(potBeforeCall, callAmount);
  return {
    potOdds,
    ev: calculateCallEv(result.equity, potBeforeCall, callAmount),
    verdict: getCallVerdict(result, potOdds),
  };
}

export function mapCalculationAmounts(
  calculation: Calculation,
  mapAmount: AmountMapper,
): Calculation {
  const { potBeforeCall, callAmount } = calculation;
  return {
    ...calculation,
    potBeforeCall: potBeforeCall === null ? null : mapAmount(potBeforeCall),
    callAmount: callAmount === null ? null : mapAmount(callAmount),
  };
}
