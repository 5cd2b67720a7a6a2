import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

export const KEY_BYTES = 32;
const NONCE_BYTES = 12;

/** Must be cryptographically secure. The phone has no global `crypto` to default to. */
export type RandomByteSource = (byteCount: number) => Uint8Array;

export interface CipherParameters {
  key: Uint8Array;
  /** Authenticated but not stored: decryption succeeds only with the same values. */
  associatedData: readonly (string | number)[];
}

function createCipher(parameters: CipherParameters, nonce: Uint8Array): ReturnType<typeof gcm> {
  return gcm(parameters.key, nonce, utf8ToBytes(JSON.stringify(parameters.associatedData)));
}

/** Encrypts with AES-256-GCM. Returns the random nonce, the ciphertext and the tag, concatenated. */
export function encryptBytes(
  plaintext: Uint8Array,
  parameters: CipherParameters,
  getRandomBytes: RandomByteSource,
): Uint8Array {
  const nonce = getRandomBytes(NONCE_BYTES);
  return concatBytes(nonce, createCipher(parameters, nonce).encrypt(plaintext));
}

/** Returns null if encryptedBytes is truncated or fails authentication. */
export function decryptBytes(
  encryptedBytes: Uint8Array,
  parameters: CipherParameters,
): Uint8Array | null {
  try {
    const cipher = createCipher(parameters, encryptedBytes.subarray(0, NONCE_BYTES));
    return cipher.decrypt(encryptedBytes.subarray(NONCE_BYTES));
  } catch {
    return null;
  }
}
