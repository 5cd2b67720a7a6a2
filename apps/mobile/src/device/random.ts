import { getRandomValues, randomUUID } from 'expo-crypto';

/** Avoids expo-crypto's own getRandomBytes, which can fall back to Math.random. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export function createId(): string {
  return randomUUID();
}
