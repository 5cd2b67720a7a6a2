// A vault is one user's cloud data: a key record and a log of encrypted batches. Its generation is
// a UUID that is never reused after the vault is deleted. Binary values are base64.

import Joi from 'joi';
import { emptySchema, type Empty, type Endpoint } from './endpoint.ts';

export const MAX_BATCH_BYTES = 1024 ** 2;
export const MAX_VAULT_BYTES = 5 * 1024 ** 3;

export interface ScryptParameters {
  /** N */
  cost: number;
  /** r */
  blockSize: number;
  /** p */
  parallelization: number;
}

export const SCRYPT_PARAMETERS: ScryptParameters = {
  cost: 2 ** 17,
  blockSize: 8,
  parallelization: 1,
};

export type SyncErrorCode =
  /** The request's userId is not the subject of its access token. */
  | 'user_mismatch'
  /** The generation was deleted, or the vault has another one. */
  | 'generation_mismatch'
  /** The server has no vault and no record of deleting the generation: it has lost data. */
  | 'vault_missing'
  /** The vault lacks the client's lastBatch: the server was restored from an older backup. */
  | 'batch_missing'
  | 'vault_full';

export interface KeyRecord {
  salt: string;
  scrypt: ScryptParameters;
  /** The data key, encrypted with the key derived from the passphrase. */
  wrappedKey: string;
}

export interface VaultId {
  /** Names the intended account, so that a request cannot follow a sign-in to another one. */
  userId: string;
  generation: string;
}

export interface Vault extends VaultId {
  keyRecord: KeyRecord;
}

export interface BatchKey {
  batchId: string;
  /** Assigned by the server. Strictly increasing within a vault. */
  timestamp: number;
}

export interface StoredBatch extends BatchKey {
  blob: string;
}

export interface BatchRequest extends VaultId {
  /** The latest batch that the client has uploaded or downloaded. */
  lastBatch: BatchKey | null;
}

export interface PushRequest extends BatchRequest {
  batchId: string;
  blob: string;
}

export interface PushResponse {
  timestamp: number;
  /** Of the batch before this one, or 0. */
  previousTimestamp: number;
}

export interface PullRequest extends BatchRequest {
  /** Selects the batches with a higher timestamp. */
  cursor: number;
}

export interface PullResponse {
  batches: StoredBatch[];
  pageBytes: number;
  /** The size of the batches after this page. */
  remainingBytes: number;
  keyRecord: KeyRecord;
}

const MAX_KEY_FIELD_LENGTH = 128;
export const MAX_BLOB_LENGTH = Math.ceil(MAX_BATCH_BYTES / 3) * 4;

const uuidSchema = Joi.string().pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'UUID');
const countSchema = Joi.number().integer().min(0);
const keyFieldSchema = Joi.string().max(MAX_KEY_FIELD_LENGTH).base64();

// The bounds keep a server from making a phone allocate more than 256 MB.
const keyRecordSchema = Joi.object<KeyRecord>({
  salt: keyFieldSchema,
  scrypt: Joi.object<ScryptParameters>({
    cost: Joi.valid(SCRYPT_PARAMETERS.cost, 2 * SCRYPT_PARAMETERS.cost),
    blockSize: Joi.valid(SCRYPT_PARAMETERS.blockSize),
    parallelization: Joi.valid(SCRYPT_PARAMETERS.parallelization),
  }),
  wrappedKey: keyFieldSchema,
});

const VAULT_ID_SCHEMAS = { userId: uuidSchema, generation: uuidSchema };
const BATCH_KEY_SCHEMAS = { batchId: uuidSchema, timestamp: countSchema };
const BATCH_REQUEST_SCHEMAS = {
  ...VAULT_ID_SCHEMAS,
  lastBatch: Joi.object(BATCH_KEY_SCHEMAS).allow(null),
};

function createObjectSchema<Value>(
  keys: NoInfer<Record<keyof Value, Joi.Schema>>,
): Joi.ObjectSchema<Value> {
  return Joi.object<Value>().keys(keys).prefs({ presence: 'required' });
}

const vaultSchema = createObjectSchema<Vault>({ ...VAULT_ID_SCHEMAS, keyRecord: keyRecordSchema });

const VAULT_ROUTE = { path: '/v1/sync/vault', tokenKind: 'user', isIdempotent: true } as const;

export const GET_VAULT: Endpoint<{ userId: string }, { vault: Vault | null }> = {
  ...VAULT_ROUTE,
  method: 'GET',
  inputSchema: createObjectSchema({ userId: uuidSchema }),
  outputSchema: createObjectSchema({ vault: vaultSchema.allow(null) }),
};

/** Create-only: fails with generation_mismatch if the user has a vault of another generation. */
export const CREATE_VAULT: Endpoint<Vault, Empty> = {
  ...VAULT_ROUTE,
  method: 'POST',
  inputSchema: vaultSchema,
  outputSchema: emptySchema,
};

/** Replaces the key record, after a passphrase change. */
export const UPDATE_VAULT: Endpoint<Vault, Empty> = { ...CREATE_VAULT, method: 'PUT' };

/** Needs no entitlement. A vault of another generation is left unchanged. */
export const DELETE_VAULT: Endpoint<VaultId, Empty> = {
  ...VAULT_ROUTE,
  method: 'DELETE',
  inputSchema: createObjectSchema(VAULT_ID_SCHEMAS),
  outputSchema: emptySchema,
};

/** A repeated batchId is stored once. */
export const PUSH_BATCH: Endpoint<PushRequest, PushResponse> = {
  method: 'POST',
  path: '/v1/sync/push',
  tokenKind: 'user',
  isIdempotent: true,
  inputSchema: createObjectSchema({
    ...BATCH_REQUEST_SCHEMAS,
    batchId: uuidSchema,
    blob: Joi.string().max(MAX_BLOB_LENGTH).base64(),
  }),
  outputSchema: createObjectSchema({ timestamp: countSchema, previousTimestamp: countSchema }),
};

export const PULL_BATCHES: Endpoint<PullRequest, PullResponse> = {
  method: 'POST',
  path: '/v1/sync/pull',
  tokenKind: 'user',
  isIdempotent: true,
  inputSchema: createObjectSchema({ ...BATCH_REQUEST_SCHEMAS, cursor: countSchema }),
  outputSchema: createObjectSchema({
    // A malformed blob is quarantined by itself; it must not invalidate its page.
    batches: Joi.array().items(
      Joi.object({ ...BATCH_KEY_SCHEMAS, blob: Joi.string().allow('') }).optional(),
    ),
    pageBytes: countSchema,
    remainingBytes: countSchema,
    keyRecord: keyRecordSchema,
  }),
};
