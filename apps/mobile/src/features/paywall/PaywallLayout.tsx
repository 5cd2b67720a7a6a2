import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconBadge } from '../../ui/Icon.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { RadialGlow } from '../../ui/RadialGlow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, useTheme } from '../../ui/theme.ts';
import { BenefitList } from './BenefitList.tsx';

/** A shorter window omits content that would push the prices out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

interface PaywallLayoutProps {
  icon: LucideIcon;
  title: string;
  footer: ReactNode;
  /** Whether footer holds a notice, which takes the space of the benefits in a short window. */
  hasNotice?: boolean;
  /** Below the benefits. */
  children: ReactNode;
}

export function PaywallLayout({
  icon,
  title,
  footer,
  hasNotice = false,
  children,
}: PaywallLayoutProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  // At the bottom of a tablet, the action would be far from the plans.
  const isFooterInline = useIsWideLayout();
  return (
    <Screen
      header={<Header dismissButton="close" />}
      footer={!isFooterInline && footer}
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
        {!isShortWindow && <IconBadge icon={icon} color="accentText" size={72} />}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {!(isShortWindow && hasNotice) && <BenefitList />}
        {children}
        {isFooterInline && footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
