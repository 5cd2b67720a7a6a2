import { beforeEach, describe, expect, it } from 'vitest';
import { addHand, buildDraft, buildSetup } from '../../../../test/support/builders/handBuilders.ts';
import { buildLiveSession, TEST_NOW } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { saveRebuy } from '../sessions/entries.ts';
import { startSession, updateSession } from '../sessions/sessions.ts';
import { createDraftRecord, listDrafts, openDraftRecord, saveDraft } from './drafts.ts';

let store;
let sessionId;

beforeEach(async () => {
  store = await createTestStore();
  sessionId = await startSession(store, buildLiveSession());
});

async function addDraft(draft = buildDraft('1500')) {
  const record = await createDraftRecord(store, sessionId);
  await saveDraft(store, { ...record, draft });
  return record.id;
}

async function getNewSetup() {
  return (await createDraftRecord(store, sessionId)).draft.setup;
}

describe('createDraftRecord', () => {
  it("defaults to eight seats with the session's blinds and buy-in", async () => {
    expect(await getNewSetup()).toEqual(buildSetup());
  });

  it('continues from the final stacks of the previous hand, refilling an empty one', async () => {
    await addHand(store, sessionId);
    expect((await getNewSetup()).stacks).toEqual([
      49_800, 49_500, 50_000, 50_000, 50_000, 50_000, 100_700, 50_000,
    ]);
  });

  it("takes hero's stack from a later rebuy", async () => {
    await addHand(store, sessionId, { createdAt: TEST_NOW - 1000 });
    await saveRebuy(store, { sessionId, amount: 30_000, stackAfter: 30_000 });
    expect((await getNewSetup()).stacks[7]).toBe(30_000);
  });

  it('keeps the table size and ante of an unfinished hand, but not its straddle', async () => {
    const table = { stacks: [10_000, 20_000, 30_000], ante: 100 };
    const setup = buildSetup({ ...table, straddles: [{ seatIndex: 2, amount: 1000 }] });
    await addDraft(buildDraft('', { setup }));
    expect(await getNewSetup()).toEqual(buildSetup(table));
  });
});

describe('drafts', () => {
  it('keeps several drafts of one session', async () => {
    await addDraft();
    await addDraft();
    expect(await listDrafts(store, { sessionId })).toHaveLength(2);
  });

  it("rescales a draft to the session's currency", async () => {
    const id = await addDraft();
    await updateSession(store, sessionId, { currency: 'JPY' });
    expect((await openDraftRecord(store, id)).draft.actions).toMatchObject([{ amount: 15 }]);
  });

  it('deletes a draft when its hand is saved', async () => {
    await addHand(store, sessionId, { id: await addDraft() });
    expect(await listDrafts(store)).toEqual([]);
  });

  it('opens a saved hand as a draft', async () => {
    const id = await addHand(store, sessionId, { notes: 'Too thin' });
    const { draft } = await openDraftRecord(store, id);
    expect(draft).toMatchObject({ step: 'result', notes: 'Too thin', pickedWinners: [[6]] });
  });
});
