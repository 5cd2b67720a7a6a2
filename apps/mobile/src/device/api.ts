import { createApiClient, type ApiClient } from '@poker-journal/api/client';
import { createInstallationTokenStorage } from '@poker-journal/storage/requests/installationToken';
import type { SecureStorage } from '@poker-journal/storage/secureStorage';

/** Expo inlines the variable when it bundles the app. */
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

export function createDeviceApi(secureStorage: SecureStorage): ApiClient {
  return createApiClient({
    baseUrl: SERVER_URL,
    fetch,
    installationTokenStorage: createInstallationTokenStorage(secureStorage),
  });
}
