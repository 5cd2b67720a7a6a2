import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDuration, calculatePlayTime } from './playTime.ts';

describe('calculatePlayTime', () => {
  it('subtracts a finished break', () => {
    expect(calculatePlayTime(0, 100, [{ startedAt: 20, endedAt: 50 }])).toBe(70);
  });

  it('stops at an open break', () => {
    expect(calculatePlayTime(0, 100, [{ startedAt: 20, endedAt: null }])).toBe(20);
  });

  it('equals the number of instants outside every break, however they overlap', async () => {
    const breakArbitrary = fc
      .tuple(fc.nat(60), fc.nat(20))
      .map(([startedAt, length]) => ({ startedAt, endedAt: startedAt + length }));
    const instants = Array.from({ length: 40 }, (_, index) => 10 + index);
    await fc.assert(
      fc.property(fc.array(breakArbitrary, { maxLength: 5 }), (breaks) => {
        const playedInstants = instants.filter(
          (at) => !breaks.some(({ startedAt, endedAt }) => startedAt <= at && at < endedAt),
        );
        expect(calculatePlayTime(10, 50, breaks)).toBe(playedInstants.length);
      }),
      { seed: 1 },
    );
  });
});

describe('calculateDuration', () => {
  const session = {
    startedAt: 0,
    hasStartTime: false,
    endedAt: null,
    statedMinutes: null,
    breakMinutes: 0,
  };

  it('is unknown without clock times or a stated duration', () => {
    expect(calculateDuration(session, [])).toBeNull();
  });

  it('uses the stated duration without clock times', () => {
    expect(calculateDuration({ ...session, statedMinutes: 90 }, [])).toBe(5_400_000);
  });

  it('subtracts untimed breaks from the clock times', () => {
    const timedSession = { ...session, hasStartTime: true, endedAt: 3_600_000, breakMinutes: 15 };
    expect(calculateDuration(timedSession, [])).toBe(2_700_000);
  });
});
