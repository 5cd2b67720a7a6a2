import type { ViewStyle } from 'react-native';
import { useIsShortWindow } from '../../ui/layout/useIsShortWindow.ts';
import { spacing } from '../../ui/theme.ts';

/** Reduces the calculator's panel padding in a short window, so that EV shows without scrolling. */
export function usePanelPadding(): ViewStyle {
  return { paddingVertical: useIsShortWindow() ? spacing.sm : spacing.lg };
}
