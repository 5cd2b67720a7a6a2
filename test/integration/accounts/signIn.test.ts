import { randomUUID } from 'node:crypto';
import { SIGN_IN_WITH_APPLE } from '@poker-journal/api/accounts';
import { MINUTE_MS } from '@poker-journal/journal/time/duration';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createFakeApple } from '../../../dev/server/apple/fakeApple.ts';
import { replaceJwsPayload } from '../../support/accounts/jwsTampering.ts';
import { issueAppleCredential, signInTestUser } from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

let server: TestServer;
let now = Date.now();
beforeAll(async () => {
  server = await startTestServer({ getNow: () => now, logLevel: 'silent' });
});
afterEach(() => {
  server.dependencies.fakeApple.appleId.isAvailable = true;
});
afterAll(() => server.closeServer());

function submitCredential(credential) {
  return server.createClient().sendRequest(SIGN_IN_WITH_APPLE, credential);
}

describe('a valid credential', () => {
  it('creates an account with a UUID and no entitlements', async () => {
    const credential = await issueAppleCredential(server, { sub: '001234.abcdef.5678' });
    const { account } = await submitCredential({ ...credential, name: '陳小明' });
    expect(account).toEqual({
      userId: expect.stringMatching(/^[0-9a-f-]{36}$/),
      name: '陳小明',
      email: null,
      entitlements: { pro: null, clubs: [], promoCodes: [] },
    });
  });

  it('returns one account for concurrent first sign-ins', async () => {
    const sub = randomUUID();
    const [phone, tablet] = await Promise.all([
      signInTestUser(server, { sub }),
      signInTestUser(server, { sub }),
    ]);
    expect(tablet.userId).toBe(phone.userId);
  });

  it('keeps the name and email when a later sign-in omits them', async () => {
    const sub = randomUUID();
    const claims = { sub, email: 'alex@example.com', email_verified: true };
    await submitCredential({ ...(await issueAppleCredential(server, claims)), name: 'Alex' });
    const { account } = await submitCredential(await issueAppleCredential(server, { sub }));
    expect(account).toMatchObject({ name: 'Alex', email: 'alex@example.com' });
  });

  it.each([
    [true, 'alex@example.com'],
    ['true', 'alex@example.com'],
    [false, null],
    ['false', null],
  ])('with email_verified %j stores email %j', async (isVerified, expectedEmail) => {
    const claims = { email: 'alex@example.com', email_verified: isVerified };
    const { account } = await submitCredential(await issueAppleCredential(server, claims));
    expect(account.email).toBe(expectedEmail);
  });

  it.each([
    ['a blank name', '  ', null],
    ['a NUL character', 'A\0l\0ex', 'Alex'],
    ['a long name', 'A'.repeat(500), 'A'.repeat(100)],
    ['SQL', "'); drop table users; --", "'); drop table users; --"],
  ])('accepts %s', async (_description, name, expectedName) => {
    const { account } = await submitCredential({ ...(await issueAppleCredential(server)), name });
    expect(account.name).toBe(expectedName);
  });

  it("stores Apple's refresh token encrypted", async () => {
    await signInTestUser(server);
    const users = await server.database.selectFrom('users').selectAll().execute();
    expect(JSON.stringify(users)).not.toContain('refresh-token-');
  });
});

describe('an invalid credential', () => {
  it.each([
    ['has expired', { exp: 1_600_000_000 }],
    ['has no expiry', { exp: undefined }],
    ['is for another app', { aud: 'com.example.other' }],
    ['is from another issuer', { iss: 'https://example.com' }],
    ['has no subject', { sub: undefined }],
    ['has no nonce', { nonce: undefined }],
    ['has a nonce that the server did not issue', { nonce: 'unknown' }],
  ])('is refused if the identity token %s', async (_description, claims) => {
    const credential = await issueAppleCredential(server, claims);
    expect(await getHttpFailure(submitCredential(credential))).toBe('401 invalid_credential');
  });

  it.each([
    ['is not a JWT', () => 'not-a-jwt'],
    ['is unsigned', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['has a modified payload', (token) => replaceJwsPayload(token, { email: 'a@example.com' })],
    [
      'uses a symmetric algorithm',
      (token) =>
        new SignJWT(decodeJwt(token)).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
    ],
    [
      'is signed by another key',
      async (token) => {
        const { appleId } = await createFakeApple();
        return (await appleId.issueCredential(decodeJwt(token))).identityToken;
      },
    ],
  ])('is refused if the identity token %s', async (_description, forgeToken) => {
    const credential = await issueAppleCredential(server);
    const identityToken = await forgeToken(credential.identityToken);
    const request = submitCredential({ ...credential, identityToken });
    expect(await getHttpFailure(request)).toBe('401 invalid_credential');
  });

  it('is refused if the identity token is replayed with an unused authorization code', async () => {
    const sub = randomUUID();
    const credential = await issueAppleCredential(server, { sub });
    await submitCredential(credential);
    const { authorizationCode } = await issueAppleCredential(server, { sub });
    const request = submitCredential({ ...credential, authorizationCode });
    expect(await getHttpFailure(request)).toBe('401 invalid_credential');
  });

  it('is refused 15 minutes after its nonce was issued', async () => {
    const credential = await issueAppleCredential(server);
    now += 15 * MINUTE_MS;
    expect(await getHttpFailure(submitCredential(credential))).toBe('401 invalid_credential');
  });

  it('is refused if Apple does not know the authorization code', async () => {
    const credential = { ...(await issueAppleCredential(server)), authorizationCode: 'unknown' };
    expect(await getHttpFailure(submitCredential(credential))).toBe('401 invalid_credential');
  });

  it("is refused with another user's authorization code", async () => {
    const { authorizationCode } = await issueAppleCredential(server);
    const credential = { ...(await issueAppleCredential(server)), authorizationCode };
    expect(await getHttpFailure(submitCredential(credential))).toBe('401 invalid_credential');
  });
});

it('reports an outage at Apple as a server error', async () => {
  const credential = await issueAppleCredential(server);
  server.dependencies.fakeApple.appleId.isAvailable = false;
  expect(await getHttpFailure(submitCredential(credential))).toBe('500 internal_error');
});
