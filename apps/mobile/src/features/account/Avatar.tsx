import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { FELT_THEME, radius, TABLE_GRADIENT, ThemeContext } from '../../ui/theme.ts';

const SIZES = {
  small: { diameter: 36, variant: 'headline' },
  large: { diameter: 72, variant: 'largeTitle' },
} as const;

interface AvatarProps {
  name: string | null;
  size: keyof typeof SIZES;
}

/** Decorative: the first character of name, or an icon without a name. */
export function Avatar({ name, size }: AvatarProps): ReactNode {
  const { diameter, variant } = SIZES[size];
  const [initial] = name ?? '';
  return (
    <ThemeContext value={FELT_THEME}>
      <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
        {initial ? (
          <Text variant={variant} allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        ) : (
          <Icon icon={UserRound} size={diameter / 2} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: TABLE_GRADIENT.from,
  },
});
