import { HOUR_MS } from '../../time/duration.ts';
import { DATE_ORDERS } from '../cells/dates.ts';
import { parseDuration } from '../cells/durations.ts';
import {
  CASH_GAME_PATTERN,
  LOSS_PATTERN,
  TOURNAMENT_PATTERN,
  TRANSACTION_PATTERN,
  WIN_PATTERN,
} from '../cells/keywords.ts';
import { parseNumber } from '../cells/numbers.ts';
import { parseTimestamp, parseUtcOffset } from '../cells/timestamps.ts';
import { findHeaderDurationUnit, listSynonyms } from '../headers.ts';
import type { ImportField } from '../importFields.ts';
import { listSampleValues, type Column } from './column.ts';

/** A column such as "Rebuys" holds counts if all are below MAX_COUNT and one is below MIN_AMOUNT. */
const MAX_COUNT = 20;
const MIN_AMOUNT = 5;
/** Names of clock times that also name an amount, a duration or a finishing position. */
const AMBIGUOUS_TIME_NAMES = [
  'in',
  'out',
  'time',
  'finish',
  'finished',
  'left',
  '時間',
  '时间',
  '시간',
];

function hasDates({ sampleCells }: Column): boolean {
  return sampleCells.some((cell) => DATE_ORDERS.some((order) => parseTimestamp(cell, order)?.date));
}

export function hasUnnamedDates(column: Column): boolean {
  // A bare number can be a serial date, but is more likely an amount.
  return (
    column.name === '' && column.sampleCells.every((cell) => !parseNumber(cell)) && hasDates(column)
  );
}

function hasTimes(column: Column): boolean {
  const { header, name, sampleCells } = column;
  if (!AMBIGUOUS_TIME_NAMES.includes(name)) return true;
  if (!listSynonyms('duration').includes(name)) {
    return sampleCells.some((cell) => /\d:\d\d|\d ?[ap]m/i.test(cell));
  }
  // "4:30" under "Time" is a duration unless another cell is an afternoon or evening time.
  const isClockTime = sampleCells.some((cell) => /(^|\s)(1[3-9]|2[0-3]):|\d ?[ap]m/i.test(cell));
  return !findHeaderDurationUnit(header) && (isClockTime || hasDates(column));
}

function hasAmounts({ sampleCells }: Column): boolean {
  return sampleCells.some((cell) => /\d/.test(cell));
}

function hasCounts(column: Column): boolean {
  const { name, sampleCells } = column;
  if (/cost|amount|^rebuytotal$/.test(name)) return false;
  if (/count|num|^noof/.test(name)) return true;
  if (sampleCells.some((cell) => parseNumber(cell)?.currencyCode)) return false;
  const values = listSampleValues(column).filter((value) => value !== 0);
  return (
    values.every((value) => Number.isInteger(value) && value > 0 && value < MAX_COUNT) &&
    (values.length === 0 || Math.min(...values) < MIN_AMOUNT)
  );
}

function hasMatch({ sampleCells }: Column, ...patterns: RegExp[]): boolean {
  return sampleCells.some((cell) => patterns.some((pattern) => pattern.test(cell)));
}

/** A column is given one of these fields only if its values pass the check. */
export const VALUE_CHECKS: Partial<Record<ImportField, (column: Column) => boolean>> = {
  date: (column) => column.name === 'date' || hasDates(column),
  start: hasTimes,
  end: hasTimes,
  utcOffset: ({ sampleCells }) => sampleCells.some((cell) => parseUtcOffset(cell) !== null),
  duration: ({ sampleCells }) => sampleCells.some((cell) => parseDuration(cell, HOUR_MS) !== null),
  extraMinutes: (column) => hasAmounts(column) && Math.max(...listSampleValues(column)) < 60,
  game: (column) => column.name === 'game' || !hasMatch(column, CASH_GAME_PATTERN),
  limit: (column) => !hasAmounts(column),
  type: (column) => hasMatch(column, CASH_GAME_PATTERN, TOURNAMENT_PATTERN, TRANSACTION_PATTERN),
  buyIn: (column) => hasAmounts(column) && !(column.name === 'buyins' && hasCounts(column)),
  rebuyCount: hasCounts,
  buyInCount: hasCounts,
  rebuyTotal: (column) => !hasCounts(column),
  fee: hasAmounts,
  cashOut: hasAmounts,
  prize: hasAmounts,
  bounties: (column) => !hasCounts(column),
  profit: hasAmounts,
  loss: hasAmounts,
  outcome: (column) => hasMatch(column, WIN_PATTERN, LOSS_PATTERN),
  // "Place" is also a tournament's finishing position.
  venue: (column) => column.name !== 'place' || hasMatch(column, /^\D/),
};
