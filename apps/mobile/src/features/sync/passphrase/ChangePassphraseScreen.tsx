import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import type { ReactNode } from 'react';
import { useSyncManager } from '../useSync.ts';
import { NewPassphraseForm } from './NewPassphraseForm.tsx';

export function ChangePassphraseScreen(): ReactNode {
  const manager = useSyncManager();

  async function changePassphrase(input: PassphraseInput): Promise<boolean> {
    await manager.changePassphrase(input);
    return true;
  }

  return (
    <NewPassphraseForm
      title="Change passphrase"
      message="Devices that already sync carry on. Any device you add will need the new passphrase."
      submitLabel="Save passphrase"
      successMessage="Passphrase changed"
      onSubmit={changePassphrase}
    />
  );
}
