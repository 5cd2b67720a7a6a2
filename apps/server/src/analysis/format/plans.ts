import { formatMoney } from '@poker-journal/journal/money';
import type { HoldingGroup } from '../engine/handAnalysis.ts';
import { getHoldingGroup } from '../engine/rangeSummary.ts';
import { getMatchedAmount, getSprAfterCall } from '../engine/situation.ts';
import { getRaiseName } from './preflopReasons.ts';
import type { DecisionView } from './wording.ts';

/** Equity when called from which a value bet can continue against a raise. */
const STACK_OFF_EQUITY = 0.75;
/** Aces and kings always play for stacks, and this share of a raising range can continue. */
const RERAISE_PLAN = { stackOffPercentile: 0.009, continueShare: 0.45 };
/** Below this equity, a hand folds to any further bet. */
const MIN_CALL_OFF_EQUITY = 0.25;
const MAX_ONE_PAIR_SPR = 4;
const ONE_PAIR_GROUPS: HoldingGroup[] = ['overpair', 'topPair', 'weakPair'];

/** Returns a clause on how to follow up the recommended move, or null if there is nothing to add. */
export function describePlan(view: DecisionView): string | null {
  const { recommendation, situation, currency } = view;
  if (situation.stackBehind === 0 || recommendation.amount >= situation.effectiveStack) return null;
  const isShallow = getSprAfterCall(situation) < 1;
  switch (recommendation.reason) {
    case 'open':
    case 'valueReraise':
    case 'pressureReraise':
      return describeReraisePlan(view);
    case 'flatCall':
      return situation.callerCount > 0
        ? 'in a multiway pot, continue after the flop only with a strong hand or a strong draw'
        : null;
    case 'isolate':
      if (view.action.rating === 'good') {
        return 'if several of them call, bet only the flops that suit your hand';
      }
      return `add ${formatMoney(getMatchedAmount(situation), currency)} to your usual raise for each limper`;
    case 'limp':
      return 'put more in only with two pair or better, or a strong draw';
    case 'valueBet':
      return describeValuePlan(view);
    case 'continuationBet':
      return 'if you are called, bet again only when the turn improves your hand';
    case 'drawCall':
      return situation.street === 'flop'
        ? 'if you miss, work out the price again before calling the turn'
        : null;
    case 'valueCall':
    case 'potOddsCall':
      if (situation.street === 'river' || !isShallow || view.facts.equity < MIN_CALL_OFF_EQUITY) {
        return null;
      }
      return `only ${formatMoney(situation.stackBehind, currency)} is left behind, so decide now which cards you will call it off on`;
    default:
      return null;
  }
}

function describeReraisePlan({ facts, situation }: DecisionView): string | null {
  if (facts.kind !== 'preflop') return null;
  const { percentile, share } = facts.ranks.raising;
  const reraise = `if you face a ${getRaiseName(situation.raiseCount + 2)}`;
  if (percentile < RERAISE_PLAN.stackOffPercentile) {
    return `${reraise}, be happy to play for stacks`;
  }
  if (percentile / share > RERAISE_PLAN.continueShare) {
    return `${reraise}, let it go unless the price is small`;
  }
  if (situation.raiseCount === 0) return `${reraise}, it is strong enough to continue`;
  return `${reraise}, continue against an aggressive player and be wary of a tight one`;
}

function describeValuePlan({ recommendation, situation, facts }: DecisionView): string | null {
  const { betOutcome, move } = recommendation;
  if (facts.kind === 'preflop' || !betOutcome || move === 'raise') return null;
  if (
    betOutcome.equityWhenCalled >= STACK_OFF_EQUITY ||
    !ONE_PAIR_GROUPS.includes(getHoldingGroup(facts.holding))
  ) {
    return null;
  }
  if (situation.street === 'river') return 'the value is thin, so fold if you are raised';
  return situation.street === 'flop' && getSprAfterCall(situation) > MAX_ONE_PAIR_SPR
    ? 'one pair is not worth a stack this deep, so slow down if you are raised'
    : null;
}
