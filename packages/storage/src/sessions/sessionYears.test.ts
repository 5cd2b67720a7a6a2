import { expect, it } from 'vitest';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { addPastSession } from './sessions.ts';
import { listSessionYears } from './sessionYears.ts';

it('lists each local year once, latest first', async () => {
  const store = await createTestStore();
  const startedAt = Date.parse('2026-01-01T02:00Z');
  for (const utcOffsetMinutes of [-480, 0, 480]) {
    await addPastSession(store, buildEndedSession({ startedAt, utcOffsetMinutes }));
  }
  expect(await listSessionYears(store)).toEqual([2026, 2025]);
});
