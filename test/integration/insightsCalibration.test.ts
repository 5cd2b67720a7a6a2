import { compareGroups } from '@poker-journal/journal/insights/groupComparison';
import { groupSessions } from '@poker-journal/journal/insights/groups';
import { calculateHourlyRateInterval } from '@poker-journal/journal/insights/rateEstimate';
import { createRandomGenerator, type RandomGenerator } from '@poker-journal/poker/random';
import { expect, it } from 'vitest';
import { simulateResults } from '../support/builders/simulatedResults.ts';

const TRIAL_COUNT = 2000;
const TRUE_RATE = 3000;

function measureFrequency(runTrial: (getRandom: RandomGenerator) => boolean | undefined) {
  const getRandom = createRandomGenerator(1);
  const outcomes = Array.from({ length: TRIAL_COUNT }, () => runTrial(getRandom));
  return outcomes.filter(Boolean).length / TRIAL_COUNT;
}

function measureSignificanceFrequency(venueRates: number[]) {
  return measureFrequency((getRandom) => {
    const sessions = venueRates.flatMap((rate, index) =>
      simulateResults(getRandom, 12, rate, { venue: { id: `venue-${index}`, name: 'Venue' } }),
    );
    return compareGroups(groupSessions(sessions, 'venue'))?.isSignificant;
  });
}

it.each([3, 10, 50])(
  'the interval of %i sessions contains the true rate 95%% of the time',
  (sessionCount) => {
    const coverage = measureFrequency((getRandom) => {
      const interval = calculateHourlyRateInterval(
        simulateResults(getRandom, sessionCount, TRUE_RATE),
      );
      return interval !== null && interval.low <= TRUE_RATE && TRUE_RATE <= interval.high;
    });
    expect(Math.abs(coverage - 0.95)).toBeLessThan(0.015);
  },
);

it('seven equal groups show a significant difference less than 5% of the time', () => {
  expect(measureSignificanceFrequency(Array(7).fill(TRUE_RATE))).toBeLessThan(0.05);
});

it('two groups $300 an hour apart show a significant difference over 90% of the time', () => {
  expect(measureSignificanceFrequency([15_000, -15_000])).toBeGreaterThan(0.9);
});
