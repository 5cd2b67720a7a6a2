import type { ReactNode } from 'react';
import { useClose } from '../layout/useClose.ts';
import { ListPanel } from '../lists/ListPanel.tsx';
import { ListRow, type ListRowProps } from '../lists/ListRow.tsx';
import { Sheet, SheetRows } from './Sheet.tsx';

export interface MenuItem extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isDestructive?: boolean;
  onPress: () => void;
}

/** A list of actions. The sheet closes, then calls the item's onPress. */
export function MenuSheet({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const closeSheet = useClose();
  return (
    <Sheet title={title}>
      <SheetRows>
        <ListPanel>
          {items.map(({ isDestructive, onPress, ...rowProps }) => (
            <ListRow
              {...rowProps}
              key={rowProps.title}
              titleColor={isDestructive ? 'loss' : 'text'}
              iconColor={isDestructive ? 'loss' : 'text'}
              trailing={null}
              onPress={() => {
                closeSheet();
                onPress();
              }}
            />
          ))}
        </ListPanel>
      </SheetRows>
    </Sheet>
  );
}
