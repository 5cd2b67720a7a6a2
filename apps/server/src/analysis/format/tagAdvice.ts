import { getTag } from '@poker-journal/journal/tags/catalogue';
import { hasDraw } from '../engine/board/holding.ts';
import type { DecisionAnalysis, Deviation, TagAdvice } from '../engine/handAnalysis.ts';
import { joinSentences } from './wording.ts';

const FIRST_IN_TIP = 'when you are first in, allow yourself only a raise or a fold';

/** Names the tag, and gives one thing to do in decisions like this one. */
export function formatTagAdvice(decision: DecisionAnalysis, advice: TagAdvice): string {
  const history = describeTagHistory(advice);
  return joinSentences([
    advice.isAvoided ? `${history}, and it did not sway this close decision` : history,
    getTip(decision, advice.deviation),
  ]);
}

function describeTagHistory({ tagId, recentCount, isFromSession }: TagAdvice): string {
  const opening = `you tagged ${getTag(tagId).label}`;
  const frequency = `${['once', 'twice'][recentCount - 1] ?? `${recentCount} times`} in the last 30 days`;
  if (!isFromSession) return `${opening} ${frequency}`;
  return `${opening} earlier in this session${recentCount > 1 ? ` and ${frequency}` : ''}`;
}

function getTip(decision: DecisionAnalysis, deviation: Deviation): string {
  return decision.street === 'preflop'
    ? getPreflopTip(decision, deviation)
    : getPostflopTip(decision, deviation);
}

function getPreflopTip({ situation }: DecisionAnalysis, deviation: Deviation): string {
  const isRaised = situation.raiseCount > 0;
  switch (deviation) {
    case 'looseCall':
      if (situation.raiseCount + situation.callerCount === 0) return FIRST_IN_TIP;
      return isRaised
        ? 'before calling a raise, name two worse hands that this player raises, and fold if you cannot'
        : 'limp behind only with pairs and suited hands that can make the nuts';
    case 'looseRaise':
      return isRaised
        ? 'keep your light re-raises to suited aces, against players you have seen fold'
        : 'pick the worst hand you will play from your seat before you look at your cards';
    case 'tightFold':
      return 'set your range for the seat before you look, then play every hand in it';
    case 'openLimp':
      return FIRST_IN_TIP;
    default:
      return 'with a hand this good, count out the raise before you reach for calling chips';
  }
}

function getPostflopTip(
  { street, facts, situation }: DecisionAnalysis,
  deviation: Deviation,
): string {
  switch (deviation) {
    case 'looseCall':
      if (street === 'river') return 'before a big river call, name three bluffs you beat';
      if (situation.stackBehind === 0) {
        return 'before you call an all-in, take ten seconds and name the hands you beat';
      }
      return facts.kind === 'postflop' && hasDraw(facts.holding)
        ? 'before calling with a draw, count 2% for each out and compare that with the price'
        : 'before you call, decide whether you could call the next bet too, and fold now if not';
    case 'tightFold':
      return 'before you fold, work out the share of the time you need to win, not the money at risk';
    case 'missedValue':
      return 'name two worse hands that would pay, and if you can, put the chips in';
    case 'missedBluff':
      return 'when you cannot win a showdown, ask what would fold before you give up';
    default:
      return 'before you bluff, name three better hands that this player will really fold';
  }
}
