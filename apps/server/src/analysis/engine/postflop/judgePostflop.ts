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
import type { BetOutcome, PostflopReason } from '../handAnalysis.ts';
import { getPotFraction, isMultiway, isTokenBet, type Situation } from '../situation.ts';
import {
  createJudgement,
  judgeAggression,
  judgeShortfall,
  limitSeverity,
  pickWorse,
  SEVERITY,
  type Judgement,
  type Verdict,
} from '../verdict.ts';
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
export function judgePostflop(
  hand: PostflopHand,
  bestBet: RecommendedBet | null,
  choice: Choice,
  betOutcome: BetOutcome | null,
): Verdict {
  if (betOutcome) {
    const judgement = bestBet
      ? judgeSize(hand, bestBet, choice, betOutcome)
      : judgeBet(hand, betOutcome);
    const reason = bestBet?.reason ?? getBetReason(hand);
    return { ...pickWorse(judgement, judgeExtremeSize(hand, choice)), choice, reason, betOutcome };
  }
  const judgement = choice.move === 'fold' ? judgeFold(hand, bestBet) : judgePassive(hand, bestBet);
  return { ...judgement, choice, reason: getPassiveReason(hand, choice.move), betOutcome };
}

function judgeFold(hand: PostflopHand, bestBet: RecommendedBet | null): Judgement {
  const cost = bestBet ? Math.max(calculatePassiveEv(hand), bestBet.outcome.ev) : getCallEv(hand);
  const isBlunder = hand.situation.callAmount === 0 || hand.hasNuts;
  if (isBlunder) return createJudgement(SEVERITY.mistake, cost);
  const margin = getCallMargin(hand);
  if (margin < 0 && !bestBet) return createJudgement(SEVERITY.best);
  return judgeShortfall(margin, MISTAKE_FOLD_MARGIN, cost);
}

function judgePassive(hand: PostflopHand, bestBet: RecommendedBet | null): Judgement {
  const margin = getCallMargin(hand);
  if (margin < 0 && !hand.hasNuts) {
    return judgeShortfall(-margin, MISTAKE_CALL_MARGIN, -getCallEv(hand));
  }
  if (!bestBet) return createJudgement(SEVERITY.best);
  if (bestBet.reason !== 'valueBet') return createJudgement(SEVERITY.acceptable);

  const { pendingCount } = hand.situation;
  // An opponent who is still to act may put the bet in instead.
  const cost = pendingCount === 0 ? bestBet.outcome.ev - calculatePassiveEv(hand) : null;
  const judgement = judgeAggression(
    getValueMargin(hand, bestBet.outcome),
    MISTAKE_VALUE_MARGIN,
    cost,
  );
  // Until the last action of the hand, a slow-play can still win the bets back.
  return isLastAction(hand.situation) ? judgement : limitSeverity(judgement, SEVERITY.minor);
}

function judgeSize(
  hand: PostflopHand,
  bestBet: RecommendedBet,
  { amount }: Choice,
  outcome: BetOutcome,
): Judgement {
  const loss = Math.max(0, bestBet.outcome.ev - outcome.ev);
  const judgement = createJudgement(loss / hand.situation.pot / MISTAKE_SIZE_LOSS, loss);
  const sizeRatio = getPotFraction(hand.situation, amount) / getBetSize(hand);
  if (sizeRatio >= USUAL_SIZE_RATIO.min && sizeRatio <= USUAL_SIZE_RATIO.max) {
    return limitSeverity(judgement, SEVERITY.acceptable);
  }
  const beatsPassiveLine = outcome.ev >= calculatePassiveEv(hand);
  return beatsPassiveLine ? limitSeverity(judgement, SEVERITY.minor) : judgement;
}

/** Judges a bet or raise where the strategy makes none. */
function judgeBet(hand: PostflopHand, outcome: BetOutcome): Judgement {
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
  const { isClose } = judgeAggression(-getValueMargin(hand, outcome), MISTAKE_VALUE_MARGIN);
  return {
    severity: Math.max(minSeverity, loss / situation.pot / mistakeLoss),
    isClose: isClose && hasPairOrBetter(holding) && !isLeadIntoAggressor(situation),
    cost: loss,
  };
}

function judgeExtremeSize({ situation }: PostflopHand, { amount }: Choice): Judgement {
  const isTooSmall = isTokenBet(situation, amount);
  const isTooLarge =
    getPotFraction(situation, amount) > MAX_POT_FRACTION && amount > situation.blind;
  return createJudgement(isTooSmall || isTooLarge ? SEVERITY.marginal : SEVERITY.best);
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
