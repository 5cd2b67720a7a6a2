import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge } from './Icon.tsx';
import { Panel } from './Panel.tsx';
import { Text } from './Text.tsx';
import { createStyles, radius, spacing } from './theme.ts';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Drawn on a circle, in place of icon. */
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
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && <IconBadge icon={icon} color="accentText" size={80} />}
      {Boolean(illustration) && (
        <View aria-hidden style={styles.circle}>
          {illustration}
        </View>
      )}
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

/** A tilted panel that holds an illustration's miniature of the missing content. */
export function IllustrationPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <Panel style={styles.illustrationPanel}>{children}</Panel>;
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, maxWidth: 310 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 192,
    height: 192,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  illustrationPanel: {
    justifyContent: 'center',
    width: 200,
    minHeight: 118,
    borderWidth: 1,
    borderColor: colors.border,
    transform: [{ rotate: '-4deg' }],
  },
}));
