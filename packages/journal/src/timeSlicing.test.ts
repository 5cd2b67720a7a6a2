import { afterEach, describe, expect, it, vi } from 'vitest';
import { mapInTimeSlices } from './timeSlicing.ts';

afterEach(() => vi.restoreAllMocks());

describe('mapInTimeSlices', () => {
  it('lets a pending timer run after 50 ms of work', async () => {
    let now = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => now);
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);
    const results = await mapInTimeSlices([30, 30, 30], (durationMs) => {
      now += durationMs;
      return hasTimerRun;
    });
    expect(results).toEqual([false, false, true]);
  });
});
