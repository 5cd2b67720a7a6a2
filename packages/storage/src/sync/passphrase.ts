import { createLengthRule, findFieldErrors } from '@poker-journal/journal/fieldValidation';
import { RuleError, type FieldErrors } from '@poker-journal/journal/ruleError';
import Joi from 'joi';

export const MIN_PASSPHRASE_LENGTH = 12;
const MAX_PASSPHRASE_LENGTH = 200;

export interface NewPassphrase {
  passphrase: string;
  confirmation: string;
}

export function findPassphraseErrors(passphrase: string): FieldErrors<{ passphrase: string }> {
  return findFieldErrors({ passphrase }, [
    {
      field: 'passphrase',
      schema: Joi.string().trim().min(MIN_PASSPHRASE_LENGTH),
      userMessage: `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    },
    createLengthRule('passphrase', MAX_PASSPHRASE_LENGTH),
  ]);
}

export function findNewPassphraseErrors(input: NewPassphrase): FieldErrors<NewPassphrase> {
  const errors = findPassphraseErrors(input.passphrase);
  if (input.confirmation === input.passphrase) return errors;
  // Not a joi rule, whose message would contain the passphrase.
  const confirmation = new RuleError(
    'confirmation must equal passphrase',
    'The two passphrases don’t match.',
  );
  return { ...errors, confirmation };
}
