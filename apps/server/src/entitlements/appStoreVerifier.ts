import { PRO_PRODUCT_IDS } from '@poker-journal/api/subscriptionProducts';
import Joi from 'joi';
import { HttpError } from '../http/httpError.ts';
import { parseCertificate, verifyAppStoreJws } from './appStoreJws.ts';

/** App Review sends sandbox purchases to the production server, so both are accepted. */
const ENVIRONMENTS = ['Production', 'Sandbox'] as const;

export type AppStoreEnvironment = (typeof ENVIRONMENTS)[number];

/** The fields of Apple's JWSTransactionDecodedPayload that the server reads. */
export interface AppStoreTransaction {
  transactionId: string;
  originalTransactionId: string;
  bundleId: string;
  productId: string;
  environment: AppStoreEnvironment;
  /** The buyer's user ID. Absent from a purchase made outside the app, such as an offer code. */
  appAccountToken?: string;
  purchaseDate: number;
  expiresDate: number;
  revocationDate?: number;
  signedDate: number;
  /** Thousandths of a major unit of currency. */
  price?: number;
  currency?: string;
}

/** The fields of Apple's JWSRenewalInfoDecodedPayload that the server reads. */
export interface AppStoreRenewalInfo {
  originalTransactionId: string;
  autoRenewStatus: 0 | 1;
  gracePeriodExpiresDate?: number;
  signedDate: number;
}

/** A notification that concerns no subscription, such as TEST, has neither field. */
export interface AppStoreNotification {
  transaction?: AppStoreTransaction;
  renewalInfo?: AppStoreRenewalInfo;
}

/** Both methods reject with a 400 HttpError if the JWS is invalid. */
export interface AppStoreVerifier {
  verifyTransaction(signedTransaction: string): Promise<AppStoreTransaction>;
  verifyNotification(signedPayload: string): Promise<AppStoreNotification>;
}

export interface AppStoreVerifierOptions {
  bundleId: string;
  /** Apple Root CA - G3, in PEM format. */
  rootCertificate: string;
}

interface NotificationPayload {
  notificationType: string;
  data?: { bundleId: string; signedTransactionInfo?: string; signedRenewalInfo?: string };
}

const bundleIdSchema = Joi.valid(Joi.ref('$bundleId')).required();

const transactionSchema = Joi.object<AppStoreTransaction>({
  transactionId: Joi.string().required(),
  originalTransactionId: Joi.string().required(),
  bundleId: bundleIdSchema,
  productId: Joi.valid(...Object.values(PRO_PRODUCT_IDS)).required(),
  environment: Joi.valid(...ENVIRONMENTS).required(),
  appAccountToken: Joi.string().empty('').uuid().lowercase(),
  purchaseDate: Joi.number().required(),
  expiresDate: Joi.number().required(),
  revocationDate: Joi.number(),
  signedDate: Joi.number().required(),
  price: Joi.number(),
  currency: Joi.string().pattern(/^[A-Z]{3}$/),
});

const renewalInfoSchema = Joi.object<AppStoreRenewalInfo>({
  originalTransactionId: Joi.string().required(),
  autoRenewStatus: Joi.valid(0, 1).required(),
  gracePeriodExpiresDate: Joi.number(),
  signedDate: Joi.number().required(),
});

const notificationSchema = Joi.object<NotificationPayload>({
  notificationType: Joi.string().required(),
  data: Joi.object({
    bundleId: bundleIdSchema,
    signedTransactionInfo: Joi.string(),
    signedRenewalInfo: Joi.string(),
  }),
});

export function createAppStoreVerifier(options: AppStoreVerifierOptions): AppStoreVerifier {
  const rootCertificate = parseCertificate(options.rootCertificate);

  async function verifyPayload<Payload>(
    jws: string,
    schema: Joi.ObjectSchema<Payload>,
  ): Promise<Payload> {
    try {
      return await schema.validateAsync(await verifyAppStoreJws(jws, rootCertificate), {
        stripUnknown: true,
        context: { bundleId: options.bundleId },
      });
    } catch (error) {
      // Verification does no I/O, so every failure is caused by the input.
      throw new HttpError(400, 'invalid_transaction', `App Store JWS is invalid: ${String(error)}`);
    }
  }

  return {
    verifyTransaction: (signedTransaction) => verifyPayload(signedTransaction, transactionSchema),

    async verifyNotification(signedPayload) {
      const { data } = await verifyPayload(signedPayload, notificationSchema);
      if (!data?.signedTransactionInfo) return {};
      const transaction = await verifyPayload(data.signedTransactionInfo, transactionSchema);
      if (!data.signedRenewalInfo) return { transaction };
      const renewalInfo = await verifyPayload(data.signedRenewalInfo, renewalInfoSchema);
      return { transaction, renewalInfo };
    },
  };
}
