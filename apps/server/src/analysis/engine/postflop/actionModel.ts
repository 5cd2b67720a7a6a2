import type { Choice } from '@poker-journal/api/analysis';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import { calculateMdf, calculatePotOdds } from '@poker-journal/poker/odds';
import type { Range } from '@poker-journal/poker/ranges/range';
import type { PostflopContext } from '../decisionContext.ts';
import { calculateLogistic } from '../numeric.ts';
import { averageOverRange, weightRange, type ComboFunction } from '../rangeMath.ts';
import { getPotFraction, type Situation } from '../situation.ts';
import type { ComboStrength } from './comboStrength.ts';
import { calculateRealizedEquity } from './realization.ts';

interface StreetModel {
  /** The equity from which a hand bets TYPICAL_BET_SIZE for value. */
  valueEquity: number;
  /** Bluffs, as a multiple of those in a balanced river bet. Draws allow more before the river. */
  bluffFactor: number;
  /** How often a hand that is good enough to raise does so. */
  raiseFrequency: number;
}

const FLOP_MODEL: StreetModel = { valueEquity: 0.68, bluffFactor: 2.7, raiseFrequency: 0.5 };
const TURN_MODEL: StreetModel = { valueEquity: 0.71, bluffFactor: 1.9, raiseFrequency: 0.5 };
const RIVER_MODEL: StreetModel = { valueEquity: 0.72, bluffFactor: 1, raiseFrequency: 0.85 };

/** The fraction of the pot that a player who checks or calls declined to bet. */
const TYPICAL_BET_SIZE = 0.6;
/** How often a hand that is good enough to bet does so. */
const BET_FREQUENCIES = { inPosition: 0.75, outOfPosition: 0.62, intoAggressor: 0.1 };
const MAX_BET_PROBABILITY = 0.9;

/** Each earlier bet or raise on the street asks for a better value hand, and allows fewer bluffs. */
const RAISE_VALUE_EQUITY = 0.04;
const RAISE_BLUFF_FACTOR = 0.8;
/** Each opponent after the first multiplies the bluffs by this. */
const MULTIWAY_BLUFF_FACTOR = 0.8;
/** Players who see flops cheaply seldom turn into big bluffers on the turn and river. */
const LATE_BLUFF_FACTORS = { raisedHeadsUp: 1, loose: 0.6 };
/** Players act as if they had to beat their number of contenders to this power. */
const MULTIWAY_EXPONENT = 0.35;

/** Players call when their realized equity reaches this multiple of the pot odds. */
const CALL_EQUITY_FACTORS = { raisedHeadsUp: 1.25, loose: 1.1 };
/** Calling a raise needs this much more equity while it threatens further bets. */
const RAISE_CALL_EQUITY = 0.07;
/** In equity: how much players disagree about the hands near a threshold. */
const THRESHOLD_WIDTH = 0.06;

/** Relative weights of bluffing with any hand, with one that is far behind, and with its nutEquity. */
const BLUFF_WEIGHTS = { anyHand: 0.04, anyRiverHand: 0.015, weakHand: 0.2, draw: 6 };

/** A range that is short of natural bluffs under-bluffs, and does not bluff with its good hands. */
const MAX_BLUFF_SCALE = 4;

/** Weights each combo of the actor's range by its probability of choice, which is not a fold. */
export function narrowPostflopRange(context: PostflopContext, choice: Choice): Range {
  return weightRange(context.actor.range, createChoiceModel(context, choice));
}

/** Returns the part of the actor's range that calls or raises. */
export function estimateContinuingRange(context: PostflopContext): Range {
  return weightRange(context.actor.range, createContinueModel(context));
}

function createChoiceModel(context: PostflopContext, { move, amount }: Choice): ComboFunction {
  const { situation } = context;
  if (isAggressiveMove(move)) return createBetModel(context, getPotFraction(situation, amount));
  const getBetProbability = createBetModel(context, TYPICAL_BET_SIZE);
  if (move === 'check') return (combo) => 1 - getBetProbability(combo);
  const getContinueProbability = createContinueModel(context);
  if (situation.stackBehind === 0) return getContinueProbability;
  return (combo) => getContinueProbability(combo) * (1 - getBetProbability(combo));
}

function createContinueModel({ situation, actor, getStrength }: PostflopContext): ComboFunction {
  const potOdds = calculatePotOdds(situation.pot, situation.callAmount);
  const potFactor = CALL_EQUITY_FACTORS[situation.potType];
  const isThreatened =
    situation.raiseCount > 1 && situation.street !== 'river' && situation.stackBehind > 0;
  const requiredEquity =
    potOdds * potFactor * actor.profile.callEquityFactor + (isThreatened ? RAISE_CALL_EQUITY : 0);
  return (combo) => {
    const equity = calculateRealizedEquity(getStrength(combo), situation);
    return calculateLogistic(
      adjustForMultiway(equity, situation) - requiredEquity,
      THRESHOLD_WIDTH,
    );
  };
}

/** Bets the hands that are ahead when called, and adds bluffs in proportion to them. */
function createBetModel(context: PostflopContext, betSize: number): ComboFunction {
  const { situation, actor, getStrength } = context;
  const valueEquity = getValueEquity(situation, betSize) + actor.profile.valueEquityOffset;
  const getValueProbability: ComboFunction = (combo) => {
    const equity = adjustForMultiway(getStrength(combo).equity, situation);
    return calculateLogistic(equity - valueEquity, THRESHOLD_WIDTH);
  };
  const getBluffWeight: ComboFunction = (combo) =>
    rateBluffCandidate(getStrength(combo), situation);

  const valueShare = averageOverRange(actor.range, getValueProbability);
  const bluffShare = valueShare * getBluffRatio(situation, betSize) * actor.profile.bluffFactor;
  const bluffScale = Math.min(
    MAX_BLUFF_SCALE,
    bluffShare / averageOverRange(actor.range, getBluffWeight),
  );
  const frequency = getBetFrequency(situation);
  return (combo) => {
    const weight = getValueProbability(combo) + bluffScale * getBluffWeight(combo);
    return Math.min(MAX_BET_PROBABILITY, frequency * weight);
  };
}

function getStreetModel({ street }: Situation): StreetModel {
  if (street === 'river') return RIVER_MODEL;
  return street === 'turn' ? TURN_MODEL : FLOP_MODEL;
}

/** Converts equity against an average contender into equity against all of them. */
function adjustForMultiway(equity: number, { contenderSeatIndexes }: Situation): number {
  if (contenderSeatIndexes.length === 1) return equity;
  return Math.max(0, equity) ** (contenderSeatIndexes.length ** MULTIWAY_EXPONENT);
}

/** A value bet must beat half of the hands that defend, and fewer defend against a larger bet. */
function getValueEquity(situation: Situation, betSize: number): number {
  const sizeEquity = (calculateMdf(1, TYPICAL_BET_SIZE) - calculateMdf(1, betSize)) / 2;
  const raiseEquity = RAISE_VALUE_EQUITY * situation.raiseCount;
  return Math.min(1, getStreetModel(situation).valueEquity + sizeEquity + raiseEquity);
}

/** Returns the number of bluffs for each value bet. */
function getBluffRatio(situation: Situation, betSize: number): number {
  return (
    (betSize / (1 + betSize)) *
    getStreetModel(situation).bluffFactor *
    (situation.street === 'flop' ? 1 : LATE_BLUFF_FACTORS[situation.potType]) *
    RAISE_BLUFF_FACTOR ** situation.raiseCount *
    MULTIWAY_BLUFF_FACTOR ** (situation.opponentSeatIndexes.length - 1)
  );
}

function getBetFrequency(situation: Situation): number {
  if (situation.raiseCount > 0) return getStreetModel(situation).raiseFrequency;
  if (situation.initiative === 'pendingOpponent') return BET_FREQUENCIES.intoAggressor;
  return situation.isInPosition ? BET_FREQUENCIES.inPosition : BET_FREQUENCIES.outOfPosition;
}

/** Draws make the best bluffs, and then the hands with the least showdown value. */
function rateBluffCandidate(strength: ComboStrength, { street }: Situation): number {
  const weakness = (1 - strength.aheadShare) ** 2;
  if (street === 'river') return BLUFF_WEIGHTS.anyRiverHand + weakness ** 2;
  return (
    BLUFF_WEIGHTS.anyHand +
    weakness * (BLUFF_WEIGHTS.weakHand + BLUFF_WEIGHTS.draw * strength.nutEquity)
  );
}
