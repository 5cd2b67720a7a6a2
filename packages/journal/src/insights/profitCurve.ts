import { getLocalStartTime, type SessionSummary } from '../sessions/session.ts';
import type { LocalTime } from '../time/localTime.ts';
import { selectResults, sortOldestFirst, type SessionResult } from './sessionResult.ts';

export interface ProfitPoint {
  /** The session's local start plus its duration. Never decreases along a curve. */
  time: LocalTime;
  /** Cumulative profit in minor units. */
  value: number;
  /** Null for the origin, which has value 0 at the start of the first session. */
  session: SessionResult | null;
}

/** Returns the origin and one point for each ended session, or no point without such a session. */
export function buildProfitCurve(sessions: readonly SessionSummary[]): ProfitPoint[] {
  const results = sortOldestFirst(selectResults(sessions));
  const [firstSession] = results;
  if (!firstSession) return [];

  let time = getLocalStartTime(firstSession);
  let value = 0;
  const points: ProfitPoint[] = [{ time, value, session: null }];
  for (const session of results) {
    time = Math.max(time, getLocalStartTime(session) + (session.durationMs ?? 0));
    value += session.profit;
    points.push({ time, value, session });
  }
  return points;
}

/** Returns the largest fall from a peak of curve to a later point, as an amount >= 0. */
export function calculateLargestDownswing(curve: readonly ProfitPoint[]): number {
  let peak = 0;
  let largestDownswing = 0;
  for (const { value } of curve) {
    peak = Math.max(peak, value);
    largestDownswing = Math.max(largestDownswing, peak - value);
  }
  return largestDownswing;
}
