import type { ApiClient } from '@poker-journal/api/client';
import { saveLocalValue } from '../localValues.ts';
import { deleteAllData, eraseLocalData } from './deletion.ts';
import type { PassphraseInput } from './keyRecord.ts';
import type { SyncContext } from './syncContext.ts';
import { initializeSync, readLocalState, runSync } from './syncRun.ts';
import {
  getFailureState,
  OFF_STATUS,
  type SyncProgress,
  type SyncState,
  type SyncStatus,
} from './syncStatus.ts';
import { IS_SYNC_ENABLED, unlinkVault } from './vaultLink.ts';
import {
  changePassphrase,
  createVault,
  findVault,
  resetCloudData,
  unlockVault,
  type SetupResult,
} from './vaultSetup.ts';

/** Runs syncs and commands one at a time. A command cancels the running sync and starts another. */
export interface SyncManager {
  getStatus: () => SyncStatus;
  /** Returns the function that unsubscribes. */
  subscribeToStatus: (listener: () => void) => () => void;
  /** Resolves after a sync that started after this call. Never rejects: see getStatus. */
  syncJournal: () => Promise<void>;
  /** Call at launch and when the account changes. */
  startSync: () => Promise<void>;
  hasVault: () => Promise<boolean>;
  createVault: (input: PassphraseInput) => Promise<SetupResult>;
  unlockVault: (input: PassphraseInput) => Promise<SetupResult>;
  changePassphrase: (input: PassphraseInput) => Promise<void>;
  setEnabled: (isEnabled: boolean) => Promise<void>;
  unlinkVault: () => Promise<void>;
  resetCloudData: () => Promise<void>;
  eraseLocalData: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

type Task<Result> = (context: SyncContext) => Promise<Result>;

function bindSignal(client: ApiClient, signal: AbortSignal): ApiClient {
  return { sendRequest: (endpoint, input) => client.sendRequest(endpoint, input, { signal }) };
}

export function createSyncManager(baseContext: SyncContext): SyncManager {
  const listeners = new Set<() => void>();
  let status = OFF_STATUS;
  let lastTask: Promise<unknown> = Promise.resolve();
  /** A sync that has not started, which every new request joins. */
  let queuedSync: Promise<void> | null = null;
  let abortController = new AbortController();

  function setStatus(state: SyncState, progress: SyncProgress | null = null): void {
    if (state === status.state && progress === status.progress) return;
    status = { state, progress };
    for (const listener of listeners) listener();
  }

  /** Runs task after all earlier ones. The next command aborts its requests. */
  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const client = bindSignal(baseContext.client, abortController.signal);
    const result = lastTask.then(() => task({ ...baseContext, client }));
    lastTask = result.catch(() => undefined);
    return result;
  }

  function syncJournal(): Promise<void> {
    const { signal } = abortController;
    queuedSync ??= enqueueTask(async (context) => {
      if (signal.aborted) return;
      queuedSync = null;
      const state = await runSync(context, (progress) => setStatus('syncing', progress));
      if (!signal.aborted) setStatus(state);
    });
    return queuedSync;
  }

  function runCommand<Result>(command: Task<Result>): Promise<Result> {
    // Otherwise the command could wait for a request to time out.
    abortController.abort();
    abortController = new AbortController();
    queuedSync = null;
    const result = enqueueTask(async (context) => {
      const commandResult = await command(context);
      setStatus(await readLocalState(context).catch(getFailureState));
      return commandResult;
    });
    void syncJournal();
    return result;
  }

  return {
    getStatus: () => status,
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    syncJournal,
    startSync: () => runCommand(initializeSync).catch(() => setStatus('failed')),
    hasVault: async () => (await enqueueTask(findVault)) !== null,
    createVault: (input) => runCommand((context) => createVault(context, input)),
    unlockVault: (input) => runCommand((context) => unlockVault(context, input)),
    changePassphrase: (input) => runCommand((context) => changePassphrase(context, input)),
    setEnabled: (isEnabled) =>
      runCommand(({ store }) => saveLocalValue(store, IS_SYNC_ENABLED, isEnabled)),
    unlinkVault: () => runCommand(unlinkVault),
    resetCloudData: () => runCommand(resetCloudData),
    eraseLocalData: () => runCommand(eraseLocalData),
    deleteAllData: () => runCommand(deleteAllData),
  };
}
