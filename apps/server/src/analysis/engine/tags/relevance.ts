import type { TagSummary } from '@poker-journal/api/analysis';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import type { PlayingBias, Tag } from '@poker-journal/journal/tags/tag';
import { hasDraw, hasPairOrBetter } from '../board/holding.ts';
import type { DecisionAnalysis, Deviation, TagAdvice } from '../handAnalysis.ts';

/** An error that hero made, or could have made, in one decision. */
export interface PossibleError extends Pick<DecisionAnalysis, 'situation' | 'facts'> {
  deviation: Deviation;
}

export type TagMatch = Omit<TagAdvice, 'isAvoided'>;

type ErrorTest = (error: PossibleError) => boolean;

const isPreflop: ErrorTest = ({ situation }) => situation.street === 'preflop';
const isFacingRaise: ErrorTest = ({ situation }) => situation.raiseCount > 0;
const isPreflopDefence: ErrorTest = (error) => isPreflop(error) && isFacingRaise(error);
const isBlindDefence: ErrorTest = (error) =>
  isPreflopDefence(error) && ['SB', 'BB'].includes(error.situation.position);
const isMissedValue: ErrorTest = ({ deviation }) => deviation === 'missedValue';

const ERROR_TESTS_BY_BIAS: Record<PlayingBias, ErrorTest> = {
  overCalling: (error) => error.deviation === 'looseCall' && isFacingRaise(error),
  overFolding: (error) => error.deviation === 'tightFold' && isFacingRaise(error),
  overBluffing: (error) =>
    error.deviation === 'overbluff' || (error.deviation === 'looseRaise' && isFacingRaise(error)),
  passivity: ({ deviation }) => ['missedValue', 'missedBluff', 'openLimp'].includes(deviation),
  loosePreflop: (error) =>
    isPreflop(error) && ['looseCall', 'looseRaise'].includes(error.deviation),
  tightPreflop: (error) => isPreflop(error) && error.deviation === 'tightFold',
};

/** The tags that name one kind of decision, and so bear on no other. */
export const SCOPES_BY_TAG_LABEL: Partial<Record<string, ErrorTest>> = {
  'Limping too much': (error) =>
    isPreflop(error) &&
    !isFacingRaise(error) &&
    error.situation.callAmount > 0 &&
    error.deviation !== 'looseRaise',
  'Flatting too much': (error) => isPreflopDefence(error) && error.deviation !== 'looseRaise',
  '3-betting light': isPreflopDefence,
  'Missing 3-bets': (error) => isPreflopDefence(error) && error.deviation !== 'tightFold',
  'Overdefending blinds': isBlindDefence,
  'Giving up my blinds': isBlindDefence,
  Straddling: (error) => isPreflop(error) && error.situation.hasStraddled,
  'Chasing draws': ({ facts }) => facts.kind === 'postflop' && hasDraw(facts.holding),
  'Hero calling': ({ facts }) => facts.kind === 'postflop' && !hasDraw(facts.holding),
  'Married to a hand': ({ facts }) => facts.kind === 'postflop' && hasPairOrBetter(facts.holding),
  'Overplaying hands': ({ facts }) => facts.kind === 'postflop' && hasPairOrBetter(facts.holding),
  'Paying off rivers': ({ situation }) => situation.street === 'river',
  'Slow-playing': isMissedValue,
  'Missing value': isMissedValue,
  'Afraid to bluff': ({ deviation }) => deviation === 'missedBluff',
  'C-betting too much': (error) => error.situation.initiative === 'actor' && !isFacingRaise(error),
};

/** Returns the tag that best explains error, or null if none bears on it. */
export function findRelevantTag(tags: TagSummary, error: PossibleError): TagMatch | null {
  const recentCounts = new Map(tags.recentTags.map(({ tagId, count }) => [tagId, count]));
  const [match] = [...new Set([...tags.sessionTagIds, ...recentCounts.keys()])]
    .filter((tagId) => explainsError(getTag(tagId), error))
    .map((tagId) => ({
      tagId,
      recentCount: recentCounts.get(tagId) ?? 0,
      isFromSession: tags.sessionTagIds.includes(tagId),
      deviation: error.deviation,
    }))
    .sort(compareTagMatches);
  return match ?? null;
}

/** Orders a tag from this session first, and then the most frequent. */
export function compareTagMatches(first: TagMatch, second: TagMatch): number {
  return (
    Number(second.isFromSession) - Number(first.isFromSession) ||
    second.recentCount - first.recentCount
  );
}

function explainsError(tag: Tag, error: PossibleError): boolean {
  const isInScope = SCOPES_BY_TAG_LABEL[tag.label]?.(error) ?? true;
  return isInScope && tag.biases.some((bias) => ERROR_TESTS_BY_BIAS[bias](error));
}
