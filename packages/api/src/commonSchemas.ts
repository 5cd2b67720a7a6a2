import { CURRENCIES } from '@poker-journal/journal/currency';
import { DECISION_SCORES } from '@poker-journal/journal/decisionScore';
import { MAX_AMOUNT } from '@poker-journal/journal/limits';
import { TAGS } from '@poker-journal/journal/tags/catalogue';
import Joi from 'joi';

export const STRICT_PREFERENCES: Joi.ValidationOptions = {
  presence: 'required',
  convert: false,
  // The cross-field rules assume valid fields, so they must not run after a field error.
  abortEarly: true,
};

/** In minor units. */
export const amountSchema = Joi.number().integer().min(0).max(MAX_AMOUNT);
export const shareSchema = Joi.number().min(0).max(1);
export const currencySchema = Joi.valid(...CURRENCIES);
export const tagIdSchema = Joi.valid(...TAGS.map(({ id }) => id));
export const decisionScoreSchema = Joi.valid(...DECISION_SCORES);

/** Accepts an empty list, even under STRICT_PREFERENCES. */
export function createListSchema(itemSchema: Joi.Schema, maxLength: number): Joi.ArraySchema {
  return Joi.array().max(maxLength).items(itemSchema.optional());
}
