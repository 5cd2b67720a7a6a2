import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { formatSvgPoints, PLOT_INSET, type Position } from './geometry.ts';

const AREA_OPACITY = 0.3;

interface PlotLayerProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** An SVG layer over a plot of the given size. It extends PLOT_INSET beyond both sides. */
export function PlotLayer({ width, height, children }: PlotLayerProps): ReactNode {
  const outerWidth = width + 2 * PLOT_INSET;
  return (
    <View style={styles.layer}>
      <Svg width={outerWidth} height={height} viewBox={`${-PLOT_INSET} 0 ${outerWidth} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface AreaProps {
  positions: readonly Position[];
  baselineY: number;
  color: string;
}

/** Fills between the line and baselineY, fading toward baselineY from above and below. */
export function Area({ positions, baselineY, color }: AreaProps): ReactNode {
  const gradientId = useId();
  const extent = Math.max(1, ...positions.map(({ y }) => Math.abs(y - baselineY)));
  const baseline = [positions.at(-1)?.x ?? 0, 0].map((x) => ({ x, y: baselineY }));
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={baselineY - extent}
          y2={baselineY + extent}
        >
          <Stop offset={0} stopColor={color} stopOpacity={AREA_OPACITY} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={AREA_OPACITY} />
        </LinearGradient>
      </Defs>
      <Polygon points={formatSvgPoints([...positions, ...baseline])} fill={`url(#${gradientId})`} />
    </>
  );
}

interface DotProps {
  position: Position;
  color: string;
  /** The color behind the chart, which separates the dot from the line. */
  outlineColor: string;
}

export function Dot({ position: { x, y }, color, outlineColor }: DotProps): ReactNode {
  return <Circle cx={x} cy={y} r={5.5} fill={color} stroke={outlineColor} strokeWidth={2.5} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: -PLOT_INSET, pointerEvents: 'none' },
});
