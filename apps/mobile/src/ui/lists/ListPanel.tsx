import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme.ts';

const DIVIDER_HEIGHT = 1;

/** Drawn by every row at its top edge. ListPanel and ListPanelItem clip that of the first row. */
export function RowDivider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A panel of rows, such as ListRow and FieldRow. Renders nothing without children. */
export function ListPanel({ children }: { children: ReactNode }): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <ListPanelItem isFirst isLast>
      {children}
    </ListPanelItem>
  );
}

interface ListPanelItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a ListPanel, for a virtualized list. */
export function ListPanelItem({ isFirst, isLast, children }: ListPanelItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <View style={isFirst && styles.clippedDivider}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  lastItem: { borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
  clippedDivider: { marginTop: -DIVIDER_HEIGHT },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: DIVIDER_HEIGHT,
    backgroundColor: colors.border,
  },
}));
