import { isCorrection } from '../text/corrections.ts';
import {
  compilePhrases,
  compilePrefix,
  compileSuffix,
  skipWords,
  TOKEN_END,
} from '../text/patterns.ts';
import {
  findPhrases,
  getContext,
  removeOverlaps,
  replaceRanges,
  type Context,
  type Phrase,
} from '../text/phrases.ts';
import { hasOtherSubject, isAboutOtherSession, isHypothetical } from '../text/relevance.ts';
import { getValues, mergeTokens, type Finding, type Token } from '../text/tokens.ts';
import { isCommonStakes, isPossibleStakes, splitMergedBlinds, type Blinds } from './blinds.ts';

interface NotationRule {
  patterns: RegExp[];
  /** Evidence from the notation alone, before context. */
  score: number;
}

interface Candidate extends Phrase<NotationRule> {
  blinds: Blinds;
  context: Context;
  score: number;
}

const MIN_SCORE = 3;
const LINK = '( (was|is|of|at|,))?';

const NOTATION_RULES: readonly NotationRule[] = [
  {
    score: 6,
    patterns: compilePhrases(
      `(small( blind)?|sb)${LINK} #( ,)?( and)?( the)? (big( blind)?|bb)${LINK} #`,
      `(big( blind)?|bb)${LINK} #( ,)?( and)?( the)? (small( blind)?|sb)${LINK} #`,
      '# (small( blind)?|sb)( ,)?( and)?( a)? # (big( blind)?|bb)',
    ),
  },
  // A third number is a straddle.
  { score: 2, patterns: compilePhrases('# / #( / #){0,2}') },
  { score: 1, patterns: compilePhrases('# #') },
  { score: 1, patterns: compilePhrases('(?<=# )# #') },
  { score: -1, patterns: compilePhrases('# (:|and|to|by|oh) #') },
  { score: -1, patterns: compilePhrases('# , #') },
  { score: -1, patterns: compilePhrases('#') },
];

const GAME = 'no limit|nl|nlh|nlhe|plo|pot limit|limit|hold ?em|holdem|texas|omaha';

const EXPLICIT_CUE_BEFORE = compileSuffix(
  '(blinds?|stakes?|limits)( (there|tonight|today|were|was|are|is|of|at|only|just|like|,)){0,3}',
);
const EXPLICIT_CUE_AFTER = compilePrefix(GAME, '(blinds?|stakes)(?! (were|was|are|#))');
const PLAY_CUE_BEFORE = compileSuffix(
  '(play|played|playing|grinding|grinded|ground)( (some|the|a|in the|a little))?',
  `(${GAME}|game|table)( (was|is|,))?`,
  '(hours?|session|night|day|bit) of',
  'they (only )?(have|run|spread)|they only had',
);
const PLAY_CUE_AFTER = compilePrefix(
  '(cash )?(games?|tables?|session)',
  'running|going',
  'cash(?! out)',
  'with (a|the) (\\S+ )?straddle',
);
const CLAUSE_START = /(^|,|\b(the|it was|this was|so))$/;
const SUMMARY_AFTER = compilePrefix(
  '(over |down )?at(?! (#|night))',
  '(, )?(i )?(bought in|in for|sat|buy in( was| of| for)? #)',
);

const AMOUNT_BEFORE = compileSuffix(
  '(in|out|rebought|reloaded|again|up|on|off) for|(?<!(stuck|went|stayed) )with|up|down|stuck|won|lost|made|plus|minus|another|added',
  '(cashed|cash) out|cashed|(buy|bought) in( (was|of))?|(profit|loss|pot)( (was|of))?',
  '(bet|bets|raised?|raises|shoved?|opened|called)( (to|for))?',
);
const AMOUNT_AFTER = compilePrefix('(out|profit|loss|up|down|ahead)(?= ,|$)');
const CARDS_BEFORE = compileSuffix(
  'had|has|have|held|holding|dealt|showed|shows|folded|flopped|pocket|ace|king|queen|jack',
  '(flop|board)( (was|is|came|comes|of|,)){0,2}',
);
const TIME_BEFORE = compileSuffix(
  'until|till|since|by|around|about|(left|arrived|quit|home|there|in) at',
);
const OTHER_MEANING_AFTER = compilePrefix(
  `suited|off ?suit|off(?! (#|an?|of|my)${TOKEN_END})|of (hearts|spades|clubs|diamonds)|rainbow|ace|king|queen|jack`,
  'am|pm|oclock|in the (morning|afternoon|evening)',
  'hours?|minutes?|hands?|times|people|players|beers|drinks|orbits|bullets|rebuys|buy ins|big blinds',
);

const NOT_PLAYED_BEFORE = compileSuffix(
  `(list|waiting|waited|wait|(?<!(got|took|found|grabbed) a )seats?) (for|on|at)${skipWords(2)}`,
  '(no|not|wasnt|instead of|rather than|than|wanted|up from|down from|never played)( (the|my))?( (usual|normal|regular))?',
);
const NOT_PLAYED_AFTER = compilePrefix(
  '((game|table|tables) )?((wait )?list|(was|were) (all )?full|(wasnt|werent|not) (running|going)|had a( long| huge)? (list|wait))',
  'while (i )?(waited|waiting|was waiting)',
);
const SELECTED_BEFORE = compileSuffix(
  `(moved|switched|jumped|ended up|shot|settled|tonight|today)${skipWords(4)}`,
);

function readBlinds(tokens: readonly Token[]): Blinds | null {
  const [first = 0, bigBlind] = getValues(tokens);
  if (bigBlind === undefined) return splitMergedBlinds(first);
  if (/^(big|bb)$/.test(tokens[0]?.text ?? '')) return { smallBlind: bigBlind, bigBlind: first };
  // "Twenty-five fifty cent" and "quarter fifty" state the unit of one blind only.
  if (bigBlind < 1 && first >= 5) return { smallBlind: first / 100, bigBlind };
  if (first < 1 && bigBlind >= 10) return { smallBlind: first, bigBlind: bigBlind / 100 };
  return { smallBlind: first, bigBlind };
}

function scoreContext({ before, after }: Context, rule: NotationRule): number {
  if (EXPLICIT_CUE_BEFORE.test(before) && !/\b(big|small) blinds?( \S+)?$/.test(before)) return 4;
  if (OTHER_MEANING_AFTER.test(after)) return -3;
  // A slash is never part of an amount or a time.
  const isAmbiguous = rule.score < 2;
  const isAmount = AMOUNT_BEFORE.test(before) || AMOUNT_AFTER.test(after);
  if (isAmbiguous && (isAmount || TIME_BEFORE.test(before))) return -3;
  if (EXPLICIT_CUE_AFTER.test(after)) return 4;
  if (PLAY_CUE_BEFORE.test(before) || PLAY_CUE_AFTER.test(after)) return 2;
  if (CARDS_BEFORE.test(before)) return -3;
  return CLAUSE_START.test(before) && SUMMARY_AFTER.test(after) ? 2 : 0;
}

function findCandidates(tokens: readonly Token[]): Candidate[] {
  // Rules run separately so that a rejected reading hides no overlapping valid one.
  const phrases = NOTATION_RULES.flatMap((rule) => findPhrases(tokens, [rule]));
  const candidates = phrases.flatMap((phrase) => {
    const blinds = readBlinds(phrase.tokens);
    if (blinds === null || !isPossibleStakes(blinds)) return [];
    const context = getContext(tokens, phrase);
    const score =
      phrase.rule.score + (isCommonStakes(blinds) ? 2 : -1) + scoreContext(context, phrase.rule);
    return score >= MIN_SCORE ? [{ ...phrase, blinds, context, score }] : [];
  });
  // One number is merged stakes only if the transcript names no stakes in full.
  const pairs = candidates.filter((candidate) => candidate.tokens.length > 1);
  return removeOverlaps(pairs.length > 0 ? pairs : candidates);
}

function wasPlayed({ context }: Candidate): boolean {
  return !(
    NOT_PLAYED_BEFORE.test(context.before) ||
    NOT_PLAYED_AFTER.test(context.after) ||
    isHypothetical(context) ||
    isAboutOtherSession(context) ||
    hasOtherSubject({
      ...context,
      before: context.before.replace(/ (plays|played|playing)( the)?$/, ''),
    })
  );
}

function getRank({ score, context }: Candidate): number {
  if (isCorrection(context)) return score + 10;
  return SELECTED_BEFORE.test(context.before) ? score + 3 : score;
}

export interface StakesResult {
  stakes: Finding<Blinds> | null;
  /** The input, with every mention of stakes replaced by a STAKES token. */
  remainingTokens: Token[];
}

export function extractStakes(tokens: readonly Token[]): StakesResult {
  const candidates = findCandidates(tokens);
  const [best] = candidates
    .filter(wasPlayed)
    .sort((first, second) => getRank(second) - getRank(first));
  return {
    stakes: best ? { value: best.blinds, sources: [best.tokens] } : null,
    remainingTokens: replaceRanges(tokens, candidates, (candidate) => [
      mergeTokens(candidate.tokens, 'STAKES'),
    ]),
  };
}
