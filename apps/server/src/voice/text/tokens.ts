import type { Currency } from '@poker-journal/journal/currency';
import type { TextRange } from '@poker-journal/journal/voice/extraction';

export interface Token extends TextRange {
  /**
   * A lowercase word, a symbol, "," for any pause or "." for any sentence end. Later steps add "#"
   * for a number and uppercase placeholders, such as STAKES, for text that they have consumed.
   */
  text: string;
  isCapitalized: boolean;
  /** Set on numbers. */
  value?: number;
  /** Set on numbers that have a monetary unit; null if the unit identifies no single currency. */
  currency?: Currency | null;
  /** Set on numbers spoken as two groups, such as "twelve fifty", whose second may be cents. */
  isDigitGroup?: boolean;
}

/** An extracted value and the token sequences that it was read from. */
export interface Finding<Value> {
  value: Value;
  sources: Token[][];
}

const TOKEN_PATTERN = new RegExp(
  [
    // Abbreviations, whose period ends no sentence.
    /[ap]\.m\b(?:\.(?= (?:with|for)\b))?|(?:st|mt|ft|dr|mrs?)\./u,
    /\d{1,2}(?:st|nd|rd|th)\b/u,
    /\d+(?:,\d{3}(?!\d))*(?:\.\d+)?|(?<![\p{L}.])\.\d+/u,
    /[\p{L}\p{M}]+(?:['’]\p{L}+)*/u,
    /(?<=\d):(?=\d)/u,
    /(?<![^\s(])[-−](?=\p{Sc}?\d)/u,
    /(?<=\s)-\s/u,
    /[\p{Sc}+½⅓⅖/&%@.!?\n,;—…()]/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'giu',
);

function normalizeText(text: string): string {
  if (/^[.!?\n]$/.test(text)) return '.';
  if (/^([,;—…()]|-\s)$/.test(text)) return ',';
  if (/^[-−]$/.test(text)) return 'minus';
  if (text === '+') return 'plus';
  if (text === '@') return 'at';
  if (/^[\d.]/.test(text)) return text.replaceAll(',', '');
  return text.toLowerCase().replace(/['’.]/g, '');
}

/** Splits transcript into tokens. Hyphens separate words, and apostrophes are dropped. */
export function tokenizeText(transcript: string): Token[] {
  // In text that capitalizes every word, a capital letter identifies no name.
  const hasLowercaseWord = /(^|\s)\p{Ll}/u.test(transcript);
  return Array.from(transcript.matchAll(TOKEN_PATTERN), ({ 0: text, index }) => ({
    text: normalizeText(text),
    start: index,
    end: index + text.length,
    isCapitalized: hasLowercaseWord && /^\p{Lu}/u.test(text),
  }));
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

export function getTextRange(tokens: readonly Token[]): TextRange {
  // A corrected number is moved to an earlier index, so tokens may be out of transcript order.
  return {
    start: Math.min(...tokens.map(({ start }) => start)),
    end: Math.max(...tokens.map(({ end }) => end)),
  };
}

/** Returns one token that covers the same part of the transcript as tokens. */
export function mergeTokens(tokens: readonly Token[], text: string): Token {
  return {
    text,
    ...getTextRange(tokens),
    isCapitalized: tokens[0]?.isCapitalized ?? false,
  };
}

export function getValues(tokens: readonly Token[]): number[] {
  return tokens.flatMap((token) => token.value ?? []);
}

export function hasMonetaryUnit(token: Token): boolean {
  return token.currency !== undefined;
}
