import { VAULT_LINK } from '@poker-journal/storage/sync/vaultLink';
import { useRouter } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { SwitchRow } from '../../ui/lists/SwitchRow.tsx';
import { useIsPro } from '../account/useAccount.ts';
import { formatSyncDetail, STATE_DESCRIPTIONS } from './syncText.ts';
import { useOptionalSyncManager, useSyncSummary } from './useSync.ts';
import { useSyncToggle } from './useSyncToggle.ts';

function SyncToggleRow(): ReactNode {
  const { isEnabled, setEnabled } = useSyncToggle();
  const isPro = useIsPro();
  return (
    <SwitchRow
      icon={Cloud}
      title="Cloud sync"
      subtitle={isPro ? 'Only you can read it' : 'Included with Pro'}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}

function SyncStatusRow(): ReactNode {
  const router = useRouter();
  const summary = useSyncSummary();
  const vaultLink = useLocalValue(VAULT_LINK);
  if (summary.state === 'off' && !vaultLink) return null;

  const { icon, color, title } = STATE_DESCRIPTIONS[summary.state];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={formatSyncDetail(summary)}
      onPress={() => router.navigate('/sync')}
    />
  );
}

/** Part of Settings. Renders nothing on a platform without accounts. */
export function SyncSection(): ReactNode {
  if (!useOptionalSyncManager()) return null;
  return (
    <ListPanel>
      <SyncToggleRow />
      <SyncStatusRow />
    </ListPanel>
  );
}
