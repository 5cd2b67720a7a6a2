import { DAY_MS } from '@poker-journal/journal/time/duration';
import { expect, it } from 'vitest';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { listSessionPage } from './sessionPages.ts';
import { addPastSession } from './sessions.ts';

it('splits pages only between months', async () => {
  const store = await createTestStore();
  for (let dayIndex = 0; dayIndex < 92; dayIndex++) {
    const startedAt = Date.parse('2026-10-01T20:00Z') + dayIndex * DAY_MS;
    await addPastSession(store, buildEndedSession({ startedAt }));
  }

  const firstPage = await listSessionPage(store, {}, null);
  const secondPage = await listSessionPage(store, {}, firstPage.nextCursor);

  expect([firstPage.sessions.length, firstPage.nextCursor]).toEqual([61, '2026-10-31']);
  expect([secondPage.sessions.length, secondPage.nextCursor]).toEqual([31, null]);
});

it.each([
  ['2026-12-31T22:00-08:00', -480, 0],
  ['2027-01-01T02:00+08:00', 480, 1],
])('filters a session at %s by its local date', async (start, utcOffsetMinutes, expectedCount) => {
  const store = await createTestStore();
  await addPastSession(
    store,
    buildEndedSession({ startedAt: Date.parse(start), utcOffsetMinutes }),
  );

  const page = await listSessionPage(store, { dateRange: { from: '2027-01-01' } }, null);

  expect(page.sessions).toHaveLength(expectedCount);
});
