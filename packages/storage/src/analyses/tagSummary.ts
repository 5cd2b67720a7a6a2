import { MAX_RECENT_TAG_COUNT, type TagSummary } from '@poker-journal/api/analysis';
import { getTimeInSession } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import type { HandRecord } from '../hands/handRecords.ts';
import type { Reader } from '../store.ts';

const RECENT_PERIOD_MS = 30 * DAY_MS;

/** A tag without a time counts at the start of its session. */
function listRecentTags({ database }: Reader, now: number): Promise<TagSummary['recentTags']> {
  return database
    .selectFrom('tag_events')
    .innerJoin('sessions', 'sessions.id', 'tag_events.session_id')
    .select(({ fn }) => ['tag_id as tagId', fn.countAll<number>().as('count')])
    .where('tag_events.deleted', '=', 0)
    .where('sessions.deleted', '=', 0)
    .where(({ fn }) => fn.coalesce('at', 'started_at'), '>=', now - RECENT_PERIOD_MS)
    .groupBy('tag_id')
    .orderBy('count', 'desc')
    .orderBy('tag_id')
    .limit(MAX_RECENT_TAG_COUNT)
    .execute();
}

/** Returns the hand's own tags, and the session's tags that are known to precede the hand. */
async function listSessionTagIds({ database }: Reader, record: HandRecord): Promise<number[]> {
  const handTime = getTimeInSession(record.session, record.createdAt) ?? -Infinity;
  const events = await database
    .selectFrom('tag_events')
    .select(['tag_id', 'at', 'hand_id'])
    .where('session_id', '=', record.session.id)
    .where('deleted', '=', 0)
    .orderBy('at')
    .execute();
  const earlierEvents = events.filter(
    (event) => event.hand_id === record.id || (event.at !== null && event.at <= handTime),
  );
  return [...new Set(earlierEvents.map((event) => event.tag_id))];
}

export async function getTagSummary(
  reader: Reader,
  record: HandRecord,
  now: number,
): Promise<TagSummary> {
  return {
    recentTags: await listRecentTags(reader, now),
    sessionTagIds: await listSessionTagIds(reader, record),
  };
}
