import { calculatePotOdds } from '@poker-journal/poker/odds';
import { multiplyValues, scaleOdds } from '../numeric.ts';
import { getMatchedAmount, type Situation } from '../situation.ts';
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
const SHORT_STACK_DEPTH = 15;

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
/** Small pairs and connectors need this multiple of the call behind to have implied odds. */
const IMPLIED_ODDS_MULTIPLE = 10;
/** A defence wider than this is made on raw pot odds, and so favours high cards. */
const WIDE_DEFENCE_SHARE = 0.25;
/** In blinds. From this depth, implied odds multiply the continuing range by DEEP_STACK_FACTOR. */
const DEEP_STACK_DEPTH = 200;
const DEEP_STACK_FACTOR = 1.2;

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
  invested: { continueFactor: 0.5, raiseFactor: 0.19, potOdds: 0.36, priceExponent: 2 },
  cold: { continueFactor: 0.35, raiseFactor: 0.25, potOdds: 0.38, priceExponent: 1 },
};
const IN_POSITION_FACTOR = 1.25;
const BLIND_VERSUS_BLIND_FACTOR = 1.5;
/** Against a re-raise, a player without chips in the pot also has the first raiser to beat. */
const COLD_RERAISE_FACTOR = 0.22;
/** A 4-bet offers a good price, but its range dominates most of the hands that would call. */
const FOUR_BET_DEFENCE_FACTOR = 0.45;
/** After a call of a re-raise, each opponent still to act can overcall or raise again. */
const PENDING_OPPONENT_FACTOR = 0.8;
/** Callers add dead money to a squeeze, and each adds implied odds to a cold call. */
const SQUEEZE_BONUS = 0.25;
const OVERCALL_BONUS = 0.15;
/** Each caller makes it harder for the weak hands of a wide defence to realize their equity. */
const MULTIWAY_DEFENCE_FACTOR = 0.8;
/** A blind or a limper calls a first raise at least this much wider than a cold caller would. */
const DISCOUNTED_CALL_FACTOR = 1.25;
/** A re-raising range is at most this share of the range that it raises. */
const MAX_RERAISE_RATIO = 0.42;
/** Deep stacks multiply the range that 5-bets, since only the very best hands play on against it. */
const DEEP_FIVE_BET_FACTOR = 0.35;
/** AA, which is never folded. */
const MIN_RERAISE_SHARE = 0.0045;

/** raiserShare is the share of starting hands with which the last raiser would have raised. */
export function getPreflopStrategy(situation: Situation, raiserShare: number): PreflopStrategy {
  if (situation.raiseCount > 0) return getDefenceStrategy(situation, raiserShare);
  return situation.callerCount > 0 ? getLimpedPotStrategy(situation) : getOpenStrategy(situation);
}

export function isShortStacked({ effectiveStack, blind }: Situation): boolean {
  return effectiveStack <= SHORT_STACK_DEPTH * blind;
}

export function isDeepStacked({ effectiveStack, blind }: Situation): boolean {
  return effectiveStack >= DEEP_STACK_DEPTH * blind;
}

function getOpenCutoff(situation: Situation): Cutoff {
  const { pendingCount, opponentSeatIndexes, position, hasAnte } = situation;
  // With a straddle, the small blind has two opponents with position, and plays one seat tighter.
  const seatOffset = position === 'SB' && pendingCount === 2 ? 1 : 0;
  const isHeadsUpButton = position === 'BTN' && opponentSeatIndexes.length === 1;
  const share = isHeadsUpButton
    ? HEADS_UP_OPEN_SHARE
    : (OPEN_SHARES[pendingCount + seatOffset] ?? 0);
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
  const role = getDefenderRole(situation);
  const raiserWidth = raiserShare ** RAISER_SHARE_EXPONENT;
  const order = isShortStacked(situation) ? 'shove' : 'reraise';
  if (situation.raiseCount > 1 && role !== 'invested') {
    const raiseCutoff: Cutoff = { order, share: raiserWidth * COLD_RERAISE_FACTOR };
    return { raiseCutoff, continueCutoff: raiseCutoff };
  }
  const continueFactor = Math.max(
    getContinueFactor(situation, role),
    getMinContinueFactor(situation, role),
  );
  const continueShare = Math.min(MAX_CONTINUE_SHARE, raiserWidth * continueFactor);
  return {
    raiseCutoff: { order, share: getReraiseShare(situation, role, raiserShare) },
    continueCutoff: { order: getContinueOrder(situation, continueShare), share: continueShare },
  };
}

function getReraiseShare(situation: Situation, role: DefenderRole, raiserShare: number): number {
  const { raiseCount, callerCount, opponentSeatIndexes } = situation;
  const fieldFactor =
    raiseCount === 1
      ? 1 + SQUEEZE_BONUS * Math.min(1, callerCount)
      : MULTIWAY_DEFENCE_FACTOR ** (opponentSeatIndexes.length - 1);
  const headsUpShare = Math.min(
    raiserShare * MAX_RERAISE_RATIO,
    raiserShare ** RAISER_SHARE_EXPONENT * DEFENCES[role].raiseFactor,
  );
  const share = multiplyValues([
    headsUpShare,
    fieldFactor,
    Math.min(1, getPriceRatio(situation, role)),
    raiseCount > 2 && isDeepStacked(situation) ? DEEP_FIVE_BET_FACTOR : 1,
  ]);
  return Math.max(MIN_RERAISE_SHARE, share);
}

/** Callers narrow a wide defence, but never past the hands that gain from a multiway pot. */
function getMinContinueFactor(situation: Situation, role: DefenderRole): number {
  const isDiscountedOvercall =
    role !== 'cold' && situation.raiseCount === 1 && situation.callerCount > 0;
  return isDiscountedOvercall ? getContinueFactor(situation, 'cold') * DISCOUNTED_CALL_FACTOR : 0;
}

function getContinueFactor(situation: Situation, role: DefenderRole): number {
  const { raiseCount, callerCount, pendingCount } = situation;
  const { continueFactor, priceExponent } = DEFENCES[role];
  return multiplyValues([
    continueFactor,
    getPriceRatio(situation, role) ** priceExponent,
    getPositionFactor(situation, role),
    role === 'cold' ? 1 + OVERCALL_BONUS * callerCount : MULTIWAY_DEFENCE_FACTOR ** callerCount,
    raiseCount > 1 ? PENDING_OPPONENT_FACTOR ** pendingCount : 1,
    raiseCount > 2 ? FOUR_BET_DEFENCE_FACTOR : 1,
    isDeepStacked(situation) ? DEEP_STACK_FACTOR : 1,
  ]);
}

function getContinueOrder(situation: Situation, continueShare: number): HandOrder {
  const { stackBehind, callAmount, callerCount } = situation;
  const isWideDefence = callerCount === 0 && continueShare > WIDE_DEFENCE_SHARE;
  const hasImpliedOdds = stackBehind >= IMPLIED_ODDS_MULTIPLE * callAmount;
  return hasImpliedOdds && !isWideDefence ? 'impliedOdds' : 'open';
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

/**
 * Returns the typical pot odds over the actual ones. It leaves out the callers' chips: the better
 * price that they give is offset by lower equity.
 */
function getPriceRatio(situation: Situation, role: DefenderRole): number {
  const { pot, callAmount, callerCount, streetBet } = situation;
  const matchedAmount = getMatchedAmount(situation);
  const headsUpPot = Math.max(pot - callerCount * matchedAmount, matchedAmount + streetBet);
  return DEFENCES[role].potOdds / calculatePotOdds(headsUpPot, callAmount);
}
