import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardFan } from '../../ui/cards/CardFan.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { RadialGlow } from '../../ui/RadialGlow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, TABLE_GRADIENT, useTheme } from '../../ui/theme.ts';
import { WelcomeActions } from '../account/WelcomeActions.tsx';

export function WelcomeScreen(): ReactNode {
  const router = useRouter();
  const { scheme } = useTheme();
  const { height } = useWindowDimensions();

  function openCurrencyStep(): void {
    router.navigate('/welcome/currency');
  }

  return (
    <Screen
      background={
        <RadialGlow
          color={TABLE_GRADIENT.from}
          centerX={0.5}
          centerY={0.24}
          extent={0.52}
          stretchX={2}
          opacity={scheme === 'dark' ? 0.9 : 0.4}
        />
      }
      footer={
        <>
          <WelcomeActions onContinue={openCurrencyStep} />
          <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
            Your journal is stored on this device.
          </Text>
        </>
      }
    >
      <View style={styles.illustration}>
        <CardFan cards={['As', 'Kh']} width={height * 0.15} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="display">
          Know why{'\n'}you win.
        </Text>
        <Text variant="headline" weight="regular" color="textSecondary" style={styles.summary}>
          Log sessions at the table, replay the hands that mattered, and see which habits cost you
          money.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.xl },
  summary: { lineHeight: 25 },
  note: { paddingTop: spacing.sm },
});
