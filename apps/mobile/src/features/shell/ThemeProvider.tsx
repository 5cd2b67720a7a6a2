import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { ThemePreference } from '@poker-journal/storage/preferences';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../services/services.ts';
import { ThemeContext, THEMES } from '../../ui/theme.ts';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme and its fonts, and hides the splash screen once children can be drawn. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const { setColorScheme, hideSplashScreen } = useServices();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => setColorScheme(preference), [setColorScheme, preference]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [hideSplashScreen, isReady]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isReady && children}
    </ThemeContext>
  );
}
