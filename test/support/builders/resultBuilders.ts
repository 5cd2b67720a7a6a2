import { randomUUID } from 'node:crypto';
import type { SessionResult } from '@poker-journal/journal/insights/sessionResult';
import { DAY_MS, HOUR_MS } from '@poker-journal/journal/time/duration';
import { buildEndedSession, TEST_NOW } from './sessionBuilders.ts';

/** Returns the summary of buildEndedSession. Overriding one field changes no other. */
export function buildResult(overrides: Partial<SessionResult> = {}): SessionResult {
  return {
    ...buildEndedSession(),
    id: randomUUID(),
    venue: { id: 'river-club', name: 'River Club' },
    source: 'manual',
    rebuyCount: 0,
    rebuyTotal: 0,
    totalBuyIn: 50_000,
    profit: 40_000,
    durationMs: 4 * HOUR_MS,
    ...overrides,
  };
}

/** Returns one four-hour session for each profit, on consecutive days, oldest first. */
export function buildResults(
  profits: readonly number[],
  overrides: Partial<SessionResult> = {},
): SessionResult[] {
  return profits.map((profit, index) =>
    buildResult({ profit, startedAt: TEST_NOW - (profits.length - index) * DAY_MS, ...overrides }),
  );
}
