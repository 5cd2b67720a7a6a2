import { hasRequestBody, type Endpoint, type TokenKind } from '@poker-journal/api/endpoint';
import { convertKeysToCamelCase, convertKeysToSnakeCase } from '@poker-journal/api/keyCase';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';
import type pg from 'pg';
import { getAddressKey } from './addressKey.ts';
import { createOverloadError, HttpError } from './httpError.ts';
import {
  createRateLimiter,
  MINUTE_SECONDS,
  type RateLimit,
  type RateLimiter,
} from './rateLimits.ts';

declare module 'fastify' {
  interface FastifyRequest {
    subject: string;
  }
}

// Players on a card room's Wi-Fi share one address.
const DEFAULT_ADDRESS_LIMIT: RateLimit = { requestCount: 600, windowSeconds: MINUTE_SECONDS };
const DEFAULT_TOKEN_LIMIT: RateLimit = { requestCount: 120, windowSeconds: MINUTE_SECONDS };
/** Bounds memory, and the time that the health check waits for a database connection. */
const MAX_WAITING_QUERY_COUNT = 100;

/** Returns the subject of a bearer token, or throws a 401 HttpError. */
export type Authenticator = (token: string) => Promise<string>;

export interface RouteRequest<Input> {
  input: Input;
  /** The installation ID or user ID of the bearer token. Empty on a public route. */
  subject: string;
  log: FastifyBaseLogger;
}

export interface Route<Input, Output> {
  addressLimit?: RateLimit;
  /** Counted by subject, so renewing a token does not reset it. */
  tokenLimit?: RateLimit;
  maxBodyBytes?: number;
  handleRequest: (request: RouteRequest<Input>) => Promise<Output>;
}

export interface Router {
  /** Rate limits and authentication run before the body is read. */
  addRoute: <Input, Output>(
    endpoint: Endpoint<Input, Output>,
    route: NoInfer<Route<Input, Output>>,
  ) => void;
}

export interface RouterOptions {
  pool: pg.Pool;
  rateLimitMultiplier: number;
  authenticators: Record<TokenKind, Authenticator>;
}

export function createRouter(app: FastifyInstance, options: RouterOptions): Router {
  const { pool, rateLimitMultiplier, authenticators } = options;
  app.decorateRequest('subject', '');

  function createScaledLimiter(name: string, limit: RateLimit): RateLimiter {
    const requestCount = Math.ceil(limit.requestCount * rateLimitMultiplier);
    return createRateLimiter(pool, name, { ...limit, requestCount });
  }

  return {
    addRoute(endpoint, route) {
      const { method, path, tokenKind } = endpoint;
      const { addressLimit = DEFAULT_ADDRESS_LIMIT, tokenLimit = DEFAULT_TOKEN_LIMIT } = route;
      const addressLimiter = createScaledLimiter(`${method} ${path} address`, addressLimit);
      const tokenLimiter = createScaledLimiter(`${method} ${path} token`, tokenLimit);
      app.route({
        method,
        url: path,
        bodyLimit: route.maxBodyBytes,
        async onRequest(request) {
          if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT) {
            throw createOverloadError(`${pool.waitingCount} queries are waiting for a connection`);
          }
          await addressLimiter.countRequest(getAddressKey(request.ip));
          if (tokenKind === null) return;
          request.subject = await authenticators[tokenKind](getBearerToken(request));
          await tokenLimiter.countRequest(request.subject);
        },
        async handler(request) {
          const { subject, log } = request;
          const input = parseInput(endpoint, request);
          return convertKeysToSnakeCase(await route.handleRequest({ input, subject, log }));
        },
      });
    },
  };
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new HttpError(401, 'unauthorized', 'The Authorization header must hold a bearer token');
  }
  return token;
}

function parseInput<Input, Output>(
  endpoint: Endpoint<Input, Output>,
  request: FastifyRequest,
): Input {
  const wireInput = hasRequestBody(endpoint) ? request.body : request.query;
  const result = endpoint.inputSchema.validate(convertKeysToCamelCase(wireInput ?? {}));
  if (result.error) throw new HttpError(400, 'invalid_request', result.error.message);
  return result.value;
}
