import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './features/shell/AppProviders.tsx';
import type { Services } from './services/services.ts';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('./app')} />
    </AppProviders>
  );
}
