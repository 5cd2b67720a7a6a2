import Joi from 'joi';
import type { Currency } from './currency.ts';
import { MAX_AMOUNT } from './limits.ts';
import { formatMoney } from './money.ts';
import { formatCount } from './numberFormat.ts';
import { RuleError, type FieldErrors } from './ruleError.ts';

export interface FieldRule<Input> {
  field: keyof Input & string;
  schema: Joi.Schema;
  userMessage: string;
}

/** Returns the error of the first failing rule of each field. */
export function findFieldErrors<Input>(
  input: Input,
  rules: FieldRule<Input>[],
): FieldErrors<Input> {
  const errors: FieldErrors<Input> = {};
  for (const { field, schema, userMessage } of rules) {
    const value = input[field];
    const { error } = schema.validate(value, { errors: { label: false } });
    if (!error) continue;
    // A player's text stays out of technical messages.
    const valueText = typeof value === 'string' ? `length ${value.length}` : String(value);
    errors[field] ??= new RuleError(`${field} (${valueText}) ${error.message}`, userMessage);
  }
  return errors;
}

export function createAmountRule<Input>(
  field: keyof Input & string,
  currency: Currency,
): FieldRule<Input> {
  return {
    field,
    schema: Joi.number().integer().min(0).max(MAX_AMOUNT).allow(null),
    userMessage: `Enter an amount from ${formatMoney(0, currency)} to ${formatMoney(MAX_AMOUNT, currency)}.`,
  };
}

export function findAmountError(amount: number, currency: Currency): RuleError | undefined {
  return findFieldErrors({ amount }, [createAmountRule('amount', currency)]).amount;
}

export function createLengthRule<Input>(
  field: keyof Input & string,
  maxLength: number,
): FieldRule<Input> {
  return {
    field,
    schema: Joi.string().trim().max(maxLength).allow(''),
    userMessage: `Keep it to ${formatCount(maxLength, 'character')} or fewer.`,
  };
}

export function findLengthError(text: string, maxLength: number): RuleError | undefined {
  return findFieldErrors({ text }, [createLengthRule('text', maxLength)]).text;
}
