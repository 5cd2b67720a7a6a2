import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text.tsx';
import { createStyles, radius, spacing } from '../theme.ts';

interface ReadoutProps {
  text: string;
  /** The cursor's position across the plot, from 0 to 1. */
  fraction: number;
}

/** A label above the plot. The spacers keep it over the cursor and inside the plot's width. */
export function Readout({ text, fraction }: ReadoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: fraction }} />
      <View style={styles.label}>
        <Text variant="caption" weight="semibold" color="background" maxFontSizeMultiplier={1.15}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    position: 'absolute',
    top: -spacing.xs,
    left: -spacing.sm,
    right: -spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
}));
