import { formatPercent } from '@poker-journal/journal/numberFormat';
import { countOuts, hasDraw, hasPairOrBetter } from '../engine/board/holding.ts';
import type { BetOutcome, RatedChoice } from '../engine/handAnalysis.ts';
import { describeHolding } from './holdings.ts';
import { describeMainGroups, sumShares } from './ranges.ts';
import {
  formatCard,
  formatShare,
  getMainOpponentName,
  getRangesName,
  joinList,
  spellCount,
  type PostflopView,
} from './wording.ts';

/** A smaller share of a range is not worth naming. */
const MIN_NAMED_SHARE = 0.03;

/** Returns a clause that says why choice is right. */
export function explainPostflopChoice(view: PostflopView, choice: RatedChoice): string {
  const holding = describeHolding(view);
  if (choice.betOutcome) return explainBet(view, choice, choice.betOutcome);
  switch (choice.reason) {
    case 'checkToAggressor':
      return view.facts.equity > 0.6
        ? `the last aggressor usually bets again, so with ${holding} you keep their bluffs in and can raise`
        : `with ${holding} there is no reason to lead into the last aggressor, whose range has more of the strong hands`;
    case 'checkStrongHand':
      return `with ${holding} you are usually ahead but not strong enough for a big pot, and a check lets weaker hands bluff or call later`;
    case 'checkShowdownValue':
      return `with ${holding} you have ${formatPercent(view.facts.equity)} equity, but a bet mostly folds out what you beat${describeThreat(view, ' and gets called by')}`;
    case 'checkDraw':
      return `with ${holding} you want to see the next card cheaply, and ${describeFoldResistance(view)}`;
    case 'checkWeakHand':
      return `with ${holding} few worse hands would call, and ${describeFoldResistance(view)}`;
    case 'valueCall':
      return `${describePrice(view)}${explainNotRaising(view)}`;
    case 'drawCall':
      return `${describePrice(view)}${isShortOfOdds(view) ? ', but what you win when you hit covers the gap' : ', so the draw is priced in'}`;
    case 'potOddsCall':
      return `${describePrice(view)}${explainCall(view)}`;
    default:
      return `${describePrice(view)}${explainFold(view)}`;
  }
}

/** Returns a clause on hero's blockers to the bluffs that a river call needs, or null. */
export function describeBlockers({ facts, situation }: PostflopView): string | null {
  if (situation.callAmount === 0 || facts.missedDrawBlockers.length === 0) return null;
  if (!hasPairOrBetter(facts.holding)) return null;
  return `holding the ${joinList(facts.missedDrawBlockers.map(formatCard))} also leaves them fewer missed flush draws to bluff with`;
}

/** Returns prefix and the main hands that beat hero, or '' if almost none does. */
export function describeThreat({ facts: { betterHands } }: PostflopView, prefix: string): string {
  return sumShares(betterHands) < MIN_NAMED_SHARE
    ? ''
    : `${prefix} ${describeMainGroups(betterHands)}`;
}

export function describeFolds(view: PostflopView, { foldShare }: BetOutcome): string {
  const isHeadsUp = view.situation.opponentSeatIndexes.length === 1;
  return `${isHeadsUp ? getMainOpponentName(view) : 'everyone'} folds ${formatShare(foldShare)} of the time`;
}

function explainBet(view: PostflopView, { reason }: RatedChoice, outcome: BetOutcome): string {
  const holding = describeHolding(view);
  const folds = describeFolds(view, outcome);
  switch (reason) {
    case 'valueBet':
      return explainValueBet(view, outcome);
    case 'commit':
      return `with ${holding} you have too much equity to fold, and a call would leave too little behind to fold later, so get it in while ${folds}`;
    case 'semiBluff':
      return `with ${holding} you can win two ways, as ${folds} and you have ${countOuts(view.facts.holding)} outs when called`;
    case 'continuationBet':
      return `this flop suits your raising range, so even with ${holding} a bet works, as ${folds}`;
    default:
      return `with ${holding} you rarely win a showdown, and ${folds} where a bluff needs ${formatPercent(outcome.breakEvenFoldShare)}`;
  }
}

function explainValueBet(view: PostflopView, outcome: BetOutcome): string {
  const holding = describeHolding(view);
  const equity = formatPercent(outcome.equityWhenCalled);
  if (sumShares(outcome.worseCallingHands) < MIN_NAMED_SHARE) {
    return `with ${holding} you have ${equity} equity even when called`;
  }
  const callers = describeMainGroups(outcome.worseCallingHands);
  if (view.street === 'flop')
    return `with ${holding} you want to build the pot while worse hands will pay, mainly ${callers}`;
  if (view.street === 'turn')
    return `with ${holding} you have ${equity} equity against the hands that call, and you charge ${callers}`;
  return `with ${holding} you win ${equity} of the time when called, and get paid by ${callers}`;
}

function describePrice(view: PostflopView): string {
  const { facts, potOdds } = view;
  return `with ${describeHolding(view)} you have ${formatShare(facts.equity)} equity against ${getRangesName(view)} and need ${formatPercent(potOdds ?? 0)}`;
}

function isShortOfOdds({ facts, potOdds }: PostflopView): boolean {
  return facts.equity < (potOdds ?? 0);
}

function describeFoldResistance({ situation }: PostflopView): string {
  const opponentCount = situation.opponentSeatIndexes.length;
  return opponentCount > 1
    ? `a bluff has to get through ${spellCount(opponentCount, 'player')}`
    : 'too few better hands would fold';
}

function explainNotRaising({ situation, facts }: PostflopView): string {
  if (situation.stackBehind === 0) return '';
  return facts.equity > 0.8
    ? ', and a call keeps their bluffs in'
    : ', while a raise would fold out most of what you beat';
}

function explainCall(view: PostflopView): string {
  const { worseHands } = view.facts;
  if (isShortOfOdds(view)) return ', which is close to break-even';
  if (sumShares(worseHands) < MIN_NAMED_SHARE) return '';
  return `, since you still beat ${describeMainGroups(worseHands)}`;
}

function explainFold(view: PostflopView): string {
  const { situation, facts, potOdds } = view;
  if (facts.realizedEquity >= (potOdds ?? 0)) return ', which is close to break-even';
  if (!isShortOfOdds(view)) {
    return situation.pendingCount > 0
      ? `, but that leaves out the ${spellCount(situation.pendingCount, 'player')} still to act behind you`
      : ', but more bets are coming and this hand will rarely get to a showdown';
  }
  if (hasDraw(facts.holding) && !hasPairOrBetter(facts.holding)) {
    return situation.stackBehind > 0
      ? ', and you will not win enough when you hit to cover the gap'
      : ', with nothing more to win when you hit';
  }
  return describeThreat(view, ', because you are behind');
}
