import { createHash, randomBytes } from 'node:crypto';
import type { SyncCrypto } from '@poker-journal/storage/sync/keyRecord';

export const TEST_PASSPHRASE = 'river turn flop preflop';

/** Derives keys with one SHA-256, since scrypt takes half a second for each. */
export const TEST_SYNC_CRYPTO: SyncCrypto = {
  getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
  deriveKey: async ({ passphrase }, salt) =>
    Uint8Array.from(createHash('sha256').update(salt).update(passphrase).digest()),
};
