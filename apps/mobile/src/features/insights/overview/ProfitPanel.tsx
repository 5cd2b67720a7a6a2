import type { Currency } from '@poker-journal/journal/currency';
import type { Overview } from '@poker-journal/journal/insights/overview';
import type { ProfitPoint } from '@poker-journal/journal/insights/profitCurve';
import { formatCompactMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { formatStartDate } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { formatMonthAndDay, formatShortMonthAndYear } from '@poker-journal/journal/time/format';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from '../../../ui/charts/LineChart.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { useIsWideLayout } from '../../../ui/layout/SplitView.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { getProfitColor, useTheme } from '../../../ui/theme.ts';

/** A longer curve labels its time axis with months instead of days. */
const MAX_DAY_AXIS_SPAN_MS = 240 * DAY_MS;
const WIDE_CHART_HEIGHT_RATIO = 0.36;

interface ProfitPanelProps {
  overview: Overview;
  currency: Currency;
}

function formatSummary({ curve, totals }: Overview, currency: Currency): string {
  const high = curve.reduce((max, { value }) => Math.max(max, value), 0);
  const low = curve.reduce((min, { value }) => Math.min(min, value), 0);
  return [
    `Profit curve over ${formatCount(totals.sessionCount, 'session')}`,
    `high ${formatSignedMoney(high, currency)}`,
    `low ${formatSignedMoney(low, currency)}`,
    `ending at ${formatSignedMoney(totals.profit, currency)}`,
  ].join(', ');
}

function formatReadout({ session }: ProfitPoint): string {
  if (!session) return 'Before the first session';
  const result = formatSignedMoney(session.profit, session.currency);
  return `${result} on ${formatStartDate(session)}`;
}

export function ProfitPanel({ overview, currency }: ProfitPanelProps): ReactNode {
  const { curve, totals } = overview;
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const isWide = useIsWideLayout();
  const [scrubbedPoint, setScrubbedPoint] = useState<ProfitPoint | null>(null);
  const summary = useMemo(() => formatSummary(overview, currency), [overview, currency]);
  const profit = scrubbedPoint?.value ?? totals.profit;
  const spanMs = (curve.at(-1)?.time ?? 0) - (curve[0]?.time ?? 0);

  return (
    <Panel>
      <View accessible role="group" aria-label={`Profit: ${formatSignedMoney(profit, currency)}`}>
        <Text variant="caption" color="textSecondary">
          {scrubbedPoint ? 'Profit by then' : 'Profit'}
        </Text>
        <FittedText variant="display" color={getProfitColor(profit)}>
          {formatSignedMoney(profit, currency)}
        </FittedText>
      </View>
      <LineChart
        points={curve}
        color={colors[getProfitColor(totals.profit)]}
        summary={summary}
        height={isWide ? Math.round(windowHeight * WIDE_CHART_HEIGHT_RATIO) : undefined}
        formatValue={(value) => formatCompactMoney(value, currency)}
        formatTime={spanMs > MAX_DAY_AXIS_SPAN_MS ? formatShortMonthAndYear : formatMonthAndDay}
        formatReadout={formatReadout}
        onScrub={setScrubbedPoint}
      />
    </Panel>
  );
}
