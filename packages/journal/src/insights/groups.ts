import { formatStakes, getCashBigBlind } from '../sessions/game.ts';
import { formatStartDate, getLocalStartTime } from '../sessions/session.ts';
import { formatMonthAndYear, getWeekdayName } from '../time/format.ts';
import { getDayStart, getMonthStart } from '../time/localTime.ts';
import { getLengthBucket, getTimeSlot, TIME_SLOTS } from './buckets.ts';
import type { SessionResult } from './sessionResult.ts';
import { calculateTotals, type Totals } from './totals.ts';

/** In display order. */
export const DIMENSIONS = ['month', 'venue', 'weekday', 'timeSlot', 'length', 'stakes'] as const;

export type Dimension = (typeof DIMENSIONS)[number];
export type Grouping = Dimension | 'day' | 'game';

/** The key of the sessions that lack a grouping's value. */
export const UNKNOWN_KEY = '';

export interface SessionGroup {
  key: string;
  label: string;
  sessions: SessionResult[];
  totals: Totals;
}

interface GroupingDefinition {
  /** Returns undefined if the session lacks the value. */
  getKey: (session: SessionResult) => string | number | undefined;
  /** Like getSortValue, receives any one session of the group. */
  getLabel: (session: SessionResult) => string | undefined;
  /** Groups are listed in ascending order of this value. */
  getSortValue: (session: SessionResult, totals: Totals) => number;
}

function getWeekdayIndex(session: SessionResult): number {
  return new Date(getLocalStartTime(session)).getUTCDay();
}

function getStakesKey(session: SessionResult): string | undefined {
  const bigBlind = getCashBigBlind(session);
  return bigBlind === null ? undefined : `${session.currency}-${session.smallBlind}-${bigBlind}`;
}

const GROUPINGS: Record<Grouping, GroupingDefinition> = {
  day: {
    getKey: (session) => getDayStart(getLocalStartTime(session)),
    getLabel: (session) => formatStartDate(session),
    getSortValue: (session) => -getLocalStartTime(session),
  },
  month: {
    getKey: (session) => getMonthStart(getLocalStartTime(session)),
    getLabel: (session) => formatMonthAndYear(getLocalStartTime(session)),
    getSortValue: (session) => -getLocalStartTime(session),
  },
  venue: {
    getKey: ({ venue }) => venue?.id,
    getLabel: ({ venue }) => venue?.name,
    getSortValue: (_session, { profit }) => -profit,
  },
  weekday: {
    getKey: getWeekdayIndex,
    getLabel: (session) => getWeekdayName(getWeekdayIndex(session)),
    // Sunday (index 0) is last, so that the weekend's rows are adjacent.
    getSortValue: (session) => getWeekdayIndex(session) || 7,
  },
  timeSlot: {
    getKey: (session) => getTimeSlot(session)?.fromHour,
    getLabel: (session) => getTimeSlot(session)?.label,
    getSortValue: (session) => TIME_SLOTS.findIndex((slot) => slot === getTimeSlot(session)),
  },
  length: {
    getKey: ({ durationMs }) => getLengthBucket(durationMs)?.fromHour,
    getLabel: ({ durationMs }) => getLengthBucket(durationMs)?.label,
    getSortValue: ({ durationMs }) => durationMs ?? 0,
  },
  stakes: {
    getKey: getStakesKey,
    getLabel: formatStakes,
    // The ratio of the blinds is at most 1, so it only orders equal big blinds: 2/5, then 5/5.
    getSortValue: ({ smallBlind, bigBlind }) =>
      bigBlind ? bigBlind + (smallBlind ?? 0) / bigBlind : 0,
  },
  game: {
    getKey: ({ game }) => game.toLowerCase(),
    getLabel: ({ game }) => game,
    getSortValue: (_session, { sessionCount }) => -sessionCount,
  },
};

export function isGrouping(value: unknown): value is Grouping {
  return Object.keys(GROUPINGS).some((grouping) => grouping === value);
}

export function getGroupKey(session: SessionResult, grouping: Grouping): string {
  return String(GROUPINGS[grouping].getKey(session) ?? UNKNOWN_KEY);
}

/**
 * Partitions sessions of one currency into groups, in display order. Those that lack the value form
 * a last group, "Unknown", so the groups add up to the total.
 */
export function groupSessions(
  sessions: readonly SessionResult[],
  grouping: Grouping,
): SessionGroup[] {
  const membersByKey = new Map<string, [SessionResult, ...SessionResult[]]>();
  for (const session of sessions) {
    const key = getGroupKey(session, grouping);
    const members = membersByKey.get(key);
    if (members) members.push(session);
    else membersByKey.set(key, [session]);
  }

  const { getLabel, getSortValue } = GROUPINGS[grouping];
  return [...membersByKey]
    .map(([key, members]) => {
      const totals = calculateTotals(members);
      const isUnknown = key === UNKNOWN_KEY;
      const label = isUnknown ? 'Unknown' : (getLabel(members[0]) ?? '');
      return {
        group: { key, label, sessions: members, totals },
        sortValue: isUnknown ? Infinity : getSortValue(members[0], totals),
      };
    })
    .sort((a, b) => a.sortValue - b.sortValue)
    .map(({ group }) => group);
}
