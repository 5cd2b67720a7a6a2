import type { Choice } from '@poker-journal/api/analysis';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import type { HandClass } from '@poker-journal/poker/ranges/handClasses';
import { createRange, getComboWeight, type Range } from '@poker-journal/poker/ranges/range';
import type { PreflopContext } from '../decisionContext.ts';
import { calculateLogistic, calculateLogit, scaleOdds } from '../numeric.ts';
import { getPotFraction, type Situation } from '../situation.ts';
import { isCommitting } from './evaluateByEquity.ts';
import { getPercentile } from './handOrders.ts';
import { getPreflopStrategy, isShortStacked, type Cutoff } from './strategy.ts';

/** In log odds. Players disagree about the hands near a cutoff. */
const CUTOFF_WIDTH = 0.2;
/** Re-raising ranges hold occasional bluffs far outside their cutoff. */
const RERAISE_CUTOFF_WIDTH = 0.3;
/** How often a raising hand checks or calls instead. */
const SLOW_PLAY_FREQUENCY = 0.15;
/** QQ+ and AK, which a typical player raises against any action up to STACK_OFF_DEPTH blinds. */
const STACK_OFF_SHARE = 0.026;
const STACK_OFF_DEPTH = 100;
const LIMP_CUTOFF: Cutoff = { order: 'open', share: 0.38 };
/** A player who has limped calls a raise of the usual size with at least these hands. */
const LIMP_CALL_CUTOFF: Cutoff = { order: 'impliedOdds', share: 0.2 };
/** A raise beyond this fraction of the pot comes from a range that narrows with its size. */
const LARGE_RAISE_POT_FRACTION = 2;
const LARGE_RAISE_EXPONENT = 0.25;

/** Returns how far handClass is inside cutoff, in log odds. Negative if it is outside. */
export function getCutoffMargin(handClass: HandClass, { order, share }: Cutoff): number {
  return calculateLogit(share) - calculateLogit(getPercentile(handClass, order));
}

/** Returns the share of starting hands with which the actor raises to raiseTo. */
export function estimateRaiseShare(context: PreflopContext, raiseTo: number): number {
  const { situation, actor, raiserShare } = context;
  const { share } = getPreflopStrategy(situation, raiserShare).raiseCutoff;
  const sizedShare = Math.max(
    getMinRaiseShare(situation, raiseTo),
    scaleOdds(share, getSizeFactor(situation, raiseTo)),
  );
  return scaleOdds(sizedShare, actor.profile.preflopRaiseFactor);
}

/** Weights each combo of the actor's range by its probability of choice. */
export function narrowPreflopRange(context: PreflopContext, { move, amount }: Choice): Range {
  const { situation, actor, raiserShare } = context;
  const strategy = getPreflopStrategy(situation, raiserShare);
  const raiseCutoff = { ...strategy.raiseCutoff, share: estimateRaiseShare(context, amount) };
  const { order, share } = getCallCutoff(situation, strategy.continueCutoff);
  const callCutoff = { order, share: scaleOdds(share, actor.profile.preflopCallFactor) };
  const raiseWidth = situation.raiseCount > 0 ? RERAISE_CUTOFF_WIDTH : CUTOFF_WIDTH;

  const getMoveProbability = (handClass: HandClass): number => {
    const raiseProbability = calculateLogistic(getCutoffMargin(handClass, raiseCutoff), raiseWidth);
    if (isAggressiveMove(move)) return raiseProbability;
    const passiveProbability = 1 - raiseProbability * (1 - SLOW_PLAY_FREQUENCY);
    if (move === 'check') return passiveProbability;
    return (
      passiveProbability * calculateLogistic(getCutoffMargin(handClass, callCutoff), CUTOFF_WIDTH)
    );
  };
  return createRange(
    (combo) => getComboWeight(actor.range, combo) * getMoveProbability(combo.handClass),
  );
}

/** Returns the hands with which a live player calls where theory calls with continueCutoff. */
function getCallCutoff(situation: Situation, continueCutoff: Cutoff): Cutoff {
  if (situation.raiseCount === 0) return LIMP_CUTOFF;
  const isLimpCall = situation.raiseCount === 1 && situation.hasActed && !isCommitting(situation);
  return isLimpCall && continueCutoff.share < LIMP_CALL_CUTOFF.share
    ? LIMP_CALL_CUTOFF
    : continueCutoff;
}

function getMinRaiseShare({ effectiveStack, blind }: Situation, raiseTo: number): number {
  const riskInBlinds = Math.min(raiseTo, effectiveStack) / blind;
  return STACK_OFF_SHARE * Math.min(1, STACK_OFF_DEPTH / riskInBlinds);
}

function getSizeFactor(situation: Situation, raiseTo: number): number {
  const potFraction = getPotFraction(situation, raiseTo);
  if (isShortStacked(situation) || potFraction <= LARGE_RAISE_POT_FRACTION) return 1;
  return (LARGE_RAISE_POT_FRACTION / potFraction) ** LARGE_RAISE_EXPONENT;
}
