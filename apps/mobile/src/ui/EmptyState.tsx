import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** Actions, below the text. */
  children?: ReactNode;
}

/** Fills the free space of a screen with what is missing and what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon && <IconBadge icon={icon} color="accentText" size={80} />}
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: 310 },
});
