// A blob is the base64 of one format version byte followed by the encrypted UTF-8 JSON envelope
// `{ "records": JournalRecord[] }`.

import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import type { VaultId } from '@poker-journal/api/sync';
import { fromByteArray, toByteArray } from 'base64-js';
import type { JournalRecord } from '../records/journalRecord.ts';
import { isJournalRecord } from '../records/recordValidation.ts';
import {
  decryptBytes,
  encryptBytes,
  type CipherParameters,
  type RandomByteSource,
} from './encryption.ts';

/** Increment it with any change that an older app would reject, such as a new table or column. */
const BATCH_FORMAT_VERSION = 1;

/** In characters of JSON. Encrypting a batch blocks the JavaScript thread, so batches are small. */
const TARGET_BATCH_LENGTH = 64 * 1024;

export type QuarantineReason = 'corrupt' | 'newer_format';

export interface UnlockedVault extends VaultId {
  dataKey: Uint8Array;
}

export interface DecryptedBatch {
  /** The valid records. One invalid record does not withhold the others. */
  records: JournalRecord[];
  /** Null if the whole batch was read. */
  quarantineReason: QuarantineReason | null;
}

const CORRUPT_BATCH: DecryptedBatch = { records: [], quarantineReason: 'corrupt' };

function getCipherParameters(vault: UnlockedVault, batchId: string): CipherParameters {
  return {
    key: vault.dataKey,
    associatedData: ['batch', BATCH_FORMAT_VERSION, vault.userId, vault.generation, batchId],
  };
}

/** A record that exceeds TARGET_BATCH_LENGTH gets a batch of its own. */
export function splitIntoBatches(records: readonly JournalRecord[]): JournalRecord[][] {
  const batches: JournalRecord[][] = [];
  let batchLength = 0;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    const lastBatch = batches.at(-1);
    if (lastBatch && batchLength + recordLength <= TARGET_BATCH_LENGTH) {
      lastBatch.push(record);
      batchLength += recordLength;
    } else {
      batches.push([record]);
      batchLength = recordLength;
    }
  }
  return batches;
}

export function encryptBatch(
  vault: UnlockedVault,
  { batchId, records }: { batchId: string; records: readonly JournalRecord[] },
  getRandomBytes: RandomByteSource,
): string {
  const envelope = utf8ToBytes(JSON.stringify({ records }));
  const parameters = getCipherParameters(vault, batchId);
  const encryptedBytes = encryptBytes(envelope, parameters, getRandomBytes);
  return fromByteArray(concatBytes(Uint8Array.of(BATCH_FORMAT_VERSION), encryptedBytes));
}

function parseEnvelope(envelope: Uint8Array): DecryptedBatch {
  const inputs: unknown = JSON.parse(bytesToUtf8(envelope)).records;
  if (!Array.isArray(inputs)) return CORRUPT_BATCH;
  const records = inputs.filter(isJournalRecord);
  return { records, quarantineReason: records.length < inputs.length ? 'corrupt' : null };
}

export function decryptBatch(
  vault: UnlockedVault,
  { batchId, blob }: { batchId: string; blob: string },
): DecryptedBatch {
  try {
    const bytes = toByteArray(blob);
    const [formatVersion = 0] = bytes;
    if (formatVersion > BATCH_FORMAT_VERSION) {
      return { records: [], quarantineReason: 'newer_format' };
    }
    if (formatVersion < BATCH_FORMAT_VERSION) return CORRUPT_BATCH;
    const envelope = decryptBytes(bytes.subarray(1), getCipherParameters(vault, batchId));
    return envelope ? parseEnvelope(envelope) : CORRUPT_BATCH;
  } catch {
    // blob is not base64, or its envelope is not a JSON object.
    return CORRUPT_BATCH;
  }
}
