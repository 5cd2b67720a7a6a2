import type { StreetTexts } from '@poker-journal/api/analysis';
import { jsonSchema, type Schema } from 'ai';
import Joi from 'joi';
import type { StreetFacts } from './prompt.ts';

const MAX_STREET_TEXT_LENGTH = 4_000;

const NUMBER_PATTERN = /\d+(?:[.,]\d+)*%?/g;
/** Digits that are no figure: "3-bet", and cards or hands such as 9s, A5 and 76s. */
const POKER_TERM_PATTERN = /\b[3-5]-bet|\b[2-9AKQJT]{1,2}[cdhos]\b|\b[AKQJT][2-9]\b/g;
const CRITICISM_PATTERN = /\b(mistake|blunder|misplay)/i;
const PRAISE_PATTERN = /\b(well played|(good|great|correct|nice) (bet|call|check|fold|raise))\b/i;

function listNumbers(text: string): string[] {
  return text.replace(POKER_TERM_PATTERN, '').match(NUMBER_PATTERN) ?? [];
}

function contradictsRatings(text: string, { decisions, draft }: StreetFacts): boolean {
  const addsPhrase = (pattern: RegExp): boolean => pattern.test(text) && !pattern.test(draft);
  const ratings = decisions.map((decision) => decision.rating);
  return (
    (addsPhrase(CRITICISM_PATTERN) && !ratings.includes('mistake')) ||
    (addsPhrase(PRAISE_PATTERN) && !ratings.includes('good'))
  );
}

/**
 * Accepts one text for each of streets. It rejects a text with a figure that is not in streets, or
 * with a verdict that contradicts the street's ratings.
 */
export function createOutputSchema(streets: StreetFacts[]): Schema<StreetTexts> {
  const knownNumbers = new Set(listNumbers(JSON.stringify(streets)));
  const createTextSchema = (facts: StreetFacts): Joi.Schema =>
    Joi.string()
      .trim()
      .max(MAX_STREET_TEXT_LENGTH)
      .custom((text: string, helpers) => {
        const hasUnknownNumber = listNumbers(text).some((number) => !knownNumbers.has(number));
        const isInvalid = hasUnknownNumber || contradictsRatings(text, facts);
        return isInvalid ? helpers.error('any.invalid') : text;
      });
  const schema = Joi.object<StreetTexts>(
    Object.fromEntries(streets.map((facts) => [facts.street, createTextSchema(facts)])),
  ).prefs({ presence: 'required' });

  return jsonSchema<StreetTexts>(
    {
      type: 'object',
      properties: Object.fromEntries(streets.map(({ street }) => [street, { type: 'string' }])),
      required: streets.map(({ street }) => street),
      additionalProperties: false,
    },
    {
      validate(output) {
        const result = schema.validate(output);
        return result.error
          ? { success: false, error: result.error }
          : { success: true, value: result.value };
      },
    },
  );
}
