import { getCashBigBlind } from '../sessions/game.ts';
import { calculateHourlyRate } from '../sessions/profit.ts';
import type { SessionSummary } from '../sessions/session.ts';
import { selectResults, type SessionResult } from './sessionResult.ts';

/** A rate is null if no session has the values that it needs. */
export interface Totals {
  sessionCount: number;
  profit: number;
  durationMs: number;
  /** Minor units an hour, unrounded, over the sessions that have a duration. */
  hourlyRate: number | null;
  /** Over the cash games that have a duration and a big blind. */
  bigBlindsPerHour: number | null;
  /** A fraction of 1. */
  winRate: number | null;
}

/** A break-even session is not a win. */
export function isWin(session: SessionResult): boolean {
  return session.profit > 0;
}

/** Ignores live sessions. Throws a RangeError if the currencies of the others differ. */
export function calculateTotals(sessions: readonly SessionSummary[]): Totals {
  const results = selectResults(sessions);
  const inMinorUnits = { profit: 0, durationMs: 0 };
  const inBigBlinds = { profit: 0, durationMs: 0 };
  let totalProfit = 0;
  let winCount = 0;
  for (const session of results) {
    const { profit, durationMs } = session;
    totalProfit += profit;
    if (isWin(session)) winCount += 1;
    if (durationMs === null) continue;
    inMinorUnits.profit += profit;
    inMinorUnits.durationMs += durationMs;
    const bigBlind = getCashBigBlind(session);
    if (!bigBlind) continue;
    inBigBlinds.profit += profit / bigBlind;
    inBigBlinds.durationMs += durationMs;
  }
  return {
    sessionCount: results.length,
    profit: totalProfit,
    durationMs: inMinorUnits.durationMs,
    hourlyRate: calculateHourlyRate(inMinorUnits),
    bigBlindsPerHour: calculateHourlyRate(inBigBlinds),
    winRate: results.length > 0 ? winCount / results.length : null,
  };
}
