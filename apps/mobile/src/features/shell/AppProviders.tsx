import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createQueryClient } from '../../data/queries.ts';
import { ServicesContext, type Services } from '../../services/services.ts';
import { ScreenInsetsContext } from '../../ui/layout/insets.ts';
import { ToastProvider } from '../../ui/Toast.tsx';
import { StoreProvider } from './StoreProvider.tsx';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Requires a safe-area provider above it. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <ScreenInsetsContext value={insets}>
            <QueryClientProvider client={queryClient}>
              <ToastProvider>
                <StoreProvider>{children}</StoreProvider>
              </ToastProvider>
            </QueryClientProvider>
          </ScreenInsetsContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
