import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import { test } from 'vitest';
import { signInProUser } from '../../support/accounts/testUsers.ts';
import { buildEndedSession } from '../../support/builders/sessionBuilders.ts';
import { startTestServer } from '../../support/server/testServer.ts';
import { createSyncDevice } from '../../support/sync/syncDevice.ts';

async function createSyncedDevice(server, user, deviceId) {
  const device = await createSyncDevice(server, user, deviceId);
  await device.enableSync();
  return device;
}

/** phone and tablet have sync on for a new Pro user. newDevice is signed in, with sync off. */
export const it = test
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
    const server = await startTestServer();
    onCleanup(() => server.closeServer());
    return server;
  })
  .extend('user', ({ server }) => signInProUser(server))
  .extend('phone', ({ server, user }) => createSyncedDevice(server, user, 'phone'))
  .extend('tablet', ({ server, user }) => createSyncedDevice(server, user, 'tablet'))
  .extend('newDevice', ({ server, user }) => createSyncDevice(server, user, 'new'));

/** Adds an ended session that tests identify by its game. */
export function addGame({ store }, game) {
  return addPastSession(store, buildEndedSession({ game }));
}

export async function listGames({ store }) {
  return (await listSessions(store)).map(({ game }) => game).sort();
}
