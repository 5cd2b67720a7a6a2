import { ApiError, type ApiFailure } from '@poker-journal/api/apiError';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createTestApiClient } from '../../../../test/support/server/testApiClient.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import type { Store } from '../store.ts';
import {
  enqueueRequest,
  listRequests,
  removeRequest,
  retryRequest,
  type RequestKind,
} from './requestQueue.ts';
import { RECONNECT_INTERVAL_MS, startRequestRunner } from './requestRunner.ts';

const KIND: RequestKind<string> = { name: 'echo', parsePayload: JSON.parse };

const sendRequest = vi.fn();
const saveResult = vi.fn();
let store: Store;
let isOnline: boolean;

beforeEach(async () => {
  store = await createTestStore();
  isOnline = true;
  sendRequest.mockReset().mockImplementation(async ({ payload }) => payload.toUpperCase());
  saveResult.mockReset();
});
afterEach(() => vi.useRealTimers());

function startRunner() {
  const context = { store, api: createTestApiClient(vi.fn()), isOnline: () => isOnline };
  const runner = startRequestRunner(context, { kind: KIND, sendRequest, saveResult });
  onTestFinished(runner.stopRunner);
  return runner;
}

function enqueuePayload(payload: string, kind = KIND) {
  return store.runTransaction((writer) => enqueueRequest(writer, kind, 'parent', payload));
}

function listSavedResults() {
  return saveResult.mock.calls.map(([, , result]) => result);
}

function failNextAttempt(failure: ApiFailure) {
  sendRequest.mockRejectedValueOnce(new ApiError(failure, 'failed'));
}

function waitForState(status: string, failureReason: string | null) {
  return expect.poll(() => listRequests(store, KIND)).toMatchObject([{ status, failureReason }]);
}

it('sends new requests once each, in order', async () => {
  startRunner();
  await Promise.all(['a', 'b', 'c'].map((payload) => enqueuePayload(payload)));
  await expect.poll(() => listRequests(store, KIND)).toEqual([]);
  expect(listSavedResults()).toEqual(['A', 'B', 'C']);
  expect(sendRequest).toHaveBeenCalledTimes(3);
});

it('ignores requests of another kind', async () => {
  await enqueuePayload('a', { ...KIND, name: 'other' });
  await startRunner().resumeRequests();
  expect(sendRequest).not.toHaveBeenCalled();
});

it('keeps a request queued while offline and sends it on resume', async () => {
  isOnline = false;
  const runner = startRunner();
  await enqueuePayload('a');
  await waitForState('queued', 'network');
  expect(sendRequest).not.toHaveBeenCalled();

  isOnline = true;
  await runner.resumeRequests();
  expect(listSavedResults()).toEqual(['A']);
});

it('tries an unreachable server again after the reconnect interval', async () => {
  vi.useFakeTimers();
  failNextAttempt({ kind: 'network' });
  startRunner();
  await enqueuePayload('a');
  await vi.advanceTimersByTimeAsync(RECONNECT_INTERVAL_MS - 1);
  expect(listSavedResults()).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(listSavedResults()).toEqual(['A']);
});

it.each<[ApiFailure, string]>([
  [{ kind: 'timeout' }, 'timeout'],
  [{ kind: 'invalidResponse' }, 'invalidResponse'],
  [{ kind: 'http', status: 429, code: 'rate_limited' }, 'rateLimited'],
  [{ kind: 'http', status: 502, code: null }, 'serverError'],
  [{ kind: 'http', status: 400, code: 'invalid_request' }, 'rejected'],
])('fails a request on %j with the reason %s', async (failure, expectedReason) => {
  failNextAttempt(failure);
  startRunner();
  await enqueuePayload('a');
  await waitForState('failed', expectedReason);
});

it('sends a failed request again only after retryRequest', async () => {
  failNextAttempt({ kind: 'timeout' });
  const id = await enqueuePayload('a');
  await startRunner().resumeRequests();
  expect(listSavedResults()).toEqual([]);

  await retryRequest(store, id);
  await expect.poll(listSavedResults).toEqual(['A']);
});

it('keeps a request whose result cannot be saved', async () => {
  saveResult.mockRejectedValueOnce(new Error('database or disk is full'));
  startRunner();
  await enqueuePayload('a');
  await waitForState('failed', 'unexpected');
});

it('sends a request that a restart interrupted', async () => {
  sendRequest.mockReturnValueOnce(new Promise(() => undefined));
  const runner = startRunner();
  await enqueuePayload('a');
  await waitForState('running', null);
  runner.stopRunner();

  startRunner();
  await expect.poll(listSavedResults).toEqual(['A']);
});

it('discards the result of a request that was removed while running', async () => {
  const response = Promise.withResolvers();
  sendRequest.mockReturnValueOnce(response.promise);
  const runner = startRunner();
  const id = await enqueuePayload('a');
  await waitForState('running', null);

  await store.runTransaction((writer) => removeRequest(writer, id));
  response.resolve('A');
  await runner.resumeRequests();
  expect(saveResult).not.toHaveBeenCalled();
});
