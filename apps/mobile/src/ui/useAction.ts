import { getUserMessage } from '@poker-journal/journal/ruleError';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../services/services.ts';
import { useShowToast } from './Toast.tsx';

export const DEFAULT_FAILURE_MESSAGE =
  'That couldn’t be saved. Check that your phone has free storage, then try again.';

interface ActionOptions {
  /** Shown for any error other than a RuleError, which has its own userMessage. */
  failureMessage?: string;
}

export interface Action<Parameters extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap saves once. */
  runOperation: (...parameters: Parameters) => void;
  isPending: boolean;
}

/** Wraps what a press does, such as a write and the navigation after it. A failure is a toast. */
export function useAction<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>,
  { failureMessage = DEFAULT_FAILURE_MESSAGE }: ActionOptions = {},
): Action<Parameters> {
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const isLocked = useRef(false);
  const [state, setState] = useState({ isPending: false });

  // Unlocks after the render that follows the operation, which also applies its navigation.
  useEffect(() => {
    if (!state.isPending) isLocked.current = false;
  }, [state]);

  async function runExclusively(...parameters: Parameters): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ isPending: true });
    try {
      await operation(...parameters);
    } catch (error) {
      playHaptic('error');
      const message = getUserMessage(error, failureMessage);
      showToast({ message, isError: true });
    }
    setState({ isPending: false });
  }

  return {
    runOperation: (...parameters) => void runExclusively(...parameters),
    isPending: state.isPending,
  };
}
