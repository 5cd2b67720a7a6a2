import type { Endpoint } from '@poker-journal/api/endpoint';
import {
  CREATE_VAULT,
  DELETE_VAULT,
  GET_VAULT,
  MAX_BLOB_LENGTH,
  PULL_BATCHES,
  PUSH_BATCH,
  UPDATE_VAULT,
} from '@poker-journal/api/sync';
import type { Database } from '../database/schema.ts';
import { assertPro } from '../entitlements/entitlements.ts';
import { MINUTE_SECONDS } from '../http/rateLimits.ts';
import type { Route, Router } from '../http/router.ts';
import { appendBatch, readBatchPage } from './batches.ts';
import { createSyncError } from './syncError.ts';
import { createVault, deleteVault, findVault, updateKeyRecord } from './vaults.ts';

const MAX_PUSH_METADATA_BYTES = 1024;

// A first sync sends several hundred requests, one after another.
const BATCH_RATE_LIMITS = {
  tokenLimit: { requestCount: 1_200, windowSeconds: MINUTE_SECONDS },
  addressLimit: { requestCount: 6_000, windowSeconds: MINUTE_SECONDS },
};

/** Adds a route that refuses any userId but the subject of the access token. */
function addOwnerRoute<Input extends { userId: string }, Output>(
  router: Router,
  endpoint: Endpoint<Input, Output>,
  route: NoInfer<Route<Input, Output>>,
): void {
  router.addRoute(endpoint, {
    ...route,
    handleRequest(request) {
      const { userId } = request.input;
      if (userId !== request.subject) {
        throw createSyncError('user_mismatch', `userId (${userId}) is not the token's subject`);
      }
      return route.handleRequest(request);
    },
  });
}

export function addSyncRoutes(router: Router, database: Database, getNow: () => number): void {
  addOwnerRoute(router, GET_VAULT, {
    handleRequest: async ({ input }) => ({ vault: await findVault(database, input.userId) }),
  });
  addOwnerRoute(router, CREATE_VAULT, {
    async handleRequest({ input }) {
      await assertPro(database, input.userId, getNow());
      await createVault(database, input);
      return {};
    },
  });
  addOwnerRoute(router, UPDATE_VAULT, {
    async handleRequest({ input }) {
      await updateKeyRecord(database, input);
      return {};
    },
  });
  addOwnerRoute(router, DELETE_VAULT, {
    async handleRequest({ input }) {
      await deleteVault(database, input);
      return {};
    },
  });
  addOwnerRoute(router, PUSH_BATCH, {
    ...BATCH_RATE_LIMITS,
    maxBodyBytes: MAX_BLOB_LENGTH + MAX_PUSH_METADATA_BYTES,
    async handleRequest({ input }) {
      await assertPro(database, input.userId, getNow());
      return appendBatch(database, input, getNow());
    },
  });
  addOwnerRoute(router, PULL_BATCHES, {
    ...BATCH_RATE_LIMITS,
    async handleRequest({ input }) {
      await assertPro(database, input.userId, getNow());
      return readBatchPage(database, input);
    },
  });
}
