import { randomUUID } from 'node:crypto';
import {
  CREATE_VAULT,
  DELETE_VAULT,
  GET_VAULT,
  MAX_BATCH_BYTES,
  MAX_VAULT_BYTES,
  PULL_BATCHES,
  PUSH_BATCH,
  SCRYPT_PARAMETERS,
  UPDATE_VAULT,
} from '@poker-journal/api/sync';
import { describe, expect } from 'vitest';
import { refundPurchase, signInProUser } from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { listStoredBatches } from '../../support/sync/serverVaults.ts';
import { it as baseIt } from './fixtures.ts';

const KEY_RECORD = { salt: 'c2FsdA==', scrypt: SCRYPT_PARAMETERS, wrappedKey: 'a2V5' };
const OTHER_KEY_RECORD = { ...KEY_RECORD, wrappedKey: 'b3RoZXI=' };

function pushBatch(client, vaultId, overrides = {}) {
  const input = { ...vaultId, lastBatch: null, batchId: randomUUID(), blob: 'AQID', ...overrides };
  return client.sendRequest(PUSH_BATCH, input);
}

function pullBatches(client, vaultId, cursor = 0) {
  return client.sendRequest(PULL_BATCHES, { ...vaultId, lastBatch: null, cursor });
}

const REQUESTS = {
  getVault: (client, { userId }) => client.sendRequest(GET_VAULT, { userId }),
  createVault: (client, vaultId, keyRecord = OTHER_KEY_RECORD) =>
    client.sendRequest(CREATE_VAULT, { ...vaultId, keyRecord }),
  updateVault: (client, vaultId) =>
    client.sendRequest(UPDATE_VAULT, { ...vaultId, keyRecord: OTHER_KEY_RECORD }),
  pushBatch,
  pullBatches,
  deleteVault: (client, vaultId) => client.sendRequest(DELETE_VAULT, vaultId),
};

const it = baseIt.extend('vaultId', async ({ user }) => {
  const vaultId = { userId: user.userId, generation: randomUUID() };
  await REQUESTS.createVault(user.client, vaultId, KEY_RECORD);
  return vaultId;
});

describe('access control', () => {
  it.for(Object.keys(REQUESTS))('refuses %s without a token', async (name, { server, vaultId }) => {
    const request = REQUESTS[name](server.createClient(), vaultId);
    expect(await getHttpFailure(request)).toBe('401 unauthorized');
  });

  it.for(Object.keys(REQUESTS))('refuses %s by another user', async (name, { server, vaultId }) => {
    const { client } = await signInProUser(server);
    expect(await getHttpFailure(REQUESTS[name](client, vaultId))).toBe('403 user_mismatch');
  });

  it.for(['createVault', 'pushBatch', 'pullBatches'])(
    'refuses %s without Pro',
    async (name, { server, user, vaultId }) => {
      await refundPurchase(server, user.purchase);
      expect(await getHttpFailure(REQUESTS[name](user.client, vaultId))).toBe('403 pro_required');
    },
  );

  it('shows nothing to another user who names the same generation', async ({
    server,
    user,
    vaultId,
  }) => {
    await pushBatch(user.client, vaultId);
    const { client, userId } = await signInProUser(server);
    await REQUESTS.createVault(client, { ...vaultId, userId });
    expect(await pullBatches(client, { ...vaultId, userId })).toMatchObject({
      batches: [],
      keyRecord: OTHER_KEY_RECORD,
    });
  });

  it('lets another user who names the same generation change nothing', async ({
    server,
    user,
    vaultId,
  }) => {
    await pushBatch(user.client, vaultId);
    const expectedPage = await pullBatches(user.client, vaultId);
    const { client, userId } = await signInProUser(server);
    for (const sendRequest of Object.values(REQUESTS)) {
      await sendRequest(client, { ...vaultId, userId });
    }
    expect(await pullBatches(user.client, vaultId)).toEqual(expectedPage);
  });
});

describe('the key record', () => {
  it('is not replaced by a second create', async ({ user, vaultId }) => {
    await REQUESTS.createVault(user.client, vaultId, OTHER_KEY_RECORD);
    expect((await REQUESTS.getVault(user.client, vaultId)).vault.keyRecord).toEqual(KEY_RECORD);
  });

  it.for([2, 2 ** 30])(
    'is rejected by the client with a scrypt cost of %i',
    async (cost, { server, user, vaultId }) => {
      const keyRecord = { ...KEY_RECORD, scrypt: { ...SCRYPT_PARAMETERS, cost } };
      await server.database
        .updateTable('sync_vaults')
        .set({ key_record: JSON.stringify(keyRecord) })
        .where('user_id', '=', user.userId)
        .execute();
      await expect(REQUESTS.getVault(user.client, vaultId)).rejects.toMatchObject({
        failure: { kind: 'invalidResponse' },
      });
    },
  );
});

describe('batches', () => {
  it('stores a repeated batchId once', async ({ server, user, vaultId }) => {
    const batchId = randomUUID();
    const responses = await Promise.all(
      [1, 2].map(() => pushBatch(user.client, vaultId, { batchId })),
    );
    expect(responses[1]).toEqual(responses[0]);
    expect(await listStoredBatches(server, user)).toHaveLength(1);
  });

  it('returns every concurrent upload to a client that pulls meanwhile', async ({
    user,
    vaultId,
  }) => {
    const uploads = Array.from({ length: 30 }, () => pushBatch(user.client, vaultId));
    const timestamps = [];
    for (const upload of uploads) {
      await upload;
      const { batches } = await pullBatches(user.client, vaultId, timestamps.at(-1));
      timestamps.push(...batches.map(({ timestamp }) => timestamp));
    }
    expect(new Set(timestamps).size).toBe(30);
  });

  it('returns a batch of the maximum size on a page of its own', async ({ user, vaultId }) => {
    const blob = Buffer.alloc(MAX_BATCH_BYTES).toString('base64');
    await pushBatch(user.client, vaultId, { blob });
    await pushBatch(user.client, vaultId);
    const { pageBytes, remainingBytes } = await pullBatches(user.client, vaultId);
    expect({ pageBytes, remainingBytes }).toEqual({ pageBytes: 1_048_576, remainingBytes: 3 });
  });

  it.for([
    ['an oversized blob', { blob: Buffer.alloc(MAX_BATCH_BYTES + 3).toString('base64') }],
    ['a blob that is not base64', { blob: '!' }],
    ['a batchId that is not a UUID', { batchId: 'batch' }],
  ])('refuses %s', async ([, overrides], { user, vaultId }) => {
    const request = pushBatch(user.client, vaultId, overrides);
    expect(await getHttpFailure(request)).toBe('400 invalid_request');
  });

  it('refuses a batch that would exceed the storage limit', async ({ server, user, vaultId }) => {
    await server.database
      .updateTable('sync_vaults')
      .set({ stored_bytes: MAX_VAULT_BYTES - 2 })
      .where('user_id', '=', user.userId)
      .execute();
    expect(await getHttpFailure(pushBatch(user.client, vaultId))).toBe('413 vault_full');
  });
});
