import { formatMoney } from '@poker-journal/journal/money';
import { HOUR_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import {
  deleteSession,
  listDeletedSessions,
  recoverSession,
} from '@poker-journal/storage/sessions/deletedSessions';
import { saveQuickNote, saveRebuy } from '@poker-journal/storage/sessions/entries';
import { findSession } from '@poker-journal/storage/sessions/sessionDetail';
import {
  addPastSession,
  endSession,
  startSession,
  updateSession,
} from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { listVenues } from '@poker-journal/storage/sessions/venues';
import { describe, expect } from 'vitest';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../support/builders/sessionBuilders.ts';
import { syncDevices } from '../../support/sync/syncDevice.ts';
import { it as baseIt } from './fixtures.ts';

const SESSION_END = { cashOut: 90_000, endedAt: TEST_NOW };

/** sessionId is a live session with a buy-in of $500 that both devices have. */
const it = baseIt
  .extend('sessionId', async ({ phone, tablet }) => {
    const sessionId = await startSession(phone.store, buildLiveSession());
    await syncDevices(phone, tablet);
    return sessionId;
  })
  .extend('readMergedSession', ({ phone, tablet, sessionId }) => async () => {
    await syncDevices(phone, tablet);
    const session = await findSession(phone.store, sessionId);
    expect(await findSession(tablet.store, sessionId)).toEqual(session);
    return session;
  });

describe('concurrent edits of one session', () => {
  it.for([{ notes: 'Soft table' }, { buyIn: 60_000 }, { startedAt: TEST_NOW - 6 * HOUR_MS }])(
    'keeps the end from the phone and %o from a stale tablet',
    async (changes, { phone, tablet, sessionId, readMergedSession }) => {
      await endSession(phone.store, sessionId, SESSION_END);
      tablet.now += MINUTE_MS;
      await updateSession(tablet.store, sessionId, changes);
      expect(await readMergedSession()).toMatchObject({
        status: 'ended',
        ...SESSION_END,
        ...changes,
      });
    },
  );

  it.for(['phone', 'tablet'])(
    'keeps the later write of one field, made on the %s',
    async (laterDeviceId, { phone, tablet, sessionId, readMergedSession }) => {
      const laterDevice = { phone, tablet }[laterDeviceId];
      laterDevice.now += MINUTE_MS;
      await updateSession(phone.store, sessionId, { notes: 'phone' });
      await updateSession(tablet.store, sessionId, { notes: 'tablet' });
      expect(await readMergedSession()).toMatchObject({ notes: laterDeviceId });
    },
  );

  it.for([HOUR_MS, -HOUR_MS])(
    'keeps an edit made after seeing one from a clock that is off by %i ms',
    async (skewMs, { phone, tablet, sessionId, readMergedSession }) => {
      tablet.now += skewMs;
      await updateSession(tablet.store, sessionId, { notes: 'First' });
      await syncDevices(tablet, phone);
      await updateSession(phone.store, sessionId, { notes: 'Second' });
      expect(await readMergedSession()).toMatchObject({ notes: 'Second' });
    },
  );

  it('keeps the result of an ended session that a stale tablet discards', async ({
    phone,
    tablet,
    sessionId,
    readMergedSession,
  }) => {
    await endSession(phone.store, sessionId, SESSION_END);
    tablet.now += MINUTE_MS;
    await deleteSession(tablet.store, sessionId);
    await syncDevices(phone, tablet);
    expect(await listDeletedSessions(phone.store)).toMatchObject([{ profit: 40_000 }]);

    await recoverSession(phone.store, sessionId);

    expect(await readMergedSession()).toMatchObject({ status: 'ended', profit: 40_000 });
  });

  it('restores a deleted session that later gets a note', async ({
    phone,
    tablet,
    sessionId,
    readMergedSession,
  }) => {
    await deleteSession(tablet.store, sessionId);
    phone.now += MINUTE_MS;
    await saveQuickNote(phone.store, { sessionId, text: 'Still here' });
    expect(await readMergedSession()).toMatchObject({ quickNotes: [{ text: 'Still here' }] });
  });

  it('reads a rebuy of 200 as 200 after a concurrent change from USD to JPY', async ({
    phone,
    tablet,
    sessionId,
    readMergedSession,
  }) => {
    await updateSession(phone.store, sessionId, { currency: 'JPY' });
    await saveRebuy(tablet.store, { sessionId, amount: 20_000, stackAfter: 25_000 });
    const { rebuyTotal, currency } = await readMergedSession();
    expect(formatMoney(rebuyTotal, currency)).toBe('¥200');
  });
});

describe('concurrent inserts', () => {
  it('shows one venue if both devices create it', async ({ phone, tablet }) => {
    await addPastSession(phone.store, buildEndedSession({ venueName: 'Harbour Room' }));
    await addPastSession(tablet.store, buildEndedSession({ venueName: 'harbour room' }));
    await syncDevices(phone, tablet);
    expect(await listVenues(phone.store)).toMatchObject([{ sessionCount: 2 }]);
    expect(await listVenues(tablet.store)).toEqual(await listVenues(phone.store));
  });

  it('keeps both live sessions if both devices start one', async ({ phone, tablet }) => {
    await startSession(phone.store, buildLiveSession());
    await startSession(tablet.store, buildLiveSession());
    await syncDevices(phone, tablet);
    expect(await listSessions(phone.store, { status: 'live' })).toHaveLength(2);
    expect(await listSessions(tablet.store, { status: 'live' })).toHaveLength(2);
  });
});
