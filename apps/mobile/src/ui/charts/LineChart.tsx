import { downsamplePoints } from '@poker-journal/journal/insights/downsample';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { useServices } from '../../services/services.ts';
import { spacing, useTheme } from '../theme.ts';
import { GridLines, TimeLabels, ValueLabels } from './axes.tsx';
import { positionPoints, scaleValue, type ChartPoint } from './geometry.ts';
import { Readout } from './Readout.tsx';
import { ScrubbableLine } from './ScrubbableLine.tsx';
import { Area, Dot, PlotLayer } from './shapes.tsx';
import { buildValueAxis } from './valueAxis.ts';

interface LineChartProps<Point> {
  /** At least one, in time order. A long series is downsampled. */
  points: readonly Point[];
  color: string;
  /** What a screen reader says in place of the chart. */
  summary: string;
  /** The height of the plot, without the time axis. */
  height?: number;
  formatValue: (value: number) => string;
  formatTime: (time: number) => string;
  formatReadout: (point: Point) => string;
  /** Receives each point that the player scrubs to, then null on release. */
  onScrub?: (point: Point | null) => void;
}

/** A time series for a Panel, as wide as its parent. */
export function LineChart<Point extends ChartPoint>({
  points: allPoints,
  color,
  summary,
  height = 160,
  formatValue,
  formatTime,
  formatReadout,
  onScrub,
}: LineChartProps<Point>): ReactNode {
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const [width, setWidth] = useState(0);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [cursorIndex, setCursorIndex] = useState(-1);

  const { axis, points } = useMemo(() => {
    const sampledPoints = downsamplePoints(allPoints);
    const valueAxis = buildValueAxis(sampledPoints.map(({ value }) => value));
    return { axis: valueAxis, points: positionPoints(sampledPoints, valueAxis, width, height) };
  }, [allPoints, width, height]);

  // The index arrives from another thread, and its last change can follow the release.
  const scrubbedIndex = isScrubbing ? cursorIndex : -1;
  const scrubbedPoint = points[scrubbedIndex] ?? null;
  const highlightedPoint = scrubbedPoint ?? points.at(-1);

  const reportScrub = useEffectEvent(() => {
    if (scrubbedPoint) playHaptic('selection');
    onScrub?.(scrubbedPoint);
  });
  useEffect(() => reportScrub(), [scrubbedIndex]);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View
        style={styles.plotColumn}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={{ height }}>
          {width > 0 && (
            <>
              <PlotLayer width={width} height={height}>
                <GridLines axis={axis} width={width} height={height} />
                <Area positions={points} baselineY={scaleValue(0, axis, height)} color={color} />
              </PlotLayer>
              <ScrubbableLine
                points={points}
                range={axis}
                color={color}
                width={width}
                height={height}
                onIndexChange={setCursorIndex}
                onScrubbingChange={setIsScrubbing}
              />
              <PlotLayer width={width} height={height}>
                {scrubbedPoint && (
                  <Line
                    x1={scrubbedPoint.x}
                    x2={scrubbedPoint.x}
                    y2={height}
                    stroke={colors.textSecondary}
                  />
                )}
                {points
                  .filter((point) => point.isMarked || point === highlightedPoint)
                  .map((point, index) => (
                    <Dot
                      key={index}
                      position={point}
                      color={point.isMarked ? colors.accent : color}
                      outlineColor={colors.surface}
                    />
                  ))}
              </PlotLayer>
              {scrubbedPoint && (
                <Readout text={formatReadout(scrubbedPoint)} fraction={scrubbedPoint.x / width} />
              )}
            </>
          )}
        </View>
        <TimeLabels
          startTime={points[0]?.time ?? 0}
          endTime={points.at(-1)?.time ?? 0}
          width={width}
          formatTime={formatTime}
        />
      </View>
      <ValueLabels axis={axis} height={height} formatValue={formatValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.md },
  plotColumn: { flex: 1, gap: spacing.xs },
});
