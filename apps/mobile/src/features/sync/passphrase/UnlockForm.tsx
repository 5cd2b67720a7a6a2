import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import type { SetupResult } from '@poker-journal/storage/sync/vaultSetup';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/services.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { TextField } from '../../../ui/controls/TextField.tsx';
import { Fill } from '../../../ui/layout/Row.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useResetCloudData } from '../useResetCloudData.ts';
import { PassphraseLayout } from './PassphraseLayout.tsx';
import { usePassphraseAction } from './usePassphraseAction.ts';
import { usePassphraseFields } from './usePassphraseFields.tsx';

interface UnlockFormProps {
  successMessage: string;
  onSubmit: (input: PassphraseInput) => Promise<SetupResult>;
  onCloudDataReset: () => Promise<unknown>;
}

export function UnlockForm({
  successMessage,
  onSubmit,
  onCloudDataReset,
}: UnlockFormProps): ReactNode {
  const { playHaptic } = useServices();
  const [passphrase, setPassphrase] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(message: string): void {
    playHaptic('error');
    setErrorMessage(message);
  }

  const action = usePassphraseAction(async (input) => {
    const result = await onSubmit(input);
    if (result === 'wrongPassphrase') {
      showError('That’s not your passphrase. Check capitals and spaces, then try again.');
    }
    return result === 'linked';
  }, successMessage);
  const resetAction = useResetCloudData(onCloudDataReset);
  const { inputProps, visibilityButton } = usePassphraseFields(action.isPending);

  function handleChangeText(text: string): void {
    setPassphrase(text);
    setErrorMessage(undefined);
  }

  function handleSubmit(): void {
    if (passphrase === '') showError('Enter your passphrase.');
    else action.runOperation(passphrase);
  }

  return (
    <PassphraseLayout
      icon={Lock}
      title="Unlock your journal"
      message="Enter your sync passphrase. Any sessions already on this device are kept and synced."
      submitLabel="Unlock"
      action={action}
      visibilityButton={visibilityButton}
      onSubmit={handleSubmit}
    >
      <TextField
        {...inputProps}
        label="Passphrase"
        autoComplete="current-password"
        returnKeyType="done"
        value={passphrase}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        error={errorMessage}
      />
      <Fill />
      <Panel>
        <Text weight="semibold">Forgot it?</Text>
        <Text variant="caption" color="textSecondary">
          Change it on a device that still syncs. If you have none, reset your cloud data and upload
          from this device.
        </Text>
        <Button
          variant="destructive"
          size="small"
          label="Reset cloud data"
          isDisabled={action.isPending}
          isLoading={resetAction.isPending}
          onPress={resetAction.runOperation}
        />
      </Panel>
    </PassphraseLayout>
  );
}
