import { CURRENCIES, type Currency } from '../currency.ts';
import { HOUR_MS } from '../time/duration.ts';
import { findCurrencyCode } from './cells/currencyCode.ts';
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
import type { ImportSettings } from './fileFormat.ts';
import {
  findHeaderCurrency,
  findHeaderDurationUnit,
  listSynonyms,
  normalizeHeader,
} from './headers.ts';
import {
  canDeriveProfit,
  hasAnyField,
  IMPORT_FIELDS,
  REPEATABLE_FIELDS,
  RESULT_FIELDS,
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
/** Names of the profit that, beside a buy-in, can also name the cash-out. */
const WINNINGS_NAMES = ['winnings', 'amountwon', 'won', 'earnings', 'gains'];
/** Names of the profit that can also name a running total or another amount. */
const VAGUE_PROFIT_PATTERN = /^total|^amount$/;

function hasDates({ sampleCells }: Column): boolean {
  return sampleCells.some((cell) => DATE_ORDERS.some((order) => parseTimestamp(cell, order)?.date));
}

function hasUnnamedDates(column: Column): boolean {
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

function hasCounts({ name, sampleCells }: Column): boolean {
  if (/cost|amount|^rebuytotal$/.test(name)) return false;
  if (/count|num|^noof/.test(name)) return true;
  const values = sampleCells.flatMap((cell) => parseNumber(cell)?.value || []);
  return (
    values.every((value) => Number.isInteger(value) && value > 0 && value < MAX_COUNT) &&
    (values.length === 0 || Math.min(...values) < MIN_AMOUNT)
  );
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
  buyIn: (column) => hasAmounts(column) && !(column.name === 'buyins' && hasCounts(column)),
  rebuyCount: hasCounts,
  buyInCount: hasCounts,
  rebuyTotal: (column) => !hasCounts(column),
  cashOut: hasAmounts,
  prize: hasAmounts,
  profit: hasAmounts,
  loss: hasAmounts,
  outcome: (column) => hasMatch(column, WIN_PATTERN, LOSS_PATTERN),
  // "Place" is also a tournament's finishing position.
  venue: (column) => column.name !== 'place' || hasMatch(column, /^\D/),
};

/** Beside a buy-in, winnings that are never negative are what was paid out, not the profit. */
function isGrossWinnings(column: Column, mapping: ColumnMapping): boolean {
  return (
    WINNINGS_NAMES.includes(column.name) &&
    hasAnyField(mapping, 'buyIn', 'totalBuyIn') &&
    !hasAnyField(mapping, 'prize', 'loss', 'outcome') &&
    column.sampleCells.every((cell) => (parseNumber(cell)?.value ?? 0) >= 0)
  );
}

/** A column that is empty, or converted to another currency, is used only for lack of another. */
function isLastResort({ header, sampleCells }: Column, mapping: ColumnMapping): boolean {
  const isConverted = mapping.includes('currency') && findHeaderCurrency(header) !== undefined;
  return sampleCells.length === 0 || isConverted;
}

function detectColumnMapping(columns: readonly Column[]): ColumnMapping {
  const mapping = columns.map((): ImportField | null => null);
  for (const field of IMPORT_FIELDS) {
    const matches = listSynonyms(field)
      .flatMap((synonym) => columns.filter(({ name }) => name === synonym))
      .filter((column) => !mapping[column.index] && (VALUE_CHECKS[field]?.(column) ?? true))
      .sort((a, b) => Number(isLastResort(a, mapping)) - Number(isLastResort(b, mapping)));
    const maxCount = REPEATABLE_FIELDS.includes(field) ? matches.length : 1;
    for (const { index } of matches.slice(0, maxCount)) mapping[index] = field;
  }

  const hasRebuySum = columns.some(
    ({ index, name }) => mapping[index] === 'rebuyTotal' && name.includes('total'),
  );
  for (const column of columns) {
    const { index, name } = column;
    const isRebuyPart = mapping[index] === 'rebuyTotal' && /^rebuy(?!.*total)/.test(name);
    const isVagueProfit = mapping[index] === 'profit' && VAGUE_PROFIT_PATTERN.test(name);
    if (isRebuyPart && hasRebuySum) mapping[index] = null;
    if (isVagueProfit && canDeriveProfit(mapping)) mapping[index] = null;
    if (isGrossWinnings(column, mapping)) mapping[index] = 'prize';
    if (!hasAnyField(mapping, 'date', 'start') && hasUnnamedDates(column)) mapping[index] = 'date';
  }
  return mapping;
}

/** Returns the supported currency that a column names in its header or in half of its rows. */
function findColumnCurrency(
  { header, sampleCells }: Column,
  rowCount: number,
): Currency | undefined {
  const codes = sampleCells.map(
    (cell) => parseNumber(cell)?.currencyCode ?? findCurrencyCode(cell),
  );
  const minCount = Math.min(rowCount, SAMPLE_CELL_COUNT) / 2;
  return CURRENCIES.find(
    (currency) =>
      currency === findHeaderCurrency(header) ||
      codes.filter((code) => code === currency).length >= minCount,
  );
}

/** Maps each column by its header and values, and preselects the currency. */
export function detectImportSettings(table: CsvTable, defaultCurrency: Currency): ImportSettings {
  const columns = table.headers.map((header, index) => ({
    index,
    header,
    name: normalizeHeader(header),
    sampleCells: listColumnCells(table, index, SAMPLE_CELL_COUNT),
  }));
  const mapping = detectColumnMapping(columns);
  const fileCurrency = columns
    .filter(({ index }) => RESULT_FIELDS.some((field) => field === mapping[index]))
    .map((column) => findColumnCurrency(column, table.rows.length))
    .find(Boolean);
  return { mapping, currency: fileCurrency ?? defaultCurrency };
}
