import {
  DISPLAY_SETTINGS,
  type DisplaySettings,
} from '@poker-journal/storage/hands/displaySettings';
import { createContext, use, type ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { CardAppearanceContext } from '../../ui/cards/cardAppearance.ts';

const DisplaySettingsContext = createContext(DISPLAY_SETTINGS.defaultValue);

/** Applies the hand history settings to every card and hand below it. */
export function DisplaySettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useLocalValue(DISPLAY_SETTINGS);
  if (!settings) return null;
  return (
    <DisplaySettingsContext value={settings}>
      <CardAppearanceContext value={settings}>{children}</CardAppearanceContext>
    </DisplaySettingsContext>
  );
}

export function useDisplaySettings(): DisplaySettings {
  return use(DisplaySettingsContext);
}
