import { DAY_MS } from '@poker-journal/journal/time/duration';
import { describe, expect, it } from 'vitest';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { changeDefaultCurrency } from '../preferences.ts';
import { readNewSessionInput } from './gameSetups.ts';
import { addPastSession, changeGame, startSession } from './sessions.ts';

describe('readNewSessionInput', () => {
  it('is blank in a new default currency that has no session', async () => {
    const store = await createTestStore();
    await addPastSession(store, buildEndedSession());

    await changeDefaultCurrency(store, 'EUR');

    expect(await readNewSessionInput(store)).toMatchObject({
      currency: 'EUR',
      venueName: '',
      buyIn: null,
    });
  });

  it('takes the last game that was played in a new default currency', async () => {
    const store = await createTestStore();
    await addPastSession(store, buildEndedSession());
    await addPastSession(
      store,
      buildEndedSession({ venueName: 'Tokyo Club', currency: 'JPY', startedAt: TEST_NOW - DAY_MS }),
    );

    await changeDefaultCurrency(store, 'JPY');

    expect(await readNewSessionInput(store)).toMatchObject({
      currency: 'JPY',
      venueName: 'Tokyo Club',
    });
  });

  it('follows a session that started after the default currency was changed', async () => {
    let now = TEST_NOW - DAY_MS;
    const store = await createTestStore({ getNow: () => now });
    await changeDefaultCurrency(store, 'EUR');
    now = TEST_NOW;

    await addPastSession(store, buildEndedSession({ currency: 'HKD' }));

    expect(await readNewSessionInput(store)).toMatchObject({ currency: 'HKD' });
  });

  it('does not take a stack that changeGame carried over as the buy-in', async () => {
    const store = await createTestStore();
    const sessionId = await startSession(store, buildLiveSession());
    const nextGame = { game: 'PLO', smallBlind: 500, bigBlind: 1000 };

    await changeGame(store, sessionId, { cashOut: 123_700, endedAt: TEST_NOW }, nextGame);

    expect(await readNewSessionInput(store)).toMatchObject({ game: 'NLH', buyIn: 50_000 });
  });
});
