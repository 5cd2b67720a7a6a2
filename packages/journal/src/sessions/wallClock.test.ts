import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../time/duration.ts';
import {
  createDeviceStart,
  fromWallClockTime,
  moveSessionStart,
  toWallClockTime,
} from './wallClock.ts';

const TAIPEI_SESSION = { startedAt: Date.parse('2026-10-31T22:00+08:00'), utcOffsetMinutes: 480 };

beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
});
afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([
  ['no clock change', '2026-10-24T22:00-04:00', '2026-10-25T04:00Z', 6],
  ['the clocks going back', '2026-10-31T22:00-04:00', '2026-11-01T04:00Z', 7],
  ['the clocks going forward', '2027-03-13T22:00-05:00', '2027-03-14T04:00Z', 5],
])(
  'a session from 10 PM to 4 AM with %s has its real length',
  (_name, start, end, expectedHours) => {
    const session = createDeviceStart(Date.parse(start));
    const endedAt = fromWallClockTime(session, Date.parse(end));
    expect((endedAt - session.startedAt) / HOUR_MS).toBe(expectedHours);
  },
);

it('shows a session from another time zone by its own clock', () => {
  expect(toWallClockTime(TAIPEI_SESSION, TAIPEI_SESSION.startedAt)).toBe(
    Date.parse('2026-10-31T22:00Z'),
  );
});

it('keeps the offset of a session from another time zone when its start moves', () => {
  expect(moveSessionStart(TAIPEI_SESSION, 0).utcOffsetMinutes).toBe(480);
});

it('takes the summer offset when a local winter session moves to July', () => {
  const session = createDeviceStart(Date.parse('2027-01-22T20:00-05:00'));
  expect(moveSessionStart(session, Date.parse('2026-07-01T20:00-04:00')).utcOffsetMinutes).toBe(
    -240,
  );
});
