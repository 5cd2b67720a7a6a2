import { describe, expect, it } from 'vitest';
import { formatPeriod, getPeriodDateRange } from './period.ts';

describe('getPeriodDateRange', () => {
  it.each([
    [{ kind: 'allTime' }, {}],
    [{ kind: 'thisMonth' }, { from: '2027-01-01', to: '2027-01-31' }],
    [{ kind: 'lastMonth' }, { from: '2026-12-01', to: '2026-12-31' }],
    [{ kind: 'trailingDays', dayCount: 30 }, { from: '2027-01-02' }],
    [{ kind: 'trailingDays', dayCount: 365 }, { from: '2026-02-01' }],
    [
      { kind: 'calendarYear', year: 2026 },
      { from: '2026-01-01', to: '2026-12-31' },
    ],
  ] as const)('on January 31 turns %j into %j', (period, expectedRange) => {
    expect(getPeriodDateRange(period, Date.parse('2027-01-31T23:59Z'))).toEqual(expectedRange);
  });
});

describe('formatPeriod', () => {
  it.each([
    ['2027-01-03', '2027-01-03', 'Jan 3, 2027'],
    ['2027-01-03', '2027-02-09', 'Jan 3 – Feb 9, 2027'],
    ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
  ])('formats %s to %s as "%s"', (from, to, expectedText) => {
    expect(formatPeriod({ kind: 'custom', dateRange: { from, to } })).toBe(expectedText);
  });
});
