import { UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { createTokenService } from './tokens.ts';

const SECRET = 'a'.repeat(32);
const NOW = Date.parse('2027-01-22T23:00:00Z');
const tokens = createTokenService(SECRET, () => NOW);

it('returns the subject of its own token', async () => {
  const token = await tokens.issueToken('installation', 'subject', 60);
  expect(await tokens.verifyToken('installation', token)).toBe('subject');
});

it.each([
  ['of another kind', () => tokens.issueToken('installation', 'subject', 60)],
  [
    'signed with another secret',
    () => createTokenService('b'.repeat(32), () => NOW).issueToken('user', 'subject', 60),
  ],
  [
    'that has expired',
    () => createTokenService(SECRET, () => NOW - 60_000).issueToken('user', 'subject', 60),
  ],
  ['without a signature', () => new UnsecuredJWT({ sub: 's', aud: 'user', exp: NOW }).encode()],
  ['that is not a JWT', () => 'token'],
])('refuses a token %s', async (_description, createToken) => {
  await expect(tokens.verifyToken('user', await createToken())).rejects.toMatchObject({
    statusCode: 401,
    code: 'unauthorized',
  });
});
