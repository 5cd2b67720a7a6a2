import type { ApiClient } from '@poker-journal/api/client';
import type { Fetch } from '@poker-journal/api/transport';
import { createApp, type AppDependencies } from '@poker-journal/server/app';
import { openDatabase } from '@poker-journal/server/database/connection';
import type { Database } from '@poker-journal/server/database/schema';
import type { FastifyInstance } from 'fastify';
import { createDevDependencies, type DevDependencies } from '../../../dev/server/dependencies.ts';
import { createTestApiClient } from './testApiClient.ts';
import { createTestDatabase } from './testDatabase.ts';

export interface TestServer {
  app: FastifyInstance;
  baseUrl: string;
  database: Database;
  dependencies: DevDependencies;
  /** Returns the client of a new installation. Pass a wrapped fetch to inject faults. */
  createClient: (fetch?: Fetch) => ApiClient;
  /** Stops the server and drops its database. */
  closeServer: () => Promise<void>;
}

/** Starts the real app on a free loopback port, over a database of its own. */
export async function startTestServer(
  overrides: Partial<AppDependencies> = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const connection = await openDatabase(testDatabase.url);
  const dependencies = { ...(await createDevDependencies(connection)), ...overrides };
  const app = createApp(dependencies);
  const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    app,
    baseUrl,
    database: connection.database,
    dependencies,
    createClient: (clientFetch = fetch) => createTestApiClient(clientFetch, { baseUrl }),
    async closeServer() {
      await app.close();
      await connection.closeConnection();
      await testDatabase.dropDatabase();
    },
  };
}
