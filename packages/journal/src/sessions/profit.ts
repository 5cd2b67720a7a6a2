import type { Currency } from '../currency.ts';
import { HOUR_MS } from '../time/duration.ts';
import type { SessionSummary, SessionValues } from './session.ts';

export function calculateProfit(
  session: Pick<SessionValues, 'buyIn' | 'cashOut' | 'importedProfit'>,
  rebuyTotal: number,
): number | null {
  if (session.importedProfit !== null) return session.importedProfit;
  if (session.cashOut === null || session.buyIn === null) return null;
  return session.cashOut - session.buyIn - rebuyTotal;
}

export function calculateStackBefore(amount: number, stackAfter: number): number {
  return stackAfter - amount;
}

/** Returns minor units an hour, unrounded, or null without a profit or a duration. */
export function calculateHourlyRate({
  profit,
  durationMs,
}: Pick<SessionSummary, 'profit' | 'durationMs'>): number | null {
  if (profit === null || !durationMs) return null;
  return profit / (durationMs / HOUR_MS);
}

export function sumProfitByCurrency(
  sessions: readonly Pick<SessionSummary, 'currency' | 'profit'>[],
): Map<Currency, number> {
  const totals = new Map<Currency, number>();
  for (const { currency, profit } of sessions) {
    if (profit !== null) totals.set(currency, (totals.get(currency) ?? 0) + profit);
  }
  return totals;
}
