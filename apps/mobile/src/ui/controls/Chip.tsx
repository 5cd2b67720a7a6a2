import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from '../theme.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Defaults to label. */
  accessibilityLabel?: string;
  /** 'radio' and 'checkbox' expose isSelected to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isDisabled,
  color = 'text',
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : color;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <Text weight="medium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={contentColor} size={16} />}
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls to the edges of a parent with spacing.lg padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 300,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
