import type { InsightsFilter } from '@poker-journal/journal/insights/filter';
import { updateInsightsFilter } from '@poker-journal/storage/insights/storedFilter';
import { useState, type ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.tsx';
import { LargeHeader } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useAction } from '../../ui/useAction.ts';
import { DimensionsTab } from './dimensions/DimensionsTab.tsx';
import { AddPastSessionButton, NoMatchState, NoSessionsState } from './emptyStates.tsx';
import { GameAndStakesFilters, PeriodAndCurrencyFilters } from './filter/FilterControls.tsx';
import { INSIGHTS_TABS, type InsightsTab } from './insightsTab.ts';
import { OverviewTab } from './overview/OverviewTab.tsx';
import { useInsightsFilter, useSelectionQuery } from './queries.ts';
import { TagsTab } from './tags/TagsTab.tsx';

const TAB_COMPONENTS = { overview: OverviewTab, dimensions: DimensionsTab, tags: TagsTab };

export function InsightsScreen(): ReactNode {
  const filter = useInsightsFilter();
  return filter && <FilteredInsights filter={filter} />;
}

function FilteredInsights({ filter }: { filter: InsightsFilter }): ReactNode {
  const [tab, setTab] = useState<InsightsTab>('overview');
  const store = useStore();
  const updateFilter = useAction((changes: Partial<InsightsFilter>) =>
    updateInsightsFilter(store, changes),
  ).runOperation;
  const selection = useSelectionQuery(filter);
  const filterProps = selection && { filter, currency: selection.currency, onChange: updateFilter };
  const TabComponent = TAB_COMPONENTS[tab];

  return (
    <Screen
      isWide
      isScrollable={false}
      header={
        <LargeHeader
          title="Insights"
          trailing={filterProps && <PeriodAndCurrencyFilters {...filterProps} />}
        />
      }
      footer={selection === null && <AddPastSessionButton />}
    >
      <SegmentedControl label="Insights" options={INSIGHTS_TABS} value={tab} onChange={setTab} />
      {filterProps && <GameAndStakesFilters {...filterProps} />}
      {selection === null && <NoSessionsState tab={tab} />}
      {selection?.sessions.length === 0 && (
        <NoMatchState currency={selection.currency} onChange={updateFilter} />
      )}
      {selection && selection.sessions.length > 0 && <TabComponent {...selection} />}
    </Screen>
  );
}
