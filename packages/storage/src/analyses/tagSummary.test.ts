import { DAY_MS, HOUR_MS } from '@poker-journal/journal/time/duration';
import { beforeEach, describe, expect, it } from 'vitest';
import { addHand } from '../../../../test/support/builders/handBuilders.ts';
import { buildEndedSession, TEST_NOW } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { listHands } from '../hands/handRecords.ts';
import type { HandInput } from '../hands/hands.ts';
import { deleteSession } from '../sessions/deletedSessions.ts';
import { deleteEntry, saveTagEvent } from '../sessions/entries.ts';
import { addPastSession } from '../sessions/sessions.ts';
import type { Store } from '../store.ts';
import { getTagSummary } from './tagSummary.ts';

const HAND_TIME = TEST_NOW - 3 * HOUR_MS;

let store: Store;
let sessionId: string;
beforeEach(async () => {
  store = await createTestStore();
  sessionId = await addPastSession(store, buildEndedSession());
});

async function summarizeTags(overrides: Partial<HandInput> = {}) {
  const id = await addHand(store, sessionId, { createdAt: HAND_TIME, ...overrides });
  const [record] = await listHands(store, { id });
  return getTagSummary(store, record, TEST_NOW);
}

async function addTaggedSession(ageInDays: number, tagIds: number[]) {
  const startedAt = TEST_NOW - ageInDays * DAY_MS;
  const id = await addPastSession(store, buildEndedSession({ startedAt }));
  for (const tagId of tagIds) await saveTagEvent(store, { sessionId: id, tagId });
  return id;
}

describe('recentTags', () => {
  it('counts the tags of the last 30 days, most frequent first', async () => {
    await addTaggedSession(2, [1, 2]);
    await addTaggedSession(30, [2]);
    await addTaggedSession(31, [1, 3]);
    expect((await summarizeTags()).recentTags).toEqual([
      { tagId: 2, count: 2 },
      { tagId: 1, count: 1 },
    ]);
  });

  it('keeps the top 10', async () => {
    await addTaggedSession(2, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 11]);
    const { recentTags } = await summarizeTags();
    expect(recentTags.map(({ tagId }) => tagId)).toEqual([11, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('leaves out deleted tags and deleted sessions', async () => {
    await deleteSession(store, await addTaggedSession(2, [1]));
    await deleteEntry(store, 'tag_events', await saveTagEvent(store, { sessionId, tagId: 2 }));
    expect((await summarizeTags()).recentTags).toEqual([]);
  });
});

describe('sessionTagIds', () => {
  it('holds the tags logged before the hand and not those after it', async () => {
    await saveTagEvent(store, { sessionId, tagId: 1, at: HAND_TIME - 1 });
    await saveTagEvent(store, { sessionId, tagId: 2, at: HAND_TIME + 1 });
    expect((await summarizeTags()).sessionTagIds).toEqual([1]);
  });

  it("holds only the hand's own tags if the time of the hand is unknown", async () => {
    await saveTagEvent(store, { sessionId, tagId: 1, at: HAND_TIME });
    const summary = await summarizeTags({ createdAt: TEST_NOW, tagIds: [3] });
    expect(summary.sessionTagIds).toEqual([3]);
  });
});
