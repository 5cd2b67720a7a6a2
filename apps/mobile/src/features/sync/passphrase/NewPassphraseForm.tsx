import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import {
  findNewPassphraseErrors,
  MIN_PASSPHRASE_LENGTH,
} from '@poker-journal/storage/sync/passphrase';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { TextField } from '../../../ui/controls/TextField.tsx';
import { useDiscardGuard } from '../../../ui/layout/useDiscardGuard.ts';
import { Notice } from '../../../ui/Notice.tsx';
import { useFieldErrors } from '../../../ui/useFieldErrors.ts';
import { PassphraseLayout, type PassphraseText } from './PassphraseLayout.tsx';
import { usePassphraseAction, type PassphraseHandler } from './usePassphraseAction.ts';
import { usePassphraseFields } from './usePassphraseFields.tsx';

interface NewPassphraseFormProps extends PassphraseText {
  successMessage: string;
  onSubmit: PassphraseHandler;
}

export function NewPassphraseForm({
  successMessage,
  onSubmit,
  ...text
}: NewPassphraseFormProps): ReactNode {
  const [passphrase, setPassphrase] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const action = usePassphraseAction(savePassphrase, successMessage);
  const { inputProps, visibilityButton } = usePassphraseFields(action.isPending);
  const errors = findNewPassphraseErrors({ passphrase, confirmation });
  const { getError, validateForm } = useFieldErrors(errors);
  const releaseGuard = useDiscardGuard(passphrase !== '' && !action.isPending);

  async function savePassphrase(input: PassphraseInput): Promise<boolean> {
    const isSaved = await onSubmit(input);
    if (isSaved) releaseGuard();
    return isSaved;
  }

  function handleSubmit(): void {
    if (validateForm()) action.runOperation(passphrase);
  }

  return (
    <PassphraseLayout
      {...text}
      icon={KeyRound}
      action={action}
      visibilityButton={visibilityButton}
      onSubmit={handleSubmit}
    >
      <Notice
        icon={TriangleAlert}
        color="accentText"
        title="It can’t be recovered"
        message="We never see your passphrase. Keep it in a password manager."
      />
      <TextField
        {...inputProps}
        label="New passphrase"
        placeholder={`At least ${MIN_PASSPHRASE_LENGTH} characters`}
        autoComplete="new-password"
        value={passphrase}
        onChangeText={setPassphrase}
        error={getError('passphrase')}
      />
      <TextField
        {...inputProps}
        label="Repeat passphrase"
        autoComplete="new-password"
        returnKeyType="done"
        value={confirmation}
        onChangeText={setConfirmation}
        onSubmitEditing={handleSubmit}
        error={getError('confirmation')}
      />
    </PassphraseLayout>
  );
}
