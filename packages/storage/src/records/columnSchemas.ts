// Each column is checked alone. A rule that spans fields, such as an end after the start, cannot
// be required: merging two valid edits can break it.

import { ANALYSIS_LENGTHS, PERSPECTIVES } from '@poker-journal/api/analysis';
import { calculationSchema } from '@poker-journal/api/calculationSchema';
import {
  amountSchema,
  currencySchema,
  decisionScoreSchema,
  tagIdSchema,
} from '@poker-journal/api/commonSchemas';
import { handSchema } from '@poker-journal/api/handSchema';
import { voiceExtractionSchema } from '@poker-journal/api/voice';
import {
  MAX_AMOUNT,
  MAX_GAME_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUICK_NOTE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
  MAX_VENUE_NAME_LENGTH,
} from '@poker-journal/journal/limits';
import Joi from 'joi';
import { analysisContentSchema } from '../analyses/analysisContent.ts';
import type { JournalTableName } from '../database/schema.ts';
import type { RecordValues } from './fields.ts';
import { VERSION_PATTERN } from './version.ts';

type ColumnSchemas = {
  [Table in JournalTableName]: Record<keyof RecordValues<Table>, Joi.Schema>;
};

const MAX_ID_LENGTH = 128;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;
const MIN_INSTANT = Date.parse('0001-01-01T00:00:00Z');
const MAX_INSTANT = Date.parse('9999-12-31T00:00:00Z');

export const idSchema = Joi.string().max(MAX_ID_LENGTH);
export const versionSchema = Joi.string().pattern(VERSION_PATTERN);
export const sqlBooleanSchema = Joi.valid(0, 1);

const instantSchema = Joi.number().integer().min(MIN_INSTANT).max(MAX_INSTANT);
const minutesSchema = Joi.number().integer().min(0);

/** As in the forms, maxLength applies to the trimmed text. */
function createTextSchema(maxLength: number): Joi.Schema {
  return Joi.string().trim().max(maxLength).allow('').prefs({ convert: true });
}

function createJsonSchema(contentSchema: Joi.Schema): Joi.Schema {
  return Joi.string().custom((json: string) => {
    const { error } = contentSchema.validate(JSON.parse(json), { convert: false });
    if (error) throw error;
    return json;
  });
}

export const COLUMN_SCHEMAS: ColumnSchemas = {
  venues: { name: createTextSchema(MAX_VENUE_NAME_LENGTH) },
  sessions: {
    venue_id: idSchema.allow(null),
    game: createTextSchema(MAX_GAME_NAME_LENGTH),
    currency: currencySchema,
    small_blind: amountSchema.allow(null),
    big_blind: amountSchema.allow(null),
    blinds_currency: currencySchema,
    buy_in: amountSchema.allow(null),
    buy_in_currency: currencySchema,
    imported_profit: amountSchema.min(-MAX_AMOUNT).allow(null),
    imported_profit_currency: currencySchema,
    started_at: instantSchema,
    has_start_time: sqlBooleanSchema,
    utc_offset_minutes: minutesSchema.min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    status: Joi.valid('live', 'ended'),
    ended_at: instantSchema.allow(null),
    cash_out: amountSchema.allow(null),
    cash_out_currency: currencySchema,
    stated_minutes: minutesSchema.allow(null),
    break_minutes: minutesSchema,
    notes_text: createTextSchema(MAX_NOTES_LENGTH),
    source: Joi.valid('live', 'manual', 'voice', 'import'),
  },
  rebuys: {
    session_id: idSchema,
    at: instantSchema.allow(null),
    amount: amountSchema,
    stack_after: amountSchema.allow(null),
    currency: currencySchema,
  },
  stack_updates: {
    session_id: idSchema,
    at: instantSchema,
    stack: amountSchema,
    currency: currencySchema,
  },
  breaks: { session_id: idSchema, started_at: instantSchema, ended_at: instantSchema.allow(null) },
  tag_events: {
    session_id: idSchema,
    tag_id: tagIdSchema,
    at: instantSchema.allow(null),
    hand_id: idSchema.allow(null),
  },
  quick_notes: {
    session_id: idSchema,
    at: instantSchema.allow(null),
    text: createTextSchema(MAX_QUICK_NOTE_LENGTH),
  },
  hands: {
    session_id: idSchema,
    created_at: instantSchema,
    hand_json: createJsonSchema(handSchema),
    currency: currencySchema,
    notes_text: createTextSchema(MAX_NOTES_LENGTH),
    decision_score: decisionScoreSchema.allow(null),
  },
  calculations: {
    session_id: idSchema,
    created_at: instantSchema,
    calculation_json: createJsonSchema(calculationSchema),
    currency: currencySchema,
  },
  voice_reviews: {
    session_id: idSchema,
    created_at: instantSchema,
    transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH),
    extracted_json: createJsonSchema(voiceExtractionSchema),
  },
  analyses: {
    hand_id: idSchema,
    created_at: instantSchema,
    hand_version: versionSchema,
    perspective: Joi.valid(...PERSPECTIVES),
    length: Joi.valid(...ANALYSIS_LENGTHS),
    analysis_json: createJsonSchema(analysisContentSchema),
  },
};
