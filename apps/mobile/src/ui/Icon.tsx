import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useTint, type ColorName } from './theme.ts';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that holds it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** An icon on a rounded square tinted with its color. size is the side of the square. */
export function IconBadge({ icon, color = 'text', size = 36 }: IconProps): ReactNode {
  const backgroundColor = useTint(color, 0.14);
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
