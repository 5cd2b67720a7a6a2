import { getLegalActions, isAggressiveMove } from '../betting/legalActions.ts';
import { replayActions, type ActionHistory, type ReplayStep } from '../betting/replay.ts';
import {
  getCappedPot,
  getEffectiveStack,
  getPot,
  getSeat,
  type BettingState,
} from '../betting/state.ts';
import { calculateMdf, calculatePotOdds } from '../odds.ts';
import type { Street } from './hand.ts';

/** A metric that does not apply to the decision is null. Shares are fractions of 1. */
export interface BettingMetrics {
  /** Index of hero's action in HandPlay.actions. */
  actionIndex: number;
  street: Street;
  /** Null if hero can check. */
  potOdds: number | null;
  /** Effective stack over the pot at the start of the flop. Null preflop. */
  spr: number | null;
  /** Null unless hero faces a bet or raise; a blind is neither. */
  mdf: number | null;
}

export interface DecisionMetrics extends BettingMetrics {
  /** Against one random hand for each opponent who has not folded. */
  equity: number;
}

export interface CallPrice {
  callAmount: number;
  /** The pot with the bet faced, capped at what the actor can win. */
  potBeforeCall: number;
}

/** Returns what a call costs and wins for state.actorIndex. */
export function getCallPrice(state: BettingState): CallPrice {
  const { callAmount } = getLegalActions(state);
  return { callAmount, potBeforeCall: getCappedPot(state, getContributionAfterCall(state)) };
}

/** Returns the metrics of each hero decision, in order. */
export function listBettingMetrics(history: ActionHistory): BettingMetrics[] {
  const { heroSeatIndex } = history.setup;
  const { steps } = replayActions(history);
  const flopState = steps.find(({ action }) => action.street === 'flop')?.stateBefore;
  return steps
    .filter(({ action }) => action.seatIndex === heroSeatIndex)
    .map(({ actionIndex, action: { street }, stateBefore }) => {
      const { callAmount, potBeforeCall } = getCallPrice(stateBefore);
      const betStep = steps
        .slice(0, actionIndex)
        .findLast((step) => step.action.street === street && isAggressiveMove(step.move));
      return {
        actionIndex,
        street,
        potOdds: callAmount > 0 ? calculatePotOdds(potBeforeCall, callAmount) : null,
        spr: flopState && street !== 'preflop' ? calculateSpr(flopState, heroSeatIndex) : null,
        mdf: betStep ? calculateMdfAgainstBet(betStep, stateBefore) : null,
      };
    });
}

function getContributionAfterCall(state: BettingState): number {
  const { seatIndex, callAmount } = getLegalActions(state);
  return getSeat(state, seatIndex).contribution + callAmount;
}

function calculateSpr(flopState: BettingState, seatIndex: number): number {
  return getEffectiveStack(flopState, seatIndex) / getPot(flopState);
}

/** The bet is what the bettor added with that action, capped at what the defender can match. */
function calculateMdfAgainstBet(betStep: ReplayStep, defenderState: BettingState): number {
  const maxContribution = getContributionAfterCall(defenderState);
  const potBeforeBet = getCappedPot(betStep.stateBefore, maxContribution);
  const betAmount = getCappedPot(betStep.stateAfter, maxContribution) - potBeforeBet;
  return calculateMdf(potBeforeBet, betAmount);
}
