import { curveLinear } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as WagmiChart } from 'react-native-wagmi-charts';
import { TRANSITION_MS } from '../theme.ts';
import { formatSvgPoints, PLOT_INSET, type ChartPoint, type Position } from './geometry.ts';
import type { ValueRange } from './valueAxis.ts';

/** wagmi-charts subtracts this from its height, for a cursor label that is not used here. */
const WAGMI_RESERVED_HEIGHT = 40;
/** Lets a vertical swipe that starts on the chart scroll the screen. */
const SCRUB_DELAY_MS = 120;

interface ScrubbableLineProps {
  points: readonly (ChartPoint & Position)[];
  range: ValueRange;
  color: string;
  width: number;
  height: number;
  /** Receives the index of the point nearest to the touch, or -1. */
  onIndexChange: (index: number) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

/** Memoized, so that the readout's renders do not rebuild the path and the gesture. */
export const ScrubbableLine = memo(function ScrubbableLine({
  points,
  range,
  color,
  width,
  height,
  onIndexChange,
  onScrubbingChange,
}: ScrubbableLineProps): ReactNode {
  return (
    <View style={[styles.clip, { height }]}>
      <WagmiChart.Provider
        data={points.map(({ x, value }) => ({ timestamp: x, value }))}
        xDomain={[-PLOT_INSET, width + PLOT_INSET]}
        yRange={range}
        onCurrentIndexChange={onIndexChange}
      >
        <WagmiChart
          width={width + 2 * PLOT_INSET}
          height={height + WAGMI_RESERVED_HEIGHT}
          yGutter={PLOT_INSET}
          shape={curveLinear}
        >
          <WagmiChart.Path
            // Remounts on new data: a morphing line would leave the area and the dots behind.
            key={formatSvgPoints(points)}
            color={color}
            width={2}
            animationDuration={TRANSITION_MS}
            pathProps={{
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            }}
          />
          <WagmiChart.Cursor
            type="line"
            snapToPoint
            minDurationMs={SCRUB_DELAY_MS}
            onActivated={() => onScrubbingChange(true)}
            onEnded={() => onScrubbingChange(false)}
          >
            {null}
          </WagmiChart.Cursor>
        </WagmiChart>
      </WagmiChart.Provider>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', left: -PLOT_INSET, overflow: 'hidden' },
});
