import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** centerX, centerY and extent are fractions of the parent's size. */
interface RadialGlowProps {
  color: string;
  centerX: number;
  centerY: number;
  extent: number;
  /** Multiplies the horizontal extent, to keep the glow round in a tall parent. */
  stretchX?: number;
  opacity?: number;
}

/** Fills its parent with a gradient from color to transparent. */
export function RadialGlow({
  color,
  centerX,
  centerY,
  extent,
  stretchX = 1,
  opacity = 1,
}: RadialGlowProps): ReactNode {
  const gradientId = useId();
  const viewBoxWidth = 100 / stretchX;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${viewBoxWidth} 100`}
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={centerX * viewBoxWidth}
            cy={centerY * 100}
            r={extent * 100}
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={viewBoxWidth} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
