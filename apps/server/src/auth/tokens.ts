import type { TokenKind } from '@poker-journal/api/endpoint';
import { errors, jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../http/httpError.ts';

const ALGORITHM = 'HS256';

export interface TokenService {
  issueToken: (kind: TokenKind, subject: string, lifetimeSeconds: number) => Promise<string>;
  /** Returns the subject. Throws a 401 HttpError if token is forged, expired or of another kind. */
  verifyToken: (kind: TokenKind, token: string) => Promise<string>;
}

/** Tokens are JWTs whose audience is their kind. */
export function createTokenService(secret: string, getNow: () => number): TokenService {
  const key = new TextEncoder().encode(secret);
  return {
    issueToken(kind, subject, lifetimeSeconds) {
      const issuedAtSeconds = Math.floor(getNow() / 1000);
      return new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience(kind)
        .setSubject(subject)
        .setIssuedAt(issuedAtSeconds)
        .setExpirationTime(issuedAtSeconds + lifetimeSeconds)
        .sign(key);
    },
    async verifyToken(kind, token) {
      try {
        const { payload } = await jwtVerify<{ sub: string }>(token, key, {
          algorithms: [ALGORITHM],
          audience: kind,
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(getNow()),
        });
        return payload.sub;
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new HttpError(401, 'unauthorized', `The ${kind} token is invalid or expired`);
      }
    },
  };
}
