import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text.tsx';
import { spacing } from '../theme.ts';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, subtitle, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, subtitle !== undefined && styles.twoLineHeader]}>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 36,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  twoLineHeader: { marginTop: spacing.sm },
  text: { flex: 1, gap: 2 },
});
