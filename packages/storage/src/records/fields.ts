import type { JournalSchema, JournalTableName, RecordColumns } from '../database/schema.ts';

export type RecordValues<Table extends JournalTableName> = Omit<
  JournalSchema[Table],
  keyof RecordColumns
>;

type FieldDefinitions = {
  [Table in JournalTableName]: Record<string, readonly (keyof RecordValues<Table> & string)[]>;
};

/**
 * The columns of each field. A field is the unit of versioning and merging, so columns that are
 * valid only together share one. Field names are part of the sync and backup formats.
 */
const FIELD_DEFINITIONS: FieldDefinitions = {
  venues: { name: ['name'] },
  sessions: {
    venue: ['venue_id'],
    game: ['game'],
    currency: ['currency'],
    blinds: ['small_blind', 'big_blind', 'blinds_currency'],
    buy_in: ['buy_in', 'buy_in_currency'],
    imported_profit: ['imported_profit', 'imported_profit_currency'],
    start: ['started_at', 'has_start_time', 'utc_offset_minutes'],
    end: ['status', 'ended_at', 'cash_out', 'cash_out_currency'],
    duration: ['stated_minutes', 'break_minutes'],
    notes: ['notes_text'],
    source: ['source'],
  },
  rebuys: { parent: ['session_id'], at: ['at'], amounts: ['amount', 'stack_after', 'currency'] },
  stack_updates: { parent: ['session_id'], at: ['at'], stack: ['stack', 'currency'] },
  breaks: { parent: ['session_id'], start: ['started_at'], end: ['ended_at'] },
  tag_events: { parent: ['session_id', 'hand_id'], at: ['at'], tag: ['tag_id'] },
  quick_notes: { parent: ['session_id'], at: ['at'], text: ['text'] },
  hands: {
    parent: ['session_id', 'created_at'],
    hand: ['hand_json', 'currency'],
    notes: ['notes_text'],
    decision_score: ['decision_score'],
  },
  calculations: {
    parent: ['session_id', 'created_at'],
    calculation: ['calculation_json', 'currency'],
  },
  voice_reviews: { parent: ['session_id', 'created_at'], review: ['transcript', 'extracted_json'] },
  analyses: {
    parent: ['hand_id', 'created_at'],
    analysis: ['hand_version', 'perspective', 'length', 'analysis_json'],
  },
};

// Object.keys widens the keys to string.
export const JOURNAL_TABLE_NAMES = Object.keys(FIELD_DEFINITIONS) as JournalTableName[];

/** Returns the columns of each field of table, the `deleted` field included. */
export function getFieldColumns(table: JournalTableName): Record<string, readonly string[]> {
  return { deleted: ['deleted'], ...FIELD_DEFINITIONS[table] };
}
