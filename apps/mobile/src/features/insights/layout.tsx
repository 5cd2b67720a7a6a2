import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { spacing } from '../../ui/theme.ts';

/** Scrolls a tab's content below the fixed filters. */
export function TabScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      style={tabStyles.scroller}
      contentContainerStyle={[tabStyles.content, styles.stack]}
    >
      {children}
    </ScrollView>
  );
}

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

/** Moves the screen's horizontal padding inside the scroller, so its indicator is at the edge. */
export const tabStyles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.md },
  column: { gap: spacing.md },
  wideColumns: { flexDirection: 'row' },
  wideColumn: { flex: 1 },
});
