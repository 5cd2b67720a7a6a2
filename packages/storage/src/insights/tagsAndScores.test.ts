import { describe, expect, it } from 'vitest';
import { addHand } from '../../../../test/support/builders/handBuilders.ts';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { deleteHand, setDecisionScore } from '../hands/hands.ts';
import { deleteEntry, saveTagEvent } from '../sessions/entries.ts';
import { addPastSession } from '../sessions/sessions.ts';
import { readTagsAndScores } from './tagsAndScores.ts';

async function createJournal() {
  const store = await createTestStore();
  return { store, sessionId: await addPastSession(store, buildEndedSession()) };
}

describe('readSessionBehaviour', () => {
  it('counts a tag once for a session', async () => {
    const { store, sessionId } = await createJournal();
    for (const tagId of [2, 2, 7]) await saveTagEvent(store, { sessionId, tagId });
    const { tagIdsBySession } = await readTagsAndScores(store);
    expect(tagIdsBySession.get(sessionId)).toEqual([2, 7]);
  });

  it('has no entry for a session whose only tag was deleted', async () => {
    const { store, sessionId } = await createJournal();
    await deleteEntry(store, 'tag_events', await saveTagEvent(store, { sessionId, tagId: 2 }));
    const { tagIdsBySession } = await readTagsAndScores(store);
    expect(tagIdsBySession.has(sessionId)).toBe(false);
  });

  it('lists the scores of hands that are scored and not deleted', async () => {
    const { store, sessionId } = await createJournal();
    await addHand(store, sessionId);
    await setDecisionScore(store, await addHand(store, sessionId), 4);
    const deletedHandId = await addHand(store, sessionId);
    await setDecisionScore(store, deletedHandId, 1);
    await deleteHand(store, deletedHandId);
    const { scoresBySession } = await readTagsAndScores(store);
    expect(scoresBySession.get(sessionId)).toEqual([4]);
  });
});
