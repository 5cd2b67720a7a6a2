import { compilePrefix, compileSuffix, skipWords } from '../text/patterns.ts';
import { joinTokens } from '../text/tokens.ts';
import { HAND_WORD, SESSION_END } from './ruleFragments.ts';
import type { Statement } from './statement.ts';

/** What a win or loss covers: the whole session, one hand or moment of it, or either. */
export type ResultScope = 'session' | 'partial' | 'unspecified';

const SESSION_NOUN =
  /\b(profit|profited|net|netted|result|loss|booked|winner|loser|damage|broke|wash)\b/;

const SESSION_BEFORE = compileSuffix(
  '(and|but) (tonight|today)( at( the)? VENUE)?( i| im)?',
  '(cashed out|left with|out for)( for)? #( ,)? (and|so) i was',
  `(finish|finished|finishing|end|ended|ending|wound|left|quit|walked|(came|come) (out|away|home)|went home|cashed out|racked up|closed|booked|called it)${skipWords(3)}`,
  `(overall|total|all told|all in all|altogether|net|${SESSION_END}|final|finally|bottom line|so thats|which is|puts me|leaves me)( ,)?${skipWords(3)}`,
);
const SESSION_AFTER = compilePrefix(
  '(for|on) the (night|day|session|evening|afternoon)',
  'overall|(in )?total|all told|altogether|net|tonight|today',
  SESSION_END,
);

const MOMENT =
  '(at (#|some) (point|stage)|at (my|the) (peak|worst|best|low|lowest|high|start|break)|early( on)?|earlier|at first|right away|off the bat|(in |within |after |on )?the first (\\S+ )?(hand|hours?|orbit|minutes|half))';

const PARTIAL_BEFORE = compileSuffix(
  `${MOMENT}( ,)?${skipWords(3)}`,
  'been|being|get|got|go|went|started( (off|out))?|as much as|from',
  `${HAND_WORD}( and| i| where i| that| which){1,2}`,
);
const PARTIAL_AFTER = compilePrefix(
  MOMENT,
  `(with|on|in|to|against|after|when|holding|calling|chasing|running|off)${skipWords(3)} (${HAND_WORD}|ace|king|queen|pair|pocket|draw|gutshot|guy|him|her|tens|nines|eights)`,
  'bluffing|back|(at|by|around) (midnight|dinner)|for a (while|bit)|(after|within) (an|the first) hour',
);
const PART_OF_AMOUNT_AFTER = compilePrefix('of (it|that)');
const BUY_IN_BEFORE = compileSuffix('(in|for|with) #( (?!(up|won|doubled|tripled)\\b)[^ #]+){1,5}');
const PAST_STATE_BEFORE = compileSuffix('(was|were)( (already|still|even|nearly|almost))?');
const CONTINUATION = /\b(but|then|before|until|and)\b/;

export function getResultScope({ tokens, context: { before, after } }: Statement): ResultScope {
  if (SESSION_AFTER.test(after)) return 'session';
  // "Ended up losing 900 on the river" is about one hand.
  if (/^(losing|winning)/.test(joinTokens(tokens)) && PARTIAL_AFTER.test(after)) return 'partial';
  if (SESSION_BEFORE.test(before)) return 'session';
  if (SESSION_NOUN.test(joinTokens(tokens)) || SESSION_BEFORE.test(joinTokens(tokens)))
    return 'session';
  if (PART_OF_AMOUNT_AFTER.test(after) && !BUY_IN_BEFORE.test(before)) return 'partial';
  const isSuperseded = PAST_STATE_BEFORE.test(before) && CONTINUATION.test(after);
  return isSuperseded || PARTIAL_BEFORE.test(before) || PARTIAL_AFTER.test(after)
    ? 'partial'
    : 'unspecified';
}
