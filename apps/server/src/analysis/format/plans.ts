import { formatAmount } from '@poker-journal/api/amountUnit';
import type { HoldingGroup } from '../engine/handAnalysis.ts';
import { isDeepStacked } from '../engine/preflop/strategy.ts';
import { getHoldingGroup } from '../engine/rangeSummary.ts';
import { getMatchedAmount, getSprAfterCall, type Situation } from '../engine/situation.ts';
import { getRaiseName } from './preflopReasons.ts';
import { endsBetting, type DecisionView } from './wording.ts';

/** Equity when called from which a value bet can continue against a raise. */
const STACK_OFF_EQUITY = 0.75;
/** The hands that play for stacks: AA when deep, QQ+ and AK after a 4-bet, and otherwise KK+. */
const STACK_OFF_SHARES = { deep: 0.0045, afterFourBet: 0.026, usual: 0.009 };
/** The share of a raising range that can continue against a re-raise. */
const CONTINUE_SHARE = 0.45;
/** Below this equity, a hand folds to any further bet. */
const MIN_CALL_OFF_EQUITY = 0.25;
const MAX_ONE_PAIR_SPR = 4;
const ONE_PAIR_GROUPS: HoldingGroup[] = ['overpair', 'topPair', 'weakPair'];

/** Returns a clause on how to follow up the recommended move, or null if there is nothing to add. */
export function describePlan(view: DecisionView): string | null {
  const { recommendation, situation, unit } = view;
  if (situation.stackBehind === 0 || endsBetting(view, recommendation)) return null;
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
      return `add ${formatAmount(getMatchedAmount(situation), unit)} to your usual raise for each limper`;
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
      return `only ${formatAmount(situation.stackBehind, unit)} is left behind, so decide now which cards you will call it off on`;
    default:
      return null;
  }
}

function describeReraisePlan({ facts, situation }: DecisionView): string | null {
  if (facts.kind !== 'preflop') return null;
  const { percentile, share } = facts.ranks.raising;
  const reraise = `if you face a ${getRaiseName(situation.raiseCount + 2)}`;
  if (percentile < getStackOffShare(situation)) {
    return `${reraise}, be happy to play for stacks`;
  }
  if (percentile / share > CONTINUE_SHARE) {
    return `${reraise}, let it go unless the price is small`;
  }
  if (situation.raiseCount === 0) return `${reraise}, it is strong enough to continue`;
  return isDeepStacked(situation)
    ? `${reraise} this deep, just call it, since a bigger pot mostly runs into aces`
    : `${reraise}, continue against an aggressive player and be wary of a tight one`;
}

function getStackOffShare(situation: Situation): number {
  if (isDeepStacked(situation)) return STACK_OFF_SHARES.deep;
  return situation.raiseCount > 1 ? STACK_OFF_SHARES.afterFourBet : STACK_OFF_SHARES.usual;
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
