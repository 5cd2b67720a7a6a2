import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

const KEY_BYTE_COUNT = 32;

/**
 * Changing tokenSecret makes the stored ciphertexts unreadable. It also invalidates every access
 * token, and the next sign-in stores a new refresh token.
 */
function deriveKey(tokenSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', tokenSecret, '', 'apple-refresh-token', KEY_BYTE_COUNT));
}

/** Returns a compact JWE. */
export function encryptRefreshToken(refreshToken: string, tokenSecret: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(tokenSecret));
}

export async function decryptRefreshToken(jwe: string, tokenSecret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(jwe, deriveKey(tokenSecret));
  return new TextDecoder().decode(plaintext);
}
