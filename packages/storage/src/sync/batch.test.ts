import { createDecipheriv } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TEST_SYNC_CRYPTO } from '../../../../test/support/sync/testSyncCrypto.ts';
import { decryptBatch, encryptBatch, splitIntoBatches } from './batch.ts';

const vault = { userId: 'user', generation: 'generation', dataKey: new Uint8Array(32).fill(7) };
const CORRUPT_RESULT = { records: [], quarantineReason: 'corrupt' };

function buildVenue(name) {
  const versions = { deleted: '000000001-phone', name: '000000001-phone' };
  return { table: 'venues', id: 'venue', versions, values: { deleted: 0, name } };
}

const venue = buildVenue('台北撲克協會 🂡');

function createBatch(records = [venue]) {
  const batchId = 'batch';
  return {
    batchId,
    blob: encryptBatch(vault, { batchId, records }, TEST_SYNC_CRYPTO.getRandomBytes),
  };
}

describe('encryptBatch', () => {
  it('writes the documented format, which OpenSSL decrypts', () => {
    const bytes = Buffer.from(createBatch().blob, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', vault.dataKey, bytes.subarray(1, 13))
      .setAAD(Buffer.from('["batch",1,"user","generation","batch"]'))
      .setAuthTag(bytes.subarray(-16));
    const plaintext = Buffer.concat([decipher.update(bytes.subarray(13, -16)), decipher.final()]);
    expect([bytes[0], JSON.parse(plaintext.toString())]).toEqual([1, { records: [venue] }]);
  });

  it('uses a new nonce each time', () => {
    expect(createBatch().blob).not.toBe(createBatch().blob);
  });
});

describe('decryptBatch', () => {
  it('returns the encrypted records', () => {
    expect(decryptBatch(vault, createBatch())).toEqual({
      records: [venue],
      quarantineReason: null,
    });
  });

  it.each([
    ['userId', 'other'],
    ['generation', 'other'],
    ['dataKey', new Uint8Array(32)],
  ])('rejects a batch under another %s', (key, value) => {
    expect(decryptBatch({ ...vault, [key]: value }, createBatch())).toEqual(CORRUPT_RESULT);
  });

  it('rejects a batch under another batchId', () => {
    expect(decryptBatch(vault, { ...createBatch(), batchId: 'other' })).toEqual(CORRUPT_RESULT);
  });

  it('returns no record if any one byte is changed', () => {
    const { batchId, blob } = createBatch();
    const bytes = Buffer.from(blob, 'base64');
    for (const [index, byte] of bytes.entries()) {
      const changedBlob = Buffer.from(bytes.with(index, byte ^ 1)).toString('base64');
      expect(decryptBatch(vault, { batchId, blob: changedBlob })).toEqual(CORRUPT_RESULT);
    }
  });

  it.each(['', 'AQ==', 'not base64'])('reports the blob "%s" as corrupt', (blob) => {
    expect(decryptBatch(vault, { batchId: 'batch', blob })).toEqual(CORRUPT_RESULT);
  });

  it('returns the valid records of a batch that has an invalid one', () => {
    expect(decryptBatch(vault, createBatch([buildVenue(42), venue]))).toEqual({
      records: [venue],
      quarantineReason: 'corrupt',
    });
  });
});

describe('splitIntoBatches', () => {
  it('starts a new batch before one would exceed 64 KiB', () => {
    const records = [30_000, 30_000, 30_000, 90_000, 10].map((length) =>
      buildVenue('a'.repeat(length)),
    );
    expect(splitIntoBatches(records).map((batch) => batch.length)).toEqual([2, 1, 1, 1]);
  });
});
