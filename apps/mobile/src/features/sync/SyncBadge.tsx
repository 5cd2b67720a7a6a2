import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { formatBadgeLabel, STATE_DESCRIPTIONS } from './syncText.ts';
import { useSyncSummary } from './useSync.ts';

/** Opens the Cloud sync screen. Renders nothing while sync is off. */
export function SyncBadge(): ReactNode {
  const router = useRouter();
  const summary = useSyncSummary();
  if (summary.state === 'off') return null;

  const { icon, color } = STATE_DESCRIPTIONS[summary.state];
  const label = formatBadgeLabel(summary);
  return (
    <Touchable
      label={`Cloud sync, ${label}`}
      onPress={() => router.navigate('/sync')}
      style={styles.touchTarget}
    >
      <Badge icon={icon} color={color} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
  },
});
