import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

/** The error beside a field. Renders nothing without a message. */
export function ErrorMessage({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="loss" size={18} />
      <Text variant="caption" color="loss" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
