import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { FELT_THEME, radius, TABLE_GRADIENT, ThemeContext } from '../../ui/theme.ts';

const DIAMETER = 72;

/** Decorative: the first character of name, or an icon without a name. */
export function Avatar({ name }: { name: string | null }): ReactNode {
  const [initial] = name ?? '';
  return (
    <ThemeContext value={FELT_THEME}>
      <View aria-hidden style={styles.circle}>
        {initial ? (
          <Text variant="largeTitle" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        ) : (
          <Icon icon={UserRound} size={DIAMETER / 2} />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    backgroundColor: TABLE_GRADIENT.from,
  },
});
