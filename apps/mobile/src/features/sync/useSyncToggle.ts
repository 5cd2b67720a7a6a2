import { IS_SYNC_ENABLED, VAULT_LINK } from '@poker-journal/storage/sync/vaultLink';
import { useRouter } from 'expo-router';
import { useLocalValue } from '../../data/localValues.ts';
import { useAction } from '../../ui/useAction.ts';
import { useIsPro } from '../account/useAccount.ts';
import { useSyncManager } from './useSync.ts';

interface SyncToggle {
  isEnabled: boolean;
  /** Turning sync on opens the paywall without Pro, and the set-up on a device that never synced. */
  setEnabled: (isEnabled: boolean) => void;
}

export function useSyncToggle(): SyncToggle {
  const router = useRouter();
  const manager = useSyncManager();
  const isPro = useIsPro();
  const vaultLink = useLocalValue(VAULT_LINK);
  const isEnabled = useLocalValue(IS_SYNC_ENABLED) ?? false;

  const toggleAction = useAction(async (shouldEnable: boolean) => {
    if (shouldEnable && !isPro) router.navigate('/paywall');
    else if (shouldEnable && !vaultLink) router.navigate('/sync/setup');
    else await manager.setEnabled(shouldEnable);
  });
  return { isEnabled, setEnabled: toggleAction.runOperation };
}
