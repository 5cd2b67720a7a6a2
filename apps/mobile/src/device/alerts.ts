import { Alert } from 'react-native';
import type { Confirmation } from '../services/services.ts';

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
