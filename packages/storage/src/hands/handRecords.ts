import type { Currency } from '@poker-journal/journal/currency';
import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { mapHandAmounts } from '@poker-journal/poker/hand/amounts';
import { MAX_SEAT_COUNT, MIN_SEAT_COUNT, type Hand } from '@poker-journal/poker/hand/hand';
import { listPositions, type Position } from '@poker-journal/poker/hand/positions';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { HandRow } from '../database/schema.ts';
import { parseFieldVersions, type Version } from '../records/version.ts';
import {
  listSessions,
  LOCAL_START_TIME,
  SESSION_SUMMARY_TABLES,
} from '../sessions/sessionSummaries.ts';
import { listVenueRecordIds, readVenuesById } from '../sessions/venues.ts';
import type { Reader } from '../store.ts';
import { rescaleStoredAmounts } from './storedAmounts.ts';

/** The tables that a HandRecord is read from. */
export const HAND_TABLES = [...SESSION_SUMMARY_TABLES, 'hands', 'tag_events'] as const;

export interface HandRecord {
  id: string;
  session: SessionSummary;
  /** When recording started, which for a hand added afterwards is after the session. */
  createdAt: number;
  hand: Hand;
  /** Of the amounts in hand. */
  currency: Currency;
  /** Changes with hand, and not with the notes, tags or score. */
  version: Version;
  notes: string;
  tagIds: number[];
  decisionScore: number | null;
}

export interface HandFilter {
  id?: string;
  sessionId?: string;
  venueId?: string;
  outcome?: 'won' | 'lost';
  position?: Position;
  /** Null selects the hands that have no score. */
  decisionScore?: number | null;
}

const RESULT = sql<number>`(hand_json ->> '$.outcome.result')`;
const TAG_IDS_JSON = sql<string>`(
  select json_group_array(distinct tag_id) from tag_events
  where session_id = hands.session_id and deleted = 0 and hand_id = hands.id
)`;
/** SQLite's value for "no limit". */
const NO_LIMIT = -1;

function buildPositionCondition(position: Position): Expression<SqlBool> {
  const seats = [];
  for (let seatCount = MIN_SEAT_COUNT; seatCount <= MAX_SEAT_COUNT; seatCount++) {
    seats.push(sql`(${seatCount}, ${listPositions(seatCount).indexOf(position)})`);
  }
  return sql`(
    json_array_length(hand_json, '$.play.setup.stacks'), hand_json ->> '$.play.setup.heroSeatIndex'
  ) in (values ${sql.join(seats)})`;
}

/** Pairs each row with its session, and leaves out the rows of a deleted one. */
export async function attachSessions<Row extends { session_id: string }>(
  reader: Reader,
  rows: Row[],
): Promise<{ row: Row; session: SessionSummary }[]> {
  const sessions = await listSessions(reader, { ids: rows.map((row) => row.session_id) });
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return rows.flatMap((row) => {
    const session = sessionsById.get(row.session_id);
    return session ? [{ row, session }] : [];
  });
}

function toHandRecord(
  row: HandRow & { tag_ids_json: string },
  session: SessionSummary,
): HandRecord {
  const stored = { value: JSON.parse(row.hand_json), currency: row.currency };
  const { value, currency } = rescaleStoredAmounts<Hand>(stored, session.currency, mapHandAmounts);
  return {
    id: row.id,
    session,
    createdAt: row.created_at,
    hand: value,
    currency,
    version: parseFieldVersions(row.updated_at).hand ?? '',
    notes: row.notes_text,
    tagIds: JSON.parse(row.tag_ids_json),
    decisionScore: row.decision_score,
  };
}

/** Returns the matching hands: the latest session first, and within it the latest hand. */
export async function listHands(
  reader: Reader,
  { id, sessionId, venueId, outcome, position, decisionScore }: HandFilter = {},
  { offset = 0, limit = NO_LIMIT }: { offset?: number; limit?: number } = {},
): Promise<HandRecord[]> {
  // A cross join makes sessions the outer loop, so a page is read in index order and stops early.
  let query = reader.database
    .selectFrom('sessions')
    .crossJoin('hands')
    .whereRef('hands.session_id', '=', 'sessions.id')
    .selectAll('hands')
    .select(TAG_IDS_JSON.as('tag_ids_json'))
    .where('hands.deleted', '=', 0)
    .where('sessions.deleted', '=', 0);
  if (id !== undefined) {
    const parentId = reader.database.selectFrom('hands').select('session_id').where('id', '=', id);
    query = query.where('sessions.id', '=', parentId).where('hands.id', '=', id);
  }
  if (sessionId !== undefined) query = query.where('sessions.id', '=', sessionId);
  if (outcome) query = query.where(RESULT, outcome === 'won' ? '>' : '<', 0);
  if (position) query = query.where(buildPositionCondition(position));
  if (decisionScore !== undefined) query = query.where('decision_score', 'is', decisionScore);
  if (venueId) {
    query = query.where(
      'venue_id',
      'in',
      listVenueRecordIds(await readVenuesById(reader), venueId),
    );
  }
  const rows = await query
    .orderBy(LOCAL_START_TIME, 'desc')
    .orderBy('sessions.id')
    .orderBy('hands.created_at', 'desc')
    .orderBy('hands.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return (await attachSessions(reader, rows)).map(({ row, session }) => toHandRecord(row, session));
}

/** Returns null if the hand or its session is missing or deleted. */
export async function findHand(reader: Reader, handId: string): Promise<HandRecord | null> {
  const [record] = await listHands(reader, { id: handId });
  return record ?? null;
}
