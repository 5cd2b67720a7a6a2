import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { useTheme } from '../../ui/theme.ts';

/** iOS 26 goes back on a swipe from anywhere, such as along a chart or off the record button. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootStack({ isOnboarded }: { isOnboarded: boolean }): ReactNode {
  const { scheme, colors } = useTheme();
  const { getRouteOptions } = useServices().sheetPresenter;
  const canSignIn = useServices().account !== null;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome/index" />
          <Stack.Screen name="welcome/currency" />
        </Stack.Protected>
        <Stack.Protected guard={canSignIn}>
          <Stack.Screen name="account" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="sync/index" />
          <Stack.Screen name="sync/setup" />
          <Stack.Screen name="sync/passphrase" />
        </Stack.Protected>
        <Stack.Screen name="session/[sessionId]/index" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="session/[sessionId]/end" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="voice" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="sheets/content" options={getRouteOptions('content', colors.surface)} />
        <Stack.Screen name="sheets/tall" options={getRouteOptions('tall', colors.surface)} />
      </Stack>
    </ThemeProvider>
  );
}
