import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/Button.tsx';
import { Header } from '../../../ui/layout/Header.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { ScreenIntroduction } from '../../../ui/layout/ScreenIntroduction.tsx';
import { ProgressBar } from '../../../ui/Meter.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import type { PassphraseAction } from './usePassphraseAction.ts';

export interface PassphraseText {
  title: string;
  message: string;
  submitLabel: string;
}

interface PassphraseLayoutProps extends PassphraseText {
  icon: LucideIcon;
  action: PassphraseAction;
  onSubmit: () => void;
  visibilityButton: ReactNode;
  children: ReactNode;
}

function DerivationProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary" align="center">
        Preparing your key. This can take half a minute.
      </Text>
      <ProgressBar label="Preparing your key" fraction={fraction} />
    </View>
  );
}

export function PassphraseLayout({
  icon,
  title,
  message,
  submitLabel,
  action,
  onSubmit,
  visibilityButton,
  children,
}: PassphraseLayoutProps): ReactNode {
  return (
    <Screen
      header={<Header title="Cloud sync" trailing={visibilityButton} />}
      footer={
        action.isPending ? (
          <DerivationProgress fraction={action.fraction} />
        ) : (
          <Button label={submitLabel} onPress={onSubmit} />
        )
      }
    >
      <ScreenIntroduction icon={icon} iconColor="accentText" title={title} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', gap: spacing.sm, minHeight: 54 },
});
