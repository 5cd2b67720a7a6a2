import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardFan } from '../../ui/cards/CardFan.tsx';
import { TextButton } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CloudRestoreButton } from '../sync/CloudRestoreButton.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl.tsx';
import { PendingReviews } from '../voice/PendingReviews.tsx';
import { HomeActions, StartSessionButton } from './HomeActions.tsx';

export function EmptyHome(): ReactNode {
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
        illustration={<CardFan cards={['As', 'Ah']} width={68} />}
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
