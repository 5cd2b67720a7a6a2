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

export interface Dialog<Value> {
  title: string;
  message: string;
  choices: { label: string; value: Value; variant?: 'primary' | 'secondary' | 'destructive' }[];
}

/** Resolves with the value of the pressed choice. */
export type ShowDialog = <Value>(dialog: Dialog<Value>) => Promise<Value>;

export interface FakeAlerts extends Pick<Services, 'confirmAction'> {
  showDialog: ShowDialog;
  /** Draws the open alert. Render it after App. */
  AlertHost: ComponentType;
}

function AlertDialog<Value>({
  title,
  message,
  choices,
  onSelect,
}: Dialog<Value> & { onSelect: (value: Value) => void }): ReactNode {
  const theme = THEMES[useColorScheme() === 'light' ? 'light' : 'dark'];
  return (
    <ThemeContext value={theme}>
      <View role="alertdialog" aria-modal aria-label={title} style={styles.backdrop}>
        <Panel style={styles.dialog}>
          <Text variant="headline">{title}</Text>
          <Text color="textSecondary">{message}</Text>
          {choices.map(({ label, value, variant = 'secondary' }) => (
            <Button
              key={label}
              size="small"
              variant={variant}
              label={label}
              onPress={() => onSelect(value)}
            />
          ))}
        </Panel>
      </View>
    </ThemeContext>
  );
}

export function createFakeAlerts(): FakeAlerts {
  const setAlertRef = createRef<(alert: ReactNode) => void>();

  function AlertHost(): ReactNode {
    const [alert, setAlert] = useState<ReactNode>(null);
    useImperativeHandle(setAlertRef, () => setAlert);
    return alert;
  }

  function showDialog<Value>(dialog: Dialog<Value>): Promise<Value> {
    return new Promise((resolve) => {
      function handleSelect(value: Value): void {
        setAlertRef.current?.(null);
        resolve(value);
      }
      setAlertRef.current?.(<AlertDialog {...dialog} onSelect={handleSelect} />);
    });
  }

  function confirmAction(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
    return showDialog({
      title,
      message,
      choices: [
        { label: confirmLabel, value: true, variant: isDestructive ? 'destructive' : 'primary' },
        { label: cancelLabel, value: false },
      ],
    });
  }

  return { AlertHost, showDialog, confirmAction };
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
