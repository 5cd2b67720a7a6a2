import { DELETE_ACCOUNT } from '@poker-journal/api/accounts';
import { createSmtpMailer } from '@poker-journal/server/mail/mailer';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startSmtpSink } from '../../../dev/server/smtpSink.ts';
import {
  buildPurchase,
  purchasePro,
  refundPurchase,
  sendNotification,
  signInTestUser,
  submitTransaction,
} from '../../support/accounts/testUsers.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

const SENDER = 'Poker Journal <mail@example.com>';

const sendMail = vi.fn();
let server: TestServer;
let user;
beforeAll(async () => {
  server = await startTestServer({ mailer: { sendMail }, logLevel: 'silent' });
});
beforeEach(async () => {
  sendMail.mockReset().mockResolvedValue(undefined);
  user = await signInTestUser(server, { email: 'alex@example.com', email_verified: true });
});
afterAll(() => server.closeServer());

/** Runs operation with the real SMTP mailer, and returns the first mail that it sends. */
async function captureMail(operation) {
  const { promise, resolve } = Promise.withResolvers();
  const sink = await startSmtpSink(resolve);
  onTestFinished(sink.closeServer);
  sendMail.mockImplementation(createSmtpMailer({ url: sink.url, sender: SENDER }).sendMail);
  await operation();
  return promise;
}

it('sends a receipt with the price over SMTP', async () => {
  const mail = await captureMail(() => purchasePro(server, user));
  expect(mail.recipients).toEqual(['alex@example.com']);
  expect(mail.source).toContain('Subject: Your Poker Journal Pro receipt');
  expect(mail.source).toContain('Price: $29.99');
});

it('sends a deletion notice over SMTP', async () => {
  const mail = await captureMail(() => user.client.sendRequest(DELETE_ACCOUNT, {}));
  expect(mail.recipients).toEqual(['alex@example.com']);
  expect(mail.source).toContain('Subject: Your Poker Journal account has been deleted');
});

it('sends one receipt for a purchase that the app and Apple report concurrently', async () => {
  const purchase = buildPurchase(server, user);
  await Promise.all([
    submitTransaction(server, user, purchase),
    submitTransaction(server, user, { ...purchase, signedDate: purchase.signedDate + 1 }),
    sendNotification(server, 'SUBSCRIBED', purchase),
  ]);
  expect(sendMail).toHaveBeenCalledOnce();
});

it('sends no receipt for a refunded purchase', async () => {
  await refundPurchase(server, buildPurchase(server, user));
  expect(sendMail).not.toHaveBeenCalled();
});

it('sends nothing to a user without an email address', async () => {
  await purchasePro(server, await signInTestUser(server));
  expect(sendMail).not.toHaveBeenCalled();
});

describe.each([
  ['fails', () => Promise.reject(new Error('connect ECONNREFUSED'))],
  ['never responds', () => new Promise(() => undefined)],
])('while the SMTP server %s', (_description, sendMailImplementation) => {
  beforeEach(() => {
    sendMail.mockImplementation(sendMailImplementation);
  });

  it('completes a purchase', async () => {
    const { pro } = await submitTransaction(server, user, buildPurchase(server, user));
    expect(pro).not.toBeNull();
  });

  it('deletes an account', async () => {
    expect(await user.client.sendRequest(DELETE_ACCOUNT, {})).toEqual({});
  });
});
