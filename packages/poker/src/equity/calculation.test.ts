import { describe, expect, it } from 'vitest';
import { assessCall } from './calculation.ts';

function assessEquity(equity, standardError, potBeforeCall = 100, callAmount = 50) {
  return assessCall({ result: { equity, standardError }, potBeforeCall, callAmount });
}

describe('assessCall', () => {
  it('returns the pot odds and EV of a call of 50 into 100 with 40% equity', () => {
    expect(assessEquity(0.4, 0)).toMatchObject({ potOdds: 1 / 3, ev: 10 });
  });

  it.each([
    [0.4, 0.003, 'profitable'],
    [0.3, 0.003, 'unprofitable'],
    [0.336, 0.003, 'uncertain'],
    [0.336, 0, 'profitable'],
    [1 / 3, 0, 'breakEven'],
  ])('rates equity %f with standard error %f as %s', (equity, standardError, expectedVerdict) => {
    expect(assessEquity(equity, standardError).verdict).toBe(expectedVerdict);
  });

  it.each([
    [null, 50],
    [100, null],
    [100, 0],
    [40, 50],
  ])('returns null for pot %s and call %s', (potBeforeCall, callAmount) => {
    expect(assessEquity(0.4, 0, potBeforeCall, callAmount)).toBeNull();
  });
});
