import Joi from 'joi';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestApiClient } from '../../../test/support/server/testApiClient.ts';
import type { Endpoint } from './endpoint.ts';

const rowCountSchema = Joi.object({ rowCount: Joi.number().required() });
const ENDPOINT: Endpoint<{ rowCount: number }, { rowCount: number }> = {
  method: 'POST',
  path: '/v1/rows',
  tokenKind: null,
  isIdempotent: true,
  inputSchema: rowCountSchema,
  outputSchema: rowCountSchema,
};
const INPUT = { rowCount: 1 };

afterEach(() => vi.useRealTimers());

function createErrorResponse(status: number, code = 'failed', headers = {}) {
  return Response.json({ error: { code, message: 'Failed' } }, { status, headers });
}

/** Returns a fetch that answers with responses in order, and then with `{ row_count: 2 }`. */
function createFetch(...responses: Response[]) {
  return vi.fn(async (request: Request) => {
    request.signal.throwIfAborted();
    return responses.shift() ?? Response.json({ row_count: 2 });
  });
}

describe('wire format', () => {
  it('sends a JSON body with snake_case keys', async () => {
    const bodies: unknown[] = [];
    const client = createTestApiClient(async (request) => {
      bodies.push(await request.json());
      return Response.json({ row_count: 2 });
    });
    await client.sendRequest(ENDPOINT, INPUT);
    expect(bodies).toEqual([{ row_count: 1 }]);
  });

  it('sends the input of a GET as its query string', async () => {
    const fetch = createFetch();
    await createTestApiClient(fetch).sendRequest({ ...ENDPOINT, method: 'GET' }, INPUT);
    expect(fetch.mock.calls[0][0].url).toBe('http://server.test/v1/rows?row_count=1');
  });

  it('ignores a field that a newer server adds', async () => {
    const client = createTestApiClient(createFetch(Response.json({ row_count: 2, added: true })));
    expect(await client.sendRequest(ENDPOINT, INPUT)).toEqual({ rowCount: 2 });
  });

  it.each(['{"row_count":', '<html>Wi-Fi login</html>', '', 'null', '{"row_count":"two"}'])(
    'rejects the body %j as an invalid response',
    async (body) => {
      const client = createTestApiClient(createFetch(new Response(body)));
      await expect(client.sendRequest(ENDPOINT, INPUT)).rejects.toMatchObject({
        failure: { kind: 'invalidResponse' },
      });
    },
  );
});

describe('retries', () => {
  async function listAttemptTimes(createResponse: () => Response, endpoint = ENDPOINT) {
    vi.useFakeTimers({ now: 0 });
    const attemptTimes: number[] = [];
    const recordAttempt = async () => {
      attemptTimes.push(Date.now());
      return createResponse();
    };
    const client = createTestApiClient(recordAttempt, { firstRetryDelayMs: undefined });
    const assertion = expect(client.sendRequest(endpoint, INPUT)).rejects.toThrow();
    await vi.advanceTimersByTimeAsync(120_000);
    await assertion;
    return attemptTimes;
  }

  it.each([429, 500, 503, 507])('retries status %i three times with backoff', async (status) => {
    expect(await listAttemptTimes(() => createErrorResponse(status))).toEqual([
      0, 1000, 3000, 7000,
    ]);
  });

  it('waits at most 20 s for Retry-After', async () => {
    const createResponse = () => createErrorResponse(429, 'rate_limited', { 'retry-after': '900' });
    expect(await listAttemptTimes(createResponse)).toEqual([0, 20_000, 40_000, 60_000]);
  });

  it('does not retry status 400', async () => {
    expect(await listAttemptTimes(() => createErrorResponse(400))).toEqual([0]);
  });

  it('does not retry an endpoint that is not idempotent', async () => {
    const endpoint = { ...ENDPOINT, isIdempotent: false };
    expect(await listAttemptTimes(() => createErrorResponse(503), endpoint)).toEqual([0]);
  });
});

describe('failures', () => {
  it.each([
    [createErrorResponse(403, 'pro_required'), 'pro_required'],
    [new Response('<html>Forbidden</html>', { status: 403 }), null],
  ])('reports the status and error code of a refusal (%#)', async (response, expectedCode) => {
    const client = createTestApiClient(createFetch(response));
    await expect(client.sendRequest(ENDPOINT, INPUT)).rejects.toMatchObject({
      failure: { kind: 'http', status: 403, code: expectedCode },
    });
  });

  it("reports the phone's fetch error as a network failure, without a retry", async () => {
    const fetch = vi.fn().mockRejectedValue(new Error('fetch failed: The request timed out.'));
    await expect(createTestApiClient(fetch).sendRequest(ENDPOINT, INPUT)).rejects.toMatchObject({
      failure: { kind: 'network' },
    });
    expect(fetch).toHaveBeenCalledOnce();
  });

  it('reports a connection that drops during the body as a network failure', async () => {
    const body = new ReadableStream({ pull: (controller) => controller.error(new Error('lost')) });
    const client = createTestApiClient(createFetch(new Response(body)));
    await expect(client.sendRequest(ENDPOINT, INPUT)).rejects.toMatchObject({
      failure: { kind: 'network' },
    });
  });

  it('times out after 60 s', async () => {
    vi.useFakeTimers();
    const onError = vi.fn();
    const client = createTestApiClient(() => new Promise(() => undefined));
    client.sendRequest(ENDPOINT, INPUT).catch(onError);
    await vi.advanceTimersByTimeAsync(59_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError.mock.calls).toMatchObject([[{ failure: { kind: 'timeout' } }]]);
  });

  it('rejects an aborted request with the reason of its signal', async () => {
    const signal = AbortSignal.abort(new Error('Signed out'));
    const client = createTestApiClient(createFetch());
    await expect(client.sendRequest(ENDPOINT, INPUT, { signal })).rejects.toBe(signal.reason);
  });
});

describe('installation token', () => {
  const endpoint = { ...ENDPOINT, tokenKind: 'installation' as const };

  function listAuthorizations(fetch: ReturnType<typeof createFetch>) {
    return fetch.mock.calls.map(([request]) => request.headers.get('authorization'));
  }

  it('registers once and reuses the token', async () => {
    const fetch = createFetch(Response.json({ installation_token: 'first' }));
    const client = createTestApiClient(fetch);
    await client.sendRequest(endpoint, INPUT);
    await client.sendRequest(endpoint, INPUT);
    expect(listAuthorizations(fetch)).toEqual([null, 'Bearer first', 'Bearer first']);
  });

  it('registers again when the token is refused', async () => {
    const fetch = createFetch(
      Response.json({ installation_token: 'first' }),
      createErrorResponse(401, 'unauthorized'),
      Response.json({ installation_token: 'second' }),
    );
    await createTestApiClient(fetch).sendRequest(endpoint, INPUT);
    expect(listAuthorizations(fetch)).toEqual([null, 'Bearer first', null, 'Bearer second']);
  });
});
