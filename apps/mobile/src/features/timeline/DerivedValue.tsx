import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout/Row.tsx';
import type { Stat } from '../../ui/StatGrid.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

/** A value that follows from what the player is typing. */
export function DerivedValue({ label, value, color }: Stat): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value ?? 'none'}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="headline" color={color}>
        {value ?? '–'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
