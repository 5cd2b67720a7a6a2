import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DELETE_ACCOUNT } from '@poker-journal/api/accounts';
import { normalizePromoCode, REDEEM_PROMO_CODE } from '@poker-journal/api/promoCodes';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createPromoCode } from '../../support/accounts/testPromoCodes.ts';
import {
  buildPurchase,
  fetchEntitlements,
  purchasePro,
  refundPurchase,
  sendNotification,
  signInTestUser,
} from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const UNKNOWN_CODE = '000000000000';
const CLUB_GRANT = { entitlement: 'club', clubName: '台北撲克協會' };

let server: TestServer;
let now = Date.now();
let user;
beforeAll(async () => {
  server = await startTestServer({ getNow: () => now });
});
beforeEach(async () => {
  now = Date.now();
  user = await signInTestUser(server);
});
afterAll(() => server.closeServer());

function redeemCode(code, { client } = user) {
  return client.sendRequest(REDEEM_PROMO_CODE, { code });
}

describe('a Pro code', () => {
  it('grants its days', async () => {
    const code = await createPromoCode(server);
    expect((await redeemCode(code)).entitlements).toEqual({
      pro: { expiresAt: now + 30 * DAY_MS, subscription: null },
      clubs: [],
      promoCodes: [code],
    });
  });

  it('grants nothing after its days', async () => {
    await redeemCode(await createPromoCode(server));
    now += 30 * DAY_MS;
    expect((await fetchEntitlements(user.client)).pro).toBeNull();
  });

  it('adds its days after a paid period', async () => {
    await purchasePro(server, user);
    const { entitlements } = await redeemCode(await createPromoCode(server));
    expect(entitlements.pro.expiresAt).toBe(now + 395 * DAY_MS);
  });

  it('keeps its days through a renewal', async () => {
    const { originalTransactionId, expiresDate } = await purchasePro(server, user);
    await redeemCode(await createPromoCode(server));
    const renewal = buildPurchase(server, user, {
      originalTransactionId,
      purchaseDate: expiresDate,
    });
    await sendNotification(server, 'DID_RENEW', renewal);
    expect((await fetchEntitlements(user.client)).pro.expiresAt).toBe(now + 760 * DAY_MS);
  });

  it('does not keep a refunded period active', async () => {
    const purchase = await purchasePro(server, user);
    await redeemCode(await createPromoCode(server));
    await refundPurchase(server, purchase);
    now += 31 * DAY_MS;
    expect((await fetchEntitlements(user.client)).pro).toBeNull();
  });

  it('adds its days to those of codes redeemed concurrently', async () => {
    const codes = await Promise.all([1, 2, 3].map(() => createPromoCode(server)));
    await Promise.all(codes.map((code) => redeemCode(code)));
    expect((await fetchEntitlements(user.client)).pro.expiresAt).toBe(now + 90 * DAY_MS);
  });

  it('grants nothing to another user', async () => {
    await redeemCode(await createPromoCode(server), await signInTestUser(server));
    expect(await fetchEntitlements(user.client)).toEqual({ pro: null, clubs: [], promoCodes: [] });
  });
});

describe('a club code', () => {
  it('grants membership without Pro', async () => {
    const { entitlements } = await redeemCode(await createPromoCode(server, { grant: CLUB_GRANT }));
    expect(entitlements).toMatchObject({
      pro: null,
      clubs: [{ name: '台北撲克協會', joinedAt: now }],
    });
  });

  it('adds no second membership of the same club', async () => {
    await redeemCode(await createPromoCode(server, { grant: CLUB_GRANT }));
    const { entitlements } = await redeemCode(await createPromoCode(server, { grant: CLUB_GRANT }));
    expect(entitlements.clubs).toHaveLength(1);
  });
});

describe('redemption', () => {
  it('refuses an unknown code', async () => {
    expect(await getHttpFailure(redeemCode(UNKNOWN_CODE))).toBe('404 promo_not_found');
  });

  it('refuses a code at its expiry', async () => {
    const code = await createPromoCode(server, { expiresAt: now });
    expect(await getHttpFailure(redeemCode(code))).toBe('410 promo_expired');
  });

  it('refuses a second use by the same account', async () => {
    const code = await createPromoCode(server, { maxUseCount: 5 });
    await redeemCode(code);
    expect(await getHttpFailure(redeemCode(code))).toBe('409 promo_already_redeemed');
  });

  it('still counts the use of a deleted account', async () => {
    const code = await createPromoCode(server);
    await redeemCode(code);
    await user.client.sendRequest(DELETE_ACCOUNT, {});
    const request = redeemCode(code, await signInTestUser(server));
    expect(await getHttpFailure(request)).toBe('410 promo_exhausted');
  });

  it('accepts 5 of 30 concurrent users of a code with 5 uses', async () => {
    const code = await createPromoCode(server, { maxUseCount: 5 });
    const users = await Promise.all(Array.from({ length: 30 }, () => signInTestUser(server)));
    const results = await Promise.allSettled(users.map((redeemer) => redeemCode(code, redeemer)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it('refuses a valid code after 10 guesses in an hour', async () => {
    const limitedServer = await startTestServer({ rateLimitMultiplier: 1 });
    onTestFinished(limitedServer.closeServer);
    user = await signInTestUser(limitedServer);
    await Promise.allSettled(Array.from({ length: 10 }, () => redeemCode(UNKNOWN_CODE)));
    const request = redeemCode(await createPromoCode(limitedServer));
    expect(await getHttpFailure(request)).toBe('429 rate_limited');
  });
});

describe('npm run promo', () => {
  function runCommand(...args) {
    const env = { DATABASE_URL: server.dependencies.connection.pool.options.connectionString };
    const commandArguments = ['apps/server/src/createPromoCodes.ts', ...args];
    return promisify(execFile)(process.execPath, commandArguments, { env });
  }

  it('prints redeemable codes, one per line', async () => {
    const { stdout } = await runCommand('--club', '台北撲克協會', '--count', '2');
    expect(stdout).toMatch(/^(\w{4}-\w{4}-\w{4}\n){2}$/);
    const { grant } = await redeemCode(normalizePromoCode(stdout.split('\n')[1]));
    expect(grant).toEqual(CLUB_GRANT);
  });

  it('exits with its usage after invalid arguments', async () => {
    const expectedFailure = { code: 1, stderr: expect.stringContaining('Usage: npm run promo') };
    await expect(runCommand()).rejects.toMatchObject(expectedFailure);
  });
});
