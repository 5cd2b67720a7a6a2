import { DEFAULT_GAME } from '@poker-journal/journal/sessions/game';
import { toGameSetup, type GameSetup } from '@poker-journal/journal/sessions/presets';
import {
  createBlankSessionInput,
  type SessionInput,
  type SessionSummary,
} from '@poker-journal/journal/sessions/session';
import { createDeviceStart } from '@poker-journal/journal/sessions/wallClock';
import { readLocalValue } from '../localValues.ts';
import {
  DEFAULT_CURRENCY,
  DEFAULT_CURRENCY_CHANGED_AT,
  FALLBACK_CURRENCY,
} from '../preferences.ts';
import type { Reader, Store } from '../store.ts';
import { listSessions, type SessionFilter } from './sessionSummaries.ts';
import { findVenueByName, listVenues } from './venues.ts';

const SCANNED_SESSION_COUNT = 10;

/** Returns whether changeGame started session, so that its buyIn is a carried-over stack. */
function isContinuation(session: SessionSummary, previous: SessionSummary | undefined): boolean {
  return session.startedAt === previous?.endedAt && session.buyIn === previous.cashOut;
}

/** Returns the set-up of the latest matching session that is not a continuation. */
async function findLastGameSetup(reader: Reader, filter: SessionFilter): Promise<GameSetup | null> {
  const sessions = await listSessions(reader, filter, SCANNED_SESSION_COUNT);
  const lastSession = sessions.find(
    (session, index) => !isContinuation(session, sessions[index + 1]),
  );
  return lastSession ? toGameSetup(lastSession) : null;
}

export async function findVenueGameSetup(
  reader: Reader,
  venueName: string,
): Promise<GameSetup | null> {
  const venue = findVenueByName(await listVenues(reader), venueName);
  return venue ? findLastGameSetup(reader, { venueId: venue.id }) : null;
}

/**
 * Returns an ended session dated today, prefilled from the last session. If the default currency
 * was changed after that session started, only a session in the default currency prefills it.
 */
export async function readNewSessionInput(store: Store): Promise<SessionInput> {
  const defaultCurrency = (await readLocalValue(store, DEFAULT_CURRENCY)) ?? FALLBACK_CURRENCY;
  const changedAt = await readLocalValue(store, DEFAULT_CURRENCY_CHANGED_AT);
  const [lastSession] = await listSessions(store, {}, 1);
  const currency =
    lastSession && lastSession.startedAt > changedAt ? lastSession.currency : defaultCurrency;
  return {
    ...createBlankSessionInput({ currency, ...createDeviceStart(store.getNow()) }),
    game: DEFAULT_GAME,
    ...(await findLastGameSetup(store, { currency })),
  };
}
