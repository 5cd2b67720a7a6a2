import { generateKeyPairSync, randomUUID } from 'node:crypto';
import {
  APPLE_ID_ORIGIN,
  type AppleIdClientOptions,
} from '@poker-journal/server/auth/appleIdClient';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';

const TEAM_ID = 'FAKETEAMID';
const SIGNING_KEY_ID = 'fake-signing-key';

export interface FakeAppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface FakeAppleId {
  /** Connects the real AppleIdClient to this fake, in process. */
  clientOptions: AppleIdClientOptions;
  /** When false, every endpoint returns 503. */
  isAvailable: boolean;
  /** The subject of each refresh token that has been revoked. */
  revokedSubjects: string[];
  /** Returns what the system's sign-in sheet returns. claims override the defaults. */
  issueCredential(claims: JWTPayload & { sub: string }): Promise<FakeAppleCredential>;
}

/** Implements Apple's key set, token and revocation endpoints with generated keys. */
export async function createFakeAppleId(bundleId: string): Promise<FakeAppleId> {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicJwk = { ...(await exportJWK(signingKeys.publicKey)), kid: SIGNING_KEY_ID };
  const subjectsByCode = new Map<string | null, string>();
  const subjectsByRefreshToken = new Map<string | null, string>();

  function signIdentityToken(claims: JWTPayload): Promise<string> {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ iss: APPLE_ID_ORIGIN, aud: bundleId, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey);
  }

  async function isClientAuthenticated(form: URLSearchParams): Promise<boolean> {
    const expectedClaims = { issuer: TEAM_ID, subject: bundleId, audience: APPLE_ID_ORIGIN };
    try {
      await jwtVerify(form.get('client_secret') ?? '', clientKeys.publicKey, expectedClaims);
      return form.get('client_id') === bundleId;
    } catch {
      return false;
    }
  }

  async function exchangeCode(form: URLSearchParams): Promise<Response> {
    const sub = subjectsByCode.get(form.get('code'));
    if (!sub) return Response.json({ error: 'invalid_grant' }, { status: 400 });
    subjectsByCode.delete(form.get('code'));
    const refreshToken = `refresh-token-${randomUUID()}`;
    subjectsByRefreshToken.set(refreshToken, sub);
    return Response.json({
      refresh_token: refreshToken,
      id_token: await signIdentityToken({ sub }),
    });
  }

  function revokeToken(form: URLSearchParams): Response {
    const subject = subjectsByRefreshToken.get(form.get('token'));
    if (subject) appleId.revokedSubjects.push(subject);
    return new Response();
  }

  async function handleRequest(request: Request): Promise<Response> {
    if (!appleId.isAvailable) return new Response(null, { status: 503 });
    const { pathname } = new URL(request.url);
    if (pathname === '/auth/keys') return Response.json({ keys: [publicJwk] });

    const form = new URLSearchParams(await request.text());
    if (!(await isClientAuthenticated(form))) {
      return Response.json({ error: 'invalid_client' }, { status: 400 });
    }
    if (pathname === '/auth/token') return exchangeCode(form);
    if (pathname === '/auth/revoke') return revokeToken(form);
    return new Response(null, { status: 404 });
  }

  const appleId: FakeAppleId = {
    clientOptions: {
      bundleId,
      teamId: TEAM_ID,
      keyId: 'FAKEKEYID',
      privateKey: clientKeys.privateKey,
      fetch: (input, init) => handleRequest(new Request(input, init)),
    },
    isAvailable: true,
    revokedSubjects: [],
    async issueCredential(claims) {
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, claims.sub);
      return { identityToken: await signIdentityToken(claims), authorizationCode };
    },
  };
  return appleId;
}
