import { HOUR_MS } from '../time/duration.ts';
import type { SessionResult } from './sessionResult.ts';
import { calculateCriticalValue } from './studentT.ts';

export const CONFIDENCE_LEVEL = 0.95;

/** The fewest sessions from which a group's rate is compared with another's. */
export const MIN_SAMPLE_SIZE = 3;

/** In minor units. A smaller standard error is the rounding error of identical results. */
const MIN_STANDARD_ERROR = 1e-6;

export type RateUnit = 'hour' | 'session';

export interface RateEstimate {
  /** Minor units per RateUnit. */
  rate: number;
  sampleSize: number;
  /** Null below MIN_SAMPLE_SIZE, or if the results do not vary: the noise is then unknown. */
  standardError: number | null;
}

export type RateVerdict = 'winning' | 'probablyWinning' | 'unclear' | 'probablyLosing' | 'losing';

export interface RateInterval {
  low: number;
  high: number;
  verdict: RateVerdict;
}

/**
 * Estimates the rate by weighted least squares: a session's expected profit and its variance are
 * both proportional to its length in unit. Returns null if no session has a length.
 */
export function estimateRate(
  sessions: readonly SessionResult[],
  unit: RateUnit,
): RateEstimate | null {
  const samples = sessions
    .map(({ profit, durationMs }) => ({
      profit,
      length: unit === 'hour' ? (durationMs ?? 0) / HOUR_MS : 1,
    }))
    .filter(({ length }) => length > 0);
  const sampleSize = samples.length;
  if (sampleSize === 0) return null;

  const totalLength = samples.reduce((total, { length }) => total + length, 0);
  const rate = samples.reduce((total, { profit }) => total + profit, 0) / totalLength;
  if (sampleSize < MIN_SAMPLE_SIZE) return { rate, sampleSize, standardError: null };

  const sumOfSquares = samples.reduce(
    (total, { profit, length }) => total + (profit - rate * length) ** 2 / length,
    0,
  );
  const standardError = Math.sqrt(sumOfSquares / (sampleSize - 1) / totalLength);
  return {
    rate,
    sampleSize,
    standardError: standardError < MIN_STANDARD_ERROR ? null : standardError,
  };
}

function getVerdict(rate: number, standardError: number, margin: number): RateVerdict {
  if (Math.abs(rate) > margin) return rate > 0 ? 'winning' : 'losing';
  if (Math.abs(rate) > standardError) return rate > 0 ? 'probablyWinning' : 'probablyLosing';
  return 'unclear';
}

/** Returns the confidence interval of the hourly rate, or null while its noise is unknown. */
export function calculateHourlyRateInterval(
  sessions: readonly SessionResult[],
): RateInterval | null {
  const estimate = estimateRate(sessions, 'hour');
  if (!estimate?.standardError) return null;
  const { rate, sampleSize, standardError } = estimate;
  const margin = calculateCriticalValue(CONFIDENCE_LEVEL, sampleSize - 1) * standardError;
  return {
    low: rate - margin,
    high: rate + margin,
    verdict: getVerdict(rate, standardError, margin),
  };
}

/**
 * Applies Welch's t-test to the highest and lowest of groupCount rates. Some pair among many always
 * differs by chance, so the significance level is divided by the number of pairs (Bonferroni).
 */
export function isDifferenceSignificant(
  highest: RateEstimate,
  lowest: RateEstimate,
  groupCount: number,
): boolean {
  if (highest.standardError === null || lowest.standardError === null) return false;
  const standardError = Math.hypot(highest.standardError, lowest.standardError);
  const degreesOfFreedom =
    standardError ** 4 /
    (highest.standardError ** 4 / (highest.sampleSize - 1) +
      lowest.standardError ** 4 / (lowest.sampleSize - 1));
  const pairCount = (groupCount * (groupCount - 1)) / 2;
  const confidenceLevel = 1 - (1 - CONFIDENCE_LEVEL) / pairCount;
  const margin = calculateCriticalValue(confidenceLevel, degreesOfFreedom) * standardError;
  return highest.rate - lowest.rate > margin;
}
