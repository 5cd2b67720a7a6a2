import type { ApiClient } from '@poker-journal/api/client';
import type { Fetch } from '@poker-journal/api/transport';
import type { SqliteConnection } from '@poker-journal/storage/database/dialect';
import type { SecureStorage } from '@poker-journal/storage/secureStorage';
import type { Store } from '@poker-journal/storage/store';
import { createSyncManager, type SyncManager } from '@poker-journal/storage/sync/syncManager';
import type { SyncState } from '@poker-journal/storage/sync/syncStatus';
import { createFakeSecureStorage } from '../../../dev/fakes/fakeSecureStorage.ts';
import type { TestUser } from '../accounts/testUsers.ts';
import { TEST_NOW } from '../builders/sessionBuilders.ts';
import type { TestServer } from '../server/testServer.ts';
import { openNodeSqlite } from '../storage/nodeSqlite.ts';
import { createTestStore } from '../storage/testStore.ts';
import { TEST_PASSPHRASE, TEST_SYNC_CRYPTO } from './testSyncCrypto.ts';

export const rejectRequest: Fetch = () => Promise.reject(new TypeError('The device is offline'));

export const dropResponse: Fetch = async (request) => {
  await (await fetch(request)).text();
  throw new TypeError('The connection closed before the response arrived');
};

/** Uses routeFetch for the requests to path, and the real fetch for the others. */
export function interceptPath(path: string, routeFetch: Fetch): Fetch {
  return (request) => (new URL(request.url).pathname === path ? routeFetch : fetch)(request);
}

/** One run of the app. Each SQL statement, keychain call, request and response is a step. */
class AppProcess {
  remainingStepCount = Infinity;

  async runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount < 0) throw new Error('The app process has crashed');
    return step();
  }
}

/** The real sync client over its own SQLite database, with a controllable clock and network. */
export class SyncDevice {
  now = TEST_NOW;
  fetch: Fetch = fetch;
  user: TestUser | null;
  secureStorage: SecureStorage = createFakeSecureStorage();
  // launchApp assigns these before createSyncDevice returns.
  store!: Store;
  manager!: SyncManager;

  readonly #server: TestServer;
  readonly #deviceId: string;
  readonly #connection: SqliteConnection = openNodeSqlite();
  #appProcess = new AppProcess();

  constructor(server: TestServer, user: TestUser, deviceId: string) {
    this.#server = server;
    this.#deviceId = deviceId;
    this.user = user;
  }

  /** Starts a new app process over the same database and secure storage. */
  async launchApp(): Promise<void> {
    const appProcess = new AppProcess();
    this.#appProcess = appProcess;
    this.store = await createTestStore({
      deviceId: this.#deviceId,
      getNow: () => this.now,
      connection: {
        executeQuery: (sql, parameters) =>
          appProcess.runStep(() => this.#connection.executeQuery(sql, parameters)),
        closeConnection: this.#connection.closeConnection,
      },
    });
    this.manager = createSyncManager({
      store: this.store,
      secureStorage: {
        getItem: (key) => appProcess.runStep(() => this.secureStorage.getItem(key)),
        setItem: (key, value) => appProcess.runStep(() => this.secureStorage.setItem(key, value)),
        deleteItem: (key) => appProcess.runStep(() => this.secureStorage.deleteItem(key)),
      },
      crypto: TEST_SYNC_CRYPTO,
      client: this.#createClient(appProcess),
      // The cached entitlement is always Pro, so that the server decides.
      getAccount: () => this.user && { userId: this.user.userId, isPro: true },
    });
    await this.manager.startSync();
    await this.manager.syncJournal();
  }

  #createClient(appProcess: AppProcess): ApiClient {
    const client = this.#server.createClient(async (request) => {
      const response = await appProcess.runStep(() => this.fetch(request));
      return appProcess.runStep(async () => response);
    });
    return {
      sendRequest: (endpoint, input, options) =>
        client.sendRequest(endpoint, input, { ...options, bearerToken: this.user?.accessToken }),
    };
  }

  /** Runs one sync, through syncFetch if given, and returns the resulting state. */
  async syncJournal(syncFetch = this.fetch): Promise<SyncState> {
    const previousFetch = this.fetch;
    this.fetch = syncFetch;
    await this.manager.syncJournal();
    this.fetch = previousFetch;
    return this.manager.getStatus().state;
  }

  /** Creates or unlocks the user's vault, and runs the first sync. */
  async enableSync(passphrase = TEST_PASSPHRASE): Promise<SyncState> {
    const { hasVault, createVault, unlockVault } = this.manager;
    await ((await hasVault()) ? unlockVault : createVault)({ passphrase });
    return this.syncJournal();
  }

  /**
   * Ends the app process after stepCount steps of operation, then launches it again offline.
   * Returns false if operation finished first.
   */
  async crashDuring(operation: () => Promise<unknown>, stepCount: number): Promise<boolean> {
    const appProcess = this.#appProcess;
    appProcess.remainingStepCount = stepCount;
    await Promise.allSettled([operation()]);
    const hasCrashed = appProcess.remainingStepCount < 0;
    appProcess.remainingStepCount = 0;
    // SQLite rolls back the transaction of a crashed process. This rejects if none was open.
    await Promise.allSettled([this.#connection.executeQuery('rollback', [])]);

    const previousFetch = this.fetch;
    this.fetch = rejectRequest;
    await this.launchApp();
    this.fetch = previousFetch;
    return hasCrashed;
  }
}

export async function createSyncDevice(
  server: TestServer,
  user: TestUser,
  deviceId: string,
): Promise<SyncDevice> {
  const device = new SyncDevice(server, user, deviceId);
  await device.launchApp();
  return device;
}

/** Syncs each device twice: once to upload its changes, and once to download the others'. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    const state = await device.syncJournal();
    if (state !== 'synced') throw new Error(`Expected state "synced", received "${state}"`);
  }
}
