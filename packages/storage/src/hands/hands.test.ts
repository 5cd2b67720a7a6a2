import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  addHand,
  buildHand,
  buildPlay,
  buildSetup,
} from '../../../../test/support/builders/handBuilders.ts';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { deleteSession } from '../sessions/deletedSessions.ts';
import { getSession } from '../sessions/sessionDetail.ts';
import { addPastSession, startSession, updateSession } from '../sessions/sessions.ts';
import { getHandMetrics } from './handMetrics.ts';
import { findHand, listHands } from './handRecords.ts';
import { deleteHand, setDecisionScore } from './hands.ts';

const WON_HAND = buildHand(buildPlay(), { pickedWinners: [[7]], result: 50_700 });

let store;
let sessionId;

beforeEach(async () => {
  store = await createTestStore();
  sessionId = await startSession(store, buildLiveSession());
});

describe('saveHand', () => {
  it('stores the hand with its notes and tags', async () => {
    const id = await addHand(store, sessionId, { notes: ' Too thin ', tagIds: [1, 2] });
    expect(await findHand(store, id)).toMatchObject({
      hand: buildHand(),
      notes: 'Too thin',
      tagIds: [1, 2],
    });
  });

  it('replaces the hand with the same ID', async () => {
    const id = await addHand(store, sessionId, { tagIds: [1, 2] });
    await addHand(store, sessionId, { id, hand: WON_HAND, tagIds: [2, 3] });
    expect(await listHands(store)).toMatchObject([{ id, hand: WON_HAND, tagIds: [2, 3] }]);
  });

  it('keeps the version when only the notes change', async () => {
    const id = await addHand(store, sessionId);
    const { version } = await findHand(store, id);
    await addHand(store, sessionId, { id, notes: 'Fold the river' });
    expect((await findHand(store, id)).version).toBe(version);
  });

  it('gives no time to the tags of a hand added after the session', async () => {
    const endedSessionId = await addPastSession(store, buildEndedSession());
    await addHand(store, endedSessionId, { tagIds: [1] });
    expect((await getSession(store, endedSessionId)).tagEvents).toMatchObject([{ at: null }]);
  });

  it('refuses an invalid hand', async () => {
    const hand = buildHand({ ...buildPlay(), heroCards: ['As', 'As'] });
    await expect(addHand(store, sessionId, { hand })).rejects.toThrow('card (As) must appear once');
  });

  it('refuses notes over the limit', async () => {
    await expect(addHand(store, sessionId, { notes: 'x'.repeat(10_001) })).rejects.toMatchObject({
      userMessage: 'Keep it to 10,000 characters or fewer.',
    });
  });
});

describe('findHand', () => {
  it("keeps the typed numbers when the session's currency changes", async () => {
    const id = await addHand(store, sessionId);
    await updateSession(store, sessionId, { currency: 'JPY' });
    const { currency, hand } = await findHand(store, id);
    expect([currency, hand.play.setup.bigBlind, hand.outcome.result]).toEqual(['JPY', 5, -500]);
  });

  it("keeps the typed currency if the session's would round an amount", async () => {
    await updateSession(store, sessionId, { currency: 'JPY' });
    const hand = buildHand(buildPlay(), { rake: 250 });
    const id = await addHand(store, sessionId, { hand });
    expect(await findHand(store, id)).toMatchObject({ currency: 'USD', hand });
  });

  it('returns null for a deleted hand', async () => {
    const id = await addHand(store, sessionId);
    await deleteHand(store, id);
    expect(await findHand(store, id)).toBeNull();
  });

  it('returns null for a hand of a deleted session', async () => {
    const id = await addHand(store, sessionId);
    await deleteSession(store, sessionId);
    expect(await findHand(store, id)).toBeNull();
  });
});

describe('listHands', () => {
  beforeEach(async () => {
    const cutoffPlay = buildPlay('', { setup: buildSetup({ heroSeatIndex: 6 }) });
    await addHand(store, sessionId, { id: 'won', hand: WON_HAND, createdAt: TEST_NOW - 1 });
    await addHand(store, sessionId, { id: 'lost', hand: buildHand(cutoffPlay) });
    await setDecisionScore(store, 'won', 4);
  });

  it.each([
    [{}, ['lost', 'won']],
    [{ outcome: 'won' }, ['won']],
    [{ outcome: 'lost' }, ['lost']],
    [{ position: 'CO' }, ['lost']],
    [{ position: 'SB' }, []],
    [{ decisionScore: 4 }, ['won']],
    [{ decisionScore: null }, ['lost']],
    [{ sessionId: 'other' }, []],
  ])('filters by %o', async (filter, expectedIds) => {
    expect((await listHands(store, filter)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('filters by venue', async () => {
    const homeSessionId = await addPastSession(store, buildEndedSession({ venueName: 'Home' }));
    const id = await addHand(store, homeSessionId);
    const { venue } = await getSession(store, homeSessionId);
    expect(await listHands(store, { venueId: venue.id })).toMatchObject([{ id }]);
  });

  it('returns a page', async () => {
    expect(await listHands(store, {}, { offset: 1, limit: 1 })).toMatchObject([{ id: 'won' }]);
  });
});

describe('setDecisionScore', () => {
  it.each([0, 6, 2.5])('refuses %d', async (score) => {
    const id = await addHand(store, sessionId);
    await expect(setDecisionScore(store, id, score)).rejects.toThrow(RangeError);
  });
});

describe('getHandMetrics', () => {
  it('reads cached metrics without calculating equity', async () => {
    const record = await findHand(store, await addHand(store, sessionId));
    const metrics = await getHandMetrics(store, record, async () => 0.5);
    const calculateEquity = vi.fn();
    expect(await getHandMetrics(store, record, calculateEquity)).toEqual(metrics);
    expect(calculateEquity).not.toHaveBeenCalled();
  });

  it('recalculates after the hand is edited', async () => {
    const id = await addHand(store, sessionId);
    await getHandMetrics(store, await findHand(store, id), async () => 0.5);
    await addHand(store, sessionId, { id, hand: WON_HAND });
    const metrics = await getHandMetrics(store, await findHand(store, id), async () => 0.25);
    expect(metrics[0].equity).toBe(0.25);
  });
});
