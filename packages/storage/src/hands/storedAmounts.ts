import type { Currency } from '@poker-journal/journal/currency';
import { canRescaleAmount, rescaleAmount } from '@poker-journal/journal/money';
import { listAmounts, type AmountMapper } from '@poker-journal/poker/hand/amounts';

interface ValueWithCurrency<Value> {
  value: Value;
  currency: Currency;
}

/**
 * Returns stored in sessionCurrency, with the numbers that the player typed. If one would lose
 * decimals, stored keeps its own currency, since rounding could make an action illegal.
 */
export function rescaleStoredAmounts<Value>(
  stored: ValueWithCurrency<Value>,
  sessionCurrency: Currency,
  mapAmounts: (value: Value, mapAmount: AmountMapper) => Value,
): ValueWithCurrency<Value> {
  const { value, currency } = stored;
  if (currency === sessionCurrency) return stored;
  const isLossless = listAmounts(value, mapAmounts).every((amount) =>
    canRescaleAmount(amount, currency, sessionCurrency),
  );
  if (!isLossless) return stored;
  return {
    value: mapAmounts(value, (amount) => rescaleAmount(amount, currency, sessionCurrency)),
    currency: sessionCurrency,
  };
}
