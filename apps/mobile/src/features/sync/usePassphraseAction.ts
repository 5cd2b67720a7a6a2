import type { PassphraseInput } from '@poker-journal/storage/sync/keyRecord';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction, type Action } from '../../ui/useAction.ts';
import { CONNECTION_FAILURE_MESSAGE } from './syncText.ts';

/** scrypt reports its progress 10,000 times, and each distinct value costs a render. */
const PROGRESS_STEP_COUNT = 50;

export interface PassphraseAction extends Action<[passphrase: string]> {
  /** The progress of the key derivation, from 0 to 1. */
  fraction: number;
}

export function usePassphraseAction(
  operation: (input: PassphraseInput) => Promise<unknown>,
): PassphraseAction {
  const [stepIndex, setStepIndex] = useState(0);

  function submitPassphrase(passphrase: string): Promise<unknown> {
    Keyboard.dismiss();
    setStepIndex(0);
    return operation({
      passphrase,
      onProgress: (fraction) => setStepIndex(Math.floor(fraction * PROGRESS_STEP_COUNT)),
    });
  }
  const action = useAction(submitPassphrase, { failureMessage: CONNECTION_FAILURE_MESSAGE });
  return { ...action, fraction: stepIndex / PROGRESS_STEP_COUNT };
}
