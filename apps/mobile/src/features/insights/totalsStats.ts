import type { Currency } from '@poker-journal/journal/currency';
import type { Totals } from '@poker-journal/journal/insights/totals';
import { formatSignedMoney } from '@poker-journal/journal/money';
import {
  formatNumber,
  formatPercent,
  formatSignedNumber,
} from '@poker-journal/journal/numberFormat';
import { HOUR_MS } from '@poker-journal/journal/time/duration';
import type { Stat } from '../../ui/StatGrid.tsx';
import { getProfitColor } from '../../ui/theme.ts';

/** Returns "4.5", or whole hours from 100: "1,390". */
function formatHours(durationMs: number): string {
  const hours = durationMs / HOUR_MS;
  return formatNumber(Number(hours.toFixed(hours < 100 ? 1 : 0)));
}

export function createAmountStat(label: string, amount: number | null, currency: Currency): Stat {
  const value = amount === null ? null : formatSignedMoney(amount, currency);
  return { label, value, color: getProfitColor(amount) };
}

/** Returns a Stat for each total except profit. */
export function listTotalsStats(totals: Totals, currency: Currency): Stat[] {
  const { hourlyRate, durationMs, sessionCount, bigBlindsPerHour, winRate } = totals;
  return [
    createAmountStat('Hourly', hourlyRate, currency),
    { label: 'Hours', value: durationMs === 0 ? null : formatHours(durationMs) },
    { label: 'Sessions', value: formatNumber(sessionCount) },
    {
      label: 'bb / hour',
      value: bigBlindsPerHour === null ? null : formatSignedNumber(bigBlindsPerHour, 1),
      color: getProfitColor(bigBlindsPerHour),
    },
    { label: 'Won', value: winRate === null ? null : formatPercent(winRate) },
  ];
}
