import { emptySchema, type Empty, type Endpoint } from '@poker-journal/api/endpoint';
import { SUBMIT_TRANSACTION } from '@poker-journal/api/entitlements';
import { REDEEM_PROMO_CODE } from '@poker-journal/api/promoCodes';
import type { FastifyBaseLogger } from 'fastify';
import Joi from 'joi';
import { getUser } from '../accounts/users.ts';
import type { AppDependencies } from '../app.ts';
import { HttpError } from '../http/httpError.ts';
import { HOUR_SECONDS } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import { sendMailInBackground } from '../mail/mailer.ts';
import { buildReceiptMessage } from '../mail/messages.ts';
import type { AppStoreTransaction } from './appStoreVerifier.ts';
import { getEntitlements } from './entitlements.ts';
import { redeemPromoCode } from './promoCodes.ts';
import { recordRenewalInfo, recordTransaction } from './subscriptions.ts';

/** App Store Server Notifications V2. Apple's signature authenticates the request. */
export const RECEIVE_NOTIFICATION: Endpoint<{ signedPayload: string }, Empty> = {
  method: 'POST',
  path: '/v1/app-store/notifications',
  tokenKind: null,
  isIdempotent: true,
  inputSchema: Joi.object({ signedPayload: Joi.string().required() }).unknown(),
  outputSchema: emptySchema,
};

export function addEntitlementRoutes(
  router: Router,
  { connection: { database }, appStore, mailer, getNow }: AppDependencies,
): void {
  /** Records transaction, mails one receipt for a current purchase, and returns the owner's ID. */
  async function processTransaction(
    transaction: AppStoreTransaction,
    claimantId: string | null,
    log: FastifyBaseLogger,
  ): Promise<string | null> {
    const { ownerId, isNew } = await recordTransaction(database, transaction, claimantId);
    const isCurrent = !transaction.revocationDate && getNow() < transaction.expiresDate;
    if (ownerId && isNew && isCurrent) {
      const { email } = await getUser(database, ownerId);
      sendMailInBackground(mailer, email, buildReceiptMessage(transaction), log);
    }
    return ownerId;
  }

  router.addRoute(SUBMIT_TRANSACTION, {
    async handleRequest({ input, subject, log }) {
      const transaction = await appStore.verifyTransaction(input.signedTransaction);
      const ownerId = await processTransaction(transaction, subject, log);
      if (ownerId !== subject) {
        const message = `Subscription ${transaction.originalTransactionId} belongs to another user`;
        throw new HttpError(409, 'subscription_in_use', message);
      }
      return getEntitlements(database, subject, getNow());
    },
  });

  router.addRoute(RECEIVE_NOTIFICATION, {
    // The signed transaction and renewal info hold the whole state, whatever the notification type.
    async handleRequest({ input, log }) {
      const { transaction, renewalInfo } = await appStore.verifyNotification(input.signedPayload);
      if (transaction) await processTransaction(transaction, null, log);
      if (renewalInfo) await recordRenewalInfo(database, renewalInfo);
      return {};
    },
  });

  router.addRoute(REDEEM_PROMO_CODE, {
    addressLimit: { requestCount: 200, windowSeconds: HOUR_SECONDS },
    tokenLimit: { requestCount: 10, windowSeconds: HOUR_SECONDS },
    async handleRequest({ input, subject }) {
      const grant = await redeemPromoCode(database, subject, input.code, getNow());
      return { grant, entitlements: await getEntitlements(database, subject, getNow()) };
    },
  });
}
