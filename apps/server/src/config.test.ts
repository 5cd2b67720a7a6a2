import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://poker@db.example.com/poker',
  TOKEN_SECRET: 'a'.repeat(32),
};

it('names every missing variable, and has no default secret', () => {
  expect(() => parseConfig({})).toThrow('"DATABASE_URL" is required. "TOKEN_SECRET" is required');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it.each([
  [{ TOKEN_SECRET: 'secret' }, '"TOKEN_SECRET" length must be at least 32 characters long'],
  [{ DATABASE_URL: 'mysql://db.example.com' }, '"DATABASE_URL" must be a valid uri'],
  [{ PORT: '70000' }, '"PORT" must be a valid port'],
  [{ LLM_MODEL: 'model' }, 'without its required peers [LLM_PROVIDER_NAME, LLM_BASE_URL]'],
  [
    { APPLE_TEAM_ID: 'TEAM' },
    'without its required peers [APPLE_KEY_ID, APPLE_PRIVATE_KEY_FILE, APPLE_ROOT_CERTIFICATE_FILE]',
  ],
  [{ MAIL_SENDER: 'mail@example.com' }, 'without its required peers [SMTP_URL]'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});
