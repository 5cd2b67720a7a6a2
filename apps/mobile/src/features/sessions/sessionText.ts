import { formatStakes } from '@poker-journal/journal/sessions/game';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { formatClockTime } from '@poker-journal/journal/time/format';
import { toLocalTime } from '@poker-journal/journal/time/localTime';
import { useServices } from '../../services/services.ts';

export const HIDDEN_AMOUNT = '••••';

/** Joins the parts that are not empty with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getVenueName(session: SessionSummary): string {
  return session.venue?.name ?? 'No venue';
}

/** Returns "River Club · 2/5". */
export function formatSessionTitle(session: SessionSummary): string {
  return joinParts(getVenueName(session), formatStakes(session));
}

/** Returns the function that formats an instant as a clock time at the session's UTC offset. */
export function useSessionTimeFormatter({
  utcOffsetMinutes,
}: Pick<SessionSummary, 'utcOffsetMinutes'>): (instant: number) => string {
  const { uses24HourClock } = useServices();
  return (instant) => formatClockTime(toLocalTime(instant, utcOffsetMinutes), uses24HourClock);
}
