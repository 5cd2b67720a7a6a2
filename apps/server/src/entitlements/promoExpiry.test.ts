import { DAY_MS } from '@poker-journal/journal/time/duration';
import { describe, expect, it } from 'vitest';
import { calculatePromoExpiry } from './promoExpiry.ts';

/** Each redemption grants 10 days. All instants are day indexes. */
function calculateExpiryDay(redemptionDays, paidDayRanges) {
  const redemptions = redemptionDays.map((day) => ({ redeemedAt: day * DAY_MS, dayCount: 10 }));
  const paidPeriods = paidDayRanges.map(([startDay, endDay]) => ({
    startedAt: startDay * DAY_MS,
    endedAt: endDay * DAY_MS,
  }));
  return calculatePromoExpiry(redemptions, paidPeriods) / DAY_MS;
}

describe('calculatePromoExpiry', () => {
  it.each([
    ['returns 0 without a redemption', [], [[0, 30]], 0],
    ['starts a code when the previous one ends', [0, 5], [], 20],
    ['starts a code at its redemption if the previous one has ended', [0, 50], [], 60],
    ['ignores a period that ended before the redemption', [40], [[0, 30]], 50],
    ['ignores a period that starts at the expiry', [0], [[10, 40]], 10],
    ['starts after the current period', [5], [[0, 30]], 40],
    ['pauses during a later period', [0], [[4, 34]], 40],
  ])('%s', (_title, redemptionDays, paidDayRanges, expectedDay) => {
    expect(calculateExpiryDay(redemptionDays, paidDayRanges)).toBe(expectedDay);
  });

  it('skips the overlap of two periods once', () => {
    const monthlyRange = [0, 30];
    const yearlyRange = [20, 385];
    expect(calculateExpiryDay([5], [monthlyRange, yearlyRange])).toBe(395);
  });
});
