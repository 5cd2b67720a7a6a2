import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton } from '../controls/Button.tsx';
import { useIsWideLayout } from '../layout/SplitView.tsx';
import { ListPanel, RowDivider } from './ListPanel.tsx';

const PAGE_SIZE = 10;
/** Keeps the next section within one swipe on a phone. */
const NARROW_FIRST_PAGE_SIZE = 4;

/** Mounts the first of its rows, and a further page for each press of its button. */
export function PagedListPanel({ children: rows }: { children: ReactNode[] }): ReactNode {
  const firstPageSize = useIsWideLayout() ? PAGE_SIZE : NARROW_FIRST_PAGE_SIZE;
  const [extraPageCount, setExtraPageCount] = useState(0);
  const rowCount = firstPageSize + extraPageCount * PAGE_SIZE;
  const nextPageSize = Math.min(PAGE_SIZE, rows.length - rowCount);
  return (
    <ListPanel>
      {rows.slice(0, rowCount)}
      {nextPageSize > 0 && (
        <View>
          <RowDivider />
          <TextButton
            label={`Show ${nextPageSize} more`}
            onPress={() => setExtraPageCount(extraPageCount + 1)}
          />
        </View>
      )}
    </ListPanel>
  );
}
