import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { normalizeVenueName, type Venue } from '@poker-journal/journal/venue';
import { splitIntoChunks } from '../database/chunks.ts';
import { insertImportedRecords, type Writer } from '../records/writer.ts';
import { toSessionColumns } from '../sessions/sessionColumns.ts';
import { readVenuesById } from '../sessions/venues.ts';
import type { Store } from '../store.ts';
import { hashName, selectNewSessions, type NewSession } from './duplicates.ts';

/** Inserts the venues that the journal lacks, and returns every venue's ID by normalized name. */
async function resolveVenueIds(
  writer: Writer,
  sessions: readonly NewSession[],
): Promise<Map<string, string>> {
  const storedVenues = [...(await readVenuesById(writer)).values()];
  const venueIds = new Map(storedVenues.map(({ id, name }) => [normalizeVenueName(name), id]));
  const newVenues: Venue[] = [];
  for (const name of new Set(sessions.map(({ venueName }) => venueName))) {
    if (name === '' || venueIds.has(normalizeVenueName(name))) continue;
    const id = `venue_${hashName(normalizeVenueName(name))}`;
    venueIds.set(normalizeVenueName(name), id);
    newVenues.push({ id, name });
  }
  await insertImportedRecords(writer, 'venues', newVenues);
  return venueIds;
}

async function insertSessions(
  writer: Writer,
  sessions: readonly NewSession[],
  venueIds: ReadonlyMap<string, string>,
): Promise<void> {
  const records = sessions.map((session) => {
    const { id } = session;
    const venueId = venueIds.get(normalizeVenueName(session.venueName)) ?? null;
    const entry = { session_id: id, at: null };
    return {
      session: { ...toSessionColumns(session, venueId), id, source: 'import' as const },
      rebuys: session.rebuyAmounts.map((amount, index) => ({
        ...entry,
        id: `${id}_rebuy${index}`,
        amount,
        stack_after: null,
        currency: session.currency,
      })),
      tags: session.tagIds.map((tagId) => ({
        ...entry,
        id: `${id}_tag${tagId}`,
        tag_id: tagId,
        hand_id: null,
      })),
    };
  });
  // Sessions enter the outbox last, so that no device shows one before its rebuys.
  await insertImportedRecords(
    writer,
    'rebuys',
    records.flatMap(({ rebuys }) => rebuys),
  );
  await insertImportedRecords(
    writer,
    'tag_events',
    records.flatMap(({ tags }) => tags),
  );
  await insertImportedRecords(
    writer,
    'sessions',
    records.map(({ session }) => session),
  );
}

/** Adds the sessions that the journal lacks in one transaction, and returns how many those were. */
export function importSessions(
  store: Store,
  sessions: readonly ImportedSession[],
  onProgress?: (fraction: number) => void,
): Promise<number> {
  return store.runTransaction(async (writer) => {
    const newSessions = await selectNewSessions(writer, sessions);
    const venueIds = await resolveVenueIds(writer, newSessions);
    const chunks = splitIntoChunks(newSessions);
    for (const [index, chunk] of chunks.entries()) {
      await insertSessions(writer, chunk, venueIds);
      onProgress?.((index + 1) / chunks.length);
    }
    return newSessions.length;
  });
}
