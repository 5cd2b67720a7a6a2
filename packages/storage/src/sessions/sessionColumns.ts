import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { getFieldColumns, type RecordValues } from '../records/fields.ts';

type SessionColumns = Omit<RecordValues<'sessions'>, 'source'>;

export function toSessionColumns(input: SessionInput, venueId: string | null): SessionColumns {
  return {
    venue_id: venueId,
    game: input.game.trim(),
    currency: input.currency,
    small_blind: input.smallBlind,
    big_blind: input.bigBlind,
    blinds_currency: input.currency,
    buy_in: input.buyIn,
    buy_in_currency: input.currency,
    imported_profit: input.importedProfit,
    imported_profit_currency: input.currency,
    started_at: input.startedAt,
    has_start_time: input.hasStartTime ? 1 : 0,
    utc_offset_minutes: input.utcOffsetMinutes,
    status: input.status,
    ended_at: input.endedAt,
    cash_out: input.cashOut,
    cash_out_currency: input.currency,
    stated_minutes: input.statedMinutes,
    break_minutes: input.breakMinutes,
    notes_text: input.notes,
  };
}

/** Returns all columns of each field in which next differs from previous. */
export function selectChangedFields(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): Partial<SessionColumns> {
  const changedColumns = Object.values(getFieldColumns('sessions'))
    .filter((columns) => columns.some((column) => previous[column] !== next[column]))
    .flat();
  return Object.fromEntries(changedColumns.map((column) => [column, next[column]]));
}
