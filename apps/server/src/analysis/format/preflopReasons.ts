import { formatAmount } from '@poker-journal/api/amountUnit';
import { formatPercent } from '@poker-journal/journal/numberFormat';
import { RANKS } from '@poker-journal/poker/cards';
import type { HandClass } from '@poker-journal/poker/ranges/handClasses';
import type { RatedChoice, Reason } from '../engine/handAnalysis.ts';
import { getSprAfterCall, hasAllInOpponent } from '../engine/situation.ts';
import {
  formatShare,
  getHeroSeatName,
  getMainOpponentName,
  getRangesName,
  spellCount,
  type PreflopView,
} from './wording.ts';

type HandKind =
  | 'bigPair'
  | 'smallPair'
  | 'highCards'
  | 'suitedAce'
  | 'suitedConnector'
  | 'offsuitConnector'
  | 'weakSuited'
  | 'weakOffsuit';

/** Each completes a sentence whose subject is the hand. */
const HAND_TRAITS: Record<HandKind, { strength: string; weakness: string }> = {
  bigPair: {
    strength: 'is too strong to fold but does badly against the hands that would call a raise',
    weakness: 'runs into a bigger pair too often',
  },
  smallPair: {
    strength: 'flops a set about one time in eight and is easy to fold otherwise',
    weakness: 'flops a set only about one time in eight',
  },
  highCards: {
    strength: 'makes good top pairs and does best while weaker hands stay in',
    weakness: 'is too often dominated when it makes a pair',
  },
  suitedAce: {
    strength: 'can make the nut flush',
    weakness: 'makes top pair with a losing kicker far more often than a flush',
  },
  suitedConnector: {
    strength: 'makes straights and flushes that can win a big pot',
    weakness: 'mostly flops a weak pair or nothing',
  },
  offsuitConnector: {
    strength: 'can make a well-hidden straight',
    weakness: 'mostly flops a weak pair or a weak draw',
  },
  weakSuited: {
    strength: 'flops a pair or a draw often enough',
    weakness: 'makes weak pairs and second-best flushes',
  },
  weakOffsuit: {
    strength: 'flops a useful pair often enough',
    weakness: 'mostly makes weak or dominated pairs',
  },
};
/** Below this stack-to-pot ratio, a call cannot win enough later to pay for missing most flops. */
const SHALLOW_SPR = 3;
const SPECULATIVE_KINDS: HandKind[] = ['smallPair', 'suitedAce', 'suitedConnector'];
const PREMIUM_PERCENTILE = 0.03;

const REASON_WRITERS: Partial<Record<Reason, (view: PreflopView) => string>> = {
  open: (view) =>
    view.facts.ranks.raising.percentile < PREMIUM_PERCENTILE
      ? `${view.facts.handClass} is a premium hand, so build the pot and thin the field`
      : `${view.facts.handClass} is in the ${formatRaiseShare(view.facts)} of hands worth opening from ${getHeroSeatName(view)}`,
  isolate: ({ facts, situation }) =>
    `${facts.handClass} is ahead of the hands that limp, so make ${situation.callerCount === 1 ? 'the limper' : `the ${spellCount(situation.callerCount, 'limper')}`} pay to see a flop`,
  shortStackShove: ({ facts, situation, unit }) =>
    `with only ${formatAmount(situation.effectiveStack, unit)} in play there is no room to raise and fold, and ${facts.handClass} is in the ${formatRaiseShare(facts)} of hands worth a stack`,
  valueReraise: (view) =>
    `${describeEquity(view)}, so ${getReraiseName(view)} for value${view.situation.callerCount > 0 ? ' and thin the field' : ''}`,
  pressureReraise: (view) =>
    hasAllInOpponent(view.situation)
      ? `${view.facts.handClass} does best alone against the all-in player, so raise the others out`
      : `${view.facts.handClass} plays best as a ${getReraiseName(view)}, which can win ${formatAmount(view.situation.pot, view.unit)} at once and takes the lead when called`,
  limp: (view) =>
    `${describeTrait(view, 'strength')}, so it wants a cheap flop behind ${spellCount(view.situation.callerCount, 'limper')}`,
  checkOption: ({ facts, situation }) =>
    `${facts.handClass} gains little from a bigger pot${situation.isInPosition ? '' : ' out of position'}, so take the free flop`,
  flatCall: (view) =>
    `${describeTrait(view, 'strength')}, and ${describePrice(view)} is a fair price${view.situation.isInPosition ? ' with position' : ''}`,
  allInCall: (view) =>
    `${describeEquity(view)}, and you need ${formatPercent(view.facts.breakEvenEquity)} to play for stacks`,
  foldUnraised: (view) =>
    view.situation.callerCount > 0
      ? `${describeTrait(view, 'weakness')}, which is costly in a multiway pot however cheap the flop`
      : `${view.facts.handClass} is outside the ${formatRaiseShare(view.facts)} of hands worth opening with ${spellCount(view.situation.pendingCount, 'player')} still to act`,
  foldToRaise: (view) =>
    `against ${getMainOpponentName(view)}’s ${getRaiseName(view.situation.raiseCount)}, ${describeTrait(view, 'weakness')}${describeDisadvantage(view)}`,
  allInFold: (view) =>
    `${describeEquity(view)}, and you need ${formatPercent(view.facts.breakEvenEquity)} to play for stacks${view.situation.pendingCount > 0 ? ', or more with players still to act' : ''}`,
};

/** Returns a clause that says why choice is right. */
export function explainPreflopChoice(view: PreflopView, { reason }: RatedChoice): string {
  if (view.isTieBreak && !view.facts.isCommitting) {
    return `${view.facts.handClass} is a borderline hand here, and either choice earns about the same`;
  }
  return (REASON_WRITERS[reason] ?? describeEquity)(view);
}

/** Returns the name of the street's nth preflop raise: "raise", "3-bet", "4-bet". */
export function getRaiseName(raiseNumber: number): string {
  return raiseNumber === 1 ? 'raise' : `${raiseNumber + 1}-bet`;
}

function getReraiseName({ situation: { raiseCount, callerCount } }: PreflopView): string {
  return raiseCount === 1 && callerCount > 0 ? 'squeeze' : getRaiseName(raiseCount + 1);
}

function formatRaiseShare({ ranks }: PreflopView['facts']): string {
  return formatShare(ranks.raising.share);
}

function describeEquity(view: PreflopView): string {
  return `${view.facts.handClass} has ${formatPercent(view.facts.equity)} equity against ${getRangesName(view)}`;
}

function describePrice({ situation, unit }: PreflopView): string {
  return `${formatAmount(situation.callAmount, unit)} to win ${formatAmount(situation.pot, unit)}`;
}

function describeDisadvantage({ situation, facts }: PreflopView): string {
  const needsImpliedOdds = SPECULATIVE_KINDS.includes(getHandKind(facts.handClass));
  if (needsImpliedOdds && getSprAfterCall(situation) < SHALLOW_SPR) {
    return ', and the stacks are too short to make up for it';
  }
  if (!situation.isInPosition) return ', and you would play it out of position';
  return situation.pendingCount > 0
    ? `, with ${spellCount(situation.pendingCount, 'player')} still to act`
    : '';
}

function describeTrait(
  { facts: { handClass } }: PreflopView,
  trait: 'strength' | 'weakness',
): string {
  return `${handClass} ${HAND_TRAITS[getHandKind(handClass)][trait]}`;
}

function getHandKind(handClass: HandClass): HandKind {
  const highRank = RANKS.findIndex((rank) => rank === handClass[0]);
  const lowRank = RANKS.findIndex((rank) => rank === handClass[1]);
  const isHigh = lowRank >= RANKS.indexOf('T');
  if (highRank === lowRank) return lowRank >= RANKS.indexOf('9') ? 'bigPair' : 'smallPair';
  if (isHigh && handClass !== 'JTs') return 'highCards';
  if (handClass.endsWith('o')) return highRank - lowRank === 1 ? 'offsuitConnector' : 'weakOffsuit';
  if (handClass.startsWith('A')) return 'suitedAce';
  return highRank - lowRank <= 2 ? 'suitedConnector' : 'weakSuited';
}
