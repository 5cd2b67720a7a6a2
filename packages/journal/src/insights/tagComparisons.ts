import { TAGS } from '../tags/catalogue.ts';
import type { Tag } from '../tags/tag.ts';
import { MIN_SAMPLE_SIZE } from './rateEstimate.ts';
import type { SessionResult } from './sessionResult.ts';
import { isWin } from './totals.ts';

/** Maps a session's ID to its distinct tag IDs. A session without a tag has no entry. */
export type TagIdsBySession = ReadonlyMap<string, readonly number[]>;

interface WinCounts {
  sessionCount: number;
  winCount: number;
}

export interface WinSample extends WinCounts {
  /** A fraction of 1. */
  winRate: number;
}

export interface TagComparison {
  tag: Tag;
  withTag: WinSample;
  withoutTag: WinSample;
  /** withTag.winRate less withoutTag.winRate. */
  difference: number;
}

/** A used tag, and the sessions that each side lacks to reach MIN_SAMPLE_SIZE. */
export interface PendingTag {
  tag: Tag;
  missingWithCount: number;
  missingWithoutCount: number;
}

export interface TagComparisons {
  /** Largest absolute difference first. */
  comparisons: TagComparison[];
  /** Fewest missing sessions first. */
  pendingTags: PendingTag[];
}

function countWinsByTag(
  sessions: readonly SessionResult[],
  tagIdsBySession: TagIdsBySession,
): Map<number, WinCounts> {
  const countsByTagId = new Map<number, WinCounts>();
  for (const session of sessions) {
    const winCount = isWin(session) ? 1 : 0;
    for (const tagId of tagIdsBySession.get(session.id) ?? []) {
      const counts = countsByTagId.get(tagId);
      if (counts) {
        counts.sessionCount += 1;
        counts.winCount += winCount;
      } else {
        countsByTagId.set(tagId, { sessionCount: 1, winCount });
      }
    }
  }
  return countsByTagId;
}

function createWinSample(sessionCount: number, winCount: number): WinSample {
  return { sessionCount, winCount, winRate: winCount / sessionCount };
}

function countMissingSessions({ missingWithCount, missingWithoutCount }: PendingTag): number {
  return missingWithCount + missingWithoutCount;
}

/** Compares the win rate with and without each tag that one of sessions has. */
export function compareTags(
  sessions: readonly SessionResult[],
  tagIdsBySession: TagIdsBySession,
): TagComparisons {
  // An imported session had no way to be tagged, so its lack of tags is no evidence.
  const eligibleSessions = sessions.filter(
    ({ id, source }) => source !== 'import' || tagIdsBySession.has(id),
  );
  const totalWinCount = eligibleSessions.filter(isWin).length;
  const countsByTagId = countWinsByTag(eligibleSessions, tagIdsBySession);

  const comparisons: TagComparison[] = [];
  const pendingTags: PendingTag[] = [];
  for (const tag of TAGS) {
    const counts = countsByTagId.get(tag.id);
    if (!counts) continue;
    const withoutCount = eligibleSessions.length - counts.sessionCount;
    if (Math.min(counts.sessionCount, withoutCount) < MIN_SAMPLE_SIZE) {
      pendingTags.push({
        tag,
        missingWithCount: Math.max(0, MIN_SAMPLE_SIZE - counts.sessionCount),
        missingWithoutCount: Math.max(0, MIN_SAMPLE_SIZE - withoutCount),
      });
      continue;
    }
    const withTag = createWinSample(counts.sessionCount, counts.winCount);
    const withoutTag = createWinSample(withoutCount, totalWinCount - counts.winCount);
    comparisons.push({
      tag,
      withTag,
      withoutTag,
      difference: withTag.winRate - withoutTag.winRate,
    });
  }
  return {
    comparisons: comparisons.sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference)),
    pendingTags: pendingTags.sort((a, b) => countMissingSessions(a) - countMissingSessions(b)),
  };
}
