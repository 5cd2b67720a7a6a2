import type { ImportedSession } from '@poker-journal/journal/csv/rows/rowSession';
import { formatSignedMoney } from '@poker-journal/journal/money';
import { formatNumber } from '@poker-journal/journal/numberFormat';
import { sumProfitByCurrency } from '@poker-journal/journal/sessions/profit';
import { getLocalStartTime } from '@poker-journal/journal/sessions/session';
import { formatDuration } from '@poker-journal/journal/time/duration';
import { formatDate } from '@poker-journal/journal/time/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { StatGrid, type Stat } from '../../../ui/StatGrid.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor } from '../../../ui/theme.ts';

interface ImportTotalsPanelProps {
  /** At least one. */
  sessions: readonly ImportedSession[];
  skippedCount: number;
}

function formatDateSpan(sessions: readonly ImportedSession[]): string {
  const startTimes = sessions.map(getLocalStartTime);
  const firstDate = formatDate(startTimes.reduce((a, b) => Math.min(a, b)));
  const lastDate = formatDate(startTimes.reduce((a, b) => Math.max(a, b)));
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

export function ImportTotalsPanel({ sessions, skippedCount }: ImportTotalsPanelProps): ReactNode {
  const profits = [...sumProfitByCurrency(sessions)];
  const durationMs = sessions.reduce((total, session) => total + (session.durationMs ?? 0), 0);
  const stats: Stat[] = [
    { label: 'Sessions', value: formatNumber(sessions.length) },
    { label: 'Played', value: durationMs > 0 ? formatDuration(durationMs) : null },
    {
      label: 'Skipped',
      value: formatNumber(skippedCount),
      color: skippedCount > 0 ? 'accentText' : 'text',
    },
  ];
  return (
    <Panel>
      <View>
        <Text variant="caption" color="textSecondary">
          Profit · {formatDateSpan(sessions)}
        </Text>
        {profits.map(([currency, profit]) => (
          <FittedText
            key={currency}
            variant={profits.length === 1 ? 'display' : 'largeTitle'}
            color={getProfitColor(profit)}
          >
            {formatSignedMoney(profit, currency)}
          </FittedText>
        ))}
      </View>
      <StatGrid stats={stats} />
    </Panel>
  );
}
