import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { spacing, type ColorName } from '../theme.ts';

interface ScreenIntroductionProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message: string;
}

/** The top of a screen that has one task: its icon, title and explanation. */
export function ScreenIntroduction({
  icon,
  iconColor,
  title,
  message,
}: ScreenIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <IconBadge icon={icon} color={iconColor} size={56} />
      <Text role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.xs },
  title: { marginTop: spacing.xs },
});
