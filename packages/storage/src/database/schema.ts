import type { AnalysisLength, Perspective } from '@poker-journal/api/analysis';
import type { Currency } from '@poker-journal/journal/currency';
import type { SessionSource, SessionStatus } from '@poker-journal/journal/sessions/session';
import type { QuarantineReason } from '../sync/batch.ts';
import type { FailureReason, RequestStatus } from '../requests/requestQueue.ts';

export type SqlBoolean = 0 | 1;

/** The columns of every journal table. */
export interface RecordColumns {
  id: string;
  deleted: SqlBoolean;
  /** A JSON object with the version of each field. */
  updated_at: string;
}

// Each amount is stored beside the currency it was typed in, and reads rescale it to the session's
// currency. Changing that currency therefore writes one field, and cannot conflict with an amount
// typed on another device.

export interface SessionRow extends RecordColumns {
  venue_id: string | null;
  game: string;
  currency: Currency;
  small_blind: number | null;
  big_blind: number | null;
  blinds_currency: Currency;
  buy_in: number | null;
  buy_in_currency: Currency;
  imported_profit: number | null;
  imported_profit_currency: Currency;
  started_at: number;
  has_start_time: SqlBoolean;
  utc_offset_minutes: number;
  status: SessionStatus;
  ended_at: number | null;
  cash_out: number | null;
  cash_out_currency: Currency;
  stated_minutes: number | null;
  break_minutes: number;
  notes_text: string;
  source: SessionSource;
}

interface VenueRow extends RecordColumns {
  name: string;
}

interface SessionChildColumns extends RecordColumns {
  session_id: string;
}

interface RebuyRow extends SessionChildColumns {
  at: number | null;
  amount: number;
  stack_after: number | null;
  currency: Currency;
}

interface StackUpdateRow extends SessionChildColumns {
  at: number;
  stack: number;
  currency: Currency;
}

interface BreakRow extends SessionChildColumns {
  started_at: number;
  ended_at: number | null;
}

interface TagEventRow extends SessionChildColumns {
  tag_id: number;
  at: number | null;
  hand_id: string | null;
}

interface QuickNoteRow extends SessionChildColumns {
  at: number | null;
  text: string;
}

export interface HandRow extends SessionChildColumns {
  created_at: number;
  /** Set-up, cards, actions and result. */
  hand_json: string;
  currency: Currency;
  notes_text: string;
  decision_score: number | null;
}

export interface CalculationRow extends SessionChildColumns {
  created_at: number;
  /** The calculator's inputs and result. */
  calculation_json: string;
  currency: Currency;
}

/** A confirmed review. An unconfirmed one is local. */
export interface VoiceReviewRow extends SessionChildColumns {
  created_at: number;
  transcript: string;
  extracted_json: string;
}

/** A finished analysis. A queued or failed one is local. */
export interface AnalysisRow extends RecordColumns {
  hand_id: string;
  created_at: number;
  /** The version of the hand's `hand` field that was analysed. */
  hand_version: string;
  perspective: Perspective;
  length: AnalysisLength;
  analysis_json: string;
}

/** The tables that sync and backup carry. Local changes go through records/writer.ts. */
export interface JournalSchema {
  venues: VenueRow;
  sessions: SessionRow;
  rebuys: RebuyRow;
  stack_updates: StackUpdateRow;
  breaks: BreakRow;
  tag_events: TagEventRow;
  quick_notes: QuickNoteRow;
  hands: HandRow;
  calculations: CalculationRow;
  voice_reviews: VoiceReviewRow;
  analyses: AnalysisRow;
}

export type JournalTableName = keyof JournalSchema;

/** The tables that stay on this device. */
interface LocalSchema {
  /** One row for each record with changes to upload, and its highest version. */
  outbox: { table_name: JournalTableName; record_id: string; version: string };
  /** Downloaded batches that could not be read in full. */
  quarantined_batches: { batch_id: string; blob: string; reason: QuarantineReason };
  /** One row: the highest logical time that this device has issued or seen. */
  logical_clock: { time: number };
  local_values: { key: string; value_json: string };
  requests: {
    id: string;
    kind: string;
    parent_id: string;
    created_at: number;
    status: RequestStatus;
    failure_reason: FailureReason | null;
    payload_json: string;
  };
  /** extracted_json is null until the server has answered. */
  voice_drafts: {
    id: string;
    created_at: number;
    transcript: string;
    extracted_json: string | null;
  };
  hand_drafts: {
    id: string;
    session_id: string;
    created_at: number;
    draft_json: string;
    currency: Currency;
  };
  /** A cache, valid while hand_version is the version of the hand's `hand` field. */
  hand_metrics: {
    hand_id: string;
    hand_version: string;
    metrics_json: string;
    computed_at: number;
  };
}

export interface Schema extends JournalSchema, LocalSchema {}

export type TableName = keyof Schema;
