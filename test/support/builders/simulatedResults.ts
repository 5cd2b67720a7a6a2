import type { SessionResult } from '@poker-journal/journal/insights/sessionResult';
import { HOUR_MS } from '@poker-journal/journal/time/duration';
import type { RandomGenerator } from '@poker-journal/poker/random';
import { buildResult } from './resultBuilders.ts';

/** $400 in one hour, or 80 big blinds at 2/5. */
const HOURLY_STANDARD_DEVIATION = 40_000;

/** Box–Muller transform. */
function sampleStandardNormal(getRandom: RandomGenerator): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/** Returns sessions of 1 to 10 hours for a player whose true rate is hourlyRate. */
export function simulateResults(
  getRandom: RandomGenerator,
  sessionCount: number,
  hourlyRate: number,
  overrides: Partial<SessionResult> = {},
): SessionResult[] {
  const template = buildResult(overrides);
  return Array.from({ length: sessionCount }, () => {
    const hours = 1 + 9 * getRandom();
    const noise = HOURLY_STANDARD_DEVIATION * Math.sqrt(hours) * sampleStandardNormal(getRandom);
    return {
      ...template,
      durationMs: hours * HOUR_MS,
      profit: Math.round(hourlyRate * hours + noise),
    };
  });
}
