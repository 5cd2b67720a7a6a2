import { AppProviders } from '@poker-journal/mobile/features/shell/AppProviders.tsx';
import type { Services } from '@poker-journal/mobile/services/services.ts';
import { saveLocalValue } from '@poker-journal/storage/localValues';
import { DEFAULT_CURRENCY } from '@poker-journal/storage/preferences';
import { startSession } from '@poker-journal/storage/sessions/sessions';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeAlerts } from '../../../dev/fakes/fakeAlerts.tsx';
import { buildLiveSession, TEST_NOW } from '../builders/sessionBuilders.ts';
import { openNodeSqlite } from '../storage/nodeSqlite.ts';
import { createTestStore } from '../storage/testStore.ts';
import { createTestAccount } from './testAccount.ts';
import { createTestNetwork } from './testNetwork.ts';
import { createTestServices } from './testServices.ts';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface TestDeviceOptions {
  /** False starts at Welcome; otherwise the default currency is USD. */
  isOnboarded?: boolean;
  services?: Partial<Services>;
  window?: Partial<typeof PHONE_WINDOW>;
}

/** Returns a phone whose fake clock starts at TEST_NOW and whose storage outlives the app. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  jest.useFakeTimers({ now: TEST_NOW });
  Dimensions.set({ window: { ...PHONE_WINDOW, ...options.window } });

  const connection = { ...openNodeSqlite(), closeConnection: () => Promise.resolve() };
  const store = await createTestStore({ connection, getNow: () => Date.now() });
  if (options.isOnboarded ?? true) await saveLocalValue(store, DEFAULT_CURRENCY, 'USD');

  const { confirmAction, AlertHost } = createFakeAlerts();
  const { api, network, server } = createTestNetwork();
  const account = createTestAccount(api, server);
  const services = {
    ...createTestServices(connection),
    api,
    network,
    account: Platform.OS === 'ios' ? account : null,
    confirmAction,
    ...options.services,
  };

  async function launchApp(initialUrl = '/') {
    const hideSplashScreen = jest.fn();
    const launchServices = { ...services, hideSplashScreen };
    const app = await renderRouter('./apps/mobile/src/app', {
      initialUrl,
      wrapper: ({ children }) => (
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <AppProviders services={launchServices}>{children}</AppProviders>
          <AlertHost />
        </SafeAreaInsetsContext>
      ),
    });
    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
    return app;
  }

  /** Kills the app and launches it again after closedMs. */
  async function restartApp(closedMs = 0, initialUrl = '/') {
    await screen.unmount();
    jest.setSystemTime(Date.now() + closedMs);
    return launchApp(initialUrl);
  }

  // store arranges data before a launch and reads it after: the app is not told of its writes.
  return { store, connection, services, network, server, account, launchApp, restartApp };
}

/** Returns a device, not yet launched, with a live 2/5 session. */
export async function createDeviceWithLiveSession() {
  const device = await createTestDevice();
  return { ...device, sessionId: await startSession(device.store, buildLiveSession()) };
}
