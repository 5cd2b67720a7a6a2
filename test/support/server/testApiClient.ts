import { createApiClient, type ApiClient, type ApiClientOptions } from '@poker-journal/api/client';
import type { Fetch } from '@poker-journal/api/transport';

/** Returns the client of a new installation, with a 1 ms retry delay. */
export function createTestApiClient(
  fetch: Fetch,
  overrides: Partial<ApiClientOptions> = {},
): ApiClient {
  let storedToken: string | null = null;
  return createApiClient({
    baseUrl: 'http://server.test',
    fetch,
    firstRetryDelayMs: 1,
    installationTokenStorage: {
      readToken: async () => storedToken,
      writeToken: async (token) => {
        storedToken = token;
      },
    },
    ...overrides,
  });
}
