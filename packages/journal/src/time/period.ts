import { DAY_MS } from './duration.ts';
import { formatDate, formatMonthAndDay } from './format.ts';
import {
  getMonthRange,
  getMonthStart,
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalTime,
} from './localTime.ts';

export type Period =
  | { kind: 'allTime' }
  | { kind: 'thisMonth' }
  | { kind: 'lastMonth' }
  | { kind: 'trailingDays'; dayCount: number }
  | { kind: 'calendarYear'; year: number }
  | { kind: 'custom'; dateRange: DateRange };

const DAYS_PER_YEAR = 365;

export const ALL_TIME: Period = { kind: 'allTime' };

export const PERIOD_PRESETS: readonly Period[] = [
  ALL_TIME,
  { kind: 'thisMonth' },
  { kind: 'lastMonth' },
  { kind: 'trailingDays', dayCount: 30 },
  { kind: 'trailingDays', dayCount: 90 },
  { kind: 'trailingDays', dayCount: DAYS_PER_YEAR },
];

/** Returns the local start dates that period selects. An absent bound is open. */
export function getPeriodDateRange(period: Period, localNow: LocalTime): Partial<DateRange> {
  switch (period.kind) {
    case 'allTime':
      return {};
    case 'thisMonth':
      return getMonthRange(localNow);
    case 'lastMonth':
      return getMonthRange(getMonthStart(localNow, -1));
    case 'trailingDays':
      // No upper bound: after a flight west, the last session can be dated tomorrow.
      return { from: toLocalDate(localNow - (period.dayCount - 1) * DAY_MS) };
    case 'calendarYear':
      return { from: `${period.year}-01-01`, to: `${period.year}-12-31` };
    case 'custom':
      return period.dateRange;
  }
}

function formatDateRange({ from, to }: DateRange): string {
  const lastDay = formatDate(parseLocalDate(to));
  if (from === to) return lastDay;
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const formatFirstDay = isOneYear ? formatMonthAndDay : formatDate;
  return `${formatFirstDay(parseLocalDate(from))} – ${lastDay}`;
}

/** Returns "All time", "90 days", "2026" or "Jan 3 – Feb 9, 2027". Each period's text is unique. */
export function formatPeriod(period: Period): string {
  switch (period.kind) {
    case 'allTime':
      return 'All time';
    case 'thisMonth':
      return 'This month';
    case 'lastMonth':
      return 'Last month';
    case 'trailingDays':
      return period.dayCount === DAYS_PER_YEAR ? '1 year' : `${period.dayCount} days`;
    case 'calendarYear':
      return String(period.year);
    case 'custom':
      return formatDateRange(period.dateRange);
  }
}
