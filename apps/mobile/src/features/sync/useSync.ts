import { countOutboxEntries } from '@poker-journal/storage/records/outbox';
import type { SyncManager } from '@poker-journal/storage/sync/syncManager';
import { OFF_STATUS, type SyncStatus } from '@poker-journal/storage/sync/syncStatus';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStoreQuery } from '../../data/queries.ts';

export interface SyncSummary extends SyncStatus {
  /** The number of records with changes to upload. */
  pendingCount: number;
}

/** Null on a platform without accounts. */
export const SyncManagerContext = createContext<SyncManager | null>(null);

const UNAVAILABLE_MANAGER: Pick<SyncManager, 'subscribeToStatus' | 'getStatus'> = {
  subscribeToStatus: () => () => undefined,
  getStatus: () => OFF_STATUS,
};

export function useOptionalSyncManager(): SyncManager | null {
  return use(SyncManagerContext);
}

/** For screens that are reachable only where services.account exists. */
export function useSyncManager(): SyncManager {
  const manager = useOptionalSyncManager();
  if (!manager) throw new Error('useSyncManager requires services.account');
  return manager;
}

export function useSyncStatus(): SyncStatus {
  const manager = useOptionalSyncManager() ?? UNAVAILABLE_MANAGER;
  return useSyncExternalStore(manager.subscribeToStatus, manager.getStatus);
}

export function useSyncSummary(): SyncSummary {
  const { state, progress } = useSyncStatus();
  const pendingCount =
    useStoreQuery({
      key: ['pendingSyncCount'],
      tables: ['outbox'],
      readData: countOutboxEntries,
    }) ?? 0;
  // A write is uploaded after a debounce, during which the journal is no longer synced.
  const isUploadScheduled = state === 'synced' && pendingCount > 0;
  return { state: isUploadScheduled ? 'syncing' : state, progress, pendingCount };
}
