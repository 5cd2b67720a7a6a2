import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from './FittedText.tsx';
import type { Stat } from './StatGrid.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

/** The dominant, centered figure of a screen. */
export function Figure({ label, value, color }: Stat): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? 'none'}`} style={styles.figure}>
      <Text color="textSecondary" align="center">
        {label}
      </Text>
      <FittedText variant="display" align="center" color={value === null ? 'textSecondary' : color}>
        {value ?? '–'}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2, paddingVertical: spacing.xs },
});
