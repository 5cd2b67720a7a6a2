import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  if (width >= 700) return TABLET_INSETS;
  return height < 750 ? HOME_BUTTON_INSETS : NOTCH_INSETS;
}

/** Provides the safe-area insets of the iPhone or iPad that is nearest to the window's size. */
export function PhoneInsetsProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  return <SafeAreaInsetsContext value={getInsets(width, height)}>{children}</SafeAreaInsetsContext>;
}
