import { describe, expect, it } from 'vitest';
import { buildResult, buildResults } from '../../../../test/support/builders/resultBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { calculateHourlyRateInterval } from './rateEstimate.ts';

describe('calculateHourlyRateInterval', () => {
  it('weights each session by its length', () => {
    // rate = 900 / 9; variance = (200² / 1 + 400² / 4 + 200² / 4) / 2; margin = 4.303 × √(45000 / 9).
    const interval = calculateHourlyRateInterval([
      buildResult({ profit: 300, durationMs: HOUR_MS }),
      buildResult({ profit: 0, durationMs: 4 * HOUR_MS }),
      buildResult({ profit: 600, durationMs: 4 * HOUR_MS }),
    ]);
    expect(interval).toMatchObject({ low: expect.closeTo(-204.24), high: expect.closeTo(404.24) });
  });

  it('needs three sessions with a duration', () => {
    const sessions = [...buildResults([100, 900]), buildResult({ durationMs: null })];
    expect(calculateHourlyRateInterval(sessions)).toBeNull();
  });

  it('gives no zero-width interval for identical results', () => {
    expect(calculateHourlyRateInterval(buildResults([100, 100, 100]))).toBeNull();
  });

  it.each([
    [[900, 1000, 1100], 'winning'],
    [[0, 1000, 2000], 'probablyWinning'],
    [[-1000, 100, 1000], 'unclear'],
    [[0, -1000, -2000], 'probablyLosing'],
    [[-900, -1000, -1100], 'losing'],
  ])('classifies profits %j as %s', (profits, expectedVerdict) => {
    expect(calculateHourlyRateInterval(buildResults(profits))?.verdict).toBe(expectedVerdict);
  });
});
