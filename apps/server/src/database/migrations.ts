const INITIAL_SCHEMA = [
  // rate-limiter-flexible requires these columns in this order. Counters need not survive a crash.
  `create unlogged table rate_limits (
    key varchar(255) primary key, points integer not null default 0, expire bigint
  )`,

  `create table users (
    id uuid primary key,
    apple_subject text not null unique,
    name text,
    email text,
    encrypted_refresh_token text not null,
    created_at bigint not null
  )`,
  `create table sign_in_nonces (nonce text primary key, expires_at bigint not null)`,
  `create index on sign_in_nonces (expires_at)`,

  `create table subscriptions (
    original_transaction_id text primary key,
    user_id uuid references users on delete set null,
    will_renew boolean not null default true,
    grace_period_expires_at bigint,
    renewal_signed_at bigint not null default 0
  )`,
  `create index on subscriptions (user_id)`,
  `create table app_store_transactions (
    transaction_id text primary key,
    original_transaction_id text not null references subscriptions,
    product_id text not null,
    environment text not null,
    purchased_at bigint not null,
    expires_at bigint not null,
    revoked_at bigint,
    signed_at bigint not null
  )`,
  `create index on app_store_transactions (original_transaction_id)`,
  `create table promo_codes (
    code text primary key,
    grant_json jsonb not null,
    use_count integer not null default 0,
    max_use_count integer not null,
    expires_at bigint not null
  )`,
  `create table promo_redemptions (
    user_id uuid not null references users on delete cascade,
    code text not null references promo_codes,
    redeemed_at bigint not null,
    primary key (user_id, code)
  )`,

  `create table sync_vaults (
    user_id uuid primary key references users on delete cascade,
    generation uuid not null,
    key_record jsonb not null,
    last_timestamp bigint not null,
    stored_bytes bigint not null
  )`,
  `create table sync_batches (
    user_id uuid not null references sync_vaults on delete cascade,
    timestamp bigint not null,
    previous_timestamp bigint not null,
    batch_id uuid not null,
    byte_offset bigint not null,
    blob bytea not null,
    primary key (user_id, timestamp),
    unique (user_id, batch_id)
  )`,
  `create table sync_deleted_generations (
    user_id uuid not null references users on delete cascade,
    generation uuid not null,
    primary key (user_id, generation)
  )`,
];

/** SQL statements by migration name, applied in name order. A released entry is never edited. */
export const MIGRATIONS: Record<string, readonly string[]> = {
  '0001_initial_schema': INITIAL_SCHEMA,
};
