import type { Currency } from '../currency.ts';
import type { SessionSummary } from '../sessions/session.ts';
import { ALL_TIME, type Period } from '../time/period.ts';
import { getGroupKey } from './groups.ts';
import { hasResult, type SessionResult } from './sessionResult.ts';

/** One group of a Grouping. The label is kept so that it can be shown when no session matches. */
export interface GroupSelection {
  key: string;
  label: string;
}

export interface InsightsFilter {
  /** Null until the player picks one. */
  currency: Currency | null;
  period: Period;
  /** Null, as for stakes, selects every session. */
  game: GroupSelection | null;
  stakes: GroupSelection | null;
}

export const DEFAULT_INSIGHTS_FILTER: InsightsFilter = {
  currency: null,
  period: ALL_TIME,
  game: null,
  stakes: null,
};

/** Returns the ended sessions that match game and stakes. */
export function filterByGameAndStakes(
  sessions: readonly SessionSummary[],
  { game, stakes }: Pick<InsightsFilter, 'game' | 'stakes'>,
): SessionResult[] {
  let results = sessions.filter(hasResult);
  if (game) results = results.filter((session) => getGroupKey(session, 'game') === game.key);
  if (stakes) results = results.filter((session) => getGroupKey(session, 'stakes') === stakes.key);
  return results;
}
