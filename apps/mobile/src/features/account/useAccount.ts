import type { Account } from '@poker-journal/api/accounts';
import { getActivePro, type ProEntitlement } from '@poker-journal/api/entitlements';
import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import type { AccountManager } from '@poker-journal/storage/account/accountManager';
import { useSyncExternalStore } from 'react';
import type { AccountServices } from '../../services/account.ts';
import { useServices } from '../../services/services.ts';
import { useNow } from '../../ui/useNow.ts';

const SIGNED_OUT_MANAGER: Pick<AccountManager, 'subscribeToAccount' | 'getAccount'> = {
  subscribeToAccount: () => () => undefined,
  getAccount: () => null,
};

/** For components that render only where services.account exists. */
export function useAccountServices(): AccountServices {
  const { account } = useServices();
  if (!account) throw new Error('useAccountServices requires services.account');
  return account;
}

/** Returns null while signed out, and on a platform without accounts. */
export function useAccount(): Account | null {
  const manager = useServices().account?.manager ?? SIGNED_OUT_MANAGER;
  return useSyncExternalStore(manager.subscribeToAccount, manager.getAccount);
}

export function useActivePro(): ProEntitlement | null {
  const account = useAccount();
  const now = useNow(MINUTE_MS);
  return account && getActivePro(account.entitlements, now);
}

export function useIsPro(): boolean {
  return useActivePro() !== null;
}
