import { getTimeSlot, TIME_SLOTS, type TimeSlot } from './buckets.ts';
import type { SessionResult } from './sessionResult.ts';

/** Maps a session's ID to the decision scores of its scored hands. */
export type ScoresBySession = ReadonlyMap<string, readonly number[]>;

export interface SlotQuality {
  timeSlot: TimeSlot;
  handCount: number;
  /** Null without a scored hand. */
  meanScore: number | null;
  /** Whether meanScore is the lowest, and lower than that of some other slot. */
  isWorst: boolean;
}

/** Returns one element for each time slot. A hand counts in the slot of its session's start. */
export function calculateDecisionQuality(
  sessions: readonly SessionResult[],
  scoresBySession: ScoresBySession,
): SlotQuality[] {
  const scoresBySlot = new Map<TimeSlot, number[]>(TIME_SLOTS.map((timeSlot) => [timeSlot, []]));
  for (const session of sessions) {
    const scores = scoresBySession.get(session.id);
    if (!scores) continue;
    const timeSlot = getTimeSlot(session);
    if (timeSlot) scoresBySlot.get(timeSlot)?.push(...scores);
  }
  const slots = [...scoresBySlot].map(([timeSlot, scores]) => {
    const handCount = scores.length;
    const totalScore = scores.reduce((total, score) => total + score, 0);
    return { timeSlot, handCount, meanScore: handCount > 0 ? totalScore / handCount : null };
  });

  const meanScores = slots.flatMap(({ meanScore }) => meanScore ?? []);
  const minScore = Math.min(...meanScores);
  const hasDifference = minScore < Math.max(...meanScores);
  return slots.map((slot) => ({ ...slot, isWorst: hasDifference && slot.meanScore === minScore }));
}
