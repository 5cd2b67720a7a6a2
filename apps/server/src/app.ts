import Fastify, { type FastifyInstance } from 'fastify';
import type { AccountAdapters } from './accounts/accountAdapters.ts';
import { addAccountRoutes } from './accounts/accountRoutes.ts';
import { refuseAccountRoutes } from './accounts/refuseAccountRoutes.ts';
import { authenticateUser } from './accounts/users.ts';
import type { AnalysisEngine } from './analysis/analysisEngine.ts';
import { addAnalysisRoutes } from './analysis/analysisRoutes.ts';
import { addInstallationRoutes } from './auth/installationRoutes.ts';
import { createTokenService } from './auth/tokens.ts';
import type { LogLevel } from './config.ts';
import type { DatabaseConnection } from './database/connection.ts';
import { addEntitlementRoutes } from './entitlements/entitlementRoutes.ts';
import { sendError } from './http/errorHandler.ts';
import { addHealthRoute } from './http/healthRoute.ts';
import { HttpError } from './http/httpError.ts';
import { createRouter } from './http/router.ts';
import { addSyncRoutes } from './sync/syncRoutes.ts';
import type { VoiceExtractor } from './voice/voiceExtractor.ts';
import { addVoiceRoutes } from './voice/voiceRoutes.ts';

const DEFAULT_MAX_BODY_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

interface CoreDependencies {
  connection: DatabaseConnection;
  getNow: () => number;
  tokenSecret: string;
  logLevel: LogLevel;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  rateLimitMultiplier: number;
  analysisEngine: AnalysisEngine;
  voiceExtractor: VoiceExtractor;
}

export interface AppDependencies extends CoreDependencies, AccountAdapters {}

/**
 * Builds the app without listening. The caller closes the dependencies. Without AccountAdapters,
 * the account routes are refused.
 */
export function createApp(dependencies: CoreDependencies | AppDependencies): FastifyInstance {
  const { database, pool } = dependencies.connection;
  const app = Fastify({
    logger: { level: dependencies.logLevel },
    trustProxy: dependencies.trustedProxies ?? false,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendError,
    // During shutdown, a request on an open connection is served and the connection then closes.
    return503OnClosing: false,
  });
  // Otherwise iOS keeps responses on disk, and may answer a later GET from them.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.url}`);
  });

  const tokens = createTokenService(dependencies.tokenSecret, dependencies.getNow);
  const router = createRouter(app, {
    pool,
    rateLimitMultiplier: dependencies.rateLimitMultiplier,
    authenticators: {
      installation: (token) => tokens.verifyToken('installation', token),
      user: (token) => authenticateUser(database, tokens, token),
    },
  });

  addHealthRoute(app, database);
  addInstallationRoutes(router, tokens);
  addAnalysisRoutes(router, dependencies.analysisEngine);
  addVoiceRoutes(router, dependencies.voiceExtractor);
  addSyncRoutes(router, database, dependencies.getNow);
  if ('appleId' in dependencies) {
    addAccountRoutes(router, tokens, dependencies);
    addEntitlementRoutes(router, dependencies);
  } else {
    refuseAccountRoutes(app);
  }
  return app;
}
