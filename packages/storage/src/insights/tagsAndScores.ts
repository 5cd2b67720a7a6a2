import type { ScoresBySession } from '@poker-journal/journal/insights/decisionQuality';
import type { TagIdsBySession } from '@poker-journal/journal/insights/tagComparisons';
import { sql } from 'kysely';
import type { Reader } from '../store.ts';

/** The tables that TagsAndScores is read from. */
export const TAG_AND_SCORE_TABLES = ['tag_events', 'hands'] as const;

export interface TagsAndScores {
  tagIdsBySession: TagIdsBySession;
  scoresBySession: ScoresBySession;
}

interface SessionValuesRow {
  session_id: string;
  /** A JSON array of numbers. */
  values_json: string;
}

function indexBySession(rows: readonly SessionValuesRow[]): Map<string, number[]> {
  return new Map(rows.map((row) => [row.session_id, JSON.parse(row.values_json)]));
}

/** Returns the tags and decision scores of every session. The calculations apply the filter. */
export async function readTagsAndScores({ database }: Reader): Promise<TagsAndScores> {
  const tagRows = await database
    .selectFrom('tag_events')
    .select(['session_id', sql<string>`json_group_array(distinct tag_id)`.as('values_json')])
    .where('deleted', '=', 0)
    .groupBy('session_id')
    .execute();
  const scoreRows = await database
    .selectFrom('hands')
    .select(['session_id', sql<string>`json_group_array(decision_score)`.as('values_json')])
    .where('deleted', '=', 0)
    .where('decision_score', 'is not', null)
    .groupBy('session_id')
    .execute();
  return { tagIdsBySession: indexBySession(tagRows), scoresBySession: indexBySession(scoreRows) };
}
