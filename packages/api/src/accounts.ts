import Joi from 'joi';
import { emptySchema, type Empty, type Endpoint } from './endpoint.ts';
import { entitlementsSchema, type Entitlements } from './entitlements.ts';

const MAX_NAME_LENGTH = 100;
const MAX_CREDENTIAL_LENGTH = 4_096;

export interface Account {
  userId: string;
  name: string | null;
  email: string | null;
  entitlements: Entitlements;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple provides it on the first sign-in only. */
  name: string | null;
}

export interface SignIn {
  accessToken: string;
  account: Account;
}

const signInSchema = Joi.object<SignIn>({
  accessToken: Joi.string(),
  account: Joi.object({
    userId: Joi.string().uuid(),
    name: Joi.string().allow(null),
    email: Joi.string().allow(null),
    entitlements: entitlementsSchema,
  }),
}).prefs({ presence: 'required' });

/** Issues the single-use nonce that the identity token of one sign-in must contain. */
export const CREATE_NONCE: Endpoint<Empty, { nonce: string }> = {
  method: 'POST',
  path: '/v1/auth/nonces',
  tokenKind: null,
  isIdempotent: true,
  inputSchema: emptySchema,
  outputSchema: Joi.object({ nonce: Joi.string().required() }),
};

/** Creates the account on first use. Error code: `invalid_credential`. */
export const SIGN_IN_WITH_APPLE: Endpoint<AppleCredential, SignIn> = {
  method: 'POST',
  path: '/v1/auth/apple',
  tokenKind: null,
  isIdempotent: false,
  inputSchema: Joi.object({
    identityToken: Joi.string().max(MAX_CREDENTIAL_LENGTH).required(),
    authorizationCode: Joi.string().max(MAX_CREDENTIAL_LENGTH).required(),
    // The player cannot edit the name in the app, so it is sanitized instead of rejected.
    name: Joi.string()
      .replace('\0', '')
      .trim()
      .max(MAX_NAME_LENGTH)
      .truncate()
      .empty('')
      .allow(null)
      .default(null),
  }),
  outputSchema: signInSchema,
};

/** Returns a new access token and the current account. */
export const RENEW_SIGN_IN: Endpoint<Empty, SignIn> = {
  method: 'POST',
  path: '/v1/auth/renewals',
  tokenKind: 'user',
  isIdempotent: true,
  inputSchema: emptySchema,
  outputSchema: signInSchema,
};

export const DELETE_ACCOUNT: Endpoint<Empty, Empty> = {
  method: 'DELETE',
  path: '/v1/account',
  tokenKind: 'user',
  isIdempotent: true,
  inputSchema: emptySchema,
  outputSchema: emptySchema,
};
