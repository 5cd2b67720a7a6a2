import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import type { Database } from '../database/schema.ts';

const NONCE_BYTE_COUNT = 32;
const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

export async function issueNonce(database: Database, now: number): Promise<string> {
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64url');
  await database.deleteFrom('sign_in_nonces').where('expires_at', '<=', now).execute();
  await database
    .insertInto('sign_in_nonces')
    .values({ nonce, expires_at: now + NONCE_LIFETIME_MS })
    .execute();
  return nonce;
}

/** Returns true at most once for each issued nonce, and only before it expires. */
export async function consumeNonce(
  database: Database,
  nonce: string,
  now: number,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('sign_in_nonces')
    .where('nonce', '=', nonce)
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
