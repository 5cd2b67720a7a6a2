import type { SetupResult } from '@poker-journal/storage/sync/vaultSetup';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createQueryKey } from '../../data/queries.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { NewPassphraseForm } from './passphrase/NewPassphraseForm.tsx';
import { UnlockForm } from './passphrase/UnlockForm.tsx';
import { useSyncManager } from './useSync.ts';

const SUCCESS_MESSAGE = 'Cloud sync is on';

function VaultLookup({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen
      header={<Header title="Cloud sync" />}
      footer={hasFailed && <Button label="Try again" onPress={onRetry} />}
    >
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          title="Can’t connect"
          message="Turning on sync needs a connection. Your journal keeps working without one."
        />
      ) : (
        <EmptyState
          illustration={<ActivityIndicator aria-hidden size="large" color={colors.accentText} />}
          title="Connecting"
          message="Checking whether you already sync on another device."
        />
      )}
    </Screen>
  );
}

/** Asks for a new passphrase, or for the existing one if the account already has cloud data. */
export function SyncSetupScreen(): ReactNode {
  const manager = useSyncManager();
  const showToast = useShowToast();
  const vaultQuery = useQuery({
    queryKey: createQueryKey({ key: ['hasVault'], tables: [] }),
    queryFn: manager.hasVault,
    gcTime: 0,
  });

  async function waitForSetup(setup: Promise<SetupResult>): Promise<SetupResult> {
    const result = await setup;
    if (result === 'vaultChanged') {
      showToast({ message: 'Your cloud data was just set up or reset on another device.' });
      await vaultQuery.refetch();
    }
    return result;
  }

  if (!vaultQuery.isSuccess) {
    return <VaultLookup hasFailed={vaultQuery.isError} onRetry={vaultQuery.refetch} />;
  }
  if (vaultQuery.data) {
    return (
      <UnlockForm
        successMessage={SUCCESS_MESSAGE}
        onSubmit={(input) => waitForSetup(manager.unlockVault(input))}
        onCloudDataReset={vaultQuery.refetch}
      />
    );
  }
  return (
    <NewPassphraseForm
      title="Choose a passphrase"
      message="It encrypts your journal before anything leaves this device. You enter it once on each device."
      submitLabel="Turn on sync"
      successMessage={SUCCESS_MESSAGE}
      onSubmit={async (input) => (await waitForSetup(manager.createVault(input))) === 'linked'}
    />
  );
}
