import { randomInt, randomUUID } from 'node:crypto';
import { PRO_PRODUCT_IDS } from '@poker-journal/api/subscriptionProducts';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import type {
  AppStoreRenewalInfo,
  AppStoreTransaction,
  AppStoreVerifierOptions,
} from '@poker-journal/server/entitlements/appStoreVerifier';
import { generateCertificateChain } from './certificateChain.ts';

export interface FakeAppStore {
  /** Makes the real AppStoreVerifier trust this fake's root certificate. */
  verifierOptions: AppStoreVerifierOptions;
  /** Returns the first transaction of a new subscription. */
  buildTransaction(overrides?: Partial<AppStoreTransaction>): AppStoreTransaction;
  signPayload(payload: object): Promise<string>;
  /** Returns the signedPayload of an App Store Server Notification V2. */
  signNotification(
    notificationType: string,
    transaction: AppStoreTransaction,
    renewalInfo?: Partial<AppStoreRenewalInfo>,
  ): Promise<string>;
}

export async function createFakeAppStore(bundleId: string): Promise<FakeAppStore> {
  const { rootCertificate, signPayload } = await generateCertificateChain();

  return {
    verifierOptions: { bundleId, rootCertificate },
    signPayload,

    buildTransaction({
      productId = PRO_PRODUCT_IDS.year,
      purchaseDate = Date.now(),
      ...overrides
    } = {}) {
      const isYearly = productId === PRO_PRODUCT_IDS.year;
      const transactionId = String(2e15 + randomInt(1e14));
      return {
        transactionId,
        originalTransactionId: transactionId,
        bundleId,
        productId,
        environment: 'Sandbox',
        purchaseDate,
        expiresDate: purchaseDate + (isYearly ? 365 : 30) * DAY_MS,
        signedDate: purchaseDate,
        price: isYearly ? 29_990 : 3_990,
        currency: 'USD',
        ...overrides,
      };
    },

    async signNotification(notificationType, transaction, renewalInfo) {
      const { originalTransactionId, environment, signedDate } = transaction;
      return signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        signedDate,
        data: {
          bundleId,
          environment,
          signedTransactionInfo: await signPayload(transaction),
          signedRenewalInfo: await signPayload({
            originalTransactionId,
            autoRenewStatus: 1,
            signedDate,
            ...renewalInfo,
          }),
        },
      });
    },
  };
}
