import { countOutboxEntries } from '../records/outbox.ts';
import type { Store } from '../store.ts';
import type { SyncManager } from './syncManager.ts';

/** Lets a burst of writes, such as several tags, share one batch. */
export const WRITE_DEBOUNCE_MS = 1_000;
/** Fetches other devices' changes and retries a failed sync while the app is open. */
export const POLL_INTERVAL_MS = 60_000;

/** Syncs after journal writes and at an interval. Returns the function that stops both. */
export function startSyncTriggers(
  store: Store,
  { syncJournal }: Pick<SyncManager, 'syncJournal'>,
): () => void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(syncJournal, POLL_INTERVAL_MS);

  // A sync changes the outbox too, by emptying it.
  async function syncPendingChanges(): Promise<void> {
    if ((await countOutboxEntries(store)) > 0) await syncJournal();
  }

  const unsubscribe = store.subscribeToChanges((changedTables) => {
    if (!changedTables.has('outbox')) return;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(syncPendingChanges, WRITE_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(debounceTimer);
    clearInterval(pollTimer);
  };
}
