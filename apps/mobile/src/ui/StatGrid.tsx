import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from './FittedText.tsx';
import { Text } from './Text.tsx';
import { spacing, type ColorName } from './theme.ts';

export interface Stat {
  label: string;
  /** Null shows a dash: the value is unknown or does not apply. */
  value: string | null;
  color?: ColorName;
}

interface StatGridProps {
  stats: Stat[];
  columnCount?: number;
  align?: 'left' | 'center';
}

export function StatGrid({ stats, columnCount = 3, align = 'left' }: StatGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'none'}`}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <Text variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          <FittedText
            variant="headline"
            align={align}
            color={value === null ? 'textSecondary' : color}
          >
            {value ?? '–'}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginHorizontal: -2 },
  // Values stay on one line when a neighbour's label wraps.
  cell: { justifyContent: 'space-between', gap: 2, paddingHorizontal: 2 },
});
