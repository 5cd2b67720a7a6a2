// Forms show and take the times that the player read on a clock. In the session's own time zone
// these follow a daylight-saving change during the session, so that its duration is right.

import {
  fromDeviceLocalTime,
  getDeviceUtcOffset,
  toDeviceLocalTime,
  toLocalTime,
  type LocalTime,
} from '../time/localTime.ts';
import type { SessionValues } from './session.ts';

export type SessionStart = Pick<SessionValues, 'startedAt' | 'utcOffsetMinutes'>;

function isInDeviceTimeZone({ startedAt, utcOffsetMinutes }: SessionStart): boolean {
  return getDeviceUtcOffset(startedAt) === utcOffsetMinutes;
}

export function toWallClockTime(session: SessionStart, instant: number): LocalTime {
  return isInDeviceTimeZone(session)
    ? toDeviceLocalTime(instant)
    : toLocalTime(instant, session.utcOffsetMinutes);
}

export function fromWallClockTime(session: SessionStart, localTime: LocalTime): number {
  return isInDeviceTimeZone(session)
    ? fromDeviceLocalTime(localTime)
    : toLocalTime(localTime, -session.utcOffsetMinutes);
}

export function createDeviceStart(startedAt: number): SessionStart {
  return { startedAt, utcOffsetMinutes: getDeviceUtcOffset(startedAt) };
}

/** A session from another time zone keeps its offset. */
export function moveSessionStart(session: SessionStart, startedAt: number): SessionStart {
  return isInDeviceTimeZone(session)
    ? createDeviceStart(startedAt)
    : { startedAt, utcOffsetMinutes: session.utcOffsetMinutes };
}
