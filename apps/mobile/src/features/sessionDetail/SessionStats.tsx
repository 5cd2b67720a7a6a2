import { calculateTotals } from '@poker-journal/journal/insights/totals';
import { formatMoney, formatRoundedSignedMoney } from '@poker-journal/journal/money';
import { formatCount, formatSignedNumber } from '@poker-journal/journal/numberFormat';
import { formatDuration } from '@poker-journal/journal/time/duration';
import type { ReactNode } from 'react';
import { Panel } from '../../ui/Panel.tsx';
import { StatGrid, type Stat } from '../../ui/StatGrid.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor } from '../../ui/theme.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';

export function SessionStats({ session }: SessionProps): ReactNode {
  const { currency, buyIn, cashOut, rebuyCount, rebuyTotal, durationMs } = session;
  const { hourlyRate, bigBlindsPerHour } = calculateTotals([session]);
  const color = getProfitColor(session.profit);

  const stats: Stat[] = [
    { label: 'Buy-in', value: buyIn === null ? null : formatMoney(buyIn, currency) },
    rebuyCount === 0
      ? { label: 'Rebuys', value: '0' }
      : { label: formatCount(rebuyCount, 'rebuy'), value: formatMoney(rebuyTotal, currency) },
    { label: 'Cash-out', value: cashOut === null ? null : formatMoney(cashOut, currency) },
    { label: 'Played', value: durationMs === null ? null : formatDuration(durationMs) },
    {
      label: 'Hourly',
      value: hourlyRate === null ? null : formatRoundedSignedMoney(hourlyRate, currency),
      color,
    },
    {
      label: 'bb / hour',
      value: bigBlindsPerHour === null ? null : formatSignedNumber(bigBlindsPerHour, 1),
      color,
    },
  ];

  return (
    <Panel>
      <StatGrid stats={stats} />
      {session.importedProfit !== null && (
        <Text variant="caption" color="textSecondary">
          This profit comes from your imported file, not from these amounts. To work it out from
          them, clear Imported profit in Edit.
        </Text>
      )}
    </Panel>
  );
}
