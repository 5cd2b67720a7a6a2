import { DAY_MS } from '../time/duration.ts';
import { getMonthStart, type LocalTime } from '../time/localTime.ts';
import { groupSessions, type SessionGroup } from './groups.ts';
import type { SessionResult } from './sessionResult.ts';

export const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  dayStart: LocalTime;
  dayOfMonth: number;
  /** The sessions that started on this day, or null if none did. */
  group: SessionGroup | null;
}

/** Seven cells. A cell outside the month is null. */
export type CalendarWeek = (CalendarDay | null)[];

/** Returns the weeks of the month that starts at monthStart. firstWeekdayIndex 0 is Sunday. */
export function buildMonthCalendar(
  sessions: readonly SessionResult[],
  monthStart: LocalTime,
  firstWeekdayIndex: number,
): CalendarWeek[] {
  const groupsByDayStart = new Map(
    groupSessions(sessions, 'day').map((group) => [Number(group.key), group]),
  );
  const dayCount = (getMonthStart(monthStart, 1) - monthStart) / DAY_MS;
  const leadingCellCount =
    (new Date(monthStart).getUTCDay() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount;
      if (dayIndex < 0 || dayIndex >= dayCount) return null;
      const dayStart = monthStart + dayIndex * DAY_MS;
      return { dayStart, dayOfMonth: dayIndex + 1, group: groupsByDayStart.get(dayStart) ?? null };
    }),
  );
}
