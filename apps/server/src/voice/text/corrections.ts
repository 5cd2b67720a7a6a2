import { isCommonStakes } from '../stakes/blinds.ts';
import { compilePhrases, compileSuffix, joinAlternatives, TOKEN_END } from './patterns.ts';
import {
  findPhrases,
  getContext,
  replacePhrases,
  replaceRanges,
  type Context,
  type Phrase,
} from './phrases.ts';
import { getValues, mergeTokens, type Token } from './tokens.ts';

const NUMBER_SEQUENCE = '#( ([/:] |oh )?#){0,2}';
const PAUSE = '( [,.]){0,3}';

const CUE = joinAlternatives(
  'i meant?( to say)?',
  '(scratch|strike|make) that',
  'make it',
  '(or )?rather(?! than)',
  'correction|sorry|my bad|oops|excuse me|hang on|hold on|tell a lie|i lied?',
  'thats (wrong|not right)',
  '(?<=# , )well(?= , #)',
  '(?<!\\b(to|a|the|long|hour|minute|cant|couldnt) )wait(?! (list|for))',
  '(?<!\\b(i|was|and|but) )actually',
  `(no|nope|nah)(?= ([,.#]|no|wait|sorry|actually|it|its|i|make|hang|thats|up|down)${TOKEN_END})`,
);

const CUE_RULES = [
  {
    patterns: compilePhrases(
      `([,.] ){0,3}((oh|or|well) (, )?)?${CUE}(${PAUSE} ${CUE}){0,3}${PAUSE}( (it|that) was| its| they were)?( actually| more like)?`,
    ),
  },
];
const REJECTED_NUMBER_RULES = [
  {
    patterns: compilePhrases(
      `(?<=# )(, )?not ${NUMBER_SEQUENCE}`,
      `not ${NUMBER_SEQUENCE}( ,)?( but| it was)?`,
    ),
  },
];
const NUMBER_RULES = [{ patterns: compilePhrases(`(CORRECTION )?${NUMBER_SEQUENCE}`) }];

const RECENT_CORRECTION = compileSuffix('CORRECTION( [^ #]+){0,4}');
const MAX_CORRECTION_DISTANCE = 8;

function isStakesLike(phrase: Phrase): boolean {
  const [smallBlind = 0, bigBlind = 0] = getValues(phrase.tokens);
  return isCommonStakes({ smallBlind, bigBlind });
}

function canCorrect(tokens: readonly Token[], correction: Phrase, target: Phrase): boolean {
  const distance = correction.startIndex - target.endIndex;
  const isSameType = isStakesLike(correction) === isStakesLike(target);
  if (/^(hours?|minutes|bullets|rebuys?|times)\b/.test(getContext(tokens, correction).after)) {
    return tokens[correction.endIndex]?.text === tokens[target.endIndex]?.text;
  }
  return distance === 0
    ? isSameType || !isStakesLike(target)
    : isSameType && distance <= MAX_CORRECTION_DISTANCE;
}

/** Moves each number that directly follows CORRECTION to the position of the number before it. */
function replaceCorrectedNumbers(tokens: readonly Token[]): Token[] {
  const numbers = findPhrases(tokens, NUMBER_RULES);
  const replacements = new Map<Phrase, Token[]>();
  // Reverse order lets the last of several consecutive corrections reach the original number.
  for (const [index, number] of [...numbers.entries()].reverse()) {
    const target = numbers[index - 1];
    if (number.tokens[0]?.text === 'CORRECTION' && target && canCorrect(tokens, number, target)) {
      replacements.set(target, replacements.get(number) ?? number.tokens.slice(1));
      replacements.set(number, []);
    }
  }
  return replaceRanges(tokens, numbers, (number) => replacements.get(number) ?? number.tokens);
}

/**
 * Applies self-corrections that consist of a number: "in for 300, no wait, 400". Where the speaker
 * repeats a whole phrase, a CORRECTION token remains for the step that reads that phrase.
 */
export function applyCorrections(tokens: readonly Token[]): Token[] {
  const markedTokens = replacePhrases(tokens, CUE_RULES, (cue) => [
    mergeTokens(cue.tokens, 'CORRECTION'),
  ]);
  return replaceCorrectedNumbers(replacePhrases(markedTokens, REJECTED_NUMBER_RULES, () => []));
}

export function isCorrection({ before }: Context): boolean {
  return RECENT_CORRECTION.test(before);
}
