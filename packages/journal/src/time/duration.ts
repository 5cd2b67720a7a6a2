import { formatNumber } from '../numberFormat.ts';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "5h 20m", or "45m" under an hour. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / MINUTE_MS);
  if (minuteCount < 60) return `${minuteCount}m`;
  return `${formatNumber(Math.floor(minuteCount / 60))}h ${padTwoDigits(minuteCount % 60)}m`;
}

/** Returns "3:42:18". */
export function formatTimer(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor(durationMs / MINUTE_MS) % 60;
  const seconds = Math.floor(durationMs / SECOND_MS) % 60;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}
