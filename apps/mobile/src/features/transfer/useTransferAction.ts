import type { Store } from '@poker-journal/storage/store';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction, type Action } from '../../ui/useAction.ts';

/** Resolves with the message that tells the player its result. */
type Transfer = (store: Store, onProgress: (fraction: number) => void) => Promise<string>;

/** Runs an import or a restore, then opens the Sessions tab. */
export function useTransferAction(runTransfer: Transfer): Action<[]> & { fraction: number } {
  const store = useStore();
  const router = useRouter();
  const showToast = useShowToast();
  const { playHaptic } = useServices();
  const [fraction, setFraction] = useState(0);

  const action = useAction(async () => {
    setFraction(0);
    const message = await runTransfer(store, setFraction);
    playHaptic('success');
    showToast({ message });
    router.dismissTo('/sessions');
  });
  return { ...action, fraction };
}
