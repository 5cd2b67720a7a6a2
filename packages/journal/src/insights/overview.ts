import { buildProfitCurve, calculateLargestDownswing, type ProfitPoint } from './profitCurve.ts';
import { calculateHourlyRateInterval, type RateInterval } from './rateEstimate.ts';
import type { SessionResult } from './sessionResult.ts';
import { calculateTotals, type Totals } from './totals.ts';

export interface Overview {
  totals: Totals;
  /** The sessions that the hourly figures leave out for lack of a duration. */
  untimedSessionCount: number;
  curve: ProfitPoint[];
  largestDownswing: number;
  bestSession: SessionResult;
  worstSession: SessionResult;
  hourlyRateInterval: RateInterval | null;
}

/** sessions must not be empty. */
export function buildOverview(sessions: readonly SessionResult[]): Overview {
  const curve = buildProfitCurve(sessions);
  return {
    totals: calculateTotals(sessions),
    untimedSessionCount: sessions.filter(({ durationMs }) => durationMs === null).length,
    curve,
    largestDownswing: calculateLargestDownswing(curve),
    bestSession: sessions.reduce((best, next) => (next.profit > best.profit ? next : best)),
    worstSession: sessions.reduce((worst, next) => (next.profit < worst.profit ? next : worst)),
    hourlyRateInterval: calculateHourlyRateInterval(sessions),
  };
}
