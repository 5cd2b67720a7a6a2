import { expect, it } from 'vitest';
import { calculateCriticalValue } from './studentT.ts';

it.each([
  [0.95, 1, 12.706],
  [0.95, 2, 4.303],
  [0.95, 2.9, 4.303],
  [0.95, 3, 3.182],
  [0.95, 10, 2.228],
  [0.95, 29, 2.045],
  [0.95, 1000, 1.962],
  [0.99, 5, 4.032],
  [0.999, 20, 3.85],
])('at level %f with %f degrees of freedom, t is %f', (level, degreesOfFreedom, expectedValue) => {
  expect(calculateCriticalValue(level, degreesOfFreedom)).toBeCloseTo(expectedValue, 3);
});
