import { CURRENCY_DEFINITIONS, type Currency } from '../currency.ts';
import { MAX_AMOUNT } from '../limits.ts';
import { canRescaleAmount, formatMoney, rescaleAmount } from '../money.ts';
import { RuleError } from '../ruleError.ts';
import type { SessionInput } from './session.ts';

export const SESSION_AMOUNT_FIELDS = [
  'smallBlind',
  'bigBlind',
  'buyIn',
  'cashOut',
  'importedProfit',
] as const;

export function rescaleOptionalAmount(
  amount: number | null,
  sourceCurrency: Currency,
  targetCurrency: Currency,
): number | null {
  return amount === null ? null : rescaleAmount(amount, sourceCurrency, targetCurrency);
}

/** Throws a RuleError if an amount cannot show the same number in targetCurrency. */
export function assertRescalable(
  amounts: readonly (number | null)[],
  sourceCurrency: Currency,
  targetCurrency: Currency,
): void {
  const { name } = CURRENCY_DEFINITIONS[targetCurrency];
  for (const amount of amounts) {
    if (amount === null) continue;
    if (!canRescaleAmount(amount, sourceCurrency, targetCurrency)) {
      throw new RuleError(
        `amount (${amount} ${sourceCurrency}) has more decimals than ${targetCurrency}`,
        `The ${name} has no decimals. Change ${formatMoney(amount, sourceCurrency)} to a whole amount first.`,
      );
    }
    if (Math.abs(rescaleAmount(amount, sourceCurrency, targetCurrency)) > MAX_AMOUNT) {
      throw new RuleError(
        `amount (${amount} ${sourceCurrency}) exceeds MAX_AMOUNT in ${targetCurrency}`,
        `Amounts go up to ${formatMoney(MAX_AMOUNT, targetCurrency)}. Lower ${formatMoney(amount, sourceCurrency)} first.`,
      );
    }
  }
}

/** Returns session in currency with the numbers that the player typed: $500 becomes ¥500. */
export function rescaleSession(session: SessionInput, currency: Currency): SessionInput {
  const rescaledSession = { ...session, currency };
  for (const field of SESSION_AMOUNT_FIELDS) {
    rescaledSession[field] = rescaleOptionalAmount(session[field], session.currency, currency);
  }
  return rescaledSession;
}

/** Like rescaleSession, but throws a RuleError instead of rounding. */
export function changeSessionCurrency(session: SessionInput, currency: Currency): SessionInput {
  const amounts = SESSION_AMOUNT_FIELDS.map((field) => session[field]);
  assertRescalable(amounts, session.currency, currency);
  return rescaleSession(session, currency);
}
