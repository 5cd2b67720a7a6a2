import { calculatePotOdds } from '@poker-journal/poker/odds';
import { clampNumber, scaleOdds } from '../numeric.ts';
import { getMatchedAmount, getSprAfterCall, type Situation } from '../situation.ts';
import type { HandOrder } from './handOrders.ts';

/** The best `share` of all starting hands, as ranked by `order`. */
export interface Cutoff {
  order: HandOrder;
  share: number;
}

/** Raise the hands inside raiseCutoff, and call with the others inside continueCutoff. */
export interface PreflopStrategy {
  raiseCutoff: Cutoff;
  continueCutoff: Cutoff;
}

/** In blinds. At or below it, a raise is all-in. */
export const SHORT_STACK_DEPTH = 15;

/** By the number of opponents still to act. */
const OPEN_SHARES = [0.46, 0.46, 0.43, 0.29, 0.225, 0.18, 0.155, 0.135, 0.12, 0.11];
const HEADS_UP_OPEN_SHARE = 0.82;
const ANTE_FACTOR = 1.2;

/** Each limper multiplies the share of hands that are worth a raise. */
const ISOLATION_FACTOR = 0.72;
/** The blinds see a cheap flop without raising, and play a raised pot from the worst seats. */
const BLIND_ISOLATION_SHARE = 0.115;
const MIN_ISOLATION_SHARE = 0.09;
const OVERLIMP_SHARE = 0.2;
const COMPLETE_BLIND_SHARE = 0.5;

/** A defence widens more slowly than the raising range that it faces. */
const RAISER_SHARE_EXPONENT = 0.65;
const MAX_CONTINUE_SHARE = 0.8;
/** Below this stack-to-pot ratio on the flop, small pairs and connectors lose their implied odds. */
const IMPLIED_ODDS_SPR = 3;

type DefenderRole = 'closingBlind' | 'invested' | 'cold';

/**
 * continueFactor and raiseFactor scale the raiser's share at the typical price potOdds. A better
 * price widens the continuing range by the ratio of the prices to the power of priceExponent.
 */
const DEFENCES: Record<
  DefenderRole,
  { continueFactor: number; raiseFactor: number; potOdds: number; priceExponent: number }
> = {
  closingBlind: { continueFactor: 0.95, raiseFactor: 0.21, potOdds: 0.273, priceExponent: 2 },
  invested: { continueFactor: 0.55, raiseFactor: 0.19, potOdds: 0.36, priceExponent: 2 },
  cold: { continueFactor: 0.35, raiseFactor: 0.25, potOdds: 0.38, priceExponent: 1 },
};
const IN_POSITION_FACTOR = 1.25;
const BLIND_VERSUS_BLIND_FACTOR = 1.5;
/** Against a re-raise, a player without chips in the pot also has the first raiser to beat. */
const COLD_RERAISE_FACTOR = 0.22;
/** Each caller adds dead money to a squeeze, and implied odds to a cold call. */
const CALLER_BONUS = 0.15;
/** Each caller makes it harder for the weak hands of a wide defence to realize their equity. */
const MULTIWAY_DEFENCE_FACTOR = 0.75;

/** raiserShare is the share of starting hands with which the last raiser would have raised. */
export function getPreflopStrategy(situation: Situation, raiserShare: number): PreflopStrategy {
  if (situation.raiseCount > 0) return getDefenceStrategy(situation, raiserShare);
  return situation.callerCount > 0 ? getLimpedPotStrategy(situation) : getOpenStrategy(situation);
}

export function isShortStacked({ effectiveStack, blind }: Situation): boolean {
  return effectiveStack <= SHORT_STACK_DEPTH * blind;
}

function getOpenCutoff(situation: Situation): Cutoff {
  const { pendingCount, opponentSeatIndexes, position, hasAnte } = situation;
  const isHeadsUpButton = position === 'BTN' && opponentSeatIndexes.length === 1;
  const share = isHeadsUpButton ? HEADS_UP_OPEN_SHARE : (OPEN_SHARES[pendingCount] ?? 0);
  return {
    order: isShortStacked(situation) ? 'shove' : 'open',
    share: hasAnte ? scaleOdds(share, ANTE_FACTOR) : share,
  };
}

function getOpenStrategy(situation: Situation): PreflopStrategy {
  const raiseCutoff = getOpenCutoff(situation);
  return { raiseCutoff, continueCutoff: raiseCutoff };
}

function getLimpedPotStrategy(situation: Situation): PreflopStrategy {
  const openCutoff = getOpenCutoff(situation);
  const isBlind = situation.streetBet > 0;
  const isolationShare = openCutoff.share * ISOLATION_FACTOR ** situation.callerCount;
  const raiseCutoff = { ...openCutoff, share: Math.max(MIN_ISOLATION_SHARE, isolationShare) };
  if (isShortStacked(situation)) return { raiseCutoff, continueCutoff: raiseCutoff };
  if (isBlind) {
    return {
      raiseCutoff: { order: 'reraise', share: BLIND_ISOLATION_SHARE },
      continueCutoff: { order: 'impliedOdds', share: COMPLETE_BLIND_SHARE },
    };
  }
  return {
    raiseCutoff,
    continueCutoff: { order: 'impliedOdds', share: (OVERLIMP_SHARE + openCutoff.share) / 2 },
  };
}

function getDefenceStrategy(situation: Situation, raiserShare: number): PreflopStrategy {
  const { raiseCount, callerCount } = situation;
  const role = getDefenderRole(situation);
  const raiserWidth = raiserShare ** RAISER_SHARE_EXPONENT;
  if (raiseCount > 1 && role !== 'invested') {
    const raiseCutoff: Cutoff = { order: 'reraise', share: raiserWidth * COLD_RERAISE_FACTOR };
    return { raiseCutoff, continueCutoff: raiseCutoff };
  }

  const defence = DEFENCES[role];
  const callerFactor = raiseCount === 1 ? 1 + CALLER_BONUS * callerCount : 1;
  const continueShare =
    raiserWidth *
    defence.continueFactor *
    (defence.potOdds / calculateHeadsUpPotOdds(situation)) ** defence.priceExponent *
    getPositionFactor(situation, role) *
    (role === 'cold' ? callerFactor : MULTIWAY_DEFENCE_FACTOR ** callerCount);
  const isHeadsUpDefence = role === 'closingBlind' && callerCount === 0;
  const hasImpliedOdds = getSprAfterCall(situation) >= IMPLIED_ODDS_SPR;
  return {
    raiseCutoff: {
      order: isShortStacked(situation) ? 'shove' : 'reraise',
      share: raiserWidth * defence.raiseFactor * callerFactor,
    },
    continueCutoff: {
      order: hasImpliedOdds && !isHeadsUpDefence ? 'impliedOdds' : 'open',
      share: clampNumber(continueShare, 0, MAX_CONTINUE_SHARE),
    },
  };
}

function getDefenderRole({ hasActed, streetBet, blind }: Situation): DefenderRole {
  if (hasActed) return 'invested';
  return streetBet >= blind ? 'closingBlind' : 'cold';
}

function getPositionFactor({ isInPosition, pendingCount }: Situation, role: DefenderRole): number {
  if (!isInPosition) return 1;
  if (role === 'closingBlind') return BLIND_VERSUS_BLIND_FACTOR;
  // Position counts for less with more players than the two blinds still to act.
  return pendingCount <= 2 ? IN_POSITION_FACTOR : 1;
}

/** Leaves out the callers' chips: the better price that they give is offset by lower equity. */
function calculateHeadsUpPotOdds(situation: Situation): number {
  const { pot, callAmount, callerCount, streetBet } = situation;
  const matchedAmount = getMatchedAmount(situation);
  const headsUpPot = Math.max(pot - callerCount * matchedAmount, matchedAmount + streetBet);
  return calculatePotOdds(headsUpPot, callAmount);
}
