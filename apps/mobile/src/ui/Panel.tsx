import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RadialGlow } from './RadialGlow.tsx';
import {
  createStyles,
  FELT_THEME,
  radius,
  spacing,
  TABLE_GRADIENT,
  ThemeContext,
} from './theme.ts';

export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

/** Marks live play. Its children get FELT_THEME. */
export function FeltPanel({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ThemeContext value={FELT_THEME}>
      <Panel style={[styles.felt, style]} {...props}>
        <RadialGlow color={TABLE_GRADIENT.from} centerX={0.15} centerY={0} extent={1.1} />
        {children}
      </Panel>
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  felt: { overflow: 'hidden' },
}));
