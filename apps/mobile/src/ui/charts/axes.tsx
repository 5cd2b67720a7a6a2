import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { Text, type TextProps } from '../Text.tsx';
import { applyOpacity, useTheme } from '../theme.ts';
import { scaleValue } from './geometry.ts';
import type { ValueAxis } from './valueAxis.ts';

const LABEL_HEIGHT = 22;
const WIDE_PLOT_MIN_WIDTH = 440;

function AxisLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={[styles.label, style]}
      {...props}
    />
  );
}

interface ValueAxisProps {
  axis: ValueAxis;
  height: number;
}

/** A solid line at 0, and a dashed line at each other tick. */
export function GridLines({ axis, height, width }: ValueAxisProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  return axis.ticks.map((tick) => {
    const y = scaleValue(tick, axis, height);
    const strokeProps =
      tick === 0
        ? { stroke: applyOpacity(colors.textSecondary, 0.45) }
        : { stroke: colors.border, strokeDasharray: [3, 4] };
    return <Line key={tick} x1={0} x2={width} y1={y} y2={y} {...strokeProps} />;
  });
}

interface ValueLabelsProps extends ValueAxisProps {
  formatValue: (value: number) => string;
}

export function ValueLabels({ axis, height, formatValue }: ValueLabelsProps): ReactNode {
  return (
    <View>
      {axis.ticks.map((tick) => (
        <View key={tick} style={[styles.valueLabel, { top: scaleValue(tick, axis, height) }]}>
          <AxisLabel align="right">{formatValue(tick)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

interface TimeLabelsProps {
  startTime: number;
  endTime: number;
  width: number;
  formatTime: (time: number) => string;
}

/** Labels evenly spaced times. A text that repeats is shown once, at an end if it belongs there. */
export function TimeLabels({ startTime, endTime, width, formatTime }: TimeLabelsProps): ReactNode {
  const intervalCount = width >= WIDE_PLOT_MIN_WIDTH ? 4 : 2;
  const startLabel = formatTime(startTime);
  const endLabel = formatTime(endTime);
  const innerLabels = Array.from({ length: intervalCount - 1 }, (_, index) =>
    formatTime(startTime + Math.round(((endTime - startTime) * (index + 1)) / intervalCount)),
  ).map((label, index, labels) =>
    [startLabel, labels[index - 1], endLabel].includes(label) ? '' : label,
  );

  return (
    <View style={styles.outerTimeLabels}>
      <AxisLabel>{startLabel}</AxisLabel>
      <View style={[styles.innerTimeLabels, { paddingHorizontal: width / intervalCount / 2 }]}>
        {innerLabels.map((label, index) => (
          <AxisLabel key={index} align="center" style={styles.innerTimeLabel}>
            {label}
          </AxisLabel>
        ))}
      </View>
      {endLabel !== startLabel && <AxisLabel>{endLabel}</AxisLabel>}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12 },
  // The margins cancel the height: each label is offset from the top, yet sets the column's width.
  valueLabel: { height: LABEL_HEIGHT, marginVertical: -LABEL_HEIGHT / 2, justifyContent: 'center' },
  outerTimeLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  innerTimeLabels: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  innerTimeLabel: { flex: 1 },
});
