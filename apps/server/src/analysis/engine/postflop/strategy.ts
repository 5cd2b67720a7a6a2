import { calculateCallEv, calculatePotOdds } from '@poker-journal/poker/odds';
import {
  countOuts,
  hasDraw,
  hasPairOrBetter,
  hasStrongDraw,
  isDrawing,
  type Holding,
} from '../board/holding.ts';
import type { BoardTexture } from '../board/texture.ts';
import type { BetOutcome, BluffObstacle, PostflopReason } from '../handAnalysis.ts';
import {
  getMatchedAmount,
  getSprAfterCall,
  hasAllInOpponent,
  isMultiway,
  type Situation,
} from '../situation.ts';

/** Hero's hand in one postflop decision. */
export interface PostflopHand {
  situation: Situation;
  holding: Holding;
  texture: BoardTexture;
  hasNuts: boolean;
  equity: number;
  realizedEquity: number;
  /** The equity of hero's whole range against an average opponent. */
  rangeEquity: number;
  /** The share of hero's range that has more equity than this hand. */
  rangePercentile: number;
}

/** Fractions of the pot. A raise adds its fraction of the pot after a call. */
const BET_SIZES = { dryFlop: 0.4, thin: 0.5, standard: 0.66, polarized: 0.75, raise: 0.55 };
const THIN_VALUE_EQUITY = { min: 0.5, max: 0.85 };

/**
 * The equity when called that a value bet needs beyond break-even, because it can be raised and
 * because a check or call keeps the opponent's bluffs in.
 */
const VALUE_EDGES = {
  flop: 0.08,
  turn: 0.16,
  river: 0.08,
  riverLead: 0.25,
  raise: 0.08,
  riverRaise: 0.01,
};
/** At or below this stack-to-pot ratio, a hand that continues before the river is committed. */
const COMMITMENT_SPR = 0.7;
const MIN_COMMITTED_EQUITY = 0.2;

/** A bluff must beat the passive line by this share of the pot. */
const MIN_BLUFF_GAIN = 0.03;
/** A bluff is credible if hero's range has at least this equity. */
const CREDIBLE_RANGE_EQUITY = 0.5;
/** A bluff without a draw comes from the hands below this percentile of hero's range. */
const PURE_BLUFF_PERCENTILE = 0.82;
const CONTINUATION_BET_PERCENTILE = 0.55;
const COMBO_DRAW_OUT_COUNT = 12;

export function getPostflopRaiseTo(hand: PostflopHand): number {
  const { situation } = hand;
  return getMatchedAmount(situation) + getBetSize(hand) * (situation.pot + situation.callAmount);
}

/** Returns why a bet or raise is the best move, or null if it is not. */
export function findReasonToBet(hand: PostflopHand, outcome: BetOutcome): PostflopReason | null {
  const { situation } = hand;
  if (isLeadIntoAggressor(situation) && situation.street !== 'river') return null;
  if (getValueMargin(hand, outcome) >= 0) {
    return isDrawing(hand.holding) ? 'semiBluff' : 'valueBet';
  }
  if (isCommitted(hand, outcome)) return 'commit';
  if (outcome.ev - calculatePassiveEv(hand) < MIN_BLUFF_GAIN * situation.pot) return null;
  const canBluff =
    situation.callAmount > 0 ? canRaiseAsBluff(hand) : findBluffObstacle(hand) === null;
  return canBluff ? classifyBluff(hand) : null;
}

/** Returns why the hand should not bet as a bluff even if opponents fold often, or null. */
export function findBluffObstacle(hand: PostflopHand): BluffObstacle | null {
  const { situation, holding, rangeEquity, rangePercentile } = hand;
  if (hasAllInOpponent(situation)) return 'allInOpponent';
  const isFlop = situation.street === 'flop';
  const isCredible = rangeEquity >= CREDIBLE_RANGE_EQUITY && !isLeadIntoAggressor(situation);
  const isUnpaired = !hasPairOrBetter(holding);
  const canSemiBluff = isFlop || isCredible || situation.initiative === 'actor';
  if (isUnpaired && hasStrongDraw(holding) && canSemiBluff) return null;
  if (isMultiway(situation)) return 'multiway';
  if (!isCredible) return 'weakRange';

  const isContinuationBet = isFlop && situation.initiative === 'actor' && isUnpaired;
  const minPercentile = isContinuationBet ? CONTINUATION_BET_PERCENTILE : PURE_BLUFF_PERCENTILE;
  return rangePercentile < minPercentile ? 'showdownValue' : null;
}

/** Returns whether the hand is one that a balanced player would pick to bluff with. */
export function isNaturalBluff({ situation, holding, rangePercentile }: PostflopHand): boolean {
  if (hasStrongDraw(holding)) return true;
  return (
    situation.callAmount === 0 && !isMultiway(situation) && rangePercentile >= PURE_BLUFF_PERCENTILE
  );
}

/** Returns the equity when called beyond what a value bet needs. */
export function getValueMargin({ situation }: PostflopHand, outcome: BetOutcome): number {
  return outcome.equityWhenCalled - outcome.breakEvenEquity - getValueEdge(situation);
}

/** Returns the realized equity beyond the pot odds. */
export function getCallMargin({ situation, realizedEquity }: PostflopHand): number {
  return realizedEquity - calculatePotOdds(situation.pot, situation.callAmount);
}

/** Returns the EV of the best move short of a bet. Like BetOutcome.ev, it has no implied odds. */
export function calculatePassiveEv({ situation, equity, realizedEquity }: PostflopHand): number {
  const { pot, callAmount } = situation;
  const potShare = callAmount === 0 ? equity : Math.min(equity, realizedEquity);
  return Math.max(0, calculateCallEv(potShare, pot, callAmount));
}

export function isLeadIntoAggressor({ callAmount, initiative }: Situation): boolean {
  return callAmount === 0 && initiative === 'pendingOpponent';
}

/** Returns a fraction of the pot, before it is rounded or made all-in. */
export function getBetSize({ situation, texture, equity }: PostflopHand): number {
  if (situation.callAmount > 0) return BET_SIZES.raise;
  if (situation.street === 'river') {
    const isThin = equity > THIN_VALUE_EQUITY.min && equity < THIN_VALUE_EQUITY.max;
    return isThin ? BET_SIZES.thin : BET_SIZES.polarized;
  }
  if (situation.street === 'turn' || texture.isWet) return BET_SIZES.standard;
  return situation.initiative === 'actor' ? BET_SIZES.dryFlop : BET_SIZES.thin;
}

function getValueEdge(situation: Situation): number {
  const { street, callAmount } = situation;
  if (callAmount > 0) {
    const isHeadsUpRiver = street === 'river' && situation.potType === 'raisedHeadsUp';
    return isHeadsUpRiver ? VALUE_EDGES.riverRaise : VALUE_EDGES.raise;
  }
  if (street === 'river') {
    return isLeadIntoAggressor(situation) ? VALUE_EDGES.riverLead : VALUE_EDGES.river;
  }
  if (getSprAfterCall(situation) <= COMMITMENT_SPR) return 0;
  const edge = street === 'flop' ? VALUE_EDGES.flop : VALUE_EDGES.turn;
  // A free card costs more with several opponents drawing.
  return isMultiway(situation) ? edge / 2 : edge;
}

function isCommitted(hand: PostflopHand, { equityWhenCalled }: BetOutcome): boolean {
  const { situation } = hand;
  return (
    situation.callAmount > 0 &&
    situation.street !== 'river' &&
    getSprAfterCall(situation) <= COMMITMENT_SPR &&
    situation.stackBehind > 0 &&
    getCallMargin(hand) >= 0 &&
    equityWhenCalled >= MIN_COMMITTED_EQUITY
  );
}

function canRaiseAsBluff({ situation, holding }: PostflopHand): boolean {
  if (isMultiway(situation) || situation.raiseCount > 1 || hasPairOrBetter(holding)) return false;
  if (situation.street === 'flop') return hasStrongDraw(holding);
  return countOuts(holding) >= COMBO_DRAW_OUT_COUNT;
}

export function classifyBluff({ situation, holding }: PostflopHand): PostflopReason {
  if (hasDraw(holding)) return 'semiBluff';
  const { street, initiative, callAmount } = situation;
  return street === 'flop' && initiative === 'actor' && callAmount === 0
    ? 'continuationBet'
    : 'bluff';
}
