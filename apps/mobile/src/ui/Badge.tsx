import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radius, spacing, useTheme, useTint, type ColorName } from './theme.ts';

interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: LucideIcon;
  hasDot?: boolean;
}

/** A status label that cannot be pressed. */
export function Badge({ label, color, icon, hasDot = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useTint(color, 0.1);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
