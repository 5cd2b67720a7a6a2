import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconBadge } from '../../ui/Icon.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { RadialGlow } from '../../ui/RadialGlow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useTheme } from '../../ui/theme.ts';
import { BenefitList } from './BenefitList.tsx';

/** In a shorter window the icon would push the prices out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 780;

interface PaywallLayoutProps {
  icon: LucideIcon;
  title: string;
  footer: ReactNode;
  /** Below the benefits. */
  children: ReactNode;
}

export function PaywallLayout({ icon, title, footer, children }: PaywallLayoutProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { height } = useWindowDimensions();
  return (
    <Screen
      header={<Header dismissButton="close" />}
      footer={footer}
      background={
        <RadialGlow
          color={colors.accent}
          centerX={0.15}
          centerY={0.06}
          extent={0.62}
          opacity={scheme === 'dark' ? 0.24 : 0.5}
        />
      }
    >
      <View style={styles.content}>
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
          <IconBadge icon={icon} color="accentText" size={72} />
        )}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <BenefitList />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
