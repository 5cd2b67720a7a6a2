import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../../services/services.ts';

/**
 * Asks before any navigation, gestures and Android's back button included, removes a screen that
 * has unsaved input. Returns the function that disables the guard; call it after a successful save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { confirmAction } = useServices();
  const [isReleased, setIsReleased] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isReleased, async ({ repeat }) => {
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsReleased(true);
    repeat();
  });

  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
