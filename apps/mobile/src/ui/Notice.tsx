import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from './Icon.tsx';
import { Panel } from './Panel.tsx';
import { Text } from './Text.tsx';
import {
  applyOpacity,
  spacing,
  ThemeContext,
  THEMES,
  useTheme,
  useTint,
  type ColorName,
} from './theme.ts';

const { dark, light } = THEMES;

/** A secondary button's usual background has no contrast with a tint. */
const ACTION_THEMES = {
  dark: { ...dark, colors: { ...dark.colors, surfaceRaised: applyOpacity(dark.colors.text, 0.1) } },
  light: { ...light, colors: { ...light.colors, surfaceRaised: light.colors.surface } },
};

interface NoticeProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message?: string;
  /** Actions, below the text. */
  children?: ReactNode;
}

/** A tinted panel that explains a state, such as offline or failed. */
export function Notice({ icon, color, title, message, children }: NoticeProps): ReactNode {
  const { scheme } = useTheme();
  const backgroundColor = useTint(color, 0.1);
  return (
    <Panel style={{ backgroundColor }}>
      <View style={styles.row}>
        <IconBadge icon={icon} color={color} />
        <View style={styles.text}>
          <Text weight="semibold">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      <ThemeContext value={ACTION_THEMES[scheme]}>{children}</ThemeContext>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
