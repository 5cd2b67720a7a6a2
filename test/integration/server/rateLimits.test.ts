import { createApp, type AppDependencies } from '@poker-journal/server/app';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  // One installation for each address, and two analyses for each token.
  server = await startTestServer({ rateLimitMultiplier: 1 / 60 });
});
afterAll(() => server.closeServer());

function createReplica(overrides: Partial<AppDependencies> = {}) {
  const replica = createApp({ ...server.dependencies, ...overrides });
  onTestFinished(() => replica.close());
  return replica;
}

function registerInstallation(app: FastifyInstance, options: InjectOptions) {
  return app.inject({ method: 'POST', url: '/v1/installations', ...options });
}

it('refuses an address over its limit, and says when to retry', async () => {
  await registerInstallation(server.app, { remoteAddress: '192.0.2.1' });
  const response = await registerInstallation(server.app, { remoteAddress: '192.0.2.1' });
  expect(response.statusCode).toBe(429);
  expect(response.json().error.code).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3_500);
});

it('shares a limit between replicas', async () => {
  const responses = await Promise.all(
    [server.app, createReplica(), createReplica()].map((app) =>
      registerInstallation(app, { remoteAddress: '192.0.2.2' }),
    ),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 429, 429]);
});

it('limits a token across addresses, invalid requests included', async () => {
  const installation = await registerInstallation(server.app, { remoteAddress: '192.0.2.3' });
  const statusCodes = [];
  for (const remoteAddress of ['192.0.2.4', '192.0.2.5', '192.0.2.6']) {
    const response = await server.app.inject({
      method: 'POST',
      url: '/v1/analyses',
      remoteAddress,
      headers: { authorization: `Bearer ${installation.json().installation_token}` },
    });
    statusCodes.push(response.statusCode);
  }
  expect(statusCodes).toEqual([400, 400, 429]);
});

it.each([
  ['ignores X-Forwarded-For from an untrusted address', '192.0.2.7', 429],
  ['counts the clients of a trusted proxy separately', '192.0.2.8', 200],
])('%s', async (_title, remoteAddress, expectedStatusCode) => {
  const app = createReplica({ trustedProxies: '192.0.2.8' });
  const registerClient = (clientAddress: string) =>
    registerInstallation(app, { remoteAddress, headers: { 'x-forwarded-for': clientAddress } });
  await registerClient('198.51.100.1');
  expect((await registerClient('198.51.100.2')).statusCode).toBe(expectedStatusCode);
});
