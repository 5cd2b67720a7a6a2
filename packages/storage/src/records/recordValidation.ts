import { STRICT_PREFERENCES } from '@poker-journal/api/commonSchemas';
import Joi from 'joi';
import type { JournalTableName } from '../database/schema.ts';
import { COLUMN_SCHEMAS, idSchema, sqlBooleanSchema, versionSchema } from './columnSchemas.ts';
import { getFieldColumns, JOURNAL_TABLE_NAMES } from './fields.ts';
import type { JournalRecord } from './journalRecord.ts';

function createTableRecordSchema(table: JournalTableName): Joi.ObjectSchema {
  const fieldNames = Object.keys(getFieldColumns(table));
  return Joi.object({
    table: Joi.valid(table),
    id: idSchema,
    versions: Object.fromEntries(fieldNames.map((fieldName) => [fieldName, versionSchema])),
    values: { deleted: sqlBooleanSchema, ...COLUMN_SCHEMAS[table] },
  });
}

const recordSchema = Joi.alternatives()
  .conditional('.table', {
    switch: JOURNAL_TABLE_NAMES.map((table) => ({
      is: table,
      then: createTableRecordSchema(table),
    })),
    otherwise: Joi.object({ table: Joi.valid(...JOURNAL_TABLE_NAMES) }),
  })
  .prefs(STRICT_PREFERENCES);

/** Validates a record from a sync batch or a backup. */
export function isJournalRecord(input: unknown): input is JournalRecord {
  return recordSchema.validate(input).error === undefined;
}
