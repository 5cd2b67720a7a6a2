import { hasPro } from '@poker-journal/api/entitlements';
import type { Store } from '@poker-journal/storage/store';
import { createSyncManager, type SyncManager } from '@poker-journal/storage/sync/syncManager';
import { startSyncTriggers } from '@poker-journal/storage/sync/syncTriggers';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { subscribeToResume } from '../../services/network.ts';
import { useServices, type Services } from '../../services/services.ts';
import { useAccount, useIsPro } from '../account/useAccount.ts';
import { SyncManagerContext } from './useSync.ts';

function createAppSyncManager(services: Services, store: Store): SyncManager | null {
  const { secureStorage, getRandomBytes, deriveKey, getNow } = services;
  const accountManager = services.account?.manager;
  if (!accountManager) return null;

  return createSyncManager({
    store,
    secureStorage,
    crypto: { getRandomBytes, deriveKey },
    client: accountManager.client,
    getAccount() {
      const account = accountManager.getAccount();
      return account && { userId: account.userId, isPro: hasPro(account.entitlements, getNow()) };
    },
  });
}

/** Runs sync in the background. The account must be loaded first. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const store = useStore();
  const [manager] = useState(() => createAppSyncManager(services, store));
  const userId = useAccount()?.userId;
  const isPro = useIsPro();

  useEffect(() => {
    void manager?.startSync();
  }, [manager, userId, isPro]);

  useEffect(() => {
    if (!manager) return undefined;
    const stopTriggers = startSyncTriggers(store, manager);
    const unsubscribe = subscribeToResume(services.network, manager.syncJournal);
    return () => {
      stopTriggers();
      unsubscribe();
    };
  }, [manager, store, services.network]);

  // The server can refuse a cached entitlement that has not expired, as after a refund.
  useEffect(
    () =>
      manager?.subscribeToStatus(() => {
        if (manager.getStatus().state !== 'proRequired') return;
        void services.account?.entitlementService.getEntitlements();
      }),
    [manager, services.account],
  );

  return <SyncManagerContext value={manager}>{children}</SyncManagerContext>;
}
