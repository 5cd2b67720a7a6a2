import { isNoLimitHoldem } from '@poker-journal/journal/sessions/game';
import { getLocalStartTime, type SessionSummary } from '@poker-journal/journal/sessions/session';
import type { Hand } from '@poker-journal/poker/hand/hand';
import { createRandomGenerator, type RandomGenerator } from '@poker-journal/poker/random';
import { insertRecords, type NewRecord } from '@poker-journal/storage/records/writer';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import type { Store } from '@poker-journal/storage/store';
import { simulateHand } from './simulateHand.ts';

const SEED = 5;
/** The latest sessions have several hands, most of them not scored yet. */
const RECENT_SESSION_COUNT = 3;
const NOTE_PROBABILITY = 0.45;
/** The mean decision score of each six hours from midnight, by the session's start. */
const MEAN_SCORES = [2.3, 4.1, 3.9, 3.3];

function getNote({ outcome }: Hand): string {
  const isShowdown = outcome.shownCards.length > 0;
  if (outcome.result > 0) {
    return isShowdown ? 'Could I have got one more bet in?' : 'Long tank before the fold.';
  }
  return isShowdown ? 'This player always has it here.' : 'Not sure about this fold.';
}

function getScore(session: SessionSummary, getRandom: RandomGenerator): number {
  const startHour = new Date(getLocalStartTime(session)).getUTCHours();
  const meanScore = MEAN_SCORES[Math.floor(startHour / 6)] ?? 3;
  return Math.round(meanScore + 2.4 * (getRandom() - 0.5));
}

/** Adds seeded hands to about half of the ended sessions. */
export async function insertSampleHands(store: Store): Promise<void> {
  const getRandom = createRandomGenerator(SEED);
  const sessions = await listSessions(store, { status: 'ended' });
  const rows = sessions.flatMap((session, sessionIndex) => {
    const { smallBlind, bigBlind, durationMs } = session;
    if (!isNoLimitHoldem(session.game) || !smallBlind || !bigBlind || !durationMs) return [];
    const isRecent = sessionIndex < RECENT_SESSION_COUNT;
    const handCount = Math.round(getRandom()) + (isRecent ? 2 : 0);
    return Array.from({ length: handCount }, (_, handIndex): NewRecord<'hands'> => {
      const hand = simulateHand({ smallBlind, bigBlind }, getRandom);
      return {
        id: store.createId(),
        session_id: session.id,
        created_at: session.startedAt + Math.floor(getRandom() * durationMs),
        hand_json: JSON.stringify(hand),
        currency: session.currency,
        notes_text: getRandom() < NOTE_PROBABILITY ? getNote(hand) : '',
        decision_score: handIndex === 0 ? getScore(session, getRandom) : null,
      };
    });
  });
  await store.runTransaction((writer) => insertRecords(writer, 'hands', rows));
}
