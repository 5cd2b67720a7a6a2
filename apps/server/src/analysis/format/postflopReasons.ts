import { formatPercent } from '@poker-journal/journal/numberFormat';
import {
  countOuts,
  hasPairOrBetter,
  hasTopPairOrBetter,
  isDrawing,
} from '../engine/board/holding.ts';
import type { BetOutcome, RatedChoice } from '../engine/handAnalysis.ts';
import { hasAllInOpponent, isMultiway } from '../engine/situation.ts';
import { describeHolding, isOvertaken } from './holdings.ts';
import { describeComparedGroups, sumShares } from './ranges.ts';
import {
  findBet,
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
/** From this equity, a check or a call is a trap. */
const TRAPPING_EQUITY = 0.7;
/** A share that misses its threshold by less than this is close to break-even. */
const BREAK_EVEN_MARGIN = 0.015;

/** Returns a clause that says why choice is right. */
export function explainPostflopChoice(view: PostflopView, choice: RatedChoice): string {
  const holding = describeHolding(view);
  if (choice.betOutcome) return explainBet(view, choice, choice.betOutcome);
  switch (choice.reason) {
    case 'checkToAggressor':
      return explainCheckToAggressor(view);
    case 'checkStrongHand':
      return `with ${holding} you are usually ahead but not strong enough for a big pot, and a check lets weaker hands bluff or call later`;
    case 'checkShowdownValue':
      return explainPotControl(view);
    case 'checkDraw':
      return `with ${holding} you want to see the next card cheaply, and ${describeBluffObstacle(view)}`;
    case 'checkWeakHand':
      return explainWeakCheck(view);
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
  return `holding the ${joinList(facts.missedDrawBlockers.map(formatCard))} blocks their missed draws`;
}

export function describeFolds(view: PostflopView, { foldShare }: BetOutcome): string {
  const field = hasAllInOpponent(view.situation) ? 'everyone with chips' : 'everyone';
  const subject = isMultiway(view.situation) ? field : getMainOpponentName(view);
  return `${subject} folds ${formatShare(foldShare)} of the time`;
}

function explainBet(view: PostflopView, { reason }: RatedChoice, outcome: BetOutcome): string {
  const holding = describeHolding(view);
  const folds = describeFolds(view, outcome);
  switch (reason) {
    case 'valueBet':
      return explainValueBet(view, outcome);
    case 'commit':
      return `with ${holding} you have too much equity and too little behind to fold later, so get it in now and deny a cheap card`;
    case 'semiBluff': {
      const outCount = countOuts(view.facts.holding);
      return view.street === 'flop'
        ? `with ${holding} you can win two ways, as ${folds} and you have ${outCount} outs when called`
        : `${folds}, and with ${holding} you still have ${outCount} river cards to hit when called`;
    }
    case 'continuationBet':
      return `this flop suits your raising range, so even with ${holding} a bet works, as ${folds}`;
    default:
      return `with ${holding} you rarely win a showdown, and ${folds} where a bluff with no outs needs ${formatPercent(outcome.breakEvenFoldShare)}`;
  }
}

function explainValueBet(view: PostflopView, outcome: BetOutcome): string {
  const holding = describeHolding(view);
  const equity = formatShare(outcome.equityWhenCalled);
  if (sumShares(outcome.worseCallingHands) < MIN_NAMED_SHARE) {
    return `with ${holding} you have ${equity} equity even when called`;
  }
  const callers = describeComparedGroups(outcome.worseCallingHands, view.facts.holding, 'worse');
  if (view.street === 'flop' && !hasTopPairOrBetter(view.facts.holding)) {
    return `with ${holding} you are usually ahead but vulnerable, and a bet denies free cards and gets calls from ${callers}`;
  }
  if (view.street === 'flop') {
    return `with ${holding} you want to build the pot while worse hands will pay, mainly ${callers}`;
  }
  if (outcome.equityWhenCalled < 0.5) {
    return `with ${holding} you have more than your share of the pot when called, and get paid by ${callers}`;
  }
  if (view.street === 'turn') {
    return `with ${holding} you have ${equity} equity against the hands that call, and you charge ${callers}`;
  }
  if (view.facts.hasNuts) {
    return `with ${holding} the only question is how much you can get from ${callers}`;
  }
  return `with ${holding} you win ${equity} of the time when called, and get paid by ${callers}`;
}

function describePrice(view: PostflopView): string {
  const { facts, potOdds } = view;
  return `with ${describeHolding(view)} you have ${formatShare(facts.equity)} equity against ${getRangesName(view)} and need ${formatPercent(potOdds ?? 0)}`;
}

function isShortOfOdds({ facts, potOdds }: PostflopView): boolean {
  return facts.equity < (potOdds ?? 0);
}

function explainCheckToAggressor(view: PostflopView): string {
  const holding = describeHolding(view);
  const aggressor = getMainOpponentName(view);
  if (view.facts.equity > TRAPPING_EQUITY) {
    return `${aggressor} will often bet again, so with ${holding} you keep the bluffs in and can still raise`;
  }
  if (view.street === 'flop') {
    return `with ${holding} you let ${aggressor} act first, since the raiser has more of the strong hands`;
  }
  return `with ${holding} a lead into ${aggressor} gets little value and folds out few better hands`;
}

function explainPotControl(view: PostflopView): string {
  const holding = describeHolding(view);
  const equity = formatShare(view.facts.equity);
  if (view.street === 'river') {
    return `with ${holding} you win ${equity} of showdowns, but too few worse hands would call a bet`;
  }
  if (view.street === 'turn') {
    return `with ${holding} and ${equity} equity you want a cheap showdown, not a big pot${describeBetterHands(view, ' against')}`;
  }
  return `with ${holding} you have ${equity} equity, but a bet mostly folds out what you beat${describeBetterHands(view, ' and is called by')}`;
}

function explainWeakCheck(view: PostflopView): string {
  const holding = describeHolding(view);
  const bluffObstacle = describeBluffObstacle(view);
  if (view.street === 'river') {
    return `with ${holding} you can let this one go, since ${bluffObstacle}`;
  }
  if (view.street === 'turn') {
    return `with ${holding} you have ${formatShare(view.facts.equity)} equity, and ${bluffObstacle}`;
  }
  return `with ${holding} few worse hands would call, and ${bluffObstacle}`;
}

function describeBluffObstacle(view: PostflopView): string {
  switch (view.facts.bluffObstacle) {
    case 'allInOpponent':
      return 'no bluff can win the main pot from a player who is all-in';
    case 'multiway':
      return `a bluff has to get through ${spellCount(view.situation.opponentSeatIndexes.length, 'player')}`;
    case 'weakRange':
      return 'your line represents too few strong hands for a bluff to be believed';
    case 'showdownValue':
      return describeFoldShortfall(view) ?? 'your range has weaker hands to bluff with';
    case null:
      return describeFoldShortfall(view) ?? 'too few better hands would fold';
  }
}

/** Returns null if hero has a draw, or if a bet gets the folds that a pure bluff needs. */
function describeFoldShortfall(view: PostflopView): string | null {
  const outcome = findBet(view)?.betOutcome;
  if (!outcome || isDrawing(view.facts.holding)) return null;
  if (outcome.foldShare > outcome.breakEvenFoldShare - BREAK_EVEN_MARGIN) return null;
  return `${describeFolds(view, outcome)} where a pure bluff needs ${formatPercent(outcome.breakEvenFoldShare)}`;
}

/** Returns prefix and the main hands that beat hero, or '' if almost none does. */
function describeBetterHands(view: PostflopView, prefix: string): string {
  const { betterHands } = view.facts;
  if (sumShares(betterHands) < MIN_NAMED_SHARE) return '';
  return `${prefix} ${describeComparedGroups(betterHands, view.facts.holding, 'better')}`;
}

function explainNotRaising({ situation, facts }: PostflopView): string {
  if (situation.stackBehind === 0) return '';
  return facts.equity > TRAPPING_EQUITY && situation.street !== 'river'
    ? ', and a call keeps their bluffs in'
    : ', while a raise would fold out most of what you beat';
}

function explainCall(view: PostflopView): string {
  const { worseHands } = view.facts;
  if (isShortOfOdds(view)) return ', which is close to break-even';
  if (sumShares(worseHands) < MIN_NAMED_SHARE) return '';
  return `, and you still beat ${describeComparedGroups(worseHands, view.facts.holding, 'worse')}`;
}

function explainFold(view: PostflopView): string {
  const { situation, facts, potOdds } = view;
  if (facts.realizedEquity >= (potOdds ?? 0) - BREAK_EVEN_MARGIN) {
    const isDiscounted = facts.realizedEquity < facts.equity;
    return `, which is close to break-even${isDiscounted ? ' once the action still to come is counted' : ''}`;
  }
  if (!isShortOfOdds(view)) {
    return situation.pendingCount > 0
      ? `, but that is too thin with ${spellCount(situation.pendingCount, 'player')} still to act behind you`
      : ', but more bets are coming and this hand will rarely get to a showdown';
  }
  if (isDrawing(facts.holding)) {
    if (situation.stackBehind === 0) return ', with nothing more to win when you hit';
    return view.street === 'flop'
      ? ', and you will not win enough when you hit to cover the gap'
      : ', and one river bet cannot make up the difference';
  }
  const isThreatNamed = view.isFirstOnStreet && isOvertaken(view);
  return isThreatNamed ? '' : describeBetterHands(view, ', and too often run into');
}
