import type { Currency } from '@poker-journal/journal/currency';
import { formatMoney } from '@poker-journal/journal/money';
import { formatBigBlinds } from '@poker-journal/journal/numberFormat';
import type { AnalysisRequest } from './analysis.ts';

/** What the amounts of an analysis are written in: a currency, or big blinds of this size. */
export type AmountUnit = Currency | { bigBlind: number };

export function getAmountUnit({
  hand,
  currency,
  units,
}: Pick<AnalysisRequest, 'hand' | 'currency' | 'units'>): AmountUnit {
  return units === 'bb' ? { bigBlind: hand.setup.bigBlind } : currency;
}

/** Returns "$110" or "22 bb". */
export function formatAmount(amount: number, unit: AmountUnit): string {
  return typeof unit === 'string'
    ? formatMoney(amount, unit)
    : formatBigBlinds(amount, unit.bigBlind);
}
