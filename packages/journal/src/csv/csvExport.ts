import Papa from 'papaparse';
import { formatAmount } from '../money.ts';
import { TOURNAMENT_GAME } from '../sessions/game.ts';
import type { SessionSummary } from '../sessions/session.ts';
import { getTag } from '../tags/catalogue.ts';
import { MINUTE_MS, padTwoDigits } from '../time/duration.ts';
import { toLocalTime } from '../time/localTime.ts';
import { mapInTimeSlices } from '../timeSlicing.ts';
import { escapeFormula } from './cells/text.ts';

export interface ExportedSession extends SessionSummary {
  notes: string;
  tagIds: readonly number[];
}

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns ["2027-01-22", "19:42:00"]. */
function formatDateAndTime(instant: number, utcOffsetMinutes: number): string[] {
  return new Date(toLocalTime(instant, utcOffsetMinutes)).toISOString().slice(0, 19).split('T');
}

/** Returns "UTC-05:00". A spreadsheet would evaluate a leading sign. */
function formatUtcOffset(offsetMinutes: number): string {
  const minutes = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

function toCsvRecord(session: ExportedSession): Record<string, string | number | undefined> {
  const { startedAt, hasStartTime, endedAt, utcOffsetMinutes, durationMs, currency } = session;
  function formatOptionalAmount(amount: number | null): string {
    return amount === null ? '' : formatAmount(amount, currency);
  }
  const hasEnd = hasStartTime && endedAt !== null;
  const [startDate, startTime] = formatDateAndTime(startedAt, utcOffsetMinutes);
  const [endDate, endTime] = hasEnd ? formatDateAndTime(endedAt, utcOffsetMinutes) : [];
  const breakMs = hasEnd && durationMs !== null ? endedAt - startedAt - durationMs : 0;
  return {
    Date: startDate,
    'Start time': hasStartTime ? startTime : '',
    'End date': endDate,
    'End time': endTime,
    'Time zone': formatUtcOffset(utcOffsetMinutes),
    'Break minutes': Math.round(breakMs / MINUTE_MS),
    'Minutes played': durationMs === null ? '' : Math.round(durationMs / MINUTE_MS),
    Venue: escapeFormula(session.venue?.name ?? ''),
    Type: session.game === TOURNAMENT_GAME ? 'Tournament' : 'Cash game',
    Game: escapeFormula(session.game),
    Currency: currency,
    'Small blind': formatOptionalAmount(session.smallBlind),
    'Big blind': formatOptionalAmount(session.bigBlind),
    'Buy-in': formatOptionalAmount(session.buyIn),
    'Rebuy count': session.rebuyCount,
    'Rebuy total': formatAmount(session.rebuyTotal, currency),
    'Cash-out': formatOptionalAmount(session.cashOut),
    Profit: formatOptionalAmount(session.profit),
    Tags: session.tagIds.map((tagId) => getTag(tagId).label).join('; '),
    Notes: escapeFormula(session.notes),
  };
}

export async function formatSessionsCsv(sessions: readonly ExportedSession[]): Promise<string> {
  const records = await mapInTimeSlices(sessions, toCsvRecord);
  // Some regional settings split at semicolons or tabs, which would start a cell inside a text.
  const csv = Papa.unparse(records, { quotes: (value) => /[;\t]/.test(value) });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
