import { ApiError } from '@poker-journal/api/apiError';
import type { ApiClient } from '@poker-journal/api/client';
import type { Writer } from '../records/writer.ts';
import type { Store } from '../store.ts';
import {
  isWaitingForNetwork,
  listRequests,
  removeRequest,
  setRequestState,
  type FailureReason,
  type QueuedRequest,
  type RequestKind,
  type RequestState,
} from './requestQueue.ts';

/** The server can become reachable with no change in the device's network state. */
export const RECONNECT_INTERVAL_MS = 30_000;

const RUNNING: RequestState = { status: 'running', failureReason: null };
const WAITING_FOR_NETWORK: RequestState = { status: 'queued', failureReason: 'network' };

export interface RequestContext {
  store: Store;
  api: ApiClient;
  isOnline: () => boolean;
}

export interface RequestHandler<Payload, Result> {
  kind: RequestKind<Payload>;
  sendRequest: (request: QueuedRequest<Payload>, context: RequestContext) => Promise<Result>;
  /** Runs in the transaction that removes the request, and not at all if it is already removed. */
  saveResult: (writer: Writer, request: QueuedRequest<Payload>, result: Result) => Promise<void>;
}

export interface RequestRunner {
  /** Sends the requests that wait for the network too. Resolves when each has had its attempt. */
  resumeRequests: () => Promise<void>;
  /** A request that is running stays in the queue, and the next runner sends it again. */
  stopRunner: () => void;
}

/** Sends the stored requests of handler.kind, then each new or retried one, one at a time. */
export function startRequestRunner<Payload, Result>(
  context: RequestContext,
  handler: RequestHandler<Payload, Result>,
): RequestRunner {
  const { store, isOnline } = context;
  let lastRun = Promise.resolve();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function saveState(id: string, state: RequestState): Promise<boolean> {
    return store.runTransaction((writer) => setRequestState(writer, id, state));
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isStopped) reconnectTimer = setTimeout(resumeRequests, RECONNECT_INTERVAL_MS);
  }

  async function deferRequest(id: string): Promise<void> {
    await saveState(id, WAITING_FOR_NETWORK);
    scheduleReconnect();
  }

  async function runRequest(request: QueuedRequest<Payload>): Promise<void> {
    if (!isOnline()) return deferRequest(request.id);
    if (!(await saveState(request.id, RUNNING))) return;
    try {
      const result = await handler.sendRequest(request, context);
      if (isStopped) return;
      await store.runTransaction(async (writer) => {
        const wasQueued = await removeRequest(writer, request.id);
        if (wasQueued) await handler.saveResult(writer, request, result);
      });
    } catch (error) {
      if (isStopped) return;
      const failureReason = getFailureReason(error);
      if (failureReason === 'network') await deferRequest(request.id);
      else await saveState(request.id, { status: 'failed', failureReason });
    }
  }

  /** Runs are chained, so a request is never sent twice at once. */
  function scheduleRun(shouldRun: (state: RequestState) => boolean): Promise<void> {
    lastRun = lastRun
      .then(async () => {
        if (isStopped) return;
        for (const request of await listRequests(store, handler.kind)) {
          if (!isStopped && shouldRun(request)) await runRequest(request);
        }
      })
      // Only SQLite rejects here, such as on a full disk. The requests are still stored.
      .catch(scheduleReconnect);
    return lastRun;
  }

  function resumeRequests(): Promise<void> {
    // A request that is still 'running' between runs was interrupted by a restart.
    return scheduleRun((state) => state.status !== 'failed');
  }

  const unsubscribe = store.subscribeToChanges((changedTables) => {
    if (!changedTables.has('requests')) return;
    void scheduleRun((state) => state.status === 'queued' && !isWaitingForNetwork(state));
  });
  void resumeRequests();

  return {
    resumeRequests,
    stopRunner() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      unsubscribe();
    },
  };
}

function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof ApiError)) return 'unexpected';
  const { failure } = error;
  if (failure.kind !== 'http') return failure.kind;
  if (failure.status === 429) return 'rateLimited';
  return failure.status >= 500 ? 'serverError' : 'rejected';
}
