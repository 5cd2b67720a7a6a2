import type { RatedChoice } from '../engine/handAnalysis.ts';
import { hasAllInOpponent } from '../engine/situation.ts';
import {
  formatEstimate,
  formatGerund,
  formatShare,
  writeByStreet,
  type DecisionView,
  type PostflopView,
  type PreflopView,
} from './wording.ts';

/** Returns a clause that says what is wrong with choice, or that nothing is. */
export function describeDeviation(view: DecisionView, choice: RatedChoice): string {
  const subject = formatGerund(view, choice);
  if (choice.rating === 'good') return `${subject} is also fine`;
  const predicate = writeByStreet(
    view,
    (preflopView) => describePreflopDeviation(preflopView, choice),
    (postflopView) => describePostflopDeviation(postflopView, choice),
  );
  if (choice.cost === null) return `${subject} ${predicate}`;
  const cost = formatEstimate(choice.cost, view.unit);
  if (choice.deviation === 'looseCall') return `${subject} loses about ${cost} on average`;
  if (choice.deviation === 'tightFold') return `${subject} gives up about ${cost}`;
  return `${subject} ${predicate}, at a cost of about ${cost}`;
}

function describePreflopDeviation({ situation, facts }: PreflopView, choice: RatedChoice): string {
  switch (choice.deviation) {
    case 'looseCall':
      if (facts.isCommitting) return 'risks a stack without the odds';
      return situation.raiseCount === 0
        ? 'looks cheap, but leads to second-best hands after the flop'
        : `is too loose, as only ${formatShare(facts.ranks.continuing.share)} of hands can continue here`;
    case 'looseRaise':
      return 'builds a pot that mostly better hands will contest';
    case 'openLimp':
      return 'first in cannot win the blinds, and invites a raise or a multiway pot';
    case 'tightFold':
      return 'gives up a hand that makes money here';
    case 'missedValue':
      return 'lets weaker hands see the flop cheaply';
    case 'missedBluff':
      return 'leaves you having to hit the flop to win';
    default:
      return describeGeneralDeviation(choice);
  }
}

function describePostflopDeviation(view: PostflopView, choice: RatedChoice): string {
  const { deviation, betOutcome } = choice;
  if (betOutcome && deviation === 'overplay') {
    return `overplays the hand, which has ${formatShare(betOutcome.equityWhenCalled)} equity once called`;
  }
  if (betOutcome && deviation === 'overbluff') {
    if (hasAllInOpponent(view.situation)) return 'risks chips with too little to win from a fold';
    return `gets too few folds for a hand with ${formatShare(betOutcome.equityWhenCalled)} equity when called`;
  }
  switch (deviation) {
    case 'looseCall':
      return 'pays more than the hand is worth';
    case 'tightFold':
      return 'gives up a profitable hand';
    case 'missedValue':
      if (view.street === 'flop') return 'keeps the pot small and lets worse hands catch up';
      return view.street === 'turn'
        ? 'misses a street of value and gives a cheap river'
        : 'lets worse hands reach showdown without paying more';
    case 'missedBluff':
      return 'passes up a good chance to win without a showdown';
    case 'undersized':
      return choice.reason === 'valueBet'
        ? 'wins too little from the hands that would pay more'
        : 'is too small to fold out a better hand';
    default:
      return describeGeneralDeviation(choice);
  }
}

function describeGeneralDeviation({ deviation }: RatedChoice): string {
  if (deviation === 'freeFold') return 'throws the hand away when checking is free';
  return deviation === 'oversized'
    ? 'is so large that only strong hands continue'
    : 'is so small that every hand gets a good price';
}
