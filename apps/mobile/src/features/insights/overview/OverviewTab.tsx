import { buildOverview } from '@poker-journal/journal/insights/overview';
import type { InsightsSelection } from '@poker-journal/storage/insights/selection';
import { useMemo, type ReactNode } from 'react';
import { Columns } from '../../../ui/layout/Columns.tsx';
import { TabScrollView } from '../layout.tsx';
import { CalendarPanel } from './CalendarPanel.tsx';
import { ExtremeSessions } from './ExtremeSessions.tsx';
import { ProfitPanel } from './ProfitPanel.tsx';
import { RateIntervalPanel } from './RateIntervalPanel.tsx';
import { TotalsPanel } from './TotalsPanel.tsx';

export function OverviewTab({ sessions, currency }: InsightsSelection): ReactNode {
  const overview = useMemo(() => buildOverview(sessions), [sessions]);
  return (
    <TabScrollView>
      <ProfitPanel overview={overview} currency={currency} />
      <Columns
        first={
          <>
            <TotalsPanel overview={overview} currency={currency} />
            <RateIntervalPanel interval={overview.hourlyRateInterval} currency={currency} />
            <ExtremeSessions overview={overview} />
          </>
        }
        second={<CalendarPanel sessions={sessions} currency={currency} />}
      />
    </TabScrollView>
  );
}
