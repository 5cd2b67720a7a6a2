import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../services/services.ts';
import { useClose } from '../../../ui/layout/useClose.ts';
import { useShowToast } from '../../../ui/Toast.tsx';
import { useAction, type Action } from '../../../ui/useAction.ts';
import { CONNECTION_FAILURE_MESSAGE } from '../syncText.ts';

/** scrypt reports its progress 10,000 times, and each distinct value costs a render. */
const PROGRESS_STEP_COUNT = 50;

export interface PassphraseAction extends Action<[passphrase: string]> {
  /** The progress of the key derivation, from 0 to 1. */
  fraction: number;
}

/** Resolves with whether the screen's task is complete. */
export type PassphraseHandler = (input: PassphraseInput) => Promise<boolean>;

/** Runs handlePassphrase, and closes the screen with successMessage if that completes its task. */
export function usePassphraseAction(
  handlePassphrase: PassphraseHandler,
  successMessage: string,
): PassphraseAction {
  const { playHaptic } = useServices();
  const closeScreen = useClose();
  const showToast = useShowToast();
  const [stepIndex, setStepIndex] = useState(0);

  async function submitPassphrase(passphrase: string): Promise<void> {
    Keyboard.dismiss();
    setStepIndex(0);
    const isComplete = await handlePassphrase({
      passphrase,
      onProgress: (fraction) => setStepIndex(Math.floor(fraction * PROGRESS_STEP_COUNT)),
    });
    if (!isComplete) return;
    playHaptic('success');
    showToast({ message: successMessage });
    closeScreen();
  }
  const action = useAction(submitPassphrase, { failureMessage: CONNECTION_FAILURE_MESSAGE });
  return { ...action, fraction: stepIndex / PROGRESS_STEP_COUNT };
}
