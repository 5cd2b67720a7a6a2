import { createNetworkState } from '@poker-journal/mobile/services/network.ts';
import { FakeServer } from '../../../dev/fakes/fakeServer.ts';
import { createTestApiClient } from '../server/testApiClient.ts';

/** Rejects as Expo's fetch does on a phone: with a plain Error, where a browser has a TypeError. */
export function rejectWithPhoneFetchError(): Promise<never> {
  return Promise.reject(new Error('fetch failed: The Internet connection appears to be offline.'));
}

/** Returns the real API client, with its production timeout and backoff, over a FakeServer. */
export function createTestNetwork() {
  const network = createNetworkState();
  const server = new FakeServer();
  const api = createTestApiClient(
    (request) => (network.isOnline() ? server.fetch(request) : rejectWithPhoneFetchError()),
    { firstRetryDelayMs: undefined },
  );
  return { network, server, api };
}
