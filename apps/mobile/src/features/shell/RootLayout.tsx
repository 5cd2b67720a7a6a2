import { DEFAULT_CURRENCY, THEME_PREFERENCE } from '@poker-journal/storage/preferences';
import type { ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { useAccountLifecycle } from '../account/useAccountLifecycle.ts';
import { RequestRunners } from '../requests/RequestRunners.tsx';
import { DisplaySettingsProvider } from '../hands/displaySettings.tsx';
import { SyncProvider } from '../sync/SyncProvider.tsx';
import { RootStack } from './RootStack.tsx';
import { ThemeProvider } from './ThemeProvider.tsx';

/** Holds the providers and background work that need the store. */
export function RootLayout(): ReactNode {
  const themePreference = useLocalValue(THEME_PREFERENCE);
  const defaultCurrency = useLocalValue(DEFAULT_CURRENCY);
  const isAccountLoaded = useAccountLifecycle();
  if (!isAccountLoaded || themePreference === undefined || defaultCurrency === undefined)
    return null;

  return (
    <DisplaySettingsProvider>
      <ThemeProvider preference={themePreference}>
        <RequestRunners />
        <SyncProvider>
          <RootStack isOnboarded={defaultCurrency !== null} />
        </SyncProvider>
      </ThemeProvider>
    </DisplaySettingsProvider>
  );
}
