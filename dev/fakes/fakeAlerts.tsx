import type { Confirmation, Services } from '@poker-journal/mobile/services/services.ts';
import { Button } from '@poker-journal/mobile/ui/controls/Button.tsx';
import { Panel } from '@poker-journal/mobile/ui/Panel.tsx';
import { Text } from '@poker-journal/mobile/ui/Text.tsx';
import { spacing, ThemeContext, THEMES } from '@poker-journal/mobile/ui/theme.ts';
import {
  createRef,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

interface OpenAlert extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export interface FakeAlerts extends Pick<Services, 'confirmAction'> {
  /** Draws the open alert. Render it after App. */
  AlertHost: ComponentType;
}

function AlertDialog({ alert, onClose }: { alert: OpenAlert; onClose: () => void }): ReactNode {
  const theme = THEMES[useColorScheme() === 'light' ? 'light' : 'dark'];

  function answerAlert(isConfirmed: boolean): void {
    onClose();
    alert.resolve(isConfirmed);
  }

  return (
    <ThemeContext value={theme}>
      <View role="alertdialog" aria-modal aria-label={alert.title} style={styles.backdrop}>
        <Panel style={styles.dialog}>
          <Text variant="headline">{alert.title}</Text>
          <Text color="textSecondary">{alert.message}</Text>
          <Button
            size="small"
            variant={alert.isDestructive ? 'destructive' : 'primary'}
            label={alert.confirmLabel}
            onPress={() => answerAlert(true)}
          />
          <Button
            size="small"
            variant="secondary"
            label={alert.cancelLabel ?? 'Cancel'}
            onPress={() => answerAlert(false)}
          />
        </Panel>
      </View>
    </ThemeContext>
  );
}

export function createFakeAlerts(): FakeAlerts {
  const showAlertRef = createRef<(alert: OpenAlert) => void>();

  function AlertHost(): ReactNode {
    const [alert, setAlert] = useState<OpenAlert | null>(null);
    useImperativeHandle(showAlertRef, () => setAlert);
    return alert && <AlertDialog alert={alert} onClose={() => setAlert(null)} />;
  }

  return {
    AlertHost,
    confirmAction: (confirmation) =>
      new Promise((resolve) => showAlertRef.current?.({ ...confirmation, resolve })),
  };
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  dialog: { width: 300, gap: spacing.sm, padding: 20 },
});
