import type { Choice } from '@poker-journal/api/analysis';
import type { Move } from '@poker-journal/poker/betting/legalActions';
import { calculateCallEv } from '@poker-journal/poker/odds';
import {
  hasDraw,
  hasPairOrBetter,
  hasStrongDraw,
  hasTopPairOrBetter,
  isDrawing,
} from '../board/holding.ts';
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
import type { BetOutcome, PostflopReason } from '../handAnalysis.ts';
import { getPotFraction, isMultiway, isTokenBet, type Situation } from '../situation.ts';
import {
  calculatePassiveEv,
  classifyBluff,
  getBetSize,
  getCallMargin,
  getValueMargin,
  isLeadIntoAggressor,
  isNaturalBluff,
  type PostflopHand,
} from './strategy.ts';

export interface RecommendedBet {
  reason: PostflopReason;
  outcome: BetOutcome;
}

/** The gap between realized equity and pot odds at which a call or a fold is a mistake. */
const MISTAKE_CALL_MARGIN = 0.06;
const MISTAKE_FOLD_MARGIN = 0.1;
/** The value margin at which not betting is a mistake. */
const MISTAKE_VALUE_MARGIN = 0.3;
/** The loss, as a share of the pot, at which a bet or its size is a mistake. */
const MISTAKE_BET_LOSS = 0.18;
const MISTAKE_NATURAL_BLUFF_LOSS = 0.4;
const MISTAKE_SIZE_LOSS = 0.5;
/** A larger bet is at best marginal. */
const MAX_POT_FRACTION = 3;
/** Multiples of getBetSize. The EV estimate is too coarse to fault a size between them. */
const USUAL_SIZE_RATIO = { min: 0.6, max: 1.5 };
const STRONG_EQUITY = 0.75;
const VALUE_EQUITY = 0.55;
/** Showdown value, as a multiple of an equal share of the pot. */
const SHOWDOWN_VALUE_RATIO = 0.7;

/** betOutcome is that of choice, or null unless it is a bet or raise. */
export function evaluatePostflop(
  hand: PostflopHand,
  bestBet: RecommendedBet | null,
  choice: Choice,
  betOutcome: BetOutcome | null,
): EvaluatedOption {
  if (betOutcome) {
    const evaluation = bestBet
      ? evaluateSize(hand, bestBet, choice, betOutcome)
      : evaluateBet(hand, betOutcome);
    const reason = bestBet?.reason ?? getBetReason(hand);
    return {
      ...selectWorseEvaluation(evaluation, evaluateExtremeSize(hand, choice)),
      choice,
      reason,
      betOutcome,
    };
  }
  const evaluation =
    choice.move === 'fold' ? evaluateFold(hand, bestBet) : evaluatePassive(hand, bestBet);
  return { ...evaluation, choice, reason: getPassiveReason(hand, choice.move), betOutcome };
}

function evaluateFold(hand: PostflopHand, bestBet: RecommendedBet | null): Evaluation {
  const cost = bestBet ? Math.max(calculatePassiveEv(hand), bestBet.outcome.ev) : getCallEv(hand);
  const isAlwaysMistake = hand.situation.callAmount === 0 || hand.hasNuts;
  if (isAlwaysMistake) return createEvaluation(SEVERITY.mistake, cost);
  const margin = getCallMargin(hand);
  if (margin < 0 && !bestBet) return createEvaluation(SEVERITY.best);
  return evaluateShortfall(margin, MISTAKE_FOLD_MARGIN, cost);
}

function evaluatePassive(hand: PostflopHand, bestBet: RecommendedBet | null): Evaluation {
  const margin = getCallMargin(hand);
  if (margin < 0 && !hand.hasNuts) {
    return evaluateShortfall(-margin, MISTAKE_CALL_MARGIN, -getCallEv(hand));
  }
  if (!bestBet) return createEvaluation(SEVERITY.best);
  if (bestBet.reason !== 'valueBet') return createEvaluation(SEVERITY.acceptable);

  const { pendingCount } = hand.situation;
  // An opponent who is still to act may put the bet in instead.
  const cost = pendingCount === 0 ? bestBet.outcome.ev - calculatePassiveEv(hand) : null;
  const evaluation = evaluateAggression(
    getValueMargin(hand, bestBet.outcome),
    MISTAKE_VALUE_MARGIN,
    cost,
  );
  // Until the last action of the hand, a slow-play can still win the bets back.
  return isLastAction(hand.situation) ? evaluation : limitSeverity(evaluation, SEVERITY.minor);
}

function evaluateSize(
  hand: PostflopHand,
  bestBet: RecommendedBet,
  { amount }: Choice,
  outcome: BetOutcome,
): Evaluation {
  const loss = Math.max(0, bestBet.outcome.ev - outcome.ev);
  const evaluation = createEvaluation(loss / hand.situation.pot / MISTAKE_SIZE_LOSS, loss);
  const sizeRatio = getPotFraction(hand.situation, amount) / getBetSize(hand);
  if (sizeRatio >= USUAL_SIZE_RATIO.min && sizeRatio <= USUAL_SIZE_RATIO.max) {
    return limitSeverity(evaluation, SEVERITY.acceptable);
  }
  const beatsPassiveLine = outcome.ev >= calculatePassiveEv(hand);
  return beatsPassiveLine ? limitSeverity(evaluation, SEVERITY.minor) : evaluation;
}

/** Evaluates a bet or raise where the strategy makes none. */
function evaluateBet(hand: PostflopHand, outcome: BetOutcome): Evaluation {
  const { situation, holding } = hand;
  const loss = calculatePassiveEv(hand) - outcome.ev;
  const mistakeLoss = isNaturalBluff(hand) ? MISTAKE_NATURAL_BLUFF_LOSS : MISTAKE_BET_LOSS;
  const isValueBet = outcome.equityWhenCalled >= outcome.breakEvenEquity;
  // Without value or outs, the EV rests entirely on the estimate of how often opponents fold.
  const isSpeculative =
    !isValueBet &&
    !hasDraw(holding) &&
    (situation.callAmount > 0 || (isMultiway(situation) && !hasPairOrBetter(holding)));
  const minSeverity = isSpeculative ? SEVERITY.marginal : SEVERITY.acceptable;
  const { isClose } = evaluateAggression(-getValueMargin(hand, outcome), MISTAKE_VALUE_MARGIN);
  return {
    severity: Math.max(minSeverity, loss / situation.pot / mistakeLoss),
    isClose: isClose && hasPairOrBetter(holding) && !isLeadIntoAggressor(situation),
    cost: loss,
  };
}

function evaluateExtremeSize({ situation }: PostflopHand, { amount }: Choice): Evaluation {
  const isTooSmall = isTokenBet(situation, amount);
  const isTooLarge =
    getPotFraction(situation, amount) > MAX_POT_FRACTION && amount > situation.blind;
  return createEvaluation(isTooSmall || isTooLarge ? SEVERITY.marginal : SEVERITY.best);
}

function isLastAction({ street, pendingCount }: Situation): boolean {
  return street === 'river' && pendingCount === 0;
}

function getCallEv({ situation, realizedEquity }: PostflopHand): number {
  return calculateCallEv(realizedEquity, situation.pot, situation.callAmount);
}

function hasShowdownValue({ situation, holding, equity }: PostflopHand): boolean {
  if (hasTopPairOrBetter(holding)) return true;
  return equity >= SHOWDOWN_VALUE_RATIO / (situation.contenderSeatIndexes.length + 1);
}

function getBetReason(hand: PostflopHand): PostflopReason {
  return hasPairOrBetter(hand.holding) && hasShowdownValue(hand) ? 'valueBet' : classifyBluff(hand);
}

function getPassiveReason(hand: PostflopHand, move: Move): PostflopReason {
  const { situation, holding, equity } = hand;
  if (move === 'fold') return 'foldToBet';
  if (move === 'call') {
    if (isDrawing(holding)) return 'drawCall';
    if (equity >= VALUE_EQUITY) return 'valueCall';
    return hasStrongDraw(holding) ? 'drawCall' : 'potOddsCall';
  }
  if (isLeadIntoAggressor(situation)) return 'checkToAggressor';
  if (equity >= STRONG_EQUITY && !isLastAction(situation)) return 'checkStrongHand';
  if (isDrawing(holding)) return 'checkDraw';
  return hasShowdownValue(hand) ? 'checkShowdownValue' : 'checkWeakHand';
}
