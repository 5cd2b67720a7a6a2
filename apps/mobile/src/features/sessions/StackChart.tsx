import { formatCompactMoney, formatMoney, formatSignedMoney } from '@poker-journal/journal/money';
import { buildStackSeries } from '@poker-journal/journal/sessions/stackSeries';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { LineChart } from '../../ui/charts/LineChart.tsx';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { useTheme } from '../../ui/theme.ts';
import type { SessionProps } from './SessionLoader.tsx';
import { joinParts, useSessionTimeFormatter } from './sessionText.ts';

const METRIC_OPTIONS = [
  { value: 'stack', label: 'Stack' },
  { value: 'profit', label: 'Profit' },
] as const;

const TABLET_PLOT_HEIGHT = 272;

interface StackChartProps extends SessionProps {
  phonePlotHeight?: number;
}

/** Renders nothing until the session has two known stacks. */
export function StackChart({ session, phonePlotHeight }: StackChartProps): ReactNode {
  const { colors } = useTheme();
  const isWideLayout = useIsWideLayout();
  const formatTime = useSessionTimeFormatter(session);
  const [metric, setMetric] = useState<'stack' | 'profit'>('stack');
  const series = buildStackSeries(session);
  const [firstPoint] = series;
  const lastPoint = series.at(-1);
  if (!firstPoint || !lastPoint || firstPoint.at === lastPoint.at) return null;

  function formatValue(value: number): string {
    return (metric === 'stack' ? formatMoney : formatSignedMoney)(value, session.currency);
  }

  return (
    <Panel>
      <Row>
        <View style={styles.metricControl}>
          <SegmentedControl
            isOnSurface
            label="Chart"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={setMetric}
          />
        </View>
        <Fill />
        {series.some((point) => point.isRebuy) && <Badge label="Rebuy" color="accentText" hasDot />}
      </Row>
      <LineChart
        points={series.map((point) => ({
          time: point.at,
          value: point[metric],
          isMarked: point.isRebuy,
        }))}
        color={lastPoint.profit < 0 ? colors.loss : colors.profit}
        height={isWideLayout ? TABLET_PLOT_HEIGHT : phonePlotHeight}
        summary={`Your ${metric} went from ${formatValue(firstPoint[metric])} to ${formatValue(lastPoint[metric])}`}
        formatValue={(value) => formatCompactMoney(value, session.currency)}
        formatTime={formatTime}
        formatReadout={({ time, value }) => joinParts(formatTime(time), formatValue(value))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  metricControl: { flexShrink: 1, width: 160 },
});
