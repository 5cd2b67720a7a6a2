import { HOUR_MS } from '@poker-journal/journal/time/duration';
import { describe, expect, it } from 'vitest';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { pauseSession } from './breaks.ts';
import { deleteSession, recoverSession } from './deletedSessions.ts';
import { saveRebuy } from './entries.ts';
import { getSession } from './sessionDetail.ts';
import { addPastSession, changeGame, endSession, startSession, updateSession } from './sessions.ts';
import { listSessions } from './sessionSummaries.ts';

describe('one live session', () => {
  it('is all that two simultaneous starts create', async () => {
    const store = await createTestStore();

    await Promise.allSettled([
      startSession(store, buildLiveSession()),
      startSession(store, buildLiveSession()),
    ]);

    expect(await listSessions(store)).toHaveLength(1);
  });

  it('blocks the recovery of a discarded live session', async () => {
    const store = await createTestStore();
    const discardedId = await startSession(store, buildLiveSession());
    await deleteSession(store, discardedId);
    await startSession(store, buildLiveSession());

    await expect(recoverSession(store, discardedId)).rejects.toThrow('already has status "live"');
  });
});

describe('endSession', () => {
  it('saves a paused session without the time of its break', async () => {
    let now = TEST_NOW;
    const store = await createTestStore({ getNow: () => now });
    const sessionId = await startSession(store, buildLiveSession());
    await pauseSession(store, sessionId);
    now += HOUR_MS;

    await endSession(store, sessionId, { cashOut: 90_000, endedAt: now });

    expect(await getSession(store, sessionId)).toMatchObject({
      status: 'ended',
      profit: 40_000,
      durationMs: 5 * HOUR_MS,
    });
  });

  it('refuses to overwrite the result of an ended session', async () => {
    const store = await createTestStore();
    const sessionId = await addPastSession(store, buildEndedSession());

    await expect(endSession(store, sessionId, { cashOut: 0, endedAt: TEST_NOW })).rejects.toThrow(
      'already has status "ended"',
    );
  });
});

describe('changeGame', () => {
  const end = { cashOut: 82_000, endedAt: TEST_NOW };

  it('starts the next session with the stack of the last', async () => {
    const store = await createTestStore();
    const sessionId = await startSession(store, buildLiveSession());

    await changeGame(store, sessionId, end, { game: 'PLO', smallBlind: 500, bigBlind: 1000 });

    expect(await listSessions(store)).toMatchObject([
      { status: 'live', game: 'PLO', bigBlind: 1000, buyIn: 82_000, startedAt: TEST_NOW },
      { status: 'ended', game: 'NLH', bigBlind: 500, profit: 32_000 },
    ]);
  });

  it('leaves the session live when the next game is invalid', async () => {
    const store = await createTestStore();
    const sessionId = await startSession(store, buildLiveSession());

    const change = changeGame(store, sessionId, end, {
      game: 'PLO',
      smallBlind: 500,
      bigBlind: 100,
    });

    await expect(change).rejects.toThrow('bigBlind (100)');
    expect(await listSessions(store)).toMatchObject([{ status: 'live', game: 'NLH' }]);
  });
});

describe('changing the currency', () => {
  it('keeps the typed numbers of the session and its rebuys', async () => {
    const store = await createTestStore();
    const sessionId = await addPastSession(store, buildEndedSession());
    await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: 25_000 });

    await updateSession(store, sessionId, { currency: 'JPY' });

    expect(await getSession(store, sessionId)).toMatchObject({
      bigBlind: 5,
      buyIn: 500,
      profit: 200,
      rebuys: [{ amount: 200, stackAfter: 250 }],
    });
  });

  it('is refused when a rebuy would lose its decimals', async () => {
    const store = await createTestStore();
    const sessionId = await addPastSession(store, buildEndedSession());
    await saveRebuy(store, { sessionId, amount: 20_050, stackAfter: null });

    await expect(updateSession(store, sessionId, { currency: 'JPY' })).rejects.toMatchObject({
      userMessage: 'The Japanese yen has no decimals. Change $200.50 to a whole amount first.',
    });
  });
});

it('gives a rebuy that is added after the session no time', async () => {
  const store = await createTestStore();
  const sessionId = await addPastSession(store, buildEndedSession());

  await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: null });

  expect((await getSession(store, sessionId)).rebuys).toMatchObject([{ at: null }]);
});
