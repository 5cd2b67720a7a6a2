import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { createStyles, radius } from '../../../ui/theme.ts';

const MIN_BAR_HEIGHT = 4;
/** Each bar's height at full level, from the record button outward. */
const MAX_BAR_HEIGHTS = [30, 52, 38, 58, 28, 44, 22, 32, 14, 18];
const LEVEL_TRANSITION_MS = 120;

interface LevelProps {
  /** From 0 to 1. */
  level: SharedValue<number>;
  isActive: boolean;
}

function LevelBar({ level, isActive, maxHeight }: LevelProps & { maxHeight: number }): ReactNode {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(level.get() * maxHeight, MIN_BAR_HEIGHT), {
      duration: LEVEL_TRANSITION_MS,
    }),
  }));
  return <Animated.View style={[styles.bar, isActive && styles.activeBar, heightStyle]} />;
}

/** The bars on one side of the record button. */
export function LevelIndicator({
  side,
  ...levelProps
}: LevelProps & { side: 'left' | 'right' }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bars, side === 'left' && styles.mirroredBars]}>
      {MAX_BAR_HEIGHTS.map((maxHeight) => (
        <LevelBar {...levelProps} key={maxHeight} maxHeight={maxHeight} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  mirroredBars: { flexDirection: 'row-reverse' },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  activeBar: { backgroundColor: colors.accentText },
}));
