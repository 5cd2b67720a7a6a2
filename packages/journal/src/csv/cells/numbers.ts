import { findCurrencyCode } from './currencyCode.ts';

export type DecimalSeparator = '.' | ',';

export interface CellNumber {
  value: number;
  /** The result of findCurrencyCode for the symbol beside the number. */
  currencyCode?: string;
}

/** Groups: prefix, digits with separators, exponent, multiplier, suffix. */
const NUMBER_PATTERN =
  /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(e[+-]?\d+)? ?([km万萬만](?![a-zč]))?(\D*)$/i;
const DIGIT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};
const MULTIPLIERS: Record<string, number> = { k: 1e3, m: 1e6, 万: 1e4, 萬: 1e4, 만: 1e4 };
/** Bounds the backtracking of NUMBER_PATTERN. */
const MAX_NUMBER_LENGTH = 40;

function parseDigits(digits: string, separator: DecimalSeparator): string | null {
  const match = DIGIT_PATTERNS[separator].exec(digits);
  return match && `0${match[1]?.replace(/\D/g, '')}.${match[2] ?? 0}`;
}

function normalizeSigns(text: string): string {
  const signedText = text
    .replace(/[−–—‒▲△]|^(lost|loss|down)\b/gi, '-')
    .replace(/^(won|win|up)\b/i, '+');
  // The accounting format writes zero as "$ -", and "200,-" is a positive whole amount.
  return /\d/.test(text) ? signedText.replace(/(\d)[.,]-+/, '$1') : text.replace(/[-−–—]/, '0');
}

/**
 * Parses "1,240.50", "1.240,50 €", "($640)", "640-" or "1.2k". decimalSeparator applies only to
 * text that is valid with either separator, such as "1.240", and defaultScale only to text without
 * a multiplier.
 */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator = '.',
  defaultScale = 1,
): CellNumber | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (/^-?\d+(\.\d\d?)?$/.test(text)) return { value: Number(text) * defaultScale };
  const match = NUMBER_PATTERN.exec(normalizeSigns(text));
  if (!match) return null;

  const [, prefix = '', digits = '', exponent = '', multiplier = '', suffix = ''] = match;
  const decimalText =
    parseDigits(digits, decimalSeparator) ?? parseDigits(digits, '.') ?? parseDigits(digits, ',');
  const affixes = `${prefix} ${suffix}`;
  const symbol = affixes.replace(/[-+().']/g, '').trim();
  const currencyCode = symbol === '' ? undefined : findCurrencyCode(symbol);
  if (decimalText === null || (symbol !== '' && !currencyCode)) return null;

  const isNegative = affixes.includes('-') || (prefix.includes('(') && suffix.includes(')'));
  const scale = MULTIPLIERS[multiplier.toLowerCase()] ?? defaultScale;
  const magnitude = Number(decimalText + exponent) * scale;
  return { value: isNegative ? -magnitude : magnitude, currencyCode };
}

function listDigitRuns(cells: readonly string[]): string[] {
  return cells.flatMap((cell) => /\d(?:[\d.,]*\d)?/.exec(cell)?.[0] ?? []);
}

/** Returns the decimal separator of a file's amounts, or null if the player has to choose it. */
export function detectDecimalSeparator(
  amountCells: readonly string[],
  delimiter: string,
): DecimalSeparator | null {
  const numbers = listDigitRuns(amountCells);
  const pointNumbers = numbers.filter((digits) => /^[1-9]\d{0,2}\.\d{3}$/.test(digits));
  const hasAmbiguousComma = numbers.some((digits) => /^[1-9]\d{0,2},\d{3}$/.test(digits));
  const hasDecimalPoint = numbers.some((digits) => !DIGIT_PATTERNS[','].test(digits));
  const hasDecimalComma = numbers.some((digits) => !DIGIT_PATTERNS['.'].test(digits));

  if (pointNumbers.length === 0) return hasAmbiguousComma && hasDecimalComma ? null : '.';
  if (hasDecimalPoint || hasAmbiguousComma) return null;
  // No number format pads the decimals of "1.200" and omits those of "300".
  const hasGroupingPoint =
    pointNumbers.some((digits) => digits.endsWith('0')) && pointNumbers.length < numbers.length;
  return hasDecimalComma || hasGroupingPoint || delimiter === ';' ? ',' : null;
}
