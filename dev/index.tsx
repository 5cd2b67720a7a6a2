import '@expo/metro-runtime';
import { App } from '@poker-journal/mobile/App.tsx';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { createFakeAlerts } from './fakes/fakeAlerts.tsx';
import { PhoneInsetsProvider } from './preview/PhoneInsetsProvider.tsx';
import { createPreviewServices } from './preview/services.ts';

const alerts = createFakeAlerts();
const services = createPreviewServices(new URLSearchParams(location.search), alerts);

function PreviewApp(): ReactNode {
  return (
    <PhoneInsetsProvider>
      <App services={services} />
      <alerts.AlertHost />
    </PhoneInsetsProvider>
  );
}

// Hides inactive tabs, which is the default only on a phone.
enableScreens();
registerRootComponent(PreviewApp);
