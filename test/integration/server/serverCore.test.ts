import { CREATE_INSTALLATION } from '@poker-journal/api/installations';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.closeServer());

function postInstallation(payload: string, contentType = 'application/json') {
  return server.app.inject({
    method: 'POST',
    url: '/v1/installations',
    headers: { 'content-type': contentType },
    payload,
  });
}

it('answers the health check', async () => {
  const response = await server.app.inject('/health');
  expect(response.json()).toEqual({ status: 'ok' });
});

it('issues a different token to each installation', async () => {
  const first = await server.createClient().sendRequest(CREATE_INSTALLATION, {});
  const second = await server.createClient().sendRequest(CREATE_INSTALLATION, {});
  expect(first.installationToken).not.toBe(second.installationToken);
});

it.each(['/v1/analyses/provider', '/v1/unknown'])(
  'forbids caching the response of %s',
  async (url) => {
    const response = await server.app.inject(url);
    expect(response.headers['cache-control']).toBe('no-store');
  },
);

it('sends snake_case keys', async () => {
  const response = await postInstallation('{}');
  expect(Object.keys(response.json())).toEqual(['installation_token']);
});

it('refuses a request with 503 while 100 queries wait for a connection', async () => {
  const { pool } = server.dependencies.connection;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const waitingQueries = Array.from({ length: 100 }, () => pool.query('select 1'));

  const response = await postInstallation('{}');
  for (const client of clients) client.release();
  await Promise.all(waitingQueries);
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'overloaded']);
});

describe('error format', () => {
  it.each([
    ['an unknown route', 404, 'not_found', () => server.app.inject('/v1/unknown')],
    ['a malformed URL', 400, 'invalid_request', () => server.app.inject('/v1/%E0%A4%A')],
    ['malformed JSON', 400, 'invalid_request', () => postInstallation('{"a":')],
    ['an unknown field', 400, 'invalid_request', () => postInstallation('{"a":1}')],
    ['another media type', 415, 'invalid_request', () => postInstallation('<a/>', 'text/xml')],
    ['an oversized body', 413, 'body_too_large', () => postInstallation(' '.repeat(131_073))],
    [
      'deeply nested JSON',
      400,
      'invalid_request',
      () => postInstallation(`{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`),
    ],
  ])('answers %s with %i %s', async (_description, statusCode, code, sendRequest) => {
    const response = await sendRequest();
    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });
});
