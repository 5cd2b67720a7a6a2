import { describe, expect, it } from 'vitest';
import { buildEndedSession } from '../../../../test/support/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/testStore.ts';
import { deleteEntry, saveTagEvent } from '../sessions/entries.ts';
import { addPastSession } from '../sessions/sessions.ts';
import { readSessionBehaviour } from './behaviour.ts';

async function createJournal() {
  const store = await createTestStore();
  return { store, sessionId: await addPastSession(store, buildEndedSession()) };
}

describe('readSessionBehaviour', () => {
  it('counts a tag once for a session', async () => {
    const { store, sessionId } = await createJournal();
    for (const tagId of [2, 2, 7]) await saveTagEvent(store, { sessionId, tagId });
    const { tagIdsBySession } = await readSessionBehaviour(store);
    expect(tagIdsBySession.get(sessionId)).toEqual([2, 7]);
  });

  it('has no entry for a session whose only tag was deleted', async () => {
    const { store, sessionId } = await createJournal();
    await deleteEntry(store, 'tag_events', await saveTagEvent(store, { sessionId, tagId: 2 }));
    const { tagIdsBySession } = await readSessionBehaviour(store);
    expect(tagIdsBySession.has(sessionId)).toBe(false);
  });
});
