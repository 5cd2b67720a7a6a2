import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildEndedSession } from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { addPastSession } from '../sessions/sessions.ts';
import { POLL_INTERVAL_MS, startSyncTriggers, WRITE_DEBOUNCE_MS } from './syncTriggers.ts';

async function startTriggers() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const store = await createTestStore();
  const syncJournal = vi.fn();
  return { store, syncJournal, stopTriggers: startSyncTriggers(store, { syncJournal }) };
}

describe('startSyncTriggers', () => {
  it('syncs once after a burst of writes', async () => {
    const { store, syncJournal } = await startTriggers();
    await addPastSession(store, buildEndedSession());
    await addPastSession(store, buildEndedSession());
    await vi.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);
    expect(syncJournal).toHaveBeenCalledTimes(1);
  });

  it('does not sync after a write that empties the outbox', async () => {
    const { store, syncJournal } = await startTriggers();
    await store.runTransaction(({ database }) => database.deleteFrom('outbox').execute());
    await vi.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);
    expect(syncJournal).not.toHaveBeenCalled();
  });

  it('polls without a write', async () => {
    const { syncJournal } = await startTriggers();
    await vi.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
    expect(syncJournal).toHaveBeenCalledTimes(2);
  });

  it('does not sync once stopped', async () => {
    const { store, syncJournal, stopTriggers } = await startTriggers();
    await addPastSession(store, buildEndedSession());
    stopTriggers();
    await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    expect(syncJournal).not.toHaveBeenCalled();
  });
});
