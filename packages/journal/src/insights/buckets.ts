// Every bucket is half-open: it includes its lower bound and excludes its upper bound.

import { getLocalStartTime, type SessionValues } from '../sessions/session.ts';
import { HOUR_MS } from '../time/duration.ts';

/** In display order. */
export const TIME_SLOTS = [
  { label: 'Morning', fromHour: 6, toHour: 12 },
  { label: 'Afternoon', fromHour: 12, toHour: 18 },
  { label: 'Evening', fromHour: 18, toHour: 24 },
  { label: 'Late', fromHour: 0, toHour: 6 },
] as const;

const LENGTH_BUCKETS = [
  { label: '<2h', fromHour: 0, toHour: 2 },
  { label: '2–4h', fromHour: 2, toHour: 4 },
  { label: '4–6h', fromHour: 4, toHour: 6 },
  { label: '6h+', fromHour: 6, toHour: Infinity },
] as const;

export type TimeSlot = (typeof TIME_SLOTS)[number];
export type LengthBucket = (typeof LENGTH_BUCKETS)[number];

function findBucket<Bucket extends TimeSlot | LengthBucket>(
  buckets: readonly Bucket[],
  hours: number,
): Bucket | null {
  return buckets.find(({ fromHour, toHour }) => hours >= fromHour && hours < toHour) ?? null;
}

/** Returns the slot of the local start time, or null if the session has no clock time. */
export function getTimeSlot(
  session: Pick<SessionValues, 'startedAt' | 'hasStartTime' | 'utcOffsetMinutes'>,
): TimeSlot | null {
  if (!session.hasStartTime) return null;
  return findBucket(TIME_SLOTS, new Date(getLocalStartTime(session)).getUTCHours());
}

export function getLengthBucket(durationMs: number | null): LengthBucket | null {
  return durationMs === null ? null : findBucket(LENGTH_BUCKETS, durationMs / HOUR_MS);
}
