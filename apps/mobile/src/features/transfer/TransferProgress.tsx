import { formatPercent } from '@poker-journal/journal/numberFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../ui/Figure.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { ProgressBar } from '../../ui/Meter.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';

interface TransferProgressProps {
  label: string;
  fraction: number;
}

/** Replaces the preview while its transaction runs. */
export function TransferProgress({ label, fraction }: TransferProgressProps): ReactNode {
  return (
    <Screen>
      <View style={styles.content}>
        <Figure label={label} value={formatPercent(fraction)} />
        <ProgressBar label={label} fraction={fraction} />
        <Text variant="caption" color="textSecondary" align="center">
          Keep the app open. If it closes, your journal stays as it was.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
