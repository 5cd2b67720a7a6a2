import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import { getMonthRange, toDeviceLocalTime } from '@poker-journal/journal/time/localTime';
import { ARE_AMOUNTS_HIDDEN } from '@poker-journal/storage/preferences';
import { readHomeData } from '@poker-journal/storage/sessions/homeData';
import { SESSION_SUMMARY_TABLES } from '@poker-journal/storage/sessions/sessionSummaries';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { useStoreQuery } from '../../data/queries.ts';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SplitView, useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { useNow } from '../../ui/useNow.ts';
import { useSessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl.tsx';
import { PendingReviews } from '../voice/PendingReviews.tsx';
import { EmptyHome } from './EmptyHome.tsx';
import { HomeActions, StartSessionButton } from './HomeActions.tsx';
import { LiveSessionCards } from './LiveSessionCards.tsx';
import { MonthSummary } from './MonthSummary.tsx';
import { RecentSessions } from './RecentSessions.tsx';

const PHONE_RECENT_SESSION_COUNT = 5;

export function HomeScreen(): ReactNode {
  const localNow = toDeviceLocalTime(useNow(MINUTE_MS));
  const monthRange = getMonthRange(localNow);
  const areAmountsHidden = useLocalValue(ARE_AMOUNTS_HIDDEN);
  const refreshControl = useSyncRefreshControl();
  const isWideLayout = useIsWideLayout();
  const data = useStoreQuery({
    key: ['home', monthRange],
    tables: SESSION_SUMMARY_TABLES,
    readData: (store) => readHomeData(store, monthRange),
  });
  // A tablet's detail pane would show the hidden amounts.
  const { detailPane, ...sessionSelection } = useSessionSelection(
    data && !areAmountsHidden ? [...data.liveSessions, ...data.recentSessions] : [],
  );
  if (!data || areAmountsHidden === undefined) return <Screen />;
  if (data.currencies.length === 0) return <EmptyHome />;

  const overview = (
    <Screen
      refreshControl={refreshControl}
      footer={data.liveSessions.length === 0 && <StartSessionButton />}
    >
      <MonthSummary
        localNow={localNow}
        sessions={data.monthSessions}
        currencies={data.currencies}
        areAmountsHidden={areAmountsHidden}
      />
      <LiveSessionCards
        {...sessionSelection}
        sessions={data.liveSessions}
        areAmountsHidden={areAmountsHidden}
      />
      <PendingReviews />
      <HomeActions />
      <RecentSessions
        {...sessionSelection}
        sessions={
          isWideLayout
            ? data.recentSessions
            : data.recentSessions.slice(0, PHONE_RECENT_SESSION_COUNT)
        }
        areAmountsHidden={areAmountsHidden}
      />
    </Screen>
  );
  return <SplitView list={overview} detail={detailPane} />;
}
