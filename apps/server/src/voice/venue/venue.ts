import { MAX_VENUE_NAME_LENGTH } from '@poker-journal/journal/limits';
import { compilePrefix, compileSuffix } from '../text/patterns.ts';
import { getContext, replaceRanges, type Context, type TokenRange } from '../text/phrases.ts';
import { isAboutOtherSession, isHypothetical } from '../text/relevance.ts';
import { joinTokens, mergeTokens, type Finding, type Token } from '../text/tokens.ts';
import { findNames, isProperNoun } from './names.ts';
import { GENERIC_WORDS, LEADING_WORDS, DESCRIPTIVE_WORDS, VENUE_NOUNS } from './venueWords.ts';

interface Candidate extends TokenRange {
  tokens: Token[];
  context: Context;
  score: number;
}

const MIN_SCORE = 3;

/** The first match applies. Patterns see the preceding text without its final "the". */
const INTRODUCTIONS = [
  {
    score: -4,
    pattern: compileSuffix(
      '(mad|angry|annoyed|look|looked|looking|stared|staring|yelled|snapped|(?<!the )good|bad|better)( down)? at',
      '(dinner|lunch|breakfast|ate|drinks|parked|staying|work|worked) at',
      'not( at)?|instead of|rather than|skipped|against|with|near|local|usual',
      '(?<!(at|in|played|was|to) )an?',
    ),
  },
  {
    score: 4,
    pattern: compileSuffix(
      '(venue|location|place|room|casino|club)( (tonight|today|name))?( (was|is|,))',
      'venue|location|(place|room|club|casino|spot|its|pub|bar|game) (called|named)',
      '(play|played|playing|session|game|STAKES)( (tonight|today|over|down|out|up|was))? at',
    ),
  },
  { score: 3, pattern: compileSuffix('at') },
  {
    score: 3,
    pattern: compileSuffix(
      '(went|go|drove|drive|headed|head|came|trip|visit|got|get|popped|walked|flew|made it)( (over|down|out|up|back|(#|an) (miles|minutes|hours?)))? (to|into)',
      '(back|home) from|back to|(stopped|swung|dropped) (by|into)|hit up|visited|leaving|just left|got out of|outside( of)?',
    ),
  },
  {
    score: 1,
    pattern: compileSuffix(
      'play|played|hit|tried|left|from|(this|it|that) (is|was)|STAKES( (nl|nlh|nlhe|plo|no limit|holdem))?( ,| in)?',
    ),
  },
  {
    score: -1,
    pattern: compileSuffix(
      '(?<!(was|were|am|im|play|played|playing|today|tonight) )in|(?<!(over|down|out|up|back|off) )to',
    ),
  },
];

const SESSION_DETAIL_AFTER = compilePrefix(
  '((tonight|today|yesterday|last night|again) )?(, )?(STAKES(?! (session|game|table))|blinds|stakes|bought in|buy in|in for|# (buy )?in|(up|down|won|lost|plus|minus|sat with|cashed out) #)',
  'tonight|today|last night|again|session',
);
const UNAVAILABLE_AFTER = compilePrefix(
  '(, )?(but (it|they) )?((was|were) (closed|full)|had no)',
  '(, )?but (it|they) (was|were) (dead|empty)',
  'was (dead|empty)( tonight| today)?( ,)? so',
);
const CLAUSE_BOUNDARY_BEFORE =
  /(^|,|CORRECTION|STAKES( (nl|nlh|nlhe|plo|no limit|holdem))?|\b(okay|so|right|tonight|today|night|\w+day))$/;
const CLAUSE_BOUNDARY_AFTER = /^($|,|STAKES)/;
const CORRECTION_BEFORE = compileSuffix('CORRECTION( (i|was|played|at)){0,3}');

function isGeneric(name: readonly Token[]): boolean {
  const otherWords = name.filter(({ text }) => !VENUE_NOUNS.has(text));
  if (otherWords.length < name.length)
    return otherWords.every(({ text }) => DESCRIPTIVE_WORDS.has(text));
  return (
    name.every(({ text }) => text === '#' || GENERIC_WORDS.has(text) || LEADING_WORDS.has(text)) &&
    !/^# \w+s$/.test(joinTokens(name))
  );
}

function scoreName(name: readonly Token[], hasProperNoun: boolean): number {
  if (isGeneric(name) && !hasProperNoun) return -Infinity;
  const hasVenueNoun =
    name.some(({ text }) => VENUE_NOUNS.has(text)) || joinTokens(name).endsWith('home game');
  const capitalizationScore = name.length > 1 ? 3 : 2;
  return (hasVenueNoun ? 3 : 0) + (hasProperNoun ? capitalizationScore : 0);
}

function scoreContext({ before, after }: Context): number {
  const introductionScore = INTRODUCTIONS.find(({ pattern }) => pattern.test(before))?.score ?? 0;
  const startsClause = CLAUSE_BOUNDARY_BEFORE.test(before);
  const detailScore = startsClause && SESSION_DETAIL_AFTER.test(after) ? 2 : 0;
  return (
    introductionScore + detailScore + (startsClause && CLAUSE_BOUNDARY_AFTER.test(after) ? 1 : 0)
  );
}

function createCandidate(tokens: readonly Token[], range: TokenRange): Candidate {
  const name = tokens.slice(range.startIndex, range.endIndex);
  const { before, after } = getContext(tokens, range);
  const context = { before: before.replace(/ ?\bthe$/, ''), after };
  const hasProperNoun = name.some((_, offset) => isProperNoun(tokens, range.startIndex + offset));
  // A person's name takes no article.
  const articleScore = hasProperNoun && context.before !== before ? 1 : 0;
  const score = scoreName(name, hasProperNoun) + articleScore + scoreContext(context);
  return { ...range, tokens: name, context, score };
}

function wasVisited({ context }: Candidate): boolean {
  return !(
    isHypothetical(context) ||
    isAboutOtherSession(context) ||
    UNAVAILABLE_AFTER.test(context.after)
  );
}

function selectCandidate(candidates: readonly Candidate[]): Candidate | undefined {
  const correction = candidates.findLast(({ context }) => CORRECTION_BEFORE.test(context.before));
  return correction ?? candidates.toSorted((first, second) => second.score - first.score)[0];
}

export interface VenueResult {
  /** The name as transcript spells it, without a leading "the". */
  venue: Finding<string> | null;
  /** The input, with the name replaced by a VENUE token. */
  remainingTokens: readonly Token[];
}

export function extractVenue(tokens: readonly Token[], transcript: string): VenueResult {
  const candidates = findNames(tokens)
    .map((range) => createCandidate(tokens, range))
    .filter((candidate) => candidate.score >= MIN_SCORE && wasVisited(candidate));
  const best = selectCandidate(candidates);
  if (best === undefined) return { venue: null, remainingTokens: tokens };

  const venueToken = mergeTokens(best.tokens, 'VENUE');
  const name = transcript.slice(venueToken.start, venueToken.end);
  const isValidName = name.length > 0 && name.length <= MAX_VENUE_NAME_LENGTH;
  return {
    venue: isValidName ? { value: name, sources: [best.tokens] } : null,
    remainingTokens: replaceRanges(tokens, [best], () => [venueToken]),
  };
}
