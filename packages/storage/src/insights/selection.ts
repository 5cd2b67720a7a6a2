import type { Currency } from '@poker-journal/journal/currency';
import { filterByGameAndStakes, type InsightsFilter } from '@poker-journal/journal/insights/filter';
import type { SessionResult } from '@poker-journal/journal/insights/sessionResult';
import { calculateTotals, type Totals } from '@poker-journal/journal/insights/totals';
import type { LocalTime } from '@poker-journal/journal/time/localTime';
import { getPeriodDateRange } from '@poker-journal/journal/time/period';
import { listSessionCurrencies, listSessions } from '../sessions/sessionSummaries.ts';
import type { Reader } from '../store.ts';

/** The ended sessions that match an InsightsFilter, latest first. */
export interface InsightsSelection {
  currency: Currency;
  sessions: SessionResult[];
}

export interface CurrencyTotals {
  currency: Currency;
  totals: Totals;
}

/** Returns preferredCurrency if it has an ended session, or else that of the latest one. */
async function resolveCurrency(
  reader: Reader,
  preferredCurrency: Currency | null,
): Promise<Currency | null> {
  const currency = preferredCurrency ?? undefined;
  const [session] = await listSessions(reader, { status: 'ended', currency }, 1);
  if (session) return session.currency;
  return preferredCurrency === null ? null : resolveCurrency(reader, null);
}

/** Returns null if the journal has no ended session in any currency. */
export async function readInsightsSelection(
  reader: Reader,
  filter: InsightsFilter,
  localNow: LocalTime,
): Promise<InsightsSelection | null> {
  const currency = await resolveCurrency(reader, filter.currency);
  if (currency === null) return null;
  const dateRange = getPeriodDateRange(filter.period, localNow);
  const sessions = await listSessions(reader, { currency, dateRange });
  return { currency, sessions: filterByGameAndStakes(sessions, filter) };
}

/**
 * Returns the totals of each currency that has an ended session, for period and game. The stakes
 * filter is ignored, since stakes belong to one currency.
 */
export async function listCurrencyTotals(
  reader: Reader,
  { period, game }: InsightsFilter,
  localNow: LocalTime,
): Promise<CurrencyTotals[]> {
  const sessions = filterByGameAndStakes(
    await listSessions(reader, { dateRange: getPeriodDateRange(period, localNow) }),
    { game, stakes: null },
  );
  return (await listSessionCurrencies(reader, 'ended')).map((currency) => ({
    currency,
    totals: calculateTotals(sessions.filter((session) => session.currency === currency)),
  }));
}
