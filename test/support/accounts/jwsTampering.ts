import { base64url, decodeJwt } from 'jose';

/** Returns jws with claims merged into its payload and its original signature. */
export function replaceJwsPayload(jws: string, claims: object): string {
  const [header, , signature] = jws.split('.');
  const payload = base64url.encode(JSON.stringify({ ...decodeJwt(jws), ...claims }));
  return `${header}.${payload}.${signature}`;
}
