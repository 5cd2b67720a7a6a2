import {
  createBetOrRaise,
  createCheckOrCall,
  createCheckOrFold,
} from '@poker-journal/poker/betting/legalActions';
import { listOpponentSeats, type BettingState } from '@poker-journal/poker/betting/state';
import type { Card, HoleCards } from '@poker-journal/poker/cards';
import { calculateEquity } from '@poker-journal/poker/equity/equity';
import { getVisibleBoard, type HandAction } from '@poker-journal/poker/hand/hand';
import { getCallPrice } from '@poker-journal/poker/hand/metrics';
import { calculatePotOdds } from '@poker-journal/poker/odds';
import type { RandomGenerator } from '@poker-journal/poker/random';
import { createFullRange } from '@poker-journal/poker/ranges/range';
import { listSizePresets } from '@poker-journal/poker/recorder/sizePresets';

const RANDOM_OPPONENT = [createFullRange()];
/** Few deals keep the sample quick to build, and their error varies the play. */
const DEAL_COUNT = 200;
const BLUFF_PROBABILITY = 0.2;

/** The equity against one random hand that each action needs. */
interface Thresholds {
  call: number;
  raise: number;
}

function getPreflopThresholds({ currentBet, bigBlind }: BettingState): Thresholds {
  if (currentBet <= 2 * bigBlind) return { call: 0.56, raise: 0.61 };
  return currentBet <= 7 * bigBlind ? { call: 0.58, raise: 0.68 } : { call: 0.65, raise: 0.79 };
}

function getPostflopThresholds(state: BettingState): Thresholds {
  if (state.currentBet === 0) return { call: 0, raise: 0.72 };
  const { potBeforeCall, callAmount } = getCallPrice(state);
  const isRaised = state.currentBet > state.minRaiseIncrement;
  const call = 0.38 + calculatePotOdds(potBeforeCall, callAmount);
  return isRaised ? { call: call + 0.15, raise: 0.96 } : { call, raise: 0.91 };
}

/** Returns a plausible live player's action, from the strength of holeCards alone. */
export function chooseAction(
  state: BettingState,
  holeCards: HoleCards,
  board: Card[],
  getRandom: RandomGenerator,
): HandAction {
  const { equity } = calculateEquity({
    heroCards: holeCards,
    board: getVisibleBoard(board, state.street),
    opponentRanges: RANDOM_OPPONENT,
    dealCount: DEAL_COUNT,
  });
  const thresholds =
    state.street === 'preflop' ? getPreflopThresholds(state) : getPostflopThresholds(state);
  const checkOrCall = createCheckOrCall(state);
  const canBluff =
    state.currentBet === 0 && listOpponentSeats(state, checkOrCall.seatIndex).length === 1;
  const isRaising = equity >= thresholds.raise || (canBluff && getRandom() < BLUFF_PROBABILITY);

  const presets = listSizePresets(state);
  const preset = presets[getRandom() < 0.6 ? 1 : 2] ?? presets.at(-1);
  if (isRaising && preset) return createBetOrRaise(state, preset.raiseTo);
  return equity >= thresholds.call ? checkOrCall : createCheckOrFold(state);
}
