import type { KeyObject } from 'node:crypto';
import Joi from 'joi';
import { createRemoteJWKSet, customFetch, errors, jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../http/httpError.ts';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 5_000;

/** jose error codes that describe the token. The others describe the request for the key set. */
const INVALID_TOKEN_ERROR_CODES = new Set<string>([
  errors.JOSEAlgNotAllowed.code,
  errors.JOSENotSupported.code,
  errors.JWKSMultipleMatchingKeys.code,
  errors.JWKSNoMatchingKey.code,
  errors.JWSInvalid.code,
  errors.JWSSignatureVerificationFailed.code,
  errors.JWTClaimValidationFailed.code,
  errors.JWTExpired.code,
  errors.JWTInvalid.code,
]);

export interface AppleIdClientOptions {
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key, which signs the client secret. */
  privateKey: KeyObject;
  fetch: typeof fetch;
}

export interface AppleIdentity {
  subject: string;
  nonce: string;
  /** Null unless Apple has verified the address. */
  email: string | null;
}

export interface AppleIdClient {
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity>;
  /** Returns the refresh token. authorizationCode must have been issued to subject. */
  exchangeAuthorizationCode(authorizationCode: string, subject: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

/** The credential is invalid. Any other error from AppleIdClient is an upstream failure. */
export class InvalidAppleCredentialError extends HttpError {
  constructor(message: string) {
    super(401, 'invalid_credential', message);
  }
}

interface IdentityClaims {
  nonce?: string;
  email?: string;
  email_verified?: boolean | string;
}

const tokenResponseSchema = Joi.object<{ refresh_token: string; id_token: string }>({
  refresh_token: Joi.string().required(),
  id_token: Joi.string().required(),
}).unknown();

export function createAppleIdClient(options: AppleIdClientOptions): AppleIdClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', APPLE_ID_ORIGIN), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
    [customFetch]: options.fetch,
  });

  async function verifyClaims(token: string): Promise<IdentityClaims & { sub?: string }> {
    try {
      const { payload } = await jwtVerify<IdentityClaims>(token, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ID_ORIGIN,
        audience: options.bundleId,
        requiredClaims: ['exp'],
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && INVALID_TOKEN_ERROR_CODES.has(error.code)) {
        throw new InvalidAppleCredentialError(`identityToken is invalid: ${error.message}`);
      }
      throw error;
    }
  }

  return {
    async verifyIdentityToken(identityToken) {
      const { sub, nonce, email, email_verified } = await verifyClaims(identityToken);
      if (!sub || !nonce) {
        throw new InvalidAppleCredentialError('identityToken must have sub and nonce claims');
      }
      const isEmailVerified = email_verified === true || email_verified === 'true';
      return { subject: sub, nonce, email: email && isEmailVerified ? email : null };
    },

    async exchangeAuthorizationCode(authorizationCode, subject) {
      const response = await postForm(options, '/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const tokens = await tokenResponseSchema.validateAsync(await response.json());
      const { sub } = await verifyClaims(tokens.id_token);
      if (sub !== subject) {
        throw new InvalidAppleCredentialError('authorizationCode was issued to another subject');
      }
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken) {
      await postForm(options, '/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}

async function postForm(
  options: AppleIdClientOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await options.fetch(new URL(path, APPLE_ID_ORIGIN), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: options.bundleId,
      client_secret: await signClientSecret(options),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;

  const responseText = await response.text();
  const message = `POST ${path} returned ${response.status}: ${responseText}`;
  if (responseText.includes('invalid_grant')) throw new InvalidAppleCredentialError(message);
  throw new Error(message);
}

function signClientSecret(options: AppleIdClientOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.bundleId)
    .setAudience(APPLE_ID_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
}
