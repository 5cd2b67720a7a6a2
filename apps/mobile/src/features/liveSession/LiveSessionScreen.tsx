import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SessionDrafts } from '../hands/SessionDrafts.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { formatSessionTitle } from '../sessions/sessionText.ts';
import { StackChart } from '../sessions/StackChart.tsx';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl.tsx';
import { Timeline } from '../timeline/Timeline.tsx';
import { LiveActions } from './LiveActions.tsx';
import { LiveMenuButton } from './LiveMenuButton.tsx';
import { LivePanel } from './LivePanel.tsx';
import { StillPlayingNotice } from './StillPlayingNotice.tsx';

export function LiveSessionScreen({ session }: SessionProps): ReactNode {
  const router = useRouter();
  const refreshControl = useSyncRefreshControl();
  return (
    <Screen
      refreshControl={refreshControl}
      header={
        <Header
          title={formatSessionTitle(session)}
          trailing={
            <>
              <LiveMenuButton session={session} />
              <TextButton
                label="End"
                variant="headline"
                onPress={() => router.navigate(`/session/${session.id}/end`)}
              />
            </>
          }
        />
      }
      footer={<LiveActions session={session} />}
    >
      <StillPlayingNotice session={session} />
      <LivePanel session={session} />
      <SessionDrafts session={session} />
      <Timeline session={session} />
      <StackChart session={session} />
    </Screen>
  );
}
