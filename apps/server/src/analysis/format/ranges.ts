import { RANDOM_RANGE_NOTATION } from '@poker-journal/poker/ranges/notation';
import type { Holding } from '../engine/board/holding.ts';
import type {
  GroupShare,
  HoldingGroup,
  OpponentSummary,
  PreflopRange,
} from '../engine/handAnalysis.ts';
import { sumValues } from '../engine/numeric.ts';
import { getHoldingGroup } from '../engine/rangeSummary.ts';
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
  weakPair: 'middling pairs',
  flushDraw: 'flush draws',
  straightDraw: 'straight draws',
  aceHigh: 'ace high',
  unpaired: 'air',
  board: 'hands that play the board',
};
const COMPARED_GROUP_NAMES: Partial<Record<HoldingGroup, string>> = {
  fullHouseOrBetter: 'full houses',
  topPair: 'kickers',
  weakPair: 'pairs',
  unpaired: 'high cards',
};
/** Ranks say little about these groups. */
const GROUPS_WITHOUT_EXAMPLES: HoldingGroup[] = ['flush', 'flushDraw', 'aceHigh', 'board'];
const MIN_LISTED_SHARE = 0.04;
/** A second group is named if it is at least this large, relative to the first. */
const MIN_SECOND_GROUP_RATIO = 0.3;

export function sumShares(groups: GroupShare[]): number {
  return sumValues(groups.map(({ share }) => share));
}

/** Returns "top pair (KQ, QJ) and flush draws". groups must have the largest first. */
export function describeMainGroups(groups: GroupShare[], names = GROUP_NAMES): string {
  const minShare = (groups[0]?.share ?? 0) * MIN_SECOND_GROUP_RATIO;
  return joinList(
    groups
      .slice(0, 2)
      .filter(({ share }) => share >= minShare)
      .map((group) => names[group.group] + formatExamples(group, 2)),
  );
}

/** Like describeMainGroups, but names the group of hero's holding by how it compares. */
export function describeComparedGroups(
  groups: GroupShare[],
  holding: Holding,
  comparison: 'better' | 'worse',
): string {
  const heroGroup = getHoldingGroup(holding);
  const noun = COMPARED_GROUP_NAMES[heroGroup] ?? GROUP_NAMES[heroGroup];
  return describeMainGroups(groups, {
    ...GROUP_NAMES,
    unpaired: 'unpaired hands',
    [heroGroup]: `${comparison} ${noun}`,
  });
}

export function describeRange(range: PreflopRange | GroupShare[]): string {
  if (Array.isArray(range)) {
    return range
      .filter(({ share }) => share >= MIN_LISTED_SHARE)
      .map(
        (group) =>
          `${formatShare(group.share)} ${GROUP_NAMES[group.group]}${formatExamples(group, 3)}`,
      )
      .join(', ');
  }
  if (range.notation === RANDOM_RANGE_NOTATION) return 'any two cards';
  return `${formatShare(range.share)} of hands (${range.notation})`;
}

/** Returns one line for each distinct range. */
export function describeOpponentRanges(view: DecisionView): string {
  const opponents: OpponentSummary<PreflopRange | GroupShare[]>[] = view.facts.opponents;
  if (view.facts.kind === 'preflop' && isUnopenedPot(view)) {
    return joinSentences([
      `the ${spellCount(opponents.length, 'player')} still to act can hold any two cards`,
      `against that, open ${describeRange(view.facts.raisingRange)}`,
    ]);
  }
  const lines = [...Map.groupBy(opponents, ({ range }) => describeRange(range))].map(
    ([rangeText, holders]) => `${holders.map(formatOpponentLabel).join(', ')}: ${rangeText}`,
  );
  return joinSentences(lines, '\n');
}

export function isUnopenedPot({ situation }: DecisionView): boolean {
  return situation.street === 'preflop' && situation.raiseCount + situation.callerCount === 0;
}

function formatExamples({ group, examples }: GroupShare, exampleCount: number): string {
  if (GROUPS_WITHOUT_EXAMPLES.includes(group)) return '';
  return ` (${examples.slice(0, exampleCount).join(', ')})`;
}

function formatOpponentLabel({ position, type }: OpponentSummary<unknown>): string {
  return type === null ? position : `${position} (${type})`;
}
