import type { InstallationTokenStorage } from '@poker-journal/api/client';
import type { SecureStorage } from '../secureStorage.ts';

const STORAGE_KEY = 'installation_token';

export function createInstallationTokenStorage(storage: SecureStorage): InstallationTokenStorage {
  return {
    readToken: () => storage.getItem(STORAGE_KEY),
    writeToken: (token) => storage.setItem(STORAGE_KEY, token),
  };
}
