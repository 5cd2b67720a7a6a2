import { DAY_MS } from '@poker-journal/journal/time/duration';

export interface ProRedemption {
  redeemedAt: number;
  dayCount: number;
}

export interface PaidPeriod {
  startedAt: number;
  endedAt: number;
}

/** Returns the instant at which durationMs has elapsed after start, not counting paidPeriods. */
function addUnpaidTime(start: number, durationMs: number, paidPeriods: PaidPeriod[]): number {
  let end = start + durationMs;
  let skippedUntil = start;
  for (const { startedAt, endedAt } of paidPeriods) {
    if (startedAt >= end || endedAt <= skippedUntil) continue;
    // Periods overlap after an upgrade, and the overlap is skipped once.
    end += endedAt - Math.max(startedAt, skippedUntil);
    skippedUntil = endedAt;
  }
  return end;
}

/**
 * Returns when the days of redemptions end, or 0 if there are none. They elapse one code after
 * another, and only outside paidPeriods. Both arrays must be sorted oldest first.
 */
export function calculatePromoExpiry(
  redemptions: ProRedemption[],
  paidPeriods: PaidPeriod[],
): number {
  let expiresAt = 0;
  for (const { redeemedAt, dayCount } of redemptions) {
    expiresAt = addUnpaidTime(Math.max(expiresAt, redeemedAt), dayCount * DAY_MS, paidPeriods);
  }
  return expiresAt;
}
