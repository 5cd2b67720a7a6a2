import type { Choice } from '@poker-journal/api/analysis';
import { calculatePotOdds } from '@poker-journal/poker/odds';
import {
  createEvaluation,
  evaluateShortfall,
  SEVERITY,
  type Evaluation,
  type EvaluatedOption,
} from '../evaluation.ts';
import type { PreflopReason } from '../handAnalysis.ts';
import { getSprAfterCall, type Situation } from '../situation.ts';
import type { PreflopHand } from './evaluateByRank.ts';

/** Below this stack-to-pot ratio after a call, the rest of the chips go in on almost any flop. */
const COMMITMENT_SPR = 0.6;
const MISTAKE_EQUITY = 0.05;
/** The extra equity that a call needs for each opponent who is still to act. */
const PENDING_OPPONENT_EQUITY = 0.005;

export function isCommitting(situation: Situation): boolean {
  return situation.raiseCount > 0 && getSprAfterCall(situation) < COMMITMENT_SPR;
}

/** Returns the equity at which playing for stacks breaks even. */
export function getBreakEvenEquity({ pot, callAmount, stackBehind }: Situation): number {
  return calculatePotOdds(pot + stackBehind, callAmount + stackBehind);
}

export function evaluateByEquity(hand: PreflopHand, choice: Choice): EvaluatedOption {
  return { ...evaluateMove(hand, choice), choice, reason: getReason(choice), betOutcome: null };
}

function evaluateMove({ situation, equity, raiseTo }: PreflopHand, { move }: Choice): Evaluation {
  const { pot, callAmount, stackBehind, pendingCount } = situation;
  const breakEvenEquity = getBreakEvenEquity(situation);
  const margin = equity - breakEvenEquity - PENDING_OPPONENT_EQUITY * pendingCount;
  const shouldFold = margin < 0;
  if (shouldFold !== (move === 'fold')) {
    const ev = (equity - breakEvenEquity) * (pot + callAmount + 2 * stackBehind);
    return evaluateShortfall(Math.abs(margin), MISTAKE_EQUITY, shouldFold ? -ev : ev);
  }
  const bestMove = raiseTo !== null && stackBehind > 0 ? 'raise' : 'call';
  return createEvaluation(shouldFold || move === bestMove ? SEVERITY.best : SEVERITY.acceptable);
}

function getReason({ move }: Choice): PreflopReason {
  return move === 'fold' ? 'allInFold' : 'allInCall';
}
