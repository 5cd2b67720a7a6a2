import { DAY_MS, MINUTE_MS } from './duration.ts';

/** A calendar day as YYYY-MM-DD. */
export type LocalDate = string;

/** Both days are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/**
 * A wall-clock reading, as milliseconds since 1970-01-01 00:00 on that same clock. The UTC getters
 * of `new Date(localTime)` return its calendar fields in any device time zone.
 */
export type LocalTime = number;

export function toLocalTime(instant: number, utcOffsetMinutes: number): LocalTime {
  return instant + utcOffsetMinutes * MINUTE_MS;
}

/** Returns the minutes by which the device's time zone is ahead of UTC at instant. */
export function getDeviceUtcOffset(instant: number): number {
  // Subtraction, since negation would give -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

export function toDeviceLocalTime(instant: number): LocalTime {
  return toLocalTime(instant, getDeviceUtcOffset(instant));
}

/** Returns the instant at which the device's clock reads localTime. */
export function fromDeviceLocalTime(localTime: LocalTime): number {
  const date = new Date(localTime);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
  ).getTime();
}

export function toLocalDate(localTime: LocalTime): LocalDate {
  return new Date(localTime).toISOString().slice(0, 10);
}

/** Returns the midnight that starts localDate. */
export function parseLocalDate(localDate: LocalDate): LocalTime {
  return Date.parse(`${localDate}T00:00:00Z`);
}

/** Returns the midnight that starts the day of localTime. */
export function getDayStart(localTime: LocalTime): LocalTime {
  return Math.floor(localTime / DAY_MS) * DAY_MS;
}

/** Returns the midnight that starts the month monthOffset months after that of localTime. */
export function getMonthStart(localTime: LocalTime, monthOffset = 0): LocalTime {
  const date = new Date(localTime);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1);
}

export function getMonthRange(localTime: LocalTime): DateRange {
  return {
    from: toLocalDate(getMonthStart(localTime)),
    to: toLocalDate(getMonthStart(localTime, 1) - DAY_MS),
  };
}
