import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from './Icon.tsx';
import { Panel } from './Panel.tsx';
import { Text } from './Text.tsx';
import { spacing, useTint, type ColorName } from './theme.ts';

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
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
