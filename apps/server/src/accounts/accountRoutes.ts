import {
  CREATE_NONCE,
  DELETE_ACCOUNT,
  RENEW_SIGN_IN,
  SIGN_IN_WITH_APPLE,
  type AppleCredential,
  type SignIn,
} from '@poker-journal/api/accounts';
import type { AppDependencies } from '../app.ts';
import { InvalidAppleCredentialError } from '../auth/appleIdClient.ts';
import { consumeNonce, issueNonce } from '../auth/nonces.ts';
import { decryptRefreshToken, encryptRefreshToken } from '../auth/refreshTokenCipher.ts';
import type { TokenService } from '../auth/tokens.ts';
import { getEntitlements } from '../entitlements/entitlements.ts';
import { DAY_SECONDS, MINUTE_SECONDS, type RateLimit } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import { sendMailInBackground } from '../mail/mailer.ts';
import { ACCOUNT_DELETED_MESSAGE } from '../mail/messages.ts';
import type { UserRow } from './tables.ts';
import { deleteUser, getUser, upsertUser } from './users.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 90 * DAY_SECONDS;
const SIGN_IN_ADDRESS_LIMIT: RateLimit = { requestCount: 60, windowSeconds: MINUTE_SECONDS };

export function addAccountRoutes(
  router: Router,
  tokens: TokenService,
  { connection: { database }, appleId, mailer, tokenSecret, getNow }: AppDependencies,
): void {
  async function signInUser(credential: AppleCredential): Promise<UserRow> {
    const { subject, nonce, email } = await appleId.verifyIdentityToken(credential.identityToken);
    if (!(await consumeNonce(database, nonce, getNow()))) {
      throw new InvalidAppleCredentialError('identityToken has an unknown, used or expired nonce');
    }
    const refreshToken = await appleId.exchangeAuthorizationCode(
      credential.authorizationCode,
      subject,
    );
    return upsertUser(database, {
      apple_subject: subject,
      name: credential.name,
      email,
      encrypted_refresh_token: await encryptRefreshToken(refreshToken, tokenSecret),
      created_at: getNow(),
    });
  }

  async function issueSignIn({ id: userId, name, email }: UserRow): Promise<SignIn> {
    const entitlements = await getEntitlements(database, userId, getNow());
    return {
      accessToken: await tokens.issueToken('user', userId, ACCESS_TOKEN_LIFETIME_SECONDS),
      account: { userId, name, email, entitlements },
    };
  }

  async function revokeAppleToken(user: UserRow): Promise<void> {
    const refreshToken = await decryptRefreshToken(user.encrypted_refresh_token, tokenSecret);
    await appleId.revokeRefreshToken(refreshToken);
  }

  router.addRoute(CREATE_NONCE, {
    addressLimit: SIGN_IN_ADDRESS_LIMIT,
    handleRequest: async () => ({ nonce: await issueNonce(database, getNow()) }),
  });

  router.addRoute(SIGN_IN_WITH_APPLE, {
    addressLimit: SIGN_IN_ADDRESS_LIMIT,
    handleRequest: async ({ input }) => issueSignIn(await signInUser(input)),
  });

  router.addRoute(RENEW_SIGN_IN, {
    handleRequest: async ({ subject }) => issueSignIn(await getUser(database, subject)),
  });

  router.addRoute(DELETE_ACCOUNT, {
    async handleRequest({ subject, log }) {
      const user = await deleteUser(database, subject);
      // A concurrent request has deleted the user.
      if (!user) return {};
      await revokeAppleToken(user).catch((error: Error) => {
        log.warn({ stack: error.stack }, 'Revoking the Apple refresh token failed');
      });
      sendMailInBackground(mailer, user.email, ACCOUNT_DELETED_MESSAGE, log);
      return {};
    },
  });
}
