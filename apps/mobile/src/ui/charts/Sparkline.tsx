import { downsamplePoints } from '@poker-journal/journal/insights/downsample';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Polyline } from 'react-native-svg';
import { useTheme } from '../theme.ts';
import { formatSvgPoints, PLOT_INSET, positionPoints, scaleValue } from './geometry.ts';
import { Area, Dot, PlotLayer } from './shapes.tsx';

const MAX_POINT_COUNT = 40;

interface SparklineProps {
  points: readonly { value: number }[];
  color: string;
  width: number;
  height: number;
}

/** A decorative curve of evenly spaced points, without axes. The text beside it has the values. */
export function Sparkline({ points, color, width, height }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const values = downsamplePoints(points, MAX_POINT_COUNT).map(({ value }) => value);
  const range = { min: Math.min(0, ...values), max: Math.max(0, ...values) };
  const plotWidth = width - PLOT_INSET;
  const evenPoints = values.map((value, index) => ({ time: index, value }));
  const positions = positionPoints(evenPoints, range, plotWidth, height);
  const lastPosition = positions.at(-1);

  return (
    <View aria-hidden style={{ width, height }}>
      {lastPosition && (
        <PlotLayer width={plotWidth} height={height}>
          <Area positions={positions} baselineY={scaleValue(0, range, height)} color={color} />
          <Polyline
            points={formatSvgPoints(positions)}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Dot position={lastPosition} color={color} outlineColor={colors.background} />
        </PlotLayer>
      )}
    </View>
  );
}
