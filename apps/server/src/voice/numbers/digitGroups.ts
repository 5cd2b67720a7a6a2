import { compilePhrases } from '../text/patterns.ts';
import { replacePhrases } from '../text/phrases.ts';
import { getValues, hasMonetaryUnit, joinTokens, mergeTokens, type Token } from '../text/tokens.ts';

const DIGIT_GROUP_RULES = [{ patterns: compilePhrases('# ((:|oh|o) )?#', '# and #(?! #)') }];

function combineGroups(tokens: readonly Token[]): number | null {
  const [first = 0, second = 0] = getValues(tokens);
  const text = joinTokens(tokens);
  if (!Number.isInteger(first)) return null;
  // A recognizer may write "one thousand" as "one 1000".
  if (text === '# #' && first === 1 && (second === 100 || second === 1000)) return second;
  // "One twenty K".
  if (text === '# #' && first < 10 && /^\d\d000$/.test(String(second)))
    return first * 100_000 + second;
  if (second >= 100) return null;
  if (second > 0 && second < 1) return first + second;
  // "Twenty-six five" is 26.5, whose scale resolveMagnitudes restores.
  if (text === '# #' && first > 10 && first < 100 && second === 5) return first + 0.5;
  if (text === '# and #' || (text === '# #' && second > 0 && second < 10)) return null;

  const [hasFirstUnit, hasSecondUnit] = tokens.map(hasMonetaryUnit);
  if (hasFirstUnit && hasSecondUnit) return null;
  if (first < 100) return first * 100 + second;
  // "A hundred and sixty-two fifty" ends in cents.
  return first % 100 !== 0 && second % 25 === 0 ? first + second / 100 : null;
}

/**
 * Merges an amount spoken as two groups into one number: "two fifty", "three oh five", "forty
 * dollars and fifty cents", and "12:40", which a recognizer writes for "twelve forty".
 */
export function mergeDigitGroups(tokens: readonly Token[]): Token[] {
  return replacePhrases(tokens, DIGIT_GROUP_RULES, (phrase) => {
    const value = combineGroups(phrase.tokens);
    return value === null
      ? phrase.tokens
      : [{ ...mergeTokens(phrase.tokens, '#'), value, isDigitGroup: true }];
  });
}
