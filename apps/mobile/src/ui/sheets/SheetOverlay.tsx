import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SheetFrameProps } from '../../services/sheetPresenter.ts';
import { useScreenInsets } from '../layout/insets.ts';
import { useClose } from '../layout/useClose.ts';
import { createStyles, radius, spacing, TRANSITION_MS } from '../theme.ts';

/** Only the title bar starts a drag, so the content below it keeps its own gestures. */
const DRAG_AREA = { top: 0, height: 64 };
const MIN_DRAG_DISTANCE = 10;
const MIN_CLOSE_DISTANCE = 80;

/** Draws a sheet in a transparentModal route. Every way to close it goes through the router. */
export function SheetOverlay({ size, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const closeSheet = useClose();
  const paddingTop = useScreenInsets().top + spacing.md;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    disableReanimated: true,
    hitSlop: DRAG_AREA,
    activeOffsetY: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) => {
      // The sheet returns either way, since useDiscardGuard can keep it open.
      dragOffset.set(withTiming(0, { duration: TRANSITION_MS }));
      if (translationY >= MIN_CLOSE_DISTANCE) closeSheet();
    },
  });

  // A TallSheet avoids the keyboard by itself.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={size === 'content'}
      style={[styles.backdrop, { paddingTop }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          role="dialog"
          aria-label="Sheet"
          style={[styles.sheet, size === 'tall' && styles.tallSheet, dragStyle]}
        >
          {children}
          <View style={styles.grabber} />
        </Animated.View>
      </GestureDetector>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { flex: 1 },
  grabber: {
    position: 'absolute',
    top: 7,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
