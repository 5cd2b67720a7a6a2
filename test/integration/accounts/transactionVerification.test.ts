import { SUBMIT_TRANSACTION } from '@poker-journal/api/entitlements';
import {
  parseCertificate,
  verifyAppStoreJws,
} from '@poker-journal/server/entitlements/appStoreJws';
import { RECEIVE_NOTIFICATION } from '@poker-journal/server/entitlements/entitlementRoutes';
import { decodeJwt, decodeProtectedHeader, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { generateCertificateChain } from '../../../dev/server/apple/certificateChain.ts';
import { replaceJwsPayload } from '../../support/accounts/jwsTampering.ts';
import {
  buildPurchase,
  fetchEntitlements,
  signInTestUser,
  submitTransaction,
} from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

let server: TestServer;
let appStore;
let untrustedChain;
let trustedX5c;
let user;
let purchase;
beforeAll(async () => {
  server = await startTestServer();
  appStore = server.dependencies.fakeApple.appStore;
  untrustedChain = await generateCertificateChain();
  trustedX5c = decodeProtectedHeader(await appStore.signPayload({})).x5c;
});
beforeEach(async () => {
  user = await signInTestUser(server);
  purchase = buildPurchase(server, user);
});
afterAll(() => server.closeServer());

describe('a transaction', () => {
  it.each(['Production', 'Sandbox'])('is recorded with environment %s', async (environment) => {
    await submitTransaction(server, user, { ...purchase, environment });
    const row = await server.database
      .selectFrom('app_store_transactions')
      .select('environment')
      .where('transaction_id', '=', purchase.transactionId)
      .executeTakeFirst();
    expect(row).toEqual({ environment });
  });

  it.each([
    ['is not a JWS', () => 'not-a-jws'],
    ['is unsigned', () => new UnsecuredJWT(purchase).encode()],
    ['has an untrusted root', () => untrustedChain.signPayload(purchase)],
    [
      'appends the trusted root to an untrusted chain',
      () => untrustedChain.signPayload(purchase, untrustedChain.x5c.with(2, trustedX5c[2])),
    ],
    [
      'puts an untrusted leaf under the trusted intermediate',
      () => untrustedChain.signPayload(purchase, trustedX5c.with(0, untrustedChain.x5c[0])),
    ],
    [
      'has the trusted chain and another key',
      () => untrustedChain.signPayload(purchase, trustedX5c),
    ],
    [
      'has a modified payload',
      async () => replaceJwsPayload(await appStore.signPayload(purchase), { expiresDate: 9e12 }),
    ],
    ['is for another app', () => appStore.signPayload({ ...purchase, bundleId: 'com.example' })],
    ['is for another product', () => appStore.signPayload({ ...purchase, productId: 'coins' })],
    ['is from Xcode', () => appStore.signPayload({ ...purchase, environment: 'Xcode' })],
    ['has no expiry', () => appStore.signPayload({ ...purchase, expiresDate: undefined })],
    ['has no signedDate', () => appStore.signPayload({ ...purchase, signedDate: undefined })],
  ])('is refused and grants nothing if it %s', async (_description, signTransaction) => {
    const signedTransaction = await signTransaction();
    const request = user.client.sendRequest(SUBMIT_TRANSACTION, { signedTransaction });
    expect(await getHttpFailure(request)).toBe('400 invalid_transaction');
    expect((await fetchEntitlements(user.client)).pro).toBeNull();
  });
});

describe('a certificate chain under a trusted root', () => {
  async function verifyWithChain(chainOptions, signedDate = Date.now()) {
    const chain = await generateCertificateChain(chainOptions);
    const jws = await chain.signPayload({ signedDate });
    return verifyAppStoreJws(jws, parseCertificate(chain.rootCertificate));
  }

  it.each([
    [{ isIntermediateCa: false }, 'intermediate certificate must be a CA'],
    [{ intermediateOid: '1.2.3' }, 'intermediate certificate lacks extension'],
    [{ leafOid: '1.2.3' }, 'leaf certificate lacks extension'],
    [{ leafNotAfter: new Date(Date.now() - 60_000) }, 'and valid at'],
  ])('is refused with %j', async (chainOptions, expectedMessage) => {
    await expect(verifyWithChain(chainOptions)).rejects.toThrow(expectedMessage);
  });

  it('is accepted if its leaf expired after signedDate', async () => {
    const signedDate = Date.now() - 120_000;
    const leafNotAfter = new Date(signedDate + 60_000);
    expect(await verifyWithChain({ leafNotAfter }, signedDate)).toEqual({ signedDate });
  });
});

describe('a notification', () => {
  /** Apple's body has a camelCase key, unlike the app's requests. */
  function postNotification(signedPayload) {
    const { method, path } = RECEIVE_NOTIFICATION;
    return server.app.inject({ method, path, payload: { signedPayload } });
  }

  async function signNotification(dataOverrides, signer = appStore) {
    const payload = decodeJwt(await appStore.signNotification('SUBSCRIBED', purchase));
    return signer.signPayload({ ...payload, data: { ...payload.data, ...dataOverrides } });
  }

  it('grants Pro to the buyer without a request from the app', async () => {
    await postNotification(await signNotification({}));
    expect((await fetchEntitlements(user.client)).pro).not.toBeNull();
  });

  it('is acknowledged if it holds no transaction', async () => {
    const signedPayload = await signNotification({ signedTransactionInfo: undefined });
    expect((await postNotification(signedPayload)).statusCode).toBe(200);
  });

  it.each([
    ['its signature is forged', () => signNotification({}, untrustedChain)],
    ['it is for another app', () => signNotification({ bundleId: 'com.example' })],
    [
      'its transaction is forged',
      async () =>
        signNotification({ signedTransactionInfo: await untrustedChain.signPayload(purchase) }),
    ],
    [
      'its renewal info is forged',
      async () =>
        signNotification({
          signedRenewalInfo: await untrustedChain.signPayload({ ...purchase, autoRenewStatus: 1 }),
        }),
    ],
  ])('is refused and grants nothing if %s', async (_description, createSignedPayload) => {
    expect((await postNotification(await createSignedPayload())).statusCode).toBe(400);
    expect((await fetchEntitlements(user.client)).pro).toBeNull();
  });
});
