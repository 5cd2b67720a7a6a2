import type { SyncState } from '@poker-journal/storage/sync/syncStatus';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { useAction } from '../../ui/useAction.ts';
import { SignInButton } from '../account/SignInButton.tsx';
import { useIsPro } from '../account/useAccount.ts';
import { useSyncManager } from './useSync.ts';
import { useSyncToggle } from './useSyncToggle.ts';

function SyncNowButton({ isSyncing }: { isSyncing: boolean }): ReactNode {
  const syncAction = useAction(useSyncManager().syncJournal);
  const isLoading = isSyncing || syncAction.isPending;
  return (
    <Button
      label={isLoading ? 'Syncing' : 'Sync now'}
      isLoading={isLoading}
      onPress={syncAction.runOperation}
    />
  );
}

/** Confirms that the journal moves to the signed-in account's cloud data. */
function UploadJournalButton({ label }: { label: string }): ReactNode {
  const router = useRouter();
  const manager = useSyncManager();
  const isPro = useIsPro();
  const uploadAction = useAction(async () => {
    if (!isPro) {
      router.navigate('/paywall');
      return;
    }
    await manager.unlinkVault();
    router.replace('/sync/setup');
  });
  return <Button label={label} onPress={uploadAction.runOperation} />;
}

function EraseDeviceButton(): ReactNode {
  const { confirmAction } = useServices();
  const router = useRouter();
  const manager = useSyncManager();
  const eraseAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Erase this device?',
      message:
        'Every session, hand and setting on this device is deleted. Anything that is only on this device is lost for good.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await manager.eraseLocalData();
    router.dismissAll();
  });
  return (
    <Button variant="destructive" label="Erase this device" onPress={eraseAction.runOperation} />
  );
}

/** The action that resolves state. */
export function SyncFooter({ state }: { state: SyncState }): ReactNode {
  const router = useRouter();
  const { setEnabled } = useSyncToggle();
  switch (state) {
    case 'off':
      return <Button label="Turn on sync" onPress={() => setEnabled(true)} />;
    case 'signedOut':
      return <SignInButton />;
    case 'proRequired':
      return <Button label="See Pro plans" onPress={() => router.navigate('/paywall')} />;
    case 'locked':
      return <Button label="Enter passphrase" onPress={() => router.navigate('/sync/setup')} />;
    case 'otherAccount':
      return (
        <>
          <UploadJournalButton label="Upload to this account" />
          <EraseDeviceButton />
        </>
      );
    case 'cloudReset':
      return (
        <>
          <UploadJournalButton label="Upload this journal" />
          <EraseDeviceButton />
        </>
      );
    default:
      return <SyncNowButton isSyncing={state === 'syncing'} />;
  }
}
