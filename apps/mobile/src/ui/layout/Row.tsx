import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme.ts';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row, { gap: spacing[gap] }, style]} {...props} />;
}

/** Takes the free space of its parent. Without children it is a spacer. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
