import { PULL_BATCHES, PUSH_BATCH } from '@poker-journal/api/sync';
import { countOutboxEntries } from '@poker-journal/storage/records/outbox';
import { addPastSession, updateSession } from '@poker-journal/storage/sessions/sessions';
import { describe, expect, vi } from 'vitest';
import { buildEndedSession } from '../../support/builders/sessionBuilders.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import {
  dropResponse,
  interceptPath,
  rejectRequest,
  syncDevices,
} from '../../support/sync/syncDevice.ts';
import { addGame, it, listGames } from './fixtures.ts';

describe('an interrupted sync', () => {
  it.for([PULL_BATCHES.path, PUSH_BATCH.path])(
    'uploads an edit made during the request to %s',
    async (path, { phone, tablet }) => {
      const sessionId = await addGame(phone, 'Original');
      await syncDevices(phone, tablet);
      await updateSession(tablet.store, sessionId, { notes: 'To be pulled' });
      await tablet.syncJournal();
      await updateSession(phone.store, sessionId, { game: 'To be pushed' });

      await phone.syncJournal(
        interceptPath(path, async (request) => {
          const response = await fetch(request);
          await updateSession(phone.store, sessionId, { game: 'Edited in flight' });
          return response;
        }),
      );
      await tablet.syncJournal();

      expect(await listGames(tablet)).toEqual(['Edited in flight']);
    },
  );

  it.for([
    ['the device is offline', rejectRequest],
    ['the server returns 503', async () => new Response('', { status: 503 })],
    ['a captive portal responds', async () => new Response('<html>Sign in</html>')],
  ])('waits with its outbox intact if %s', async ([, failingFetch], { phone }) => {
    await addGame(phone, 'NLH');
    expect(await phone.syncJournal(failingFetch)).toBe('waiting');
    expect(await countOutboxEntries(phone.store)).toBe(2);
  });

  it('stores a batch once if its response is lost', async ({ server, user, phone }) => {
    await addGame(phone, 'NLH');
    await phone.syncJournal(interceptPath(PUSH_BATCH.path, dropResponse));
    expect(await phone.syncJournal()).toBe('synced');
    expect(await listStoredBatches(server, user)).toHaveLength(1);
  });

  it('delivers each record exactly once after a crash at any step', async ({
    server,
    user,
    phone,
    tablet,
  }) => {
    const expectedGames = [];
    let hasCrashed = true;
    for (let stepCount = 0; hasCrashed; stepCount++) {
      expectedGames.push(`Phone ${stepCount}`, `Tablet ${stepCount}`);
      await addGame(tablet, `Tablet ${stepCount}`);
      await tablet.syncJournal();
      await addGame(phone, `Phone ${stepCount}`);

      hasCrashed = await phone.crashDuring(() => phone.syncJournal(), stepCount);
      await phone.syncJournal();
    }
    await tablet.syncJournal();

    expect(expectedGames.length).toBeGreaterThan(50);
    expect(await listGames(phone)).toEqual(expectedGames.sort());
    expect(await listGames(tablet)).toEqual(expectedGames);
    expect(await listStoredBatches(server, user)).toHaveLength(expectedGames.length);
  });

  it('downloads a batch that another device stored between its pull and its push', async ({
    phone,
    tablet,
  }) => {
    await addGame(phone, 'NLH');
    await addGame(tablet, 'PLO');
    await phone.syncJournal(
      interceptPath(PUSH_BATCH.path, async (request) => {
        await tablet.syncJournal();
        return fetch(request);
      }),
    );
    await phone.syncJournal();
    expect(await listGames(phone)).toEqual(['NLH', 'PLO']);
  });
});

describe('the sync manager', () => {
  it('joins simultaneous requests into one sync', async ({ phone }) => {
    phone.fetch = vi.fn(fetch);
    await Promise.all([1, 2, 3].map(() => phone.manager.syncJournal()));
    expect(phone.fetch).toHaveBeenCalledTimes(1);
  });

  it('reports the progress of a transfer that spans several requests', async ({
    phone,
    tablet,
  }) => {
    for (let index = 0; index < 40; index++) {
      await addPastSession(phone.store, buildEndedSession({ notes: 'a'.repeat(10_000) }));
    }
    const directions = new Set();
    for (const { manager } of [phone, tablet]) {
      manager.subscribeToStatus(() => directions.add(manager.getStatus().progress?.direction));
    }
    await syncDevices(phone, tablet);
    expect([...directions]).toEqual(['upload', undefined, 'download']);
    expect(await listGames(tablet)).toHaveLength(40);
  });
});
