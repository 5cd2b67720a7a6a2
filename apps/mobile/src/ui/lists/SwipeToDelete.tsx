import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Touchable } from '../controls/Touchable.tsx';
import { Icon } from '../Icon.tsx';
import { createStyles } from '../theme.ts';
import type { ListRowProps } from './ListRow.tsx';

type RowProps = Pick<ListRowProps, 'onPress' | 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  /** A recycled row closes when its itemId changes. */
  itemId: string;
  /** The accessibility label of the delete button and of the row's delete action. */
  label: string;
  onDelete: () => void;
  /** Not called for the release that ends a swipe. */
  onPress: () => void;
  renderRow: (rowProps: RowProps) => ReactNode;
}

/** A shortcut: the item's own screen must offer the same action to a tap. */
export function SwipeToDelete({
  itemId,
  label,
  onDelete,
  onPress,
  renderRow,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  useEffect(() => swipeable.current?.reset(), [itemId]);

  function handleDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      renderRightActions={() => (
        <Touchable
          label={label}
          aria-hidden={!isOpen}
          tabIndex={-1}
          onPress={handleDelete}
          style={[styles.action, isOpen && styles.openAction]}
        >
          <Icon icon={Trash} color="surface" />
        </Touchable>
      )}
    >
      {renderRow({
        onPress: () => {
          if (!isOpen) onPress();
        },
        accessibilityActions: [{ name: 'delete', label }],
        onAccessibilityAction: onDelete,
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
  },
  // Behind a closed row, the color would show along a panel's antialiased corners.
  openAction: { backgroundColor: colors.loss },
}));
