import type { Currency } from '@poker-journal/journal/currency';
import { compilePhrases, TOKEN_END } from '../text/patterns.ts';
import { replacePhrases } from '../text/phrases.ts';
import { getValues, mergeTokens, type Token } from '../text/tokens.ts';

interface UnitRule {
  patterns: RegExp[];
  currency: Currency | null;
  /** Units per major unit. Defaults to 1. */
  divisor?: number;
}

/** After these, "won" is the verb and not the Korean currency. */
const VERB_OBJECT = '(#|\\$|about|around|like|roughly|just|an?|the|it|that|some|big|back|another)';

const UNIT_RULES: readonly UnitRule[] = [
  { currency: 'EUR', patterns: compilePhrases('€ #', '# (euros?|eur)', '# €(?! #)') },
  { currency: 'JPY', patterns: compilePhrases('¥ #', '# (japanese )?(yen|jpy)') },
  {
    currency: 'KRW',
    patterns: compilePhrases('₩ #', '# (korean won|krw)', `# won(?! ${VERB_OBJECT}${TOKEN_END})`),
  },
  { currency: 'PHP', patterns: compilePhrases('(₱|php) #', '# (philippine )?(pesos?|php)') },
  { currency: 'MYR', patterns: compilePhrases('(rm|myr) #', '# (malaysian )?(ringgits?|myr|rm)') },
  { currency: 'MOP', patterns: compilePhrases('mop (\\$ )?#', '# (macau )?(patacas?|mop)') },
  {
    currency: 'TWD',
    patterns: compilePhrases(
      '(nt|ntd|twd) (\\$ )?#',
      '(\\$ )?# (nt|ntd|twd|(new )?taiwan(ese)?)( dollars?)?',
    ),
  },
  {
    currency: 'HKD',
    patterns: compilePhrases('(hk|hkd) (\\$ )?#', '(\\$ )?# (hk|hkd|hong kong)( dollars?)?'),
  },
  { currency: 'USD', patterns: compilePhrases('(us \\$|usd) #', '(\\$ )?# (usd|us dollars?)') },
  {
    currency: null,
    patterns: compilePhrases(
      '[$£] #( (dollars?|bucks))?',
      '# (dollars?|bucks?|pounds?|quid)',
      '# \\$(?! #)',
      'a (dollar|buck|euro|pound)',
      '(?<=cents? (/ )?)(dollar|euro)',
      '(dollar|pound|euro)(?= # (dollar|pound|euro))',
    ),
  },
  {
    currency: null,
    divisor: 100,
    patterns: compilePhrases('# (euro )?(cents?|¢|pence|p|c(?! bet))'),
  },
  { currency: null, divisor: 4, patterns: compilePhrases('(a )?quarter(?= (/ |and )?(#|half))') },
  { currency: null, divisor: 2, patterns: compilePhrases('(?<=quarter )half') },
];

/** Merges each currency symbol or name into its number, whose value is then in major units. */
export function mergeMonetaryUnits(tokens: readonly Token[]): Token[] {
  return replacePhrases(tokens, UNIT_RULES, ({ rule, tokens: phraseTokens }) => {
    const [unitCount = 1] = getValues(phraseTokens);
    const value = unitCount / (rule.divisor ?? 1);
    return [{ ...mergeTokens(phraseTokens, '#'), value, currency: rule.currency }];
  });
}

/** Returns the currency that tokens name, or null if they name none or several. */
export function findCurrency(tokens: readonly Token[]): Currency | null {
  const [currency = null, ...otherCurrencies] = new Set(
    tokens.flatMap((token) => token.currency ?? []),
  );
  return otherCurrencies.length === 0 ? currency : null;
}
