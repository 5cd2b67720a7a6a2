import {
  MAX_AMOUNT,
  MAX_TRANSCRIPT_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@poker-journal/journal/limits';
import { TAGS } from '@poker-journal/journal/tags/catalogue';
import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import Joi from 'joi';
import { createListSchema, currencySchema, STRICT_PREFERENCES } from './commonSchemas.ts';
import type { Endpoint } from './endpoint.ts';

const MAX_TENDENCY_LENGTH = 80;

const majorAmountSchema = Joi.number().min(0).max(MAX_AMOUNT).allow(null);
const offsetSchema = Joi.number().integer().min(0).max(MAX_TRANSCRIPT_LENGTH);

export const voiceExtractionSchema = Joi.object<VoiceExtraction>({
  venue: Joi.string().max(MAX_VENUE_NAME_LENGTH).allow(null),
  sb: majorAmountSchema,
  bb: majorAmountSchema,
  buyIn: majorAmountSchema,
  profit: majorAmountSchema.min(-MAX_AMOUNT),
  currency: currencySchema.allow(null),
  tendencies: createListSchema(Joi.string().max(MAX_TENDENCY_LENGTH), TAGS.length),
  phrases: createListSchema(
    Joi.object({ start: offsetSchema, end: offsetSchema }),
    MAX_TRANSCRIPT_LENGTH,
  ),
}).prefs(STRICT_PREFERENCES);

export const EXTRACT_VOICE_FIELDS: Endpoint<{ transcript: string }, VoiceExtraction> = {
  method: 'POST',
  path: '/v1/voice-extractions',
  tokenKind: 'installation',
  isIdempotent: true,
  inputSchema: Joi.object({ transcript: Joi.string().max(MAX_TRANSCRIPT_LENGTH).required() }),
  outputSchema: voiceExtractionSchema,
};
