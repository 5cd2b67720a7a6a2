import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { HttpError } from './httpError.ts';

/** For load balancers, so it has no token and no rate limit. */
export function addHealthRoute(app: FastifyInstance, database: Database): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await sql`select 1`.execute(database);
    } catch {
      throw new HttpError(503, 'database_unavailable', 'PostgreSQL did not answer');
    }
    return { status: 'ok' };
  });
}
