import { useEffect, useState } from 'react';
import { subscribeToResume } from '../../services/network.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from './useAccount.ts';

/** Loads the stored account and keeps it current. Returns false until it has been loaded. */
export function useAccountLifecycle(): boolean {
  const { account: accountServices, network } = useServices();
  const [isLoaded, setIsLoaded] = useState(accountServices === null);
  const userId = useAccount()?.userId;

  useEffect(() => {
    // If the keychain cannot be read, the app starts signed out.
    void accountServices?.manager
      .loadAccount()
      .catch(() => undefined)
      .then(() => setIsLoaded(true));
  }, [accountServices]);

  useEffect(() => {
    if (!accountServices || userId === undefined) return undefined;
    const { entitlementService } = accountServices;
    function refreshEntitlements(): void {
      void entitlementService.getEntitlements();
    }

    const stopObserving = entitlementService.observeTransactions();
    const unsubscribeFromResume = subscribeToResume(network, refreshEntitlements);
    refreshEntitlements();
    return () => {
      stopObserving();
      unsubscribeFromResume();
    };
  }, [accountServices, network, userId]);

  return isLoaded;
}
