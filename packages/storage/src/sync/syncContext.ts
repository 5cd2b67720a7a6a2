import type { ApiClient } from '@poker-journal/api/client';
import type { SecureStorage } from '../secureStorage.ts';
import type { Store } from '../store.ts';
import type { SyncCrypto } from './keyRecord.ts';

export interface SyncAccount {
  userId: string;
  isPro: boolean;
}

export interface SyncContext {
  store: Store;
  secureStorage: SecureStorage;
  crypto: SyncCrypto;
  /** Sends the signed-in user's access token. */
  client: ApiClient;
  /** Returns null while signed out. */
  getAccount: () => SyncAccount | null;
}
