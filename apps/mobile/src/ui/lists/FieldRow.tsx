import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { ErrorMessage } from '../ErrorMessage.tsx';
import { Text } from '../Text.tsx';
import { spacing, type ColorName } from '../theme.ts';
import { RowDivider } from './ListPanel.tsx';

interface FieldRowProps {
  label: string;
  /** Null or empty shows placeholder. */
  value: string | null;
  placeholder?: string;
  /** The color of value. */
  color?: ColorName;
  error?: string;
  onPress: () => void;
}

/** A form field in a ListPanel that opens a sheet. Its accessibility label is "label, value". */
export function FieldRow({
  label,
  value,
  placeholder = 'Add',
  color = 'text',
  error,
  onPress,
}: FieldRowProps): ReactNode {
  const valueColor = value ? color : 'accentText';
  return (
    <View>
      <RowDivider />
      <Touchable
        label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={styles.row}
      >
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text
          weight="semibold"
          color={error === undefined ? valueColor : 'loss'}
          align="right"
          numberOfLines={6}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
      </Touchable>
      {error !== undefined && (
        <View style={styles.error}>
          <ErrorMessage message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // At large text sizes, the label would otherwise leave value no width.
  label: { maxWidth: '60%' },
  value: { flex: 1 },
  error: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
