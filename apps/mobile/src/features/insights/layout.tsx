import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

/** Moves the screen's horizontal padding inside the scroller, so its indicator is at the edge. */
export const tabStyles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.md },
});
