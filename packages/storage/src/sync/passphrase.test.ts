import { describe, expect, it } from 'vitest';
import { findNewPassphraseErrors } from './passphrase.ts';

describe('findNewPassphraseErrors', () => {
  it.each([
    ['12 characters', 'a'.repeat(12), undefined],
    ['11 characters', 'a'.repeat(11), 'Use at least 12 characters.'],
    ['only spaces', ' '.repeat(12), 'Use at least 12 characters.'],
    ['201 characters', 'a'.repeat(201), 'Keep it to 200 characters or fewer.'],
  ])('checks a passphrase of %s', (_description, passphrase, expectedMessage) => {
    const errors = findNewPassphraseErrors({ passphrase, confirmation: passphrase });
    expect(errors.passphrase?.userMessage).toBe(expectedMessage);
  });

  it('requires an identical confirmation', () => {
    const errors = findNewPassphraseErrors({ passphrase: 'a'.repeat(12), confirmation: 'a' });
    expect(errors.confirmation?.userMessage).toBe('The two passphrases don’t match.');
  });
});
