import { randomUUID } from 'node:crypto';
import { DELETE_ACCOUNT, RENEW_SIGN_IN } from '@poker-journal/api/accounts';
import { SUBMIT_TRANSACTION } from '@poker-journal/api/entitlements';
import { REDEEM_PROMO_CODE } from '@poker-journal/api/promoCodes';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { createTokenService } from '@poker-journal/server/auth/tokens';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { replaceJwsPayload } from '../../support/accounts/jwsTampering.ts';
import {
  fetchEntitlements,
  signInProUser,
  signInTestUser,
} from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const USER_ENDPOINTS = [RENEW_SIGN_IN, DELETE_ACCOUNT, SUBMIT_TRANSACTION, REDEEM_PROMO_CODE];

let server: TestServer;
let now = Date.now();
beforeAll(async () => {
  server = await startTestServer({ getNow: () => now, logLevel: 'silent' });
});
afterAll(() => server.closeServer());

function issueToken({ userId }, { secret = server.dependencies.tokenSecret, kind = 'user' }) {
  return createTokenService(secret, () => now).issueToken(kind, userId, 3_600);
}

describe.each([
  ['a missing token', () => undefined],
  ['a token signed with another secret', (user) => issueToken(user, { secret: 'x'.repeat(32) })],
  ['an installation token', (user) => issueToken(user, { kind: 'installation' })],
  ['an unsigned token', (user) => new UnsecuredJWT(decodeJwt(user.accessToken)).encode()],
  [
    "a token edited to hold another user's ID",
    async (user) =>
      replaceJwsPayload(user.accessToken, { sub: (await signInTestUser(server)).userId }),
  ],
  [
    'a token that is 90 days old',
    (user) => {
      now += 90 * DAY_MS;
      return user.accessToken;
    },
  ],
  [
    'the token of a deleted account',
    async (user) => {
      await user.client.sendRequest(DELETE_ACCOUNT, {});
      return user.accessToken;
    },
  ],
])('%s', (_description, createToken) => {
  let bearerToken;
  beforeAll(async () => {
    bearerToken = await createToken(await signInTestUser(server));
  });

  it.each(USER_ENDPOINTS)('is refused by $method $path', async (endpoint) => {
    const request = server.createClient().sendRequest(endpoint, {}, { bearerToken });
    expect(await getHttpFailure(request)).toBe('401 unauthorized');
  });
});

it('keeps a user signed in past the first expiry by renewing the token', async () => {
  const { client, userId } = await signInTestUser(server);
  now += 89 * DAY_MS;
  const { accessToken } = await client.sendRequest(RENEW_SIGN_IN, {});
  now += 89 * DAY_MS;
  const { account } = await client.sendRequest(RENEW_SIGN_IN, {}, { bearerToken: accessToken });
  expect(account.userId).toBe(userId);
});

describe('account deletion', () => {
  it("revokes Apple's refresh token", async () => {
    const sub = randomUUID();
    const { client } = await signInTestUser(server, { sub });
    await client.sendRequest(DELETE_ACCOUNT, {});
    expect(server.dependencies.fakeApple.appleId.revokedSubjects).toContain(sub);
  });

  it('proceeds if revocation fails', async () => {
    const { client } = await signInTestUser(server);
    const { appleId } = server.dependencies.fakeApple;
    appleId.isAvailable = false;
    onTestFinished(() => {
      appleId.isAvailable = true;
    });
    await client.sendRequest(DELETE_ACCOUNT, {});
    expect(await getHttpFailure(client.sendRequest(RENEW_SIGN_IN, {}))).toBe('401 unauthorized');
  });

  it('keeps the old token invalid after the same Apple user signs in again', async () => {
    const sub = randomUUID();
    const { client } = await signInTestUser(server, { sub });
    await client.sendRequest(DELETE_ACCOUNT, {});
    await signInTestUser(server, { sub });
    expect(await getHttpFailure(client.sendRequest(RENEW_SIGN_IN, {}))).toBe('401 unauthorized');
  });
});

describe('user isolation', () => {
  it("does not return another user's entitlements", async () => {
    await signInProUser(server);
    const { client } = await signInTestUser(server);
    expect((await fetchEntitlements(client)).pro).toBeNull();
  });

  it("deletes only the caller's account", async () => {
    const otherUser = await signInProUser(server);
    const { client } = await signInProUser(server);
    await client.sendRequest(DELETE_ACCOUNT, {});
    expect((await fetchEntitlements(otherUser.client)).pro).not.toBeNull();
  });

  it.each([RENEW_SIGN_IN, DELETE_ACCOUNT])(
    'refuses a user ID parameter on $method $path',
    async (endpoint) => {
      const { userId } = await signInTestUser(server);
      const { client } = await signInTestUser(server);
      const request = client.sendRequest(endpoint, { userId });
      expect(await getHttpFailure(request)).toBe('400 invalid_request');
    },
  );
});
