import { insertRecord } from '@poker-journal/storage/records/writer';
import { pauseSession } from '@poker-journal/storage/sessions/breaks';
import {
  saveQuickNote,
  saveRebuy,
  saveStackUpdate,
  saveTagEvent,
} from '@poker-journal/storage/sessions/entries';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { CANNED_EXTRACTION } from '../../../dev/fakes/fakeVoiceExtractor.ts';
import { buildMetrics } from '../builders/analysisBuilders.ts';
import { buildCalculation } from '../builders/calculationBuilders.ts';
import { addHand, buildPlay } from '../builders/handBuilders.ts';
import { buildLiveSession } from '../builders/sessionBuilders.ts';

export const PRIVATE_TEXT = 'Seat 4 never bluffs 河牌';

/** Adds a record to every journal table, and returns the ID of their session. */
export async function fillJournal(store) {
  const sessionId = await startSession(store, buildLiveSession({ notes: ` ${PRIVATE_TEXT}\n` }));
  await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: 25_000 });
  await saveStackUpdate(store, { sessionId, stack: 61_000 });
  await saveQuickNote(store, { sessionId, text: PRIVATE_TEXT });
  await saveTagEvent(store, { sessionId, tagId: 1 });
  await pauseSession(store, sessionId);
  const handId = await addHand(store, sessionId);
  await store.runTransaction(async (writer) => {
    const parent = { session_id: sessionId, created_at: writer.now };
    await insertRecord(writer, 'calculations', {
      ...parent,
      calculation_json: JSON.stringify(buildCalculation()),
      currency: 'USD',
    });
    await insertRecord(writer, 'voice_reviews', {
      ...parent,
      transcript: PRIVATE_TEXT,
      extracted_json: JSON.stringify(CANNED_EXTRACTION),
    });
    await insertRecord(writer, 'analyses', {
      hand_id: handId,
      created_at: writer.now,
      hand_version: writer.version,
      perspective: 'math',
      length: 'brief',
      analysis_json: JSON.stringify({
        snapshot: {
          hand: buildPlay(),
          currency: 'USD',
          units: 'money',
          metrics: buildMetrics(buildPlay()),
        },
        response: {
          streets: { flop: PRIVATE_TEXT },
          decisions: [],
          suggestedScore: 3,
          engine: 'range',
        },
      }),
    });
  });
  return sessionId;
}
