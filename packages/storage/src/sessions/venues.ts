import { assertNoFieldErrors } from '@poker-journal/journal/ruleError';
import { findVenueNameErrors } from '@poker-journal/journal/sessions/validation';
import { normalizeVenueName, type Venue } from '@poker-journal/journal/venue';
import { insertRecord, updateRecord, type Writer } from '../records/writer.ts';
import type { Reader, Store } from '../store.ts';

export interface VenueUsage extends Venue {
  sessionCount: number;
}

/**
 * Maps each venue record's ID to the venue shown for it. Records with the same normalized name,
 * which two devices or a merge produce, are all shown as the one with the lowest ID.
 */
export async function readVenuesById({ database }: Reader): Promise<Map<string, Venue>> {
  const rows = await database.selectFrom('venues').select(['id', 'name']).orderBy('id').execute();
  const venuesByName = new Map<string, Venue>();
  const venuesById = new Map<string, Venue>();
  for (const { id, name } of rows) {
    const normalizedName = normalizeVenueName(name);
    const venue = venuesByName.get(normalizedName) ?? { id, name };
    venuesByName.set(normalizedName, venue);
    venuesById.set(id, venue);
  }
  return venuesById;
}

/** Returns the IDs of all records that are shown as the same venue as venueId. */
export function listVenueRecordIds(venuesById: Map<string, Venue>, venueId: string): string[] {
  const venue = venuesById.get(venueId);
  return [...venuesById.keys()].filter((id) => venuesById.get(id) === venue);
}

export function findVenueByName<Item extends Venue>(
  venues: Iterable<Item>,
  name: string,
): Item | undefined {
  const normalizedName = normalizeVenueName(name);
  return [...venues].find((venue) => normalizeVenueName(venue.name) === normalizedName);
}

/** Returns the venues that have a session, most recently played first. */
export async function listVenues(reader: Reader): Promise<VenueUsage[]> {
  const venuesById = await readVenuesById(reader);
  const rows = await reader.database
    .selectFrom('sessions')
    .select(({ fn }) => ['venue_id', fn.countAll<number>().as('session_count')])
    .where('deleted', '=', 0)
    .groupBy('venue_id')
    .orderBy(({ fn }) => fn.max('started_at'), 'desc')
    .execute();

  const sessionCounts = new Map<Venue, number>();
  for (const row of rows) {
    const venue = row.venue_id === null ? undefined : venuesById.get(row.venue_id);
    if (venue) sessionCounts.set(venue, (sessionCounts.get(venue) ?? 0) + row.session_count);
  }
  return [...sessionCounts].map(([venue, sessionCount]) => ({ ...venue, sessionCount }));
}

/** Returns the ID of the venue called name, created if needed, or null if name is blank. */
export async function resolveVenueId(writer: Writer, name: string): Promise<string | null> {
  if (name.trim() === '') return null;
  const venue = findVenueByName((await readVenuesById(writer)).values(), name);
  return venue?.id ?? insertRecord(writer, 'venues', { name: name.trim() });
}

/**
 * Giving a venue the name of another merges them. No session is rewritten, so one that another
 * device adds to either venue meanwhile joins the merged venue too.
 */
export async function renameVenue(store: Store, venueId: string, name: string): Promise<void> {
  assertNoFieldErrors(findVenueNameErrors(name));
  await store.runTransaction(async (writer) => {
    const venuesById = await readVenuesById(writer);
    const targetVenue = findVenueByName(venuesById.values(), name);
    const recordIds = [venueId, targetVenue?.id ?? venueId].flatMap((id) =>
      listVenueRecordIds(venuesById, id),
    );
    for (const id of new Set(recordIds)) {
      await updateRecord(writer, 'venues', id, { name: name.trim() });
    }
  });
}
