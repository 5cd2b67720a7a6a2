import { describe, expect, it } from 'vitest';
import { buildResult } from '../../../../test/support/builders/resultBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { getLengthBucket, getTimeSlot } from './buckets.ts';

describe('getTimeSlot', () => {
  it.each([
    ['00:00:00.000', 'Late'],
    ['05:59:59.999', 'Late'],
    ['06:00:00.000', 'Morning'],
    ['11:59:59.999', 'Morning'],
    ['12:00:00.000', 'Afternoon'],
    ['17:59:59.999', 'Afternoon'],
    ['18:00:00.000', 'Evening'],
    ['23:59:59.999', 'Evening'],
  ])('puts a local start of %s in %s', (clockTime, expectedLabel) => {
    const startedAt = Date.parse(`2027-01-15T${clockTime}+05:45`);
    const session = buildResult({ startedAt, utcOffsetMinutes: 345 });
    expect(getTimeSlot(session)?.label).toBe(expectedLabel);
  });

  it('returns null without a clock time', () => {
    expect(getTimeSlot(buildResult({ hasStartTime: false }))).toBeNull();
  });
});

describe('getLengthBucket', () => {
  it.each([
    [1, '<2h'],
    [2 * HOUR_MS - 1, '<2h'],
    [2 * HOUR_MS, '2–4h'],
    [4 * HOUR_MS - 1, '2–4h'],
    [4 * HOUR_MS, '4–6h'],
    [6 * HOUR_MS - 1, '4–6h'],
    [6 * HOUR_MS, '6h+'],
    [30 * HOUR_MS, '6h+'],
  ])('puts %i ms in %s', (durationMs, expectedLabel) => {
    expect(getLengthBucket(durationMs)?.label).toBe(expectedLabel);
  });

  it('returns null without a duration', () => {
    expect(getLengthBucket(null)).toBeNull();
  });
});
