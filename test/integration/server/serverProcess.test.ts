import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CREATE_NONCE } from '@poker-journal/api/accounts';
import { ANALYZE_HAND } from '@poker-journal/api/analysis';
import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createAccountEnvironment } from '../../support/accounts/accountEnvironment.ts';
import { buildAnalysisRequest } from '../../support/builders/analysisBuilders.ts';
import {
  DEVELOPMENT_ENTRY_PATH,
  PRODUCTION_ENTRY_PATH,
  spawnServer,
} from '../../support/server/serverProcess.ts';
import { createTestApiClient } from '../../support/server/testApiClient.ts';
import { createTestDatabase } from '../../support/server/testDatabase.ts';

let temporaryDirectory: string;
let environment: NodeJS.ProcessEnv;

beforeAll(async () => {
  const database = await createTestDatabase();
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'poker-journal-'));
  environment = {
    ...(await createAccountEnvironment(temporaryDirectory)),
    DATABASE_URL: database.url,
    TOKEN_SECRET: 'a'.repeat(32),
    ANALYSIS_THREAD_COUNT: '1',
  };
  return async () => {
    await database.dropDatabase();
    await rm(temporaryDirectory, { recursive: true });
  };
});

function startProcess(entryPath: string, overrides = {}) {
  const server = spawnServer(entryPath, { ...environment, ...overrides });
  onTestFinished(() => void server.child.kill('SIGKILL'));
  return server;
}

describe('production entry point', () => {
  it('analyses a hand and logs no part of it', async () => {
    const server = startProcess(PRODUCTION_ENTRY_PATH);
    const client = createTestApiClient(fetch, { baseUrl: await server.waitUntilListening() });
    await client.sendRequest(ANALYZE_HAND, buildAnalysisRequest({ notes: 'private note' }));
    server.child.kill('SIGTERM');
    await server.waitForExitCode();
    expect(server.getOutput()).toContain('/v1/analyses');
    expect(server.getOutput()).not.toMatch(/private note|hero_?cards|Bearer/i);
  });

  it('finishes an open request after SIGTERM, then exits with code 0', async () => {
    const server = startProcess(PRODUCTION_ENTRY_PATH);
    const baseUrl = await server.waitUntilListening();
    const headers = { 'content-type': 'application/json' };
    const openRequest = request(`${baseUrl}/v1/installations`, { method: 'POST', headers });
    openRequest.write('{');
    await expect.poll(server.getOutput, { timeout: 10_000 }).toContain('/v1/installations');

    server.child.kill('SIGTERM');
    await expect.poll(server.getOutput, { timeout: 10_000 }).toContain('Shutting down');
    const [response] = await once(openRequest.end('}'), 'response');
    response.resume();
    expect(response.statusCode).toBe(200);
    expect(await server.waitForExitCode()).toBe(0);
  });

  it('keeps running and fails the health check when its database is gone', async () => {
    const database = await createTestDatabase();
    const server = startProcess(PRODUCTION_ENTRY_PATH, { DATABASE_URL: database.url });
    const baseUrl = await server.waitUntilListening().finally(database.dropDatabase);
    const response = await fetch(`${baseUrl}/health`);
    expect(response.status).toBe(503);
  });

  it('serves the account routes with the Apple and mail variables', async () => {
    const server = startProcess(PRODUCTION_ENTRY_PATH);
    const client = createTestApiClient(fetch, { baseUrl: await server.waitUntilListening() });
    expect(await client.sendRequest(CREATE_NONCE, {})).toEqual({ nonce: expect.any(String) });
  });

  it('exits with a message that names an invalid variable', async () => {
    const server = startProcess(PRODUCTION_ENTRY_PATH, { TOKEN_SECRET: '' });
    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toBe('Invalid configuration: "TOKEN_SECRET" is required\n');
  });
});

describe('production entry point without the Apple and mail variables', () => {
  let server;
  let baseUrl;

  beforeAll(async () => {
    const { DATABASE_URL, TOKEN_SECRET } = environment;
    server = spawnServer(PRODUCTION_ENTRY_PATH, { DATABASE_URL, TOKEN_SECRET });
    baseUrl = await server.waitUntilListening();
    return () => void server.child.kill('SIGKILL');
  });

  it('logs one line that names the variables', () => {
    expect(server.getOutput().match(/^.*APPLE_TEAM_ID.*SMTP_URL.*$/gm)).toHaveLength(1);
  });

  it('analyses a hand', async () => {
    const client = createTestApiClient(fetch, { baseUrl });
    expect(await client.sendRequest(ANALYZE_HAND, buildAnalysisRequest())).toMatchObject({
      engine: 'range',
    });
  });

  it('extracts a voice review', async () => {
    const client = createTestApiClient(fetch, { baseUrl });
    expect(
      await client.sendRequest(EXTRACT_VOICE_FIELDS, { transcript: 'up three hundred' }),
    ).toMatchObject({ profit: 300 });
  });

  it.each([
    ['POST', '/v1/auth/nonces'],
    ['POST', '/v1/auth/apple'],
    ['POST', '/v1/auth/renewals'],
    ['DELETE', '/v1/account'],
    ['POST', '/v1/app-store/transactions'],
    ['POST', '/v1/app-store/notifications'],
    ['POST', '/v1/promo-redemptions'],
  ])('refuses %s %s', async (method, path) => {
    const response = await fetch(baseUrl + path, { method });
    expect(response.status).toBe(503);
    expect(await response.json()).toMatchObject({ error: { code: 'accounts_not_configured' } });
  });
});

describe('development entry point', () => {
  it('creates its database', async () => {
    const database = await createTestDatabase();
    await database.dropDatabase();
    const server = startProcess(DEVELOPMENT_ENTRY_PATH, { DATABASE_URL: database.url });
    onTestFinished(database.dropDatabase);
    const response = await fetch(`${await server.waitUntilListening()}/health`);
    expect(response.status).toBe(200);
  });

  it('prints one line that names DATABASE_URL if PostgreSQL is not running', async () => {
    // The directory holds no PostgreSQL socket.
    const databaseUrl = `postgres:///poker?host=${temporaryDirectory}`;
    const server = startProcess(DEVELOPMENT_ENTRY_PATH, { DATABASE_URL: databaseUrl });
    await server.waitForExitCode();
    expect(server.getOutput()).toMatch(/^.*DATABASE_URL.*\n$/);
  });
});
