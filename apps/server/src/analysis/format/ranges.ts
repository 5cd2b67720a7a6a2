import { RANDOM_RANGE_NOTATION } from '@poker-journal/poker/ranges/notation';
import type {
  GroupShare,
  HoldingGroup,
  OpponentSummary,
  PreflopRange,
} from '../engine/handAnalysis.ts';
import { sumValues } from '../engine/numeric.ts';
import { formatShare, joinList, joinSentences, spellCount, type DecisionView } from './wording.ts';

const GROUP_NAMES: Record<HoldingGroup, string> = {
  fullHouseOrBetter: 'full houses or better',
  flush: 'flushes',
  straight: 'straights',
  set: 'sets',
  trips: 'trips',
  twoPair: 'two pair',
  overpair: 'overpairs',
  topPair: 'top pair',
  weakPair: 'middle and low pairs',
  flushDraw: 'flush draws',
  straightDraw: 'straight draws',
  unpaired: 'unpaired hands',
};
const MIN_LISTED_SHARE = 0.04;
/** A second group is named if it is at least this large, relative to the first. */
const MIN_SECOND_GROUP_RATIO = 0.3;

export function sumShares(groups: GroupShare[]): number {
  return sumValues(groups.map(({ share }) => share));
}

/** Returns "top pair (KQ, QJ) and flush draws (JT)". groups must have the largest first. */
export function describeMainGroups(groups: GroupShare[]): string {
  const minShare = (groups[0]?.share ?? 0) * MIN_SECOND_GROUP_RATIO;
  return joinList(
    groups
      .slice(0, 2)
      .filter(({ share }) => share >= minShare)
      .map(({ group, examples }) => `${GROUP_NAMES[group]} (${examples.slice(0, 2).join(', ')})`),
  );
}

export function describeRange(range: PreflopRange | GroupShare[]): string {
  if (Array.isArray(range)) {
    return range
      .filter(({ share }) => share >= MIN_LISTED_SHARE)
      .map(
        ({ group, share, examples }) =>
          `${formatShare(share)} ${GROUP_NAMES[group]} (${examples.join(', ')})`,
      )
      .join(', ');
  }
  if (range.notation === RANDOM_RANGE_NOTATION) return 'any two cards';
  return `about ${formatShare(range.share)} of hands (${range.notation})`;
}

/** Returns one line for each distinct range. */
export function describeOpponentRanges(view: DecisionView): string {
  const opponents: OpponentSummary<PreflopRange | GroupShare[]>[] = view.facts.opponents;
  if (isUnopenedPot(view)) {
    return `Any two cards for the ${spellCount(opponents.length, 'player')} still to act.`;
  }
  const lines = [...Map.groupBy(opponents, ({ range }) => describeRange(range))].map(
    ([rangeText, holders]) => `${holders.map(formatOpponentLabel).join(', ')}: ${rangeText}`,
  );
  return joinSentences(lines, '\n');
}

export function isUnopenedPot({ situation }: DecisionView): boolean {
  return situation.street === 'preflop' && situation.raiseCount + situation.callerCount === 0;
}

function formatOpponentLabel({ position, type }: OpponentSummary<unknown>): string {
  return type === null ? position : `${position} (${type})`;
}
