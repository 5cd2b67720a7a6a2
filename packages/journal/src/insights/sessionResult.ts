import { getLocalStartTime, type SessionSummary } from '../sessions/session.ts';

/** An ended session. Insights count no other. */
export interface SessionResult extends SessionSummary {
  profit: number;
}

export function hasResult(session: SessionSummary): session is SessionResult {
  return session.profit !== null;
}

/** Returns the sessions that have a profit. Throws a RangeError if their currencies differ. */
export function selectResults(sessions: readonly SessionSummary[]): SessionResult[] {
  const results = sessions.filter(hasResult);
  const currency = results[0]?.currency;
  const mismatch = results.find((session) => session.currency !== currency);
  if (mismatch) {
    throw new RangeError(`sessions must have one currency: ${currency}, ${mismatch.currency}`);
  }
  return results;
}

/** Returns a copy in the exact reverse of the Sessions list's order. */
export function sortOldestFirst(sessions: readonly SessionResult[]): SessionResult[] {
  return [...sessions].sort(
    (a, b) => getLocalStartTime(a) - getLocalStartTime(b) || (a.id < b.id ? 1 : -1),
  );
}
