import { joinAlternatives, splitWords } from '../text/patterns.ts';

const WORDS_BELOW_TWENTY = splitWords(`
  zero one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen
`);
const TENS_WORDS = splitWords('twenty thirty forty fifty sixty seventy eighty ninety');

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map([
  ...WORDS_BELOW_TWENTY.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
]);

/** Words that multiply the preceding number, players' slang included. */
export const SCALE_WORDS: ReadonlyMap<string, number> = new Map(
  [
    { scale: 100, words: 'hundred hundo hundos hunnid hundy bill bills benjamin benjamins' },
    { scale: 500, words: 'nickel monkey' },
    { scale: 1000, words: 'thousand thou grand k g gs gees dime dimes large' },
    { scale: 1_000_000, words: 'million mil mill m' },
  ].flatMap(({ scale, words }) => splitWords(words).map((word) => [word, scale] as const)),
);

/** Pattern source for one token of digits or one number word. */
export const NUMERAL = `${joinAlternatives('[\\d.]{0,12}\\d', ...NUMBER_WORDS.keys())}\\b`;
