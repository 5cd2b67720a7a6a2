import { describe, expect, it } from 'vitest';
import { buildResult } from '../../../../test/support/builders/resultBuilders.ts';
import { buildMonthCalendar } from './calendar.ts';

describe('buildMonthCalendar', () => {
  it.each([
    [0, [null, null, null, null, null, 1, 2]],
    [1, [null, null, null, null, 1, 2, 3]],
  ])('aligns the first week to firstWeekdayIndex %i', (firstWeekdayIndex, expectedDays) => {
    const [firstWeek] = buildMonthCalendar([], Date.UTC(2027, 0), firstWeekdayIndex);
    expect(firstWeek?.map((day) => day?.dayOfMonth ?? null)).toEqual(expectedDays);
  });

  it('has 29 days in February of a leap year', () => {
    expect(buildMonthCalendar([], Date.UTC(2028, 1), 0).flat().filter(Boolean)).toHaveLength(29);
  });

  it('sums the sessions that started on a day, even if they ended after midnight', () => {
    const sessions = [
      buildResult({ startedAt: Date.parse('2027-01-15T00:00Z'), profit: 500 }),
      buildResult({ startedAt: Date.parse('2027-01-15T23:59Z'), profit: -200 }),
      buildResult({ startedAt: Date.parse('2026-12-15T12:00Z'), profit: 9000 }),
    ];
    const days = buildMonthCalendar(sessions, Date.UTC(2027, 0), 0).flat();
    expect(days.filter((day) => day?.group)).toMatchObject([
      { dayOfMonth: 15, group: { totals: { profit: 300 } } },
    ]);
  });
});
