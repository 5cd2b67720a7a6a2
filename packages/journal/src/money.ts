import { dinero, halfAwayFromZero, toDecimal, toSnapshot, transformScale } from 'dinero.js';
import {
  CURRENCY_DEFINITIONS,
  getDecimalCount,
  getMinorUnitScale,
  type Currency,
} from './currency.ts';
import { getSignPrefix, groupDigits } from './numberFormat.ts';

const COMPACT_UNITS = [
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'k', size: 1e3 },
];

/** Returns plain decimal text in major units: "1240", "-12.50". Rounds amount to minor units. */
export function formatAmount(amount: number, currency: Currency): string {
  const money = dinero({
    amount: Math.round(amount),
    currency: CURRENCY_DEFINITIONS[currency].iso,
  });
  return toDecimal(money).replace(/\.0+$/, '');
}

/**
 * Parses plain decimal text in major units into minor units. Returns null if text is not a number
 * or has more significant decimals than currency.
 */
export function parseAmount(text: string, currency: Currency): number | null {
  const match = /^(-?\d+)(?:\.(\d*))?$/.exec(text);
  if (!match) return null;
  const [, integerDigits = '', fractionDigits = ''] = match;
  const decimalCount = getDecimalCount(currency);
  if (/[1-9]/.test(fractionDigits.slice(decimalCount))) return null;
  const amount = Number(
    integerDigits + fractionDigits.slice(0, decimalCount).padEnd(decimalCount, '0'),
  );
  // Normalizes -0.
  return amount === 0 ? 0 : amount;
}

function formatMagnitude(amount: number, currency: Currency): string {
  const { symbol } = CURRENCY_DEFINITIONS[currency];
  return symbol + groupDigits(formatAmount(Math.abs(amount), currency));
}

/** Returns "$1,240" or "−$12.50". */
export function formatMoney(amount: number, currency: Currency): string {
  return getSignPrefix(Math.min(Math.round(amount), 0)) + formatMagnitude(amount, currency);
}

/** Returns "+$200", "−$200" or "$0". */
export function formatSignedMoney(amount: number, currency: Currency): string {
  return getSignPrefix(Math.round(amount)) + formatMagnitude(amount, currency);
}

/** For rates and other estimates: whole major units, unless amount is less than one. */
export function formatRoundedSignedMoney(amount: number, currency: Currency): string {
  const isFraction = Math.abs(amount) < getMinorUnitScale(currency);
  return formatSignedMoney(isFraction ? amount : roundToMajorUnit(amount, currency), currency);
}

/** Returns "+$45/h". */
export function formatHourlyRate(hourlyRate: number, currency: Currency): string {
  return `${formatRoundedSignedMoney(hourlyRate, currency)}/h`;
}

/** Returns three significant digits without a sign or a symbol: "500", "1.25k". */
export function formatCompactMagnitude(amount: number, currency: Currency): string {
  const majorUnits = Number((Math.abs(amount) / getMinorUnitScale(currency)).toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => majorUnits >= size);
  return unit ? `${majorUnits / unit.size}${unit.suffix}` : String(majorUnits);
}

/** For chart axes: "$500", "−$1.25k". */
export function formatCompactMoney(amount: number, currency: Currency): string {
  const { symbol } = CURRENCY_DEFINITIONS[currency];
  return getSignPrefix(Math.min(amount, 0)) + symbol + formatCompactMagnitude(amount, currency);
}

export function roundToMajorUnit(amount: number, currency: Currency): number {
  const scale = getMinorUnitScale(currency);
  return Math.sign(amount) * Math.round(Math.abs(amount) / scale) * scale;
}

/**
 * Returns the amount that shows the same number in targetCurrency: $500 becomes ¥500. This is not
 * an exchange. Decimals that targetCurrency lacks are rounded; see canRescaleAmount.
 */
export function rescaleAmount(
  amount: number,
  sourceCurrency: Currency,
  targetCurrency: Currency,
): number {
  if (sourceCurrency === targetCurrency) return amount;
  const money = dinero({ amount, currency: CURRENCY_DEFINITIONS[sourceCurrency].iso });
  return toSnapshot(transformScale(money, getDecimalCount(targetCurrency), halfAwayFromZero))
    .amount;
}

/** Returns whether rescaleAmount keeps every decimal of amount. */
export function canRescaleAmount(
  amount: number,
  sourceCurrency: Currency,
  targetCurrency: Currency,
): boolean {
  const rescaledAmount = rescaleAmount(amount, sourceCurrency, targetCurrency);
  return rescaleAmount(rescaledAmount, targetCurrency, sourceCurrency) === amount;
}
