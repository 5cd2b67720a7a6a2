import { HOUR_MS } from '../time/duration.ts';
import { DATE_ORDERS } from './cells/dates.ts';
import { parseDuration } from './cells/durations.ts';
import {
  CASH_GAME_PATTERN,
  LOSS_PATTERN,
  TOURNAMENT_PATTERN,
  TRANSACTION_PATTERN,
  WIN_PATTERN,
} from './cells/keywords.ts';
import { parseNumber } from './cells/numbers.ts';
import { parseTimestamp, parseUtcOffset } from './cells/timestamps.ts';
import { listColumnCells, type CsvTable } from './csvTable.ts';
import { findHeaderDurationUnit, listSynonyms, normalizeHeader } from './headers.ts';
import {
  IMPORT_FIELDS,
  REPEATABLE_FIELDS,
  type ColumnMapping,
  type ImportField,
} from './importFields.ts';

interface Column {
  index: number;
  header: string;
  /** The result of normalizeHeader. */
  name: string;
  sampleCells: string[];
}

const SAMPLE_CELL_COUNT = 200;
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
/** Names of the profit that, beside a buy-in, can also name the cash-out. */
const WINNINGS_NAMES = ['winnings', 'amountwon', 'won', 'earnings', 'gains'];

function hasDates({ sampleCells }: Column): boolean {
  return sampleCells.some((cell) => DATE_ORDERS.some((order) => parseTimestamp(cell, order)?.date));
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

function hasCounts({ name, sampleCells }: Column): boolean {
  if (/cost|amount/.test(name) || name === 'rebuytotal') return false;
  if (!listSynonyms('rebuyTotal').includes(name)) return true;
  return sampleCells.every((cell) => /^\d([.,]0)?$|^\D*$/.test(cell));
}

function hasMatch({ sampleCells }: Column, ...patterns: RegExp[]): boolean {
  return sampleCells.some((cell) => patterns.some((pattern) => pattern.test(cell)));
}

/** A column is given one of these fields only if its values pass the check. */
const VALUE_CHECKS: Partial<Record<ImportField, (column: Column) => boolean>> = {
  date: (column) => column.name === 'date' || hasDates(column),
  start: hasTimes,
  end: hasTimes,
  utcOffset: ({ sampleCells }) => sampleCells.some((cell) => parseUtcOffset(cell) !== null),
  duration: ({ sampleCells }) => sampleCells.some((cell) => parseDuration(cell, HOUR_MS) !== null),
  game: (column) => column.name === 'game' || !hasMatch(column, CASH_GAME_PATTERN),
  limit: (column) => !hasAmounts(column),
  type: (column) => hasMatch(column, CASH_GAME_PATTERN, TOURNAMENT_PATTERN, TRANSACTION_PATTERN),
  buyIn: hasAmounts,
  rebuyCount: hasCounts,
  rebuyTotal: (column) => !hasCounts(column),
  cashOut: hasAmounts,
  profit: hasAmounts,
  loss: hasAmounts,
  outcome: (column) => hasMatch(column, WIN_PATTERN, LOSS_PATTERN),
  // "Place" is also a tournament's finishing position.
  venue: (column) => column.name !== 'place' || hasMatch(column, /^\D/),
};

/** Beside a buy-in and no other cash-out, winnings that are never negative are the cash-out. */
function findGrossWinnings(columns: readonly Column[], mapping: ColumnMapping): Column | undefined {
  const hasBuyIn = mapping.includes('buyIn') || mapping.includes('totalBuyIn');
  const conflictingFields: ImportField[] = ['cashOut', 'loss', 'outcome'];
  if (!hasBuyIn || conflictingFields.some((field) => mapping.includes(field))) return undefined;
  return columns.find(
    (column) =>
      WINNINGS_NAMES.includes(column.name) &&
      hasAmounts(column) &&
      column.sampleCells.every((cell) => (parseNumber(cell)?.value ?? 0) >= 0),
  );
}

/** Maps each column by its header and values. An empty column is left out. */
export function detectColumnMapping(table: CsvTable): ColumnMapping {
  const mapping = table.headers.map((): ImportField | null => null);
  const columns = table.headers
    .map((header, index) => ({
      index,
      header,
      name: normalizeHeader(header),
      sampleCells: listColumnCells(table, index, SAMPLE_CELL_COUNT),
    }))
    .filter(({ sampleCells }) => sampleCells.length > 0);

  for (const field of IMPORT_FIELDS) {
    const matches = listSynonyms(field)
      .flatMap((synonym) => columns.filter(({ name }) => name === synonym))
      .filter((column) => !mapping[column.index] && (VALUE_CHECKS[field]?.(column) ?? true));
    const maxCount = REPEATABLE_FIELDS.includes(field) ? matches.length : 1;
    for (const { index } of matches.slice(0, maxCount)) mapping[index] = field;
  }
  const grossWinnings = findGrossWinnings(columns, mapping);
  if (grossWinnings) mapping[grossWinnings.index] = 'cashOut';
  return mapping;
}
