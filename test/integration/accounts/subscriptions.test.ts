import { DELETE_ACCOUNT } from '@poker-journal/api/accounts';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildPurchase,
  fetchEntitlements,
  refundPurchase,
  sendNotification,
  signInTestUser,
  submitTransaction,
} from '../../support/accounts/testUsers.ts';
import { getHttpFailure } from '../../support/server/apiFailures.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const PURCHASE_TIME = Date.now();

let server: TestServer;
let now = PURCHASE_TIME;
let user;
let purchase;

/** Signs in a new user and builds a 30-day purchase that the server has not seen. */
async function resetSubscriber() {
  now = PURCHASE_TIME;
  user = await signInTestUser(server);
  purchase = buildPurchase(server, user, { productId: 'pro.monthly' });
}

beforeAll(async () => {
  server = await startTestServer({ getNow: () => now });
});
beforeEach(resetSubscriber);
afterAll(() => server.closeServer());

function getTimeOnDay(dayIndex) {
  return PURCHASE_TIME + dayIndex * DAY_MS;
}

function buildRenewal(dayIndex) {
  const { originalTransactionId, productId } = purchase;
  const purchaseDate = getTimeOnDay(dayIndex);
  return buildPurchase(server, user, { originalTransactionId, productId, purchaseDate });
}

async function getProOnDay(dayIndex, subscriber = user) {
  now = getTimeOnDay(dayIndex);
  return (await fetchEntitlements(subscriber.client)).pro;
}

describe('a submitted purchase', () => {
  beforeEach(() => submitTransaction(server, user, purchase));

  it('grants Pro with its renewal date', async () => {
    const expiresAt = getTimeOnDay(30);
    expect(await getProOnDay(0)).toEqual({
      expiresAt,
      subscription: { period: 'month', status: 'renewing', expiresAt },
    });
  });

  it('is not extended by a second submission', async () => {
    const { pro } = await submitTransaction(server, user, purchase);
    expect(pro.expiresAt).toBe(getTimeOnDay(30));
  });

  it('expires without a notification', async () => {
    expect(await getProOnDay(30)).toBeNull();
  });

  it('grants nothing if it is replayed after its expiry', async () => {
    now = getTimeOnDay(31);
    expect((await submitTransaction(server, user, purchase)).pro).toBeNull();
  });

  it('is extended by a renewal', async () => {
    await sendNotification(server, 'DID_RENEW', buildRenewal(30));
    expect((await getProOnDay(31)).expiresAt).toBe(getTimeOnDay(60));
  });

  it('stays active until its expiry after renewal is turned off', async () => {
    await sendNotification(server, 'DID_CHANGE_RENEWAL_STATUS', purchase, { autoRenewStatus: 0 });
    expect((await getProOnDay(29)).subscription.status).toBe('cancelled');
  });

  it('is cancelled if renewal is turned off after an early renewal payment', async () => {
    const earlyRenewal = { ...buildRenewal(30), signedDate: getTimeOnDay(29.5) };
    await sendNotification(server, 'DID_CHANGE_RENEWAL_STATUS', earlyRenewal, {
      autoRenewStatus: 0,
    });
    expect((await getProOnDay(31)).subscription.status).toBe('cancelled');
  });

  it('renews again after a new purchase follows its expiry', async () => {
    await sendNotification(server, 'EXPIRED', purchase, { autoRenewStatus: 0 });
    await sendNotification(server, 'SUBSCRIBED', buildRenewal(40));
    expect((await getProOnDay(40)).subscription.status).toBe('renewing');
  });

  describe('whose renewal payment fails', () => {
    const renewalInfo = { gracePeriodExpiresDate: getTimeOnDay(46) };
    beforeEach(() => sendNotification(server, 'DID_FAIL_TO_RENEW', purchase, renewalInfo));

    it('stays active during the grace period', async () => {
      expect((await getProOnDay(45)).subscription).toMatchObject({
        status: 'grace_period',
        expiresAt: getTimeOnDay(46),
      });
    });

    it('expires at the end of the grace period', async () => {
      expect(await getProOnDay(46)).toBeNull();
    });

    it('leaves the grace period when the payment succeeds', async () => {
      await sendNotification(server, 'DID_RENEW', buildRenewal(35));
      expect((await getProOnDay(36)).subscription.status).toBe('renewing');
    });
  });

  describe('that is refunded', () => {
    beforeEach(() => refundPurchase(server, purchase));

    it('ends at once', async () => {
      expect(await getProOnDay(1)).toBeNull();
    });

    it('grants nothing if its original JWS is replayed', async () => {
      expect((await submitTransaction(server, user, purchase)).pro).toBeNull();
    });

    it('grants nothing if it is replayed from a new account', async () => {
      await user.client.sendRequest(DELETE_ACCOUNT, {});
      const newUser = await signInTestUser(server);
      expect((await submitTransaction(server, newUser, purchase)).pro).toBeNull();
    });

    it('does not end a later paid period', async () => {
      await sendNotification(server, 'DID_RENEW', buildRenewal(30));
      expect(await getProOnDay(31)).not.toBeNull();
    });

    it('is active again after the refund is reversed', async () => {
      const reversal = { ...purchase, signedDate: getTimeOnDay(2) };
      await sendNotification(server, 'REFUND_REVERSED', reversal);
      expect(await getProOnDay(2)).not.toBeNull();
    });
  });
});

it('reaches one state for any order and repetition of notifications', async () => {
  const deliveryOrders = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3], { minLength: 7 });
  const property = fc.asyncProperty(deliveryOrders, async (deliveryOrder) => {
    await resetSubscriber();
    const renewal = buildRenewal(32);
    const notifications = [
      ['SUBSCRIBED', purchase],
      [
        'DID_FAIL_TO_RENEW',
        { ...purchase, signedDate: getTimeOnDay(30) },
        { gracePeriodExpiresDate: getTimeOnDay(46) },
      ],
      ['DID_RENEW', renewal],
      [
        'DID_CHANGE_RENEWAL_STATUS',
        { ...renewal, signedDate: getTimeOnDay(33) },
        { autoRenewStatus: 0 },
      ],
    ];
    for (const index of deliveryOrder) await sendNotification(server, ...notifications[index]);
    expect((await getProOnDay(34)).subscription).toEqual({
      period: 'month',
      status: 'cancelled',
      expiresAt: getTimeOnDay(62),
    });
  });
  await fc.assert(property, { seed: 8, numRuns: 6 });
});

describe('ownership', () => {
  it("refuses another user's submitted purchase", async () => {
    await submitTransaction(server, user, purchase);
    const otherUser = await signInTestUser(server);
    const request = submitTransaction(server, otherUser, purchase);
    expect(await getHttpFailure(request)).toBe('409 subscription_in_use');
    expect(await getProOnDay(0, otherUser)).toBeNull();
  });

  it("refuses another user's purchase before the buyer has submitted it", async () => {
    const request = submitTransaction(server, await signInTestUser(server), purchase);
    expect(await getHttpFailure(request)).toBe('409 subscription_in_use');
  });

  it('assigns a purchase without appAccountToken to one of several concurrent users', async () => {
    const offerPurchase = { ...purchase, appAccountToken: undefined };
    const users = await Promise.all([1, 2, 3, 4].map(() => signInTestUser(server)));
    const results = await Promise.allSettled(
      users.map((claimant) => submitTransaction(server, claimant, offerPurchase)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('lets a new account restore the subscription of a deleted account', async () => {
    await submitTransaction(server, user, purchase);
    await user.client.sendRequest(DELETE_ACCOUNT, {});
    const { pro } = await submitTransaction(server, await signInTestUser(server), purchase);
    expect(pro.expiresAt).toBe(getTimeOnDay(30));
  });

  it("applies a renewal that holds a deleted account's token to the new owner", async () => {
    await user.client.sendRequest(DELETE_ACCOUNT, {});
    const newUser = await signInTestUser(server);
    await submitTransaction(server, newUser, purchase);
    await sendNotification(server, 'DID_RENEW', buildRenewal(30));
    expect((await getProOnDay(31, newUser)).expiresAt).toBe(getTimeOnDay(60));
  });
});
