import type { Choice } from '@poker-journal/api/analysis';
import { isAggressiveMove, type Move } from '@poker-journal/poker/betting/legalActions';
import {
  createEvaluation,
  evaluateAggression,
  evaluateShortfall,
  limitSeverity,
  selectWorseEvaluation,
  SEVERITY,
  type Evaluation,
  type EvaluatedOption,
} from '../evaluation.ts';
import type { PreflopReason } from '../handAnalysis.ts';
import { isMultiway, type Situation } from '../situation.ts';
import { isShortStacked } from './strategy.ts';

export interface PreflopHand {
  situation: Situation;
  equity: number;
  /** The hand's distances inside the cutoffs of a PreflopStrategy, in log odds. */
  raiseMargin: number;
  continueMargin: number;
  /** The recommended size, or null if hero cannot raise. */
  raiseTo: number | null;
}

/** With a cutoff of 15%, a hand from 30% down is a mistake to play, and one from 7% up to fold. */
const MISTAKE_MARGIN = 0.9;
/** Choosing wrongly between a raise and a call costs less than playing the wrong hand. */
const RAISE_OR_CALL_MISTAKE_MARGIN = 2.2;
/** Limits of the actual size over the recommended size. */
const SIZE_RATIO = { min: 0.6, max: 2.1, mistake: 6 };
const VALUE_EQUITY_EDGE = 1.08;

export function evaluateByRank(hand: PreflopHand, choice: Choice): EvaluatedOption {
  const reason = getReason(hand, choice.move);
  return { ...evaluateMove(hand, choice), choice, reason, betOutcome: null };
}

function evaluateMove(hand: PreflopHand, choice: Choice): Evaluation {
  const { situation, raiseMargin, continueMargin, raiseTo } = hand;
  const playMargin = Math.max(raiseMargin, continueMargin);
  const isFree = situation.callAmount === 0;
  if (choice.move === 'fold') {
    if (isFree) return createEvaluation(SEVERITY.mistake);
    return playMargin < 0
      ? createEvaluation(SEVERITY.best)
      : evaluateShortfall(playMargin, MISTAKE_MARGIN);
  }
  if (playMargin < 0 && !isFree) return evaluateLoosePlay(hand, choice, -playMargin);

  const shouldRaise = raiseMargin >= 0 && raiseTo !== null;
  if (!isAggressiveMove(choice.move)) {
    return shouldRaise ? evaluateMissedRaise(hand) : createEvaluation(SEVERITY.best);
  }
  const sizeEvaluation = evaluateSize(hand, choice);
  if (shouldRaise) return sizeEvaluation;
  // In position against a lone limper, any two cards can raise.
  const canRaiseAnyHand = isFree && situation.isInPosition && situation.callerCount === 1;
  const handEvaluation = limitSeverity(
    evaluateAggression(-raiseMargin, RAISE_OR_CALL_MISTAKE_MARGIN),
    canRaiseAnyHand ? SEVERITY.acceptable : Infinity,
  );
  return selectWorseEvaluation(handEvaluation, sizeEvaluation);
}

function evaluateLoosePlay(hand: PreflopHand, choice: Choice, shortfall: number): Evaluation {
  const { situation } = hand;
  const evaluation = evaluateShortfall(shortfall, MISTAKE_MARGIN);
  if (isAggressiveMove(choice.move))
    return selectWorseEvaluation(evaluation, evaluateSize(hand, choice));
  // Completing the small blind risks too little to be a mistake.
  if (situation.callAmount < situation.blind) return limitSeverity(evaluation, SEVERITY.minor);
  return isOpenLimp(situation)
    ? selectWorseEvaluation(evaluation, createEvaluation(SEVERITY.minor))
    : evaluation;
}

function evaluateMissedRaise({ situation, raiseMargin, continueMargin }: PreflopHand): Evaluation {
  if (isOpenLimp(situation)) return createEvaluation(SEVERITY.minor);
  // Against the big blind alone, the small blind can complete with any hand that it plays.
  const isBlindLimp =
    situation.raiseCount === 0 && situation.callAmount > 0 && !isMultiway(situation);
  if (isBlindLimp && !isShortStacked(situation)) return createEvaluation(SEVERITY.acceptable);
  const evaluation = selectWorseEvaluation(
    evaluateAggression(raiseMargin, RAISE_OR_CALL_MISTAKE_MARGIN),
    evaluateShortfall(-continueMargin, MISTAKE_MARGIN),
  );
  // Heads-up, a premium hand can trap. With callers in, it invites a multiway pot.
  return situation.callerCount === 0 ? limitSeverity(evaluation, SEVERITY.minor) : evaluation;
}

function evaluateSize({ situation, raiseTo }: PreflopHand, { amount }: Choice): Evaluation {
  const ratio = Math.min(amount, situation.effectiveStack) / (raiseTo ?? amount);
  if (ratio > SIZE_RATIO.mistake) return createEvaluation(SEVERITY.mistake);
  const isTooSmall = ratio < SIZE_RATIO.min && !isShortStacked(situation);
  return createEvaluation(isTooSmall || ratio > SIZE_RATIO.max ? SEVERITY.minor : SEVERITY.best);
}

function isOpenLimp({ raiseCount, callerCount, streetBet }: Situation): boolean {
  return raiseCount === 0 && callerCount === 0 && streetBet === 0;
}

function getReason({ situation, equity }: PreflopHand, move: Move): PreflopReason {
  const isRaised = situation.raiseCount > 0;
  if (move === 'check') return 'checkOption';
  if (move === 'fold') return isRaised ? 'foldToRaise' : 'foldUnraised';
  if (move === 'call') return isRaised ? 'flatCall' : 'limp';
  if (isShortStacked(situation)) return 'shortStackShove';
  if (!isRaised) return situation.callerCount > 0 ? 'isolate' : 'open';
  const equalShare = 1 / (situation.contenderSeatIndexes.length + 1);
  return equity > equalShare * VALUE_EQUITY_EDGE ? 'valueReraise' : 'pressureReraise';
}
