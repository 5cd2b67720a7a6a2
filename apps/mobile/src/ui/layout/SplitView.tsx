import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../theme.ts';

const WIDE_LAYOUT_MIN_WIDTH = 800;

const IsDetailPaneContext = createContext(false);

/** Returns whether the window fits two panes, as a tablet's does. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** A screen in the detail pane has no route of its own, so it has no back button. */
export function useIsDetailPane(): boolean {
  return use(IsDetailPaneContext);
}

interface SplitViewProps {
  list: ReactNode;
  /** Rendered only in the wide layout. Null gives list the whole width. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isSplit = useIsWideLayout() && detail !== null;
  return (
    <View style={styles.container}>
      <View style={isSplit ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isSplit && (
        <View style={styles.flexiblePane}>
          <IsDetailPaneContext value>{detail}</IsDetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: 400, borderRightWidth: 1, borderColor: colors.border },
  flexiblePane: { flex: 1 },
}));
