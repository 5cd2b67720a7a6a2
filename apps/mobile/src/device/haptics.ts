import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticKind } from '../services/services.ts';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a haptic engine, where no feedback is the right result.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
