import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../controls/Button.tsx';
import { Text } from '../Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../theme.ts';
import { Row } from './Row.tsx';
import { useIsDetailPane } from './SplitView.tsx';
import { useClose } from './useClose.ts';

const DISMISS_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Go back' },
  close: { icon: X, label: 'Close' },
};

interface HeaderProps {
  title?: string;
  subtitle?: string;
  dismissButton?: keyof typeof DISMISS_BUTTONS;
  /** IconButtons, or a TextButton with variant "headline". */
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  dismissButton = 'back',
  trailing,
}: HeaderProps): ReactNode {
  const closeScreen = useClose();
  const isDetailPane = useIsDetailPane();
  // Equal sides center the title.
  const [trailingWidth, setTrailingWidth] = useState(0);
  const sideStyle = [styles.side, { width: Math.max(trailingWidth, MIN_TOUCH_SIZE) }];

  return (
    <Row style={styles.header}>
      <Row style={[sideStyle, styles.leadingSide]}>
        {!isDetailPane && <IconButton {...DISMISS_BUTTONS[dismissButton]} onPress={closeScreen} />}
      </Row>
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <Row style={[sideStyle, styles.trailingSide]}>
        <Row
          gap="xs"
          style={styles.trailingControls}
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
        >
          {trailing}
        </Row>
      </Row>
    </Row>
  );
}

interface LargeHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, trailing }: LargeHeaderProps): ReactNode {
  return (
    <Row style={styles.largeHeader}>
      <Text role="heading" variant="largeTitle" style={styles.largeTitle}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1 },
  // A long title takes the leading side's free space before it is truncated.
  leadingSide: { flexShrink: 100_000, minWidth: MIN_TOUCH_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  trailingControls: { paddingRight: spacing.md },
  titles: { flexShrink: 1 },
  largeHeader: {
    flexWrap: 'wrap',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeTitle: { flexGrow: 1, paddingLeft: spacing.xs },
});
