import { randomUUID } from 'node:crypto';
import type { TokenService } from '../auth/tokens.ts';
import type { Database } from '../database/schema.ts';
import { HttpError } from '../http/httpError.ts';
import type { UserRow } from './tables.ts';

/** Throws a 401 HttpError if the account has been deleted. */
export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new HttpError(401, 'unauthorized', `User ${userId} does not exist`),
    );
}

/** Returns the user ID of accessToken, or throws a 401 HttpError. */
export async function authenticateUser(
  database: Database,
  tokens: TokenService,
  accessToken: string,
): Promise<string> {
  const user = await getUser(database, await tokens.verifyToken('user', accessToken));
  return user.id;
}

/** Inserts the user or updates the one with the same apple_subject. A null keeps the stored value. */
export function upsertUser(database: Database, user: Omit<UserRow, 'id'>): Promise<UserRow> {
  return database
    .insertInto('users')
    .values({ id: randomUUID(), ...user })
    .onConflict((conflict) =>
      conflict.column('apple_subject').doUpdateSet(({ fn }) => ({
        name: fn.coalesce('excluded.name', 'users.name'),
        email: fn.coalesce('excluded.email', 'users.email'),
        encrypted_refresh_token: user.encrypted_refresh_token,
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Foreign keys delete the user's other rows and release their subscriptions. */
export function deleteUser(database: Database, userId: string): Promise<UserRow | undefined> {
  return database.deleteFrom('users').where('id', '=', userId).returningAll().executeTakeFirst();
}

/** Runs operation in a transaction that holds the row lock of userId. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () => new HttpError(401, 'unauthorized', `User ${userId} has been deleted`),
      );
    return operation(transaction);
  });
}
