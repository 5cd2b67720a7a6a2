import { compilePrefix, compileSuffix, joinAlternatives, skipWords } from './patterns.ts';
import type { Context } from './phrases.ts';

export const PERSON = joinAlternatives(
  'guys?|kid|lady|woman|(old|the|a) man|gentleman|bloke|fella|(this|some|the|a) dude',
  'villain|opponents?|players?|regs?|regulars?|fish|whale|maniac|dealer|neighbou?r',
  'friends?|(my|his|her) (buddy|mate|pal)|wife|husband|partner|girlfriend|boyfriend|roommate',
  'brother( in law)?|sister|cousin|uncle|dad|father|mom|mum|son|coworker|colleague',
  '(?<!(table (#|NUMBER)|\\bin|had|took|got) )seat (#|NUMBER)',
);
export const PRONOUN =
  'he|hes|hed|she|shes|they|theyre|who|whos|someone|somebody|everyone|everybody';
const SEAT_DESCRIPTION =
  '( (next to me|beside me|across from me|(on|to) my (left|right)|at (my|the) table|in seat \\S+|else))?';
const AUXILIARY =
  '( (was|were|is|are|had|has|got|kept|went|also|seemed|looked|must have|ended|finished|left|walked|getting|been|so|very|really|super|pretty|clearly|totally|all|on)){0,3}';

const OTHER_SUBJECT = compileSuffix(
  `(${PRONOUN})${SEAT_DESCRIPTION}${AUXILIARY}`,
  // A second verb of the same subject: "he ran hot and won 600".
  '(he|she) (ran|played|did|got|hit|crushed)( (?!(i|me)\\b)[a-z]+){1,3} and',
  // After a preposition or a verb the person is an object: "with my friend bought in for 300".
  `(?<!\\b(with|to|against|from|by|of|off|at|stacked|felted) ((my|a|an|the|this|some) )?(\\w+ )?)${PERSON}( (?!i\\b|and\\b)[a-z]+)??${SEAT_DESCRIPTION}${AUXILIARY}`,
);

const NEGATION = compileSuffix(
  `(not|never|no(?! limit)|without|zero|hardly|barely|nor|neither|avoided|resisted|instead of|(did|was|were|do|is|have|had|would|could)nt|cant|wont)(?!.* (just|only|felt|stayed|kept)\\b)${skipWords(3)}`,
  `(never|not|hardly) (really |once )?(felt|stayed|kept)${skipWords(2)}`,
  `(dont|didnt|wouldnt|cant) (think|say|feel like)${skipWords(5)}`,
);

const HYPOTHESIS = compileSuffix(
  `((should|could|would|might)(ve|a| have)?|if|wish|almost|nearly|usually|normally|typically|considered)${skipWords(3)}`,
  `(want|wanted|planned|planning|plan was|goal was|going|gonna|meant|hoping|hoped|tempted|needed|need|supposed) to${skipWords(3)}`,
  `(remind me|reminder|dont forget|need) to( \\S+){0,10}`,
  `(thought|thinking|planned|planning)( (about|of|on))?( (playing|trying|going to))?( the)?`,
);

const OTHER_TIME = joinAlternatives(
  '(last|next|previous) (week|weekend|month|year|time|session|trip|visit)',
  'tomorrow|the other (day|night)|the (day|night|week) before',
);
const PERIOD =
  '((for|on) the|this) (week|month|year|trip)|over the (last|past) (\\S+ )?(sessions|days|weeks?|months?)|lifetime|year to date|all time';
const OTHER_TIME_BEFORE = compileSuffix(
  `(?<!\\b(as|like|unlike|than|after|since|from|session|time|visit) )(${OTHER_TIME}|${PERIOD})( ,)?(?!.* (tonight|today|this time))${skipWords(6)}`,
);
const OTHER_TIME_AFTER = compilePrefix(
  `(there |here |so far |overall |from )?(${OTHER_TIME}|${PERIOD})(?! (i|ill|im)\\b)`,
);
const PREVIOUS_DAY = '(yesterday|last night|(on )?(mon|tues|wednes|thurs|fri|satur|sun)day)';
const PREVIOUS_DAY_AFTER = compilePrefix(
  `(there |here )?${PREVIOUS_DAY}( ,)? (but|and|so)( \\S+){0,2} (today|tonight)`,
);
const PREVIOUS_DAY_BEFORE = compileSuffix(`(yesterday|last night)${skipWords(4)}`);

export function hasOtherSubject({ before }: Context): boolean {
  return OTHER_SUBJECT.test(before);
}

export function isNegated({ before }: Context): boolean {
  return NEGATION.test(before);
}

export function isHypothetical({ before }: Context): boolean {
  return HYPOTHESIS.test(before);
}

export function isAboutOtherSession({ before, after }: Context): boolean {
  return (
    OTHER_TIME_BEFORE.test(before) ||
    OTHER_TIME_AFTER.test(after) ||
    // "Yesterday" is the reviewed session unless the speaker contrasts it with today.
    PREVIOUS_DAY_AFTER.test(after) ||
    (PREVIOUS_DAY_BEFORE.test(before) && /\b(today|tonight)\b/.test(after))
  );
}
