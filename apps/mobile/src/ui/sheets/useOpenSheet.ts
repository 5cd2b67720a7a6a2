import { useNavigation, useRouter } from 'expo-router';
import { createContext, use, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/services.ts';
import type { SheetSize } from '../../services/sheetPresenter.ts';

/** The element of each open sheet, by the sheetId parameter of its route. */
export const SheetRegistryContext = createContext(new Map<string, ReactElement>());

export type OpenSheet = (sheet: ReactElement, size?: SheetSize) => void;

/**
 * Returns the function that presents an element in a native sheet route. The element renders a
 * Sheet for size "content" or a TallSheet for size "tall". Its props are fixed when it opens.
 */
export function useOpenSheet(): OpenSheet {
  const registry = use(SheetRegistryContext);
  const { createId } = useServices();
  const navigation = useNavigation();
  const router = useRouter();

  return (sheet, size = 'content') => {
    // The second tap of a double tap arrives after the first sheet has taken the focus.
    if (!navigation.isFocused()) return;
    const sheetId = createId();
    registry.set(sheetId, sheet);
    Keyboard.dismiss();
    router.push({ pathname: `/sheets/${size}`, params: { sheetId } });
  };
}
