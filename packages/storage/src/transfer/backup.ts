import { RuleError } from '@poker-journal/journal/ruleError';
import { readTextFile, type InputFile, type OutputFile } from '@poker-journal/journal/textFile';
import { mapInTimeSlices } from '@poker-journal/journal/timeSlicing';
import Joi from 'joi';
import { serializeAllRecords, type JournalRecord } from '../records/journalRecord.ts';
import { isJournalRecord } from '../records/recordValidation.ts';
import type { Store } from '../store.ts';
import { formatFileName } from './fileName.ts';

export interface Backup {
  createdAt: number;
  records: JournalRecord[];
}

const BACKUP_FORMAT = 'poker-journal-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 200;
const NOT_BACKUP_MESSAGE =
  'This isn’t a complete Poker Journal backup. Choose a file made with “Back up everything”.';
const CORRUPT_BACKUP_MESSAGE =
  'This backup is damaged, so nothing was restored. Try an earlier one.';

const headerSchema = Joi.object<{ format: string; version: number }>({
  format: Joi.valid(BACKUP_FORMAT),
  version: Joi.number().integer().min(1),
}).prefs({ presence: 'required', allowUnknown: true });

const contentSchema = Joi.object<{ created_at: Date; records: unknown[] }>({
  created_at: Joi.date().iso(),
  records: Joi.array(),
}).prefs({ presence: 'required', allowUnknown: true });

/** Returns every record of the journal with its field versions, tombstones included. */
export async function createBackup(store: Store): Promise<OutputFile> {
  const now = store.getNow();
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION}`;
  const createdAt = new Date(now).toISOString();
  const text = `{${header},"created_at":"${createdAt}","records":${await serializeAllRecords(store)}}`;
  return { name: formatFileName('backup', now, 'json'), mimeType: 'application/json', text };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleError('backup is not valid JSON', NOT_BACKUP_MESSAGE);
  }
}

function assertSupportedVersion(json: unknown): void {
  const header = headerSchema.validate(json);
  if (header.error) throw new RuleError(header.error.message, NOT_BACKUP_MESSAGE);
  if (header.value.version > BACKUP_VERSION) {
    throw new RuleError(
      `version (${header.value.version}) must be <= ${BACKUP_VERSION}`,
      'This backup is from a newer version of Poker Journal. Update the app, then try again.',
    );
  }
}

function validateRecord(record: unknown): JournalRecord {
  if (isJournalRecord(record)) return record;
  throw new RuleError('records has an invalid element', CORRUPT_BACKUP_MESSAGE);
}

/** Throws a RuleError that names the cause unless every record of file is valid. */
export async function readBackup(file: InputFile): Promise<Backup> {
  const rules = { maxMegabytes: MAX_BACKUP_MEGABYTES, notTextMessage: NOT_BACKUP_MESSAGE };
  const json = parseJson(await readTextFile(file, rules));
  assertSupportedVersion(json);
  const content = contentSchema.validate(json);
  if (content.error) throw new RuleError(content.error.message, CORRUPT_BACKUP_MESSAGE);
  const { created_at, records } = content.value;
  return {
    createdAt: created_at.getTime(),
    records: await mapInTimeSlices(records, validateRecord),
  };
}
