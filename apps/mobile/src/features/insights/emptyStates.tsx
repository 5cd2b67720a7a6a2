import { DEFAULT_INSIGHTS_FILTER } from '@poker-journal/journal/insights/filter';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import type { FilterProps } from './filter/filterSheets.tsx';
import type { InsightsTab } from './insightsTab.ts';
import { TabScrollView } from './layout.tsx';
import { TabIllustration } from './TabIllustration.tsx';

const PROMPTS: Record<InsightsTab, { title: string; message: string }> = {
  overview: {
    title: 'No results yet',
    message: 'Finish a session, or add one you’ve already played, to start your profit curve.',
  },
  dimensions: {
    title: 'Find your best game',
    message: 'Log a session to see which venues, days, times and stakes pay you best.',
  },
  tags: {
    title: 'Learn what goes with winning',
    message: 'Log a session and tag how you played. You’ll see how often you win with each tag.',
  },
};

export function NoSessionsState({ tab }: { tab: InsightsTab }): ReactNode {
  return (
    <TabScrollView>
      <EmptyState {...PROMPTS[tab]} illustration={<TabIllustration tab={tab} />} />
    </TabScrollView>
  );
}

export function AddPastSessionButton(): ReactNode {
  const router = useRouter();
  return (
    <Button
      icon={Plus}
      label="Add a past session"
      onPress={() => router.navigate('/session/past')}
    />
  );
}

export function NoMatchState({ currency, onChange }: Omit<FilterProps, 'filter'>): ReactNode {
  return (
    <TabScrollView>
      <EmptyState
        icon={SearchX}
        title="No sessions match"
        message={`You have no ${currency} sessions for this period, game and stakes.`}
      >
        <Button
          variant="secondary"
          label="Clear filters"
          onPress={() => onChange({ ...DEFAULT_INSIGHTS_FILTER, currency })}
        />
      </EmptyState>
    </TabScrollView>
  );
}
