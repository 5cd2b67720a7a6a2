import type { ReactNode } from 'react';
import { TextButton } from '../../ui/controls/Button.tsx';
import { useIsPro } from '../account/useAccount.ts';
import { useSyncToggle } from './useSyncToggle.ts';

function EnableSyncButton(): ReactNode {
  const { isEnabled, setEnabled } = useSyncToggle();
  if (isEnabled) return null;
  return <TextButton label="Restore from cloud sync" onPress={() => setEnabled(true)} />;
}

/** For an empty journal, as on a subscriber's new phone. Renders nothing without Pro. */
export function CloudRestoreButton(): ReactNode {
  return useIsPro() && <EnableSyncButton />;
}
