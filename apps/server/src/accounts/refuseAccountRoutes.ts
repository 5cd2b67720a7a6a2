import {
  CREATE_NONCE,
  DELETE_ACCOUNT,
  RENEW_SIGN_IN,
  SIGN_IN_WITH_APPLE,
} from '@poker-journal/api/accounts';
import { SUBMIT_TRANSACTION } from '@poker-journal/api/entitlements';
import { REDEEM_PROMO_CODE } from '@poker-journal/api/promoCodes';
import type { FastifyInstance } from 'fastify';
import { APPLE_VARIABLE_NAMES, MAIL_VARIABLE_NAMES } from '../config.ts';
import { RECEIVE_NOTIFICATION } from '../entitlements/entitlementRoutes.ts';
import { HttpError } from '../http/httpError.ts';

const ACCOUNT_ENDPOINTS = [
  CREATE_NONCE,
  SIGN_IN_WITH_APPLE,
  RENEW_SIGN_IN,
  DELETE_ACCOUNT,
  SUBMIT_TRANSACTION,
  RECEIVE_NOTIFICATION,
  REDEEM_PROMO_CODE,
];

/** Logs one warning, and answers every account route with 503. */
export function refuseAccountRoutes(app: FastifyInstance): void {
  const variableNames = [...APPLE_VARIABLE_NAMES, ...MAIL_VARIABLE_NAMES].join(', ');
  const message = `Account routes are disabled until these variables are all set: ${variableNames}`;
  app.log.warn(message);
  for (const { method, path } of ACCOUNT_ENDPOINTS) {
    app.route({
      method,
      url: path,
      handler: () => Promise.reject(new HttpError(503, 'accounts_not_configured', message)),
    });
  }
}
