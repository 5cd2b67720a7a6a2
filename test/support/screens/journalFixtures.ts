import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { addPastSession } from '@poker-journal/storage/sessions/sessions';
import { buildEndedSession, TEST_NOW } from '../builders/sessionBuilders.ts';
import { createTestDevice } from './testDevice.tsx';

export const RIVER_SESSION = buildEndedSession();
export const TOKYO_SESSION = buildEndedSession({
  venueName: 'Tokyo Club',
  currency: 'JPY',
  smallBlind: 100,
  bigBlind: 200,
  buyIn: 20_000,
  cashOut: 5000,
  startedAt: TEST_NOW - 3 * DAY_MS,
});

export async function launchWithSessions(sessions: SessionInput[], url = '/') {
  const device = await createTestDevice();
  for (const session of sessions) await addPastSession(device.store, session);
  await device.launchApp(url);
  return device;
}
