import { UNKNOWN_KEY, type SessionGroup } from './groups.ts';
import {
  estimateRate,
  isDifferenceSignificant,
  MIN_SAMPLE_SIZE,
  type RateEstimate,
  type RateUnit,
} from './rateEstimate.ts';

export interface GroupRate extends RateEstimate {
  label: string;
}

export interface GroupComparison {
  best: GroupRate;
  worst: GroupRate;
  unit: RateUnit;
  /** False while the difference is within noise. */
  isSignificant: boolean;
  /** Whether a group was left out for having fewer than MIN_SAMPLE_SIZE sessions. */
  hasExcludedGroups: boolean;
}

function compareRates(groups: readonly SessionGroup[], unit: RateUnit): GroupComparison | null {
  const rates = groups
    .flatMap(({ label, sessions }) => {
      const estimate = estimateRate(sessions, unit);
      return estimate ? [{ ...estimate, label }] : [];
    })
    .sort((a, b) => b.rate - a.rate);
  // A group of one session usually has the extreme rate, and would mask a real difference.
  const sampledRates = rates.filter(({ sampleSize }) => sampleSize >= MIN_SAMPLE_SIZE);
  const candidates = sampledRates.length >= 2 ? sampledRates : rates;

  const [best, ...others] = candidates;
  const worst = others.at(-1);
  if (!best || !worst) return null;
  return {
    best,
    worst,
    unit,
    isSignificant: isDifferenceSignificant(best, worst, candidates.length),
    hasExcludedGroups: candidates.length < rates.length,
  };
}

/**
 * Returns the best and worst group by hourly rate, or by profit a session if fewer than two groups
 * have a duration. Returns null with fewer than two groups besides "Unknown".
 */
export function compareGroups(groups: readonly SessionGroup[]): GroupComparison | null {
  const knownGroups = groups.filter(({ key }) => key !== UNKNOWN_KEY);
  return compareRates(knownGroups, 'hour') ?? compareRates(knownGroups, 'session');
}
