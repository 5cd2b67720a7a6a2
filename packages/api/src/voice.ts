import { CURRENCIES } from '@poker-journal/journal/currency';
import {
  MAX_AMOUNT,
  MAX_TRANSCRIPT_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@poker-journal/journal/limits';
import { TAGS } from '@poker-journal/journal/tags/catalogue';
import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import Joi from 'joi';
import type { Endpoint } from './endpoint.ts';

const MAX_TENDENCY_LENGTH = 80;

const amountSchema = Joi.number().min(0).max(MAX_AMOUNT).allow(null);
const offsetSchema = Joi.number().integer().min(0).max(MAX_TRANSCRIPT_LENGTH);

export const voiceExtractionSchema = Joi.object<VoiceExtraction>({
  venue: Joi.string().max(MAX_VENUE_NAME_LENGTH).allow(null),
  sb: amountSchema,
  bb: amountSchema,
  buyIn: amountSchema,
  profit: amountSchema.min(-MAX_AMOUNT),
  currency: Joi.valid(...CURRENCIES, null),
  tendencies: Joi.array().max(TAGS.length).items(Joi.string().max(MAX_TENDENCY_LENGTH).optional()),
  phrases: Joi.array()
    .max(MAX_TRANSCRIPT_LENGTH)
    .items(Joi.object({ start: offsetSchema, end: offsetSchema }).optional()),
}).prefs({ presence: 'required', convert: false });

export const EXTRACT_VOICE_FIELDS: Endpoint<{ transcript: string }, VoiceExtraction> = {
  method: 'POST',
  path: '/v1/voice-extractions',
  tokenKind: 'installation',
  isIdempotent: true,
  inputSchema: Joi.object({ transcript: Joi.string().max(MAX_TRANSCRIPT_LENGTH).required() }),
  outputSchema: voiceExtractionSchema,
};
