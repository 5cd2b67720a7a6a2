// Intl.NumberFormat lacks signDisplay and compact notation on iOS, so signs are added here.

const MINUS_SIGN = '−';
const WORD_JOINER = '\u2060';

export function getSignPrefix(value: number): string {
  if (value > 0) return '+';
  return value < 0 ? MINUS_SIGN : '';
}

/** Unicode allows a line break between a sign and a currency symbol; a word joiner forbids it. */
export function preventSignBreaks(text: string): string {
  return text.replace(/[+−](?=[$€¥₩₱])/g, (sign) => sign + WORD_JOINER);
}

/** Inserts thousands separators into decimal text: "1240.5" becomes "1,240.5". */
export function groupDigits(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns "1,240.5". */
export function formatNumber(value: number): string {
  return groupDigits(String(value));
}

/** Returns "+6.1", "−0.4" or "0.0". */
export function formatSignedNumber(value: number, decimalCount: number): string {
  const roundedValue = Number(value.toFixed(decimalCount));
  return getSignPrefix(roundedValue) + groupDigits(Math.abs(roundedValue).toFixed(decimalCount));
}

/** Returns "22 bb" or "−0.4 bb". amount and bigBlind have the same unit. */
export function formatBigBlinds(amount: number, bigBlind: number): string {
  const count = Math.round((amount / bigBlind) * 10) / 10;
  return `${getSignPrefix(Math.min(count, 0))}${formatNumber(Math.abs(count))} bb`;
}

/** Formats a fraction of 1: 0.3333 becomes "33.3%" with decimalCount 1. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  return `${(fraction * 100).toFixed(decimalCount)}%`;
}

/** Returns "1 session" or "1,200 sessions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
