import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const ScreenInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

/** Returns the safe-area insets that a screen must clear. Above the tab bar, bottom is 0. */
export function useScreenInsets(): EdgeInsets {
  return use(ScreenInsetsContext);
}
