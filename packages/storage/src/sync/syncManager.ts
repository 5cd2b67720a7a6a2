import type { ApiClient } from '@poker-journal/api/client';
import { saveLocalValue } from '../localValues.ts';
import { deleteAllData, eraseLocalData } from './deletion.ts';
import type { PassphraseInput } from './keyRecord.ts';
import type { SyncContext } from './syncContext.ts';
import { readLocalState, retryQuarantine, runSync } from './syncRun.ts';
import {
  getFailureState,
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
  subscribe: (listener: () => void) => () => void;
  /** Resolves after a sync that started after this call. Never rejects: see getStatus. */
  syncJournal: () => Promise<void>;
  /** Call once at launch. Retries quarantined batches, which an upgraded app may now read. */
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

function bindSignal(client: ApiClient, signal: AbortSignal): ApiClient {
  return { sendRequest: (endpoint, input) => client.sendRequest(endpoint, input, { signal }) };
}

export function createSyncManager(context: SyncContext): SyncManager {
  const listeners = new Set<() => void>();
  let status: SyncStatus = { state: 'off', progress: null };
  let lastTask: Promise<unknown> = Promise.resolve();
  /** A sync that has not started, which every new request joins. */
  let queuedSync: Promise<void> | null = null;
  let abortController = new AbortController();

  function setStatus(state: SyncState, progress: SyncProgress | null = null): void {
    if (state === status.state && progress === status.progress) return;
    status = { state, progress };
    for (const listener of listeners) listener();
  }

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  function syncJournal(): Promise<void> {
    const { signal } = abortController;
    queuedSync ??= enqueueTask(async () => {
      if (signal.aborted) return;
      queuedSync = null;
      const state = await runSync(
        { ...context, client: bindSignal(context.client, signal) },
        (progress) => setStatus('syncing', progress),
      );
      if (!signal.aborted) setStatus(state);
    });
    return queuedSync;
  }

  function runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    // Otherwise the command would wait for a request to time out.
    abortController.abort();
    abortController = new AbortController();
    queuedSync = null;
    const result = enqueueTask(async () => {
      const commandResult = await command();
      setStatus(await readLocalState(context).catch(getFailureState));
      return commandResult;
    });
    void syncJournal();
    return result;
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    syncJournal,
    startSync: () => runCommand(() => retryQuarantine(context)).catch(() => setStatus('failed')),
    hasVault: () => runCommand(async () => (await findVault(context)) !== null),
    createVault: (input) => runCommand(() => createVault(context, input)),
    unlockVault: (input) => runCommand(() => unlockVault(context, input)),
    changePassphrase: (input) => runCommand(() => changePassphrase(context, input)),
    setEnabled: (isEnabled) =>
      runCommand(() => saveLocalValue(context.store, IS_SYNC_ENABLED, isEnabled)),
    unlinkVault: () => runCommand(() => unlinkVault(context)),
    resetCloudData: () => runCommand(() => resetCloudData(context)),
    eraseLocalData: () => runCommand(() => eraseLocalData(context)),
    deleteAllData: () => runCommand(() => deleteAllData(context)),
  };
}
