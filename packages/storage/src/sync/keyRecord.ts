import { scryptAsync } from '@noble/hashes/scrypt.js';
import {
  SCRYPT_PARAMETERS,
  type KeyRecord,
  type ScryptParameters,
  type Vault,
  type VaultId,
} from '@poker-journal/api/sync';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  decryptBytes,
  encryptBytes,
  KEY_BYTES,
  type CipherParameters,
  type RandomByteSource,
} from './encryption.ts';

const SALT_BYTES = 16;
/** Each yield waits for a timer, which takes about one frame on the phone. */
const SCRYPT_YIELD_INTERVAL_MS = 50;

export interface PassphraseInput {
  passphrase: string;
  /** Reports the key derivation, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface SyncCrypto {
  getRandomBytes: RandomByteSource;
  deriveKey: typeof deriveScryptKey;
}

export function deriveScryptKey(
  { passphrase, onProgress }: PassphraseInput,
  salt: Uint8Array,
  { cost, blockSize, parallelization }: ScryptParameters,
): Promise<Uint8Array> {
  return scryptAsync(passphrase, salt, {
    N: cost,
    r: blockSize,
    p: parallelization,
    dkLen: KEY_BYTES,
    asyncTick: SCRYPT_YIELD_INTERVAL_MS,
    onProgress,
  });
}

async function deriveCipherParameters(
  crypto: SyncCrypto,
  { userId, generation }: VaultId,
  { salt, scrypt }: Omit<KeyRecord, 'wrappedKey'>,
  input: PassphraseInput,
): Promise<CipherParameters> {
  // Keyboards differ in how they encode accented and full-width characters.
  const passphrase = input.passphrase.normalize('NFKC');
  return {
    key: await crypto.deriveKey({ ...input, passphrase }, toByteArray(salt), scrypt),
    associatedData: ['data_key', userId, generation],
  };
}

export async function wrapDataKey(
  crypto: SyncCrypto,
  vaultId: VaultId,
  dataKey: Uint8Array,
  input: PassphraseInput,
): Promise<KeyRecord> {
  const derivation = {
    salt: fromByteArray(crypto.getRandomBytes(SALT_BYTES)),
    scrypt: SCRYPT_PARAMETERS,
  };
  const parameters = await deriveCipherParameters(crypto, vaultId, derivation, input);
  const wrappedKey = encryptBytes(dataKey, parameters, crypto.getRandomBytes);
  return { ...derivation, wrappedKey: fromByteArray(wrappedKey) };
}

/** Returns null if the passphrase is wrong. */
export async function unwrapDataKey(
  crypto: SyncCrypto,
  vault: Vault,
  input: PassphraseInput,
): Promise<Uint8Array | null> {
  const parameters = await deriveCipherParameters(crypto, vault, vault.keyRecord, input);
  return decryptBytes(toByteArray(vault.keyRecord.wrappedKey), parameters);
}
