import type { Currency } from '@poker-journal/journal/currency';
import { rescaleAmount } from '@poker-journal/journal/money';
import { rescaleOptionalAmount } from '@poker-journal/journal/sessions/currencyChange';
import { calculateDuration } from '@poker-journal/journal/sessions/playTime';
import { calculateProfit } from '@poker-journal/journal/sessions/profit';
import type {
  SessionBreak,
  SessionStatus,
  SessionSummary,
} from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import { parseLocalDate, type DateRange } from '@poker-journal/journal/time/localTime';
import type { Venue } from '@poker-journal/journal/venue';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Schema, SessionRow } from '../database/schema.ts';
import type { Reader } from '../store.ts';
import { listVenueRecordIds, readVenuesById } from './venues.ts';

/** The tables that a SessionSummary is read from. */
export const SESSION_SUMMARY_TABLES = ['sessions', 'venues', 'rebuys', 'breaks'] as const;

/** Matches the expression of the index sessions_by_local_start. */
export const LOCAL_START_TIME = sql<number>`(sessions.started_at + sessions.utc_offset_minutes * 60000)`;

export interface SessionFilter {
  ids?: readonly string[];
  status?: SessionStatus;
  currency?: Currency;
  venueId?: string;
  /** Compared with the local date on which the session started. */
  dateRange?: Partial<DateRange>;
  /** True selects only the deleted sessions. */
  isDeleted?: boolean;
}

interface SummaryRow extends Omit<SessionRow, 'deleted' | 'updated_at' | 'notes_text'> {
  rebuys: { amount: number; currency: Currency }[];
  breaks: Omit<SessionBreak, 'id'>[];
}

const SUMMARY_COLUMNS = [
  'id',
  'venue_id',
  'game',
  'currency',
  'small_blind',
  'big_blind',
  'blinds_currency',
  'buy_in',
  'buy_in_currency',
  'imported_profit',
  'imported_profit_currency',
  'started_at',
  'has_start_time',
  'utc_offset_minutes',
  'status',
  'ended_at',
  'cash_out',
  'cash_out_currency',
  'stated_minutes',
  'break_minutes',
  'source',
] satisfies (keyof SummaryRow)[];

/** A SummaryRow as JSON: a SQLite driver returns one text value faster than a value per column. */
const SUMMARY_ROW_JSON = sql.raw<string>(`json_object(
  ${SUMMARY_COLUMNS.map((column) => `'${column}', ${column}`).join(', ')},
  'rebuys', json((
    select json_group_array(json_object('amount', amount, 'currency', currency))
    from rebuys where session_id = sessions.id and deleted = 0
  )),
  'breaks', json((
    select json_group_array(json_object('startedAt', started_at, 'endedAt', ended_at))
    from breaks where session_id = sessions.id and deleted = 0
  ))
)`);

function buildCondition(
  where: ExpressionBuilder<Schema, 'sessions'>,
  { ids, status, currency, venueId, dateRange, isDeleted }: SessionFilter,
  venuesById: Map<string, Venue>,
): Expression<SqlBool> {
  const conditions = [where('deleted', '=', isDeleted ? 1 : 0)];
  if (ids) {
    // One JSON parameter, since a list can exceed SQLite's parameter limit.
    conditions.push(
      where('id', 'in', sql<string>`(select value from json_each(${JSON.stringify(ids)}))`),
    );
  }
  if (status) conditions.push(where('status', '=', status));
  if (currency) conditions.push(where('currency', '=', currency));
  if (venueId) conditions.push(where('venue_id', 'in', listVenueRecordIds(venuesById, venueId)));
  if (dateRange?.from) {
    conditions.push(where(LOCAL_START_TIME, '>=', parseLocalDate(dateRange.from)));
  }
  if (dateRange?.to) {
    conditions.push(where(LOCAL_START_TIME, '<', parseLocalDate(dateRange.to) + DAY_MS));
  }
  return where.and(conditions);
}

function toSessionSummary(row: SummaryRow, venuesById: Map<string, Venue>): SessionSummary {
  const { currency, rebuys, breaks } = row;
  const rebuyTotal = rebuys.reduce(
    (total, rebuy) => total + rescaleAmount(rebuy.amount, rebuy.currency, currency),
    0,
  );
  const buyIn = rescaleOptionalAmount(row.buy_in, row.buy_in_currency, currency);
  const summary: SessionSummary = {
    id: row.id,
    venue: venuesById.get(row.venue_id ?? '') ?? null,
    game: row.game,
    currency,
    smallBlind: rescaleOptionalAmount(row.small_blind, row.blinds_currency, currency),
    bigBlind: rescaleOptionalAmount(row.big_blind, row.blinds_currency, currency),
    buyIn,
    cashOut: rescaleOptionalAmount(row.cash_out, row.cash_out_currency, currency),
    importedProfit: rescaleOptionalAmount(
      row.imported_profit,
      row.imported_profit_currency,
      currency,
    ),
    status: row.status,
    startedAt: row.started_at,
    hasStartTime: row.has_start_time === 1,
    utcOffsetMinutes: row.utc_offset_minutes,
    endedAt: row.ended_at,
    statedMinutes: row.stated_minutes,
    breakMinutes: row.break_minutes,
    source: row.source,
    rebuyCount: rebuys.length,
    rebuyTotal,
    totalBuyIn: buyIn === null ? null : buyIn + rebuyTotal,
    profit: null,
    durationMs: null,
  };
  if (summary.status === 'ended') {
    summary.profit = calculateProfit(summary, rebuyTotal);
    summary.durationMs = calculateDuration(summary, breaks);
  }
  return summary;
}

/** Returns up to limit matching sessions, latest local start first. */
export async function listSessions(
  reader: Reader,
  filter: SessionFilter = {},
  limit?: number,
): Promise<SessionSummary[]> {
  const venuesById = await readVenuesById(reader);
  const query = reader.database
    .selectFrom('sessions')
    .select(SUMMARY_ROW_JSON.as('row_json'))
    .where((where) => buildCondition(where, filter, venuesById))
    .orderBy(LOCAL_START_TIME, 'desc')
    .orderBy('id');
  const rows = await (limit === undefined ? query : query.limit(limit)).execute();
  return rows.map((row) => toSessionSummary(JSON.parse(row.row_json), venuesById));
}

/** Returns the currencies that have a session (with status, if given), latest played first. */
export async function listSessionCurrencies(
  { database }: Reader,
  status?: SessionStatus,
): Promise<Currency[]> {
  const query = database
    .selectFrom('sessions')
    .select('currency')
    .where('deleted', '=', 0)
    .groupBy('currency')
    .orderBy(({ fn }) => fn.max('started_at'), 'desc');
  const rows = await (status ? query.where('status', '=', status) : query).execute();
  return rows.map(({ currency }) => currency);
}
