import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { useClose } from '../../ui/layout/useClose.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { NewPassphraseForm } from './NewPassphraseForm.tsx';
import { useSyncManager } from './useSync.ts';

export function ChangePassphraseScreen(): ReactNode {
  const { playHaptic } = useServices();
  const manager = useSyncManager();
  const closeScreen = useClose();
  const showToast = useShowToast();

  async function changePassphrase(input: PassphraseInput): Promise<void> {
    await manager.changePassphrase(input);
    playHaptic('success');
    showToast({ message: 'Passphrase changed' });
    closeScreen();
  }

  return (
    <NewPassphraseForm
      title="Change passphrase"
      message="Devices that already sync carry on. Any device you add will need the new passphrase."
      submitLabel="Save passphrase"
      onSubmit={changePassphrase}
    />
  );
}
