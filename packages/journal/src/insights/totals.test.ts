import { describe, expect, it } from 'vitest';
import { buildResult, buildResults } from '../../../../test/support/builders/resultBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { calculateTotals } from './totals.ts';

describe('calculateTotals', () => {
  it('divides total profit by total hours instead of averaging rates', () => {
    const sessions = [
      buildResult({ profit: 10_000, durationMs: HOUR_MS }),
      buildResult({ profit: 0, durationMs: 9 * HOUR_MS }),
    ];
    expect(calculateTotals(sessions).hourlyRate).toBe(1000);
  });

  it('counts a session without a duration toward profit but not toward the rates', () => {
    const sessions = [buildResult(), buildResult({ profit: 99_000, durationMs: null })];
    expect(calculateTotals(sessions)).toMatchObject({
      profit: 139_000,
      hourlyRate: 10_000,
      bigBlindsPerHour: 20,
    });
  });

  it('leaves a tournament out of big blinds per hour, even if it has blinds', () => {
    const sessions = [buildResult(), buildResult({ game: 'Tournament', profit: 500_000 })];
    expect(calculateTotals(sessions).bigBlindsPerHour).toBe(20);
  });

  it('converts each session to big blinds at its own stakes', () => {
    const sessions = [
      buildResult({ profit: 40_000, bigBlind: 200 }),
      buildResult({ profit: -40_000, bigBlind: 1000 }),
    ];
    expect(calculateTotals(sessions).bigBlindsPerHour).toBe(20);
  });

  it('leaves the hours of a session without blinds out of big blinds per hour', () => {
    const sessions = [buildResult(), buildResult({ bigBlind: null })];
    expect(calculateTotals(sessions).bigBlindsPerHour).toBe(20);
  });

  it('does not count a break-even session as a win', () => {
    expect(calculateTotals(buildResults([100, 0, 0, -100])).winRate).toBe(0.25);
  });

  it('ignores a live session', () => {
    expect(calculateTotals([{ ...buildResult(), status: 'live', profit: null }])).toEqual({
      sessionCount: 0,
      profit: 0,
      durationMs: 0,
      hourlyRate: null,
      bigBlindsPerHour: null,
      winRate: null,
    });
  });

  it('throws if currencies differ', () => {
    expect(() => calculateTotals([buildResult(), buildResult({ currency: 'JPY' })])).toThrow(
      'sessions must have one currency: USD, JPY',
    );
  });
});
