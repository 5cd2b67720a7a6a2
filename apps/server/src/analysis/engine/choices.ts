import type { Choice } from '@poker-journal/api/analysis';
import { getChoice } from '@poker-journal/api/choice';
import {
  createBetOrRaise,
  createCheckOrCall,
  createFold,
  getLegalActions,
} from '@poker-journal/poker/betting/legalActions';
import type { HandSetup } from '@poker-journal/poker/hand/hand';
import type { DecisionContext } from './decisionContext.ts';
import { clampNumber } from './numeric.ts';
import { getMatchedAmount } from './situation.ts';

/** A bet that would leave a lower stack-to-pot ratio when called usually becomes all-in. */
const MIN_SPR_AFTER_BET = 0.45;
const CHIP_MULTIPLES = [5, 1];
/** The rounding unit of a bet is at most this share of it. */
const MAX_ROUNDING_SHARE = 0.17;

/** Returns one choice for each candidate move. raiseTo is rounded and made legal. */
export function listChoices(context: DecisionContext, raiseTo: number): Choice[] {
  const { betting } = context;
  const { callAmount, raiseRange } = getLegalActions(betting);
  const actions = [createCheckOrCall(betting)];
  if (callAmount > 0) actions.unshift(createFold(betting));
  if (raiseRange) {
    const amount = clampNumber(adjustRaiseTo(context, raiseTo), raiseRange.min, raiseRange.max);
    actions.push(createBetOrRaise(betting, amount));
  }
  return actions.map((action) => getChoice(betting, action));
}

function adjustRaiseTo({ situation, setup }: DecisionContext, raiseTo: number): number {
  const { street, pot, callAmount, effectiveStack } = situation;
  const calledPot = pot + callAmount + 2 * (raiseTo - getMatchedAmount(situation));
  const isCommitting = effectiveStack - raiseTo < MIN_SPR_AFTER_BET * calledPot;
  // With two streets to come, two small bets get the same stack in against more hands.
  const isFlopOverbet = street === 'flop' && callAmount === 0 && effectiveStack > pot;
  return isCommitting && !isFlopOverbet ? effectiveStack : roundToChips(raiseTo, setup);
}

/** Rounds amount to one that is easy to count out: 13, 55, 140 or 650. */
function roundToChips(amount: number, { smallBlind, bigBlind }: HandSetup): number {
  const maxUnit = Math.max(amount * MAX_ROUNDING_SHARE, smallBlind || bigBlind);
  const magnitude = 10 ** Math.floor(Math.log10(maxUnit));
  const unit =
    magnitude * (CHIP_MULTIPLES.find((multiple) => multiple * magnitude <= maxUnit) ?? 1);
  return Math.round(amount / unit) * unit;
}
