import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { Text, type TextProps } from '../Text.tsx';
import { applyOpacity, useTheme } from '../theme.ts';
import { scaleValue } from './geometry.ts';
import type { ValueAxis } from './valueAxis.ts';

const LABEL_HEIGHT = 22;
const MIN_TIME_LABEL_SPACING = 120;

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

/** Labels evenly spaced times. A label that repeats the previous one is left blank. */
export function TimeLabels({ startTime, endTime, width, formatTime }: TimeLabelsProps): ReactNode {
  const intervalCount = Math.max(2, Math.floor(width / MIN_TIME_LABEL_SPACING));
  const labels = Array.from({ length: intervalCount + 1 }, (_, index) =>
    formatTime(startTime + Math.round(((endTime - startTime) * index) / intervalCount)),
  ).map((label, index, allLabels) => (label === allLabels[index - 1] ? '' : label));

  return (
    <View style={styles.outerTimeLabels}>
      <AxisLabel>{labels[0]}</AxisLabel>
      <View style={[styles.innerTimeLabels, { paddingHorizontal: width / intervalCount / 2 }]}>
        {labels.slice(1, -1).map((label, index) => (
          <AxisLabel key={index} align="center" style={styles.innerTimeLabel}>
            {label}
          </AxisLabel>
        ))}
      </View>
      <AxisLabel>{labels.at(-1)}</AxisLabel>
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
