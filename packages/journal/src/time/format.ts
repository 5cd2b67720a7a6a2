// date-fns formats in the device's time zone; these functions format a stored wall-clock reading.

import { padTwoDigits } from './duration.ts';
import { toDeviceLocalTime, type LocalTime } from './localTime.ts';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** monthIndex 0 is January. */
function getMonthName(monthIndex: number): string {
  return MONTH_NAMES[monthIndex] ?? '';
}

/** weekdayIndex 0 is Sunday. */
export function getWeekdayName(weekdayIndex: number): string {
  return WEEKDAY_NAMES[weekdayIndex] ?? '';
}

/** Returns "January". */
export function formatMonth(localTime: LocalTime): string {
  return getMonthName(new Date(localTime).getUTCMonth());
}

/** Returns "January 2027". */
export function formatMonthAndYear(localTime: LocalTime): string {
  return `${formatMonth(localTime)} ${new Date(localTime).getUTCFullYear()}`;
}

/** Returns "Jan 2027". */
export function formatShortMonthAndYear(localTime: LocalTime): string {
  return `${formatMonth(localTime).slice(0, 3)} ${new Date(localTime).getUTCFullYear()}`;
}

/** Returns "Fri". */
export function formatShortWeekday(localTime: LocalTime): string {
  return getWeekdayName(new Date(localTime).getUTCDay()).slice(0, 3);
}

/** Returns "Jan 22". */
export function formatMonthAndDay(localTime: LocalTime): string {
  return `${formatMonth(localTime).slice(0, 3)} ${new Date(localTime).getUTCDate()}`;
}

/** Returns "Jan 22, 2027". */
export function formatDate(localTime: LocalTime): string {
  return `${formatMonthAndDay(localTime)}, ${new Date(localTime).getUTCFullYear()}`;
}

/** Like formatDate, for an instant in the device's time zone. */
export function formatDeviceDate(instant: number): string {
  return formatDate(toDeviceLocalTime(instant));
}

/** Returns "7:42 PM" or "19:42". */
export function formatClockTime(localTime: LocalTime, uses24HourClock: boolean): string {
  const date = new Date(localTime);
  const hour = date.getUTCHours();
  const minutes = padTwoDigits(date.getUTCMinutes());
  if (uses24HourClock) return `${padTwoDigits(hour)}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}
