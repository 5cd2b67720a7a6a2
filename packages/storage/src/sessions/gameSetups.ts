import { toGameSetup, type GameSetup } from '@poker-journal/journal/sessions/presets';
import type { Reader } from '../store.ts';
import { listSessions } from './sessionSummaries.ts';
import { findVenueByName, listVenues } from './venues.ts';

/** Returns the set-up of the latest session, at venueId if given, or null if there is none. */
export async function findLastGameSetup(
  reader: Reader,
  venueId?: string,
): Promise<GameSetup | null> {
  const [session] = await listSessions(reader, { venueId }, 1);
  return session ? toGameSetup(session) : null;
}

export async function findVenueGameSetup(
  reader: Reader,
  venueName: string,
): Promise<GameSetup | null> {
  const venue = findVenueByName(await listVenues(reader), venueName);
  return venue ? findLastGameSetup(reader, venue.id) : null;
}
