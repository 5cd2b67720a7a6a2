const IRREGULAR_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    blew: 'blow',
    broke: 'break',
    felt: 'feel',
    gave: 'give',
    going: 'go',
    got: 'get',
    had: 'have',
    kept: 'keep',
    left: 'leave',
    lost: 'lose',
    made: 'make',
    paid: 'pay',
    stuck: 'stick',
    thought: 'think',
    took: 'take',
    tried: 'try',
    went: 'go',
  }),
);

/** Their stems mean something else: "a flat tire", "got a drink", "with a straddle". */
const UNSTEMMED_WORDS = /^(tired|bored|rested|wired|drinking|straddling|rushing|scared|texting)$/;

/** Returns a key that the inflections of word share: "chase", "chased" and "chasing" give "chas". */
export function getStem(word: string): string {
  if (UNSTEMMED_WORDS.test(word)) return word;
  return (IRREGULAR_FORMS.get(word) ?? word)
    .replace(/(?<=\w\w)(ing|ed|es|e|(?<![su])s)$/, '')
    .replace(/([bgmnpt])\1$/, '$1');
}
