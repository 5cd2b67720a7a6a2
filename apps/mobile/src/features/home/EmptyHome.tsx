import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardFan } from '../../ui/cards/CardFan.tsx';
import { TextButton } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { createStyles, radius } from '../../ui/theme.ts';
import { CloudRestoreButton } from '../sync/CloudRestoreButton.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl.tsx';
import { PendingReviews } from '../voice/PendingReviews.tsx';
import { HomeActions, StartSessionButton } from './HomeActions.tsx';

export function EmptyHome(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const refreshControl = useSyncRefreshControl();
  return (
    <Screen
      refreshControl={refreshControl}
      footer={
        <>
          <StartSessionButton />
          <HomeActions />
        </>
      }
    >
      <SyncBadge />
      <PendingReviews />
      <EmptyState
        illustration={
          <View style={styles.circle}>
            <CardFan cards={['As', 'Ah']} width={70} />
          </View>
        }
        title="No sessions yet"
        message="Start one when you sit down. The clock runs while your phone is locked."
      >
        <View>
          <CloudRestoreButton />
          <TextButton
            label="Import from another tracker"
            onPress={() => router.navigate('/import')}
          />
        </View>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 200,
    height: 200,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
