/**
 * Patterns are regular expressions over token texts joined by single spaces, so "cashed out #"
 * matches "Cashed out $1,240". They use bounded repetition only, which keeps matching linear.
 * Token.text describes the placeholders, such as "#" and STAKES.
 */

const TOKEN_START = '(?<![^ ])';

/** Pattern source. Unlike a word boundary, it also matches after "#" and punctuation. */
export const TOKEN_END = '(?![^ ])';

export function splitWords(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

/** Returns the source of a group that matches any of the alternatives. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(${alternatives.join('|')})`;
}

/** Each result matches its source at token boundaries. For findPhrases. */
export function compilePhrases(...sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(`${TOKEN_START}(${source})${TOKEN_END}`, 'g'));
}

/** Matches text that starts with any of the alternatives. */
export function compilePrefix(...alternatives: string[]): RegExp {
  return new RegExp(`^${joinAlternatives(...alternatives)}${TOKEN_END}`);
}

/** Matches text that ends with any of the alternatives. */
export function compileSuffix(...alternatives: string[]): RegExp {
  return new RegExp(`${TOKEN_START}${joinAlternatives(...alternatives)}$`);
}

/** Returns the source that matches up to maxCount further tokens of the same clause. */
export function skipWords(maxCount: number): string {
  return `( (?!(but|so|and|then|though)\\b)[^ ,.]+){0,${maxCount}}`;
}
