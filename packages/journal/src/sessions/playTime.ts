import { HOUR_MS, MINUTE_MS } from '../time/duration.ts';
import type { Session, SessionBreak, SessionValues } from './session.ts';

type BreakTimes = Pick<SessionBreak, 'startedAt' | 'endedAt'>;

/** A live session with no entry for this long asks "Still playing?". */
export const INACTIVITY_THRESHOLD_MS = 4 * HOUR_MS;

/**
 * Returns the time from startedAt to until that lies outside every break. Breaks may overlap (two
 * devices can each pause) and may extend past either end.
 */
export function calculatePlayTime(
  startedAt: number,
  until: number,
  breaks: readonly BreakTimes[],
): number {
  let playTimeMs = 0;
  let resumedAt = startedAt;
  for (const sessionBreak of [...breaks].sort((a, b) => a.startedAt - b.startedAt)) {
    playTimeMs += Math.max(0, Math.min(sessionBreak.startedAt, until) - resumedAt);
    resumedAt = Math.max(resumedAt, sessionBreak.startedAt, sessionBreak.endedAt ?? until);
  }
  return playTimeMs + Math.max(0, until - resumedAt);
}

/** Returns the time played in an ended session, or null if it is unknown. */
export function calculateDuration(
  session: Pick<
    SessionValues,
    'startedAt' | 'hasStartTime' | 'endedAt' | 'statedMinutes' | 'breakMinutes'
  >,
  breaks: readonly BreakTimes[],
): number | null {
  const { startedAt, hasStartTime, endedAt, statedMinutes, breakMinutes } = session;
  const durationMs =
    hasStartTime && endedAt !== null
      ? calculatePlayTime(startedAt, endedAt, breaks) - breakMinutes * MINUTE_MS
      : (statedMinutes ?? 0) * MINUTE_MS;
  return durationMs > 0 ? durationMs : null;
}

export function isPaused(session: Pick<Session, 'status' | 'breaks'>): boolean {
  return session.status === 'live' && session.breaks.some(({ endedAt }) => endedAt === null);
}
