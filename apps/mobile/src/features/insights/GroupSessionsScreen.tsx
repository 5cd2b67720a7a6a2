import type { InsightsFilter } from '@poker-journal/journal/insights/filter';
import { groupSessions, isGrouping, UNKNOWN_KEY } from '@poker-journal/journal/insights/groups';
import { formatPeriod } from '@poker-journal/journal/time/period';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { SplitView } from '../../ui/layout/SplitView.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { StatGrid } from '../../ui/StatGrid.tsx';
import { useSessionSelection } from '../sessionDetail/useSessionSelection.tsx';
import { SessionList } from '../sessionList/SessionList.tsx';
import { joinParts } from '../sessions/sessionText.ts';
import { useInsightsFilter, useSelectionQuery } from './queries.ts';
import { createAmountStat, listTotalsStats } from './totalsStats.ts';

/** The sessions behind a dimension's row or a calendar day. */
export function GroupSessionsScreen(): ReactNode {
  const filter = useInsightsFilter();
  return filter && <FilteredGroupSessions filter={filter} />;
}

function FilteredGroupSessions({ filter }: { filter: InsightsFilter }): ReactNode {
  const { grouping, groupKey = UNKNOWN_KEY } = useLocalSearchParams();
  const selection = useSelectionQuery(filter);
  const group = useMemo(() => {
    if (!selection || !isGrouping(grouping)) return undefined;
    return groupSessions(selection.sessions, grouping).find(({ key }) => key === groupKey);
  }, [selection, grouping, groupKey]);
  const { detailPane, ...listProps } = useSessionSelection(group?.sessions ?? []);

  if (selection === undefined) return <Screen header={<Header />} />;
  if (!selection || !group) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon={SearchX}
          title="No sessions left here"
          message="They were changed or deleted. Go back to see your other results."
        />
      </Screen>
    );
  }

  const { currency } = selection;
  const subtitle = joinParts(
    currency,
    filter.period.kind !== 'allTime' && formatPeriod(filter.period),
    filter.game?.label,
    filter.stakes?.label,
  );
  const stats = [
    createAmountStat('Profit', group.totals.profit, currency),
    ...listTotalsStats(group.totals, currency),
  ];
  const list = (
    <Screen header={<Header title={group.label} subtitle={subtitle} />} isScrollable={false}>
      <SessionList
        {...listProps}
        sessions={group.sessions}
        ListHeaderComponent={
          <Panel>
            <StatGrid stats={stats} />
          </Panel>
        }
      />
    </Screen>
  );
  return <SplitView list={list} detail={detailPane} />;
}
