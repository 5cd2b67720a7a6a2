import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing } from '../theme.ts';

const FADE_HEIGHT = spacing.lg;

/** A gradient from transparent to color above its parent, for content that scrolls under it. */
export function ScrollEdgeFade({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT} viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -FADE_HEIGHT, right: 0, left: 0, pointerEvents: 'none' },
});
