import { describe, expect, it } from 'vitest';
import { buildResult, buildResults } from '../../../../test/support/builders/resultBuilders.ts';
import { HOUR_MS } from '../time/duration.ts';
import { buildProfitCurve, calculateLargestDownswing } from './profitCurve.ts';

describe('buildProfitCurve', () => {
  it('accumulates profit from zero in time order', () => {
    const curve = buildProfitCurve(buildResults([300, -500, 100]).reverse());
    expect(curve.map(({ value }) => value)).toEqual([0, 300, -200, -100]);
  });

  it('spans a single session from its local start to its end', () => {
    const curve = buildProfitCurve([buildResult({ startedAt: 0, utcOffsetMinutes: 480 })]);
    expect(curve.map(({ time }) => time / HOUR_MS)).toEqual([8, 12]);
  });

  it('keeps times in order where sessions overlap', () => {
    const curve = buildProfitCurve([
      buildResult({ startedAt: 0, durationMs: 30 * HOUR_MS }),
      buildResult({ startedAt: HOUR_MS, durationMs: null }),
    ]);
    expect(curve.map(({ time }) => time / HOUR_MS)).toEqual([0, 30, 30]);
  });

  it('has no point without a session', () => {
    expect(buildProfitCurve([])).toEqual([]);
  });
});

describe('calculateLargestDownswing', () => {
  it.each([
    ['only wins', [100, 200], 0],
    ['a loss in the first session', [-300, 100], 300],
    ['a small win inside the downswing', [1000, -400, 100, -500, 2000, -700], 800],
    ['a minimum before the peak', [-200, 1000, -100], 200],
  ])('handles %s', (_description, profits, expectedDownswing) => {
    const curve = buildProfitCurve(buildResults(profits));
    expect(calculateLargestDownswing(curve)).toBe(expectedDownswing);
  });
});
