import type { Choice } from '@poker-journal/api/analysis';
import { calculatePotOdds } from '@poker-journal/poker/odds';
import type { PreflopReason } from '../handAnalysis.ts';
import { getSprAfterCall, type Situation } from '../situation.ts';
import {
  createJudgement,
  judgeShortfall,
  SEVERITY,
  type Judgement,
  type Verdict,
} from '../verdict.ts';
import type { PreflopHand } from './judgeByRank.ts';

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

export function judgeByEquity(hand: PreflopHand, choice: Choice): Verdict {
  return { ...judgeMove(hand, choice), choice, reason: getReason(choice), betOutcome: null };
}

function judgeMove({ situation, equity, raiseTo }: PreflopHand, { move }: Choice): Judgement {
  const { pot, callAmount, stackBehind, pendingCount } = situation;
  const breakEvenEquity = getBreakEvenEquity(situation);
  const margin = equity - breakEvenEquity - PENDING_OPPONENT_EQUITY * pendingCount;
  const shouldFold = margin < 0;
  if (shouldFold !== (move === 'fold')) {
    const ev = (equity - breakEvenEquity) * (pot + callAmount + 2 * stackBehind);
    return judgeShortfall(Math.abs(margin), MISTAKE_EQUITY, shouldFold ? -ev : ev);
  }
  const bestMove = raiseTo !== null && stackBehind > 0 ? 'raise' : 'call';
  return createJudgement(shouldFold || move === bestMove ? SEVERITY.best : SEVERITY.acceptable);
}

function getReason({ move }: Choice): PreflopReason {
  return move === 'fold' ? 'allInFold' : 'allInCall';
}
