// No unique index or foreign key exists besides the primary keys: none may reject a merged record.
// A by_session index with further columns covers a query over the whole journal.

const RECORD_COLUMNS = 'id text primary key, deleted integer not null, updated_at text not null';

const INITIAL_SCHEMA = [
  `create table venues (${RECORD_COLUMNS}, name text not null) strict`,
  `create table sessions (
    ${RECORD_COLUMNS}, venue_id text, game text not null, currency text not null,
    small_blind integer, big_blind integer, blinds_currency text not null,
    buy_in integer, buy_in_currency text not null,
    imported_profit integer, imported_profit_currency text not null,
    started_at integer not null, has_start_time integer not null,
    utc_offset_minutes integer not null,
    status text not null, ended_at integer, cash_out integer, cash_out_currency text not null,
    stated_minutes integer, break_minutes integer not null,
    notes_text text not null, source text not null
  ) strict`,
  `create index sessions_by_local_start
    on sessions (started_at + utc_offset_minutes * 60000 desc, id)`,
  `create index live_sessions_by_local_start
    on sessions (started_at + utc_offset_minutes * 60000 desc, id) where status = 'live'`,
  `create table rebuys (
    ${RECORD_COLUMNS}, session_id text not null, at integer,
    amount integer not null, stack_after integer, currency text not null
  ) strict`,
  'create index rebuys_by_session on rebuys (session_id, deleted, amount, currency)',
  `create table stack_updates (
    ${RECORD_COLUMNS}, session_id text not null, at integer not null,
    stack integer not null, currency text not null
  ) strict`,
  'create index stack_updates_by_session on stack_updates (session_id)',
  `create table breaks (
    ${RECORD_COLUMNS}, session_id text not null, started_at integer not null, ended_at integer
  ) strict`,
  'create index breaks_by_session on breaks (session_id, deleted, started_at, ended_at)',
  `create table tag_events (
    ${RECORD_COLUMNS}, session_id text not null, tag_id integer not null, at integer, hand_id text
  ) strict`,
  'create index tag_events_by_session on tag_events (session_id, deleted, tag_id)',
  'create index tag_events_by_time on tag_events (at)',
  `create table quick_notes (
    ${RECORD_COLUMNS}, session_id text not null, at integer, text text not null
  ) strict`,
  'create index quick_notes_by_session on quick_notes (session_id)',
  `create table hands (
    ${RECORD_COLUMNS}, session_id text not null, created_at integer not null,
    hand_json text not null, currency text not null, notes_text text not null,
    decision_score integer
  ) strict`,
  'create index hands_by_session on hands (session_id, deleted, decision_score)',
  'create index hands_by_time on hands (created_at)',
  `create table calculations (
    ${RECORD_COLUMNS}, session_id text not null, created_at integer not null,
    calculation_json text not null, currency text not null
  ) strict`,
  'create index calculations_by_session on calculations (session_id)',
  `create table voice_reviews (
    ${RECORD_COLUMNS}, session_id text not null, created_at integer not null,
    transcript text not null, extracted_json text not null
  ) strict`,
  'create index voice_reviews_by_session on voice_reviews (session_id)',
  `create table analyses (
    ${RECORD_COLUMNS}, hand_id text not null, created_at integer not null,
    hand_version text not null, perspective text not null, length text not null,
    analysis_json text not null
  ) strict`,
  'create index analyses_by_hand on analyses (hand_id)',

  `create table outbox (
    table_name text not null, record_id text not null, version text not null,
    primary key (table_name, record_id)
  ) strict`,
  `create table quarantined_batches (
    batch_id text primary key, blob text not null, reason text not null
  ) strict`,
  'create table logical_clock (time integer not null) strict',
  'insert into logical_clock values (0)',
  'create table local_values (key text primary key, value_json text not null) strict',
  `create table requests (
    id text primary key, kind text not null, parent_id text not null, created_at integer not null,
    status text not null, failure_reason text, payload_json text not null
  ) strict`,
  `create table voice_drafts (
    id text primary key, created_at integer not null, transcript text not null, extracted_json text
  ) strict`,
  `create table hand_drafts (
    id text primary key, session_id text not null, created_at integer not null,
    draft_json text not null, currency text not null
  ) strict`,
  `create table hand_metrics (
    hand_id text primary key, hand_version text not null, metrics_json text not null,
    computed_at integer not null
  ) strict`,
];

/** Element n upgrades `PRAGMA user_version` n to n + 1. A released element is never edited. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];
