import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on the smallest phones, such as 375x667. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
