import { mergeDigitGroups } from '../numbers/digitGroups.ts';
import { compilePhrases, TOKEN_END } from '../text/patterns.ts';
import { removePhrases, replacePhrases } from '../text/phrases.ts';
import { getValues, hasMonetaryUnit, mergeTokens, type Token } from '../text/tokens.ts';

interface QuantityRule {
  patterns: RegExp[];
  placeholder: 'COUNT' | 'NUMBER';
  /** A larger number, or one with a monetary unit, is an amount whatever word follows it. */
  maxValue?: number;
  /** The value of a phrase that contains no number. */
  impliedValue?: number;
}

const PURCHASE = '(bullet|barrel|shell|buy in|rebuy|reload|add on|top up|top off)';
const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december';

const FILLERS = compilePhrases(
  '(like )?(about|around|roughly|approximately|like|maybe|probably|right at|some|say)(?= #)',
  'to the tune of',
  'only|ever|just(?! (over|under))|exactly|precisely|basically|literally|honestly|promptly|straight|immediately|quickly|somehow|ish',
  '(a )?(cool|whopping|measly|tidy|modest|mere|whole|good|solid|clean|smooth|nice|quick|lousy|full|small|little|sweet|big fat|respectable|painful|healthy|fat|handy|neat|decent|hefty|disappointing|grand total of)(?= #)',
  '(?<=\\b(for|with|of|was|won|lost|made) ),( ,)?(?= #)',
  '(?<=\\b(for|with|of|was) )\\.( \\.){0,2}(?= #)',
  '(?<=# )((in|of|worth of) chips|chips|even|flat)',
);

const QUANTITY_RULES: readonly QuantityRule[] = [
  {
    placeholder: 'COUNT',
    maxValue: 12,
    patterns: compilePhrases(
      `#(?= (more |full |extra |separate |max )?(# )?${PURCHASE}s?\\b)`,
      '# (more )?times?',
      '# x',
      '(?<=# (x|times) )#',
    ),
  },
  { placeholder: 'COUNT', impliedValue: 2, patterns: compilePhrases('twice( more)?') },
  { placeholder: 'COUNT', impliedValue: 1.5, patterns: compilePhrases('a(?= buy in and a half)') },
  {
    placeholder: 'COUNT',
    impliedValue: 1,
    patterns: compilePhrases(
      'once( more)?',
      '(?<=\\b(up|down|stuck|won|lost|dropped) )a( full)?(?= buy in)',
    ),
  },
  {
    placeholder: 'COUNT',
    impliedValue: 0.5,
    patterns: compilePhrases('half (a|of my|my)(?= buy in)'),
  },
  {
    placeholder: 'NUMBER',
    maxValue: 99,
    patterns: compilePhrases(
      `#(?= (more |big |huge |small |good |bad |decent )?(hours?|hrs?|minutes?|mins?|days?|nights|weeks?|months?|years?|sessions|hands?|orbits?|flips?|pots|outs|players|people|guys|beers?|drinks?|mistakes?|calls?|bluffs?|folds?|pairs?|handed|percent|%|racks?|stacks?|seats?|of|in a row)${TOKEN_END})`,
      `(?<=\\b(${MONTH}|seat|table|pocket) )#`,
    ),
  },
  {
    placeholder: 'NUMBER',
    patterns: compilePhrases(
      '#(?= (am|pm|oclock|in the morning)\\b)',
      '#(?= ((river|turn|flop|side|main) )?(pot(?! limit)|bet|raise|tournament|tourney|jackpot|bonus|bounty|high hand)\\b)',
      '(?<=\\b(left|quit|out|up|home|finished|ended|night)( at)? )#(?= (with|for) #)',
      // A rate.
      '#(?= (an?|per|every|/) (hour|hr|hand|orbit|session)\\b| hourly)',
      // A range or an estimate is not an exact amount.
      '# or #|# (and change|and something|something|odd)',
    ),
  },
];

const BIG_BLIND_RULES = [
  { patterns: compilePhrases('# (big blinds?|bigs|bbs?|blinds(?! (were|STAKES)))') },
];

function markQuantities(tokens: readonly Token[]): Token[] {
  return replacePhrases(tokens, QUANTITY_RULES, ({ rule, tokens: phraseTokens }) => {
    const [value = rule.impliedValue ?? 0] = getValues(phraseTokens);
    const isAmount =
      rule.maxValue !== undefined && (value > rule.maxValue || phraseTokens.some(hasMonetaryUnit));
    return isAmount ? phraseTokens : [{ ...mergeTokens(phraseTokens, rule.placeholder), value }];
  });
}

function convertBigBlinds(tokens: readonly Token[], bigBlind: number | null): Token[] {
  return replacePhrases(tokens, BIG_BLIND_RULES, (phrase) => {
    if (bigBlind === null) return [mergeTokens(phrase.tokens, 'NUMBER')];
    const [bigBlindCount = 0] = getValues(phrase.tokens);
    return [{ ...mergeTokens(phrase.tokens, '#'), value: bigBlindCount * bigBlind }];
  });
}

/**
 * Leaves "#" only on numbers that can be amounts of money. A number of purchases becomes COUNT, and
 * any other number, such as a duration or a pot size, becomes NUMBER.
 */
export function classifyQuantities(tokens: readonly Token[], bigBlind: number | null): Token[] {
  const contentTokens = removePhrases(mergeDigitGroups(tokens), FILLERS);
  return markQuantities(convertBigBlinds(contentTokens, bigBlind));
}
