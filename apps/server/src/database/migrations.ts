const INITIAL_SCHEMA = [
  // rate-limiter-flexible requires these columns in this order. Counters need not survive a crash.
  `create unlogged table rate_limits (
    key varchar(255) primary key, points integer not null default 0, expire bigint
  )`,
];

/** SQL statements by migration name, applied in name order. A released entry is never edited. */
export const MIGRATIONS: Record<string, readonly string[]> = {
  '0001_initial_schema': INITIAL_SCHEMA,
};
