import type { SyncState } from '@poker-journal/storage/sync/syncStatus';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useClose } from '../../ui/layout/useClose.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { useShowToast } from '../../ui/Toast.tsx';
import { useIsPro } from '../account/useAccount.ts';
import { useResetCloudData } from './useResetCloudData.ts';
import { useVaultOwnership } from './useVaultOwnership.ts';

/** Renders nothing unless the journal is linked to the signed-in account's current cloud data. */
export function VaultActions({ state }: { state: SyncState }): ReactNode {
  const router = useRouter();
  const closeScreen = useClose();
  const showToast = useShowToast();
  const isPro = useIsPro();
  const ownership = useVaultOwnership();
  const resetAction = useResetCloudData(() => {
    showToast({ message: 'Cloud data deleted' });
    if (isPro) router.replace('/sync/setup');
    else closeScreen();
  });
  if (ownership !== 'signedIn') return null;

  return (
    <ListPanel>
      {state !== 'locked' && (
        <ListRow
          icon={KeyRound}
          title="Change passphrase"
          subtitle="You don’t need the old one"
          onPress={() => router.navigate('/sync/passphrase')}
        />
      )}
      <ListRow
        icon={RotateCcw}
        iconColor="loss"
        title="Reset cloud data"
        titleColor="loss"
        subtitle="This device keeps its journal"
        trailing={null}
        isDisabled={resetAction.isPending}
        onPress={resetAction.runOperation}
      />
    </ListPanel>
  );
}
