import { getLegalActions, isAggressiveMove } from '../betting/legalActions.ts';
import {
  listHeroDecisions,
  replayActions,
  type ActionHistory,
  type ReplayStep,
} from '../betting/replay.ts';
import {
  getCappedPot,
  getEffectiveStack,
  getPot,
  getSeat,
  listOpponentSeats,
  type BettingState,
} from '../betting/state.ts';
import type { Card, HoleCards } from '../cards.ts';
import { calculateMdf, calculatePotOdds } from '../odds.ts';
import { getVisibleBoard, type HandPlay, type Street } from './hand.ts';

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

/** Returns hero's equity against opponentCount random hands. */
export type EquityCalculator = (input: {
  heroCards: HoleCards;
  board: Card[];
  opponentCount: number;
}) => Promise<number>;

export interface CallPrice {
  /** Without the part of a blind that no opponent can match, which is returned uncalled. */
  callAmount: number;
  /** The pot with the bet faced, capped at what the actor can win. */
  potBeforeCall: number;
}

/** Returns what a call costs and wins for state.actorIndex. */
export function getCallPrice(state: BettingState): CallPrice {
  const { seatIndex, callAmount: fullAmount } = getLegalActions(state);
  const { streetBet, contribution } = getSeat(state, seatIndex);
  const maxMatchedAmount = Math.max(0, getEffectiveStack(state, seatIndex) - streetBet);
  const callAmount = Math.min(fullAmount, maxMatchedAmount);
  return { callAmount, potBeforeCall: getCappedPot(state, contribution + callAmount) };
}

/** Returns the metrics of each hero decision, in order. */
export function listBettingMetrics(history: ActionHistory): BettingMetrics[] {
  const { steps } = replayActions(history);
  return listHeroDecisions(history).map((decision) => getBettingMetrics(decision, steps));
}

/** Like listBettingMetrics, with the equity on the cards that were visible at each decision. */
export async function calculateDecisionMetrics(
  play: HandPlay,
  calculateEquity: EquityCalculator,
): Promise<DecisionMetrics[]> {
  const { steps } = replayActions(play);
  const metrics: DecisionMetrics[] = [];
  for (const decision of listHeroDecisions(play)) {
    const { action, stateBefore } = decision;
    const equity = await calculateEquity({
      heroCards: play.heroCards,
      board: getVisibleBoard(play.board, action.street),
      opponentCount: listOpponentSeats(stateBefore, action.seatIndex).length,
    });
    metrics.push({ ...getBettingMetrics(decision, steps), equity });
  }
  return metrics;
}

function getBettingMetrics(decision: ReplayStep, steps: ReplayStep[]): BettingMetrics {
  const { actionIndex, stateBefore } = decision;
  const { street, seatIndex } = decision.action;
  const { callAmount, potBeforeCall } = getCallPrice(stateBefore);
  const flopState = steps.find(({ action }) => action.street === 'flop')?.stateBefore;
  const betStep = steps
    .slice(0, actionIndex)
    .findLast((step) => step.action.street === street && isAggressiveMove(step.move));
  return {
    actionIndex,
    street,
    potOdds: callAmount > 0 ? calculatePotOdds(potBeforeCall, callAmount) : null,
    spr: flopState && street !== 'preflop' ? calculateSpr(flopState, seatIndex) : null,
    mdf: betStep ? calculateMdfAgainstBet(betStep, stateBefore) : null,
  };
}

function calculateSpr(flopState: BettingState, seatIndex: number): number {
  return getEffectiveStack(flopState, seatIndex) / getPot(flopState);
}

/** The bet is what the bettor added with that action, capped at what the defender can match. */
function calculateMdfAgainstBet(betStep: ReplayStep, defenderState: BettingState): number {
  const { seatIndex, callAmount } = getLegalActions(defenderState);
  const maxContribution = getSeat(defenderState, seatIndex).contribution + callAmount;
  const potBeforeBet = getCappedPot(betStep.stateBefore, maxContribution);
  const betAmount = getCappedPot(betStep.stateAfter, maxContribution) - potBeforeBet;
  return calculateMdf(potBeforeBet, betAmount);
}
