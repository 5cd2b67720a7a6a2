import type { Currency } from '@poker-journal/journal/currency';
import type { Overview } from '@poker-journal/journal/insights/overview';
import { formatCount } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { Panel } from '../../../ui/Panel.tsx';
import { StatGrid } from '../../../ui/StatGrid.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createAmountStat, listTotalsStats } from '../totalsStats.ts';

interface TotalsPanelProps {
  overview: Overview;
  currency: Currency;
}

export function TotalsPanel({ overview, currency }: TotalsPanelProps): ReactNode {
  const { totals, largestDownswing, untimedSessionCount } = overview;
  return (
    <Panel>
      <StatGrid
        stats={[
          ...listTotalsStats(totals, currency),
          createAmountStat('Worst run', -largestDownswing, currency),
        ]}
      />
      {untimedSessionCount > 0 && (
        <Text variant="caption" color="textSecondary">
          Hourly figures leave out {formatCount(untimedSessionCount, 'session')} with no length.
        </Text>
      )}
    </Panel>
  );
}
