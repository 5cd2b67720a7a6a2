import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.ts';
import { useIsWideLayout } from './SplitView.tsx';

/** Side by side on a tablet; first above second on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={[styles.column, isWide && styles.wideColumns]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  wideColumns: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
});
