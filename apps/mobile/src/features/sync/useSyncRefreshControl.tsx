import { IS_SYNC_ENABLED } from '@poker-journal/storage/sync/vaultLink';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useLocalValue } from '../../data/localValues.ts';
import { useTheme } from '../../ui/theme.ts';
import { useAction } from '../../ui/useAction.ts';
import { useOptionalSyncManager } from './useSync.ts';

/** Returns a pull-to-refresh control that syncs, or undefined while sync is off. */
export function useSyncRefreshControl(): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const manager = useOptionalSyncManager();
  const isEnabled = useLocalValue(IS_SYNC_ENABLED);
  const syncAction = useAction(async () => manager?.syncJournal());
  if (!isEnabled) return undefined;

  return (
    <RefreshControl
      refreshing={syncAction.isPending}
      onRefresh={syncAction.runOperation}
      tintColor={colors.textSecondary}
    />
  );
}
