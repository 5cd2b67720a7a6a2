import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../controls/Touchable.tsx';
import { FittedText } from '../FittedText.tsx';
import { IconBadge } from '../Icon.tsx';
import { Fill } from '../layout/Row.tsx';
import { Text, type TextProps } from '../Text.tsx';
import { createStyles, spacing, type ColorName } from '../theme.ts';
import { RowDivider } from './ListPanel.tsx';
import { RowChevron } from './RowAccessories.tsx';

/** A longer amount shrinks to share its row equally with the title. */
export const MAX_UNFITTED_AMOUNT_LENGTH = 10;

export interface ListRowProps extends Partial<Omit<TouchableProps, 'style' | 'onPress'>> {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** Also makes value semibold, as for an amount. */
  valueColor?: ColorName;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron if the row can be pressed; null shows nothing. */
  trailing?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isHighlighted?: boolean;
  onPress?: () => void;
}

function RowValue({ value, color }: { value: string; color?: ColorName }): ReactNode {
  const styles = useStyles();
  const textProps = {
    color: color ?? 'textSecondary',
    weight: color && 'semibold',
    align: 'right',
  } satisfies TextProps;
  const canWrap = value.includes(' ');
  if (!canWrap && value.length > MAX_UNFITTED_AMOUNT_LENGTH) {
    return (
      <Fill>
        <FittedText {...textProps}>{value}</FittedText>
      </Fill>
    );
  }
  return (
    <Text {...textProps} numberOfLines={2} style={styles.value}>
      {value}
    </Text>
  );
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  value,
  valueColor,
  icon,
  iconColor,
  leading,
  isHighlighted = false,
  onPress,
  trailing = onPress && <RowChevron />,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, isHighlighted && styles.highlightedRow];
  const content = (
    <>
      <RowDivider />
      {icon && <IconBadge icon={icon} color={iconColor} />}
      {leading}
      <View style={styles.text}>
        <Text weight="semibold" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && <RowValue value={value} color={valueColor} />}
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={style} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    backgroundColor: colors.surface,
  },
  highlightedRow: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
}));
