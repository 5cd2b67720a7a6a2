import type { AppDependencies } from '@poker-journal/server/app';
import type { DatabaseConnection } from '@poker-journal/server/database/connection';

/** The server's dependencies for development, tests and benchmarks. */
export async function createDevDependencies(
  connection: DatabaseConnection,
): Promise<AppDependencies> {
  return {
    connection,
    getNow: Date.now,
    tokenSecret: 'development-only-token-secret-0123456789',
    logLevel: 'warn',
    // Every local client shares one address.
    rateLimitMultiplier: 1_000,
  };
}
