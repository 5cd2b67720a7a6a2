import { formatPercent } from '@poker-journal/journal/numberFormat';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import { hasStrongDraw, isDrawing } from '../engine/board/holding.ts';
import type { GroupShare, HoldingGroup } from '../engine/handAnalysis.ts';
import { describeExploit } from './exploits.ts';
import { describeHolding } from './holdings.ts';
import { describeFolds } from './postflopReasons.ts';
import { getRaiseName } from './preflopReasons.ts';
import {
  describeMainGroups,
  describeOpponentRanges,
  describeRange,
  isUnopenedPot,
  sumShares,
} from './ranges.ts';
import {
  findBet,
  formatImperative,
  formatShare,
  getHeroSeatName,
  joinSentences,
  writeByStreet,
  type DecisionText,
  type DecisionView,
  type PostflopView,
  type PreflopView,
} from './wording.ts';

const DRAW_GROUPS: HoldingGroup[] = ['flushDraw', 'straightDraw'];
const AIR_GROUPS: HoldingGroup[] = ['aceHigh', 'unpaired', 'board'];
const WEAK_GROUPS: HoldingGroup[] = ['weakPair', ...AIR_GROUPS, ...DRAW_GROUPS];
/** Above this share of top pair or better, the main groups of a range already show its strength. */
const MAX_NAMED_STRONG_SHARE = 0.75;

/** Says what hero's line represents and how an opponent can exploit it. */
export function writeOpponentText(view: DecisionView): DecisionText {
  const image = writeByStreet(view, describePreflopImage, describePostflopImage);
  const exploit = describeExploit(view);
  return {
    brief: joinSentences([`${image}; ${exploit}`]),
    standard: joinSentences([
      image,
      writeByStreet(view, describePreflopRank, describePostflopRank),
      exploit,
    ]),
    details: [
      joinSentences([`they put you on ${describeRange(view.facts.representedRange)}`]),
      isUnopenedPot(view) ? '' : `What they hold:\n${describeOpponentRanges(view)}`,
      writeByStreet(view, describePreflopAlternative, describeResponse),
    ],
  };
}

function describePreflopImage(view: PreflopView): string {
  const { action, situation, facts } = view;
  const seat = getHeroSeatName(view);
  const share = formatShare(facts.representedRange.share);
  if (action.move === 'fold') {
    const playedShare = Math.max(facts.ranks.raising.share, facts.ranks.continuing.share);
    return `they expect you to play ${formatShare(playedShare)} of hands from ${seat} here`;
  }
  if (action.move === 'check') return 'your check could be almost any two cards';
  if (action.move === 'call') {
    return `your ${situation.raiseCount === 0 ? 'limp' : 'call'} from ${seat} represents ${share} of hands`;
  }
  return `your ${getRaiseName(situation.raiseCount + 1)} from ${seat} represents ${share} of hands`;
}

function describePreflopRank({ action, facts: { handClass, ranks } }: PreflopView): string | null {
  if (action.move === 'check') return null;
  if (action.move === 'call' && ranks.raising.percentile < ranks.raising.share / 2) {
    return `${handClass} is stronger than they expect without a raise`;
  }
  const { share, percentile } = isAggressiveMove(action.move) ? ranks.raising : ranks.continuing;
  if (percentile > share) {
    return `${handClass} is weaker than they would expect a solid player to have`;
  }
  return `${handClass} is ${describePercentile(percentile / share)} of that range`;
}

function describePostflopImage(view: PostflopView): string {
  const { action, facts, mdf, situation } = view;
  const strongGroups = facts.representedRange.filter(({ group }) => !WEAK_GROUPS.includes(group));
  if (action.move === 'fold') {
    return mdf === null
      ? 'your fold came without a bet to face'
      : `their bluffs profit if the bet takes the pot more than ${formatPercent(1 - mdf)} of the time`;
  }
  if (!isAggressiveMove(action.move) || strongGroups.length === 0) {
    const image = `your ${action.move} looks like ${describeMainGroups(facts.representedRange)}`;
    const strongShare = sumShares(strongGroups);
    return strongShare > MAX_NAMED_STRONG_SHARE
      ? image
      : `${image}, with top pair or better ${formatShare(strongShare)} of the time`;
  }
  const isCheckRaise = action.move === 'raise' && situation.hasActed && situation.streetBet === 0;
  return `your ${isCheckRaise ? 'check-raise' : action.move} represents ${describeMainGroups(strongGroups)}, with ${describeBluffShare(facts.representedRange)}`;
}

function describeBluffShare(range: GroupShare[]): string {
  const draws = range.filter(({ group }) => DRAW_GROUPS.includes(group));
  const unpaired = range.filter(({ group }) => AIR_GROUPS.includes(group));
  return `${formatShare(sumShares([...draws, ...unpaired]))} ${draws.length > 0 ? 'draws and bluffs' : 'unpaired bluffs'}`;
}

function describePostflopRank(view: PostflopView): string {
  const { holding } = view.facts;
  if (isDrawing(holding) && hasStrongDraw(holding)) {
    return `with ${describeHolding(view)} you have one of the good draws in your range`;
  }
  return `with ${describeHolding(view)} you are ${describePercentile(view.facts.rangePercentile)} of your range`;
}

function describePercentile(percentile: number): string {
  if (percentile < 0.2) return 'at the top';
  if (percentile < 0.4) return 'in the upper part';
  if (percentile < 0.6) return 'in the middle';
  return percentile < 0.8 ? 'in the lower part' : 'at the bottom';
}

function describePreflopAlternative({ action, facts, situation }: PreflopView): string {
  if (situation.stackBehind === 0) return '';
  return joinSentences([
    isAggressiveMove(action.move)
      ? 'without the raise they would discount your big pairs and AK, and play more hands against you'
      : `a ${getRaiseName(situation.raiseCount + 1)} would have represented ${describeRange(facts.raisingRange)}`,
  ]);
}

function describeResponse(view: PostflopView): string {
  const bet = findBet(view);
  if (!bet?.betOutcome) return '';
  const condition = `${bet === view.action ? 'when' : 'if instead'} you ${formatImperative(view, bet)}`;
  return joinSentences([
    `${condition}, ${describeFolds(view, bet.betOutcome)}, and the hands that continue have ${formatShare(1 - bet.betOutcome.equityWhenCalled)} equity against yours`,
  ]);
}
