import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type ColorName } from '../theme.ts';
import { Touchable } from './Touchable.tsx';

const VARIANT_COLORS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  destructive: { background: 'surfaceRaised', content: 'loss' },
} as const;

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface ButtonProps extends BaseButtonProps {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** For layout only, such as flex in a row. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[isDisabled ? 'secondary' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} size={20} />}
      <Text
        variant={size === 'regular' ? 'headline' : 'body'}
        weight="semibold"
        color={content}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends BaseButtonProps {
  color?: ColorName;
  /** 'headline' in a header. */
  variant?: 'headline' | 'body' | 'caption';
}

export function TextButton({
  label,
  onPress,
  isDisabled,
  color = 'accentText',
  variant = 'body',
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} isDisabled={isDisabled} onPress={() => onPress()} style={styles.bare}>
      <Text variant={variant} weight="semibold" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  icon,
  color,
  isFilled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.bare, isFilled && { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon icon={icon} color={color} size={isFilled ? 20 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 54, paddingHorizontal: spacing.lg, borderRadius: radius.control },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radius.small },
  label: { flexShrink: 1 },
  bare: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.small,
  },
});
