import { describe, expect, it } from 'vitest';
import { buildStackSeries, calculateRunningProfit } from './stackSeries.ts';

const session = {
  startedAt: 0,
  hasStartTime: true,
  endedAt: 30,
  buyIn: 500,
  cashOut: 900,
  rebuys: [{ id: 'rebuy', at: 20, amount: 200, stackAfter: 250 }],
  stackUpdates: [{ id: 'update', at: 10, stack: 680 }],
};

describe('buildStackSeries', () => {
  it('lists every known stack in time order, with both sides of a rebuy', () => {
    expect(buildStackSeries(session).map(({ stack }) => stack)).toEqual([500, 680, 50, 250, 900]);
  });

  it('leaves the profit unchanged across a rebuy', () => {
    expect(buildStackSeries(session).map(({ profit }) => profit)).toEqual([
      0, 180, -450, -450, 200,
    ]);
  });

  it('counts a rebuy without a time in the final profit', () => {
    const rebuys = [{ id: 'rebuy', at: null, amount: 300, stackAfter: null }];
    expect(buildStackSeries({ ...session, rebuys }).at(-1)?.profit).toBe(100);
  });

  it('is empty without a start time', () => {
    expect(buildStackSeries({ ...session, hasStartTime: false })).toEqual([]);
  });
});

it.each([
  [10, 100],
  [undefined, -100],
])('calculateRunningProfit at %s counts only earlier rebuys', (at, expectedProfit) => {
  expect(calculateRunningProfit(session, 600, at)).toBe(expectedProfit);
});
