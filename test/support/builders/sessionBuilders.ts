import {
  createBlankSessionInput,
  type SessionInput,
} from '@poker-journal/journal/sessions/session';
import { HOUR_MS } from '@poker-journal/journal/time/duration';

/** A Friday evening. */
export const TEST_NOW = Date.parse('2027-01-22T23:00:00Z');

/** Returns a 2/5 session at River Club, in for $500 since 18:00 UTC. */
export function buildLiveSession(overrides: Partial<SessionInput> = {}): SessionInput {
  return {
    ...createBlankSessionInput({
      currency: 'USD',
      startedAt: TEST_NOW - 5 * HOUR_MS,
      utcOffsetMinutes: 0,
    }),
    venueName: 'River Club',
    game: 'NLH',
    smallBlind: 200,
    bigBlind: 500,
    buyIn: 50_000,
    status: 'live',
    hasStartTime: true,
    ...overrides,
  };
}

/** Returns the session of buildLiveSession, ended after four hours with a profit of $400. */
export function buildEndedSession(overrides: Partial<SessionInput> = {}): SessionInput {
  const session = buildLiveSession(overrides);
  return {
    ...session,
    status: 'ended',
    cashOut: 90_000,
    endedAt: session.startedAt + 4 * HOUR_MS,
    ...overrides,
  };
}
