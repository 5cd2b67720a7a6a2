import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import { toDeviceLocalTime } from '@poker-journal/journal/time/localTime';
import { getPeriodDateRange } from '@poker-journal/journal/time/period';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { LargeHeader } from '../../ui/layout/Header.tsx';
import { Fill } from '../../ui/layout/Row.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SplitView } from '../../ui/layout/SplitView.tsx';
import { useNow } from '../../ui/useNow.ts';
import { StartSessionButton } from '../home/HomeActions.tsx';
import { useSessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { SessionFilters, type FilterSelection } from './SessionFilters.tsx';
import { SessionList } from './SessionList.tsx';
import { SessionListIllustration } from './SessionListIllustration.tsx';
import { useSessionListQuery } from './useSessionListQuery.ts';

function SessionListHeader(): ReactNode {
  const router = useRouter();
  return (
    <LargeHeader
      title="Sessions"
      trailing={
        <IconButton
          isFilled
          icon={Plus}
          label="Add a past session"
          onPress={() => router.navigate('/session/past')}
        />
      }
    />
  );
}

function EmptySessionList(): ReactNode {
  return (
    <Screen header={<SessionListHeader />} footer={<StartSessionButton />}>
      <EmptyState
        illustration={<SessionListIllustration />}
        title="Your sessions go here"
        message="Every night you play, month by month. Start one, or add one you already played with +."
      />
    </Screen>
  );
}

export function SessionListScreen(): ReactNode {
  const localNow = toDeviceLocalTime(useNow(MINUTE_MS));
  const [selection, setSelection] = useState<FilterSelection>({});
  const { sessions, loadNextPage } = useSessionListQuery({
    dateRange: selection.period && getPeriodDateRange(selection.period, localNow),
    venueId: selection.venue?.id,
    currency: selection.currency,
  });
  const { detailPane, ...sessionSelection } = useSessionSelection(sessions ?? []);

  if (!sessions) return <Screen header={<SessionListHeader />} />;
  if (sessions.length === 0 && !Object.values(selection).some(Boolean)) return <EmptySessionList />;

  const list = (
    <Screen header={<SessionListHeader />} isScrollable={false} isWide>
      <Fill>
        <SessionFilters selection={selection} onChange={setSelection} />
        {sessions.length > 0 ? (
          <SessionList sessions={sessions} {...sessionSelection} onEndReached={loadNextPage} />
        ) : (
          <EmptyState
            icon={SearchX}
            title="No sessions match"
            message="Try another date, venue or currency."
          >
            <Button variant="secondary" label="Clear filters" onPress={() => setSelection({})} />
          </EmptyState>
        )}
      </Fill>
    </Screen>
  );

  return <SplitView list={list} detail={detailPane} />;
}
