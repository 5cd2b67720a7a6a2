import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Touchable } from '../controls/Touchable.tsx';
import { Icon } from '../Icon.tsx';
import { createStyles } from '../theme.ts';

interface SwipeToDeleteProps {
  /** A recycled row closes when its itemId changes. */
  itemId: string;
  /** The accessibility label of the delete button. */
  label: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut: the item's own screen must offer the same action to a tap. */
export function SwipeToDelete({
  itemId,
  label,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isOpen = openItemId === itemId;

  useEffect(() => swipeable.current?.reset(), [itemId]);

  function handlePress(): void {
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
          onPress={handlePress}
          style={styles.action}
        >
          <Icon icon={Trash} color="surface" />
        </Touchable>
      )}
    >
      <View style={isOpen && styles.openRow}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  openRow: { pointerEvents: 'box-only' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    backgroundColor: colors.loss,
  },
}));
