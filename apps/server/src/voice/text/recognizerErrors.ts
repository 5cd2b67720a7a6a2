import { NUMERAL } from '../numbers/numberWords.ts';
import { compilePhrases, TOKEN_END } from './patterns.ts';
import { removePhrases, replacePhrases } from './phrases.ts';
import { mergeTokens, type Token } from './tokens.ts';

const AMOUNT_START = `(\\$ |a (?=hundred|thousand|grand)|${NUMERAL})`;
const STAKES_CUE = '(play|played|playing|blinds|stakes|were|the|of|some)';

const HESITATIONS = compilePhrases(
  '(, )?(u+[hm]+|erm?|ah+|hm+|you know)( ,)?',
  ', (like|what|i think|i guess|i dunno|(lets|let me) (see|think|check)) ,',
);

/** Repeated numerals can be stakes, and "no no" is a correction cue. */
const REPEATED_WORDS = compilePhrases(
  `(?!${NUMERAL}|no )(?<word>[a-z]{1,12})( ,)?(?= \\k<word>${TOKEN_END})`,
);

const REPAIR_RULES = [
  {
    replacement: 'buy in',
    patterns: compilePhrases(
      '(by|bye|bi|buy) inn?',
      'buyin',
      `bi(?= ${AMOUNT_START})`,
      `(buying|bind|(buy|by) (and|an|on)|bayan|byron)(?= (was|is|of) ${AMOUNT_START})`,
      `buying(?= ${AMOUNT_START})`,
      `(?<=(\\d|dollar|hundred|k) )buying(?! in)`,
    ),
  },
  {
    replacement: 'buy ins',
    patterns: compilePhrases('(by|bye|bi|buy) inn?s', 'buyins', 'buyings'),
  },
  {
    replacement: 'bought in',
    patterns: compilePhrases(
      '(bot|brought|boat|bout|bought) inn?',
      'boughten',
      `(button|bottom|bought (and|it|an|him|them))(?= for ${AMOUNT_START})`,
    ),
  },
  {
    replacement: 'cashed out',
    patterns: compilePhrases(
      '(cached?|cast|catched|catch|crashed|cashing|cashd|cashes|cashier) out',
      'cash doubt',
    ),
  },
  { replacement: 'cash out', patterns: compilePhrases('cashout', `co(?= ${AMOUNT_START})`) },
  { replacement: 'rebuy', patterns: compilePhrases('(re|ree) (buy|by|bye)', 'reby') },
  { replacement: 'rebuys', patterns: compilePhrases('(re|ree) (buys|bys|byes)') },
  {
    replacement: 'rebought',
    patterns: compilePhrases('re (bought|bot|upped|loaded|entered)', 'rebot'),
  },
  { replacement: '1 / 2', patterns: compilePhrases('½') },
  { replacement: '1 / 3', patterns: compilePhrases('⅓') },
  { replacement: '2 / 5', patterns: compilePhrases('⅖') },
  { replacement: 'it', patterns: compilePhrases('(?<=(?<!(not|never|nt) )lost )at(?= all)') },
  { replacement: 'profit', patterns: compilePhrases('prophet') },
  { replacement: 'stakes', patterns: compilePhrases('steaks') },
  { replacement: 'blinds', patterns: compilePhrases('(blends|lines|blinders)(?= (were|are))') },
  { replacement: 'break even', patterns: compilePhrases('brake even', 'breakeven') },
  {
    replacement: 'hole',
    patterns: compilePhrases('(?<=in the )whole(?! (night|session|time|day))'),
  },
  {
    // "In four hundred" and "out four fifty" are amounts, so the next numeral must start one.
    replacement: 'for',
    patterns: compilePhrases(
      `(?<=\\b(in|out|rebought|reloaded|again) )(four|fore|4)(?= (?!\\w+ty\\b)${AMOUNT_START})`,
    ),
  },
  {
    replacement: 'won',
    patterns: compilePhrases(
      `(?<=\\b(i|we) )(one|1)(?= (about )?${AMOUNT_START})`,
      '(?<=\\band )1(?= \\$ \\d{2,9}( [,.]|$))',
      `(?<!\\b(for|with|of|the) )one(?= (\\$ )?\\d{2,9}\\b(?! (dollar )?(rebuy|add|top|bullet|buy|reload)\\b))`,
    ),
  },
  {
    replacement: 'one',
    patterns: compilePhrases(
      `(?<=\\b${STAKES_CUE} )won(?= (two|too?|three|2|3)\\b)`,
      '(?<=\\b(down|stuck|for|with|lost) )won(?= (\\w+ty|hundred|thousand)\\b)',
      '^won(?= (two|too?|three) (at|no limit|nl)\\b)',
    ),
  },
  {
    replacement: 'two',
    patterns: compilePhrases(
      `(?<=(^|[,.] |\\b${STAKES_CUE} ))too?(?= (/ )?(five|three|four|5|3)\\b(?! hundred))`,
      `(?<!${NUMERAL} )too?(?= (five|5) (no limit|nl|plo|game|blinds))`,
      `(?<=\\b${STAKES_CUE} (one|won|1) )too?(?! ${NUMERAL})`,
      '(?<=(\\bone|\\b1|^won) )too?(?= (at|no limit|nl|plo|game|blinds)\\b)',
      `(?<!${NUMERAL} )too?(?= (hundred|thousand|grand|bills|bullets|rebuys|dimes)\\b)`,
      '(?<=\\b(for|with|won|lost|made|stuck|out|of|was) )too?(?= (twen|thir|for|fif|six|seven|eigh|nine)ty\\b)',
    ),
  },
  { replacement: 'five', patterns: compilePhrases('(?<=\\bplay(ed|ing) two )fives') },
  {
    replacement: 'three',
    patterns: compilePhrases(
      '(tree|free)(?= (hundred|thousand))',
      `(?<=\\b${STAKES_CUE} (one|1) )(tree|free)`,
    ),
  },
  {
    replacement: 'four',
    patterns: compilePhrases(
      '(?<=\\b(for|up|down|won|lost|with) )for(?= (hundred|thousand|grand|bills))',
    ),
  },
  {
    replacement: 'eight',
    patterns: compilePhrases('ate(?= (hundred|thousand|grand|bills|fifty))'),
  },
  { replacement: 'one', patterns: compilePhrases('a buck(?= (\\w+ty|ten|fifteen)\\b)') },
  {
    replacement: '/',
    patterns: compilePhrases('slash', `(dash|over)(?<=${NUMERAL} \\w+)(?= ${NUMERAL} (at|no|nl))`),
  },
];

/** Removes hesitations and restores the words that recognizers replace with homophones. */
export function repairRecognizerErrors(tokens: readonly Token[]): Token[] {
  const filteredTokens = removePhrases(removePhrases(tokens, HESITATIONS), REPEATED_WORDS);
  return replacePhrases(filteredTokens, REPAIR_RULES, (phrase) =>
    phrase.rule.replacement.split(' ').map((word) => mergeTokens(phrase.tokens, word)),
  );
}
