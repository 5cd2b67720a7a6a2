import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';

/** A question in the middle of the felt. */
export function TablePrompt({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.prompt}>
      <Text variant="title" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={4}
        maxFontSizeMultiplier={1.2}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, width: '58%', marginTop: spacing.xxl },
});
